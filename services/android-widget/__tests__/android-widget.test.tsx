import { AppRegistry, NativeModules, Platform } from "react-native";
import { DARK_COLORS, LIGHT_COLORS } from "../../../constants/colors";
import { setWidgetSnapshot } from "../../../core/user-data/widget-snapshot";
import { createFileUserDataStorage } from "../../../dev/testing/node-storage";
import { createSeededStorage } from "../../../dev/testing/words";

const HONEST = {
  lang: "en",
  headword: "honest",
  pos: "adjective",
  glosses: ["صادق، راستگو", "صادقانه"],
  url: "daricheh://entry/en/honest",
  updatedAt: 0,
};

// The library looks for its native module when it is imported, and only on Android.
jest.replaceProperty(Platform, "OS", "android");
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async () => [{ widgetName: "CopiedWord", widgetId: 1 }],
};
const { androidWidget, registerAndroidWidget } = require("../android-widget");

function listNodes(node) {
  return [node, ...(node.children ?? []).flatMap(listNodes)];
}

function getDrawnTrees() {
  return drawWidgetById.mock.lastCall[0];
}

function listDrawnTexts() {
  return listNodes(getDrawnTrees().light).flatMap(({ props }) => props.text ?? []);
}

async function showSnapshot(snapshot) {
  await androidWidget.showSnapshot(snapshot);
  await new Promise(setImmediate);
}

async function runHeadlessTask(storage) {
  const registerTask = jest
    .spyOn(AppRegistry, "registerHeadlessTask")
    .mockImplementation(() => undefined);
  registerAndroidWidget(storage);
  await registerTask.mock.lastCall[1]()({
    widgetAction: "WIDGET_ADDED",
    widgetName: "CopiedWord",
    widgetId: 1,
  });
}

test("Persian senses have their Persian numbers on the right", async () => {
  await showSnapshot(HONEST);
  expect(listDrawnTexts()).toEqual(["honest", "adjective", "صادق، راستگو", "۱", "صادقانه", "۲"]);
});

test("English senses have their numbers on the left", async () => {
  await showSnapshot({ ...HONEST, lang: "fa", headword: "صادق", glosses: ["honest"] });
  expect(listDrawnTexts()).toEqual(["صادق", "adjective", "1", "honest"]);
});

test("the card opens the entry, and the refresh control reads the clipboard", async () => {
  await showSnapshot(HONEST);
  const uris = listNodes(getDrawnTrees().light).flatMap(
    ({ props }) => props.clickActionData?.uri ?? []
  );
  expect(uris).toEqual([HONEST.url, "daricheh://copied"]);
});

test("each theme has its own surface colour", async () => {
  await showSnapshot(null);
  const { light, dark } = getDrawnTrees();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual([
    LIGHT_COLORS.surface,
    DARK_COLORS.surface,
  ]);
});

test("a newly added widget shows the stored snapshot", async () => {
  await runHeadlessTask(await createSeededStorage([setWidgetSnapshot(HONEST)]));
  expect(listDrawnTexts()).toContain("honest");
});

test("a widget added before the first launch shows the prompt", async () => {
  await runHeadlessTask(createFileUserDataStorage());
  expect(listDrawnTexts()).toEqual(["Copy an English or Persian word"]);
});
