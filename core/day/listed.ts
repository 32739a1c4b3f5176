import type { Holiday } from '../almanac/festivals/types';
import type { Bilingual } from '../text/language';
import type { Day } from './day';
import { holidaysOf } from './holidays';
import { keptFestivals, type KeptFestival } from './kept';

/** A festival with the holidays that are given for it, or a holiday that has no festival. */
export interface Listed {
  readonly id: string;
  readonly name: Bilingual;
  readonly kept?: KeptFestival;
  readonly holidays: readonly Holiday[];
}

/** All that Nepal or the city keeps on the date, highest rank first, then the holidays that are left. */
export function listedOn(day: Day): Listed[] {
  const all = holidaysOf(day);
  const listed: Listed[] = keptFestivals(day).map((kept) => {
    const { id, name } = kept.festival;
    return { id, name, kept, holidays: all.filter(({ festivalId }) => festivalId === id) };
  });
  for (const holiday of all) {
    if (listed.some(({ holidays }) => holidays.includes(holiday))) continue;
    const { id, name } = holiday;
    listed.push({ id: `holiday:${id}`, name, holidays: all.filter((each) => each.name.en === name.en) });
  }
  return listed;
}
