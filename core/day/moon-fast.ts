import { almanacAt } from '../almanac/pack/at-city';
import { addMinutes } from '../dates/types';
import type { Day } from './day';
import { localDayOf } from './local-day';

// What the pack alone can say of the fasts that end with the Moon. `moon.ts` has their times.

const KRISHNA_CHATURTHI = 19;

/** The longest wait from one moonrise to the next, outside the polar regions. */
const LONGEST_WAIT_MINUTES = 26 * 60;

/** The Krishna Chaturthi whose first moonrise may fall in the day. */
export function chaturthiNear(day: Day) {
  const { start, end } = localDayOf(day).whole;
  const from = addMinutes(start, -LONGEST_WAIT_MINUTES);
  return day.almanac.panchanga
    .during('tithi', { start: from, end })
    .find((tithi) => tithi.number === KRISHNA_CHATURTHI && tithi.start >= from);
}

export const isChaurchan = ({ almanac, city, number }: Day) =>
  almanacAt(almanac, city)
    .festivals.on(number)
    .some(({ festival }) => festival.id === 'chaurchan');

/** False on most days, which then need no ephemeris. */
export const mayHaveMoonFast = (day: Day) => !!chaturthiNear(day) || isChaurchan(day);
