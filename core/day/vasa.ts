import type { Series } from '../almanac/panchanga/types';
import {
  agniVasa,
  anandadiYoga,
  bhadraVasa,
  dishaShula,
  isBhadra,
  moonDirection,
  shivaVasa,
  type Realm,
} from '../almanac/panchanga/vasa';
import { weekdayOf } from '../dates/gregorian';
import { addMs, earliest, type Interval, latest } from '../dates/types';
import type { Day } from './day';
import { localDayOf } from './local-day';

/** Every span of a series that touches the city's day. The first holds its sunrise. */
export const localSpans = (day: Day, series: Series) =>
  day.almanac.panchanga.during(series, localDayOf(day).whole);

/** What follows from the weekday and from the elements at the city's sunrise. */
export function vasasOf(day: Day) {
  const at = (series: Series) => day.almanac.panchanga.at(series, localDayOf(day).whole.start);
  const weekday = weekdayOf(day.number);
  const tithi = at('tithi');
  return {
    anandadi: anandadiYoga(at('nakshatra').number, weekday),
    dishaShula: dishaShula(weekday),
    moonDirection: moonDirection(at('moonSign').number),
    agni: agniVasa(tithi.number, weekday),
    shiva: shivaVasa(tithi.number),
    /** Agni and Shiva move on when the tithi does. */
    tithiEnd: tithi.end,
  };
}

export interface Bhadra extends Interval {
  readonly realm: Realm;
}

/** Each Bhadra that touches the day, uncut. One is given in two parts if the Moon takes it to another realm. */
export function bhadrasOf(day: Day): Bhadra[] {
  return localSpans(day, 'karana')
    .filter(({ number }) => isBhadra(number))
    .flatMap((karana) => {
      const parts = day.almanac.panchanga.during('moonSign', karana).map(({ number, start, end }) => ({
        start: latest(start, karana.start),
        end: earliest(end, karana.end),
        realm: bhadraVasa(number),
      }));
      return parts[0]!.realm === parts.at(-1)!.realm ? { ...parts[0]!, end: karana.end } : parts;
    });
}

const KUMBHA = 11;

/** The Moon's whole stay in Kumbha and Mina, if it touches the day. */
export function panchakOf(day: Day): Interval | undefined {
  const { panchanga } = day.almanac;
  const stay = localSpans(day, 'moonSign').find(({ number }) => number >= KUMBHA);
  if (!stay) return undefined;
  return stay.number === KUMBHA
    ? { start: stay.start, end: panchanga.at('moonSign', stay.end).end }
    : { start: panchanga.at('moonSign', addMs(stay.start, -1)).start, end: stay.end };
}
