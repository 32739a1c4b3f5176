import { Calendar } from '@/core/dates/calendar';
import { startRuntime } from '@/lib/startup/start-runtime';
import { followClock } from '@/lib/runtime/present';
import { createNotificationsStandIn } from '@/test/stand-ins/notifications';
import { createStandIns } from '@/test/stand-ins/services';
import { aReminder, storeReminders } from '@/test/support/reminders';

import { addReminder } from './linked';
import { morningOf } from './records';
import { schedulerOf } from './scheduler';
import { remindersOf } from './store';

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(1);

const birthday = aReminder({ id: 'birthday', title: 'Birthday', repeat: 'yearlyBs', leadMinutes: 1440 });
const puja = aReminder({ id: 'puja', bsDate: '2083-11-01' });

function aPhone(reminders = [birthday], options = {}) {
  const phone = createStandIns({
    notifications: createNotificationsStandIn({ permission: 'granted', ...options }),
  });
  storeReminders(phone.storage, ...reminders);
  return phone;
}

async function open(phone) {
  const runtime = await startRuntime(phone, () => {});
  const stops = [followClock(runtime), schedulerOf(runtime).start()];
  await settle();
  const reminders = remindersOf(runtime);
  return {
    ...reminders,
    runtime,
    state: reminders.store.getState,
    close: () => stops.forEach((stop) => stop()),
  };
}

async function resume(phone) {
  phone.clock.resume();
  await settle();
}

test('running again, or opening again, changes nothing', async () => {
  const phone = aPhone([birthday, puja]);
  await open(phone);
  const before = { calls: { ...phone.notifications.calls }, items: new Map(phone.storage.items) };
  expect(before.calls.schedule).toBe(2);
  await resume(phone);
  await open(phone);
  expect({ calls: phone.notifications.calls, items: phone.storage.items }).toEqual(before);
});

test('a birthday that is added from code twice at once, and again later, is one reminder', async () => {
  const phone = aPhone([]);
  const { runtime, state } = await open(phone);
  const link = { title: 'Asha', date: '2052-11-17', repeat: 'yearlyAd', person: 'p1', source: 'birthday:p1' };
  const [first] = await Promise.all([addReminder(runtime, link), addReminder(runtime, link)]);
  expect(await addReminder(runtime, link)).toEqual(first);
  await settle();
  expect(state().reminders).toMatchObject([{ personId: 'p1', adDate: '1996-02-29' }]);
  expect(phone.notifications.scheduled()).toMatchObject([{ body: expect.stringMatching(/31 years$/) }]);
});

test('notifications follow the language, the time zone and the permission', async () => {
  const phone = aPhone();
  const { runtime, state } = await open(phone);
  const first = () => phone.notifications.scheduled()[0];
  expect(first()).toMatchObject({
    title: 'Birthday',
    body: 'Tomorrow, 7:00 am · Sunday, 10 Magh 2083',
    path: '/day/2083-10-10',
  });

  await runtime.settings.update({ language: 'ne', numerals: 'devanagari' });
  await settle();
  expect(first().body).toBe('भोलि, बिहान ७:०० · आइतबार, १० माघ २०८३');

  phone.system.timeZone.mockReturnValue('Australia/Sydney');
  await resume(phone);
  expect(first().at).toBe(Date.parse('2027-01-23T07:00+11:00'));

  phone.notifications.setPermission('denied');
  await resume(phone);
  expect([state().permission, first()]).toEqual(['denied', undefined]);
  phone.notifications.setPermission('granted');
  await resume(phone);
  expect(phone.notifications.scheduled()).toHaveLength(1);
});

test('resuming tops up, but leaves a notification that the system is late with', async () => {
  const phone = aPhone([birthday], { limit: 2 });
  const years = () => phone.notifications.scheduled().map(({ path }) => path.slice(5, 9));
  await open(phone);
  phone.clock.set('2027-01-23T07:05+05:45');
  await resume(phone);
  expect(phone.notifications.scheduled().map(({ at }) => at)).toEqual(
    ['2027-01-23T07:00+05:45', '2027-01-24T07:00+05:45'].map(Date.parse),
  );
  phone.clock.set('2027-02-01T07:05+05:45');
  await resume(phone);
  expect(years()).toEqual(['2084']);
});

