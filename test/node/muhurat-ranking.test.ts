import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { CEREMONIES } from '@/core/almanac/muhurat/types';
import { MINUTE_MS } from '@/core/dates/types';
import { starOf } from '@/core/family/star';
import { checksOf, countPassed } from '@/core/muhurat/checks';
import { firstBornCustoms } from '@/core/muhurat/first-born';
import { heldInKathmandu } from '@/core/muhurat/held';
import { heldInTown } from '@/core/muhurat/in-town';
import { rankDays } from '@/core/muhurat/ranking';
import { citySunTimes } from '@/core/places/city-sun';
import { findCities } from '@/core/places/world';
import { signOf } from '@/core/sky/grahas';
import { lagnaDegree } from '@/core/sky/lagna';
import { KATHMANDU } from '@/core/sky/sun-times';
import { createFormatter } from '@/lib/i18n/formatter';
import { checksSummary } from '@/lib/muhurat/ranking-words';

const almanac = openPackFile();
const { calendar, panchanga, muhurats } = almanac;
const of2083 = CEREMONIES.flatMap((ceremony) => muhurats.published(2083, ceremony));
const weddings = muhurats.possible(2084, 'bibaha').map((each) => heldInKathmandu(almanac, each));
const someone = (role, clues) => ({ role, name: role, star: starOf(almanac, clues), person: clues });

describe('a town’s windows', () => {
  test('are the pack’s own at Kathmandu', () => {
    const town = { ...findCities('Kathmandu')[0], ...KATHMANDU };
    for (const muhurat of of2083)
      expect(heldInTown(almanac, muhurat, town)).toEqual({ ...heldInKathmandu(almanac, muhurat), town });
  });

  test.each(['Dhangadhi', 'Biratnagar', 'New York', 'Sydney', 'Helsinki', 'Apia'])(
    'in %s lie in its own day, with the lagna that a birth chart gives there',
    (name) => {
      const [town] = findCities(name);
      const held = of2083.map((muhurat) => heldInTown(almanac, muhurat, town));
      const windows = held.flatMap(({ day, windows }) => windows.map((window) => ({ day, ...window })));
      expect(windows.length).toBeGreaterThan(200);
      const faulty = windows.filter(
        ({ day, start, end, lagnas }) =>
          start < citySunTimes(town, day).sunrise ||
          end > citySunTimes(town, day + 1).sunrise ||
          [start + MINUTE_MS, end - MINUTE_MS].some((at) => !lagnas.includes(signOf(lagnaDegree(at, town)))),
      );
      expect(faulty).toEqual([]);
    },
  );

  test('exist on every published day in Nepal, and abroad never give up the nakshatra', () => {
    const inTown = (name, list) => list.map((muhurat) => heldInTown(almanac, muhurat, findCities(name)[0]));
    expect(inTown('Dhangadhi', of2083).filter(({ windows }) => windows.length === 0)).toEqual([]);
    const abroad = inTown('New York', muhurats.published(2083, 'bibaha'));
    const nakshatras = abroad.flatMap(({ windows }) => windows.flatMap((window) => window.nakshatras));
    expect(nakshatras.filter((each) => ![4, 5, 10, 12, 13, 15, 17, 19, 21, 26, 27].includes(each))).toEqual(
      [],
    );
    expect(abroad.some(({ windows }) => windows.length === 0)).toBe(true);
  });

  test('do not exist inside the polar circle', () => {
    const town = { ...findCities('Helsinki')[0], latitude: 69.65 };
    expect(of2083.flatMap((muhurat) => heldInTown(almanac, muhurat, town).windows)).toEqual([]);
  });
});

describe('the checks', () => {
  /** The verdicts for a person of Mesha and Ashwini while every graha passes through `signs`. */
  function verdicts(signs, nakshatras = [1], clues = { rashi: 1, nakshatra: 1 }) {
    const sky = { during: () => signs.map((number) => ({ number })) };
    const checks = checksOf(sky, { nakshatras }, [someone('boy', clues)]);
    return Object.fromEntries(checks.map(({ subject, verdict }) => [subject, verdict]));
  }
  const upTo = (length) => Array.from({ length }, (_, index) => index + 1);

  test.each([
    ['jupiter', 'good', [2, 5, 7, 9, 11]],
    ['jupiter', 'puja', [1, 3, 6, 10]],
    ['sun', 'good', [3, 6, 10, 11]],
    ['sun', 'puja', [1, 2, 5, 7, 9]],
    ['moon', 'weak', [4, 8, 12]],
    ['moon', 'puja', []],
  ])('%s is %s in houses %j', (graha, verdict, houses) => {
    expect(upTo(12).filter((sign) => verdicts([sign])[graha] === verdict)).toEqual(houses);
  });

  test('tara is weak at 3, 5 and 7 of each nine', () => {
    expect(upTo(27).filter((each) => verdicts([1], [each]).tara === 'weak')).toEqual([
      3, 5, 7, 12, 14, 16, 21, 23, 25,
    ]);
  });

  test('fail if they fail in any part of the window', () => {
    expect(verdicts([3, 4], [2, 3])).toMatchObject({ moon: 'weak', tara: 'weak' });
  });

  test('guess neither a nakshatra nor a rashi', () => {
    expect(verdicts([3], [3], { rashi: 1 })).not.toHaveProperty('tara');
    // Krittika lies in both Mesha and Vrisha.
    expect(verdicts([4], [1], { nakshatra: 3 }).moon).toBe('unsure');
    expect(verdicts([3], [1], { nakshatra: 3 }).moon).toBe('good');
  });
});

test('a ranking keeps every day, each at its best window, by score, daytime, relaxed rules and date', () => {
  const nakshatra = fc.integer({ min: 1, max: 27 });
  fc.assert(
    fc.property(nakshatra, nakshatra, (hers, his) => {
      const couple = [someone('bride', { nakshatra: hers }), someone('groom', { nakshatra: his })];
      const ranked = rankDays(panchanga, weddings, couple);
      expect(ranked.map(({ muhurat }) => muhurat.id).sort()).toEqual(weddings.map(({ id }) => id));
      const keys = ranked.map(
        ({ passed, window, muhurat }) =>
          `${6 - passed}${+!window.daytime}${muhurat.relaxed.length}${muhurat.id}`,
      );
      expect(keys).toEqual([...keys].sort());
      const most = ({ windows }) =>
        Math.max(...windows.map((each) => countPassed(checksOf(panchanga, each, couple))));
      expect(ranked.map(({ passed }) => passed)).toEqual(ranked.map(({ muhurat }) => most(muhurat)));
    }),
    { seed: 2084, numRuns: 20 },
  );
});

test('a first-born is told of Jestha and the birth month', () => {
  const bride = someone('bride', { birth: { adDate: '1998-05-25' } });
  const inMonth = (month) => weddings.find(({ day }) => calendar.toBs(day).month === month);
  expect(firstBornCustoms(almanac, inMonth(2), bride)).toEqual(['jestha', 'month']);
  expect(firstBornCustoms(almanac, inMonth(8), bride)).toEqual([]);
});

test('what is weak for both of a couple is said once', () => {
  const f = createFormatter({ language: 'en', numerals: 'latin', zone: 'Asia/Kathmandu', calendar });
  const [asha, bibek] = [{ name: 'Asha' }, { name: 'Bibek' }];
  const weak = (who, subject) => ({ who, subject, verdict: 'weak' });
  expect(checksSummary([weak(asha, 'jupiter'), weak(asha, 'tara'), weak(bibek, 'tara')], f)).toBe(
    'Tara is weak for both · Jupiter is weak for Asha',
  );
});
