import { weekdayOf } from '../dates/gregorian';
import type { AlmanacBase } from '../pack/types';
import type { FestivalsSection, HolidaysSection } from './schema';
import type { Festivals, Holidays } from './types';

export function openFestivals(_section: FestivalsSection, _base: AlmanacBase): Festivals {
  return { all: () => [], byId: () => undefined, on: () => [], inYear: () => [], next: () => undefined };
}

export function openHolidays(_section: HolidaysSection, _base: AlmanacBase, _festivals: Festivals): Holidays {
  return {
    scopes: () => [],
    hasNotice: () => false,
    on: () => [],
    inYear: () => [],
    isWeeklyDayOff: (day) => weekdayOf(day) === 6,
  };
}
