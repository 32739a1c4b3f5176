import { openPackFile } from '@/almanac/bundled';
import { toDevanagariDigits } from '../text/digits';
import { dayToAd, weekdayOf } from './gregorian';
import { isoDate } from './iso';
import { isDateProblem, parseDate, parseEitherDate } from './parse';

const { calendar } = openPackFile();

/** The AD date, or the problem. */
function read(text) {
  const date = parseEitherDate(text, 'BS', calendar);
  const day = isDateProblem(date) ? date : calendar.locate(date);
  return typeof day === 'number' ? isoDate(dayToAd(day)) : day;
}

test.each([
  ['2011-06-29', ['२०६८।३।१५।४', 'फैसला मिति : २०६८।३।१५।४', '2068/03/15/4', '२०६८ । ३ । १५ । ४ ।']],
  ['1979-05-24', ['०३६।२।१०।५']],
  ['1989-02-20', ['२०४५।११।९।२ मा', '२०४५।११।९ मा भएको फैसला', '२०४५ साल फागुन ९ गतेदेखि लागू हुने']],
  [
    '1958-08-28',
    ['जन्म मिति २०१५/५/१२', 'Date of Birth (BS): 2015-05-12', 'D.O.B. 2015/5/12', 'सन १९५८ अगस्ट २८'],
  ],
  [
    '2020-01-15',
    [
      'बुधबार, ०१ माघ २०७६, १० : १५',
      'प्रकाशित : माघ १, २०७६ १०ः१५ बुधबार',
      '२०७६ माघ १ गते बिहान १० बजे',
      '10:15 AM, 15 Jan 2020',
      '2076 : 10 : 01',
    ],
  ],
  ['2023-09-22', ['२०८० अस\u093e\u0947ज ५', '२०८० अ\u093eश्विन ५', '5 Ashwoj 2080', '२०८० असोजको ५ गते']],
  ['2023-08-22', ['२०८० भद\u093e\u0948 ५']],
  ['2023-08-20', ['Aditbar, 3 Bhadau 2080']],
  ['2023-07-16', ['२०८० असार मसान्त', '२०८० असारमसान्तसम्म', '०८०/३ मसान्त', 'last day of Asar 2080']],
  ['2024-07-15', ['Ashadh end 2081', '2081 Asar masant']],
  ['2024-02-29', ['end of February 2024']],
  ['1958-07-27', ['2015-04-12', '12 Shrawon 2015', '२०१५ श्रावण\u094d\u093e १२']],
  ['2023-02-12', ['@)&(÷!)÷@(', '@)&(.!).@(', ')&(=!)=@(']],
])('reads AD %s as documents write it', (day, texts) => {
  expect(texts.map((text) => [text, read(text)])).toEqual(texts.map((text) => [text, day]));
});

test.each([
  '5 Amar 2080',
  'Sun 5 2080',
  '2078-01-1O',
  '2078-01-18 4',
  '2078/01/18/8',
  'मिति ने.सं. २०७८/१/१८',
  '२०८० वैशाख सुदी ५',
  '२०८० असार ५ गतेको भोलिपल्ट',
  '२०८० असार अन्तिम साता',
  '२०८० असार २ र ३ गते',
  'Asar end 2010/11',
  '1 July 2021 10:00 PM EST',
  '2021-07-01 23:10-05:00',
  '**/**/****',
  '########',
])('does not guess at %s', (text) => expect(read(text)).toEqual({ kind: 'unreadable' }));

test('a court date is read with its own weekday and refused with the next', () => {
  for (let day = calendar.firstDay; day <= calendar.lastDay; day += 97) {
    const bs = calendar.toBs(day);
    const written = (weekday) => toDevanagariDigits([bs.year, bs.month, bs.day, weekday + 1].join('।'));
    expect(read(written(weekdayOf(day)))).toBe(isoDate(dayToAd(day)));
    expect(read(written(weekdayOf(day + 1))).kind).toBe('wrong-weekday');
  }
});

test('a month’s end needs that month’s table', () => {
  expect(read('Asar masanta 2200').kind).toBe('out-of-range');
  expect(parseDate('Asar masanta 2080', 'BS')).toEqual({ kind: 'needs-day' });
});

test('a refusal says when it rests on an unsettled table, and only then', () => {
  expect(() => calendar.dayOfIso('2084-03-32')).toThrow('The month lengths of 2084 are provisional.');
  expect(() => calendar.dayOfIso('2062-02-32')).toThrow('The month lengths of 2062 are disputed.');
  expect(read('२०६२।१।१।१')).toMatchObject({ kind: 'wrong-weekday', unsettled: 'disputed' });
  for (const text of ['2083-09-32', '2084-03-45', '30 February 1998'])
    expect([read(text).kind, read(text).unsettled]).toEqual(['no-such-day', undefined]);
});
