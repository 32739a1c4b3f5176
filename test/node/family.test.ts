import fc from 'fast-check';
import { chart } from '@/almanac/commands/chart';
import { isoDate } from '@/core/dates/iso';
import { packClock } from '@/core/dates/zone';
import { birthOf } from '@/core/family/birth';
import { birthTithis, changesOnDay } from '@/core/family/birth-panchanga';
import { birthChart, modernSky } from '@/core/family/chart';
import { antardashasOf, dashasOf, YEAR_MS } from '@/core/family/dashas';
import { kootaPoints } from '@/core/family/kootas';
import { mangalikOf } from '@/core/family/mangalik';
import { comparableStars, matchOf } from '@/core/family/match';
import { birthMoon } from '@/core/family/moon';
import { oldAgeRites } from '@/core/family/rites';
import { saturnPassages } from '@/core/family/saturn';
import { starOf } from '@/core/family/star';
import { readName } from '@/core/family/syllables';
import { nadiOf } from '@/core/family/traits';
import { degreesPast } from '@/core/sky/grahas';
import chintamani from '../fixtures/family/chintamani.json';
import programs from '../fixtures/family/programs.json';
import { almanac, cityNamed, minutesApart } from '../support/patro';

const ASHA = { adDate: '1996-03-14', time: '10:35' };
const adOf = (day) => new Date(day * 86_400_000).toISOString().slice(0, 10);
const { firstDay, lastDay } = almanac.calendar;

function printed(...args) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  try {
    chart(args);
    return JSON.parse(log.mock.calls[0][0]);
  } finally {
    log.mockRestore();
  }
}

describe('almanac chart', () => {
  test('with --modern, every degree of 288 births is within 1′ of the Swiss Ephemeris', () => {
    const errors = programs.charts.flatMap(([moment, north, east, degrees]) => {
      const ours = Object.values(printed(moment, `--place=${north},${east}`, '--modern'));
      return [...degrees, degrees[8] + 180].map((each, index) => Math.abs(degreesPast(each, ours[index])));
    });
    expect(errors).toHaveLength(2880);
    expect(Math.max(...errors) * 3600).toBeLessThan(60);
  });

  test('the same planets are retrograde', () => {
    for (const [moment, latitude, longitude, , retrograde] of programs.charts) {
      const { grahas } = birthChart(Date.parse(moment), { latitude, longitude }, { sun: 0, moon: 0 });
      expect(grahas.flatMap((each) => (each.retrograde ? each.graha : [])).join(' ')).toBe(retrograde);
    }
  });

  test('the patro’s Sun and Moon are the default, however the moment is written', () => {
    const degrees = printed('1996-03-14T04:50Z', '--place=27.72,85.32');
    expect(Object.keys(degrees).join(' ')).toBe('lagna sun moon mars mercury jupiter venus saturn rahu ketu');
    expect(degrees.moon).toBeCloseTo(261, 1);
    expect(printed('१९९६-०३-१४ १०:३५:००+०५:४५', '--place=२७.७२, ८५.३२')).toEqual(degrees);
  });

  test.each([
    ['1996-03-14T04:50', '27,85', /offset/],
    ['1996-02-30T04:50Z', '27,85', /not an AD date/],
    ['1900-03-14T04:50Z', '27,85', /./],
    ['1996-03-14T04:50Z', '27', /north and east/],
    ['1996-03-14T04:50Z', '69.65,18.96', /polar/],
  ])('refuses %s at %s', (moment, place, message) => {
    expect(() => printed(moment, `--place=${place}`)).toThrow(message);
  });
});

