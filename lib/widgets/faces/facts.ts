import type { Festival } from '@/core/almanac/festivals/types';
import { PAKSHA_NAMES, pakshaOf, tithiName } from '@/core/almanac/panchanga/names';
import { asInstant } from '@/core/dates/types';
import { dayAfter, type Day } from '@/core/day/day';
import { festivalsOf, isMain } from '@/core/day/festivals';
import { dayOffOf } from '@/core/day/holidays';
import { keptFestivals, nextKeptWhere } from '@/core/day/kept';
import { localDayOf } from '@/core/day/local-day';
import { emblemOf } from '@/lib/art/festival-motif';
import type { Formatter } from '@/lib/i18n/formatter';
import { faceStrings } from './strings';

/** The highest festival that is kept on the day where the user is. */
export const festivalOn = (day: Day) =>
  keptFestivals(day).find(({ festival, cityDay }) => cityDay === day.number && isMain(festival))?.festival;

/** Its name in full, then without what it has in brackets, then any short form. */
export const namesOf = ({ name, shortName }: Pick<Festival, 'name' | 'shortName'>, f: Formatter) => [
  f.name(name),
  f.name(name).replace(/ \(.*\)$/, ''),
  ...(shortName ? [f.name(shortName)] : []),
];

export function motifFor(festival: Parameters<typeof emblemOf>[0]) {
  const emblem = emblemOf(festival);
  return emblem === 'moon' ? undefined : emblem;
}

/** The tithi that a patro prints for the day or, if that is over by the city's sunrise, the one running then. */
export function shownTithi(day: Day, f: Formatter) {
  const { panchanga } = day.almanac;
  const laterSunrise = Math.max(panchanga.sunrise(day.number), localDayOf(day).whole.start);
  const { number, end } = panchanga.at('tithi', asInstant(laterSunrise));
  return { number, end, name: `${f.name(PAKSHA_NAMES[pakshaOf(number)])} ${f.name(tithiName(number))}` };
}

export interface Coming {
  names: string[];
  motif?: string;
  when: string;
}

/** Today's or the next major festival, on the day that the user's city keeps it. */
export function nextFestival(day: Day, f: Formatter): Coming | undefined {
  const kept = nextKeptWhere(
    day,
    day.number,
    ({ rank }) => rank === 'major',
    ({ cityDay }) => cityDay >= day.number,
  );
  if (!kept) return undefined;
  const { festival, cityDay, differs } = kept;
  // The grid keeps Nepal's day, so a day that differs from it says whose it is.
  const detail = differs && day.city ? f.name(day.city.name) : f.weekday(cityDay);
  return {
    names: namesOf(festival, f),
    motif: motifFor(festival),
    when: `${f.daysAway(cityDay - day.number)} · ${detail}`,
  };
}

/** The first public holiday that the user has off, while a weekday's name is enough to place it. */
export function holidayThisWeek(today: Day, f: Formatter): Coming | undefined {
  const t = faceStrings[f.language];
  for (let ahead = 0; ahead < 7; ahead++) {
    const day = dayAfter(today, ahead);
    const holiday = day && dayOffOf(day).kept[0];
    if (!holiday) continue;
    const festival = festivalsOf(day).find((each) => each.festival.id === holiday.festivalId)?.festival;
    const weekday = ahead === 0 ? f.daysAway(0) : f.weekday(day.number);
    return {
      names: namesOf({ ...festival, name: holiday.name }, f),
      motif: festival && motifFor(festival),
      when: holiday.basis === 'expected' ? t.likelyOff(weekday) : t.off(weekday),
    };
  }
  return undefined;
}
