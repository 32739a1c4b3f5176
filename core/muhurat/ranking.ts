import type { Panchanga } from '../almanac/panchanga/types';
import { checksOf, countPassed, type Check, type Participant } from './checks';
import type { HeldMuhurat, HeldWindow } from './held';

/** A day with the window that suits the people best. */
export interface RankedDay {
  readonly muhurat: HeldMuhurat;
  /** Missing where the town has none that day. */
  readonly window?: HeldWindow;
  readonly checks: readonly Check[];
  readonly passed: number;
}

const timeOfDayOrder = ({ window }: RankedDay) => (!window ? 2 : window.daytime ? 0 : 1);

const bestFirst = (a: RankedDay, b: RankedDay) =>
  b.passed - a.passed ||
  timeOfDayOrder(a) - timeOfDayOrder(b) ||
  a.muhurat.relaxed.length - b.muhurat.relaxed.length ||
  a.muhurat.day - b.muhurat.day;

/** Every day that it is given: most checks passed first, then daytime, fewest relaxed rules and date. */
export function rankDays(
  panchanga: Panchanga,
  muhurats: readonly HeldMuhurat[],
  people: readonly Participant[],
): RankedDay[] {
  function atItsBest(muhurat: HeldMuhurat): RankedDay {
    const judged = muhurat.windows.map((window) => {
      const checks = checksOf(panchanga, window, people);
      return { muhurat, window, checks, passed: countPassed(checks) };
    });
    return judged.sort(bestFirst)[0] ?? { muhurat, checks: [], passed: 0 };
  }
  return muhurats.map(atItsBest).sort(bestFirst);
}
