import type { BsMonth } from '@/core/dates/calendar';
import { isoMonth } from '@/core/dates/iso';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { weekdayName } from '@/core/dates/names';
import type { Day } from '@/core/day/day';
import { isDayOff } from '@/core/day/holidays';
import { publishedMuhurats } from '@/core/day/muhurats';
import { tithiOf } from '@/core/day/tithi';
import { otherDaysNotes } from '@/lib/day/words/both-days';
import { eventWords, type EventWords } from '@/lib/day/words/occasions';
import { tithiWords } from '@/lib/day/words/tithi';
import { eventsMarkup } from './events';
import { markup } from './html';
import {
  adSpan,
  holidayClass,
  monthCautions,
  monthsOf,
  monthTitle,
  printedDays,
  WEEKDAYS,
  weeksOf,
} from './month';
import { printSheets, type PrintContext, type Sheet } from './page';

const CSS = `
h1{font-size:28pt}
header p{font-size:12pt}
table{height:100%;table-layout:fixed;font-size:8pt;line-height:1.3}
table:lang(ne){font-size:9.5pt}
th{height:7mm;font-size:10pt;text-align:center}
td{height:var(--week);padding:0 1.6mm .8mm;border:.2mm solid var(--outline);vertical-align:top}
td:empty{background:var(--well)}
td>div{display:flex;align-items:center;justify-content:space-between;text-align:right}
td>div>b{margin:1.5mm 1mm 0 0;font-size:32pt;line-height:11.5mm}
td>span{display:block;font-size:var(--names);overflow-wrap:anywhere}
.holiday{background:var(--red-wash);border-bottom:.8mm solid var(--red)}
td.expected{background:linear-gradient(transparent,var(--red-wash));border-bottom:.6mm dashed var(--red)}`;

/** As on a printed patro, the month's days for these stand under the grid. */
const LISTED_RITES = ['bibaha', 'bratabandha', 'pasni'] as const;

const MOST_NAMES_IN_A_CELL = 5;
const LETTERS_ON_A_LINE = 24;

/** In millimetres: all the weeks together, the numerals of one, and a line of names. */
const ROOM = { weeks: 150, numerals: 15, line: { en: 3.7, ne: 4.4 } };

function cellEvents({ f, t }: PrintContext, day: Day): EventWords[] {
  const events = eventWords(day, f);
  const shown = events.length > MOST_NAMES_IN_A_CELL ? MOST_NAMES_IN_A_CELL - 1 : events.length;
  const rest = { name: t.andMore(f.number(events.length - shown)), isHoliday: false, groups: [] };
  return shown < events.length ? [...events.slice(0, shown), rest] : events;
}

/** The size of the names, as a share of the usual, at which a crowded month still fits its sheet. */
function namesSize(context: PrintContext, weeks: readonly (Day | undefined)[][]): number {
  const letters = ({ name, groups, expected }: EventWords) =>
    [name, ...groups, expected ? context.t.expected : ''].join('  ').length;
  const lengths = weeks.map((week) => week.map((day) => (day ? cellEvents(context, day).map(letters) : [])));
  function fits(size: number) {
    const linesOf = (names: number[]) =>
      names.reduce((sum, length) => sum + Math.ceil((length * size) / LETTERS_ON_A_LINE), 0);
    const lines = lengths.reduce((sum, week) => sum + Math.max(1, ...week.map(linesOf)), 0);
    return weeks.length * ROOM.numerals + lines * size * ROOM.line[context.f.language] <= ROOM.weeks;
  }
  return [1, 0.9, 0.8, 0.7, 0.6].find(fits) ?? 0.5;
}

function cell(context: PrintContext, day: Day, dayBefore: Day | undefined) {
  const { f } = context;
  const { paksha, names } = tithiWords(day, f);
  const opensFortnight = !dayBefore || tithiOf(dayBefore).paksha !== tithiOf(day).paksha;
  const tithis = names.map((name, at) => markup`<br>${at === 0 && opensFortnight && `${paksha} `}${name}`);
  return markup`<td class="${holidayClass(day)}"><div><b class="${isDayOff(day) && 'red'}">${f.number(day.date.day)}</b>
<p class="soft"><b>${f.adShort(day.number)}</b>${tithis}</p></div>
${eventsMarkup(cellEvents(context, day))}</td>`;
}

function muhuratNotes({ f, t }: PrintContext, days: readonly Day[]): string[] {
  return LISTED_RITES.flatMap((rite) => {
    const dates = days
      .filter((day) => publishedMuhurats(day).some((muhurat) => muhurat.rite === rite))
      .map(({ date }) => f.number(date.day));
    return dates.length > 0 ? [t.muhuratDays(f.name(CEREMONY_NAMES[rite]), dates.join(', '))] : [];
  });
}

function monthSheet(context: PrintContext, month: BsMonth): Sheet {
  const { f, t } = context;
  const days = printedDays(context, month);
  const weeks = weeksOf(days);
  const sizes = `--week:${110 / weeks.length}mm;--names:${namesSize(context, weeks)}em`;
  const cellOf = (day?: Day) => (day ? cell(context, day, days[day.date.day - 2]) : markup`<td></td>`);
  return {
    year: month.bsYear,
    title: monthTitle(context, month),
    subtitle: adSpan(context, month),
    headings: WEEKDAYS.map((weekday) => f.name(weekdayName(weekday))),
    rows: weeks.map((week) => markup`<tr style="${sizes}">${week.map(cellOf)}</tr>`),
    notes: [
      ...muhuratNotes(context, days),
      ...otherDaysNotes(days, f),
      t.calendarKey,
      ...monthCautions(context, month),
    ],
  };
}

const printMonths = (context: PrintContext, name: string, months: readonly BsMonth[]) =>
  printSheets(
    context,
    { name, orientation: 'landscape', css: CSS },
    months.map((month) => monthSheet(context, month)),
  );

export const wallCalendar = (context: PrintContext, month: BsMonth) =>
  printMonths(context, `calendar-${isoMonth(month.bsYear, month.bsMonth)}`, [month]);

/** A sheet for each month of the year. */
export const twelveMonths = (context: PrintContext, year: number) =>
  printMonths(context, `calendar-${year}`, monthsOf(context, year));
