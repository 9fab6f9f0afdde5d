const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const DATABASE_SIZE_MB = 200;
/** RKStorage is AsyncStorage's database. An include list leaves out tokens and ML Kit's queued diagnostics. */
const INCLUDE_RULE = '<include domain="database" path="RKStorage" />';
const BACKUP_RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${INCLUDE_RULE}</cloud-backup><device-transfer>${INCLUDE_RULE}</device-transfer></data-extraction-rules>`,
  },
];

const withDatabaseSize = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });

const withBackupAttributes = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    for (const { attribute, name } of BACKUP_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return config;
  });

function writeBackupResources(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(outputDirectory, { recursive: true });
  for (const { name, xml } of BACKUP_RESOURCES) {
    writeFileSync(
      path.join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

const withBackupResources = (expoConfig) => withDangerousMod(expoConfig, ['android', writeBackupResources]);

/** Raises AsyncStorage's 6 MB limit and includes it in Android's backup. */
module.exports = function withAndroidStorage(expoConfig) {
  return withPlugins(expoConfig, [withDatabaseSize, withBackupAttributes, withBackupResources]);
};
