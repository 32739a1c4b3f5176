import { greatestFirst } from '../almanac/festivals/greatest';
import type { CityFestivalDay } from '../almanac/festivals/in-city';
import { FURTHEST_SHIFT } from '../almanac/festivals/city-days';
import type { Festival, FestivalDay } from '../almanac/festivals/types';
import { almanacAbroad } from '../almanac/pack/at-city';
import { addDays, latest, type DayNumber, type Instant } from '../dates/types';
import { oncePerDay, type Day, type DayContext } from './day';

/** One turn of a festival, in Nepal and where the user is. `day` and `sait` are always Nepal's. */
export interface KeptFestival extends FestivalDay {
  /** In Nepal, the same as `day`. */
  readonly cityDay: DayNumber;
  readonly differs: boolean;
  /** Announced for the city itself. Nepal's is never converted into one. */
  readonly citySait?: Instant;
  /** The city keeps Nepal's day because its sun does not both rise and set. */
  readonly polar?: boolean;
}

const FURTHEST_AHEAD = 400;

const inBothPlaces = ({ inNepal, day, sait, polar }: CityFestivalDay): KeptFestival => ({
  ...inNepal,
  cityDay: day,
  differs: day !== inNepal.day,
  citySait: sait,
  polar,
});

/** Adds the city's side to a day that Nepal lists. */
export function keptAt({ almanac, city }: DayContext, inNepal: FestivalDay): KeptFestival {
  const abroad = almanacAbroad(almanac, city);
  return abroad
    ? inBothPlaces(abroad.festivals.counterpart(inNepal))
    : { ...inNepal, cityDay: inNepal.day, differs: false };
}

/** What Nepal or the city keeps on the date, highest rank first. One whose days differ is found on both. */
export const keptFestivals = oncePerDay((day): readonly KeptFestival[] => {
  const { almanac, city, number } = day;
  const inNepal = almanac.festivals.on(number).map((each) => keptAt(day, each));
  const inCity = almanacAbroad(almanac, city)?.festivals.on(number) ?? [];
  const cityOnly = inCity.filter((each) => each.inNepal.day !== number).map(inBothPlaces);
  if (cityOnly.length === 0) return inNepal;
  const placeOf = ({ festival }: KeptFestival) => almanac.festivals.all().indexOf(festival);
  return [...inNepal, ...cityOnly].sort((a, b) => greatestFirst(a, b) || placeOf(a) - placeOf(b));
});

/** Nothing in Nepal, or where the days agree. */
export const differingFestivals = (day: Day) => keptFestivals(day).filter(({ differs }) => differs);

/** A festival is not over until it is over in both places. */
export const isOver = ({ day, cityDay }: KeptFestival, today: DayNumber) => latest(day, cityDay) < today;

/** A festival's present or next turn. */
export function nextKept(context: DayContext, id: string, today: DayNumber): KeptFestival | undefined {
  const { festivals } = context.almanac;
  const recent = festivals.next(id, addDays(today, -FURTHEST_SHIFT));
  const next = recent && isOver(keptAt(context, recent), today) ? festivals.next(id, today) : recent;
  return next && keptAt(context, next);
}

/** The present or next turn of any festival that is `wanted`, such as the next major one. */
export function nextKeptWhere(
  context: DayContext,
  today: DayNumber,
  wanted: (festival: Festival) => boolean,
  accepted: (kept: KeptFestival) => boolean = () => true,
): KeptFestival | undefined {
  for (let day = addDays(today, -FURTHEST_SHIFT); day <= today + FURTHEST_AHEAD; day++) {
    for (const inNepal of context.almanac.festivals.on(day)) {
      const kept = wanted(inNepal.festival) && keptAt(context, inNepal);
      if (kept && !isOver(kept, today) && accepted(kept)) return kept;
    }
  }
  return undefined;
}
