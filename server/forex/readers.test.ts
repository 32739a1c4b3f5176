import fc from 'fast-check';
import { rateTableSchema } from '@/core/api/forex';
import { CsvError } from '@/core/files/csv/errors';
import { CURRENCY_NAMES } from '@/core/forex/currencies';
import { bankDay, bankRate, bankReply } from '@/test/node/bank-reply';
import { readBankJson } from './bank-json';
import { nepalDate } from './nepal-date';
import { RatesError } from './rate-fields';
import { readSpreadsheet } from './spreadsheet';

const TODAY = '2026-04-05';
const TABLE = {
  publishedOn: '2026-04-01',
  rates: [
    { currency: 'INR', unit: 100, buy: 160, sell: 160.15 },
    { currency: 'USD', unit: 1, buy: 151.44, sell: 152.04 },
  ],
};
const HEADER = 'date,currency,unit,buy,sell\n';
const CSV = `${HEADER}2026-04-01,INR,100,160.00,160.15\n2026-04-01,USD,1,151.44,152.04\n`;

test("Nepal's date changes at 18:15 UTC", () => {
  expect(nepalDate(Date.parse('2026-04-04T18:14:59Z'))).toBe('2026-04-04');
  expect(nepalDate(Date.parse('2026-04-04T18:15:00Z'))).toBe('2026-04-05');
});

describe("the bank's JSON", () => {
  test('gives the newest day, wherever it stands', () => {
    const days = [bankDay('2026-03-30', '150'), bankDay('2026-04-01'), bankDay('2026-03-31', '149')];
    expect(readBankJson(bankReply(days), TODAY)).toMatchObject({
      table: TABLE,
      earlier: [{ publishedOn: '2026-03-31' }, { publishedOn: '2026-03-30' }],
      passedOver: [],
    });
  });

  test('takes ISO3 as the documentation spells it', () => {
    const reply = bankReply([bankDay('2026-04-01')]).replaceAll('iso3', 'ISO3');
    expect(readBankJson(reply, TODAY).table).toEqual(TABLE);
  });

  test.each([
    ['tomorrow', bankDay('2026-04-06')],
    ['a malformed date', bankDay('2026-4-2')],
    ['a date that does not exist', bankDay('2026-02-30')],
    ['no rates', { date: TODAY, rates: [] }],
    ['null rates', { date: TODAY, rates: null }],
    ['a zero rate', bankDay(TODAY, '0.00')],
    ['buy above sell', bankDay(TODAY, '1514.4')],
    ['a missing rate', { date: TODAY, rates: [bankRate('USD', null, '152')] }],
    ['a unit of zero', { date: TODAY, rates: [bankRate('USD', '151', '152', 0)] }],
    ['null', null],
  ])('passes over a day that is or has %s', (_name, day) => {
    const read = readBankJson(bankReply([day, bankDay('2026-04-01')]), TODAY);
    expect(read).toEqual({ table: TABLE, earlier: [], passedOver: [expect.any(String)] });
  });

  test.each([
    [bankReply([]), 'No day has usable rates'],
    [bankReply(null), 'No day has usable rates'],
    [bankReply([bankDay('2026-04-01')], 400), 'status 400'],
    ['<html>Maintenance</html>', 'not JSON'],
    ['{"rates":[]}', "not in the bank's format"],
  ])('refuses %s', (text, cause) => expect(() => readBankJson(text, TODAY)).toThrow(cause));
});

