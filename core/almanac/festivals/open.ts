import type { Calendar } from '../../dates/calendar';
import { weekdayOf } from '../../dates/gregorian';
import type { DayNumber } from '../../dates/types';
import { packInstant } from '../../dates/zone';
import { cached } from '../columns/cached';
import type { AlmanacBase } from '../panchanga/types';
import { decodeFestivals, decodeHolidays, placesListed } from './columns';
import { greatestFirst } from './greatest';
import type { FestivalsSection, HolidaysSection } from './schema';
import type { FestivalDay, Festivals, Holiday, Holidays } from './types';

const NONE: readonly never[] = [];

function grouped<K, T>(items: readonly T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** Look-ups that decode a year when it is first asked for. Outside the calendar there is nothing. */
function byYearAndDay<T extends { day?: DayNumber }>(calendar: Calendar, decode: (bsYear: number) => T[]) {
  const inYear = cached((bsYear: number): readonly T[] => (calendar.hasYear(bsYear) ? decode(bsYear) : NONE));
  const byDay = cached((bsYear: number) => grouped(inYear(bsYear), ({ day }) => day));
  const on = (day: DayNumber) => (calendar.hasDay(day) && byDay(calendar.toBs(day).year).get(day)) || NONE;
  return { inYear, on };
}

export function openFestivals(section: FestivalsSection, { calendar }: AlmanacBase): Festivals {
  const { inYear, on } = byYearAndDay(calendar, (bsYear) => {
    const { firstDay, lastDay } = calendar.year(bsYear);
    const saits = section.saits.filter(({ day }) => day >= firstDay && day <= lastDay);
    const open = section.unsettled.find(({ from, to }) => from <= lastDay && to >= firstDay);
    const column = section.years.at(bsYear - calendar.firstYear)!;
    const days = decodeFestivals(column, firstDay).map(({ day, place }): FestivalDay => {
      const festival = section.list[place]!;
      const unsettled = open && day >= open.from && day <= open.to && festival.dating === 'lunar';
      return unsettled ? { festival, day, unsettled } : { festival, day };
    });
    for (const { id, day, minute } of saits) {
      const at = days.findIndex((each) => each.day === day && each.festival.id === id);
      if (at >= 0) days[at] = { ...days[at]!, sait: packInstant(day, minute) };
    }
    return days.sort((a, b) => a.day - b.day || greatestFirst(a, b));
  });
  const byFestival = cached((bsYear: number) => grouped(inYear(bsYear), ({ festival }) => festival.id));
  let places: Map<string, number> | undefined;
  const placeOf = (id: string) =>
    (places ??= new Map(section.list.map((each, at) => [each.id, at]))).get(id) ?? -1;
  const listed: Uint8Array[] = [];

  function daysOf(id: string, bsYear: number): readonly FestivalDay[] {
    if (!calendar.hasYear(bsYear)) return NONE;
    const index = bsYear - calendar.firstYear;
    // A year without the festival is not laid out, which spares nearly every year for an Eid.
    listed[index] ??= placesListed(section.years.at(index)!, section.list.length);
    return listed[index][placeOf(id)] ? byFestival(bsYear).get(id)! : NONE;
  }

  return {
    all: () => section.list,
    byId: (id) => section.list[placeOf(id)],
    on,
    inYear,
    daysOf,
    next(id, from) {
      if (from > calendar.lastDay || placeOf(id) < 0) return undefined;
      const first = from < calendar.firstDay ? calendar.firstYear : calendar.toBs(from).year;
      for (let year = first; year <= calendar.lastYear; year++) {
        const found = daysOf(id, year).find(({ day }) => day >= from);
        if (found) return found;
      }
      return undefined;
    },
  };
}

export function openHolidays(section: HolidaysSection, { calendar }: AlmanacBase): Holidays {
  const yearOf = (bsYear: number) => section.years.find(({ year }) => year === bsYear);
  const { inYear, on } = byYearAndDay(calendar, (bsYear) =>
    decodeHolidays(yearOf(bsYear)?.days ?? '', calendar.year(bsYear).firstDay).map(
      ({ day, place, basis }): Holiday => {
        const holiday = section.list[place]!;
        return { ...holiday, scope: section.scopes.find(({ id }) => id === holiday.scope)!, day, basis };
      },
    ),
  );

  return {
    scopes: () => section.scopes,
    hasNotice: (bsYear) => yearOf(bsYear)?.source !== undefined,
    source: (bsYear) => yearOf(bsYear)?.source,
    firstYear: section.years[0]?.year ?? calendar.firstYear,
    on: (day) => on(day).filter(({ basis }) => basis !== 'expected'),
    declaredOrExpectedOn: on,
    inYear,
    isWeeklyDayOff(day) {
      let weekdays: readonly number[] = NONE;
      for (const weekend of section.weekends) if (weekend.from <= day) weekdays = weekend.weekdays;
      return weekdays.includes(weekdayOf(day));
    },
  };
}
