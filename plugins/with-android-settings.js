const fs = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

// An include rule leaves everything else out: the dictionary copy would exceed the 25 MB quota.
const USER_DATA_RULE = '<include domain="file" path="user-data/" />';

const HANDLED_CONFIG_CHANGES = ["fontScale", "density", "locale", "layoutDirection"];

const RULE_FILES = {
  "backup_rules.xml": `<full-backup-content>${USER_DATA_RULE}</full-backup-content>`,
  "data_extraction_rules.xml":
    `<data-extraction-rules><cloud-backup>${USER_DATA_RULE}</cloud-backup>` +
    `<device-transfer>${USER_DATA_RULE}</device-transfer></data-extraction-rules>`,
};

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      fs.mkdirSync(directory, { recursive: true });
      for (const [name, xml] of Object.entries(RULE_FILES)) {
        fs.writeFileSync(
          path.join(directory, name),
          `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`
        );
      }
      return modConfig;
    },
  ]);
}

/** Backs up only the user's data, and keeps the layout left to right on a phone set to Persian. */
module.exports = function withAndroidSettings(config) {
  return withAndroidManifest(withBackupRuleFiles(config), (modConfig) => {
    const manifest = modConfig.modResults;
    AndroidConfig.Manifest.ensureToolsAvailable(manifest);
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
      "android:supportsRtl": "false",
      "tools:replace": "android:supportsRtl",
    });
    // expo-speech shuts its engine down for good when the activity is recreated.
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
    const configChanges = [
      ...activity["android:configChanges"].split("|"),
      ...HANDLED_CONFIG_CHANGES,
    ];
    activity["android:configChanges"] = [...new Set(configChanges)].join("|");
    return modConfig;
  });
};
