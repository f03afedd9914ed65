const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

// AsyncStorage's own cap is 6 MB, which a large family passes in its third Christmas.
const DATABASE_CAP_MB = 256;

// Android drops an app's whole cloud backup past 25 MB, so the cloud takes the letters (the
// database) and a folder of thumbnails that src/store/pictures/thumbnailBackup.ts keeps small enough.
// A device-to-device transfer has no cap and takes the pictures too.
const LETTERS = `<include domain="database" path="." /><include domain="file" path="thumbnail-backup" />`;
const PICTURES = `<include domain="file" path="pictures" />`;
const TRANSFER_PICTURES = `<include domain="file" path="pictures" requireFlags="deviceToDeviceTransfer" />`;
const BACKUP_RULES = {
  // Before Android 9, `requireFlags` fails the whole file.
  "xml/letter_backup": `<full-backup-content>${LETTERS}</full-backup-content>`,
  "xml-v28/letter_backup": `<full-backup-content>${LETTERS}${TRANSFER_PICTURES}</full-backup-content>`,
  "xml/letter_extraction": `<data-extraction-rules><cloud-backup>${LETTERS}</cloud-backup><device-transfer>${LETTERS}${PICTURES}</device-transfer></data-extraction-rules>`,
};

function withDatabaseCap(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_CAP_MB),
    );
    return mod;
  });
}

function withBackupAttributes(config) {
  return withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      "android:fullBackupContent": "@xml/letter_backup",
      "android:dataExtractionRules": "@xml/letter_extraction",
    });
    return mod;
  });
}

function withBackupRuleFiles(config) {
  return withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const [name, rules] of Object.entries(BACKUP_RULES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, `app/src/main/res/${name}.xml`);
        await fs.mkdir(path.dirname(file), { recursive: true });
        await fs.writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);
}

module.exports = (config) => withBackupRuleFiles(withBackupAttributes(withDatabaseCap(config)));
