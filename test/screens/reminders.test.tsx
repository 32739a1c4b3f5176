import { act, fireEvent, screen } from 'expo-router/testing-library';

import stored from '../fixtures/stored/reminders-v1.json';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, resumeAt, ringDays, savedKeys, swipe } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

const typeTitle = (title) => fireEvent.changeText(screen.getByLabelText('Title'), title);

test('a reminder needs a title, a double tap saves it once, and its notification opens its day', async () => {
  const phone = await openApp('/reminders');
  expect(screen.getByText(/No reminders yet/)).toBeTruthy();
  await press('Add reminder');
  await press('Save');
  expect(screen.getByText('Give the reminder a title.')).toBeTruthy();

  typeTitle('Dashain puja');
  await press(/^Date/);
  await press('Kartik', 'radio');
  await press('4', 'radio');
  await press('Done');
  await press('Yearly by BS date', 'radio');
  await press('1 day before', 'radio');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Save');

  expect(screen.getAllByRole('button', { name: /Dashain puja/ })).toHaveLength(1);
  const [first] = phone.notifications.scheduled();
  expect(first).toMatchObject({ title: 'Dashain puja', at: Date.parse('2027-10-20T07:00+05:45') });
  expect(ringDays(phone)).toEqual(['2084-07-04']);

  act(() => phone.notifications.tap(first));
  await settle();
  expect(screen).toHavePathname('/day/2084-07-04');
});

test('with notifications denied, a reminder is stored and the banner leads to the settings', async () => {
  const notifications = createNotificationsStandIn({ answer: 'denied' });
  const phone = await openApp('/reminder/new?title=Puja', createStandIns({ notifications }));
  await press('Save');
  expect([savedKeys(phone).length, ringDays(phone)]).toEqual([1, []]);
  expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  await press('Open settings');
  expect(phone.system.openSettings).toHaveBeenCalled();

  notifications.setPermission('granted');
  act(() => phone.clock.resume());
  await settle();
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(ringDays(phone)).toEqual(['2083-09-23']);
});

test('a permission that is revoked later brings the banner, and costs no reminder', async () => {
  const phone = await openApp('/reminders', phoneWith(aReminder()));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  phone.notifications.setPermission('denied');
  act(() => phone.clock.resume());
  await settle();
  expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  expect(screen.getByRole('button', { name: /Puja/ })).toBeTruthy();
});

test('with failing storage a delete or an undo says so, and the reminder is not lost', async () => {
  const phone = await openApp('/reminders', phoneWith(aReminder()));
  jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('Storage failed.'));
  await swipe('a', 400);
  expect(screen.getByText(/could not be deleted/)).toBeTruthy();
  expect(ringDays(phone)).toEqual(['2083-10-10']);

  await swipe('a', 400);
  phone.storage.failing.writes = true;
  await press('Undo');
  expect(savedKeys(phone)).toEqual([]);
  phone.storage.failing.writes = false;
  await press('Retry');
  expect([savedKeys(phone), ringDays(phone)]).toEqual([['reminder.a'], ['2083-10-10']]);
});

test('a swipe or a screen reader deletes a reminder and its notification, and Undo brings both back', async () => {
  const phone = await openApp('/reminders', phoneWith(aReminder()));
  const row = () => screen.queryByRole('button', { name: /Puja/ });
  const ways = [
    () => swipe('a', 90).then(() => press('Delete')),
    () => swipe('a', 260),
    () => act(async () => fireEvent(row(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })),
  ];
  for (const remove of ways) {
    await remove();
    await settle();
    expect([row(), savedKeys(phone), ringDays(phone)]).toEqual([null, [], []]);
    await press('Undo');
    expect([!!row(), ringDays(phone)]).toEqual([true, ['2083-10-10']]);
  }
});

test('Undo brings back a whole run of swipes, even past one that failed, but none from before it', async () => {
  const phone = await openApp('/reminders', phoneWith(...[...'abcd'].map((id) => aReminder({ id }))));
  await swipe('d', 400);
  await settle(9000);
  await swipe('a', 400);
  await swipe('b', 400);
  expect(screen.getByText('Deleted 2 reminders')).toBeTruthy();
  jest.spyOn(phone.storage, 'removeItem').mockRejectedValueOnce(new Error('Storage failed.'));
  await swipe('c', 400);
  await press('Undo');
  expect(savedKeys(phone).sort()).toEqual(['reminder.a', 'reminder.b', 'reminder.c']);
});

