import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, ringDays } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

const savedFile = ({ sharing }) => sharing.saveFile.mock.calls.at(-1)[0];
const fileOf = (...reminders) => JSON.stringify({ kind: 'ghadipala-reminders', version: 1, reminders });

async function pick({ filePicker }, content, kind = 'picked') {
  filePicker.pickText.mockResolvedValue({ kind, content });
  await press('Restore from a backup');
}

test('a restore changes nothing until its preview is confirmed, and nothing from a bad file', async () => {
  const phone = await openApp('/settings', phoneWith(aReminder()));
  const text = fileOf(aReminder(), aReminder({ id: 'b', title: 'Rudri' }));
  const before = new Map(phone.storage.items);
  for (const [content, shown, kind] of [
    [undefined, /too large/, 'too-large'],
    [text.replace('"version":1', '"version":99'), /newer version/],
    [text.replace('Rudri', ''), /Reminders, no. 2: “title”/],
    [text, 'New: 1 · Already here: 1'],
  ]) {
    await pick(phone, content, kind);
    expect(screen.getByText(shown)).toBeTruthy();
    expect(phone.storage.items).toEqual(before);
  }
  phone.storage.failing.writes = true;
  await press('Restore');
  expect(screen.getByText(/storage is full.* Nothing was changed/)).toBeTruthy();

  phone.storage.failing.writes = false;
  await pick(phone, text);
  await press('Restore');
  expect(ringDays(phone)).toHaveLength(2);
});

test('backing up, deleting all and restoring brings back the language and the notifications', async () => {
  const phone = await openApp('/settings', phoneWith(aReminder()));
  await press('नेपाली', 'radio');
  await press(/^डेटा ब्याकअप/);
  await press(/^सबै डेटा मेटाउनुहोस्/);
  await press('सबै मेटाउनुहोस्');
  expect(ringDays(phone)).toEqual([]);

  await pick(phone, savedFile(phone).content);
  await press('Restore');
  expect(screen.getByText('ब्याकअपबाट डेटा फर्काइयो।')).toBeTruthy();
  expect(ringDays(phone)).toEqual(['2083-10-10']);
});

test('a backup says what it could not hold, and is never made from storage that cannot be read', async () => {
  const phone = await openApp('/settings');
  expect(screen.getByText(/Palm photos are left out/)).toBeTruthy();
  await press(/^Back up/);
  expect(screen.getByText('There is nothing to back up yet.')).toBeTruthy();

  await press('Dark', 'radio');
  phone.storage.failing.reads = true;
  await press(/^Back up/);
  expect(screen.getByText(/no backup was made/)).toBeTruthy();
  expect(phone.sharing.saveFile).not.toHaveBeenCalled();

  phone.storage.failing.reads = false;
  phone.storage.items.set('palm.damaged', '{');
  // Any sooner, and it would count as a double tap.
  await settle();
  await press(/^Back up/);
  expect(screen.getByText(/cannot read were left out: 1/)).toBeTruthy();
  expect(savedFile(phone).name).toBe('ghadipala-backup-2083-09-23.json');
});

test.each([/^Back up/, /^Export to another/])('a double tap on %s saves one file', async (name) => {
  const { sharing } = await openApp('/settings', phoneWith(aReminder()));
  const row = screen.getByRole('button', { name });
  for (let tap = 0; tap < 2; tap++) {
    fireEvent.press(row);
    await settle(150);
  }
  expect(sharing.saveFile).toHaveBeenCalledTimes(1);
});

test('a restored morning notification shows its time as people say it', async () => {
  const phone = await openApp('/settings');
  const records = { 'reminders.morning': { version: 1, enabled: true, time: '06:00' } };
  await pick(phone, JSON.stringify({ kind: 'ghadipala-reminders', version: 2, records }));
  await press('Restore');
  expect(screen.getByText('6:00 am')).toBeTruthy();
});
