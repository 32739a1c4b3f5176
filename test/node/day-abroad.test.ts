import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { DAY_MS } from '@/core/dates/types';
import { instantAt, isUsableZone, NEPAL_ZONE } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { festivalSearchAt } from '@/core/day/festival-search';
import { differingFestivals, nextKept } from '@/core/day/kept';
import { nextSeason, seasonsInMonth } from '@/core/day/seasons';
import { timelineOf } from '@/core/day/timeline';
import { WORLD_CITIES } from '@/core/places/world';
import { dayMessage } from '@/lib/day/message';
import { morningFestivalLines, otherDayLine } from '@/lib/day/words/both-days';
import { runningTithiLine } from '@/lib/day/words/running';
import { saitLines } from '@/lib/day/words/saits';
import { createFormatter } from '@/lib/i18n/formatter';
import { csvFile, icsFile } from '@/lib/print/files';
import { festivalsOf } from '@/lib/print/lists';
import { createPrintContext } from '@/lib/print/page';
import { wallCalendar } from '@/lib/print/wall-calendar';
import { yearSheet } from '@/lib/print/year-sheet';
import { morningNotice } from '@/lib/reminders/notices';

const almanac = openPackFile();
const { calendar } = almanac;
const dayOf = (ad) => Date.parse(ad) / DAY_MS;

function userIn(name, language = 'en') {
  const city = WORLD_CITIES.find((each) => each.name.en === name);
  const context = { almanac, city };
  const numerals = language === 'ne' ? 'devanagari' : 'latin';
  const f = createFormatter({ language, numerals, zone: city.zone, calendar });
  return { context, f, on: (ad) => dayAt(context, dayOf(ad)) };
}

describe('a festival with two days', () => {
  const { context, f, on } = userIn('New York');

  test.each(['2027-10-09', '2027-10-10'])('is shared with both from %s', (date) => {
    expect(dayMessage(on(date), f)).toContain('Vijaya Dashami: Sat 9 Oct in New York, Sun 10 Oct in Nepal');
  });

  test('is in the morning’s notification, and one with a single day has only its name', () => {
    const { body } = morningNotice({ at: 0, day: dayOf('2027-10-09') }, context, f);
    expect(body).toContain('Vijaya Dashami: today in New York, tomorrow in Nepal');
    expect(morningFestivalLines(on('2027-10-06'), f)).toEqual(['Phulpati']);
    expect(morningFestivalLines(on('2027-10-09'), userIn('New York', 'ne').f)).toContain(
      'विजया दशमी: न्युयोर्कमा आज, नेपालमा भोलि',
    );
  });

  test('is printed and exported with both', () => {
    const print = createPrintContext(context, f);
    for (const { html } of [wallCalendar(print, calendar.month(2084, 6)), yearSheet(print, 2084)])
      expect(html).toMatch(/In New York: [^<]*Vijaya Dashami 22 Ashwin/);
    const list = festivalsOf(print, 2084, false);
    const csv = csvFile(print, list).content;
    expect(csv).toMatch(/2027-10-09,Saturday,Vijaya Dashami \(New York\),.*In Nepal: Sun 10 Oct/);
    expect(csv).toMatch(/2027-10-10,Sunday,Vijaya Dashami,.*In New York: Sat 9 Oct/);
    expect(icsFile(print, list, 0).content.match(/SUMMARY:Vijaya Dashami.*/g)).toEqual([
      'SUMMARY:Vijaya Dashami (New York)',
      'SUMMARY:Vijaya Dashami · Nepal',
    ]);
  });

  test('is not over until the later of them', () => {
    const sydney = userIn('Sydney').context;
    const later = almanac.festivals
      .inYear(2084)
      .flatMap(({ day }) => differingFestivals(dayAt(sydney, day)))
      .find(({ day, cityDay, festival }) => cityDay > day && festival.rank === 'major');
    expect(nextKept(sydney, later.festival.id, later.cityDay)).toEqual(later);
    expect(festivalSearchAt(sydney, later.cityDay)(later.festival.name.en)[0].next).toEqual(later);
    expect(nextKept(sydney, later.festival.id, later.cityDay + 1).day).toBeGreaterThan(later.day + 300);
  });

  test('has both in its season', () => {
    const dashain = almanac.seasons.find(({ id }) => id === 'dashain');
    expect(
      nextSeason(context, dashain, dayOf('2027-01-09')).days.map((day) => otherDayLine(context, day, f)),
    ).toEqual([
      'In New York: Thu 30 Sep',
      undefined,
      undefined,
      'In New York: Fri 8 Oct',
      'In New York: Sat 9 Oct',
      undefined,
    ]);
    const inKartik = seasonsInMonth(context, { year: 2083, month: 7 });
    expect(inKartik.map(({ season }) => season.id)).toEqual(['dashain', 'tihar', 'chhath']);
  });
});

