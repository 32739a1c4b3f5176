import fc from 'fast-check';
import { openPackFile } from '@/almanac/bundled';
import { seasonIn } from '@/core/day/seasons';
import { daysOfHolidays, seasonHolidays, seasonSteps } from '@/core/festivals/season-steps';
import { widestOf } from '@/core/festivals/turns';
import { comingOccasions } from '@/lib/greetings/occasions';
import { wishesFor } from '@/lib/greetings/wishes';
import { createFormatter } from '@/lib/i18n/formatter';

const almanac = openPackFile();
const { calendar, seasons } = almanac;
const context = { almanac };

test('a season’s lines are in order, and hold each of its festivals and days off', () => {
  const years = fc.integer({ min: calendar.firstYear, max: calendar.lastYear });
  fc.assert(
    fc.property(years, fc.constantFrom(...seasons), (year, season) => {
      const run = seasonIn(context, season, year);
      const steps = seasonSteps(context, run);
      const ends = steps.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]);
      expect(ends).toEqual([...ends].sort((a, b) => a - b));
      expect(steps.filter(({ kept }) => kept)).toHaveLength(season.days.length);
      for (const day of daysOfHolidays(widestOf(seasonHolidays(context, run))))
        expect(steps.some(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay)).toBe(true);
    }),
    { seed: 2083, numRuns: 400 },
  );
});

test('every major festival has a card in Nepali, except the days of mourning', () => {
  const f = createFormatter({ language: 'ne', numerals: 'devanagari', zone: 'Asia/Kathmandu', calendar });
  const occasions = comingOccasions(context, calendar.year(2083).firstDay);
  const without = almanac.festivals
    .all()
    .filter((each) => each.rank === 'major' && !occasions.some(({ festival }) => festival === each));
  expect(without.map(({ id }) => id).sort()).toEqual([
    'bala-chaturdashi',
    'gai-jatra',
    'sorha-shraddha-start',
  ]);
  for (const { festival, year } of occasions)
    expect(Object.values(wishesFor(festival, year, f)).join()).not.toMatch(/[a-z0-9{}]/i);
});
