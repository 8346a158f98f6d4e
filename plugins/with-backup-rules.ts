import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** expo-sqlite keeps user.db in this directory. With an include rule, everything else is left out. */
const RULE = '<include domain="file" path="SQLite" />';

/** Android 12 and later read the second file. */
const RULE_FILES = {
  'backup_rules.xml': `<full-backup-content>${RULE}</full-backup-content>`,
  'data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${RULE}</cloud-backup><device-transfer>${RULE}</device-transfer></data-extraction-rules>`,
};

/** Limits Android's automatic backup to user.db: the language packs exceed its 25 MB quota, which would stop it. */
const withBackupRules: ConfigPlugin = (config) => {
  const configWithAttributes = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithAttributes, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(directory, { recursive: true });
      for (const [name, xml] of Object.entries(RULE_FILES)) writeFileSync(path.join(directory, name), xml);
      return modConfig;
    },
  ]);
};

export default withBackupRules;
