import type { BsMonth } from '@/core/dates/calendar';
import { weekdayOf } from '@/core/dates/gregorian';
import { isoMonth } from '@/core/dates/iso';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { weekdayName } from '@/core/dates/names';
import type { Day } from '@/core/day/day';
import { holidayReach, isDayOff } from '@/core/day/holidays';
import { publishedMuhurats } from '@/core/day/muhurats';
import { tithiOf } from '@/core/day/tithi';
import { eventWords } from '@/lib/day/words/occasions';
import { tithiWords } from '@/lib/day/words/tithi';
import { markup } from './html';
import { adSpan, eventsMarkup, monthCautions, monthTitle, printedDays } from './month';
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

function cell({ f }: PrintContext, day: Day, dayBefore: Day | undefined) {
  const { paksha, names } = tithiWords(day, f);
  const opensFortnight = !dayBefore || tithiOf(dayBefore).paksha !== tithiOf(day).paksha;
  const tithis = names.map((name, at) => markup`<br>${at === 0 && opensFortnight && `${paksha} `}${name}`);
  return markup`<td class="${holidayReach(day) === 'national' && 'holiday'}"><div><b class="${isDayOff(day) && 'red'}">${f.number(day.date.day)}</b>
<p class="soft"><b>${f.adShort(day.number)}</b>${tithis}</p></div>
${eventsMarkup(eventWords(day, f))}</td>`;
}

function muhuratNotes({ f, t }: PrintContext, days: readonly Day[]): string[] {
  return LISTED_RITES.flatMap((rite) => {
    const dates = days
      .filter((day) => publishedMuhurats(day).some((muhurat) => muhurat.rite === rite))
      .map(({ date }) => f.number(date.day));
    return dates.length > 0 ? [t.muhuratDays(f.name(CEREMONY_NAMES[rite]), dates.join(', '))] : [];
  });
}

export function wallCalendar(context: PrintContext, month: BsMonth) {
  const { f, t } = context;
  const days = printedDays(context, month);
  const blanks = weekdayOf(month.firstDay);
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const weeks = Math.ceil((blanks + month.days) / 7);
  const rows = Array.from({ length: weeks }, (_, week) => {
    const cells = weekdays.map((weekday) => {
      const index = week * 7 + weekday - blanks;
      const day = days[index];
      return day ? cell(context, day, days[index - 1]) : markup`<td></td>`;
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
    notes: [...muhuratNotes(context, days), t.calendarKey, ...monthCautions(context, month)],
  });
}