describe('dashas', () => {
  test('all 176 of PyJHora’s dates are met within two minutes', () => {
    const gaps = programs.vimshottari.flatMap(([born, moon, firstLord, antarLord, starts]) => {
      const periods = dashasOf('vimshottari', Date.parse(born), moon);
      const antar = antardashasOf('vimshottari', periods[2])[4];
      expect([periods[0].lord, antar.lord]).toEqual([firstLord, antarLord]);
      return [periods[1], periods[2], antar, periods[8]].map(({ start }, index) =>
        minutesApart(start, Date.parse(starts[index])),
      );
    });
    expect(gaps).toHaveLength(176);
    expect(Math.max(...gaps)).toBeLessThan(2);
  });

  const first = (system, nakshatra, share) => {
    const [{ lord, start, end }] = dashasOf(system, 0, ((nakshatra - 1 + share) * 40) / 3);
    return [lord, Number(((end - start) / YEAR_MS).toFixed(2)), Math.floor((-start / YEAR_MS) * 12)];
  };

  test('the books’ worked examples: lord, years, and months spent before birth', () => {
    expect(first('vimshottari', 2, (24 * 60 + 20) / (63 * 60 + 25))).toEqual(['venus', 20, 7 * 12 + 8]);
    expect(first('yogini', 3, (16 * 60 + 39) / (58 * 60 + 44)).slice(0, 2)).toEqual(['ulka', 6]);
    expect(first('yogini', 13, 0.5).slice(0, 2)).toEqual(['sankata', 8]);
  });

  test('Tribhagi takes two thirds of each period', () => {
    expect(first('tribhagi', 2, 0.51)).toEqual(['venus', 13.33, 81]);
  });
});

describe('guna milan', () => {
  test('six kootas agree with other programs, but for two known pairs of 260', () => {
    const kootas = ['varna', 'tara', 'yoni', 'maitri', 'bhakuta', 'nadi'];
    const differing = programs.kootas.flatMap(([groom, bride, points]) =>
      kootas
        .filter((koota, index) => kootaPoints(groom, bride)[koota] !== points[index])
        .map((koota) => `${koota} of ${Math.floor(groom / 9) + 1} and ${Math.floor(bride / 9) + 1}`),
    );
    expect([programs.kootas.length, differing]).toEqual([
      260,
      ['bhakuta of 4 and 11', 'bhakuta of 4 and 11'],
    ]);
  });

  const at = (nakshatra, pada) => starOf(almanac, { nakshatra, pada });

  test('gana and vashya follow Nepal’s almanacs', () => {
    expect([kootaPoints(0, 4).gana, kootaPoints(4, 0).gana, kootaPoints(8, 0).gana]).toEqual([6, 5, 1]);
    expect([63, 0, 45].map((bride) => kootaPoints(18, bride).vashya)).toEqual([1, 0.5, 2]);
  });

  test('an exception is noted and restores no points; a doubt gives a range', () => {
    expect(matchOf(at(1, 1), at(1, 2))).toMatchObject({ total: { least: 28, most: 28 }, eased: ['nadi'] });
    expect(matchOf(at(1, 1), at(1, 1)).eased).toEqual([]);
    expect(matchOf(at(1, 1), starOf(almanac, { rashi: 1 })).rows[7].points).toEqual({ least: 0, most: 8 });
  });

  test('a birth is never matched with a name', () => {
    const partner = (person) => ({ person, star: starOf(almanac, person) });
    const named = partner({ nwaranName: 'राम' });
    expect(comparableStars(almanac, named, partner({ birth: ASHA }))).toBeUndefined();
    expect(comparableStars(almanac, named, partner({ birth: ASHA, nwaranName: 'सीता' }))).toMatchObject({
      by: 'name',
      bride: { nakshatra: 24 },
    });
  });
});

describe('nwaran names', () => {
  test('each of the Chintamani’s 108 syllables reads back to its own quarter', () => {
    chintamani.nakshatras.forEach(([syllables, nadi], index) => {
      const quarters = syllables.split(' ').flatMap((each) => readName(each)[0].quarters);
      expect([quarters, nadiOf(index + 1)]).toEqual([[0, 1, 2, 3].map((pada) => index * 4 + pada), nadi]);
    });
  });

  test.each(
    Object.entries({
      ...{ प्रेम: 'पे', बिनोद: 'वि', श्याम: 'सा', ऋषि: 'इ', कृष्ण: 'कि', गौरी: 'गो', धीरज: 'धा', ज्ञानु: 'जा' },
      ...{ ' prem ': 'पे', Deepak: 'दि डि', Tek: 'ते टे', Chhabi: 'छ', Rishi: 'रि इ', Om: 'ओ', Ṭek: 'टे' },
      ...{ '': '', '12': '', 李: '' },
    }),
  )('"%s" starts with "%s"', (name, syllables) => {
    expect(
      readName(name)
        .map(({ syllable }) => syllable.ne)
        .join(' '),
    ).toBe(syllables);
  });

  test('a name of Abhijit gives Makara, and leaves the nakshatra open', () => {
    expect(starOf(almanac, { nwaranName: 'खड्ग' })).toMatchObject({ rashi: 10, nakshatras: [21, 22] });
  });
});