test('a shraddha asks which tithi, adds its Sorha day, and lets one year move', async () => {
  const phone = await openApp(
    '/reminder/new?date=2080-07-07&title=Buwa',
    createStandIns({ now: '2024-01-01T00:00Z' }),
  );
  await press('Yearly by tithi', 'radio');
  expect(screen.getByRole('button', { name: /26 Ashwin 2081/ })).toHaveTextContent(/12 October 2024/);
  expect(screen.getByRole('radio', { name: /Same calendar month/ })).toHaveTextContent(/26\sKartik\s2081/);

  await press(/Annual shraddha/, 'radio');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose the tithi first.');
  await press(/Ashwin Shukla Dashami/, 'radio');
  await press(/Sorha/, 'switch');
  await press(/Before the barakhi/, 'switch');
  await press(/26 Ashwin 2081/);
  await press('25', 'radio');
  await press('Done');
  await press('Save');
  expect(ringDays(phone)).toEqual(['2081-06-11', '2081-06-25']);
  await resumeAt(phone, '2025-01-01T00:00Z');
  expect(ringDays(phone)).toEqual(['2082-05-31', '2082-06-16']);
});

test('a tithi can be named by its purnimanta month', async () => {
  const phone = await openApp('/reminder/new?title=Aunsi', createStandIns({ now: '2026-05-01T00:00Z' }));
  await press('Yearly by tithi', 'radio');
  await press('By its name', 'radio');
  await press(/^Tithi:/);
  for (const name of ['Bhadra', 'Krishna', 'Aunsi']) await press(name, 'radio');
  await press('Done');
  await press('Save');
  expect(ringDays(phone)[0]).toBe('2083-05-26');
  await press(/Every Bhadra Krishna Aunsi/);
  expect(screen.getByRole('button', { name: 'Tithi: Bhadra Krishna Aunsi' })).toBeTruthy();
});

test('a reminder added from a festival follows it', async () => {
  const phone = await openApp(
    '/reminder/new?date=2081-06-26&festival=vijaya-dashami',
    createStandIns({ now: '2024-01-01T00:00Z' }),
  );
  await press('Save');
  expect(ringDays(phone)).toEqual(['2081-06-26']);
  await resumeAt(phone, '2025-01-01T00:00Z');
  expect(ringDays(phone)).toEqual(['2082-06-16']);
});

test('an edit that cannot be saved stays in the form, which asks before it is left', async () => {
  const phone = await openApp('/reminders', phoneWith(aReminder({ bsDate: '2083-09-24' })));
  await press(/Puja/);
  typeTitle('Rudri');
  await press('3 days before', 'radio');
  expect(screen.getByText(/already passed, so this time it rings at the event/)).toBeTruthy();
  phone.storage.failing.writes = true;
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);

  await press('Back');
  await press('Keep editing');
  phone.storage.failing.writes = false;
  await press('Save');
  expect(screen).toHavePathname('/reminders');
  expect(phone.notifications.scheduled()).toMatchObject([
    { title: 'Rudri', at: Date.parse('2027-01-08T07:00+05:45') },
  ]);
});

test.each([
  ['/reminder/new?date=2083-09-32', /not in the calendar/],
  ['/reminder/gone', /not on this device/],
])('%s gets a clear screen', async (url, message) => {
  await openApp(url);
  expect(screen.getByText(message)).toBeTruthy();
});

test('Home shows the next three, and tells of a moved date until it has been seen', async () => {
  const phone = phoneWith();
  Object.entries(stored).forEach(([key, record]) => phone.storage.items.set(key, JSON.stringify(record)));
  await openApp('/', phone);
  expect(screen.getByText('Aama’s birthday')).toBeTruthy();
  expect(screen.getByText('Ekadashi fast')).toBeTruthy();
  expect(screen.queryByText(/Sita’s wedding/)).toBeNull();
  await press(/changed the date of a reminder/);
  expect(screen.getByText(/“Aama’s birthday” moved from 10 January 2028 to 11 January 2028/)).toBeTruthy();
  await press('Got it');
  expect(phone.storage.items.get('reminders.expected')).not.toContain('shift');
});

test('a link straight to the list also tells of a moved date', async () => {
  const phone = phoneWith();
  Object.entries(stored).forEach(([key, record]) => phone.storage.items.set(key, JSON.stringify(record)));
  await openApp('/reminders', phone);
  expect(screen.getByText(/“Aama’s birthday” moved from/)).toBeTruthy();
});

test('Settings switches on festivals and mornings, and deleting all data cancels them', async () => {
  const phone = await openApp('/settings');
  await press(/All major festivals/, 'switch');
  expect(phone.notifications.scheduled()[0]).toMatchObject({
    title: expect.stringMatching(/Maghe/),
    at: Date.parse('2027-01-14T07:00+05:45'),
  });
  await press(/Morning notification/, 'switch');
  expect(phone.notifications.scheduled()[0]).toMatchObject({
    channel: 'morning',
    title: 'Friday, 24 Poush 2083',
  });
  await press(/Delete all local data/);
  fireEvent.press(screen.getAllByRole('button', { name: /^Delete/ }).at(-1));
  await settle();
  expect(ringDays(phone)).toEqual([]);
});
