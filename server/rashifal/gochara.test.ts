import { siderealSign } from '@/core/sky/planets';
import { BUNDLED_ALMANAC } from './almanac';
import { chartsOn } from './gochara';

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
