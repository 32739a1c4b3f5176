import type { CsvRow } from '../../files/csv/rows';
import { isDateProblem, parseDate } from '../../dates/parse';
import { bsDate, type BsDate, type Era } from '../../dates/types';
import { eraNamedBy, namesDates } from './headings';

export interface SheetColumn {
  readonly index: number;
  readonly heading: string;
  /** Its first date, or else its first value. */
  readonly example: string;
  /** How many of the sampled rows hold something in it, and how many a date. */
  readonly filled: number;
  readonly dates: number;
  /** The era that its heading or its dates point to, if they point to one. */
  readonly era?: Era;
}

/** Records hold these years in both eras. An earlier one points to AD, and a later one to BS. */
const SHARED_YEARS = { first: 1970, last: 2050 };

/** A name or a serial number, which is no date and need not be parsed. */
const NAME_OR_COUNT = /^(?:[a-z\u0900-\u0963 ]*|[\d०-९]{1,7})$/i;

/** Written as a date, whether or not that date exists. */
export function isDate(cell: string): boolean {
  if (NAME_OR_COUNT.test(cell)) return false;
  const parsed = parseDate(cell, 'BS');
  return !isDateProblem(parsed) || parsed.kind !== 'unreadable';
}

/** How a spreadsheet writes a date that it has recognised. */
const SPREADSHEET_DATE = /^\d\d?-[a-z]{3}-\d{4}$/i;

/** A spreadsheet turns a typed BS 2080-04-15 into "15-Apr-2080". The year gives it away. */
export function retypedBsDate(cell: string): BsDate | undefined {
  if (!SPREADSHEET_DATE.test(cell)) return undefined;
  const date = parseDate(cell, 'AD');
  if (isDateProblem(date) || date.year <= SHARED_YEARS.last) return undefined;
  return bsDate(date.year, date.month, date.day);
}

function eraOfDate(cell: string): Era | undefined {
  if (retypedBsDate(cell)) return 'BS';
  const asBs = parseDate(cell, 'BS');
  for (const parsed of [asBs, parseDate(cell, 'AD')])
    if (isDateProblem(parsed) && parsed.kind === 'other-era') return parsed.written;
  const date = isDateProblem(asBs) ? parseDate(cell, 'BS', 'day-first') : asBs;
  if (isDateProblem(date)) return undefined;
  if (date.year < SHARED_YEARS.first) return 'AD';
  return date.year > SHARED_YEARS.last ? 'BS' : undefined;
}

function eraOfMost(dates: readonly string[]): Era | undefined {
  const eras = dates.map(eraOfDate);
  return (['BS', 'AD'] as const).find((era) => eras.filter((one) => one === era).length * 2 > eras.length);
}

/** How far a row's last filled cell lies. Spreadsheets often save thousands of empty ones after it. */
export const filledWidth = ({ cells }: CsvRow) => cells.findLastIndex(Boolean) + 1;

/** The cells of each column, without the empty ones. */
export function cellsByColumn(rows: readonly CsvRow[]): string[][] {
  const width = Math.max(0, ...rows.map(filledWidth));
  return Array.from({ length: width }, (_, index) =>
    rows.map((row) => row.cells[index] ?? '').filter(Boolean),
  );
}

/** The columns that have a heading or a value. */
export function describeColumns(header: CsvRow | undefined, body: readonly CsvRow[]): SheetColumn[] {
  const filled = cellsByColumn(body);
  const width = Math.max(filled.length, header ? filledWidth(header) : 0);
  return Array.from({ length: width }, (_, index) => filled[index] ?? []).flatMap((cells, index) => {
    const heading = header?.cells[index] ?? '';
    if (!heading && cells.length === 0) return [];
    const dates = cells.filter(isDate);
    return {
      index,
      heading,
      example: dates[0] ?? cells[0] ?? '',
      filled: cells.length,
      dates: dates.length,
      era: eraNamedBy(heading) ?? eraOfMost(dates),
    };
  });
}

/** Each of these narrows the choice of column, unless it would leave none. */
const clues = (mostDates: number, era?: Era): ((column: SheetColumn) => boolean)[] => [
  ({ dates, heading }) => dates > 0 || namesDates(heading),
  ({ dates, filled, heading }) => dates * 2 > (heading ? filled : mostDates) || namesDates(heading),
  ({ filled }) => filled > 0,
  ({ dates, heading }) => dates > 0 || (!!era && eraNamedBy(heading) === era),
  (column) => !era || (column.era ?? era) === era,
  ({ dates }) => dates > 0,
  ({ heading }) => !!era && eraNamedBy(heading) === era,
];

/** The one column that holds dates of `era`. Where several could, there is none, and the user is asked. */
export function likeliestColumn(columns: readonly SheetColumn[], era?: Era): SheetColumn | undefined {
  const mostDates = Math.max(...columns.map(({ dates }) => dates));
  let left = columns;
  for (const clue of clues(mostDates, era)) if (left.some(clue)) left = left.filter(clue);
  return left.length === 1 ? left[0] : undefined;
}
