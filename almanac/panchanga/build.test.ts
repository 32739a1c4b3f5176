import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SearchMoonPhase } from 'astronomy-engine';
import { isoDate, isoTime } from '@/core/dates/iso';
import { packClock, packInstant } from '@/core/dates/zone';
import { checkYears } from '@/core/almanac/pack/check-years';
import { openBase } from '@/core/almanac/pack/base';
import { SOURCES } from '../bundled';
import { readYears } from '../years';
import { buildYears } from './build';

const folder = mkdtempSync(join(tmpdir(), 'almanac-sources-'));
afterAll(() => rmSync(folder, { recursive: true }));

const YEARS = readFileSync(join(SOURCES, 'years.csv'), 'utf8')
  .match(/^(year|208[2-4]),.*\n/gm)
  .join('');

/** Builds, checks and opens BS 2082–2084, with some tables replaced. */
function build(tables = {}) {
  const all = {
    years: YEARS,
    approvals: 'year,authority,reference,date',
    overrides: 'date',
    'lunar-months': 'purnima,month,kind',
    ...tables,
  };
  for (const [name, text] of Object.entries(all)) writeFileSync(join(folder, `${name}.csv`), text);
  const { calendar, years } = readYears(folder);
  const stored = buildYears(folder, calendar, years);
  checkYears(stored, calendar);
  return { stored, ...openBase({ adStart: '2025-04-14', years: stored }) };
}

const plain = build();
const { calendar } = plain;
const nepal = (time) => Date.parse(`${time}+05:45`);
const atSunrise = ({ panchanga }, series, date) =>
  panchanga.at(series, panchanga.sunrise(calendar.dayOfIso(date)));

describe('overrides', () => {
  test('put every kind of printed value in place, and touch no other year', () => {
    const built = build({
      overrides: [
        'date,sunrise,sunset,tithi,tithi_end,nakshatra,nakshatra_end,yoga,yoga_end,karana,karana_end,moon_sign,moon_sign_end,sun_sign,sun_sign_end,jupiter_sign,jupiter_sign_end,note',
        '2083-09-23,06:58,17:22,30,01:25,20,33:12,Dhruva,15:00,chatushpada,12:20,,,,,,,page 40',
        '2083-09-24,,,,,,,,,,,धनु,15:50',
        '2083-10-01,,,,,,,,,,,,,9,07:30',
        '2083-02-20,,,,,,,,,,,,,,,Mithuna,12:00',
      ].join('\n'),
    });
    const day = calendar.dayOfIso('2083-09-23');
    expect([built.panchanga.sunrise(day), built.panchanga.sunset(day)]).toEqual([
      nepal('2027-01-07T06:58'),
      nepal('2027-01-07T17:22'),
    ]);
    const ends = {
      tithi: '01-08T01:25',
      nakshatra: '01-08T09:12',
      yoga: '01-07T15:00',
      karana: '01-07T12:20',
      moonSign: '01-08T15:50',
      sunSign: '01-15T07:30',
    };
    for (const [series, end] of Object.entries(ends))
      expect(atSunrise(built, series, '2083-09-23').end).toBe(nepal(`2027-${end}`));
    expect(atSunrise(built, 'jupiterSign', '2083-03-01').start).toBe(nepal('2026-06-03T12:00'));
    expect(built.panchanga.lunarMonthAt(nepal('2027-01-07T12:00')).end).toBe(nepal('2027-01-08T01:25'));
    expect(built.stored[2]).toEqual(plain.stored[2]);
  });

  test('can change which tithi holds at sunrise', () => {
    expect(atSunrise(plain, 'tithi', '2083-05-09').number).toBe(12);
    expect(
      atSunrise(
        build({ overrides: 'date,tithi,tithi_end\n2083-05-08,12,29:30\n2083-05-09,13,' }),
        'tithi',
        '2083-05-09',
      ).number,
    ).toBe(13);
  });

  test("can replace a whole year's times", () => {
    const { firstDay, lastDay } = calendar.year(2083);
    const year = { start: plain.panchanga.sunrise(firstDay), end: plain.panchanga.sunrise(lastDay) };
    const later = plain.panchanga
      .during('tithi', year)
      .map(({ number, end }) => ({ number, end: end + 150 * 60_000 }));
    const rows = later.map(({ number, end }) => {
      const day = packClock(end).day - (end < plain.panchanga.sunrise(packClock(end).day) ? 1 : 0);
      return `${isoDate(calendar.toBs(day))},${number},${isoTime((end - packInstant(day, 0)) / 60_000)}`;
    });
    const { panchanga } = build({ overrides: ['date,tithi,tithi_end', ...rows].join('\n') });
    expect(later.map(({ end }) => panchanga.at('tithi', end - 1))).toMatchObject(later);
  });

  test('read the same as a spreadsheet saves them', () => {
    const saved = '\ufeffPoush proofs;;\r\n\r\nTithi End; Date ;TITHI\r\n1:25:00 AM;२०८३/९/२३;औंसी\r\n;;\r\n';
    expect(build({ overrides: saved }).stored).toEqual(
      build({ overrides: 'date,tithi,tithi_end\n2083-09-23,30,25:25' }).stored,
    );
  });

  test.each([
    [
      'date,tithi,tithi_end\n\n2083-09-31,30,01:25',
      'line 3: date is "2083-09-31". BS 2083-09-31 does not exist',
    ],
    [
      'date,tithi,tithi_end\n2083-09-23,31,01:25',
      'line 2: tithi is "31". Expected a whole number from 1 to 30.',
    ],
    ['date,tithi,tithi_end\n2083-09-23,30,late', 'line 2: tithi_end is "late". Expected a time'],
    ['date,tithi,tithi_end\n2083-09-23,,01:25', 'line 2: tithi_end needs the tithi'],
    [
      'date,tithi,tithi_end\n2083-09-24,30,01:25',
      'line 2: tithi_end reads as 01:25 on 2083-09-25, too far from the calculated 01:21 on 2083-09-24.',
    ],
    ['date,tithi\n2083-09-23,29', 'line 2: The tithi at sunrise is 30 (Aunsi).'],
    ['date,tithi,tithi_ends\n2083-09-23,30,01:25', 'line 1: There is no column "tithi_ends".'],
    [
      'date,tithi,tithi_end\n2083-09-23,30,01:25\n2083-09-23,30,01:26',
      'line 3: tithi_end is the same moment as tithi_end on line 2',
    ],
    [
      'date,tithi,tithi_end,karana,karana_end\n2083-09-23,30,18:00,59,19:00',
      'line 2: tithi_end leaves no time for the karana',
    ],
    ['date,sunset\n2083-09-23,5:22', 'line 2: sunset is over half an hour from the calculated 17:23'],
  ])('%j is refused', (overrides, message) => {
    expect(() => build({ overrides })).toThrow(`overrides.csv, ${message}`);
  });
});

