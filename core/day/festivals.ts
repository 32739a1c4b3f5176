import type { Festival, FestivalDay } from '../almanac/festivals/types';
import { dayAfter, type Day } from './day';

/** All that Nepal keeps on the day, highest rank first. */
export const festivalsOf = ({ almanac, number }: Day): readonly FestivalDay[] => almanac.festivals.on(number);

const festivalsWhere = (day: Day, wanted: (festival: Festival) => boolean) =>
  festivalsOf(day)
    .map(({ festival }) => festival)
    .filter(wanted);

export const isMain = ({ rank }: Festival) => rank !== 'minor';

/** Without the minor observances, which would crowd a grid. */
export const mainFestivals = (day: Day) => festivalsWhere(day, isMain);

/** What people need to know on waking: every Ekadashi too, since its fast begins then. */
export const isNeededOnWaking = (festival: Festival) => isMain(festival) || festival.series === 'ekadashi';

/** One of the day's festivals awaits the committee's ruling on a kshaya month. */
export const festivalMayMove = (day: Day) => festivalsOf(day).some(({ unsettled }) => unsettled);

/** Whether Vaishnavas keep this Ekadashi on the day after. */
export function vaishnavasFastNextDay(day: Day, { id }: Festival): boolean {
  const next = dayAfter(day);
  return !!next && festivalsOf(next).some(({ festival }) => festival.vaishnavaOf === id);
}
