import { openPackFile, SOURCES } from '@/almanac/bundled';
import { festivalDates } from '@/almanac/festivals/dates';
import { overdueHolidays } from '@/almanac/festivals/overdue';
import { readFestivals } from '@/almanac/festivals/tables';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import { holidayRuns } from '@/core/almanac/festivals/holiday-runs';
import printed from '../fixtures/festivals/published.json';
import reported from '../fixtures/festivals/reported.json';

const almanac = openPackFile();
const { calendar, festivals, holidays } = almanac;
const day = (bsIso) => calendar.dayOfIso(bsIso);
const iso = (dayNumber) => isoDate(calendar.toBs(dayNumber));
const years = Array.from(
  { length: calendar.lastYear - calendar.firstYear + 1 },
  (_, at) => calendar.firstYear + at,
);
const everyDay = years.flatMap((year) => festivals.inYear(year));
const daysOf = (id) => everyDay.filter(({ festival }) => festival.id === id).map((each) => each.day);
const datesOf = (id, year) =>
  daysOf(id)
    .map(iso)
    .filter((date) => date.startsWith(year));
const gaps = (days) => days.slice(1).map((later, at) => later - days[at]);
const pairs = (table) =>
  Object.entries(table).flatMap(([id, dates]) => dates.split(' ').map((date) => [id, date]));

// The README beside the fixture lists the misses.
describe('the rules alone', () => {
  const context = { ...almanac, sources: SOURCES };
  const byRule = festivalDates(context, readFestivals(context), []);

  test.each([
    ['major', 0.98],
    ['other', 0.94],
    ['sorhaShraddha', 0.95],
  ])('find a share of the published %s dates of at least %d', (group, floor) => {
    const dates = pairs(printed[group]);
    const found = dates.filter(([id, date]) => byRule(id).includes(day(date)));
    expect(found.length / dates.length).toBeGreaterThanOrEqual(floor);
  });

  test.each(['gai-tihar', 'govardhan-puja', 'indra-jatra'])('give every reported day of %s', (id) => {
    expect(byRule(id).map(iso)).toEqual(expect.arrayContaining(reported[id].split(' ')));
  });
});