test('a polar city is told why it keeps Nepal’s day', () => {
  const { context, f } = userIn('Tromsø');
  const { day } = nextKept(context, 'yomari-punhi', dayOf('2027-04-14'));
  expect(dayMessage(dayAt(context, day), f)).toMatch(/in Tromsø .* Nepal’s day is kept/);
});

test.each([
  ['Pokhara', '2025-09-01', ['Sait 11:53 am, Nepal time']],
  ['Pokhara', '2027-01-09', ['Sait not yet announced']],
  ['Sydney', '2025-09-01', ['Nepal’s sait: 11:53 am, Nepal time', 'Sydney’s sait: not yet announced']],
  [
    'New York',
    '2022-09-01',
    ['New York’s sait: Tue 4 Oct, 11:11 am, New York time', 'Nepal’s sait: Wed 5 Oct, 11:51 am, Nepal time'],
  ],
])('the tika’s saits in %s, as of %s', (name, date, lines) => {
  const { context, f } = userIn(name);
  expect(saitLines(context, nextKept(context, 'vijaya-dashami', dayOf(date)), f, dayOf(date))).toEqual(lines);
});

test('the running tithi is named only while it is not the day’s own', () => {
  const { f, on } = userIn('New York');
  const day = on('2027-10-09');
  const { tithiEnd } = almanac.entry(day.number);
  expect(runningTithiLine(day, tithiEnd - 1, f)).toBeUndefined();
  expect(runningTithiLine(day, tithiEnd, f)).toMatch(/^Now Dashami, until .*1:29 am/);

  const sydney = userIn('Sydney');
  const at = (time) =>
    runningTithiLine(sydney.on('2027-01-09'), Date.parse(`2027-01-09T${time}+11:00`), sydney.f);
  expect([at('08:00'), at('09:00')]).toEqual(['Now Pratipada, until 8:46 am', undefined]);
});

test('today’s timeline holds now, and day and night fill it in turn, anywhere and on any clock', () => {
  const anyCity = fc.constantFrom(undefined, ...WORLD_CITIES.filter(({ zone }) => isUsableZone(zone)));
  const anyDay = fc.integer({ min: dayOf('2027-01-01'), max: calendar.lastDay });
  const named = (name) => userIn(name).context.city;
  const examples = [
    [named('New York'), dayOf('2027-11-07'), 90, true],
    [named('Tromsø'), dayOf('2027-05-19'), 1439, true],
    [named('Tromsø'), dayOf('2027-12-22'), 0, true],
    [undefined, calendar.lastDay, 1439, true],
  ];
  fc.assert(
    fc.property(anyCity, anyDay, fc.nat(1439), fc.boolean(), (city, day, minute, ownClock) => {
      const zone = (ownClock && city?.zone) || NEPAL_ZONE;
      const now = instantAt({ day, minute }, zone);
      const { start, end, light, ...timeline } = timelineOf(dayAt({ almanac, city }, day), zone, now);
      expect(timeline.now).toBe(now);
      expect([...light.map((part) => part.start), end]).toEqual([start, ...light.map((part) => part.end)]);
      expect(light.filter((part, at) => part.isDay === light[at - 1]?.isDay)).toEqual([]);
    }),
    { seed: 2083, numRuns: 500, examples },
  );
});

test('a city’s timeline starts at its own sunrise', () => {
  const { f, on } = userIn('New York');
  const { light } = timelineOf(on('2027-10-09'), f.zone, Date.parse('2027-10-09T12:00-04:00'));
  expect(light.map(({ start, isDay }) => [f.time(start), isDay])).toEqual([
    ['7:02 am', true],
    ['6:24 pm', false],
  ]);
});
