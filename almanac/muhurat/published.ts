import type { Calendar } from '@/core/dates/calendar';
import { addDays, type DayNumber } from '@/core/dates/types';
import { RITES, type MuhuratSource, type Rite } from '@/core/almanac/muhurat/types';
import { bsMonthName } from '@/core/dates/names';
import { InputError } from '../errors';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats, type Cell } from '../tables/table';

export interface PublishedList {
  readonly year: number;
  readonly rite: Rite;
  readonly source: MuhuratSource;
  readonly days: readonly DayNumber[];
}

/** Days of one month as a patro lists them: "7 8 22" or "७, ८, २२". */
const dayList: Cell<number[]> = (text) => {
  const days = text
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map((day) => cell.integer(1, 32)(day));
  const repeated = days.find((day, index) => days.indexOf(day) < index);
  if (repeated) throw new InputError(`Day ${repeated} is given twice.`);
  return days;
};

const titleOf = ({ year, rite }: { year: number; rite: Rite }) => `The ${rite} list of ${year}`;

/** muhurat-lists.csv has a row for each published list, and muhurat-days.csv one for each of its months. */
export function readPublishedLists(sources: string, calendar: Calendar): PublishedList[] {
  const key = { year: cell.integer(calendar.firstYear, calendar.lastYear), rite: cell.choice(RITES) };
  const lists = readTable(sources, 'muhurat-lists.csv', {
    ...key,
    extent: cell.choice(['whole', 'partial']),
    publisher_ne: cell.text,
    publisher_en: cell.text,
  });
  const months = readTable(sources, 'muhurat-days.csv', {
    ...key,
    month: cell.numberOrName(12, bsMonthName),
    days: dayList,
  });
  refuseRepeats(lists, titleOf);
  refuseRepeats(months, (row) => `${titleOf(row)} for ${bsMonthName(row.month[0]!).en}`);

  const daysByList = new Map(lists.map((list) => [titleOf(list), [] as DayNumber[]]));
  for (const row of months) {
    const days = daysByList.get(titleOf(row)) ?? refuse(row, `${titleOf(row)} is not in muhurat-lists.csv.`);
    const month = calendar.month(row.year, row.month[0]!);
    for (const day of row.days) {
      if (day > month.days) refuse(row, `The month has ${month.days} days, so it has no day ${day}.`);
      days.push(addDays(month.firstDay, day - 1));
    }
  }
  const empty = lists.find((list) => daysByList.get(titleOf(list))!.length === 0);
  if (empty) refuse(empty, `${titleOf(empty)} has no days in muhurat-days.csv.`);

  return lists.map((list) => ({
    year: list.year,
    rite: list.rite,
    source: {
      publisher: { ne: list.publisher_ne, en: list.publisher_en },
      partial: list.extent === 'partial',
    },
    days: daysByList.get(titleOf(list))!.sort((a, b) => a - b),
  }));
}
