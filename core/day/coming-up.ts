import type { Festival } from '../almanac/festivals/types';
import type { DayNumber } from '../dates/types';
import type { Bilingual } from '../text/language';
import { dayAfter, dayAt, type Day } from './day';
import { dayOffOf } from './holidays';
import { keptFestivals, nextKeptWhere, type KeptFestival } from './kept';
import { seasonIn, seasonOfFestival, type SeasonRun } from './seasons';

export interface Coming {
  /** Nepal's date for it. */
  readonly day: Day;
  /** The day on which the user keeps it. */
  readonly ownDay: DayNumber;
  /** A string is the office's own name for it. */
  readonly name: Bilingual | string;
  /** Missing for a holiday that has no festival. */
  readonly kept?: KeptFestival;
}

const FURTHEST_AHEAD = 366;

const asComing = (today: Day, kept: KeptFestival): Coming => ({
  day: dayAt(today, kept.day),
  ownDay: kept.cityDay,
  name: kept.festival.name,
  kept,
});

function nextFestival(today: Day, wanted: (festival: Festival) => boolean): Coming | undefined {
  const isAhead = ({ day, cityDay }: KeptFestival) => day > today.number && cityDay > today.number;
  const kept = nextKeptWhere(today, today.number, wanted, isAhead);
  return kept && asComing(today, kept);
}

/** The first day, from today on, that a holiday gives the user off. */
export function firstHolidayFrom(today: Day): Day | undefined {
  for (
    let day: Day | undefined = today;
    day && day.number <= today.number + FURTHEST_AHEAD;
    day = dayAfter(day)
  )
    if (dayOffOf(day).holiday === 'mine') return day;
  return undefined;
}

/** The next holiday that the user has off. More days of today's own are no news. */
function nextHoliday(today: Day): Coming | undefined {
  const running = dayOffOf(today);
  for (let day = dayAfter(today); day && day.number <= today.number + FURTHEST_AHEAD; day = dayAfter(day)) {
    const { holiday, kept, ruling } = dayOffOf(day);
    if (holiday !== 'mine') continue;
    const ownDay = day.number;
    if (ruling && ruling !== running.ruling) return { day, ownDay, name: ruling.name };
    const next = kept.find(({ id }) => !running.kept.some((each) => each.id === id));
    if (!next) continue;
    const festival = keptFestivals(day).find(
      (each) => each.festival.id === next.festivalId && each.day === ownDay,
    );
    if (!festival) return { day, ownDay, name: next.name };
    // One that the city keeps today is already on show as today's.
    if (festival.cityDay > today.number) return asComing(today, festival);
  }
  return undefined;
}

/** The next holiday, major festival and Ekadashi after today, by date, each once. */
export function comingUp(today: Day): Coming[] {
  const major = nextFestival(today, ({ rank }) => rank === 'major');
  const ekadashi = nextFestival(today, ({ series }) => series === 'ekadashi');
  const holiday = nextHoliday(today);
  // Each row says whether its day is off, so the major festival's speaks for any holiday on that day.
  const all = [major, holiday?.day.number === major?.day.number ? undefined : holiday, ekadashi];
  return all
    .filter((each) => each !== undefined)
    .filter(({ name }, index, list) => list.findIndex((each) => each.name === name) === index)
    .sort((a, b) => a.ownDay - b.ownDay || a.day.number - b.day.number);
}

/** The season that has begun, and has one of these festivals still to come. */
export function seasonUnderWay(
  { almanac, date, number }: Day,
  coming: readonly Coming[],
): SeasonRun | undefined {
  const [season] = coming.flatMap(
    ({ kept }) => (kept && seasonOfFestival({ almanac }, kept.festival.id)) ?? [],
  );
  const run = season && seasonIn({ almanac }, season, date.year);
  return run && run.firstDay <= number && number <= run.lastDay ? run : undefined;
}
