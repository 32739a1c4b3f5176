import type { BsMonth } from '@/core/dates/calendar';
import { addDays } from '@/core/dates/types';
import { monthAt } from '@/core/day/day';
import { festivalMayMove } from '@/core/day/festivals';
import type { EventWords } from '@/lib/day/words/occasions';
import { festivalStrings } from '@/lib/festivals/strings';
import { markup, type Markup } from './html';
import type { PrintContext } from './page';

export const monthTitle = ({ f }: PrintContext, month: BsMonth) =>
  `${f.month('BS', month.bsMonth)} ${f.number(month.bsYear)}`;

export const adSpan = ({ f }: PrintContext, { firstDay, days }: BsMonth) =>
  `${f.ad(firstDay)} – ${f.ad(addDays(firstDay, days - 1))}`;

export const printedDays = ({ almanac }: PrintContext, { bsYear, bsMonth }: BsMonth) =>
  monthAt({ almanac }, { year: bsYear, month: bsMonth });

/** A day's festivals, then its holidays in bold. */
export const eventsMarkup = (events: readonly EventWords[]): Markup[] =>
  events.map(({ name, isHoliday, groups }) =>
    isHoliday
      ? markup`<span class="red"><b>${name}</b>${groups.length > 0 && ` (${groups.join(', ')})`}</span>`
      : markup`<span>${name}</span>`,
  );

/** What a reader must know before trusting the month's festivals and holidays. */
export function monthCautions(context: PrintContext, month: BsMonth): string[] {
  const { almanac, f, t } = context;
  const cautions = almanac.holidays.hasNotice(month.bsYear) ? [] : [t.holidaysUnknown];
  const mayMove = printedDays(context, month).some(festivalMayMove);
  return mayMove ? [...cautions, festivalStrings[f.language].unsettled] : cautions;
}
