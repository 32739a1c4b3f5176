import type { BsMonth } from '@/core/dates/calendar';
import { dayToAd } from '@/core/dates/gregorian';
import { weekdayShortName } from '@/core/dates/names';
import type { Day } from '@/core/day/day';
import { isDayOff, officeEntriesOf } from '@/core/day/holidays';
import { eventWords, type EventWords } from '@/lib/day/words/occasions';
import { otherDaysNotes } from '@/lib/day/words/both-days';
import { markup } from './html';
import { holidayClass, monthCautions, monthsOf, printedDays, WEEKDAYS, weeksOf } from './month';
import { printPage, type PrintContext } from './page';

const CSS = `
main{display:grid;grid-template:repeat(4,minmax(0,1fr))/repeat(3,minmax(0,1fr));gap:1.5mm 4mm}
h2{display:flex;align-items:baseline;justify-content:space-between;padding:.7mm 2mm 0;border-radius:1.5mm;background:var(--brand);color:var(--on-brand);font-size:6.5pt;line-height:5mm;font-weight:400}
h2>b{font-size:10.5pt}
table{table-layout:fixed;border-collapse:separate;border-spacing:0}
th{padding:.4mm 0 0;background:none;color:var(--soft);font-size:6pt;text-align:center}
td{height:6mm;padding:.6mm 0 0;line-height:4mm;text-align:center;white-space:nowrap}
td>b{font-size:9.5pt}
td>b:lang(ne){font-size:11pt}
small{margin-left:.4mm;font-size:5pt;color:var(--soft)}
.holiday{background:var(--red-wash);border-bottom:.4mm solid var(--red)}
td.expected{background:linear-gradient(transparent,var(--red-wash));border-bottom:.4mm dashed var(--red)}
.event{text-decoration:underline;text-decoration-color:var(--brand)}
section>p{margin-top:1mm;line-height:1.35;overflow-wrap:anywhere}
section>p>span{margin-right:1.2mm}
span>b{white-space:nowrap}`;

/** The letters that fit under a month's grid, at each size in points. */
const SIZES = [
  { points: 7, letters: 210 },
  { points: 6, letters: 300 },
  { points: 5, letters: 440 },
];

type Run = EventWords & { first: number; last: number };

/** The month's holidays and the office's days, with those that go on for days joined. */
function runsOf({ f }: PrintContext, days: readonly Day[]): Run[] {
  const runs: Run[] = [];
  for (const day of days)
    for (const event of eventWords(day, f).filter(({ isHoliday, entry }) => isHoliday || entry)) {
      const run = runs.find(({ name, last }) => name === event.name && last === day.date.day - 1);
      if (run) run.last++;
      else runs.push({ ...event, first: day.date.day, last: day.date.day });
    }
  return runs;
}

function namesUnder(context: PrintContext, days: readonly Day[]) {
  const { dayContext, f, t } = context;
  let letters = 0;
  const lines = runsOf(context, days).map(({ first, last, name, groups, expected, isHoliday }) => {
    const dates = f.digits(first === last ? `${first}` : `${first}–${last}`);
    // An office's sheet names only its own holidays, so whom they are for goes unsaid.
    const whom = groups.length > 0 && !dayContext.office ? ` (${groups.join(', ')})` : '';
    const text = `${name}${expected ? '*' : ''}${whom}`;
    letters += dates.length + text.length + 3;
    return {
      letters,
      line: markup`<span><b class="${isHoliday ? 'red' : 'own'}">${dates}</b>&nbsp;${text}</span> `,
    };
  });
  const size = SIZES.find((each) => letters <= each.letters) ?? SIZES[SIZES.length - 1]!;
  const shown = lines.filter((each) => each.letters <= size.letters).map(({ line }) => line);
  const rest = shown.length < lines.length && t.andMore(f.number(lines.length - shown.length));
  return markup`<p style="font-size:${`${size.points}`}pt">${shown}${rest}</p>`;
}

function cell({ f }: PrintContext, day: Day | undefined) {
  if (!day) return markup`<td></td>`;
  const hasEvent = officeEntriesOf(day).some(({ kind }) => kind === 'event');
  return markup`<td class="${holidayClass(day)}"><b class="${isDayOff(day) && 'red'} ${hasEvent && 'event'}">${f.number(day.date.day)}</b><small>${f.number(dayToAd(day.number).day)}</small></td>`;
}

function smallMonth(context: PrintContext, month: BsMonth) {
  const { f } = context;
  const days = printedDays(context, month);
  const adMonths = [days[0]!, days[days.length - 1]!].map(({ number }) =>
    f.month('AD', dayToAd(number).month),
  );
  return markup`<section><h2><b>${f.month('BS', month.bsMonth)}</b>${adMonths.join(' – ')}</h2>
<table><tr>${WEEKDAYS.map((weekday) => markup`<th>${f.name(weekdayShortName(weekday))}</th>`)}</tr>
${weeksOf(days).map((week) => markup`<tr>${week.map((day) => cell(context, day))}</tr>`)}</table>
${namesUnder(context, days)}</section>`;
}

/** Twelve small months, each above its holidays and the office's own days. */
export function yearSheet(context: PrintContext, year: number) {
  const { almanac, dayContext, f, t } = context;
  const { calendar, holidays } = almanac;
  const { firstDay, lastDay } = calendar.year(year);
  const months = monthsOf(context, year);
  return printPage(context, {
    name: `year-${year}`,
    orientation: 'portrait',
    year,
    title: t.calendarOf(f.number(year)),
    subtitle: `${f.ad(firstDay)} – ${f.ad(lastDay)}`,
    css: CSS,
    body: markup`${months.map((month) => smallMonth(context, month))}`,
    notes: [
      t.yearKey,
      ...(dayContext.office?.entries.some(({ kind }) => kind === 'event') ? [t.eventKey] : []),
      ...(year >= holidays.firstYear && !holidays.hasNotice(year) ? [t.dashed] : []),
      ...otherDaysNotes(
        months.flatMap((month) => printedDays(context, month)),
        context.f,
        ({ id }) => almanac.seasons.some(({ main }) => main === id),
      ),
      ...new Set(months.flatMap((month) => monthCautions(context, month))),
    ],
  });
}
