import type { DayNumber } from '../../dates/types';
import type { FestivalDay, Festivals } from './types';

const FURTHEST_AHEAD = 366;

/** The first major festival after today, or today's own where it has a sait to tell. */
export function nextMajorFestival(festivals: Festivals, today: DayNumber): FestivalDay | undefined {
  for (let day = today; day <= today + FURTHEST_AHEAD; day++) {
    const found = festivals
      .on(day)
      .find(({ festival, sait }) => festival.rank === 'major' && (day > today || sait));
    if (found) return found;
  }
  return undefined;
}
