import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { siderealSign } from '../../sky/planets';
import { moonLongitude, sunLongitude } from '../../sky/surya-siddhanta';
import { dayToAd } from '../../dates/gregorian';
import { isoDate, isoTime } from '../../dates/iso';
import { packClock, packInstant } from '../../dates/zone';
import { abhijit, ayanaOf, daylightOf, rahuKaal, rituOf } from './day-parts';
import { lunarDateAt, lunarDateName, toAmanta, toPurnimanta } from './lunar-date';

const { calendar, panchanga, entry } = openPackFile();
const anyMoment = fc.integer({
  min: packInstant(calendar.firstDay, 0),
  max: packInstant(calendar.lastDay, 1439),
});
const adOf = (instant) => isoDate(dayToAd(packClock(instant).day));
const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const months = range(calendar.firstYear - 1, calendar.lastYear + 1).flatMap((year) =>
  panchanga.lunarMonths(year),
);

test('every day has all five elements, each ending after its sunrise', () => {
  const faulty = range(calendar.firstDay, calendar.lastDay).filter((day) => {
    const {
      tithi,
      vara,
      nakshatra,
      yoga,
      karana,
      sunrise,
      sunset,
      tithiEnd,
      nakshatraEnd,
      yogaEnd,
      karanaEnd,
    } = entry(day);
    const named = tithi && nakshatra && yoga && karana && vara >= 0 && vara <= 6;
    return !(
      named &&
      sunrise < sunset &&
      [tithiEnd, nakshatraEnd, yogaEnd, karanaEnd].every((end) => end > panchanga.sunrise(day))
    );
  });
  expect(faulty).toEqual([]);
});

test('at any moment the pack gives what the formulas give', () => {
  const part = (degrees, parts) => Math.floor((((degrees + 360) % 360) * parts) / 360) + 1;
  const formulas = {
    tithi: (t) => part(moonLongitude(t) - sunLongitude(t), 30),
    karana: (t) => part(moonLongitude(t) - sunLongitude(t), 60),
    nakshatra: (t) => part(moonLongitude(t), 27),
    yoga: (t) => part(moonLongitude(t) + sunLongitude(t), 27),
    moonSign: (t) => part(moonLongitude(t), 12),
    sunSign: (t) => part(sunLongitude(t), 12),
    jupiterSign: (t) => siderealSign('jupiter', t),
  };
  fc.assert(
    fc.property(anyMoment, (moment) => {
      for (const [series, formula] of Object.entries(formulas)) {
        const { number, start, end } = panchanga.at(series, moment);
        expect(start <= moment && moment < end).toBe(true);
        expect([formula(start + 90_000), formula(end - 90_000)]).toEqual([number, number]);
        expect(formula(end + 90_000)).not.toBe(number);
      }
    }),
    { seed: 2083, numRuns: 300 },
  );
});

test('a tithi that holds no sunrise is among those of the day in which it runs', () => {
  const day = calendar.dayOfIso('2083-01-09');
  const spans = panchanga.during('tithi', { start: panchanga.sunrise(day), end: panchanga.sunrise(day + 1) });
  expect(spans.map(({ number }) => number)).toEqual([5, 6, 7]);
  expect(spans[0].start).toBeLessThan(panchanga.sunrise(day));
});

test('it answers just past both ends of the calendar, and names the range further out', () => {
  for (const day of [calendar.firstDay - 1, calendar.lastDay + 1])
    expect(packClock(panchanga.sunrise(day)).day).toBe(day);
  for (const ask of [
    () => panchanga.sunset(calendar.lastDay + 40),
    () => panchanga.at('yoga', packInstant(calendar.firstDay - 40, 0)),
    () => entry(calendar.lastDay + 1),
  ])
    expect(ask).toThrow('The calendar covers');
});

