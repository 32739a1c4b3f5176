const { withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');
const palette = require('./lib/theme/palette.json');
const { version, description } = require('./package.json');
const withoutPhotosInBackups = require('./scripts/native/backup-rules');
const widgetPlugins = require('./scripts/native/widgets');

const id = 'app.ghadipala.patro';

/** Their private halves are in this repository or its history, so anyone could sign a pack with them. */
const EXPOSED_KEYS = { be7936bdbb22f3aa: 'development', '7b4922883e47d5cc': 'test' };

// Every build reads this file, so a bad key stops it here. The entry is not printed: it may be a secret.
for (const key of process.env.EXPO_PUBLIC_PACK_KEYS?.toLowerCase().match(/[^\s,]+/g) ?? []) {
  if (!/^[0-9a-f]{64}$/.test(key))
    throw new Error('Each key in EXPO_PUBLIC_PACK_KEYS must be 64 hex digits.');
  const exposed = EXPOSED_KEYS[key.slice(0, 16)];
  if (exposed)
    throw new Error(`EXPO_PUBLIC_PACK_KEYS must not list the ${exposed} key, whose private half is public.`);
}

/** iOS 17 reads the second key, and earlier versions the first. */
const calendarText = (text) => ({
  NSCalendarsUsageDescription: text,
  NSCalendarsFullAccessUsageDescription: text,
});

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Ghadipala uses the camera to photograph your palm for a reading.',
    NSPhotoLibraryUsageDescription: 'Ghadipala opens the one photo of your palm that you choose.',
    NSLocationWhenInUseUsageDescription:
      'Ghadipala uses your location once to find your time zone. It is neither stored nor sent.',
    NSMotionUsageDescription: 'Ghadipala never reads your motion or fitness activity.',
    ...calendarText('Ghadipala keeps your reminders in a calendar of its own. It reads no other events.'),
  },
  ne: {
    NSCameraUsageDescription: 'हस्तरेखाका लागि हत्केलाको फोटो खिच्न घडीपलाले क्यामेरा प्रयोग गर्छ।',
    NSPhotoLibraryUsageDescription: 'घडीपलाले तपाईंले छान्नुभएको हत्केलाको एउटा फोटो मात्र खोल्छ।',
    NSLocationWhenInUseUsageDescription:
      'समय क्षेत्र पत्ता लगाउन घडीपलाले एक पटक तपाईंको स्थान प्रयोग गर्छ। त्यो कतै राखिँदैन, पठाइँदैन।',
    NSMotionUsageDescription: 'घडीपलाले तपाईंको हिँडडुल वा व्यायामको विवरण कहिल्यै पढ्दैन।',
    ...calendarText('घडीपलाले तपाईंका सम्झना आफ्नै छुट्टै क्यालेन्डरमा राख्छ। अरू कार्यक्रम पढ्दैन।'),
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

/** Google Play would take the permissions to mean that a tablet without this hardware cannot run the app. */
const withOptionalHardware = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus', 'location', 'wifi'].map(
      (name) => ({
        $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
      }),
    );
    return mod;
  });

/** expo-notifications and expo-widgets always add the push entitlement. Every notification of ours is local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * Classes that are found by name. Waiting notifications are stored as Java objects, which a later release
 * must read back, and WorkManager, which runs the widgets, makes its workers and database by reflection.
 */
const KEPT_FROM_R8 = [
  'expo.modules.notifications.**',
  'com.reactnativeandroidwidget.**',
  '* extends androidx.work.InputMerger',
  '* extends androidx.room.RoomDatabase',
];

module.exports = {
  name: 'Ghadipala',
  slug: 'ghadipala',
  scheme: 'ghadipala',
  version,
  description,
  userInterfaceStyle: 'automatic',
  backgroundColor: palette.light.page,
  primaryColor: palette.light.brand,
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
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSLocationDefaultAccuracyReduced: true,
      // Async Storage stays out of backups unless told, so a new iPhone would have no reminders or family.
      RCTAsyncStorageExcludeFromBackup: false,
    },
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
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Push messages and the install referrer, from libraries that Gradle fetches for expo-notifications.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './public/icon-192.png', themeColor: palette.light.brand },
  plugins: [
    ['expo-router', { sitemap: false }],
    // A plugin's changes run after those of the plugins below it.
    withStorageForOldCameras,
    withOptionalHardware,
    withoutPush,
    withoutPhotosInBackups,
    ...widgetPlugins(id),
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          extraProguardRules: KEPT_FROM_R8.map((name) => `-keep class ${name} { *; }`).join('\n'),
        },
        // Built with Xcode 27, an app without the scene life cycle stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    // Both languages run left to right, also on a phone that is set to Arabic or Hebrew.
    ['expo-localization', { supportedLocales: ['en', 'ne'], supportsRTL: false }],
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
      'expo-calendar',
      { calendarPermission: permissionTexts.en.NSCalendarsUsageDescription, remindersPermission: false },
    ],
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
        // Never shown. The module links Core Motion, and the App Store refuses such a build without a text.
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
      },
    ],
  ],
};
