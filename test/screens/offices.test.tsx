import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, press, settle } from '../support/open-app';

test('a phone prints or shares the chosen month, once for a double tap', async () => {
  const { printer } = await openApp('/print?month=2083-12');
  await press('Next month');
  const print = screen.getByRole('button', { name: 'Print' });
  fireEvent.press(print);
  fireEvent.press(print);
  await settle();
  await press(/Panchanga table/, 'radio');
  await press('Save as PDF');
  expect(printer.jobs).toMatchObject([
    { action: 'print', name: 'calendar-2084-01', orientation: 'landscape' },
    { action: 'pdf', name: 'panchanga-2084-01', orientation: 'portrait' },
  ]);
});

test('a failed print or save is told, and can be tried again', async () => {
  const { printer, sharing } = await openApp('/print?what=holidays');
  printer.failure = new Error('No print service');
  await press('Print');
  expect(screen.getByText(/The page could not be made/)).toBeVisible();
  sharing.saveFile.mockRejectedValueOnce(new Error('Disk full'));
  await press('Spreadsheet (CSV)');
  expect(screen.getByText(/The file could not be saved/)).toBeVisible();
  await press('Spreadsheet (CSV)');
  expect(sharing.saveFile).toHaveBeenCalledTimes(2);
});

test('a link to a year outside the pack offers a way on', async () => {
  await openApp('/print?year=2200');
  expect(screen.getByText('Calendar data for this year is not available yet.')).toBeVisible();
  await press('Choose what to print');
  expect(screen.getByText('Poush 2083')).toBeVisible();
});

test('a file that fails to open leaves typed dates, and a new list is asked its own era', async () => {
  const { filePicker } = await openApp('/bulk-convert');
  fireEvent.changeText(screen.getByLabelText('Dates, one on each line'), '2030-01-18');
  await press('BS to AD', 'radio');
  filePicker.pickBytes.mockRejectedValueOnce(new Error('Unreadable'));
  await press('Open a workbook or CSV file');
  expect(screen.getByText(/The file could not be opened/)).toBeVisible();
  expect(screen.getByText('1 converted')).toBeVisible();

  filePicker.pickBytes.mockResolvedValueOnce({
    kind: 'picked',
    name: 'visas.csv',
    content: Buffer.from('2030-01-18'),
  });
  await press('Open a workbook or CSV file');
  expect(screen.getByRole('radio', { name: 'BS to AD' })).not.toBeChecked();
  expect(screen.queryByText('1 converted')).toBeNull();

  await press('Remove this list');
  filePicker.pickBytes.mockResolvedValueOnce({ kind: 'too-large', name: 'census.csv' });
  await press('Open a workbook or CSV file');
  expect(screen.getByText(/larger than 20 MB/)).toBeVisible();
});
