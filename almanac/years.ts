import { join } from 'node:path';
import { Calendar } from '@/core/dates/calendar';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import { addDays } from '@/core/dates/types';
import { packInstant } from '@/core/dates/zone';
import { bsMonthName } from '@/core/dates/names';
import { rashiName } from '@/core/almanac/panchanga/names';
import { METHODS, MONTH_STATUSES, PANCHANGA_STATUSES } from '@/core/almanac/pack/format';
import type { Approval, YearStatus } from '@/core/almanac/panchanga/types';
import { InputError } from './errors';
import { sunLongitude } from '@/core/sky/surya-siddhanta';
import * as cell from './tables/cells';
import { readTable, refuse, refuseRepeats, type Cell, type Row } from './tables/table';

const MONTHS = [
  'baisakh',
  'jestha',
  'asar',
  'shrawan',
  'bhadra',
  'ashwin',
  'kartik',
  'mangsir',
  'poush',
  'magh',
  'falgun',
  'chaitra',
] as const;

const YEAR_COLUMNS = {
  year: cell.integer(1900, 2300),
  starts_ad: cell.adDay,
  ...(Object.fromEntries(MONTHS.map((month) => [month, cell.integer(29, 32)])) as Record<
    (typeof MONTHS)[number],
    Cell<number>
  >),
  months_status: cell.choice(MONTH_STATUSES),
  panchanga_status: cell.choice(PANCHANGA_STATUSES),
  method: cell.choice(METHODS),
};

/** The table is the authority, but a month that starts this many degrees (about as many days) from its sankranti is a slip. */
const SLIP_DEGREES = 2;

export interface SourceYear {
  readonly year: number;
  readonly monthLengths: readonly number[];
  readonly status: YearStatus;
}

function checkRow(row: Row<typeof YEAR_COLUMNS>, expectedYear: number, calendar: Calendar): void {
  if (row.year !== expectedYear)
    refuse(row, `Expected the year ${expectedYear}: years follow each other without a gap.`);
  const { firstDay } = calendar.year(row.year);
  if (row.starts_ad !== firstDay)
    refuse(
      row,
      `starts_ad is ${isoDate(dayToAd(row.starts_ad))}, but the months of ${row.year - 1} lead to ${isoDate(dayToAd(firstDay))}.`,
    );
  let start = firstDay;
  for (let index = 0; index <= 12; index++) {
    const away = Math.abs(((sunLongitude(packInstant(start, 720)) - index * 30 + 540) % 360) - 180);
    const month = (index % 12) + 1;
    if (away > SLIP_DEGREES)
      refuse(
        row,
        `${bsMonthName(month).en} would start about ${Math.round(away)} days from the Sun's entry into ${rashiName(month).en}.`,
      );
    start = addDays(start, row[MONTHS[month - 1]!]);
  }
}

function readApprovals(sources: string, calendar: Calendar): Map<number, Approval> {
  const rows = readTable(sources, 'approvals.csv', {
    year: cell.integer(calendar.firstYear, calendar.lastYear),
    authority: cell.text,
    reference: cell.text,
    date: cell.bsDay(calendar),
  });
  refuseRepeats(rows, ({ year }) => `An approval for ${year}`);
  return new Map(
    rows.map(({ year, authority, reference, date }) => [
      year,
      { authority, reference, date: isoDate(calendar.toBs(date)) },
    ]),
  );
}

/** The month table, with each year's statuses, method and approval. */
export function readYears(sources: string): { calendar: Calendar; years: SourceYear[] } {
  const rows = readTable(sources, 'years.csv', YEAR_COLUMNS);
  refuseRepeats(rows, ({ year }) => `The year ${year}`);
  const [first] = rows.sort((a, b) => a.year - b.year);
  if (!first) throw new InputError(`${join(sources, 'years.csv')} has no years.`);
  const lengths = rows.map((row) => MONTHS.map((month) => row[month]));
  const calendar = new Calendar(first.year, first.starts_ad, lengths.flat());
  rows.forEach((row, index) => checkRow(row, first.year + index, calendar));
  const approvals = readApprovals(sources, calendar);
  const years = rows.map(({ year, months_status, panchanga_status, method }, index) => ({
    year,
    monthLengths: lengths[index]!,
    status: { months: months_status, panchanga: panchanga_status, method, approval: approvals.get(year) },
  }));
  return { calendar, years };
}
