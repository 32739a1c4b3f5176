import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { NATIVE_NAMES } from '@/device/widgets/names';
import { EXPO_CLI, OFFLINE_ENV } from '@/scripts/expo';

// Prebuild only writes the native projects, which needs no SDK. It also edits package.json, so it gets a copy.
const project = mkdtempSync(join(tmpdir(), 'ghadipala-'));
const read = (file) => readFileSync(join(project, file), 'utf8');
const MAIN = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'scripts/native', 'lib/theme', 'assets', 'public'])
    cpSync(name, join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], { cwd: project, env: OFFLINE_ENV });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

test('an Android release is shrunk, for Arm only, and keeps what is found by name', () => {
  expect(read('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining([
      'android.enableMinifyInReleaseBuilds=true',
      'android.enableShrinkResourcesInReleaseBuilds=true',
      'reactNativeArchitectures=armeabi-v7a,arm64-v8a',
    ]),
  );
  expect(read('android/app/build.gradle')).toMatch(
    /enableMinifyInReleaseBuilds[^]+enableShrinkResourcesInReleaseBuilds/,
  );
  expect(read('android/app/proguard-rules.pro')).toContain('-keep class expo.modules.notifications.**');
});

test('Android has three widgets that wake every half hour, with previews and our font', () => {
  for (const name of [NATIVE_NAMES.date, NATIVE_NAMES.day, NATIVE_NAMES.month]) {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(`<receiver android:name=".widget.${name}"`);
    expect(read(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`)).toContain(
      'updatePeriodMillis="1800000"',
    );
    expect(read(`${MAIN}/res/drawable/${name.toLowerCase()}_preview.png`)).toContain('PNG');
  }
  expect(existsSync(join(project, MAIN, 'assets/fonts/NotoSansDevanagari_700Bold.ttf'))).toBe(true);
  expect(read(`${MAIN}/AndroidManifest.xml`)).toContain('android:scheme="ghadipala"');
});

test('Android’s cloud backup leaves out the folder of palm photos', () => {
  for (const rules of ['backup_rules', 'data_extraction_rules']) {
    expect(read(`${MAIN}/AndroidManifest.xml`)).toContain(`"@xml/${rules}"`);
    expect(read(`${MAIN}/res/xml/${rules}.xml`)).toContain('<exclude domain="file" path="ghadipala"/>');
  }
});

test('iOS has four widgets, which share an App Group with the app, and no push', () => {
  for (const name of Object.values(NATIVE_NAMES))
    expect(read('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
  expect(read('ios/ExpoWidgetsTarget/LockWidget.swift')).toContain('.accessoryRectangular');
  for (const target of ['Ghadipala', 'ExpoWidgetsTarget']) {
    const entitlements = read(`ios/${target}/${target}.entitlements`);
    expect(entitlements).toContain('group.app.ghadipala.patro');
    expect(entitlements).not.toContain('aps-environment');
  }
});

test('expo-widgets is linked for iOS only, since beside the Android library it breaks Gradle', () => {
  const linked = (command, platform) =>
    execFileSync(
      process.execPath,
      ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'],
      {
        encoding: 'utf8',
      },
    );
  expect(linked('resolve', 'apple')).toContain('"expo-widgets"');
  expect(linked('resolve', 'android')).not.toContain('"expo-widgets"');
  expect(linked('react-native-config', 'android')).toContain('"react-native-android-widget"');
});
