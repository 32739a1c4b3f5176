import { readFileSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createPhoneCalendar } from '@/device/phone-calendar';
import { HOME_WIDGETS } from '@/lib/widgets/faces/look';
import { createNativeCalendar } from '../stand-ins/native-calendar';
import { createStandIns } from '../stand-ins/services';
import { TEST_NOW } from '../support/now';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, resumeAt } from '../support/reminder-phone';
import { aReminder, storeReminders } from '../support/reminders';

const native = createNativeCalendar();
// This file of the library only looks up the native module, and takes Jest for Expo Go.
jest.doMock('../../node_modules/expo-calendar/src/ExpoCalendar', () => ({
  __esModule: true,
  default: native,
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'Asia/Kathmandu' }] }));
beforeEach(native.reset);

const toggle = (name) => press(name, 'switch');

async function open(path, phone) {
  await openApp(path, phone);
  jest.setSystemTime(new Date(TEST_NOW));
  await settle(2000);
  return phone;
}

describe('the phone’s calendar', () => {
  const withCalendar = (phone) => ({ ...phone, phoneCalendar: createPhoneCalendar(phone.storage) });
  const events = () => [...native.calendars.at(-1).events];
  const listed = () => events().map(({ title, startDate }) => `${title} ${startDate}`);

  test('asks only on request, follows edits and deletes, and goes with all data', async () => {
    const work = native.add({ title: 'Ghadipala' }, [{ title: 'Puja' }]);
    const phone = await open(
      '/settings',
      withCalendar(phoneWith(aReminder(), aReminder({ id: 'b', title: 'Fees' }))),
    );
    expect(native.prompts).toBe(0);
    await toggle(/Show my reminders/);
    expect(listed().sort()).toEqual(['Fees 2027-01-24T01:15:00.000Z', 'Puja 2027-01-24T01:15:00.000Z']);

    storeReminders(phone.storage, aReminder({ time: '08:00', leadMinutes: 60 }));
    phone.storage.items.delete('reminder.b');
    await resumeAt(phone, '2027-01-07T11:00:00+05:45');
    expect(listed()).toEqual(['Puja 2027-01-24T02:15:00.000Z']);
    await toggle(/alert me too/);
    expect(events()).toMatchObject([{ alarms: [{ relativeOffset: -60 }] }]);

    await toggle(/Show festivals/);
    expect(listed()).toContainEqual(expect.stringMatching(/Maghe Sankranti.* 2027-01-1[45]/));
    screen.unmount();
    native.writes = 0;
    await open('/settings', phone);
    expect(native.writes).toBe(0);

    await press('Delete all local data');
    await press('Delete everything');
    await settle(3000);
    expect(native.calendars).toEqual([work]);
    expect([work.events.size, native.prompts]).toEqual([1, 1]);
  });

  test('says when it is refused or has lost access, and is removed when switched off', async () => {
    const phone = await open('/settings', withCalendar(phoneWith(aReminder())));
    native.answer = false;
    await toggle(/Show my reminders/);
    expect(screen.getByText(/not allowed to use the calendar/)).toBeOnTheScreen();
    native.answer = true;
    await toggle(/Show my reminders/);
    native.granted = false;
    await resumeAt(phone, '2027-01-08T10:00:00+05:45');
    expect(screen.getByText(/could not be updated/)).toBeOnTheScreen();
    native.granted = true;
    await toggle(/Show my reminders/);
    expect(native.calendars).toEqual([]);
  });

  test('on iOS, is found by its stored id after the user has renamed it', async () => {
    const { storage, phoneCalendar } = withCalendar(createStandIns());
    const id = readFileSync('test/fixtures/stored/own-calendar-id-v1.txt', 'utf8');
    const renamed = Object.assign(native.add({ title: 'Home' }), { id });
    storage.items.set('own-calendar-id', id);
    await phoneCalendar.requestAccess();
    await phoneCalendar.keep([{ title: 'Puja', path: '/reminders', when: { start: Date.now() } }]);
    expect([native.calendars.length, renamed.events.size]).toEqual([1, 1]);
  });

  test('on Android, keeps whole days in UTC, mends a duplicate and spares what is not ours', async () => {
    const android = jest.replaceProperty(Platform, 'OS', 'android');
    const { storage, phoneCalendar } = withCalendar(createStandIns());
    // As after a restore from another phone, where our calendar had this row.
    const other = native.add({ title: 'Work' });
    storage.items.set('own-calendar-id', other.id);
    const day = Math.floor(Date.now() / 86_400_000);
    const wanted = [{ title: 'Tika', path: '/day/2083-07-04', when: { day } }];
    await phoneCalendar.requestAccess();
    await phoneCalendar.keep(wanted);
    const [tika] = events();
    expect([Date.parse(tika.startDate), tika.timeZone]).toEqual([day * 86_400_000, 'UTC']);
    await native.calendars[1].createEvent({ ...tika });
    await native.calendars[1].createEvent({ ...tika, title: 'Added by hand', notes: '' });
    await phoneCalendar.keep(wanted);
    native.calendars[1].isVisible = false;
    await phoneCalendar.keep(wanted);
    expect(events().map(({ title }) => title)).toEqual(['Tika', 'Added by hand']);
    await phoneCalendar.remove();
    expect(native.calendars).toEqual([other]);
    android.restore();
  });
});

