import { openPackFile } from '@/almanac/bundled';
import { isoDate, isoMonth } from '@/core/dates/iso';
import { bsMonthName } from '@/core/dates/names';
import { rashiName } from '@/core/almanac/panchanga/names';
import { SIGNS } from '@/core/api/rashifal-period';
import { composeRashifal } from './compose';
import { transitOf } from './gochara';
import { FAMILY } from './prose/daily-family';
import { MONEY } from './prose/daily-money';
import { VIGOUR } from './prose/daily-vigour';
import { WORK } from './prose/daily-work';
import { LUCKY_COLOURS } from './prose/moon';

const almanac = openPackFile();
const { calendar, panchanga } = almanac;
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

// The years around 1970 AD have day numbers on both sides of zero; thirty years take Saturn through every house.
const DAY_YEARS = [2026, 2083, 2084];
const MONTH_YEARS = range(2080, 2091);
const YEARS = range(2071, 2100);

const runsOfDays = DAY_YEARS.map((year) =>
  range(calendar.year(year).firstDay, calendar.year(year).lastDay).map((day) =>
    composeRashifal(almanac, 'daily', isoDate(calendar.toBs(day))),
  ),
);
const sets = {
  daily: runsOfDays.flat(),
  monthly: MONTH_YEARS.flatMap((year) =>
    range(1, 12).map((month) => composeRashifal(almanac, 'monthly', isoMonth(year, month))),
  ),
  yearly: YEARS.map((year) => composeRashifal(almanac, 'yearly', `${year}`)),
};

const NAMES = [
  ...SIGNS.flatMap((number) => [...Object.values(rashiName(number)), ...Object.values(bsMonthName(number))]),
  ...LUCKY_COLOURS.flat(),
  ...'the Sun|the Moon|Mars|Mercury|Jupiter|Venus|Saturn|Rahu|Ketu|सूर्य|चन्द्रमा|मङ्गल|बुध|बृहस्पति|शुक्र|शनि|राहु|केतु'.split(
    '|',
  ),
  ...'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' '),
  ...'पहिलो दोस्रो तेस्रो चौथो पाँचौं छैटौं सातौं आठौं नवौं दसौं एघारौं बाह्रौं'.split(' '),
];
const NAME_OR_NUMBER = new RegExp(`${NAMES.join('|')}|[\\d०-९,]`, 'gi');

const stripped = (text) => text.replace(NAME_OR_NUMBER, '').replace(/\s+/g, ' ');
const sentencesOf = (text) =>
  stripped(text)
    .split(/[.।] ?/)
    .filter(Boolean);
const tooAlike = (a, b) =>
  a.filter((sentence) => b.includes(sentence)).length * 3 > Math.min(a.length, b.length);
const named = ({ periodKey, sign }) => `${periodKey} sign ${sign}`;

describe.each(['textNe', 'textEn'])('%s', (language) => {
  test.each([
    ['daily', 30, 70],
    ['monthly', 100, 200],
    ['yearly', 300, 800],
  ])('a %s reading has %i to %i words', (period, least, most) => {
    const counts = sets[period].flat().map((text) => [named(text), text[language].split(/\s+/).length]);
    expect(counts.filter(([, words]) => words < least || words > most)).toEqual([]);
  });

  test.each(Object.keys(sets))('no two signs share more than a third of their %s sentences', (period) => {
    const alike = sets[period].flatMap((set) => {
      const sentences = set.map((text) => sentencesOf(text[language]));
      return set.filter((_, index) =>
        sentences.slice(0, index).some((other) => tooAlike(other, sentences[index])),
      );
    });
    expect(alike.map(named)).toEqual([]);
  });

  test('nor does one sign on two days running, and no text comes back within 32 days', () => {
    const repeats = runsOfDays.flatMap((days) =>
      SIGNS.flatMap((sign) => {
        const texts = days.map((set) => set[sign - 1]);
        const sentences = texts.map((text) => sentencesOf(text[language]));
        const wholes = sentences.map(String);
        return texts.filter(
          (_, day) =>
            day > 0 &&
            (tooAlike(sentences[day - 1], sentences[day]) ||
              wholes.slice(Math.max(day - 32, 0), day).includes(wholes[day])),
        );
      }),
    );
    expect(repeats.map(named)).toEqual([]);
  });

  test('every text is in its own script, whole, and gives no medical or investment advice', () => {
    const forbidden = {
      textNe: /[a-z\d]|  |।।|[^।]$|लगानी|सेयर|शेयर|चिट्ठा|औषधि|डाक्टर|चिकित्सक|उपचार|रोग/i,
      textEn:
        /[\u0900-\u097f]|undefined|\bNaN\b|  |\.\.|[^.]$|\b(invest|stocks?\b|shares\b|lottery|loan|medic|doctor|diet|illness|disease|cure)/i,
    }[language];
    expect(
      Object.values(sets)
        .flat(2)
        .filter((text) => forbidden.test(text[language]))
        .map(named),
    ).toEqual([]);
  });
});

