import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openPackFile } from '@/almanac/bundled';
import { writeWorkbook } from '@/core/files/workbook/write';
import { likeliestColumn } from '@/core/office/bulk/columns';
import { convertSheet } from '@/core/office/bulk/convert';
import { convertedRows } from '@/core/office/bulk/workbook-sheet';
import { listFromFile, sheetOf } from '@/lib/office/bulk/list';
import { bulkWords } from '@/lib/office/bulk/words';
import { createPrintContext } from '@/lib/print/page';

const almanac = openPackFile();
const { f } = createPrintContext({ almanac }, { language: 'en', numerals: 'latin' });
const workbookOf = (rows) => writeWorkbook([{ name: 'Staff', rows }]);

async function convert(file, era = 'BS') {
  const source = await listFromFile('list', typeof file === 'string' ? strToU8(file) : await file);
  const sheet = sheetOf(source);
  if (sheet.kind !== 'sheet') return sheet;
  const choices = { era, column: likeliestColumn(sheet.columns, era).index };
  const work = convertSheet(almanac, sheet, choices, bulkWords(f, era));
  let step = work.next();
  while (!step.done) step = work.next();
  const original = source.workbook?.sheets[source.workbook.chosen];
  return { ...step.value, saved: convertedRows(sheet, choices, step.value, original) };
}

/** A workbook whose sheet has these rows of XML. */
async function withRows(xml) {
  const parts = unzipSync(await workbookOf([[1]]));
  const name = 'xl/worksheets/sheet1.xml';
  parts[name] = strToU8(strFromU8(parts[name]).replace(/<row.*<\/row>/, () => xml));
  return zipSync(parts, { level: 1 });
}

test('a BS date that a spreadsheet took for AD is read by its digits and saved as text', async () => {
  const paid = new Date('2026-03-01');
  const { saved } = await convert(
    workbookOf([
      ['Born (BS)', 'Paid (AD)', 'Fee', 'Bus'],
      [new Date('2078-01-18'), paid, 1250.5, true],
    ]),
  );
  expect(saved[1]).toEqual(['2078-01-18', '2021-05-01', 'Saturday', '', paid, 1250.5, true]);
});

test('a date cell with a time converts to BS and stays a date', async () => {
  const paid = new Date('2021-05-01T14:30Z');
  expect((await convert(workbookOf([['Paid'], [paid]]), 'AD')).saved[1].slice(0, 2)).toEqual([
    paid,
    '2078-01-18',
  ]);
});

test('from a CSV, only short plain numbers become numbers', async () => {
  const { saved } = await convert('12,007,9841000000,+977-1,1.50,=A1,2078-01-18');
  expect(saved[0].slice(0, 7)).toEqual([12, '007', '9841000000', '+977-1', '1.50', '=A1', '2078-01-18']);
});

test('whatever is written reads back with its value and type', async () => {
  const cell = fc.oneof(
    fc.string({ minLength: 1 }),
    fc.constantFrom('=SUM(A1)', ' सीता ', 'two\nlines', '2068-04-15', '_x000D_'),
    fc.integer().map((paisa) => paisa / 100),
    fc.boolean(),
    fc.integer({ min: -20_000, max: 60_000 }).map((day) => new Date(day * 86_400_000)),
    fc.constant(new Date('1899-12-30T12:00Z')),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }), async (rows) => {
      const { workbook } = await listFromFile('list', await workbookOf(rows));
      expect(workbook).toMatchObject({ hasFormulas: false, sheets: [{ name: 'Staff', rows }] });
    }),
    { seed: 2083, numRuns: 40 },
  );
});

test('long sheets are written and read in slices, with every row in its place', async () => {
  const long = Array.from({ length: 1700 }, (_, at) =>
    at > 390 && at < 1210
      ? []
      : [at < 1300 ? at : new Date(at * 86_400_000), `<c r="A${at}" t="s"><v>1`, 'same'],
  );
  const sheets = [
    { name: 'Empty', rows: [] },
    { name: 'Long', rows: long },
    { name: 'Short', rows: [['same', 'last']] },
  ];
  const [written, read] = [[], []];
  const file = await writeWorkbook(sheets, (share) => written.push(share));
  const { workbook } = await listFromFile('list', file, (share) => read.push(share));
  const unpadded = (rows) => rows.map((row) => row.filter((cell) => cell !== null));
  expect(workbook.sheets.map(({ name, rows }) => ({ name, rows: unpadded(rows) }))).toEqual(sheets);
  for (const shares of [written, read]) expect(new Set(shares).size).toBeGreaterThan(4);
});

test('reads rows that are written with a prefix and over several lines', async () => {
  const file = await withRows(
    '<x:row r="1"/>\n<x:row r="2">\n <x:c t="s" r="B2">\n  <x:v>0</x:v>\n </x:c>\n</x:row>',
  );
  expect((await listFromFile('list', file)).workbook.sheets[0].rows[1]).toEqual([null, 'text']);
});

test('a formula gives its last result, and an error its text', async () => {
  const file = await withRows(
    '<row r="1"><c r="A1"><f>1+1</f><v>2</v></c><c r="B1" t="e"><v>#N/A</v></c></row>',
  );
  expect((await listFromFile('list', file)).workbook).toMatchObject({
    hasFormulas: true,
    sheets: [{ rows: [[2, '#N/A']] }],
  });
});

test.each([
  ['too-many-columns', () => withRows('<row r="1"><c r="XFD1"><v>1</v></c></row>')],
  ['too-many-columns', () => '2078-01-18,'.repeat(100_000)],
  ['too-many-rows', () => withRows('<row r="900000"><c r="A900000"><v>1</v></c></row>')],
  ['too-large-unzipped', () => zipSync({ 'xl/workbook.xml': new Uint8Array(60_000_001) }, { level: 0 })],
  ['not-xlsx', () => zipSync({ 'content.xml': strToU8('<office/>') })],
  ['damaged-workbook', async () => (await workbookOf([['2078-01-18']])).slice(0, 900)],
  ['old-workbook', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
])('refuses as %s', async (kind, file) => expect(await convert(file())).toEqual({ kind }));

test.each([
  ['under a heading of two rows', 'नाम,नियुक्ति मिति,,\n,साल,महिना,गते\nआशा,२०७८,१,१८'],
  ['with the day first', 'Name,DD,MM,YYYY,Post\nAsha,18,1,2078,Clerk'],
  ['with the month by name', 'Year,Month,Day\n2078,Baisakh,18'],
  ['beside a length of service', 'Year,Month,Day,Year,Month,Day\n5,8,7,2078,1,18'],
  ['with no heading', 'Asha,2078,1,18'],
  ['joined by bars in a list with commas', 'Asha,२०७८|१|१८'],
])('reads a year, month and day %s', async (_, text) => {
  const { firstRows, csv } = await convert(text);
  expect(firstRows.map((row) => row.date)).toEqual(['2021-05-01']);
  expect(csv.replace(',2021-05-01,Saturday,', '')).toContain(text.split('\n').at(-1));
});

test('a BS date that a spreadsheet rewrote with an AD month is converted and flagged', async () => {
  expect((await convert('Joined\n18-Jan-2078')).flaggedRows).toMatchObject([{ date: '2021-05-01' }]);
});

test('a bad row has its spreadsheet number, whatever lines the cells above it hold', async () => {
  const { flaggedRows } = await convert('Name,Born\n"Asha\nRai",2078-01-18\nBina,soon\nChet,2078-01-19');
  expect(flaggedRows).toMatchObject([{ line: 3, otherCells: 'Bina' }]);
});
