import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { runNodeTool } from "./run-tool";

const directory = fs.mkdtempSync(path.join(os.tmpdir(), "daricheh-export-"));

before(() => {
  // Expo's Hermes compiler is an x86-64 binary on Linux.
  const bytecodeOptions =
    process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  runNodeTool("expo/bin/cli", [
    "export",
    "--platform",
    "all",
    "--source-maps",
    "--output-dir",
    directory,
    ...bytecodeOptions,
  ]);
});

after(() => fs.rmSync(directory, { recursive: true }));

function readJson(name) {
  return JSON.parse(fs.readFileSync(path.join(directory, name), "utf8"));
}

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle has the device services and nothing from dev/ or scripts/`, () => {
    const { sources } = readJson(`${readJson("metadata.json").fileMetadata[platform].bundle}.map`);
    const ownSources = sources.filter((source) => !source.includes("node_modules"));
    assert.ok(ownSources.some((source) => source.endsWith("services/device/index.ts")));
    assert.deepEqual(
      ownSources.filter((source) => /(^|\/)(dev|scripts|__tests__)\//.test(source)),
      []
    );
  });

  test(`the ${platform} bundle has the dictionary`, () => {
    assert.ok(
      readJson("metadata.json").fileMetadata[platform].assets.some(({ ext }) => ext === "db")
    );
  });
}
