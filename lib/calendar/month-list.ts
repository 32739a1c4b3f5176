import { otherEra, type DayNumber } from '@/core/dates/types';
import { festivalsOf, isNeededOnWaking } from '@/core/day/festivals';
import { officeEntriesOf } from '@/core/day/holidays';
import { keptAt } from '@/core/day/kept';
import { daysOfEntry } from '@/core/day/office';
import { otherDayLine } from '@/lib/day/words/both-days';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Cell } from './cells';
import type { MonthModel } from './month-model';
import { calendarStrings } from './strings';

/** A day on which something happens, for the list under the grid. */
export interface ListedDay {
  readonly cell: Cell;
  readonly weekday: string;
  readonly title: string;
  /** The other calendar's date and whose holiday it is; abroad, also a line for each day that differs. */
  readonly detail: string;
  /** The user's reminders, unless they are the title. */
  readonly reminders?: string;
}

/** A vacation is listed once, with its dates, and not on each of its days. */
function officeNames({ day }: Cell, { firstDay, month, inputs: { f } }: MonthModel): string[] {
  return officeEntriesOf(day).flatMap((entry) => {
    const days = daysOfEntry(day.almanac.calendar, entry);
    if (day.number !== firstDay && day.number !== days[0]) return [];
    if (days.length === 1) return entry.name;
    return `${entry.name} (${f.short(month.era, days[0]!)} – ${f.short(month.era, days.at(-1)!)})`;
  });
}

/** A line for each other day in the city. It names its festivals, unless all the row's move together. */
function cityLines({ day, occasions }: Cell, f: Formatter): string[] {
  if (!day.city) return [];
  const moved = new Map<string, string[]>();
  for (const inNepal of festivalsOf(day)) {
    const line = isNeededOnWaking(inNepal.festival) && otherDayLine(day, keptAt(day, inNepal), f);
    if (line) moved.set(line, [...(moved.get(line) ?? []), f.name(inNepal.festival.name)]);
  }
  return [...moved].map(([line, names]) =>
    names.length < occasions.length ? `${line} (${names.join(', ')})` : line,
  );
}

export function listedDays(model: MonthModel, eclipses: ReadonlyMap<DayNumber, string>): ListedDay[] {
  const { f, context } = model.inputs;
  const listed: ListedDay[] = [];
  for (const cell of model.cells) {
    const { number } = cell.day;
    const names = cell.occasions.concat(
      eclipses.get(number) ?? [],
      context.office ? officeNames(cell, model) : [],
    );
    const title = [...new Set(names)].join(' · ') || cell.reminders;
    if (!title) continue;
    const date = f.short(otherEra(model.month.era), number);
    listed.push({
      cell,
      weekday: f.weekdayShort(number),
      title,
      detail: [cell.holidayLabel ? `${date} · ${cell.holidayLabel}` : date]
        .concat(cityLines(cell, f))
        .join('\n'),
      reminders: names.length > 0 ? cell.reminders : undefined,
    });
  }
  return listed;
}

/** "12 holidays" or "11 expected": the days that a holiday gives the user off. */
export function holidayCount({ cells, inputs: { f } }: MonthModel): string | undefined {
  const t = calendarStrings[f.language];
  const mine = cells.filter(({ off }) => off.holiday === 'mine');
  if (mine.length === 0) return undefined;
  const count = f.number(mine.length);
  return mine.some(({ off }) => off.expected)
    ? t.expectedCount(count)
    : t.holidayCount(count, mine.length === 1);
}