describe('the pack’s festivals', () => {
  const inPack = ([id, date]) => almanac.entry(day(date)).festivals.includes(id);

  // A patro printed the first date, and the press reported the festival on the second.
  const OVERRULED = [
    ['gaura-parva', '2075-06-01', '2075-05-18'],
    ['indra-jatra', '2075-06-07', '2075-06-08'],
    ['gai-tihar', '2081-07-16', '2081-07-17'],
  ];
  const standing = (table) =>
    pairs(table).filter(([id, date]) => !OVERRULED.some((row) => row[0] === id && row[1] === date));

  test.each(OVERRULED)('put %s not on %s but on %s', (id, _, kept) => {
    expect(datesOf(id, kept.slice(0, 4))).toEqual([kept]);
  });

  test('hold every reported date, but for three that a patro contradicts', () => {
    expect(pairs(reported).filter((pair) => !inPack(pair))).toEqual([
      ['dhanteras', '2080-07-25'],
      ['jitiya', '2080-06-19'],
      ['kukur-tihar', '2067-07-18'],
    ]);
  });

  test('keep the month’s Purnima in place when an eclipse moves Janai Purnima', () => {
    const inShrawan = ({ day }) => iso(day).startsWith('2074-04');
    const purnimas = everyDay.filter(({ festival }) => festival.series === 'purnima').filter(inShrawan);
    expect(purnimas.map((each) => iso(each.day))).toEqual(['2074-04-23']);
  });

  test('hold every other printed date, but for second dates and two misprints', () => {
    expect(
      [...standing(printed.major), ...standing(printed.sorhaShraddha)].filter((pair) => !inPack(pair)),
    ).toEqual([]);
    const others = standing(printed.other);
    const isSecond = ([id, date]) =>
      others.some((first) => first[0] === id && Math.abs(day(first[1]) - day(date)) <= 12 && inPack(first));
    const absent = others.filter((pair) => !inPack(pair));
    expect(absent.length / others.length).toBeLessThanOrEqual(0.02);
    expect(absent.filter((pair) => !isSecond(pair)).length).toBeLessThanOrEqual(2);
  });

  test('follow the latest patros where these have changed their rule, and keep older published dates', () => {
    expect([2083, 2084].flatMap((year) => datesOf('guriya', year))).toEqual(['2083-04-01', '2084-04-01']);
    expect(datesOf('guriya', 2077)).toEqual(datesOf('nag-panchami', 2077));
    expect([2080, 2083, 2084].flatMap((year) => datesOf('varaha-jayanti', year))).toEqual([
      '2080-06-01',
      '2083-04-30',
      '2084-04-20',
    ]);
    expect(almanac.entry(day('2084-04-20')).tithiNumber).toBe(3);
  });

  test('are over 150, named in both scripts, with two or three sentences for each major one', () => {
    expect(festivals.all().filter(({ vaishnavaOf }) => !vaishnavaOf).length).toBeGreaterThan(150);
    for (const { name, rank, about } of festivals.all()) {
      expect(name).toEqual({
        ne: expect.not.stringMatching(/[a-z]/i),
        en: expect.not.stringMatching(/[ऀ-ॿ]/),
      });
      if (rank !== 'major') continue;
      expect(about.en).toMatch(/^([^.]+\.){2,3}$/);
      expect(about.ne).toMatch(/^([^।]+।){2,3}$/);
    }
  });

  test('never skip or double a year', () => {
    const monthly = /^(adhik|padmini|parama|darsha|purnima)-|pradosh/;
    const yearly = festivals
      .all()
      .filter(({ id, dating, vaishnavaOf }) => dating !== 'announced' && !vaishnavaOf && !monthly.test(id));
    // These have been published up to a month from the rule's day.
    const slack = (id) =>
      ['guriya', 'varaha-jayanti', 'ganga-dashahara', 'gaura-parva', 'janai-purnima'].includes(id) ? 35 : 0;
    const isOdd = (id) => (gap) => gap < 350 - slack(id) || gap > 387 + slack(id);
    expect(yearly.filter(({ id }) => gaps(daysOf(id)).some(isOdd(id)))).toEqual([]);
    expect(yearly.filter(({ id }) => daysOf(id).at(-1) < calendar.lastDay - 387)).toEqual([]);
  });

  test.each([
    ['ekadashi', 13, 17],
    ['purnima', 28, 31],
    ['aunsi', 28, 31],
  ])('have every %s', (series, least, most) => {
    const days = new Set(
      everyDay.filter(({ festival }) => festival.series === series).map((each) => each.day),
    );
    expect(days.size).toBeGreaterThan(years.length * 12);
    expect(gaps([...days]).filter((gap) => gap < least || gap > most)).toEqual([]);
  });

  test.each([
    [['ghatasthapana', 'phulpati', 'maha-ashtami', 'maha-navami', 'vijaya-dashami', 'kojagrat-purnima'], 15],
    [['kag-tihar', 'kukur-tihar', 'laxmi-puja', 'gai-tihar', 'mha-puja', 'govardhan-puja', 'bhai-tika'], 5],
  ])('keep %j together and in order', (ids, longest) => {
    const columns = ids.map(daysOf);
    const broken = years.filter((_, at) => {
      const days = columns.map((column) => column[at]);
      return gaps(days).some((gap) => gap < 0) || days.at(-1) - days[0] > longest;
    });
    expect(broken).toEqual([]);
  });

  test('mark the lunar ones around the kshaya month of 2085 as unsettled', () => {
    const unsettled = (id) => festivals.next(id, day('2085-01-01')).unsettled ?? false;
    expect(['bhai-tika', 'chhath', 'yomari-punhi', 'swasthani-start'].map(unsettled)).not.toContain(false);
    expect(['vijaya-dashami', 'maghe-sankranti', 'christmas'].map(unsettled)).not.toContain(true);
  });

  test('can fall twice in a BS year or not at all', () => {
    expect(datesOf('ram-navami', 2081)).toEqual(['2081-01-05', '2081-12-24']);
    expect(datesOf('ram-navami', 2083)).toEqual([]);
  });

  test('wait out an adhik month, but for Ganga Dashahara and its own Ekadashis', () => {
    const inAdhik = (id) =>
      almanac.panchanga.lunarMonthAt(almanac.panchanga.sunrise(day(datesOf(id, 2083)[0]))).adhik;
    expect(['ganga-dashahara', 'padmini-ekadashi', 'parama-ekadashi'].map(inAdhik)).not.toContain(false);
    expect(['sithi-nakha', 'nirjala-ekadashi'].map(inAdhik)).not.toContain(true);
  });

  test('list a Vaishnava Ekadashi only where it differs', () => {
    expect(datesOf('yogini-ekadashi', 2083)).toEqual(['2083-03-26']);
    expect(datesOf('yogini-ekadashi-vaishnava', 2083)).toEqual(['2083-03-27']);
    expect(datesOf('mohini-ekadashi-vaishnava', 2083)).toEqual([]);
  });

  test('never guess an announced day', () => {
    expect(daysOf('eid-al-fitr').map(iso)).toEqual(['2080-01-09', '2080-12-29', '2081-12-18', '2082-12-07']);
  });

  test('put Easter on its Sunday, the formula’s two exceptions included', () => {
    expect(daysOf('easter').map((each) => isoDate(dayToAd(each)))).toEqual(
      expect.arrayContaining([
        '1943-04-25',
        '1954-04-18',
        '1981-04-19',
        '2008-03-23',
        '2025-04-20',
        '2027-03-28',
      ]),
    );
  });

  test('carry the announced sait, and put the highest rank first', () => {
    const [first] = festivals.on(day('2082-06-16'));
    expect(first).toMatchObject({
      festival: { id: 'vijaya-dashami' },
      sait: Date.parse('2025-10-02T11:53+05:45'),
    });
    expect(everyDay.filter(({ sait }) => sait).length).toBeGreaterThanOrEqual(30);
    expect(almanac.entry(day('2083-01-18')).festivals.slice(0, 2)).toEqual(['buddha-jayanti', 'ubhauli']);
  });
});

