import { execFileSync } from 'node:child_process';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { TOOLS } from '@/components/tools/tools';
import palette from '@/lib/theme/palette.json';
import { openApp, press } from '../support/open-app';

// Other screen tests leave classes as plain props. Here NativeWind's phone runtime turns them into styles.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

function setFontScale(fontScale: number, width = 360) {
  const size = { width, height: 800, scale: 3, fontScale };
  Dimensions.set({ window: size, screen: size });
}

const drawnStyles = () =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string').map(
    (node) => StyleSheet.flatten(node.props.style) ?? {},
  );

beforeEach(() => {
  setFontScale(1);
  registerCSS(css, { inlineRem: false });
  setupAllComponents();
});

test('text has its font, and colours follow the theme', async () => {
  await openApp('/settings');
  const title = () => StyleSheet.flatten(screen.getByRole('heading', { name: 'Settings' }).props.style);
  expect(title()).toMatchObject({
    fontFamily: 'NotoSansDevanagari_700Bold',
    fontSize: 23,
    lineHeight: 34,
    color: palette.light.ink,
  });
  // Android would give up the family for the system's bold.
  expect(title().fontWeight).toBeUndefined();

  await press('Dark', 'radio');
  expect(title().color).toBe(palette.dark.ink);
  const grounds = drawnStyles().map((style) => style.backgroundColor);
  expect(grounds).toContain(palette.dark.page);
  expect(grounds).not.toContain(palette.light.page);
});

test('views that are already drawn follow a wider window and larger text', async () => {
  await openApp('/');
  const widestTile = () => Math.max(...drawnStyles().map((style) => Number(style.minWidth) || 0));
  const hasColumns = () =>
    drawnStyles().some(
      (style) => style.flexDirection === 'row' && style.columnGap === 20 && style.alignItems === 'flex-start',
    );
  const tile = widestTile();
  await act(async () => setFontScale(2));
  expect(widestTile()).toBe(2 * tile);

  expect(hasColumns()).toBe(false);
  await act(async () => setFontScale(2, 800));
  expect(hasColumns()).toBe(true);
});

test('a button dims under the finger, and its neighbours do not', async () => {
  await openApp('/');
  const tab = (name: string) => screen.getByRole('tab', { name });
  fireEvent(tab('Tools'), 'responderGrant', {
    persist() {},
    nativeEvent: {},
    currentTarget: { measure() {} },
  });
  expect(tab('Tools')).toHaveStyle({ opacity: 0.8 });
  expect(tab('Calendar')).not.toHaveStyle({ opacity: 0.8 });
});

test("no other class depends on one view's state, since views share their looks", () => {
  expect(css.match(/^\.\S*(active|hover|focus|disabled|group)\S*\\:[\w-]+/gm)).toEqual([
    '.active\\:opacity-80',
  ]);
});

test('no class has two meanings', () => {
  const selectors = css.match(/^\.\S+(?= \{)/gm);
  expect(selectors).toContain('.border-hairline');
  // NativeWind redefines `visible`, a word that Tailwind finds in our props.
  const repeated = selectors.filter((name, at) => selectors.indexOf(name) !== at && !/visible$/.test(name));
  expect(repeated).toEqual([]);
});

test('large text widens the tiles, and is left to the phone to enlarge', async () => {
  async function measureAt(fontScale: number) {
    setFontScale(fontScale);
    await openApp('/');
    const largest = (key: string) => Math.max(...drawnStyles().map((style) => Number(style[key]) || 0));
    const sizes = { tile: largest('minWidth'), text: largest('fontSize') };
    screen.unmount();
    return sizes;
  }
  const { tile, text } = await measureAt(1);
  expect(await measureAt(2)).toEqual({ tile: 2 * tile, text });
});

test("the app's own text size enlarges points, and keeps the tabs within their limit", async () => {
  await openApp('/settings');
  await press('Largest', 'radio');
  const hint = screen.getByText(/^Adds to the size/).props;
  expect(StyleSheet.flatten(hint.style)).toMatchObject({ fontSize: 12 * 1.4, color: palette.light.soft });
  expect(hint.allowFontScaling).not.toBe(false);
  const tab = screen.getByText('Tools').props;
  expect(StyleSheet.flatten(tab.style).fontSize * tab.maxFontSizeMultiplier).toBeCloseTo(11 * 1.2);
  await press('Normal', 'radio');
  expect(screen.getByText(/^Adds to the size/)).toHaveStyle({ fontSize: 12 });
});

test('no screen uses a class that phones drop', async () => {
  const pages = ['/', '/calendar', '/day/2083-07-04', '/tools', '/reminder/new', '/settings'];
  for (const url of [...pages, ...TOOLS.map((tool) => tool.href)]) {
    await openApp(url);
    screen.unmount();
  }
  // A dropped `auto` is Yoga's default, and a vendor prefix has its plain twin.
  const dropped = [...getWarnings()].filter(([, warnings]) =>
    warnings.some(({ property, value }) => value !== 'auto' && !property.startsWith('-')),
  );
  expect(dropped).toEqual([]);
});
