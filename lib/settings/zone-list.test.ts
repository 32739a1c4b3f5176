import { CITIES } from '@/core/places/list';
import { zoneName } from '@/core/places/zone-name';
import { findZones } from './zone-list';

test('every zone has a Nepali name, spelt as in the list of cities', () => {
  expect(findZones('').length).toBeGreaterThan(400);
  expect(findZones('').filter(({ name }) => /[a-z]/i.test(name.ne))).toEqual([]);
  const namesakes = CITIES.filter(({ zone, name }) => zoneName(zone).en === name.en);
  expect(namesakes.map(({ zone }) => zoneName(zone))).toEqual(namesakes.map(({ name }) => name));
});

test.each([
  ['dallas', 'America/Chicago'],
  ['Australia/Sydney', 'Australia/Sydney'],
  ['brazil', 'America/Araguaina'],
  ['नैरोबी', 'Africa/Nairobi'],
])('the best fit for "%s" is %s', (query, zone) => {
  expect(findZones(query)[0].zone).toBe(zone);
});