test("a daily reading names the Moon's sign as the panchanga has it, and its house", () => {
  for (const [{ periodKey, textNe, textEn }] of sets.daily) {
    const { ne, en } = rashiName(
      panchanga.at('moonSign', panchanga.sunrise(calendar.dayOfIso(periodKey))).number,
    );
    expect([textNe.includes(`${ne} राशि`), textEn.includes(en)]).toEqual([true, true]);
  }
  const vrisha = composeRashifal(almanac, 'daily', '2083-09-23')[1];
  expect(vrisha.textEn).toMatch(/Moon.*Dhanu.*eighth house.*Chandrashtama/);
  expect(vrisha.textNe).toMatch(/आठौं भाव.*धनु.*चन्द्राष्टम/);
});

test('a monthly reading names its four planets, a change of sign and the dates to mind', () => {
  const { textEn } = composeRashifal(almanac, 'monthly', '2083-09')[0];
  expect(textEn).toMatch(
    /Sun.*Dhanu.*Mercury.*Until 17 Poush, Venus.*From 18 Poush, Venus.*Mars.*care on 20 and 21/s,
  );
});

test("a yearly reading follows Jupiter's moves, and gives sade-sati and adhaiya to the right signs", () => {
  const year = composeRashifal(almanac, 'yearly', '2083');
  const signsWith = (word) => year.filter(({ textEn }) => textEn.includes(word)).map(({ sign }) => sign);
  expect([signsWith('sade-sati'), signsWith('adhaiya')]).toEqual([
    [1, 11, 12],
    [5, 9],
  ]);
  expect(year[0].textEn).toMatch(
    /Until 18 Jestha, Jupiter in Mithuna.*Karkata.*Simha.*From 11 Magh, Jupiter is back in Karkata/,
  );
});

test('a graha in the paired house cancels a favourable transit, unless the two are father and son', () => {
  const chart = { sun: 3, moon: 1, mars: 2, mercury: 5, jupiter: 2, venus: 2, saturn: 9, rahu: 6, ketu: 12 };
  expect(transitOf(chart, 'sun', 1)).toEqual({ graha: 'sun', sign: 3, house: 3, favourable: true });
  expect(transitOf(chart, 'moon', 1).vedha).toBeUndefined();
  expect(transitOf({ ...chart, mars: 9 }, 'sun', 1).vedha).toBe('mars');
  expect(transitOf(chart, 'sun', 12)).toMatchObject({ house: 4, favourable: false });
});

test("a day's rating agrees with its lines, and Chandrashtama is never a good day", () => {
  const linesOf = (tone) =>
    new Set([WORK, MONEY, FAMILY, VIGOUR].flatMap((topic) => topic[tone].map(([, en]) => en)));
  const [bright, careful] = [linesOf('bright'), linesOf('careful')];
  const atOdds = sets.daily.flat().filter(({ outline: { rating, lines, astrology } }) => {
    const has = (tone) => Object.values(lines).some(({ en }) => tone.has(en));
    return rating >= 4 ? has(careful) || astrology.en.includes('eighth') : rating === 1 && has(bright);
  });
  expect(atOdds.map(named)).toEqual([]);
});

test.each(Object.keys(sets))('no one rating falls to most %s readings', (period) => {
  const ratings = sets[period].flat().map(({ outline }) => outline.rating);
  const shares = range(1, 5).map(
    (rating) => ratings.filter((each) => each === rating).length / ratings.length,
  );
  expect(Math.max(...shares)).toBeLessThan(0.5);
});