describe('a spreadsheet', () => {
  test.each([
    ['plain', CSV],
    ['in scientific notation', CSV.replace('151.44', '1.5144E+02')],
    ['with semicolons and decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['with a title, blank rows and a note', `\ufeffRates,,,,\r\n\r\n${CSV},,,,\nSource: the bank,,,,\n`],
    ['with the date once', `${HEADER}1 April 2026,inr,100,160,160.15\n,usd,1,Rs. 151.44,152.04`],
    [
      'with the date on its own row',
      `${HEADER}2026/4/1,,,,\n,INR,100,160,160.15\n,U.S. Dollar,1,151.44,152.04`,
    ],
    ['with older and later days', `${CSV}2026-03-31,USD,1,150,151\n2026-04-06,USD,1,153,154`],
    [
      'in Nepali',
      'मिति,मुद्रा,एकाइ,खरिद दर,बिक्री दर\n२०२६-०४-०१,भारतीय रुपैयाँ,१००,१६०।००,१६०।१५\n,अमेरिकी डलर,१,१५१.४४,१५२.०४',
    ],
  ])('is read %s', (_name, text) => expect(readSpreadsheet(text, TODAY).table).toEqual(TABLE));

  test("is read as pasted from the bank's page, given its date", () => {
    const text =
      'Currency\tUnit\tBuy\tSell\nINR (Indian Rupee)\t100\t160.00\t160.15\nUSD (U.S. Dollar)\t1\t151.44\t152.04';
    expect(readSpreadsheet(text, TODAY, { date: '2026-04-01' }).table).toEqual(TABLE);
    expect(() => readSpreadsheet(text, TODAY)).toThrow('Line 2: The rates have no date');
  });

  test('needs to be told the order of 01/04/2026', () => {
    const text = CSV.replaceAll('2026-04-01', '01/04/2026');
    expect(() => readSpreadsheet(text, TODAY)).toThrow(/Line 2: date "01\/04\/2026".*--order/);
    expect(readSpreadsheet(text, TODAY, { order: 'day-first' }).table).toEqual(TABLE);
  });

  test.each([
    ['2026-04-01,USD,1,151,152', 'Line 4: USD is listed twice'],
    ['2026-04-01,EUR,1,174.38,173.69', 'Line 4: buy "174.38" is above the selling rate'],
    ['2026-04-01,EUR,1,,174', 'Line 4: buy is missing'],
    [',EUR,,,', 'Line 4: unit is missing'],
    ['2026-04-01,EUR,1,#N/A,174', 'Line 4: buy "#N/A" is not a number'],
    ['2026-04-01,EUR,1.5,173,174', 'Line 4: unit "1.5" is not a whole number'],
    ['2026-04-01,JPY,10,"9,490","9,530"', 'Line 4: buy "9,490" could hold decimals or thousands'],
    ['2026-04-01,Dollars,1,151,152', 'Line 4: "Dollars" is not a foreign currency'],
    ['2026-02-30,EUR,1,173,174', 'Line 4: date "2026-02-30" is not a day'],
  ])('is refused for the row %s', (row, cause) => {
    expect(() => readSpreadsheet(CSV + row, TODAY)).toThrow(cause);
  });

  test('is refused with BS dates', () => {
    expect(() => readSpreadsheet(CSV.replaceAll('2026', '2082'), TODAY)).toThrow('Dates must be AD, not BS');
  });
});

test.each([
  [readSpreadsheet, CSV],
  [readBankJson, bankReply([bankDay('2026-04-01')])],
])('%p gives a sound table or a clear refusal, however its input is damaged', (read, text) => {
  fc.assert(
    fc.property(fc.nat(text.length), fc.nat(4), fc.string({ maxLength: 3 }), (at, cut, insert) => {
      let table;
      try {
        ({ table } = read(text.slice(0, at) + insert + text.slice(at + cut), TODAY));
      } catch (error) {
        return error instanceof RatesError || error instanceof CsvError;
      }
      return rateTableSchema.safeParse(table).success;
    }),
    { seed: 2083, numRuns: 1500 },
  );
});

test.each([
  ['युरोपियन युरो', 'EUR'],
  ['यूरोपियन यूरो', 'EUR'],
  ['युके पाउण्ड स्टर्लिङ', 'GBP'],
  ['अष्ट्रेलियन डलर', 'AUD'],
  ['सिंगापुर डलर', 'SGD'],
  ['मलेशियन रिंगेट', 'MYR'],
  ['U.S. Dollar', 'USD'],
  ...Object.entries(CURRENCY_NAMES)
    .filter(([code]) => code !== 'NPR')
    .flatMap(([code, names]) => Object.values(names).map((name) => [name, code])),
])('a sheet may name a currency %s', (name, code) => {
  expect(JSON.stringify(readSpreadsheet(`${HEADER}2026-04-01,${name},1,173.69,174.38`, TODAY))).toContain(
    `"currency":"${code}"`,
  );
});
