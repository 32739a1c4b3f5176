import fc from 'fast-check';
import Papa from 'papaparse';
import { readRows } from './rows';
import { readTable } from './table';
import { needsGuard, writeCsv, writeRows } from './write';

const seeded = { seed: 2083, numRuns: 300 };
const shape = { required: ['bs_date', 'name'], optional: ['note'], aliases: { name: ['नाम'] } };
const valuesOf = (text) => readTable(text, shape).rows.map((row) => row.values);

describe('readTable', () => {
  test.each([
    ['commas', 'bs_date,name\n2083-01-01,"नयाँ, वर्ष"\n'],
    ['a mark and CRLF', '\uFEFFbs_date,name\r\n2083-01-01,"नयाँ, वर्ष"\r\n'],
    ['CR alone', 'bs_date,name\r2083-01-01,"नयाँ, वर्ष"'],
    ['semicolons under a title', 'Holidays, 2083\n\nbs_date;name\n2083-01-01;नयाँ, वर्ष\n;\n'],
    ['tabs', 'bs_date\tname\n2083-01-01\tनयाँ, वर्ष'],
    ['a sep line', 'sep=;\nbs_date;name\n2083-01-01;नयाँ, वर्ष'],
    ['other headings, in another order', 'No., नाम , BS Date,\n1,"नयाँ, वर्ष", 2083-01-01 ,'],
    ['a repeated header', 'bs_date,name\n2083-01-01,"नयाँ, वर्ष"\nbs_date,name'],
  ])('reads %s', (_, text) =>
    expect(valuesOf(text)).toEqual([{ bs_date: '2083-01-01', name: 'नयाँ, वर्ष', note: '' }]),
  );

  test('numbers rows by their line in the file', () => {
    const table = readTable('sep=,\nTitle\nbs_date,name\n\na,"two\nlines"\nb,c', shape);
    expect(table.rows.map((row) => row.line)).toEqual([5, 7]);
    expect(table.titles.map((row) => row.cells)).toEqual([['Title']]);
  });

  test.each([
    ['Title\nbs_date,nmae\na,b', 'Line 2: The header has no column named "name".'],
    ['', 'Line 1: The header has no column'],
    ['bs_date,name,Name\na,b,c', 'Line 1: Two columns could be "name"'],
    ['bs_date,name\na,b\na,b,c', 'Line 3: "c" lies past the last column'],
    ['bs_date,name\na,"b\nc,d', 'Line 2: A quotation mark is not closed'],
    [Buffer.from('bs_date,name', 'utf16le').toString(), 'Line 1: This is not UTF-8'],
    [Buffer.from('bs_date,name\na,café', 'latin1').toString(), 'Line 2: This is not UTF-8'],
  ])('refuses %j', (text, message) => expect(() => valuesOf(text)).toThrow(message));
});

describe('readRows', () => {
  test('keeps blank rows, and lets a stray quote spoil its own line only', () => {
    expect([...readRows('a,b\n\n"c,d\ne,"f"\n')]).toMatchObject([
      { line: 1, cells: ['a', 'b'], strayQuote: false },
      { line: 2, cells: [''], strayQuote: false },
      { line: 3, cells: ['"c', 'd'], strayQuote: true },
      { line: 4, cells: ['e', 'f'], strayQuote: false },
    ]);
  });

  test('reads a long file whose cells span lines', () => {
    const rows = Array.from({ length: 6000 }, (_, index) => [`${index}`, 'one\ntwo\nthree']);
    const read = [...readRows(writeCsv(rows))];
    expect(read.map((row) => row.cells)).toEqual(rows);
    expect(read.at(-1).line).toBe(5999 * 3 + 1);
  });

  test('reads back what was written', () => {
    const cell = fc
      .string({ unit: fc.constantFrom('क', 'a', '1', ',', ';', '"', '\n', ' ', '\t') })
      .map((text) => text.trim());
    fc.assert(
      fc.property(fc.array(fc.array(cell, { minLength: 1 })), (rows) => {
        expect([...readRows(writeCsv(rows), ',')].map((row) => row.cells)).toEqual(rows);
      }),
      seeded,
    );
  });
});

describe('writeCsv', () => {
  test('marks the file as UTF-8, and leaves signed numbers alone', () => {
    expect(writeCsv([['दशैं', '-5', '-2.5', '=1+1']])).toBe('\uFEFFदशैं,-5,-2.5,"\'=1+1"\r\n');
  });

  const writtenBack = (cell) => [...readRows(writeCsv([[cell]]), ',')][0].untrimmed[0];

  test.each([
    '+977-1-5550100',
    '+९७७ (१) ५५५०१००',
    '-',
    '--',
    ' Asha ',
    'Bring:\n- pen (blue)\n- ink!',
    'a;-b',
  ])('leaves %j as it is', (cell) => expect([writtenBack(cell), needsGuard(cell)]).toEqual([cell, false]));

  test.each([' =A1', '+A1', '-2+SUM(A1)', '@SUM(A1)', 'a\n=A1', 'a;-SUM(A1)', 'a\n+app|x!A1', 'a;-1&'])(
    'guards %j',
    (cell) => {
      expect(writtenBack(cell)).toBe(cell.replace(/ ?[=+\-@]/, "'$&"));
      expect(needsGuard(cell)).toBe(true);
    },
  );

  test('writes no cell that runs as a formula, whichever separator opens the file', () => {
    const cell = fc.string({
      unit: fc.constantFrom('=', '+', '-', '@', 'SUM(A1)', ',', ';', '"', '\n', '\t'),
    });
    const ways = fc.constantFrom([',', ','], [',', ';'], ['\t', '\t']);
    fc.assert(
      fc.property(fc.array(fc.array(cell)), ways, (rows, [written, opened]) => {
        const { data } = Papa.parse(writeRows(rows, written), { delimiter: opened });
        expect(data.flat().filter((text) => /^(?:=|[+\-@][^,"]*SUM)/.test(text))).toEqual([]);
      }),
      seeded,
    );
  });
});
