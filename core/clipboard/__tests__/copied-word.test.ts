import fs from "node:fs";
import { createDeviceStore } from "../../../dev/fakes/device-state";
import { createFakeClipboard, createFakeWidget } from "../../../dev/fakes/system";
import { createFileUserDataStorage, openBuiltDictionary } from "../../../dev/testing/node-storage";
import { openUserData } from "../../user-data/open";
import { createCopiedWordReader } from "../copied-word";

const database = openBuiltDictionary();

async function createReader(clipboardText) {
  const device = createDeviceStore({ clipboardText });
  const storage = createFileUserDataStorage();
  const { store } = await openUserData(storage);
  const reader = createCopiedWordReader({
    database,
    userStore: store,
    clipboard: createFakeClipboard(device),
    widget: createFakeWidget(device),
  });
  return { reader, device, storage };
}

test.each([
  ["Running,", "running"],
  [" honest\n", "honest"],
  ["books", "book"],
  ["put up with", "put up with"],
  ["«کتاب‌ها»", "کتاب"],
])("%j gives %s", async (text, expectedHeadword) => {
  expect((await (await createReader(text)).reader.refresh()).snapshot.headword).toBe(
    expectedHeadword
  );
});

test.each([
  ["a prefix", "dictiona"],
  ["four words", "once in a while"],
  ["more than 40 characters", `honest${".".repeat(35)}`],
  ["a megabyte of text", "word ".repeat(200_000)],
])("%s has no entry", async (_name, text) => {
  expect(await (await createReader(text)).reader.refresh()).toEqual({ status: "noEntry" });
});

test("an empty clipboard is not read", async () => {
  const { reader, device } = await createReader("");
  expect(await reader.refresh()).toEqual({ status: "unread" });
  expect(device.getState().clipboardReadCount).toBe(0);
});

test("text without an entry is not stored", async () => {
  const { reader, storage } = await createReader("hunter2secret");
  await reader.refresh();
  expect(fs.readFileSync(storage.filePath, "latin1")).not.toContain("hunter2secret");
});

test("a return to the foreground and a refresh share one read", async () => {
  const { reader, device } = await createReader("honest");
  await Promise.all([reader.refreshIfInstalled(), reader.refresh(), reader.refresh()]);
  expect(device.getState().clipboardReadCount).toBe(1);
});
