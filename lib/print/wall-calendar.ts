import type { BsMonth } from '@/core/dates/calendar';
import { weekdayOf } from '@/core/dates/gregorian';
import { isoMonth } from '@/core/dates/iso';
import { daysOfMonth } from '@/core/dates/months';
import type { DayNumber } from '@/core/dates/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { weekdayName } from '@/core/dates/names';
import { PAKSHA_NAMES, tithiName } from '@/core/almanac/panchanga/names';
import { markup } from './html';
import { adSpan, eventsOn, isNationalHoliday, monthCautions, monthTitle } from './month';
import { printPage, type PrintContext } from './page';

const CSS = `
h1{font-size:28pt}
header p{font-size:12pt}
table{height:100%;table-layout:fixed;font-size:8pt;line-height:1.3}
table:lang(ne){font-size:9.5pt}
th{height:7mm;font-size:10pt;text-align:center}
td{padding:0 1.6mm .8mm;border:.2mm solid var(--outline);vertical-align:top}
td:empty{background:var(--well)}
td>div{display:flex;align-items:center;justify-content:space-between;text-align:right}
td>div>b{margin:1.5mm 1mm 0 0;font-size:32pt;line-height:11.5mm}
td>span{display:block}
.holiday{background:var(--red-wash);border-bottom:.8mm solid var(--red)}`;

/** As on a printed patro, the month's days for these stand under the grid. */
const LISTED_RITES = ['bibaha', 'bratabandha', 'pasni'] as const;

function cell(context: PrintContext, day: DayNumber, date: number) {
  const { almanac, f } = context;
  const { paksha, tithiNumber } = almanac.entry(day);
  const holiday = isNationalHoliday(context, day);
  const dayOff = holiday || almanac.holidays.isWeeklyDayOff(day);
  const opensFortnight = date === 1 || almanac.entry(day - 1).paksha !== paksha;
  return markup`<td class="${holiday && 'holiday'}"><div><b class="${dayOff && 'red'}">${f.number(date)}</b>
<p class="soft"><b>${f.adShort(day)}</b><br>${opensFortnight && `${f.name(PAKSHA_NAMES[paksha])} `}${f.name(tithiName(tithiNumber))}</p></div>
${eventsOn(context, day)}</td>`;
}

function muhuratNotes({ almanac, f, t }: PrintContext, month: BsMonth): string[] {
  return LISTED_RITES.flatMap((rite) => {
    const dates = daysOfMonth(month)
      .filter((day) => almanac.muhurats.on(day).some((muhurat) => muhurat.rite === rite))
      .map((day) => f.number(day - month.firstDay + 1));
    return dates.length > 0 ? [t.muhuratDays(f.name(CEREMONY_NAMES[rite]), dates.join(', '))] : [];
  });
}

export function wallCalendar(context: PrintContext, month: BsMonth) {
  const { f, t } = context;
  const blanks = weekdayOf(month.firstDay);
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const weeks = Math.ceil((blanks + month.days) / 7);
  const rows = Array.from({ length: weeks }, (_, week) => {
    const cells = weekdays.map((weekday) => {
      const date = week * 7 + weekday - blanks + 1;
      return date >= 1 && date <= month.days
        ? cell(context, month.firstDay + date - 1, date)
        : markup`<td></td>`;
    });
    return markup`<tr>${cells}</tr>`;
  });

  return printPage(context, {
    name: `calendar-${isoMonth(month.bsYear, month.bsMonth)}`,
    orientation: 'landscape',
    year: month.bsYear,
    title: monthTitle(context, month),
    subtitle: adSpan(context, month),
    css: `${CSS}td{height:${120 / weeks}mm}`,
    headings: weekdays.map((weekday) => f.name(weekdayName(weekday))),
    rows,
    notes: [...muhuratNotes(context, month), t.calendarKey, ...monthCautions(context, month)],
  });
}
