import { openPackFile } from '@/almanac/bundled';
import { dayToAd } from '../dates/gregorian';
import { isoDate } from '../dates/iso';
import { nextBirthday } from './birthday';
import { nextOccurrences } from './occurrences';
import { birthdaySource } from './reminder';
import { tithisTouching } from './tithi-key';

const almanac = openPackFile();
const { calendar, panchanga } = almanac;
const firstRing = (rule, born, from) =>
  nextOccurrences(almanac, { ...rule, personId: 'baby', source: birthdaySource('baby', born) }, from, 1)[0]
    .day;

test('in a year with an adhik month, every newborn’s reminder first rings a year on, on the day shown', () => {
  const { firstDay, lastDay } = calendar.year(2083);
  for (let born = firstDay; born <= lastDay; born++) {
    const dates = { bsDate: isoDate(calendar.toBs(born)), adDate: isoDate(dayToAd(born)) };
    const byTithi = tithisTouching(panchanga, born).map(({ key }) => ['yearlyTithi', key]);
    for (const [repeat, tithiKey] of [['yearlyBs'], ['yearlyAd'], ...byTithi]) {
      const day = firstRing({ ...dates, repeat, tithiKey }, dates.bsDate, born);
      expect(day - born).toBeGreaterThan(350);
      expect(day).toBe(nextBirthday(almanac, born, born, tithiKey, repeat));
    }
  }
});

test('a birthday that the user moved to a coming date rings on that date', () => {
  const day = calendar.dayOfIso('2083-11-05');
  expect(firstRing({ bsDate: '2083-11-05', repeat: 'yearlyBs' }, '2052-12-01', day - 10)).toBe(day);
});