test('widgets are previewed, added, and redrawn for a new setting or day', async () => {
  const widgets = { show: jest.fn(async () => {}), add: jest.fn(async () => true) };
  const shown = ([source] = widgets.show.mock.lastCall) =>
    source.face('date', HOME_WIDGETS.date, source.today);
  const phone = await open('/settings', createStandIns({ widgets }));
  expect(shown().path).toBe('/day/2083-09-23');
  await press('Dark', 'radio');
  expect(widgets.show.mock.lastCall[0].theme).toBe('dark');
  await resumeAt(phone, '2027-01-08T00:01:00+05:45');
  await settle(120_000);
  expect([shown().path, widgets.show.mock.calls.length]).toEqual(['/day/2083-09-24', 3]);

  await press(/Home screen widgets/);
  expect(screen.getAllByLabelText(/^Friday, 24 Poush 2083/)).toHaveLength(3);
  await press('Add to home screen: Month');
  expect(widgets.add).toHaveBeenCalledWith('month');
});

test('Home shows what fell due while the app was closed, until it is dismissed', async () => {
  const phone = phoneWith(
    aReminder({ title: 'Fees', bsDate: '2083-09-25' }),
    aReminder({ id: 'b', title: 'Seen while open', bsDate: '2083-09-23', time: '10:01' }),
    aReminder({ id: 'c', title: 'A note', bsDate: '2083-09-25', silent: true }),
  );
  const reopen = () => (screen.unmount(), open('/', phone));
  await open('/', phone);
  phone.clock.set('2027-01-07T10:01:00+05:45');
  await settle(60_000);
  expect(screen.queryByText('While you were away')).toBeNull();

  phone.clock.set('2027-01-12T09:00:00+05:45');
  await reopen();
  await reopen();
  expect(screen.getByText(/3 days ago · 25 Poush, 7:00.am/)).toBeOnTheScreen();
  expect(screen.queryByText(/Seen while open|A note/)).toBeNull();
  await press(/Got it/);
  await reopen();
  expect(screen.queryByText('While you were away')).toBeNull();
});

test('the ringing page finds a muted channel, opens its settings, and sends a test', async () => {
  const phone = createStandIns();
  const { notifications } = phone;
  Object.assign(notifications, { loudness: jest.fn(async () => 'off'), openSettings: jest.fn() });
  await open('/settings', phone);
  await press(/Make sure reminders ring/);
  await press(/not allowed yet/);
  await settle();
  await press(/switched off on this phone/);
  expect(notifications.openSettings).toHaveBeenCalledWith('channel');

  await press('Send a test');
  notifications.loudness.mockResolvedValue('loud');
  await resumeAt(phone, TEST_NOW);
  expect(screen.getByText('Reminders are set to make a sound')).toBeOnTheScreen();
  expect(notifications.scheduled()).toMatchObject([
    { at: Date.parse(TEST_NOW) + 10_000, channel: 'reminders' },
  ]);
});

test('no more mornings wait than the phone has room to show', async () => {
  const phone = phoneWith();
  phone.notifications.mostMornings = 18;
  phone.storage.items.set('reminders.morning', '{"version":1,"enabled":true}');
  await open('/settings', phone);
  expect(phone.notifications.scheduled()).toHaveLength(18);
});

test('a photo taken as Android killed the app is offered again, and forgotten on leaving', async () => {
  const phone = createStandIns();
  phone.photos.leftByCamera = true;
  await open('/', phone);
  await press('Agree and continue');
  expect(screen.getByRole('button', { name: 'Use the photo you just took' })).toBeOnTheScreen();
  act(() => router.dismissAll());
  await settle();
  expect(phone.photos.hasRecovered()).toBe(false);
});
