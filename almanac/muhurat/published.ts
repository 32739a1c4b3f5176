import type { Calendar } from '@/core/dates/calendar';
import type { DayNumber } from '@/core/dates/types';
import { RITES, type MuhuratSource, type Rite } from '@/core/muhurat/types';
import { InputError } from '../errors';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats, type Cell } from '../tables/table';

export interface PublishedList {
  readonly year: number;
  readonly rite: Rite;
  readonly source: MuhuratSource;
  readonly days: readonly DayNumber[];
}

// prettier-ignore
const MONTHS = [
  'baisakh', 'jestha', 'asar', 'shrawan', 'bhadra', 'ashwin',
  'kartik', 'mangsir', 'poush', 'magh', 'falgun', 'chaitra',
] as const;

/** Days of one month as a patro lists them: "7 8 22" or "७, ८, २२". */
const dayList: Cell<number[]> = (text) => {
  const days = text.split(/[\s,;]+/).filter(Boolean).map((day) => cell.integer(1, 32)(day));
  const repeated = days.find((day, index) => days.indexOf(day) < index);
  if (repeated) throw new InputError(`Day ${repeated} is given twice.`);
  return days.sort((a, b) => a - b);
};

const monthColumns = Object.fromEntries(MONTHS.map((month) => [month, cell.optional(dayList)])) as Record<
  (typeof MONTHS)[number],
  Cell<number[] | undefined>
>;

/** Reads muhurats.csv: a row for each published list, with a column for each month. */
export function readPublishedLists(sources: string, calendar: Calendar): PublishedList[] {
  const rows = readTable(sources, 'muhurats.csv', {
    year: cell.integer(calendar.firstYear, calendar.lastYear),
    rite: cell.choice(RITES),
    ...monthColumns,
    extent: cell.choice(['whole', 'partial']),
    publisher_ne: cell.text,
    publisher_en: cell.text,
  });
  refuseRepeats(rows, ({ year, rite }) => `The ${rite} list of ${year}`);
  return rows.map((row) => ({
    year: row.year,
    rite: row.rite,
    source: { publisher: { ne: row.publisher_ne, en: row.publisher_en }, partial: row.extent === 'partial' },
    days: MONTHS.flatMap((name, index) => {
      const { firstDay, days } = calendar.month(row.year, index + 1);
      return (row[name] ?? []).map((day) =>
        day <= days ? firstDay + day - 1 : refuse(row, `${name}: The month has ${days} days, so no day ${day}.`),
      );
    }),
  }));
}
