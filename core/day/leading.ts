import type { Day } from './day';
import { isNeededOnWaking } from './festivals';
import { keptFestivals, type KeptFestival } from './kept';

/** The festival that heads a day's page. The day entry is Nepal's, so Nepal's comes before the city's. */
export function leadingFestival(day: Day): KeptFestival | undefined {
  const kept = keptFestivals(day).filter(({ festival }) => isNeededOnWaking(festival));
  return kept.find((each) => each.day === day.number) ?? kept[0];
}

/** The major festival that takes over Home. There the one that the user keeps today comes first. */
export function majorFestivalToday(today: Day): KeptFestival | undefined {
  const kept = keptFestivals(today).filter(({ festival }) => festival.rank === 'major');
  return kept.find(({ cityDay }) => cityDay === today.number) ?? kept[0];
}
