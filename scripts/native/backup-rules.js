const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** The folder of device/files.ts: palm photos, and a pack that can be downloaded again. */
const EXCLUDED = '<exclude domain="file" path="ghadipala"/>';

/** Android 12 and later read the second file. A direct transfer to a new phone still takes everything. */
const RULES = {
  backup_rules: `<full-backup-content>${EXCLUDED}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules><cloud-backup>${EXCLUDED}</cloud-backup></data-extraction-rules>`,
};

/** Keeps palm photos out of Android's cloud backup, and leaves reminders and settings in it. */
module.exports = function withoutPhotosInBackups(config) {
  const declared = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
  return withDangerousMod(declared, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      for (const [name, xml] of Object.entries(RULES)) writeFileSync(path.join(folder, `${name}.xml`), xml);
      return mod;
    },
  ]);
};
