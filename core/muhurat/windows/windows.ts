import {
  addDays,
  type DayNumber,
  type Instant,
  type Interval,
  midpoint,
  nearestMinute,
} from '../../dates/types';
import { bitsOfRules, rulesOfBits } from '../../almanac/muhurat/columns';
import {
  SHORTEST_WINDOW,
  WINDOW_RULES,
  type MuhuratDay,
  type Rite,
  type TimeWindow,
  type WindowRule,
} from '../../almanac/muhurat/types';
import type { AlmanacBase, Panchanga } from '../../almanac/panchanga/types';
import { KATHMANDU, type Place } from '../../sky/sun-times';
import { stretchesOf, type Stretch } from './stretches';
import { RULES, type RiteRules } from './rules';

/** These choose the hour but not the day: published lists are full of days on which they cannot be kept. */
export const FORGIVEN: readonly WindowRule[] = ['houses', 'yoga'];

/** The weightiest rules are also the cheapest to try, since they need no planet. */
const WEIGHTIEST_FIRST = WINDOW_RULES.map((rule) => ({ rule, bit: bitsOfRules([rule]) })).reverse();

/** A stretch of a day, tried against each rule only when the answer matters. */
export class JudgedMoment {
  readonly stretch: Stretch;
  private readonly conditions: RiteRules['window'];
  /** The rules tried so far, as bits. */
  private kept = 0;
  private broken = 0;

  constructor(stretch: Stretch, conditions: RiteRules['window']) {
    this.stretch = stretch;
    this.conditions = conditions;
  }

  breaksAny(rules: number): boolean {
    if (this.broken & rules) return true;
    for (const { rule, bit } of WEIGHTIEST_FIRST) {
      if (!(bit & rules & ~this.kept)) continue;
      if (this.conditions[rule]?.(this.stretch) === false) {
        this.broken |= bit;
        return true;
      }
      this.kept |= bit;
    }
    return false;
  }
}

function hoursOf(panchanga: Panchanga, rite: Rite, day: DayNumber): Interval {
  const start = panchanga.sunrise(day);
  const sunset = panchanga.sunset(day);
  const ends = {
    noon: nearestMinute(midpoint(start, sunset)),
    sunset,
    'next-sunrise': panchanga.sunrise(addDays(day, 1)),
  };
  return { start, end: ends[RULES[rite].until] };
}

/**
 * The hours of a day that are open to a rite, with what speaks against each part of them.
 * The almanac's sunrise and sunset have to be those of the place.
 */
export function judgeDay(
  almanac: AlmanacBase,
  rite: Rite,
  day: DayNumber,
  place: Place = KATHMANDU,
): JudgedMoment[] {
  const conditions = RULES[rite].window;
  return stretchesOf(almanac, day, hoursOf(almanac.panchanga, rite, day), place).map(
    (stretch) => new JudgedMoment(stretch, conditions),
  );
}

/** The windows that break no rule but the relaxed ones. */
export function windowsWith(moments: readonly JudgedMoment[], relaxed: readonly WindowRule[]): TimeWindow[] {
  const kept = ~bitsOfRules(relaxed);
  const windows: { start: Instant; end: Instant; lagnas: number[] }[] = [];
  for (const moment of moments) {
    if (moment.breaksAny(kept)) continue;
    const { start, end, lagna } = moment.stretch;
    const last = windows.at(-1);
    if (last?.end === start) {
      last.end = end;
      if (last.lagnas.at(-1) !== lagna) last.lagnas.push(lagna);
    } else windows.push({ start, end, lagnas: [lagna] });
  }
  return windows.filter(({ start, end }) => end - start >= SHORTEST_WINDOW);
}

/**
 * A day's best windows. Counting up through the bits tries every mix of lighter rules before it gives up a
 * weightier one, and then takes back the lighter ones that can be kept after all.
 */
export function bestWindows(day: DayNumber, moments: readonly JudgedMoment[]): MuhuratDay {
  for (let bits = 0; bits < 2 ** WINDOW_RULES.length; bits++) {
    const relaxed = rulesOfBits(bits);
    const windows = windowsWith(moments, relaxed);
    if (windows.length > 0) return { day, windows, relaxed };
  }
  throw new RangeError('The day is shorter than the shortest window.');
}
