import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { startRuntime } from '@/lib/startup/start-runtime';
import { pictureFile, PICTURES } from '@/lib/widgets/pictures';
import { widgetSource } from '@/lib/widgets/source';
import { OFFLINE_ENV } from '@/scripts/expo';
import { createStandIns } from '@/test/stand-ins/services';
import { show } from './ios';

// What the app leaves in the App Group is run by the library's real runtime, as the widget's process would.
const mockGroup = {};
jest.mock('expo-widgets', () => ({
  createWidget: (name, layout) => ({ updateTimeline: (entries) => (mockGroup[name] = { layout, entries }) }),
}));
jest.mock('./ios-pictures', () => ({ sharePicture: async (file) => `file:///group/${file}` }));

const widgetProcess = createContext({ console });

beforeAll(() => {
  const output = resolve('build/ios-widget-runtime.js');
  mkdirSync('build', { recursive: true });
  const script = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  execFileSync(process.execPath, [script, resolve('.'), '--bundle-output', output], {
    env: { ...OFFLINE_ENV, NODE_ENV: 'production' },
  });
  runInContext(readFileSync(output, 'utf8'), widgetProcess);
}, 300_000);

async function publish(options, settings = {}) {
  const phone = createStandIns(options);
  phone.storage.items.set('settings', JSON.stringify({ version: 1, ...settings }));
  await show(widgetSource(await startRuntime(phone, jest.fn())));
}

const nodesOf = (node) => (node ? [node, ...[node.props.children ?? []].flat().flatMap(nodesOf)] : []);

function render(name, props, environment = {}) {
  runInContext(`__expoWidgetLayout = (${mockGroup[name].layout})`, widgetProcess);
  const tree = JSON.parse(JSON.stringify(widgetProcess.__expoWidgetRender(props, environment)));
  const modifier = (type) => tree.props.modifiers.find(({ $type }) => $type === type);
  const all = (prop) => nodesOf(tree).flatMap((node) => node.props[prop] ?? []);
  return {
    texts: all('text'),
    pictures: all('uiImage'),
    link: modifier('widgetURL')?.url,
    ground: modifier('containerBackground').style,
  };
}

const shownAt = (name, time, environment) =>
  render(name, mockGroup[name].entries.findLast(({ date }) => date <= new Date(time)).props, environment);

test('the timeline turns the day and the month at midnight', async () => {
  await publish();
  expect(shownAt('DateWidget', '2027-01-14T23:59:59+05:45').texts).toEqual([
    'Poush · Thu',
    '30',
    '14 January 2027',
  ]);
  expect(shownAt('DateWidget', '2027-01-15T00:00:00+05:45', { colorScheme: 'dark' })).toMatchObject({
    texts: ['Magh 1 · Fri', 'Maghe Sankranti'],
    pictures: ['file:///group/toran.png', 'file:///group/maghe-sankranti-dark.png'],
    link: 'ghadipala://day/2083-10-01',
  });
  expect(shownAt('MonthWidget', '2027-01-09T10:00+05:45').texts.at(-1)).toBe('Monday is off');
  expect(shownAt('MonthWidget', '2027-01-15T00:00+05:45').texts[0]).toBe('Magh 2083');
  expect(shownAt('DayWidget', '2027-01-09T10:00+05:45').texts).toContain('Shukla Dwitiya');
});

test('each timeline ends by asking for the app, has a placeholder, and can be stored', async () => {
  await publish();
  expect(Object.keys(mockGroup)).toHaveLength(4);
  for (const [name, { entries }] of Object.entries(mockGroup)) {
    expect(shownAt(name, '2030-01-01').texts[0]).toBe('Open Ghadipala');
    expect(render(name, {}).texts).toEqual(['Ghadipala']);
    const stored = JSON.stringify(entries, (_, value) => value ?? null);
    expect(stored).not.toMatch(/[:,[]null/);
    // UserDefaults takes 4 MB in all.
    expect(stored.length).toBeLessThan(1_000_000);
  }
});

test('in another zone, entries begin at its midnights, also after the clocks change', async () => {
  await publish({ now: '2027-03-10T12:00:00Z', timeZone: 'America/New_York' });
  expect(shownAt('DateWidget', '2027-03-13T23:59:00-05:00').texts[2]).toBe('13 March 2027');
  const lockAt = (time) => shownAt('LockWidget', time, { widgetFamily: 'accessoryInline' }).texts[0];
  expect(lockAt('2027-03-14T23:59:00-04:00')).toMatch(/Sunday$/);
  expect(lockAt('2027-03-15T00:00:00-04:00')).toMatch(/Monday$/);
});

test('the lock screen has three shapes, and a chosen theme overrules the phone’s', async () => {
  await publish({ language: 'ne' }, { theme: 'dark' });
  const on = (name, environment) => shownAt(name, '2027-01-09T10:00+05:45', environment);
  expect(on('LockWidget', { widgetFamily: 'accessoryInline' }).texts).toEqual(['२५ पुस, शनिबार']);
  expect(on('LockWidget', { widgetFamily: 'accessoryCircular' }).texts).toEqual(['२५', 'पुस']);
  expect(on('LockWidget', { widgetFamily: 'accessoryRectangular' }).texts).toEqual([
    '२५ पुस, शनिबार',
    'शुक्ल द्वितीया',
  ]);
  expect(JSON.stringify(on('DayWidget', { colorScheme: 'light' }).ground)).toContain('#082628');
  expect(on('DateWidget', { widgetRenderingMode: 'accented' }).pictures).toEqual([]);
});

test('every picture has been drawn as a file', () => {
  const files = Object.keys(PICTURES).flatMap((name) =>
    ['light', 'dark'].map((scheme) => pictureFile(name, scheme)),
  );
  expect(files.filter((file) => !existsSync(`assets/widgets/ios/${file}`))).toEqual([]);
});
