// Generates both native projects from a copy of the sources. Nothing is compiled.
import assert from "node:assert/strict";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";
import { PROJECT_DIRECTORY } from "../../scripts/paths";
import { runNodeTool } from "./run-tool";

const SOURCES = ["app.config.js", "package.json", "plugins", "targets", "modules", "assets/images"];
const directory = fs.mkdtempSync(path.join(os.tmpdir(), "daricheh-prebuild-"));

before(() => {
  for (const source of SOURCES) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, source), path.join(directory, source), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules")
  );
  runNodeTool("expo/bin/cli", ["prebuild", "--no-install"], directory);
});

after(() => fs.rmSync(directory, { recursive: true }));

function readFile(name) {
  return fs.readFileSync(path.join(directory, name), "utf8");
}

function resolveModules(platform) {
  return JSON.parse(
    runNodeTool("expo/bin/autolinking", ["resolve", "--json", "--platform", platform])
  ).modules;
}

function listPermissions(manifest, isRemoved) {
  return [...manifest.matchAll(/<uses-permission[^>]*?android\.permission\.(\w+)[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isRemoved)
    .map(([, name]) => name);
}

const readInfoPlist = () => readFile("ios/Daricheh/Info.plist");
const readManifest = () => readFile("android/app/src/main/AndroidManifest.xml");

test("iOS has the widget target", () => {
  assert.match(
    readFile("ios/Daricheh.xcodeproj/project.pbxproj"),
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.daricheh\.widget/
  );
});

test("the app and the widget share the App Group", () => {
  const entitlementFiles = fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => /^(ios|targets).*\.entitlements$/.test(name));
  assert.equal(entitlementFiles.length, 2);
  entitlementFiles.forEach((name) =>
    assert.match(readFile(name), /<string>group\.app\.daricheh<\/string>/)
  );
});

test("both platforms register the URL scheme", () => {
  assert.match(readInfoPlist(), /<string>daricheh<\/string>/);
  assert.match(readManifest(), /android:scheme="daricheh"/);
});

test("iOS asks for no permission and no background mode", () => {
  assert.doesNotMatch(
    readInfoPlist(),
    /(Microphone|Motion|Camera|Location\w*)UsageDescription|UIBackgroundModes/
  );
});

test("iOS does not offer Undo Typing on a shake", () => {
  assert.match(readInfoPlist(), /UIApplicationSupportsShakeToEdit<\/key>\s*<false\/>/);
});

test("iOS has a privacy manifest without tracking", () => {
  assert.match(
    readFile("ios/Daricheh/PrivacyInfo.xcprivacy"),
    /NSPrivacyTracking<\/key>\s*<false\/>/
  );
});

test("Android has the widget receiver", () => {
  assert.match(readManifest(), /<receiver android:name="\.widget\.CopiedWord"/);
});

test("Android's permissions, with those that libraries merge in, are exactly these", () => {
  const libraryManifests = resolveModules("android")
    .flatMap(({ projects = [] }) =>
      projects.map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    )
    .filter((filePath) => fs.existsSync(filePath))
    .map((filePath) => fs.readFileSync(filePath, "utf8"));
  const removedNames = listPermissions(readManifest(), true);
  const names = [readManifest(), ...libraryManifests].flatMap((manifest) =>
    listPermissions(manifest, false)
  );
  assert.deepEqual([...new Set(names)].filter((name) => !removedNames.includes(name)).sort(), [
    "ACCESS_NETWORK_STATE",
    "HIGH_SAMPLING_RATE_SENSORS",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
});

test("Android backs up the user's data and nothing else", () => {
  assert.match(readManifest(), /android:fullBackupContent="@xml\/backup_rules"/);
  assert.deepEqual(
    readFile("android/app/src/main/res/xml/backup_rules.xml").match(/path="[^"]*"/g),
    ['path="user-data/"']
  );
});

for (const platform of ["apple", "android"]) {
  test(`the local module is autolinked for ${platform}`, () => {
    assert.ok(
      resolveModules(platform).some(({ packageName }) => packageName === "daricheh-system")
    );
  });
}
