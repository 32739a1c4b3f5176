import { dayToAd } from '@/core/dates/gregorian';
import { addDays, type DayNumber } from '@/core/dates/types';
import { holidayRuns, type HolidayRun } from '@/core/almanac/festivals/holiday-runs';
import { NATIONAL, type HolidayScope } from '@/core/almanac/festivals/types';
import { listedDays, OFFICE_SCOPE, type ListedDay } from '@/core/office/calendar/year';
import type { Language } from '@/core/text/language';
import { holidayListNotes, listedName } from '@/lib/festivals/holiday-words';
import { festivalStrings } from '@/lib/festivals/strings';
import { markup, type Markup } from './html';
import { holidayFileName, holidayHeadings, holidayTitle } from './lists';
import { printSheets, type PrintContext } from './page';

const CSS = `
table{font-size:8pt;line-height:11.5pt}
table:lang(ne){font-size:9pt}
td{padding:.4mm 1.2mm}
td:nth-child(-n+3){white-space:nowrap}
td:nth-child(4){overflow-wrap:anywhere}
tbody tr:nth-child(even){background:var(--well)}`;

const LINES_ON_A_SHEET = 48;
/** A name or a group longer than this may take a second line. */
const LETTERS_ON_A_LINE = 36;

type Run = HolidayRun<ListedDay>;

function row({ f }: PrintContext, run: Run) {
  const { day, days, scope, basis, entry } = run;
  const words = festivalStrings[f.language];
  const name = listedName(run, f);
  const remark = days > 1 ? words.days(f.number(days)) : basis === 'reported' ? words.reported : '';
  const group = f.name(scope.name);
  const lines = Math.max(name.length + remark.length, group.length) > LETTERS_ON_A_LINE ? 2 : 1;
  const about = markup`<td class="${entry && 'own'}">${scope.id === NATIONAL ? markup`<b>${name}</b>` : name}
${remark && markup`<span class="soft">· ${remark}</span>`}</td><td>${group}</td>`;
  if (day === undefined)
    return { lines, row: markup`<tr><td colspan="3" class="soft">${words.undated}</td>${about}</tr>` };

  const last = addDays(day, days - 1);
  const span = (show: (day: DayNumber) => string) => (days > 1 ? `${show(day)} – ${show(last)}` : show(day));
  return {
    lines,
    row: markup`<tr><td><b>${span(f.bsShort)}</b>${basis === 'expected' && ' *'}</td><td>${span(f.weekdayShort)}</td>
<td>${span(f.adShort)} ${f.number(dayToAd(last).year)}</td>${about}</tr>`,
  };
}

/** One row for a holiday that several groups have on the same days. */
function joinGroups(runs: readonly Run[]): Run[] {
  const joined = new Map<string, Run>();
  for (const run of runs) {
    const key = `${run.day} ${run.days} ${run.name.en}`;
    const first = joined.get(key);
    const both = (language: Language) => `${first?.scope.name[language]}; ${run.scope.name[language]}`;
    joined.set(
      key,
      first ? { ...first, scope: { ...first.scope, name: { en: both('en'), ne: both('ne') } } } : run,
    );
  }
  return [...joined.values()];
}

/** Shares the rows evenly among as few sheets as hold them. */
function paginate(rows: readonly ReturnType<typeof row>[]) {
  const total = rows.reduce((sum, { lines }) => sum + lines, 0);
  const sheets = Array.from({ length: Math.ceil(total / LINES_ON_A_SHEET) || 1 }, (): Markup[] => []);
  let done = 0;
  for (const each of rows) {
    sheets[Math.floor((done * sheets.length) / total)]!.push(each.row);
    done += each.lines;
  }
  return sheets;
}

export function holidayList(context: PrintContext, year: number, scope?: HolidayScope) {
  const { almanac, dayContext, f, t } = context;
  const { firstDay, lastDay } = almanac.calendar.year(year);
  const dates = `${f.ad(firstDay)} – ${f.ad(lastDay)}`;
  const runs = joinGroups(holidayRuns(listedDays(dayContext, year, scope)));
  const key = runs.some(({ basis }) => basis === 'expected') ? [t.starred] : [];
  return printSheets(
    context,
    { name: holidayFileName(year, scope), orientation: 'portrait', css: CSS },
    paginate(runs.map((run) => row(context, run))).map((rows) => ({
      year,
      title: holidayTitle(context, year, scope),
      subtitle: scope && scope !== OFFICE_SCOPE ? `${f.name(scope.name)} · ${dates}` : dates,
      headings: [t.columns.bs, t.columns.weekday, t.columns.ad, ...holidayHeadings(context, scope)],
      rows,
      notes: [...key, ...holidayListNotes(dayContext, year, scope, f)],
    })),
  );
}
