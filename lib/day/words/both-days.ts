import type { DayNumber } from '@/core/dates/types';
import type { Day, DayContext } from '@/core/day/day';
import { isMain, isNeededOnWaking } from '@/core/day/festivals';
import { differingFestivals, keptFestivals, type KeptFestival } from '@/core/day/kept';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';

const strings = defineStrings({
  en: {
    nepal: 'Nepal',
    dayIn: (place: string, day: string) => `${day} in ${place}`,
    inPlace: (place: string, days: string) => `In ${place}: ${days}`,
    otherDays: (city: string, days: string) => `Dates are Nepal’s. In ${city}: ${days}.`,
    polar: (city: string) =>
      `The sun does not rise and set each day in ${city} at this time of year, so Nepal’s day is kept.`,
  },
  ne: {
    nepal: 'नेपाल',
    dayIn: (place, day) => `${place}मा ${day}`,
    inPlace: (place, days) => `${place}मा: ${days}`,
    otherDays: (city, days) => `यी मिति नेपालका हुन्। ${city}मा: ${days}।`,
    polar: (city) => `यो याममा ${city}मा घाम दिनहुँ उदाउने र अस्ताउने नहुँदा नेपालकै दिन मानिएको छ।`,
  },
});

/** "Sat 9 Oct": people abroad plan by the AD date. */
export const dateAbroad = (day: DayNumber, f: Formatter) => `${f.weekdayShort(day)} ${f.adShort(day)}`;

export interface PlaceDay {
  readonly place: string;
  readonly day: DayNumber;
  readonly date: string;
}

/** The city's day and Nepal's. Nothing where they agree, and the same holds for each line below. */
export function bothDays(
  { city }: DayContext,
  kept: KeptFestival,
  f: Formatter,
): { city: PlaceDay; nepal: PlaceDay } | undefined {
  if (!city || !kept.differs) return undefined;
  const at = (place: string, day: DayNumber) => ({ place, day, date: dateAbroad(day, f) });
  return { city: at(f.name(city.name), kept.cityDay), nepal: at(strings[f.language].nepal, kept.day) };
}

/** "Sat 9 Oct in New York, Sun 10 Oct in Nepal". Given `today`: "today in New York, tomorrow in Nepal". */
export function bothDaysLine(context: DayContext, kept: KeptFestival, f: Formatter, today?: DayNumber) {
  const days = bothDays(context, kept, f);
  const when = ({ day, date }: PlaceDay) =>
    today !== undefined && Math.abs(day - today) <= 1 ? f.daysAway(day - today).toLowerCase() : date;
  return (
    days &&
    [days.city, days.nepal].map((each) => strings[f.language].dayIn(each.place, when(each))).join(', ')
  );
}

/** For a row that stands under one of the two dates: "In New York: Sat 9 Oct" or "In Nepal: Sun 10 Oct". */
export function otherDayLine(context: DayContext, kept: KeptFestival, f: Formatter, shownOn = kept.day) {
  const other = bothDays(context, kept, f)?.[shownOn === kept.day ? 'city' : 'nepal'];
  return other && strings[f.language].inPlace(other.place, other.date);
}

/** Why the city has no day of its own for these festivals, if that is so. */
export function polarNote({ city }: DayContext, kept: readonly KeptFestival[], f: Formatter) {
  return city && kept.some(({ polar }) => polar) ? strings[f.language].polar(f.name(city.name)) : undefined;
}

function named(day: Day, kept: KeptFestival, f: Formatter, today?: DayNumber): string {
  return [f.name(kept.festival.name), bothDaysLine(day, kept, f, today)].filter(Boolean).join(': ');
}

/** A line for each of the date's festivals that has two days, for a message. */
export const differingLines = (day: Day, f: Formatter) =>
  differingFestivals(day).map((kept) => named(day, kept, f));

/** What to know on waking: "Phulpati", or "Vijaya Dashami: today in New York, tomorrow in Nepal". */
export const morningFestivalLines = (day: Day, f: Formatter) =>
  keptFestivals(day)
    .filter(({ festival }) => isNeededOnWaking(festival))
    // A notification may be cut short, so what the city keeps today comes first.
    .sort((a, b) => Number(b.cityDay === day.number) - Number(a.cityDay === day.number))
    .map((kept) => named(day, kept, f, day.number));

/** A footnote for a printed run of days, if one is needed, with each festival that the city keeps on another date. */
export function otherDaysNotes(days: readonly Day[], f: Formatter, wanted = isMain): string[] {
  const city = days[0]?.city;
  const moved = days
    .flatMap(differingFestivals)
    .filter(({ festival }) => wanted(festival))
    .sort((a, b) => a.cityDay - b.cityDay)
    .map(({ festival, cityDay }) => `${f.name(festival.name)} ${f.bsShort(cityDay)}`);
  if (!city || moved.length === 0) return [];
  return [strings[f.language].otherDays(f.name(city.name), [...new Set(moved)].join(', '))];
}
