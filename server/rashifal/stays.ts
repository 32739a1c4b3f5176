import type { Chart } from '@/core/sky/chart';
import type { Graha } from '@/core/sky/grahas';
import type { BsDate } from '@/core/dates/types';
import { transitOf, type Transit } from './gochara';

export interface ChartedDay {
  readonly date: BsDate;
  readonly chart: Chart;
}

/** A graha's unbroken run of days in one sign. It lacks `from` or `until` where it reaches the period's edge. */
export interface Stay extends Transit {
  readonly days: number;
  readonly from?: BsDate;
  readonly until?: BsDate;
}

/** A change of sign this close to the period's start or end is not worth a date. */
const EDGE_DAYS = 2;

function greatest<T>(items: readonly T[], size: (item: T) => number): T {
  return items.reduce((best, item) => (size(item) > size(best) ? item : best));
}

/** A stay counts as obstructed when it is so on most of its days, and then by the graha that is most often there. */
function mainVedha(transits: readonly Transit[]): Graha | undefined {
  const vedhas = transits.flatMap(({ vedha }) => vedha ?? []);
  if (vedhas.length * 2 <= transits.length) return undefined;
  return greatest([...new Set(vedhas)], (graha) => vedhas.filter((other) => other === graha).length);
}

export function staysOf(period: readonly ChartedDay[], graha: Graha, rashi: number): Stay[] {
  const stays: Stay[] = [];
  let first = 0;
  period.forEach(({ date, chart }, index) => {
    const next = period[index + 1];
    if (next?.chart[graha] === chart[graha]) return;
    const transits = period.slice(first, index + 1).map((day) => transitOf(day.chart, graha, rashi));
    stays.push({
      ...transits[0]!,
      vedha: mainVedha(transits),
      days: transits.length,
      from: first > EDGE_DAYS ? period[first]!.date : undefined,
      until: index < period.length - 1 - EDGE_DAYS ? date : undefined,
    });
    first = index + 1;
  });
  return stays;
}

/** The longest stay in the sign where the graha spends most of the period. */
export function mainStay(stays: readonly Stay[]): Stay {
  const inSign = ({ sign }: Stay) => stays.filter((stay) => stay.sign === sign);
  const most = greatest(stays, (stay) => inSign(stay).reduce((sum, { days }) => sum + days, 0));
  return greatest(inSign(most), ({ days }) => days);
}
