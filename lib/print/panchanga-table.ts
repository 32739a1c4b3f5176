import type { BsMonth } from '@/core/dates/calendar';
import { isoMonth } from '@/core/dates/iso';
import { wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { CHANGING_ELEMENTS, courseOf } from '@/core/day/elements';
import { isDayOff } from '@/core/day/holidays';
import { kathmanduDaylight } from '@/core/day/sun';
import { otherDaysNotes } from '@/lib/day/words/both-days';
import { elementStrings, spanName, type NamedSeries } from '@/lib/day/words/elements';
import { eventWords } from '@/lib/day/words/occasions';
import { lunarMonthWords, tithiWords } from '@/lib/day/words/tithi';
import { markup } from './html';
import { adSpan, eventsMarkup, monthCautions, monthTitle, printedDays } from './month';
import { printPage, type PrintContext } from './page';

const CSS = `
table{height:100%;font-size:6.75pt;line-height:8.5pt}
table:lang(ne){font-size:7.5pt;line-height:9pt}
th,td{padding:0 1mm;white-space:nowrap}
th:lang(ne),td:lang(ne){padding:0 1.6mm}
th{height:5.5mm}
td{height:5.6mm}
td+td{border-left:.2mm solid var(--hairline)}
td:last-child{width:100%;white-space:normal}
td>p{display:flex;align-items:center;justify-content:space-between}
td>p>b{font-size:10pt}
td>p>span{margin-left:1.5mm;color:var(--soft);text-align:right}
td>span+span::before{content:' · ';color:var(--soft)}
i{display:inline-block;width:1.2mm;font-style:normal}
tbody th{height:4mm;background:var(--brand-wash);color:var(--brand)}`;

/** What holds at sunrise, then any that is skipped. The one after those is on the next row. */
function elementCell({ f, t }: PrintContext, day: Day, series: NamedSeries) {
  const { atSunrise, skipped, lastsAllDay } = courseOf(day, series);
  const lines = [atSunrise, ...skipped].map((span) => {
    const end = wallClock(span.end, f.zone);
    const afterMidnight = !lastsAllDay && end.day > day.number;
    return markup`<p>${spanName(series, span, f)} <span>${lastsAllDay ? t.allDay : f.clockShort(end.minute)}<i>${afterMidnight && '+'}</i></span></p>`;
  });
  return markup`<td>${lines}</td>`;
}

function dayRow(context: PrintContext, day: Day) {
  const { f } = context;
  const daylight = kathmanduDaylight(day);
  const sun = (edge: 'start' | 'end') => f.clockFigures(wallClock(daylight[edge], f.zone).minute);
  return markup`<tr><td><p><b class="${isDayOff(day) && 'red'}">${f.number(day.date.day)}</b> <span>${f.weekdayShort(day.number)}<br>${f.adShort(day.number)}</span></p></td>
${CHANGING_ELEMENTS.map((series) => elementCell(context, day, series))}
<td>${sun('start')}<br>${sun('end')}</td><td>${eventsMarkup(eventWords(day, f, { withMinor: true }))}</td></tr>`;
}

export function panchangaTable(context: PrintContext, month: BsMonth) {
  const { f, t } = context;
  const headings = [
    t.columns.date,
    ...CHANGING_ELEMENTS.map((series) => elementStrings[f.language][series]),
    t.columns.sun,
    t.columns.events,
  ];
  const days = printedDays(context, month);
  const fortnights = days.map((day) => t.fortnight(lunarMonthWords(day, f).value, tithiWords(day, f).paksha));
  const rows = days.map((day, index) => {
    const opens = fortnights[index] !== fortnights[index - 1];
    return markup`${opens && markup`<tr><th colspan="${`${headings.length}`}">${fortnights[index]}</th></tr>`}
${dayRow(context, day)}`;
  });

  return printPage(context, {
    name: `panchanga-${isoMonth(month.bsYear, month.bsMonth)}`,
    orientation: 'portrait',
    year: month.bsYear,
    title: t.panchangaOf(monthTitle(context, month)),
    subtitle: adSpan(context, month),
    css: CSS,
    headings,
    rows,
    notes: [...otherDaysNotes(days, f, () => true), t.panchangaKey, ...monthCautions(context, month)],
  });
}