describe('a birth', () => {
  test('whatever its time and place, it is among the candidates of its day, on the right side of each change', () => {
    const place = fc.constantFrom(undefined, cityNamed('New York'), cityNamed('Sydney'));
    const day = fc.integer({ min: firstDay, max: lastDay });
    fc.assert(
      fc.property(day, fc.nat(1439), place, (day, minute, place) => {
        const dated = { adDate: adOf(day), place };
        const timed = { ...dated, time: new Date(minute * 60_000).toISOString().slice(11, 16) };
        const [open, exact] = [dated, timed].map((birth) => starOf(almanac, { birth }));
        const [allDay, birth] = [dated, timed].map((each) => birthOf(almanac, each));
        const changes = changesOnDay(almanac.panchanga, allDay);
        const passed = (series) => changes[series].filter((at) => at <= birth.at).length;
        expect(open.rashis[passed('rashi')]).toBe(exact.rashi);
        expect(open.nakshatras[passed('nakshatra')]).toBe(exact.nakshatra);
        expect(birthTithis(almanac.panchanga, allDay)[passed('tithi')].key).toBe(
          birthTithis(almanac.panchanga, birth)[0].key,
        );
      }),
      {
        seed: 2083,
        examples: [
          [firstDay, 0, cityNamed('Sydney')],
          [lastDay, 1439, cityNamed('New York')],
        ],
      },
    );
  });

  test('before 1986 Nepal’s clocks kept +05:30', () => {
    expect(birthOf(almanac, { adDate: '1980-01-01', time: '05:30' }).at).toBe(Date.UTC(1980, 0, 1));
  });

  test('round a new moon, the modern tithi takes its own month', () => {
    for (const { start } of almanac.panchanga.lunarMonths(2081))
      for (const at of [start - 60_000, start + 60_000]) {
        const [{ tithi, month }] = birthTithis(almanac.panchanga, { at, modern: modernSky(at) });
        expect(minutesApart(tithi === 1 ? month.start : month.end, start)).toBeLessThan(2);
      }
  });

  test('the china outranks the calculation, and moves the Moon only if it is near', () => {
    const moonWith = (china) => {
      const star = starOf(almanac, { birth: ASHA, ...china });
      return { ...star, ...birthMoon(almanac, birthOf(almanac, ASHA), star) };
    };
    expect(moonWith({})).toMatchObject({ rashi: 9, nakshatra: 20, pada: 3 });
    expect(moonWith({ nakshatra: 21 })).toMatchObject({ nakshatra: 21, china: 'near' });
    expect(moonWith({ rashi: 2 })).toMatchObject({ rashi: 2, china: 'far' });
  });
});

test('Vrisha’s Sade Sati lists both of Saturn’s entries into Mesha', () => {
  const [{ kind, stays }] = saturnPassages(almanac.planets, 2, Date.UTC(2027, 0));
  const dates = [stays[0].start, stays[0].end, stays[1].start].map((at) => adOf(packClock(at).day));
  expect([kind, ...dates]).toEqual(['sadeSati', '2027-06-03', '2027-10-20', '2028-02-23']);
  expect(stays.at(-1).sign).toBe(3);
});

test('Mars in the seventh house is Mangalik, and Jupiter’s aspect lifts it', () => {
  const signs = { lagna: 1, mars: 7, jupiter: 3, saturn: 2, rahu: 3, moon: 2, venus: 5 };
  expect(mangalikOf({ signs })).toEqual({ house: 7, present: true, liftedBy: ['jupiter'] });
  expect(mangalikOf({ signs: { ...signs, mars: 11 } })).toEqual({ house: 11, present: false, liftedBy: [] });
});

test('the first janku comes at 77 years, 7 months and 7 days, and chaurasi at 83', () => {
  const { calendar } = almanac;
  const rites = oldAgeRites(calendar, calendar.dayOfIso('2006-03-10'));
  expect(rites.slice(0, 2).map(({ day }) => isoDate(calendar.toBs(day)))).toEqual([
    '2083-10-17',
    '2089-03-10',
  ]);
  expect(oldAgeRites(calendar, calendar.dayOfIso('2050-01-01'))).toHaveLength(1);
});
