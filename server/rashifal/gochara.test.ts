import { GRAHAS } from '@/core/sky/grahas';
import { siderealSign } from '@/core/sky/planets';
import { BUNDLED_ALMANAC } from './almanac';
import { chartsOn, transitOf } from './gochara';

const { calendar, panchanga } = BUNDLED_ALMANAC;

test.each([1970, 2026, 2060, 2083, 2100])("skipping days misses no planet's change of sign in %i", (year) => {
  const { firstDay, lastDay } = calendar.year(year);
  const days = Array.from({ length: lastDay + 1 - firstDay }, (_, index) => firstDay + index);
  const charts = chartsOn(panchanga, days);
  for (const graha of ['mars', 'mercury', 'jupiter', 'venus', 'saturn', 'rahu', 'ketu']) {
    expect(charts.map((chart) => chart[graha])).toEqual(
      days.map((day) => siderealSign(graha, panchanga.sunrise(day))),
    );
  }
});

const HOUSES = Array.from({ length: 12 }, (_, index) => index + 1);

// In each verse's own order: the good houses, their vedhas, and the graha that causes none.
test.each([
  ['sun', 3, [11, 3, 10, 6], [5, 9, 4, 12], 'saturn'],
  ['moon', 4, [7, 1, 6, 11, 10, 3], [2, 5, 12, 8, 4, 9], 'mercury'],
  ['mars', 5, [3, 11, 6], [12, 5, 9], null],
  ['saturn', 5, [3, 11, 6], [12, 5, 9], 'sun'],
  ['mercury', 6, [2, 4, 6, 8, 10, 11], [5, 3, 9, 1, 8, 12], 'moon'],
  ['jupiter', 7, [2, 11, 9, 5, 7], [12, 8, 10, 4, 3], null],
  ['venus', 8, [1, 2, 3, 4, 5, 8, 9, 12, 11], [8, 7, 1, 10, 9, 5, 11, 6, 3], null],
  ['rahu', 2, [6, 3, 10, 11], [], null],
  ['ketu', 2, [6, 3, 10, 11], [], null],
])('%s follows Phaladipika 26.%i', (graha, _verse, good, vedhas, exempt) => {
  for (const house of HOUSES) {
    const together = Object.fromEntries(GRAHAS.map((each) => [each, house]));
    expect([house, transitOf(together, graha, 1).favourable]).toEqual([house, good.includes(house)]);

    const vedha = vedhas[good.indexOf(house)];
    for (const other of GRAHAS.filter((each) => each !== graha)) {
      const cancelsFrom = HOUSES.filter((at) => transitOf({ ...together, [other]: at }, graha, 1).vedha);
      expect([house, other, cancelsFrom]).toEqual([house, other, vedha && other !== exempt ? [vedha] : []]);
    }
  }
});
