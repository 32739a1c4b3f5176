import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { DEV_PACK_KEY } from '@/dev/pack-key';
import { expo } from '@/scripts/expo';
import { SAMPLE_PACK_KEY } from '../stand-ins/pack-trust';

const config = JSON.parse(expo('config', '--type', 'introspect', '--json'));
const { android, ios } = config._internal.modResults;

test('Android gets only the permissions that the app uses', () => {
  const declared = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const blocked = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  // The build merges each native module's own manifest into ours.
  const fromModules = readdirSync('node_modules')
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map((match) => match[1]);
  const granted = [...new Set([...declared.map((entry) => entry['android:name']), ...fromModules])]
    .filter((name) => !blocked.includes(name))
    .map((name) => name.replace('android.permission.', ''));

  expect(granted.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(declared.filter((entry) => /WRITE_EXTERNAL/.test(entry['android:name']))).toMatchObject([
    { 'android:maxSdkVersion': '28' },
  ]);
});

test('iOS asks for the calendar, the camera, one photo and the location in use, in both languages', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual([
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription', // Never asked, but an upload without it is refused.
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.entitlements).toEqual({
    'com.apple.security.application-groups': ['group.app.ghadipala.patro'],
  });
  for (const key of asked) {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.ne.ios[key]).toContain('घडीपला');
  }
});

test('an iPhone’s backup holds what the user stored', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('iOS has the scene life cycle that Xcode 27 requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
});

test('both stores have an id and their pictures', () => {
  expect(config.android.package).toMatch(/^(\w+\.){2}\w+$/);
  expect(config.ios.bundleIdentifier).toBe(config.android.package);
  const pictures = new Set(JSON.stringify({ ...config, _internal: null }).match(/\.\/[\w/-]+\.png/g));
  expect(pictures.size).toBe(9);
  expect([...pictures].filter((file) => !existsSync(file))).toEqual([]);
});

test('no hardware is required, and no phone language mirrors the layout', () => {
  const features = android.manifest.manifest['uses-feature'].map(({ $ }) => $);
  expect(features).toContainEqual({ 'android:name': 'android.hardware.camera', 'android:required': 'false' });
  expect(features.filter((feature) => feature['android:required'] !== 'false')).toEqual([]);
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('a build stops at a malformed pack key, or one whose private half was ever committed', () => {
  const load = (keys: string) =>
    spawnSync(process.execPath, ['app.config.js'], {
      env: { ...process.env, EXPO_PUBLIC_PACK_KEYS: keys },
      encoding: 'utf8',
    });
  const key = 'ab'.repeat(32);
  expect(load(`${key}, ${key.toUpperCase()}`).status).toBe(0);
  expect(load(`${key},${key.slice(1)}`).stderr).toMatch(/^Error: .*64 hex digits/m);
  expect(load(`${key} ${DEV_PACK_KEY.toUpperCase()}`).stderr).toMatch(/^Error: .*development key/m);
  expect(load(`${SAMPLE_PACK_KEY},${key}`).stderr).toMatch(/^Error: .*test key/m);
});

test('the web build itself refuses such a key, and writes nothing', () => {
  const { status, stderr } = spawnSync('npm run -s build:web -- build/refused', {
    env: { ...process.env, EXPO_PUBLIC_PACK_KEYS: SAMPLE_PACK_KEY },
    encoding: 'utf8',
    shell: true,
  });
  expect(stderr).toContain('must not list the test key');
  expect([status, existsSync('build/refused/index.html')]).toEqual([1, false]);
});
