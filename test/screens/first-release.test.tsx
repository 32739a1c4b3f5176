import { readFileSync } from 'node:fs';
import { screen } from 'expo-router/testing-library';
import palm from '../fixtures/stored/palm-reading-v1.json';
import backup from '../fixtures/stored/reminders-backup-v1.json';
import reminders from '../fixtures/stored/reminders-v1.json';
import { openApp, press, scrollDown } from '../support/open-app';
import { phoneWith, ringDays, savedKeys } from '../support/reminder-phone';
import { sampleText } from '../support/stored-samples';

const RECORDS = {
  settings: 'settings-v1',
  city: 'city-v1',
  forex: 'forex-preferences-v1',
  karmakanda: 'karmakanda-v1',
  'muhurat-shortlist': 'muhurat-shortlist-v1',
  'pack-checks': 'pack-checks-v1',
  'cache.forex': 'cache-forex-v1',
  'cache.rashifal.daily': 'cache-rashifal-v1',
  [`palm.${palm.id}`]: 'palm-reading-v1',
};

/** A phone that holds one of everything that release 1.0.0 could store. */
function upgradedPhone() {
  const phone = phoneWith();
  for (const [key, name] of Object.entries(RECORDS)) phone.storage.items.set(key, sampleText(name));
  for (const [key, value] of Object.entries(reminders)) phone.storage.items.set(key, JSON.stringify(value));
  phone.files.items.set(palm.photoUri, 'A photo');
  phone.files.items.set('almanac.pack', readFileSync('test/fixtures/stored/downloaded-v1.pack', 'utf8'));
  return phone;
}

const expectShown = (...texts) => expect(texts.filter((text) => !screen.queryAllByText(text)[0])).toEqual([]);
const expectEveryReminder = () => expectShown(...backup.reminders.map(({ title }) => title));

function reopen(url, phone) {
  screen.unmount();
  return openApp(url, phone);
}

async function pickBackup({ filePicker }) {
  filePicker.pickText.mockResolvedValue({ kind: 'picked', content: sampleText('reminders-backup-v1') });
  await press('Restore from a backup');
}

test('all that the first release stored shows on the screens, together', async () => {
  const phone = await openApp('/settings', upgradedPhone());
  expect(screen.getByRole('radio', { name: 'नेपाली' })).toBeChecked();
  await press('English', 'radio');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expectShown(/Dallas/, /Sydney/, /Simha/, /1000000/);
  await pickBackup(phone);
  expectShown(/Already here: 7/);

  await reopen('/', phone);
  expectShown(/Dallas/, 'The daily reading of sign 5 for 2083-09-20.', 'Aama’s birthday');

  await reopen('/reminders', phone);
  expectEveryReminder();
  // The birthday, the wedding, and the shraddha on the day that it was moved to.
  expect(ringDays(phone)).toEqual(expect.arrayContaining(['2083-09-26', '2083-10-10', '2083-11-08']));

  await reopen('/forex', phone);
  await scrollDown();
  const rates = screen.getAllByLabelText(/^[A-Z]{3}, /).map(({ props }) => props.accessibilityLabel);
  expect(rates).toHaveLength(22);
  expect(rates.slice(0, 2).join()).toMatch(/^AUD.*QAR/);
  expectShown('NPR 41.55', /^Last updated 18 Chaitra 2082/);

  await reopen('/muhurat', phone);
  await press('Shortlist (2)');
  expectShown(/12 Magh 2083/, /13 Falgun 2083/);

  await reopen('/karmakanda/mahamrityunjaya', phone);
  expectShown(/kāshyapagotrā sītānāmnī/);
  expect(screen.getByRole('checkbox', { name: 'A rudraksha rosary' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeTruthy();

  await reopen('/palm', phone);
  await press(/^Left hand/);
  expectShown(
    ...[...palm.lines.map(({ summary }) => summary), palm.fingers, palm.thumb].join('\n').split('\n'),
  );
  expect(screen.getByTestId('palm-photo')).toBeTruthy();

  expect([...phone.storage.items.keys()].filter((key) => key.includes('unreadable'))).toEqual([]);
  expect([...phone.files.items.keys()]).toEqual([palm.photoUri, 'almanac.pack']);
});

test('a backup of the first release restores every reminder on a new phone', async () => {
  const phone = await openApp('/settings', phoneWith());
  await pickBackup(phone);
  await press('Restore');
  expect(savedKeys(phone)).toHaveLength(7);
  expect(ringDays(phone)).toEqual(expect.arrayContaining(['2083-09-26', '2083-10-10', '2083-11-08']));

  await press('Reminders', 'tab');
  expectEveryReminder();
});
