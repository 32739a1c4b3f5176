import { weekdayOf } from '../dates/gregorian';
import { type Instant, nearestMinute } from '../dates/types';
import { moonriseIn, moonTimesIn } from '../sky/moon-times';
import { oncePerDay, type Day } from './day';
import { localDayOf, placeOf } from './local-day';
import { chaturthiNear, isChaurchan } from './moon-fast';

/** Between the city's sunrise and its next. About once a month a day lacks the one, and another the other. */
export const moonTimesOf = oncePerDay((day) => moonTimesIn(placeOf(day), localDayOf(day).whole));

export interface MoonFast {
  readonly fast: 'sankashti' | 'mangalChauthi' | 'karwaChauth' | 'chaurchan';
  /** Chaurchan's young Moon is already up at dusk, so there its setting is what matters. */
  readonly event: 'moonrise' | 'moonset';
  readonly at: Instant;
}

const ASHWIN = 6;
const TUESDAY = 2;

/** The day's fast that ends on seeing the Moon. Krishna Chaturthi's is kept until the tithi's first moonrise. */
export function moonFastOf(day: Day): MoonFast | undefined {
  if (isChaurchan(day)) {
    const at = moonTimesOf(day).moonset;
    return at && { fast: 'chaurchan', event: 'moonset', at };
  }
  const chaturthi = chaturthiNear(day);
  const { start, end } = localDayOf(day).whole;
  const rise = chaturthi && moonriseIn(placeOf(day), { start: chaturthi.start, end });
  if (rise === undefined || rise < start) return undefined;
  const { number, adhik } = day.almanac.panchanga.lunarMonthAt(rise);
  const usual = weekdayOf(day.number) === TUESDAY ? 'mangalChauthi' : 'sankashti';
  return {
    fast: number === ASHWIN && !adhik ? 'karwaChauth' : usual,
    event: 'moonrise',
    at: nearestMinute(rise),
  };
}
