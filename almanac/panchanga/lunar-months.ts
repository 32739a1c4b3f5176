import type { Calendar } from '@/core/dates/calendar';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import type { Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { lunarMonthName } from '@/core/almanac/panchanga/names';
import { numberAfter, shownMonthName, type NamedMonth } from '@/core/almanac/panchanga/lunar-date';
import { indexAt } from '@/core/almanac/panchanga/year-columns';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats } from '../tables/table';
import type { Sky } from './calculate';

/** `months[i]` runs from `bounds[i]` up to `bounds[i + 1]`. */
export interface LunarMonths {
  readonly months: NamedMonth[];
  readonly bounds: readonly Instant[];
}

/** A month is named by the Sun's sign at its first new moon. With no sankranti it is adhik, and with two kshaya. */
function nameMonths({ karana, sunSign }: Sky): LunarMonths {
  const bounds = karana.bounds.filter(
    (bound, index) => karana.numbers[index] === 1 && indexAt(sunSign.bounds, bound) >= 0,
  );
  const signs = bounds.map((newMoon) => indexAt(sunSign.bounds, newMoon));
  const months = signs.slice(0, -1).map((sign, index) => {
    const sankrantis = signs[index + 1]! - sign;
    return { number: sunSign.numbers[sign]!, adhik: sankrantis === 0, kshaya: sankrantis === 2 };
  });
  return { months, bounds };
}

/** The amanta months, under the names that lunar-months.csv gives them where the committee has ruled otherwise. */
export function lunarMonthsOf(sky: Sky, sources: string, calendar: Calendar): LunarMonths {
  const { months, bounds } = nameMonths(sky);
  const rulings = readTable(sources, 'lunar-months.csv', {
    purnima: cell.bsDay(calendar),
    month: cell.numberOrName(12, lunarMonthName),
    kind: cell.choice(['regular', 'adhik', 'kshaya']),
  }).map((row) => ({ ...row, index: indexAt(bounds, sky.sunrise[row.purnima - sky.firstDay]!) }));
  refuseRepeats(
    rulings,
    ({ index }) => `The lunar month that starts on AD ${isoDate(dayToAd(packClock(bounds[index]!).day))}`,
  );
  for (const { index, month, kind } of rulings)
    months[index] = { number: month[0]!, adhik: kind === 'adhik', kshaya: kind === 'kshaya' };
  for (const ruling of rulings) {
    for (const index of [ruling.index - 1, ruling.index]) {
      const [month, next] = [months[index]!, months[index + 1]!];
      if (numberAfter(month) !== next.number)
        refuse(
          ruling,
          `${shownMonthName(month, 1).en} cannot be followed by ${shownMonthName(next, 1).en}. List every month that the ruling renames.`,
        );
    }
  }
  return { months, bounds };
}
