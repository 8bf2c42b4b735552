import fs from "node:fs";
import { screen } from "expo-router/testing-library";
import { StorageFullError } from "../../../core/dictionary/installation";
import {
  createFileUserDataStorage,
  createInstalledDictionaryStorage,
} from "../../../dev/testing/node-storage";
import {
  getSearchField,
  listRowHeadwords,
  press,
  renderApp,
  typeText,
} from "../../../dev/testing/render-app";

test("a dictionary that stays damaged blocks search", async () => {
  await renderApp({ dictionaryStorage: createInstalledDictionaryStorage("page 7 is never used") });
  expect(screen.getByText("Dictionary data damaged — reinstall")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Search the dictionary")).toBeNull();
});

test("a full disk is named, and the retry succeeds once there is space", async () => {
  const copyBundledFile = jest.fn().mockRejectedValue(new StorageFullError());
  await renderApp({
    dictionaryStorage: {
      ...createInstalledDictionaryStorage(),
      listFiles: async () => [],
      copyBundledFile,
    },
  });
  expect(screen.getByText("Not enough storage")).toBeOnTheScreen();

  copyBundledFile.mockResolvedValue(undefined);
  await press("Try again");

  expect(getSearchField()).toBeOnTheScreen();
});

test("with an unreadable user database the user is told, and lookup works", async () => {
  const userDataStorage = createFileUserDataStorage();
  fs.writeFileSync(userDataStorage.filePath, "not a database ".repeat(100));
  await renderApp({ userDataStorage });
  await typeText("river");
  expect(screen.getByText(/couldn’t be read/)).toBeOnTheScreen();
  expect(listRowHeadwords()[0]).toBe("river");
});
