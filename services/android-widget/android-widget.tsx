import { Platform } from "react-native";
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from "react-native-android-widget";
import { DARK_COLORS, LIGHT_COLORS } from "../../constants/colors";
import type { Widget } from "../../core/clipboard/copied-word";
import type { WidgetSnapshot } from "../../core/clipboard/snapshot";
import type { UserDataStorage } from "../../core/user-data/open";
import { loadWidgetSnapshot } from "../../core/user-data/widget-snapshot";
import { CopiedWordWidget } from "./CopiedWordWidget";

/** The name under which app.config.js declares the widget. */
const WIDGET_NAME = "CopiedWord";

function renderBothThemes(snapshot: WidgetSnapshot | null): WidgetRepresentation {
  return {
    light: <CopiedWordWidget snapshot={snapshot} colors={LIGHT_COLORS} />,
    dark: <CopiedWordWidget snapshot={snapshot} colors={DARK_COLORS} />,
  };
}

export const androidWidget: Widget = {
  isInstalled: async () => (await getWidgetInfo(WIDGET_NAME)).length > 0,
  showSnapshot: (snapshot) =>
    requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => renderBothThemes(snapshot),
    }),
};

async function readStoredSnapshot(storage: UserDataStorage): Promise<WidgetSnapshot | null> {
  const database = await storage.open();
  return loadWidgetSnapshot(database).finally(() => database.close());
}

/** Android asks for the widget in a headless task when it is added, resized or restored. */
export function registerAndroidWidget(storage: UserDataStorage): void {
  if (Platform.OS === "android") {
    registerWidgetTaskHandler(async ({ renderWidget }) => {
      // The table is missing when the widget is added before the app's first launch.
      renderWidget(renderBothThemes(await readStoredSnapshot(storage).catch(() => null)));
    });
  }
}
