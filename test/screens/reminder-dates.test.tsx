import { screen, within } from 'expo-router/testing-library';

import storedShraddha from '../fixtures/stored/reminder-from-death-v1.json';
import { createStandIns } from '../stand-ins/services';
import { openApp, press } from '../support/open-app';
import { phoneWith, resumeAt, ringDays } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

const stored = ({ storage }, key) => JSON.parse(storage.items.get(key));

async function startShraddha(link, phone = createStandIns()) {
  await openApp(`/reminder/new?title=Buwa${link}`, phone);
  await press('Yearly by tithi', 'radio');
  await press(/Annual shraddha/, 'radio');
  return phone;
}

test('a shraddha in the same calendar month goes by midday', async () => {
  const phone = await startShraddha('&date=2075-11-18');
  await press(/Dwadashi/, 'radio');
  await press(/Same calendar month/, 'radio');
  await press('Save');
  expect(ringDays(phone)).toEqual(['2083-11-20']);
});

test('the form and the list name a year that the calendar month skips', async () => {
  const phone = await openApp('/reminder/new?title=Puja&date=2075-09-06');
  const skips = /Skips 2089, when Poush has no day for this tithi/;
  await press('Yearly by tithi', 'radio');
  await press(skips, 'radio');
  await press('Save');
  expect(screen.queryByText(skips)).toBeNull();
  await resumeAt(phone, '2032-06-01T00:00Z');
  expect(screen.getByRole('button', { name: /Puja/ })).toHaveTextContent(skips);
});

describe('a shraddha added on the evening of 5 Kartik 2083, whose Dwadashi runs on to the next midday', () => {
  const evening = () => createStandIns({ now: '2026-10-22T18:10+05:45' });

  test('for a death that afternoon, first falls a year later, in the morning', async () => {
    const phone = await startShraddha('', evening());
    await press(/Shukla Dwadashi/, 'radio');
    await press('Save');
    expect(phone.notifications.scheduled()).toMatchObject([
      { path: expect.stringMatching('2084-06'), body: expect.stringMatching('Today, 7:00 am') },
    ]);
  });

  test('for a rite on a coming date, rings on that date', async () => {
    const phone = await startShraddha('&date=2083-07-06', evening());
    await press(/Shukla Dwadashi/, 'radio');
    await press('Save');
    expect(ringDays(phone)).toEqual(['2083-07-06']);
  });

  test('by its name, rings tomorrow, also after an edit', async () => {
    const phone = await startShraddha('', evening());
    await press(/Shukla Dwadashi/, 'radio');
    await press('By its name', 'radio');
    await press('Save');
    await press(/Buwa/);
    await press('Save');
    expect(ringDays(phone)).toEqual(['2083-07-06']);
  });

  test('keeps a time that the user picked', async () => {
    await openApp('/reminder/new', evening());
    await press('Time: 7:00 pm');
    await press('Done');
    await press('Yearly by tithi', 'radio');
    expect(screen.getByRole('button', { name: 'Time: 7:00 pm' })).toBeTruthy();
  });
});

test('a stored shraddha from a death opens, and is saved again whole', async () => {
  const phone = phoneWith(storedShraddha);
  phone.clock.set(storedShraddha.updatedAt);
  await openApp('/reminders', phone);
  await press(/Buwa/);
  await press('Save');
  expect(stored(phone, `reminder.${storedShraddha.id}`)).toEqual({ ...storedShraddha, version: 2 });
  expect(ringDays(phone)).toEqual([expect.stringMatching('2084-06')]);
});

test.each([
  ['from a date', '10-27', ['By its name', 'From a date']],
  ['by its name', '10-20', ['From a date', 'By its name']],
])(
  'a look at other options keeps a tithi that was found %s, and its moved year',
  async (_, tithiKey, looks) => {
    const moves = [{ from: '2083-11-20', to: '2083-11-22' }];
    const rule = { bsDate: '2075-11-18', repeat: 'yearlyTithi', rite: 'puja', tithiKey, moves };
    const phone = await openApp('/reminders', phoneWith(aReminder(rule)));
    await press(/Puja/);
    for (const option of [...looks, 'None', 'Yearly by tithi', '1 hour before']) await press(option, 'radio');
    await press('Save');
    expect(stored(phone, 'reminder.a')).toMatchObject({ ...rule, leadMinutes: 60 });
    expect(ringDays(phone)).toEqual(['2083-11-22']);
  },
);

test.each(['yearlyBs', 'none'])('Home says Today until the day ends, with repeat %s', async (repeat) => {
  const phone = await openApp('/', phoneWith(aReminder({ title: 'Aama', repeat })));
  const today = () => within(screen.getByTestId('next-reminders')).queryByText('Today');
  for (const time of ['07:05', '23:59']) {
    await resumeAt(phone, `2027-01-24T${time}+05:45`);
    expect(today()).toBeTruthy();
  }
  await resumeAt(phone, '2027-01-25T00:00+05:45');
  expect(today()).toBeNull();
});

test.each(['none', 'yearlyBs', 'ekadashi'])(
  'a clock that was once a year ahead hides no moved date, with repeat %s',
  async (repeat) => {
    const phone = await openApp('/reminders', phoneWith(aReminder({ repeat })));
    const [next] = stored(phone, 'reminders.expected').entries[0].days;
    await resumeAt(phone, '2028-01-07T00:00Z');
    await resumeAt(phone, '2027-01-08T00:00Z');
    expect(screen.queryByText(/changed the date/)).toBeNull();
    await resumeAt(phone, '2028-01-07T00:00Z');
    screen.unmount();

    // As if the pack in use until now had put the next date a day later than this one does.
    const { items } = phone.storage;
    items.set('reminders.expected', items.get('reminders.expected').replace(`${next}`, `${next + 1}`));
    phone.clock.set('2027-01-08T00:00Z');
    await openApp('/reminders', phone);
    expect(screen.getByText(/“Puja” moved from \d+ January 2027/)).toBeTruthy();
  },
);
