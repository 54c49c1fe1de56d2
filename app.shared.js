const texts = require('./locales/native/en.json').ios;

const GREEN = '#15803d';

/** `root` leads from the project root of an entry to the top of the repository. */
module.exports = (root) => ({
  name: 'Pedigeon',
  slug: 'pedigeon',
  version: '1.0.0',
  icon: `${root}/assets/icon.png`,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { de: `${root}/locales/native/de.json`, en: `${root}/locales/native/en.json` },
  ios: {
    bundleIdentifier: 'app.pedigeon',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // By default AsyncStorage excludes the records from the device backup.
    infoPlist: { CFBundleAllowMixedLocalizations: true, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: 'app.pedigeon',
    adaptiveIcon: {
      foregroundImage: `${root}/assets/emblem.png`,
      monochromeImage: `${root}/assets/emblem.png`,
      backgroundColor: GREEN,
    },
    predictiveBackGestureEnabled: false,
    blockedPermissions: require('./plugins/blocked-permissions'),
  },
  web: { favicon: `${root}/assets/icon.png` },
  plugins: [
    [`${root}/plugins/with-storage-size.js`, { megabytes: 1024 }],
    `${root}/plugins/with-android-backup.js`,
    `${root}/plugins/without-push-entitlement.js`,
    ['expo-splash-screen', { image: `${root}/assets/emblem.png`, imageWidth: 240, backgroundColor: GREEN }],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    ['expo-calendar', { calendarPermission: texts.NSCalendarsUsageDescription, remindersPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        photosPermission: texts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: `${root}/assets/emblem.png`, color: GREEN }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
});
