import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp, press } from '../support/open-app';

/** Opens these lines as a file and asks for AD dates. Returns a way to save, which gives the CSV's rows. */
async function convertFile(...lines: string[]) {
  const { filePicker, sharing } = await openApp('/bulk-convert');
  filePicker.pickBytes.mockResolvedValueOnce({
    kind: 'picked',
    name: 'list.csv',
    content: Buffer.from(lines.join('\r\n')),
  });
  await press('Open a workbook or CSV file');
  await press('BS to AD', 'radio');
  return async () => {
    await press('Save as CSV');
    return sharing.saveFile.mock.lastCall[0].content.slice(1, -2).split('\r\n');
  };
}

const expectShown = (...texts) => texts.forEach((text) => expect(screen.getByText(text)).toBeVisible());
const expectNoResult = () => expect(screen.queryByText('Save as CSV')).toBeNull();

test('each way converts the column of its own era', async () => {
  const save = await convertFile('Paid (AD),Paid (BS)', '2021-05-01,2078-01-18');
  expect((await save())[1]).toBe('2021-05-01,2078-01-18,2021-05-01,Saturday,');
  await press('AD to BS', 'radio');
  expect((await save())[1]).toBe('2021-05-01,2078-01-18,Saturday,,2078-01-18');
});

test('asks which column where two could be meant', async () => {
  await convertFile('Born,Joined', '2040-01-01,2078-01-18');
  expectShown(/not clear which column/);
  expectNoResult();
  await press(/Joined/, 'radio');
  expectShown('2021-05-01');
});

test('asks before it converts dates that look like the other era', async () => {
  await convertFile('Date (AD)', '2021-05-01');
  expectShown(/These look like AD dates/);
  expectNoResult();
  await press('They are BS dates');
  expectShown('1 converted');
});

test('flags a lone date far from the rest', async () => {
  const save = await convertFile('Name,Born', 'Asha,2078-01-18', 'Bina,2021-05-01', 'Chet,2077-03-04');
  expectShown('3 converted', '1 to check', 'Bina');
  expect((await save()).map((row) => row.includes('many years from'))).toEqual([false, false, true, false]);
  fireEvent.press(screen.getByText('Only rows that need a look'));
  expect(screen.queryByText('2077-03-04')).toBeNull();
});

test('saves the other columns as they were', async () => {
  const others = '" Asha ",+977-1-5550100,-,"Bring:\n- a pen"';
  const save = await convertFile('Name,Phone,House,Remarks,Born', `${others},2078-01-18`);
  expect((await save())[1]).toBe(`${others},2078-01-18,2021-05-01,Saturday,`);
  expect(screen.queryByText(/formula/)).toBeNull();
});

test('says when a cell is kept from running as a formula', async () => {
  const save = await convertFile('Born,Fee', '2078-01-18,500', '2078-01-18,=B2*2');
  expectShown(/run as a formula: 1, the first in row 3/);
  expect((await save())[2]).toBe(`2078-01-18,2021-05-01,Saturday,,"'=B2*2"`);
});

test('counts and names a bad first row and a row with no date', async () => {
  await convertFile('1,Asha,not known', '2,Bina,', ',,', '3,Chet,2078-01-18');
  expectShown('1 converted', '2 not converted', '1 empty', '1 · Asha', '2 · Bina', 'This row has no date.');
});

test('finds the header under titles that hold numbers and a date', async () => {
  const save = await convertFile(
    'Himal Academy,,,Date: 2083/08/02',
    'Grade:,7,Session:,2083',
    'Roll,Name,DOB,2nd Test',
    '1,Asha,2078-01-18,61',
  );
  expectShown('Row 3 is taken as the heading.', '1 converted');
  expect((await save())[2]).toBe('Roll,Name,DOB,AD date,Weekday,Note,2nd Test');
});

test('converts dates with one reading, and flags the others only where orders are mixed', async () => {
  await openApp('/bulk-convert');
  const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Dates, one on each line'), text);
  type('1/18/2078\n01.02.2078');
  await press('BS to AD', 'radio');
  await press('Month first', 'radio');
  expectShown('2 converted');
  expect(screen.queryByText(/to check/)).toBeNull();

  type('1/18/2078\n01.02.2078\n19/01/2078');
  await press('Month first', 'radio');
  expectShown(
    '3 converted',
    '2021-05-01',
    '2021-04-15',
    '2021-05-02',
    '1 to check',
    /^Thursday · .*other way round/,
  );
});
