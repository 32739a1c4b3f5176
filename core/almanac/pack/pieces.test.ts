import { readFileSync } from 'node:fs';
import { BUNDLED_PACK, BUNDLED_PIECES } from '@/almanac/bundled';
import { packInstant } from '../../dates/zone';
import { openPack } from './open';
import { completePack } from './pieces';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** A question for each kind of column. */
function questionsOf(almanac, year) {
  const { firstDay, lastDay } = almanac.calendar.year(year);
  const span = { start: packInstant(firstDay, 0), end: packInstant(lastDay, 0) };
  return [
    () => almanac.entry(firstDay + 100),
    () => almanac.panchanga.lunarMonths(year),
    () => almanac.panchanga.during('sunSign', span),
    () => almanac.panchanga.at('moonSign', span.start),
    () => almanac.festivals.next('teej', firstDay),
    () => almanac.holidays.inYear(year).map(({ id, day }) => [id, day]),
    () => almanac.muhurats.published(year, 'bibaha').length,
    () => almanac.muhurats.possible(year, 'bibaha').length,
    () => almanac.eclipses.during(span),
    () => almanac.planets.ingresses('mars', span),
    () => almanac.planets.ingresses('jupiter', span),
    () => almanac.planets.asta('venus', firstDay),
  ];
}

const NOT_YET = 'This year of the calendar has not been downloaded yet.';

function answersOf(almanac) {
  const { firstYear, lastYear } = almanac.calendar;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => firstYear + index)
    .flatMap((year) => questionsOf(almanac, year))
    .map((ask) => {
      try {
        return JSON.stringify(ask());
      } catch (error) {
        return error.message;
      }
    });
}

test('the two pieces make the pack', () => {
  const { nearDays: _, ...head } = read(BUNDLED_PIECES.head);
  completePack(head, read(BUNDLED_PIECES.rest));
  expect(JSON.stringify(head) === JSON.stringify(read(BUNDLED_PACK))).toBe(true);
});

test.each([
  ['alone', (bundled) => openPack(bundled)],
  ['under a download', (bundled) => openPack(read('test/fixtures/stored/pack-v1.json'), bundled)],
  [
    'under a download with fewer eclipses',
    (bundled) => {
      const pack = { ...read('test/fixtures/stored/pack-v1.json'), eclipses: read(BUNDLED_PACK).eclipses };
      pack.eclipses.world.blocks = pack.eclipses.world.blocks.split(' ').slice(0, 20).join(' ');
      return openPack(pack, bundled);
    },
  ],
])(
  'the head %s answers rightly or refuses, and the same almanac answers all once the rest is in',
  (_, open) => {
    const right = answersOf(open(read(BUNDLED_PACK)));
    const head = read(BUNDLED_PIECES.head);
    const almanac = open(head);

    const early = answersOf(almanac);
    expect(early).toContain(NOT_YET);
    expect(early.filter((answer, index) => answer !== NOT_YET && answer !== right[index])).toEqual([]);

    completePack(head, read(BUNDLED_PIECES.rest));
    expect(answersOf(almanac)).toEqual(right);
  },
);
