import type { BsMonth } from '@/core/dates/calendar';
import { daysOfMonth } from '@/core/dates/months';
import type { DayNumber } from '@/core/dates/types';
import { NATIONAL } from '@/core/almanac/festivals/types';
import { festivalStrings } from '@/lib/festivals/strings';
import { markup, type Markup } from './html';
import type { PrintContext } from './page';

export const monthTitle = ({ f }: PrintContext, month: BsMonth) =>
  `${f.month('BS', month.bsMonth)} ${f.number(month.bsYear)}`;

export const adSpan = ({ f }: PrintContext, { firstDay, days }: BsMonth) =>
  `${f.ad(firstDay)} – ${f.ad(firstDay + days - 1)}`;

export const isNationalHoliday = ({ almanac }: PrintContext, day: DayNumber) =>
  almanac.holidays.on(day).some(({ scope }) => scope.id === NATIONAL);

/** A day's festivals, then its holidays with whom they are for. */
export function eventsOn({ almanac, f }: PrintContext, day: DayNumber, { withMinor = false } = {}): Markup[] {
  const holidays = almanac.holidays.on(day);
  const festivals = almanac.festivals
    .on(day)
    .filter(({ festival }) => withMinor || festival.rank !== 'minor')
    .filter(({ festival }) => !holidays.some((each) => each.festivalId === festival.id))
    .map(({ festival }) => markup`<span>${f.name(festival.name)}</span>`);
  const daysOff = [...new Set(holidays.map(({ name }) => f.name(name)))].map((name) => {
    const scopes = holidays
      .filter((each) => f.name(each.name) === name && each.scope.id !== NATIONAL)
      .map(({ scope }) => f.name(scope.name));
    return markup`<span class="red"><b>${name}</b>${scopes.length > 0 && ` (${scopes.join(', ')})`}</span>`;
  });
  return [...festivals, ...daysOff];
}

/** What a reader must know before trusting the month's festivals and holidays. */
export function monthCautions({ almanac, f, t }: PrintContext, month: BsMonth): string[] {
  const cautions = almanac.holidays.hasNotice(month.bsYear) ? [] : [t.holidaysUnknown];
  const mayMove = daysOfMonth(month).some((day) =>
    almanac.festivals.on(day).some(({ unsettled }) => unsettled),
  );
  return mayMove ? [...cautions, festivalStrings[f.language].unsettled] : cautions;
}
