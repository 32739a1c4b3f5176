import fc from 'fast-check';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createStandIns } from '@/test/stand-ins/services';
import { aReminder, storeReminders } from '@/test/support/reminders';
import { sampleText } from '@/test/support/stored-samples';
import { startWidgets } from './widgets';

// The library's own JavaScript builds the trees; only the native module under it is replaced.
jest.replaceProperty(Platform, 'OS', 'android');
const SIZES = { DateWidget: [158, 158], DayWidget: [338, 158], MonthWidget: [338, 336] };
const native = (NativeModules.AndroidWidget = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() });
const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});

const nodesOf = (tree) => [tree, ...(tree.children ?? []).flatMap(nodesOf)];
const textsOf = (tree) => nodesOf(tree).flatMap(({ props }) => props.text ?? []);

/** Runs the task as Android does with the app closed. */
async function wake(phone, widgetName, [width, height] = SIZES[widgetName]) {
  native.drawWidgetById.mockClear();
  native.getWidgetInfo.mockResolvedValue([{ widgetName, widgetId: 1, width, height }]);
  startWidgets(phone);
  await register.mock.lastCall[1]()({ widgetName, widgetAction: 'WIDGET_UPDATE' });
  const [{ light, dark }] = native.drawWidgetById.mock.lastCall;
  return { light, dark, texts: textsOf(light), link: light.props.clickActionData.uri };
}

function phoneAt(now, settings = {}) {
  const phone = createStandIns({ now });
  phone.storage.items.set('settings', JSON.stringify({ version: 1, ...settings }));
  return phone;
}

test('our task has the name that the library gives its own', () => {
  startWidgets(createStandIns());
  jest.requireActual('react-native-android-widget').registerWidgetTaskHandler(jest.fn());
  const [[ours], [theirs]] = register.mock.calls.slice(-2);
  expect(ours).toBe(theirs);
});

test('the day changes at midnight, and a tap opens it', async () => {
  const phone = phoneAt('2027-01-09T23:59:00+05:45');
  const before = await wake(phone, 'DayWidget');
  expect(before.texts.join('|')).toBe(
    'Poush · Sat|25|9 January|Shukla Dwitiya|until 5:30 am tomorrow|Maghe Sankranti|In 6 days · Friday',
  );
  expect(before.link).toBe('ghadipala://day/2083-09-25');
  phone.clock.set('2027-01-10T00:00:00+05:45');
  expect(await wake(phone, 'DateWidget')).toMatchObject({
    texts: ['Poush · Sun', '26', '10 January 2027'],
    link: 'ghadipala://day/2083-09-26',
  });
});

test('the month turns, and the small widget shows the festival', async () => {
  const phone = phoneAt('2027-01-14T23:59:00+05:45');
  expect((await wake(phone, 'MonthWidget')).texts.slice(0, 2)).toEqual(['Poush 2083', 'Dec – Jan']);
  phone.clock.set('2027-01-15T00:00:00+05:45');
  const { texts } = await wake(phone, 'MonthWidget');
  expect([texts[0], ...texts.slice(9, 11)]).toEqual(['Magh 2083', '1', '15']);
  expect((await wake(phone, 'DateWidget')).texts).toEqual(['Magh 1 · Fri', 'Maghe Sankranti']);
});

test('the date follows the phone into another zone, and Tika is on the city’s day', async () => {
  const phone = phoneAt('2027-10-09T22:00:00Z');
  expect((await wake(phone, 'DateWidget')).link).toBe('ghadipala://day/2084-06-23');
  phone.system.timeZone.mockReturnValue('America/New_York');
  const { link, texts } = await wake(phone, 'DayWidget');
  expect(link).toBe('ghadipala://day/2084-06-22');
  expect(texts).toContain('Shukla Dashami');
  expect(texts.slice(-2)).toEqual(['Vijaya Dashami', 'Today · New York']);
});

test('it follows the language, numerals and theme', async () => {
  const now = '2027-01-09T10:00:00+05:45';
  const chosen = await wake(
    phoneAt(now, { language: 'ne', numerals: 'devanagari', theme: 'dark' }),
    'DateWidget',
  );
  const system = await wake(phoneAt(now, { language: 'ne', numerals: 'latin' }), 'DateWidget');
  expect(chosen.texts).toEqual(['पुस · शनिबार', '२५', '९ जनवरी २०२७']);
  expect(system.texts[1]).toBe('25');
  expect(chosen.dark).toBeNull();
  expect(chosen.light.props.backgroundColor).toBe(system.dark.props.backgroundColor);
  expect(system.light.props.backgroundColor).not.toBe(system.dark.props.backgroundColor);
});

test('reminders and an office’s own days leave no trace', async () => {
  const office = JSON.parse(sampleText('office-v1'));
  const [plain, full] = [1, 2].map(() => phoneAt('2027-01-13T10:00:00+05:45'));
  plain.storage.items.set('holiday-groups', JSON.stringify({ ...office, name: '', entries: [] }));
  full.storage.items.set('holiday-groups', JSON.stringify(office));
  storeReminders(full.storage, aReminder({ bsDate: '2083-09-29' }));
  for (const name of Object.keys(SIZES)) expect(await wake(full, name)).toEqual(await wake(plain, name));
});

test('it is never blank: past the pack, with storage failing, or with no size', async () => {
  expect((await wake(phoneAt('2099-01-01'), 'MonthWidget')).texts[0]).toBe('Open Ghadipala');
  const broken = phoneAt('2027-01-09T10:00:00+05:45');
  broken.storage.failing.reads = true;
  expect((await wake(broken, 'DateWidget', [0, 0])).texts).toContain('25');
  broken.clock.now = () => {
    throw new Error('No clock');
  };
  expect((await wake(broken, 'DayWidget')).texts[0]).toBe('Open Ghadipala');
});

test('on any day and at any size, it shows the date with every line inside it', async () => {
  const moment = fc.date({ min: new Date('2025-01-01'), max: new Date('2070-01-01'), noInvalidDate: true });
  const side = fc.integer({ min: 110, max: 600 });
  const name = fc.constantFrom(...Object.keys(SIZES));
  await fc.assert(
    fc.asyncProperty(moment, name, side, side, async (now, widget, width, height) => {
      const { light, link } = await wake(phoneAt(now.toISOString()), widget, [width, height]);
      expect(link).toContain('/day/');
      for (const { props } of light.children.filter((part) => textsOf(part).length > 0)) {
        const middle = props.margin.top + props.height / 2;
        expect(Math.min(props.margin.left, width - props.margin.left - props.width)).toBeGreaterThan(0);
        expect(Math.min(middle, height - middle)).toBeGreaterThan(0);
      }
    }),
    { seed: 2083, numRuns: 40 },
  );
});