describe('lunar months', () => {
  test('cover the calendar without a gap, and each whole year has every name once', () => {
    expect(months[0].start).toBeLessThanOrEqual(packInstant(calendar.firstDay, 0));
    expect(months.at(-1).end).toBeGreaterThanOrEqual(packInstant(calendar.lastDay + 1, 0));
    expect(months.filter((month, index) => index > 0 && month.start !== months[index - 1].end)).toEqual([]);
    for (const year of range(calendar.firstYear, calendar.lastYear)) {
      const names = panchanga
        .lunarMonths(year)
        .flatMap(({ number, adhik, kshaya }) => (adhik ? [] : range(number, number + kshaya)));
      expect(names).toEqual(range(1, 12));
    }
  });

  test('each hold thirty tithis, from new moon to new moon', () => {
    const broken = months.filter((month) => {
      const tithis = range(1, 30).map((tithi) => panchanga.tithiOf(month, tithi));
      return (
        tithis[29].end !== month.end ||
        tithis.some(
          ({ number, start }, index) =>
            number !== index + 1 || start !== (tithis[index - 1]?.end ?? month.start),
        )
      );
    });
    expect(broken).toEqual([]);
  });

  test('include Adhik Jyeshtha of 2083, and four kshaya months', () => {
    const adhik = (year) => panchanga.lunarMonths(year).filter((month) => month.adhik);
    expect(adhik(2083).map(({ number, start, end }) => [number, adOf(start), adOf(end)])).toEqual([
      [2, '2026-05-17', '2026-06-15'],
    ]);
    expect(months.filter(({ kshaya }) => kshaya).map(({ start }) => adOf(start))).toEqual([
      '1963-12-16',
      '1983-01-14',
      '2028-12-16',
      '2047-12-17',
    ]);
    expect(adhik(2085)).toHaveLength(2);
  });

  test.each([
    ['2083-07-04', 'Ashwin Shukla Dashami', 'आश्विन शुक्ल दशमी'],
    ['2083-07-23', 'Kartik Krishna Aunsi', 'कार्तिक कृष्ण औंसी'],
    ['2083-01-01', 'Vaishakha Krishna Dwadashi', 'वैशाख कृष्ण द्वादशी'],
    ['2083-01-31', 'Jyeshtha Krishna Dwadashi', 'ज्येष्ठ कृष्ण द्वादशी'],
    ['2083-03-01', 'Adhik Jyeshtha Krishna Aunsi', 'अधिक ज्येष्ठ कृष्ण औंसी'],
    ['2083-03-02', 'Jyeshtha Shukla Pratipada', 'ज्येष्ठ शुक्ल प्रतिपदा'],
  ])('%s is shown as %s', (date, en, ne) => {
    const { month, tithi } = lunarDateAt(panchanga, panchanga.sunrise(calendar.dayOfIso(date)));
    expect(lunarDateName(month, tithi)).toEqual({ en, ne });
  });

  test('a kshaya month is shown under both its names', () => {
    expect(lunarDateName({ number: 8, kshaya: true }, 5).en).toBe(
      'Kshaya Margashirsha–Poush Shukla Panchami',
    );
    expect(lunarDateName({ number: 8, kshaya: true }, 20).en).toBe('Kshaya Poush–Magh Krishna Panchami');
  });

  test('purnimanta and amanta convert both ways', () => {
    for (const month of range(1, 12))
      for (const tithi of range(1, 30))
        for (const adhik of [false, true])
          expect(toAmanta(toPurnimanta(month, tithi, adhik), tithi, adhik)).toBe(month);
    expect([toPurnimanta(12, 15), toPurnimanta(12, 16), toAmanta(1, 30)]).toEqual([12, 1, 12]);
  });
});

test('Rahu kaal and Abhijit divide the daylight', () => {
  const daylight = daylightOf(panchanga, calendar.dayOfIso('2083-09-23'));
  const shown = ({ start, end }) => [start, end].map((moment) => isoTime(packClock(moment).minute)).join('–');
  expect([daylight, rahuKaal(daylight, 4), rahuKaal(daylight, 0), abhijit(daylight)].map(shown)).toEqual([
    '06:57–17:23',
    '13:28–14:47',
    '16:05–17:23',
    '11:49–12:31',
  ]);
});

test('ritu and ayana follow the BS month', () => {
  expect(range(1, 12).map(rituOf)).toEqual([1, 2, 2, 3, 3, 4, 4, 5, 5, 6, 6, 1]);
  expect(range(1, 12).filter((month) => ayanaOf(month) === 'uttarayana')).toEqual([1, 2, 3, 10, 11, 12]);
});
