import { fireEvent, screen } from 'expo-router/testing-library';
import ICAL from 'ical.js';

import samples from '../fixtures/stored/reminders-v2.json';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { pick, pickDate, type } from '../support/forms';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, ringDays } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

const saved = ({ storage }) =>
  [...storage.items].filter(([key]) => key.startsWith('reminder.')).map(([, text]) => JSON.parse(text));

test('rent rings on each month’s last day until its end, with its note', async () => {
  const phone = await openApp('/reminder/new?title=Rent');
  await press('More');
  await press(/Last day of every BS month/, 'radio');
  await type('Note', 'Rs 18,000');
  await press(/Stop repeating/, 'switch');
  await pickDate(/^Last day:/, '2083-01-01');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/comes before the first/);
  await pickDate(/^Last day:/, '2083-11-15');
  await press('Save');
  expect(ringDays(phone)).toEqual(['2083-09-30', '2083-10-29']);
  expect(phone.notifications.scheduled()[0].body).toMatch(/Rs 18,000$/);
});

test('a note asks for no permission, and saving returns to its day', async () => {
  const phone = await openApp('/day/2083-09-26');
  await press('Add reminder');
  await type('Title', 'School fee paid');
  await press('Don’t ring', 'radio');
  await press('Save');
  expect(screen).toHavePathname('/day/2083-09-26');
  expect([saved(phone).length, await phone.notifications.permission()]).toEqual([1, 'undetermined']);
});

test('the list counts years, marks provisional dates and finds a note; the export has them all', async () => {
  const major = aReminder({ title: 'x', repeat: 'majorFestivals' });
  const phone = await openApp(
    '/reminders',
    phoneWith(major, ...Object.values(samples).filter(({ id }) => id)),
  );
  const row = (name) => screen.queryByRole('button', { name });
  expect(row(/Asha/)).toHaveTextContent(/28 Feb.*31 years · Every 29 February/);
  expect(row(/Hajuraama/)).toHaveTextContent(/Provisional/);
  expect(row(/All major festivals/)).toHaveTextContent(/Maghe Sankranti/);
  await type('Search reminders and notes', 'bijuli');
  expect([!!row(/घरभाडा/), row(/Asha/)]).toEqual([true, null]);

  screen.unmount();
  await openApp('/settings', phone);
  await press(/Export to another/);
  const [{ content }] = phone.sharing.saveFile.mock.calls[0];
  const events = new ICAL.Component(ICAL.parse(content)).getAllSubcomponents('vevent');
  const titled = (title) =>
    events.filter((event) => event.getFirstPropertyValue('summary').startsWith(title));
  expect(['घरभाडा', 'Asha', 'Hajurbuwa · Barakhi'].map((title) => titled(title).length)).toEqual([13, 10, 1]);
  expect(titled('घरभाडा')[0].getFirstPropertyValue('description')).toContain('बिजुली छुट्टै');
});

test('a muhurat’s bell shows its reminder and makes no second one, even with notifications off', async () => {
  const notifications = createNotificationsStandIn({ answer: 'denied' });
  const phone = await openApp('/muhurat', createStandIns({ notifications }));
  await press('Add reminder: Bibaha, 4 Magh 2083');
  await press('Save');
  expect(screen).toHavePathname('/muhurat');
  expect(screen.getByText(/notifications are turned off/)).toBeTruthy();
  await press('Reminder set: Bibaha, 4 Magh 2083');
  await press('Save');
  expect(saved(phone)).toHaveLength(1);
});

test('Eid takes a reminder before it has a date', async () => {
  const phone = await openApp('/festivals');
  fireEvent.changeText(screen.getByRole('searchbox'), 'Eid al-Fitr');
  await settle();
  await press('Remind me of Eid al-Fitr');
  await press('Save');
  expect(saved(phone)).toMatchObject([{ festivalId: 'eid-al-fitr' }]);
});

describe('in New York', () => {
  const TIKA = '/reminder/new?festival=vijaya-dashami';

  function abroad(...reminders) {
    const phone = phoneWith(...reminders);
    phone.system.timeZone.mockReturnValue('America/New_York');
    return phone;
  }

  test('the first tika reminder shows both days and asks, and the next remembers', async () => {
    const phone = await openApp(TIKA, abroad());
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose Nepal’s day/);
    expect(screen.getByRole('radio', { name: /Nepal’s day/ })).toHaveTextContent(/10 October 2027/);
    await press(/9 October 2027/, 'radio');
    await press('Save');
    expect(phone.notifications.scheduled()).toMatchObject([{ at: Date.parse('2027-10-09T07:00-04:00') }]);

    screen.unmount();
    await openApp('/reminder/new?title=Fast&repeat=ekadashi', phone);
    await press('Save');
    expect(saved(phone).map(({ follows }) => follows)).toEqual(['city', 'city']);
  });

  test('the question about a first year names the rite that has two days', async () => {
    const year = Object.values(samples).find(({ repeat }) => repeat === 'firstYear');
    await openApp('/reminders', abroad({ ...year, follows: undefined }));
    expect(screen.getByText(/^“Hajurbuwa · .*asik.*” .* in Nepal/)).toBeTruthy();
  });

  test('a stored reminder keeps Nepal’s day until the user chooses, and can then differ', async () => {
    const tika = aReminder({ repeat: 'festival', festivalId: 'vijaya-dashami' });
    const phone = await openApp('/reminders', abroad(tika));
    const ringsOn = () => phone.notifications.scheduled().map(({ at }) => new Date(at).getUTCDate());
    expect(screen.getByText(/10 October 2027 in Nepal, and on 9 October 2027 in New York/)).toBeTruthy();
    expect(ringsOn()).toEqual([10]);
    await press('New York’s day');
    expect([ringsOn(), screen.queryByText(/moved from/)]).toEqual([[9], null]);
    await press(/Puja/);
    await press(/Nepal’s day/, 'radio');
    await press('Save');
    expect([ringsOn(), phone.storage.items.get('reminders.day')]).toEqual([
      [10],
      expect.stringMatching('city'),
    ]);
  });
});

test('the first year is laid out from an AD date, moved, shared, printed and saved as one', async () => {
  const phone = await openApp('/first-year', createStandIns({ now: '2025-06-06T04:00Z' }));
  await type('In memory of', '<Buwa>');
  await pickDate(/^Date of death/, '5 June 2025');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/time of death/);
  await pick(/^Time of death/, /^Type a time/, '10:00 am');
  expect(screen.getByText('11 Jestha 2083')).toBeTruthy();

  fireEvent.press(screen.getByText(/^Day 45/));
  await settle();
  await type('Type or paste a date', '2082-04-04');
  for (const label of ['Done', 'Share', 'Print', 'Save']) {
    fireEvent.press(screen.getByText(label));
    await settle();
  }
  expect(phone.sharing.shareText.mock.calls[0][0]).toMatch(/Day 45 · Traipakshik\nSun, 4 Shrawan 2082/);
  expect(phone.printer.jobs[0].html).toMatch(/&#60;Buwa.*Barakhi.*11 Jestha 2083/s);
  expect(saved(phone)).toHaveLength(1);
  expect(ringDays(phone)).toEqual(expect.arrayContaining(['2082-03-03', '2082-04-04', '2083-02-11']));
});
