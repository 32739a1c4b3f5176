import { addDays, type DayNumber } from '../../dates/types';
import { instantAt, isUsableZone } from '../../dates/zone';
import type { City } from '../../places/types';
import { cached } from '../columns/cached';
import type { LocalSun } from '../observance/local-sun';
import type { LunarCalendar } from '../observance/observance';
import { cityDating, FURTHEST_SHIFT, type CityDay } from './city-days';
import type { CitySaitsSection } from './city-saits';
import { greatestFirst } from './greatest';
import type { FestivalDay, Festivals } from './types';

/** A festival on the city's own day, with the city's own sait if one was announced. */
export interface CityFestivalDay extends FestivalDay {
  readonly inNepal: FestivalDay;
  /** The sun does not both rise and set there, so this is Nepal's day. */
  readonly polar?: boolean;
}

export interface CityFestivals extends Festivals {
  on(day: DayNumber): readonly CityFestivalDay[];
  /** The city's day for one that Nepal lists. */
  counterpart(inNepal: FestivalDay): CityFestivalDay;
}

const DAYS_KEPT = 400;

/** The pack's festivals as a city abroad keeps them. Each is dated when it is first asked for. */
export function festivalsInCity(
  nepal: LunarCalendar & { festivals: Festivals; citySaits: Readonly<CitySaitsSection> },
  city: City,
  localSun: LocalSun,
): CityFestivals {
  const { calendar, festivals } = nepal;
  const announced = nepal.citySaits.filter((row) => row.city === city.id);
  const dating = cityDating(nepal, localSun, announced);
  const list = festivals.all();

  function placed(inNepal: FestivalDay, { day, polar, minute }: CityDay): CityFestivalDay {
    const isTimed = minute !== undefined && isUsableZone(city.zone);
    return {
      ...inNepal,
      inNepal,
      day,
      polar,
      sait: isTimed ? instantAt({ day, minute }, city.zone) : undefined,
    };
  }

  /** The Vaishnava fast of an Ekadashi. Either place may keep it on the Smarta day, and then does not list it. */
  function vaishnavaFast({ festival: { id }, inNepal, day, polar }: CityFestivalDay) {
    const festival = list.find(({ vaishnavaOf }) => vaishnavaOf === id);
    if (!festival) return undefined;
    const listed = festivals.on(addDays(inNepal.day, 1)).find((each) => each.festival === festival);
    const fast = listed ?? { festival, day: inNepal.day, unsettled: inNepal.unsettled };
    return placed(fast, { day: polar ? fast.day : dating.vaishnavaDay(inNepal.day, day, !!listed), polar });
  }

  /** What the city lists for the festivals of one day in Nepal. */
  const keptFor = cached((nepalDay: DayNumber) => {
    const kept: CityFestivalDay[] = [];
    for (const inNepal of festivals.on(nepalDay)) {
      if (inNepal.festival.vaishnavaOf) continue;
      const own = placed(inNepal, dating.dayOf(inNepal.festival, nepalDay));
      const fast = own.festival.series === 'ekadashi' ? vaishnavaFast(own) : undefined;
      kept.push(own);
      if (fast && fast.day !== own.day) kept.push(fast);
    }
    return kept;
  }, DAYS_KEPT);

  function between(firstDay: DayNumber, lastDay: DayNumber): readonly CityFestivalDay[] {
    const found: CityFestivalDay[] = [];
    for (let day = addDays(firstDay, -FURTHEST_SHIFT); day <= lastDay + FURTHEST_SHIFT; day++)
      for (const each of keptFor(day)) if (each.day >= firstDay && each.day <= lastDay) found.push(each);
    return found.sort(
      (a, b) => a.day - b.day || greatestFirst(a, b) || list.indexOf(a.festival) - list.indexOf(b.festival),
    );
  }

  const keptOn = (nepalDay: DayNumber, id: string) =>
    keptFor(nepalDay).find(({ festival }) => festival.id === id);

  /** A Vaishnava fast is found by way of the Smarta one. */
  const leaderOf = (id: string) => festivals.byId(id)?.vaishnavaOf ?? id;

  return {
    ...festivals,
    on: cached((day: DayNumber) => between(day, day), DAYS_KEPT),
    inYear: cached((bsYear: number) =>
      calendar.hasYear(bsYear) ? between(calendar.year(bsYear).firstDay, calendar.year(bsYear).lastDay) : [],
    ),
    daysOf(id, bsYear) {
      if (!calendar.hasYear(bsYear)) return [];
      const { firstDay, lastDay } = calendar.year(bsYear);
      const isWithin = (margin: number) => (each: FestivalDay) =>
        each.day >= firstDay - margin && each.day <= lastDay + margin;
      return [bsYear - 1, bsYear, bsYear + 1]
        .flatMap((year) => festivals.daysOf(leaderOf(id), year))
        .filter(isWithin(FURTHEST_SHIFT))
        .flatMap(({ day }) => keptOn(day, id) ?? [])
        .filter(isWithin(0));
    },
    next(id, from) {
      const leader = leaderOf(id);
      let inNepal = festivals.next(leader, addDays(from, -FURTHEST_SHIFT));
      for (; inNepal; inNepal = festivals.next(leader, addDays(inNepal.day, 1))) {
        const own = keptOn(inNepal.day, id);
        if (own && own.day >= from) return own;
      }
      return undefined;
    },
    counterpart(inNepal) {
      const { festival, day } = inNepal;
      const smarta = festival.vaishnavaOf && keptOn(addDays(day, -1), festival.vaishnavaOf);
      return (smarta ? vaishnavaFast(smarta) : keptOn(day, festival.id)) ?? placed(inNepal, { day });
    },
  };
}
