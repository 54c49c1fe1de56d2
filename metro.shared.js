const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Expo has no entry option, so the release and dev entries are two project roots on one setup. */
module.exports = (projectRoot) =>
  withNativeWind(
    { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] },
    {
      input: `${__dirname}/global.css`,
      configPath: `${__dirname}/tailwind.config.ts`,
      inlineRem: 16,
      disableTypeScriptGeneration: true,
    },
  );