describe('a ruling on lunar months', () => {
  test('can move an adhik month', () => {
    const { panchanga } = build({
      'lunar-months': 'purnima,month,kind\n2083-02-17,Jyeshtha,regular\n2083-03-15,आषाढ,Adhik',
    });
    expect(
      panchanga
        .lunarMonths(2083)
        .slice(0, 4)
        .map(({ number, adhik }) => `${number}${adhik ? 'a' : ''}`),
    ).toEqual(['1', '2', '3a', '3']);
  });

  test('is refused if it leaves the months out of turn', () => {
    expect(() => build({ 'lunar-months': 'purnima,month,kind\n2083-02-17,2,regular' })).toThrow(
      'lunar-months.csv, line 2: Jyeshtha cannot be followed by Jyeshtha.',
    );
  });
});

describe('the table of years', () => {
  test('changes one year to modern positions, and its neighbours keep the old method', () => {
    const built = build({ years: YEARS.replace(/^(2083,.*)surya-siddhanta/m, '$1Modern') });
    const newMoon = SearchMoonPhase(0, new Date('2027-01-01'), 30).date.getTime();
    expect(built.status(2083).method).toBe('modern');
    expect(Math.abs(atSunrise(built, 'tithi', '2083-09-23').end - newMoon)).toBeLessThan(90_000);
    expect(Math.abs(atSunrise(plain, 'tithi', '2083-09-23').end - newMoon)).toBeGreaterThan(30 * 60_000);
    for (const date of ['2082-12-27', '2084-01-04'])
      expect(atSunrise(built, 'tithi', date)).toEqual(atSunrise(plain, 'tithi', date));
  });

  test('carries an approval for its year alone', () => {
    const { status } = build({
      approvals: 'year,authority,reference,date\n२०८३,The committee,"082/83, no. 7",5 Magh 2082',
    });
    expect(status(2083).approval).toEqual({
      authority: 'The committee',
      reference: '082/83, no. 7',
      date: '2082-10-05',
    });
    expect(status(2082).approval).toBeUndefined();
  });

  test.each([
    [
      '2082,2025-04-14,31',
      '2082,2025-04-14,33',
      'line 2: baisakh is "33". Expected a whole number from 29 to 32.',
    ],
    [
      '2083,2026-04-14',
      '2083,2026-04-15',
      'line 3: starts_ad is 2026-04-15, but the months of 2082 lead to 2026-04-14.',
    ],
    ['2083,2026-04-14', '2083,2026-04-31', 'line 3: starts_ad is "2026-04-31". Expected a day that exists.'],
    ['2083,2026-04-14,31,31', '2083,2026-04-14,29,29', 'line 3: '],
    ['2084,', '2085,', 'line 4: Expected the year 2084'],
    ['2084,', '2083,', 'line 4: The year 2083 is already on line 3.'],
    ['checked', '', 'line 2: panchanga_status is empty.'],
  ])('with %s as %s is refused', (right, wrong, message) => {
    expect(() => build({ years: YEARS.replace(right, wrong) })).toThrow(`years.csv, ${message}`);
  });
});
