import type { BsMonth } from '@/core/dates/calendar';
import { isoMonth } from '@/core/dates/iso';
import type { Interval } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { CHANGING_ELEMENTS, courseOf } from '@/core/day/elements';
import { inGhadiPala } from '@/core/day/ghadi';
import { isDayOff } from '@/core/day/holidays';
import { kathmanduDaylight } from '@/core/day/sun';
import { otherDaysNotes } from '@/lib/day/words/both-days';
import { vasasOf } from '@/core/day/vasa';
import { twoDigits } from '@/core/text/digits';
import { elementStrings, spanName, type NamedSeries } from '@/lib/day/words/elements';
import { eventWords } from '@/lib/day/words/occasions';
import { lunarMonthWords, tithiWords } from '@/lib/day/words/tithi';
import { anandadiName } from '@/core/almanac/panchanga/cycle-names';
import { eventsMarkup } from './events';
import { markup } from './html';
import { adSpan, monthCautions, monthTitle, printedDays } from './month';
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
td>div{color:var(--brand)}
td p{display:flex;align-items:center;justify-content:space-between}
td>p>b{font-size:10pt}
td p>span{margin-left:1.5mm;color:var(--soft);text-align:right}
td>span+span::before{content:' · ';color:var(--soft)}
i{display:inline-block;width:1.2mm;font-style:normal}
tbody th{height:4mm;background:var(--brand-wash);color:var(--brand)}`;

function ghadiFigures({ f }: PrintContext, interval: Interval) {
  const { ghadi, pala } = inGhadiPala(interval);
  return f.digits(`${ghadi}|${twoDigits(pala)}`);
}

/** What holds at sunrise, then any that is skipped. The one after those is on the next row. */
function elementLines(context: PrintContext, day: Day, series: NamedSeries) {
  const { f, t } = context;
  const { atSunrise, skipped, lastsAllDay } = courseOf(day, series);
  function endOf({ end }: Interval) {
    if (lastsAllDay) return markup`${series !== 'moonSign' && t.allDay}<i></i>`;
    if (f.ghadiPala)
      return markup`${ghadiFigures(context, { start: kathmanduDaylight(day).start, end })}<i></i>`;
    const clock = wallClock(end, f.zone);
    return markup`${f.clockShort(clock.minute)}<i>${clock.day > day.number && '+'}</i>`;
  }
  return [atSunrise, ...skipped].map(
    (span) => markup`<p>${spanName(series, span, f)} <span>${endOf(span)}</span></p>`,
  );
}

function dayRow(context: PrintContext, day: Day) {
  const { f } = context;
  const daylight = kathmanduDaylight(day);
  const sun = (edge: 'start' | 'end') => f.clockFigures(wallClock(daylight[edge], f.zone).minute);
  // A row is two lines high, so each of these takes a cell's spare line and no width.
  const below = {
    tithi: ghadiFigures(context, daylight),
    nakshatra: elementLines(context, day, 'moonSign'),
    yoga: f.name(anandadiName(vasasOf({ ...day, city: undefined }).anandadi)),
    karana: undefined,
  };
  return markup`<tr><td><p><b class="${isDayOff(day) && 'red'}">${f.number(day.date.day)}</b> <span>${f.weekdayShort(day.number)}<br>${f.adShort(day.number)}</span></p></td>
${CHANGING_ELEMENTS.map((series) => markup`<td>${elementLines(context, day, series)}<div>${below[series]}</div></td>`)}
<td>${sun('start')}<br>${sun('end')}</td><td>${eventsMarkup(eventWords(day, f, { withMinor: true }))}</td></tr>`;
}

export function panchangaTable(context: PrintContext, month: BsMonth) {
  const { f, t } = context;
  const names = elementStrings[f.language];
  const headings = [
    t.columns.date,
    `${names.tithi} / ${t.columns.dinamana}`,
    `${names.nakshatra} / ${names.moonSign}`,
    `${names.yoga} / ${t.columns.anandadi}`,
    names.karana,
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
    notes: [
      ...otherDaysNotes(days, f, () => true),
      t.panchangaKey,
      f.digits(t.ghadiKey),
      ...monthCautions(context, month),
    ],
  });
}
