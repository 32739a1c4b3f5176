const { withInfoPlist } = require('expo/config-plugins');

/** Sizes are in cells of Android's home screen. The names are those of device/widgets/names.ts. */
const WIDGETS = [
  { name: 'DateWidget', label: 'मिति · Date', cells: [2, 2], family: 'systemSmall' },
  { name: 'DayWidget', label: 'तिथि र चाडपर्व · Tithi and festival', cells: [4, 2], family: 'systemMedium' },
  { name: 'MonthWidget', label: 'महिना · Month', cells: [4, 4], family: 'systemLarge' },
];

const description = 'आजको नेपाली मिति · Today’s Nepali date';

const dp = (cells) => `${70 * cells - 30}dp`;

const android = {
  fonts: ['400Regular', '700Bold'].map((weight) =>
    require.resolve(`@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`),
  ),
  widgets: WIDGETS.map(({ name, label, cells: [across, down] }) => ({
    name,
    label,
    description,
    minWidth: dp(across),
    minHeight: dp(down),
    targetCellWidth: across,
    targetCellHeight: down,
    resizeMode: 'horizontal|vertical',
    previewImage: `./assets/widgets/${name}.png`,
    // The least that Android allows. It has no trigger for midnight.
    updatePeriodMillis: 30 * 60 * 1000,
  })),
};

const forIos = (name, displayName, supportedFamilies, contentMarginsDisabled) => ({
  name,
  displayName,
  description,
  ios: { supportedFamilies, contentMarginsDisabled },
});

/** expo-widgets always declares Live Activities. We have none. */
const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSSupportsLiveActivities = false;
    return mod;
  });

/** One library for each phone. package.json keeps expo-widgets out of Android, where the two break Gradle. */
module.exports = (id) => [
  ['react-native-android-widget', android],
  withoutLiveActivities,
  [
    'expo-widgets',
    {
      bundleIdentifier: `${id}.widgets`,
      groupIdentifier: `group.${id}`,
      widgets: [
        ...WIDGETS.map(({ name, label, family }) => forIos(name, label, [family], true)),
        forIos(
          'LockWidget',
          'मिति · Date',
          ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'],
          false,
        ),
      ],
    },
  ],
];