test.each([
  ['saving', ({ save }) => save([puja])],
  ['editing', ({ save }) => save([{ ...birthday, bsDate: '2083-12-01' }])],
  ['deleting', ({ remove }) => remove(birthday.id)],
])('a crash at any step of %s heals on the next open', async (_, act) => {
  let crashes = 0;
  for (let crashed = true; crashed; crashes++) {
    const phone = aPhone([birthday], { limit: 4 });
    let stepsLeft = Infinity;
    const dying = (service, names) => ({
      ...service,
      ...Object.fromEntries(
        names.map((name) => [
          name,
          (...args) => (stepsLeft-- > 0 ? service[name](...args) : new Promise(() => {})),
        ]),
      ),
    });
    const app = await open({
      ...phone,
      storage: dying(phone.storage, ['setItem', 'multiSet', 'removeItem', 'multiRemove']),
      notifications: dying(phone.notifications, ['schedule', 'cancel']),
    });
    stepsLeft = crashes;
    void act(app);
    await settle();
    app.close();
    crashed = stepsLeft < 0;

    const { reminders } = (await open(phone)).state();
    expect(reminders).toEqual(crashes === 0 ? [birthday] : app.state().reminders);
    const unharmed = aPhone(reminders, { limit: 4 });
    await open(unharmed);
    expect(phone.notifications.scheduled()).toEqual(unharmed.notifications.scheduled());
  }
  expect(crashes).toBeGreaterThan(3);
});

test('storage that cannot be read cancels nothing', async () => {
  const phone = aPhone();
  (await open(phone)).close();
  phone.storage.failing.reads = true;
  const { state } = await open(phone);
  expect([state().status, phone.notifications.scheduled().length]).toEqual(['failed', 1]);
  phone.storage.failing.reads = false;
  await resume(phone);
  expect(state()).toMatchObject({ status: 'ready', reminders: [birthday] });
});

test('a write that fails half-way is taken back', async () => {
  const phone = aPhone();
  const { save, state } = await open(phone);
  const before = new Map(phone.storage.items);
  jest.spyOn(phone.storage, 'multiSet').mockImplementationOnce(async (pairs) => {
    pairs.slice(0, 2).forEach(([key, text]) => phone.storage.items.set(key, text));
    throw new Error('Storage is full.');
  });
  expect(await save([{ ...birthday, title: 'Changed' }, puja, aReminder()])).toBe('failed');
  expect([phone.storage.items, state().reminders]).toEqual([before, [birthday]]);
});

test.each(['{"version":1,"id":"birth', JSON.stringify({ ...birthday, version: 99 })])(
  'unreadable record %# keeps ringing, spares the others, and is never overwritten',
  async (text) => {
    const phone = aPhone([birthday, puja]);
    (await open(phone)).close();
    phone.storage.items.set('reminder.birthday', text);
    const { state, save } = await open(phone);
    expect(state()).toMatchObject({ reminders: [puja], unreadableIds: ['birthday'] });
    expect(phone.notifications.scheduled()).toHaveLength(2);
    await save([birthday]);
    expect(state().unreadableIds).toEqual([]);
    expect([...phone.storage.items.values()]).toContain(text);
  },
);

test('a refused notification is reported, and set on the next run', async () => {
  const phone = aPhone([birthday, puja]);
  jest.spyOn(phone.notifications, 'schedule').mockRejectedValueOnce(new Error('Refused.'));
  const { state } = await open(phone);
  expect([state().unscheduled, phone.notifications.scheduled().length]).toEqual([true, 1]);
  await resume(phone);
  expect([state().unscheduled, phone.notifications.scheduled().length]).toEqual([false, 2]);
});

test('a pack that moves a date moves its notification, and that is remembered for the user', async () => {
  const phone = aPhone([aReminder({ id: 'moved', bsDate: '2084-03-10' }), puja]);
  const { runtime } = await open(phone);
  const { almanac } = runtime.pack.getState();
  const from = almanac.calendar.dayOfIso('2084-03-10');
  const [, { at }] = phone.notifications.scheduled();

  const lengths = Array.from(
    { length: 24 },
    (_, index) => almanac.calendar.month(2083 + Math.floor(index / 12), (index % 12) + 1).days,
  );
  lengths[13]--;
  lengths[14]++;
  const calendar = new Calendar(2083, almanac.calendar.year(2083).firstDay, lengths);
  runtime.pack.setState({ almanac: { ...almanac, version: almanac.version + 1, calendar } });
  await resume(phone);

  expect(phone.notifications.scheduled()[1].at).toBe(at - 86_400_000);
  const { entries } = JSON.parse(phone.storage.items.get('reminders.expected'));
  expect(entries.map(({ shift }) => shift)).toEqual([{ from, to: from - 1 }, undefined]);
});

test('the morning notification gives the date, tithi and festival', async () => {
  const phone = aPhone([]);
  const { runtime } = await open(phone);
  await morningOf(runtime).update({ enabled: true });
  await settle();
  expect(phone.notifications.scheduled().find(({ path }) => path === '/day/2083-10-01')).toMatchObject({
    at: Date.parse('2027-01-15T06:00+05:45'),
    title: 'Friday, 1 Magh 2083',
    body: expect.stringMatching(/^Poush Shukla Saptami · Maghe Sankranti/),
  });
});
