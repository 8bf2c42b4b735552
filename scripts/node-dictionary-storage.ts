import fs from "node:fs";
import path from "node:path";
import manifest from "../assets/databases/manifest.json";
import type { DictionaryStorage } from "../core/dictionary/installation";
import { getCopyName } from "../core/dictionary/manifest";
import { openNodeDatabase } from "./node-database";

/** Copies real files into `directory`, as the phone does. */
export function createFileDictionaryStorage(
  directory: string,
  bundledPath: string
): DictionaryStorage {
  const copyPath = path.join(directory, getCopyName(manifest));
  return {
    manifest,
    listFiles: async () => fs.readdirSync(directory),
    copyBundledFile: async () => fs.copyFileSync(bundledPath, copyPath),
    deleteFile: async (fileName) => fs.rmSync(path.join(directory, fileName)),
    open: async () => openNodeDatabase(copyPath),
  };
}
