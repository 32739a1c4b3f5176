import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';
import { sampleText } from '../support/stored-samples';

const aPhone = () => createStandIns({ now: '2027-01-09T10:00:00+05:45' });
const stored = (phone) => JSON.parse(phone.storage.items.get('holiday-groups') ?? '{}');

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function openFile(phone, content) {
  phone.filePicker.pickText.mockResolvedValueOnce({ kind: 'picked', name: 'school.json', content });
  await press(/^Open an office’s file/);
}

test('a school works through a holiday, and its grid and file say so', async () => {
  const phone = await openApp('/office', aPhone());
  await type('Name of the office or school', 'Janata School');
  await press(/^Weekly days off/);
  await press('Sunday', 'checkbox');
  await press('Done');
  await press('Add a day');
  await press('Save');
  expect(screen.getByText('Give it a name.')).toBeTruthy();
  await press('Office open', 'radio');
  await press(/^First day/);
  await press('27', 'radio');
  await press('Done');
  await press('Save');

  const share = screen.getByRole('button', { name: /^Share as a file/ });
  for (const pause of [150, 400]) {
    fireEvent.press(share);
    await settle(pause);
  }
  expect(phone.sharing.saveFile.mock.calls.map(([{ content }]) => JSON.parse(content))).toMatchObject([
    {
      name: 'Janata School',
      weeklyOff: ['saturday'],
      days: [{ kind: 'working', from: '2083-09-27', to: '2083-09-27' }],
    },
  ]);

  screen.unmount();
  await openApp('/calendar', phone);
  expect(screen.getByLabelText(/27 Poush 2083.*Public holiday · Office open/)).toBeTruthy();
});

test('a shared file changes nothing until it is taken, and that can be undone', async () => {
  const phone = await openApp('/office', aPhone());
  await press('Add a day');
  await type('Name', 'Picnic');
  await press('Close');
  await press('Add a day');
  await press('Save');

  await openFile(phone, sampleText('office-file-v1').slice(0, 200));
  expect(screen.getByText(/cut short/)).toBeTruthy();
  await press('Close');
  await openFile(phone, sampleText('office-file-v1'));
  expect(screen.getByText('Winter break')).toBeTruthy();
  expect(stored(phone).entries).toMatchObject([{ name: 'Picnic' }]);
  await press('Replace my office with it');
  expect(stored(phone)).toEqual(JSON.parse(sampleText('office-v1')));
  await press('Undo');
  expect(stored(phone)).toMatchObject({ name: '', weeklyOff: null, entries: [{ name: 'Picnic' }] });

  await openFile(phone, sampleText('office-file-v1'));
  await press('Only add its days to mine');
  await press(/Winter break/);
  await press('Delete');
  expect(stored(phone).entries.map(({ name }) => name)).toEqual([
    'Picnic',
    'Prithvi Jayanti',
    'विद्यालय दिवस',
    'Class 10 exams',
  ]);
});

test('working days are added from today, which follows midnight', async () => {
  const { clock } = await openApp('/date-tools', aPhone());
  await press('Add or subtract', 'radio');
  await press('Skip days off', 'radio');
  await type('Number of working days', '३५');
  expect(screen.getByText('19 Falgun 2083')).toBeTruthy();
  expect(screen.getByText('Maghi, Maghe Sankranti')).toBeTruthy();

  clock.set('2027-01-12T00:01:00+05:45');
  act(clock.resume);
  await settle();
  expect(screen.getByText('20 Falgun 2083')).toBeTruthy();
  await type('Number of working days', '90');
  expect(screen.getByText('Expected holidays are counted')).toBeTruthy();
});
