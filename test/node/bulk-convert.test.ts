import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { likeliestColumn } from '@/core/office/bulk/columns';
import { convertSheet } from '@/core/office/bulk/convert';
import { MAX_ROWS } from '@/core/office/bulk/sheet';
import { openSheet } from '@/core/office/bulk/text-sheet';
import { isoDate } from '@/core/dates/iso';
import { bulkWords } from '@/lib/office/bulk/words';
import { createPrintContext } from '@/lib/print/page';

const almanac = openPackFile();
const { f } = createPrintContext({ almanac }, { language: 'en', numerals: 'latin' });
const seeded = { seed: 2083, numRuns: 150 };

function convert(text, { era = 'BS', order = undefined, column = undefined } = {}) {
  const sheet = openSheet(text);
  if (sheet.kind !== 'sheet') return sheet;
  const work = convertSheet(
    almanac,
    sheet,
    { era, order, column: column ?? likeliestColumn(sheet.columns, era)?.index ?? 0 },
    bulkWords(f, era),
  );
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

const answers = (...args) => convert(...args).firstRows.map((row) => row.date || row.note);

const TABLE = 'No.,Name,Date of birth\n1,सीता,2078-01-18\n2,Ram,2082-03-32\n';
const LIST = '2078-01-18\n2082-03-32\n';

test.each([
  ['a pasted column', LIST],
  ['a column under a title and a heading', `Class 5, section A\n\nजन्ममिति\n${LIST}`],
  ['a column with commas in its dates', 'Date\nBaisakh 18, 2078\nWednesday, 32 Asar 2082'],
  ['a column in mixed spellings', '२०७८ साल वैशाख १८ गते\n\n२०८२।३।३२'],
  ['CSV UTF-8', `\uFEFF${TABLE.replaceAll('\n', '\r\n')}`],
  ['CSV (Macintosh)', TABLE.replaceAll('\n', '\r')],
  ['semicolons', TABLE.replaceAll(',', ';')],
  ['a sep line', `sep=;\n${TABLE.replaceAll(',', ';')}`],
  ['cells pasted from a sheet', TABLE.replaceAll(',', '\t')],
  ['every cell quoted', TABLE.replace(/[^,\n]+/g, '"$&"')],
  ['titles, a dated line and empty rows', `Shree School,,\nDate: 2083-01-05,,\n,,\n${TABLE},,\n,,\n`],
  ['a column under a dated title', `Printed on 2083-08-02\nBorn\n${LIST}`],
  ['two columns under a labelled date', 'Date:,2083-08-02\nPupil,Born\nA,2078-01-18\nB,2082-03-32'],
  ['a court date and a month’s end', 'मिति\n२०७८।१।१८।७\n२०८२ असार मसान्त'],
  ['no header', TABLE.slice(TABLE.indexOf('1'))],
  ['dates that Excel took for its own', '1/18/2078 0:00\n2082-03-32'],
])('reads %s', (_, text) => expect(answers(text)).toEqual(['2021-05-01', '2025-07-16']));

test.each([
  ['Unicode Text', Buffer.from(`\uFEFF${TABLE}`, 'utf16le'), 'not-utf8'],
  ['a Windows code page', Buffer.from('Name,Date\nRené,2078-01-18', 'latin1'), 'not-utf8'],
  ['a workbook', Buffer.from('PK\x03\x04\x14\0\0'), 'not-utf8'],
  ['a header alone', Buffer.from('Name,Date\r\n'), 'empty'],
  ['empty cells', Buffer.from(',,\r\n,,\r\n'), 'empty'],
])('refuses %s by name', (_, bytes, kind) => expect(convert(bytes.toString())).toEqual({ kind }));

test('each bad row names its cause and spoils no other', () => {
  const rows = [
    ['2083-09-32', 'Poush 2083 has 30 days'],
    ['2078-13-01', 'no month 13'],
    ['78-01-18', 'four digits'],
    ['01/02/2078', 'which comes first'],
    ['1 May 2021', 'written in AD'],
    ['2200-01-01', 'The calendar covers'],
    ['65032', 'day number'],
    ['????-??-??', 'Devanagari was lost'],
    ['unknown', 'could not be read'],
    ['2078-01-18', '2021-05-01'],
  ];
  const text = `Name,Date\n"Hari,2078-01-18\nRai, Gita,2078-01-18\n${rows.map(([date]) => `A,${date}`).join('\n')}`;
  const expected = ['2021-05-01', 'more cells', ...rows.map(([, cause]) => cause)];
  expect(answers(text)).toEqual(expected.map((cause) => expect.stringContaining(cause)));
});

test.each([
  `2078-01\n${LIST}`,
  `Baisakh 2078\n${LIST}`,
  `2078-01 BS\n${LIST}`,
  `unknown\n${LIST}`,
  `ask the guardian\n${LIST}`,
  `मिति थाहा छैन\n${LIST}`,
  `Date\nunknown\n${LIST}`,
  `Date\nno date\n${LIST}`,
  '2078-01-18\nexpires soon\n2079-01-18',
  'Asha,see file\nBina,2078-01-18\nChet,2079-01-18',
  '1,Asha,,absent\n2,Bina,2078-01-18,40\n3,Chet,2079-01-18,50',
  '1,Asha,see file,absent\n2,Bina,2078-01-18,40\n3,Chet,2079-01-18,50',
])('a bad row is reported, not taken for a heading: %j', (text) =>
  expect(convert(text)).toMatchObject({ converted: 2, failed: 1 }),
);

test('the header is found under any titles, whatever its headings', () => {
  const titles = fc.shuffledSubarray([
    'Himal Academy',
    '2083 admissions,,,',
    'Grade:,7,Session:,2083',
    'Himal Academy,,,Printed: 2083/08/02',
    'Himal Academy,,मिति: २०८३/०८/०२,',
    'Ward 4,Date,2083-08-02,',
    ',,,',
  ]);
  const headers = fc.constantFrom(
    'Roll,Pupil,Born,2nd Test',
    'Roll,Pupil,1st dose date,2082',
    'क्र.सं.,नाम,जन्म मिति,१ नं. वडा',
    'id,name,dob_bs,marks',
  );
  fc.assert(
    fc.property(titles, headers, (above, header) => {
      const text = [...above, header, '1,Asha,2072-02-11,61', '2,Bina,2072-06-20,75'].join('\n');
      expect(openSheet(text).headerLine).toBe(above.length + 1);
      expect(convert(text)).toMatchObject({ converted: 2, failed: 0 });
    }),
    seeded,
  );
});

test.each([
  ['Date (A.D.),Date (B.S.)\n1980-05-01,2037-01-19', 1, 0],
  ['dobAD,dobBS\n1980-05-01,2037-01-19', 1, 0],
  ['मिति (वि.सं.),मिति (ई.सं.)\n2037-01-19,1980-05-01', 0, 1],
  ['English date,Nepali date\n1980-05-01,2037-01-19', 1, 0],
  ['Nepali,English,DOB (AD)\n61,75,2015-05-01', 2, 2],
  ['Date,Date (BS)\n1980-05-01,2037-01-19', 1, 0],
  ['1 May 1980,2037-01-19', 1, undefined],
  ['2021-05-01,2078-01-18', undefined, 0],
  ['Born,Joined\n2055-01-01,2078-01-18', undefined, undefined],
  ['Date (AD),Date (BS)\n,2078-01-18', 1, 1],
  ['Date (AD),Date (BS)\n2021-05-01,65032', 1, 0],
])('in %j, BS dates are in column %s and AD dates in %s', (text, bs, ad) => {
  const { columns } = openSheet(text);
  expect(['BS', 'AD'].map((era) => likeliestColumn(columns, era)?.index)).toEqual([bs, ad]);
});

test('dates spread over a lifetime, or in two large groups, raise no doubt', () => {
  const doubtful = (...years) => convert(years.map((year) => `${year}-01-18`).join('\n')).doubtful;
  expect(doubtful(2010, 2025, 2041, 2058, 2075)).toBe(0);
  expect(doubtful(2040, 2042, 2071, 2073)).toBe(0);
  expect(doubtful(2010, 2075)).toBe(0);
  expect(doubtful(2015, 2072, 2073, 2099)).toBe(2);
});

test('finds a column of ruined dates by its heading', () => {
  expect(answers('No.,Date\n1,65032')).toEqual([expect.stringContaining('day number')]);
});

test('waits for the order, then follows it', () => {
  expect(convert('01/05/2021', { era: 'AD' })).toMatchObject({ converted: 0, ambiguous: '01/05/2021' });
  expect(answers('01/05/2021', { era: 'AD', order: 'day-first' })).toEqual(['2078-01-18']);
  expect(answers('05/01/2021', { era: 'AD', order: 'month-first' })).toEqual(['2078-01-18']);
});

test('keeps every row and cell, marks provisional years and defuses formulas', () => {
  const { csv, clipboard } = convert('Staff\nJoined,Name\n2078-01-18,=1+1\n\n,Gita\n2084-01-01,"राई, हरि"');
  const note = 'Provisional: that year’s calendar is not published yet.';
  expect(csv.split('\r\n')).toEqual([
    '\uFEFFStaff,,,',
    'Joined,AD date,Weekday,Note,Name',
    `2078-01-18,2021-05-01,Saturday,,"'=1+1"`,
    ',,,',
    ',,,This row has no date.,Gita',
    `2084-01-01,2027-04-14,Wednesday,${note},"राई, हरि"`,
    '',
  ]);
  expect(clipboard.split('\r\n').map((line) => line.split('\t')[0])).toEqual([
    '',
    'AD date',
    '2021-05-01',
    '',
    '',
    '2027-04-14',
    '',
  ]);
});

test('takes 100,000 rows under a header and refuses one more', () => {
  const full = `Date\n${'2078-01-18\n'.repeat(MAX_ROWS)}`;
  expect(openSheet(`${full}\n\n`).kind).toBe('sheet');
  expect(openSheet(`${full}2078-01-18`).kind).toBe('too-many-rows');
  expect(openSheet('2078-01-18,"two\nlines"\n'.repeat(MAX_ROWS)).kind).toBe('sheet');
});

test('any column of days comes back row for row, and converts back again', () => {
  const { calendar } = almanac;
  const anyDay = fc.integer({ min: calendar.firstDay, max: calendar.lastDay });
  const firstColumn = ({ clipboard }) =>
    clipboard
      .split('\r\n')
      .slice(0, -1)
      .map((line) => line.split('\t')[0]);
  fc.assert(
    fc.property(fc.array(fc.option(anyDay)), anyDay, (some, last) => {
      const column = (write) => [...some, last].map((day) => (day === null ? '' : write(day)));
      const there = firstColumn(convert(column(f.bs).join('\n')));
      expect(there).toEqual(column((day) => new Date(day * 86_400_000).toISOString().slice(0, 10)));
      expect(firstColumn(convert(there.join('\n'), { era: 'AD' }))).toEqual(
        column((day) => isoDate(calendar.toBs(day))),
      );
    }),
    seeded,
  );
});

test('any text gives a result or a named refusal', () => {
  const unit = fc.constantFrom(
    '2078-01-18',
    'Date',
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    ' ',
    'sep=;\n',
    '\uFEFF',
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 20 }), (text) => {
      const result = convert(text);
      return result.kind === 'empty' || result.firstRows.length === result.converted + result.failed;
    }),
    seeded,
  );
});
