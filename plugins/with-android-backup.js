const { cp } = require('node:fs/promises');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

/** Replaces the rules of expo-secure-store, which exclude the records from backup and device transfer. */
module.exports = (config) => {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (mod) => {
      const xmlDirectory = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
      await cp(`${__dirname}/android-backup`, xmlDirectory, { recursive: true });
      return mod;
    },
  ]);
  return withAndroidManifest(configWithRules, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
};
