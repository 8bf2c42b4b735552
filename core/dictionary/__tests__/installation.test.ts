import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { createTemporaryDirectory } from "../../../dev/testing/node-storage";
import { createFileDictionaryStorage } from "../../../scripts/node-dictionary-storage";
import { createDictionaryInstallation } from "../installation";
import { getCopyName } from "../manifest";

const PAGE_SIZE = 4096;

/** Returns storage whose bundled file is a small database with an index on its last pages. */
function createStorage() {
  const bundledPath = path.join(createTemporaryDirectory(), "bundled.db");
  new Database(bundledPath)
    .exec(`CREATE TABLE entry (id INTEGER PRIMARY KEY, headword TEXT);
      WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter LIMIT 2000)
      INSERT INTO entry SELECT value, 'word' || value FROM counter;
      CREATE INDEX entry_by_headword ON entry (headword)`)
    .close();
  const directory = createTemporaryDirectory();
  const storage = createFileDictionaryStorage(directory, bundledPath);
  jest.spyOn(storage, "copyBundledFile");
  return {
    storage,
    directory,
    bundledPath,
    copyPath: path.join(directory, getCopyName(storage.manifest)),
  };
}

function damageLastPage(filePath) {
  const bytes = fs.readFileSync(filePath);
  fs.writeFileSync(filePath, bytes.fill(0x41, bytes.length - PAGE_SIZE / 2));
}

/** Starts an installation, and returns the statuses that it went through. */
async function install(storage) {
  const installation = createDictionaryInstallation(storage);
  const statuses = [];
  installation.subscribe(({ status }) => statuses.push(status));
  await installation.start();
  return { statuses, state: installation.getState() };
}

test("the database is copied on the first start only", async () => {
  const { storage } = createStorage();
  await install(storage);
  expect((await install(storage)).state.status).toBe("ready");
  expect(storage.copyBundledFile).toHaveBeenCalledTimes(1);
});

test("a new version replaces the old copy", async () => {
  const { storage, directory, copyPath } = createStorage();
  fs.writeFileSync(path.join(directory, "dictionary-old.db"), "");
  await install(storage);
  expect(fs.readdirSync(directory)).toEqual([path.basename(copyPath)]);
});

test("the connection is read-only", async () => {
  const { state } = await install(createStorage().storage);
  await expect(state.database.run("DELETE FROM entry")).rejects.toThrow("readonly");
});

test("a truncated copy is repaired before search is ready", async () => {
  const { storage, copyPath } = createStorage();
  await install(storage);
  fs.truncateSync(copyPath, 3 * PAGE_SIZE);
  expect((await install(storage)).statuses).toEqual(["loading", "ready"]);
  expect(storage.copyBundledFile).toHaveBeenCalledTimes(2);
});

test("search does not wait for the integrity check, which then repairs the copy", async () => {
  const { storage, copyPath } = createStorage();
  await install(storage);
  damageLastPage(copyPath);
  expect((await install(storage)).statuses).toEqual(["loading", "ready", "loading", "ready"]);
});

test("a damaged bundled file is reported after one repair attempt", async () => {
  const { storage, bundledPath } = createStorage();
  damageLastPage(bundledPath);
  expect((await install(storage)).state.status).toBe("damaged");
  expect(storage.copyBundledFile).toHaveBeenCalledTimes(2);
});
