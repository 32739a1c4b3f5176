import type { DayContext } from '@/core/day/day';
import type { Settled } from '@/core/reminders/draft';
import type { Formatter } from '@/lib/i18n/formatter';
import { markup } from '@/lib/print/html';
import { printPage, type PrintContext } from '@/lib/print/page';

import { reminderStrings } from '../strings';
import { bothDates, joined } from '../wording';
import { scheduleOf } from './schedule';
import { firstYearStrings } from './strings';

export function firstYearText(rule: Settled, context: DayContext, f: Formatter): string {
  const words = reminderStrings[f.language];
  const { died, tithi, lines, notes } = scheduleOf(rule, context, f);
  return [
    `${joined(rule.title.trim(), words.firstYear)}\n${joined(died, tithi)}`,
    ...lines.map(
      (line) =>
        `${joined(line.name, line.about)}\n${bothDates(line.occurrence.day, f)}\n${joined(line.tithi, line.provisional && words.provisional)}`,
    ),
    notes.join(' '),
  ].join('\n\n');
}

const CSS = 'h1{font-size:16pt}main{font-size:9pt}main>p{margin-bottom:2mm}td{padding:1mm 1.2mm}';

export function firstYearPrintout(rule: Settled, context: PrintContext) {
  const { f, dayContext } = context;
  const t = firstYearStrings[f.language];
  const words = reminderStrings[f.language];
  const { died, year, tithi, lines, notes } = scheduleOf(rule, dayContext, f);
  const rows = lines.map(({ occurrence: { day }, ...line }) => {
    const cells = [f.bs(day) + (line.provisional ? ' *' : ''), f.weekday(day), f.ad(day), line.tithi];
    return markup`<tr><td><b>${line.name}</b> ${line.about}</td>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  });
  const headings = Object.values(t.columns).map((heading) => markup`<th>${heading}</th>`);
  return printPage(context, {
    name: `ghadipala-first-year-${rule.bsDate}`,
    orientation: 'portrait',
    css: CSS,
    year,
    title: words.firstYear,
    subtitle: '',
    body: markup`<p><b>${rule.title}</b><br>${joined(died, tithi)}</p>
<table><thead><tr>${headings}</tr></thead><tbody>${rows}</tbody></table>`,
    notes: lines.some(({ provisional }) => provisional) ? [...notes, `* ${words.provisional}:`] : notes,
  });
}
