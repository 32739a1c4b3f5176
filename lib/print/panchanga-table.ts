import type { BsMonth } from '@/core/dates/calendar';
import { isoMonth } from '@/core/dates/iso';
import { daysOfMonth } from '@/core/dates/months';
import type { DayNumber } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import {
  karanaName,
  nakshatraName,
  PAKSHA_NAMES,
  pakshaOf,
  tithiName,
  yogaName,
} from '@/core/almanac/panchanga/names';
import { lunarDateAt, shownMonthName } from '@/core/almanac/panchanga/lunar-date';
import { markup } from './html';
import { adSpan, eventsOn, isNationalHoliday, monthCautions, monthTitle } from './month';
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

const ELEMENTS = [
  ['tithi', tithiName],
  ['nakshatra', nakshatraName],
  ['yoga', yogaName],
  ['karana', karanaName],
] as const;

/** What holds at sunrise, then any other that also ends before the next sunrise and so has no day of its own. */
function elementCell(
  { almanac: { panchanga }, f, t }: PrintContext,
  day: DayNumber,
  [series, nameOf]: (typeof ELEMENTS)[number],
) {
  const nextSunrise = panchanga.sunrise(day + 1);
  const lines = panchanga
    .during(series, { start: panchanga.sunrise(day), end: nextSunrise })
    .filter((span, index) => index === 0 || span.end <= nextSunrise)
    .map(({ number, end }) => {
      const ends = end <= nextSunrise;
      const afterMidnight = ends && wallClock(end, f.zone).day > day;
      return markup`<p>${f.name(nameOf(number))} <span>${ends ? f.time(end) : t.allDay}<i>${afterMidnight && '+'}</i></span></p>`;
    });
  return markup`<td>${lines}</td>`;
}

function fortnightOf({ almanac: { panchanga }, f, t }: PrintContext, day: DayNumber): string {
  const { month, tithi } = lunarDateAt(panchanga, panchanga.sunrise(day));
  return t.fortnight(f.name(shownMonthName(month, tithi)), f.name(PAKSHA_NAMES[pakshaOf(tithi)]));
}

export function panchangaTable(context: PrintContext, month: BsMonth) {
  const { almanac, f, t } = context;
  const { columns } = t;
  const headings = [
    columns.date,
    ...ELEMENTS.map(([series]) => columns[series]),
    columns.sun,
    columns.events,
  ];
  const rows = daysOfMonth(month).map((day, index) => {
    const fortnight = fortnightOf(context, day);
    const opens = index === 0 || fortnight !== fortnightOf(context, day - 1);
    const dayOff = isNationalHoliday(context, day) || almanac.holidays.isWeeklyDayOff(day);
    return markup`${opens && markup`<tr><th colspan="${`${headings.length}`}">${fortnight}</th></tr>`}
<tr><td><p><b class="${dayOff && 'red'}">${f.number(index + 1)}</b> <span>${f.weekdayShort(day)}<br>${f.adShort(day)}</span></p></td>
${ELEMENTS.map((element) => elementCell(context, day, element))}
<td>${f.time(almanac.panchanga.sunrise(day))}<br>${f.time(almanac.panchanga.sunset(day))}</td><td>${eventsOn(context, day, { withMinor: true })}</td></tr>`;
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
    notes: [t.panchangaKey, ...monthCautions(context, month)],
  });
}