describe('the pack’s holidays', () => {
  test('are exactly those of the notices, each with its scope', () => {
    const gazetted = years
      .flatMap((year) => holidays.inYear(year))
      .filter(({ basis }) => basis === 'gazetted');
    expect(gazetted.map((each) => [each.scope.id, iso(each.day)]).sort()).toEqual(
      pairs(printed.holidays).sort(),
    );
    expect(gazetted.filter((each) => !almanac.entry(each.day).isHoliday)).toEqual([]);
  });

  test('put one that the notice left open on its reported day, or last without one', () => {
    expect(holidays.on(day('2082-02-24'))).toMatchObject([{ id: 'eid-al-adha', basis: 'reported' }]);
    expect(holidays.inYear(2083).slice(-2)).toMatchObject(
      Array(2).fill({ basis: 'undated', day: undefined }),
    );
  });

  test.each([
    ['2081-01-11', 'qatar-state-visit', 'national'],
    ['2081-08-03', 'national-mourning', 'national'],
    ['2082-06-01', 'national-mourning', 'national'],
    ['2082-06-19', 'heavy-rain', 'national'],
    ['2082-06-20', 'heavy-rain', 'national'],
    ['2082-12-07', 'eid-al-fitr', 'national'],
    ['2083-02-14', 'eid-al-adha', 'national'],
    ['2080-02-11', 'bhoto-jatra', 'kathmandu-valley'],
    ['2081-04-20', 'bhoto-jatra', 'kathmandu-valley'],
    ['2082-02-18', 'bhoto-jatra', 'kathmandu-valley'],
    ['2083-03-06', 'bhoto-jatra', 'kathmandu-valley'],
    ['2083-05-10', 'mohammad-jayanti', 'muslim'],
  ])('include %s, declared after the notice: %s', (date, id, scope) => {
    expect(holidays.on(day(date)).filter((each) => !each.scope.province)).toMatchObject([
      { id, scope: { id: scope }, basis: 'reported' },
    ]);
  });

  test('are overdue once their time has come without a date or a notice', () => {
    const overdueOn = (date) => overdueHolidays(almanac, day(date)).join('\n');
    expect(overdueOn('2083-11-20')).not.toMatch(/Eid|2084/);
    expect(overdueOn('2083-11-28')).toContain('Eid al-Fitr of 2083');
    expect(overdueOn('2084-01-01')).toContain('2084 has begun');
  });

  test('are only expected until the notice is out, and then make no day a holiday', () => {
    const expected = holidays.inYear(2084);
    expect(holidays.hasNotice(2084)).toBe(false);
    expect(new Set(expected.map(({ basis }) => basis))).toEqual(new Set(['expected']));
    expect(expected.filter((each) => each.day && almanac.entry(each.day).isHoliday)).toEqual([]);
    expect(expected.map(({ id }) => id)).not.toContain('election');
    expect(expected.find(({ id }) => id === 'eid-al-fitr').day).toBeUndefined();
    const dashain = holidayRuns(expected).find(({ id }) => id === 'dashain');
    expect([iso(dashain.day)]).toEqual(datesOf('phulpati', 2084));
    expect([iso(dashain.day + dashain.days - 3)]).toEqual(datesOf('vijaya-dashami', 2084));
  });

  test('are not made up for years before the first notice', () => {
    expect(holidays.inYear(2079)).toEqual([]);
  });

  test.each([
    ['2079-01-25', false],
    ['2079-02-01', true],
    ['2079-02-29', true],
    ['2079-03-05', false],
    ['2082-12-22', false],
    ['2082-12-29', true],
  ])('know whether Sunday %s was a day off', (sunday, off) => {
    expect([-1, 0, 1].map((step) => holidays.isWeeklyDayOff(day(sunday) + step))).toEqual([true, off, false]);
  });
});

test('Chhath 2070 is on its published day, and Kharna on the day before', () => {
  expect(datesOf('chhath', '2070')).toEqual(['2070-07-22']);
  expect(datesOf('chhath-kharna', '2070')).toEqual(['2070-07-21']);
});
