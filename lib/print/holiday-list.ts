import { dayToAd } from '@/core/dates/gregorian';
import { addDays, type DayNumber } from '@/core/dates/types';
import { holidayRuns, type HolidayRun } from '@/core/almanac/festivals/holiday-runs';
import { holidaysFor } from '@/core/almanac/festivals/scopes';
import { NATIONAL, type HolidayScope } from '@/core/almanac/festivals/types';
import { festivalStrings } from '@/lib/festivals/strings';
import { markup } from './html';
import { holidayFileName } from './lists';
import { printPage, type PrintContext } from './page';

const CSS = `
table{font-size:8pt;line-height:11.5pt}
table:lang(ne){font-size:9pt}
td{padding:.5mm 1.2mm}
td:nth-child(-n+3){white-space:nowrap}
tbody tr:nth-child(even){background:var(--well)}`;

function row({ f }: PrintContext, { day, days, name, scope, basis }: HolidayRun) {
  const words = festivalStrings[f.language];
  const remark = days > 1 ? words.days(f.number(days)) : basis === 'reported' && words.reported;
  const about = markup`<td>${scope.id === NATIONAL ? markup`<b>${f.name(name)}</b>` : f.name(name)}
${remark && markup`<span class="soft">· ${remark}</span>`}</td><td>${f.name(scope.name)}</td>`;
  if (day === undefined) return markup`<tr><td colspan="3" class="soft">${words.undated}</td>${about}</tr>`;

  const last = addDays(day, days - 1);
  const span = (show: (day: DayNumber) => string) => (days > 1 ? `${show(day)} – ${show(last)}` : show(day));
  return markup`<tr><td><b>${span(f.bsShort)}</b></td><td>${span(f.weekdayShort)}</td>
<td>${span(f.adShort)} ${f.number(dayToAd(last).year)}</td>${about}</tr>`;
}

export function holidayList(context: PrintContext, year: number, scope?: HolidayScope) {
  const { almanac, f, t } = context;
  const words = festivalStrings[f.language];
  const { firstDay, lastDay } = almanac.calendar.year(year);
  const issuer = almanac.holidays.source(year);
  const mayMove = almanac.festivals.inYear(year).some(({ unsettled }) => unsettled);
  const dates = `${f.ad(firstDay)} – ${f.ad(lastDay)}`;
  return printPage(context, {
    name: holidayFileName(year, scope),
    orientation: 'portrait',
    year,
    title: (issuer ? t.holidaysOf : t.expectedHolidaysOf)(f.number(year)),
    subtitle: scope ? `${f.name(scope.name)} · ${dates}` : dates,
    css: CSS,
    headings: [t.columns.bs, t.columns.weekday, t.columns.ad, t.columns.holiday, t.columns.scope],
    rows: holidayRuns(holidaysFor(almanac.holidays, year, scope)).map((run) => row(context, run)),
    notes: issuer
      ? [words.source(f.name(issuer), f.number(year))]
      : [words.noticeNotOut(f.number(year)), ...(mayMove ? [words.unsettled] : [])],
  });
}
