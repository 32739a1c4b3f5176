import { daylightOf } from '@/core/almanac/panchanga/day-parts';
import { siderealLongitude } from '@/core/sky/planets';
import { KATHMANDU } from '@/core/sky/sun-times';
import { sunLongitude } from '@/core/sky/surya-siddhanta';
import { openPackFile } from '@/almanac/bundled';
import { stretchesOf } from '@/core/muhurat/windows/stretches';

const bundled = openPackFile();
const modernFrom2085 = {
  ...bundled,
  status: (year) => ({ ...bundled.status(year), ...(year >= 2085 && { method: 'modern' }) }),
};
const modernSun = (instant) => siderealLongitude('sun', instant);

test.each([
  ['2084-07-15', sunLongitude, modernSun],
  ['2085-07-15', modernSun, sunLongitude],
])('the Sun of %s follows the method of its year', (date, ownMethod, otherMethod) => {
  const day = bundled.calendar.dayOfIso(date);
  const [{ start, end, longitude }] = stretchesOf(
    modernFrom2085,
    day,
    daylightOf(bundled.panchanga, day),
    KATHMANDU,
  );
  expect(longitude('sun')).toBeCloseTo(ownMethod((start + end) / 2), 6);
  expect(longitude('sun')).not.toBeCloseTo(otherMethod((start + end) / 2), 1);
});
