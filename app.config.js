const { withAndroidManifest } = require('expo/config-plugins');
const palette = require('./lib/theme/palette.json');
const { version, description } = require('./package.json');

const id = 'app.ghadipala.patro';

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Ghadipala uses the camera to photograph your palm for a reading.',
    NSPhotoLibraryUsageDescription: 'Ghadipala opens the one photo of your palm that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Ghadipala uses your location once to find your time zone. It is neither stored nor sent.',
  },
  ne: {
    NSCameraUsageDescription: 'हस्तरेखा हेर्न तपाईंको हत्केलाको फोटो खिच्न घडीपलाले क्यामेरा प्रयोग गर्छ।',
    NSPhotoLibraryUsageDescription: 'घडीपलाले तपाईंले छान्नुभएको हत्केलाको एउटा फोटो मात्र खोल्छ।',
    NSLocationWhenInUseUsageDescription:
      'समय क्षेत्र पत्ता लगाउन घडीपलाले एक पटक तपाईंको स्थान प्रयोग गर्छ। त्यो कतै राखिँदैन, पठाइँदैन।',
  },
};

/** The image picker's camera needs storage up to Android 9. Later versions are not asked for it. */
const withStorageForOldCameras = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== name),
      {
        $: { 'android:name': name, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
      },
    ];
    return mod;
  });

module.exports = {
  name: 'Ghadipala',
  slug: 'ghadipala',
  scheme: 'ghadipala',
  version,
  description,
  userInterfaceStyle: 'automatic',
  backgroundColor: palette.light.page,
  icon: './assets/icons/icon.png',
  locales: {
    en: {
      ios: { CFBundleDisplayName: 'Ghadipala', ...permissionTexts.en },
      android: { app_name: 'Ghadipala' },
    },
    ne: { ios: { CFBundleDisplayName: 'घडीपला', ...permissionTexts.ne }, android: { app_name: 'घडीपला' } },
  },
  ios: {
    bundleIdentifier: id,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true, NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: id,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: palette.light.brand,
    },
    // Without these a reminder may ring late. Android 12 reads the first, and later versions the second.
    permissions: ['SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM'].map((name) => `android.permission.${name}`),
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './public/icon-192.png', themeColor: palette.light.brand },
  plugins: [
    'expo-router',
    withStorageForOldCameras,
    ['expo-localization', { supportedLocales: ['en', 'ne'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: palette.light.page,
        dark: { backgroundColor: palette.dark.page },
      },
    ],
    ['expo-notifications', { icon: './assets/icons/notification.png', color: palette.light.brand }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};
