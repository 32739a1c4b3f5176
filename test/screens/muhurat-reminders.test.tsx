import { act, fireEvent, screen } from 'expo-router/testing-library';

import { findCities } from '@/core/places/world';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, resumeAt, ringDays } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

test('a possible day opens with its window and label, and Add reminder is for that window', async () => {
  const phone = await openApp('/muhurat?year=2084');
  await press(/23 Apr 2027/);
  expect(screen).toHavePathname('/day/2084-01-10');
  expect(screen.getByText('2:43 – 3:33 pm')).toBeTruthy();
  expect(screen.getAllByText('Possible day')).not.toHaveLength(0);
  await press('Add reminder');
  await press('Save');
  expect(phone.notifications.scheduled()).toMatchObject([
    { title: 'Bibaha muhurat (Possible day)', body: 'Tomorrow, 2:43 pm · Friday, 10 Baisakh 2084' },
  ]);
});

test('a published day offers its windows, and one after midnight leads back to the day that lists it', async () => {
  const { notifications } = await openApp('/day/2083-10-04');
  await press('Add reminder');
  fireEvent.press(screen.getAllByText('5 Magh, 3:44 – 6:43 am').at(-1));
  await settle();
  await press('Save');
  const [notice] = notifications.scheduled();
  expect(notice.body).toBe('Tomorrow, 3:44 am · Tuesday, 5 Magh 2083');
  act(() => notifications.tap(notice));
  await settle();
  expect(screen).toHavePathname('/day/2083-10-04');
});

test('an ordinary reminder in that same night opens its own day', async () => {
  const phone = await openApp('/reminders', phoneWith(aReminder({ bsDate: '2083-10-05', time: '04:00' })));
  expect(ringDays(phone)).toEqual(['2083-10-05']);
});

test('a muhurat day can take a reminder for something else', async () => {
  await openApp('/day/2083-10-04');
  await press('Add reminder');
  await press('Something else');
  expect(screen.getByRole('button', { name: /^Date.*4 Magh 2083/ })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Time: 7:00 am' })).toBeTruthy();
});

test('abroad, Day Detail and the reminder have the user’s own town’s window, on its clock', async () => {
  const phone = await openApp(
    '/day/2083-10-12?muhurat=bibaha',
    createStandIns({ timeZone: 'America/New_York' }),
  );
  await press('Add reminder');
  await press('Save');
  const [{ title, body, path }] = phone.notifications.scheduled();
  expect([title, path]).toEqual(['Bibaha muhurat, New York', '/day/2083-10-12']);
  expect(body).not.toMatch(/Nepal time|12:07 am/);
  expect(body).toContain('10:30 am');
  expect(screen.getByText('10:30 am – 3:59 pm')).toBeTruthy();
  expect(screen.getAllByText('(New York)')).not.toHaveLength(0);
});

test('abroad, a local time goes with the local weekday, in the notification and the list', async () => {
  const phone = createStandIns({ timeZone: 'America/Los_Angeles' });
  phone.storage.items.set('muhurat-town', JSON.stringify({ version: 1, town: findCities('Kathmandu')[0] }));
  await openApp('/day/2083-10-12?muhurat=bibaha', phone);
  expect(screen.getAllByText('(Kathmandu, Nepal time)')).not.toHaveLength(0);
  await press('Add reminder');
  await press('Save');
  expect(phone.notifications.scheduled()).toMatchObject([
    {
      title: 'Bibaha muhurat, Kathmandu',
      body: 'Tomorrow, 9:07 pm · Monday, 11 Magh 2083 · 12 Magh, 10:52 am Nepal time',
      path: '/day/2083-10-12',
    },
  ]);
  await resumeAt(phone, '2027-01-25T09:00-08:00');
  await press('Reminders', 'tab');
  expect(screen.getByRole('button', { name: /Bibaha muhurat/ })).toHaveTextContent(
    /Mon, 25 Jan · 9:07 pm · 12 Magh, 10:52 am Nepal time.*Today/,
  );
});
