import { NEPAL_ZONE } from '@/core/dates/zone';
import type { DayContext } from '@/core/day/day';
import { createFormatter, type FormatOptions } from '@/lib/i18n/formatter';
import { PRINT_FONTS, type PrintJob } from '@/lib/services/printer';
import { cautionOf, standingOf } from '@/lib/sources/status-text';
import palette from '@/lib/theme/palette.json';
import { Markup, markup } from './html';
import { printStrings } from './strings';

/** What every printout and exported file is made from. */
export type PrintContext = ReturnType<typeof createPrintContext>;

/** Paper and files travel, so their times are Nepal's wherever they were made. */
export function createPrintContext(
  dayContext: DayContext,
  { language, numerals, hourCycle, ghadiPala }: Omit<FormatOptions, 'zone' | 'calendar' | 'today'>,
) {
  const { almanac } = dayContext;
  const f = createFormatter({
    language,
    numerals,
    hourCycle,
    ghadiPala,
    zone: NEPAL_ZONE,
    calendar: almanac.calendar,
  });
  return { almanac, dayContext, f, t: printStrings[language] };
}

interface Table {
  headings: readonly string[];
  rows: readonly Markup[];
}

/** One side of A4, filled by a table or by any other markup. */
export type Sheet = (Table | { body: Markup }) & {
  year: number;
  title: string;
  subtitle: string;
  notes: readonly string[];
};

type Printout = Pick<PrintJob, 'name' | 'orientation'> & { css: string };

/** A4, less a millimetre of height so that rounding never starts a second page. */
const SIZES = { portrait: 'width:210mm;height:296mm', landscape: 'width:297mm;height:209mm' };

const COLOURS = Object.entries(palette.light)
  .map(([role, colour]) => `--${role}:${colour}`)
  .join(';');

// The margins are padding: iOS ignores those of @page, and browsers print their own header in them.
const BASE_CSS = `
*{box-sizing:border-box;margin:0}
article{${COLOURS};-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
article{padding:9mm 10mm;display:flex;flex-direction:column;color:var(--ink);font:7pt/1.4 ${PRINT_FONTS.regular},sans-serif}
b,h1,th{font-family:${PRINT_FONTS.bold},sans-serif;font-weight:400}
article+article{break-before:page}
header{display:flex;align-items:center;justify-content:space-between;margin-bottom:1mm}
h1{flex:none;font-size:20pt;color:var(--brand)}
header p{margin-left:5mm;font-size:10pt;line-height:1.25;text-align:right;color:var(--soft)}
header b{display:block;font-size:1.15em;color:var(--ink)}
main{flex:1;min-height:0}
table{width:100%;border-collapse:collapse}
th{padding:.8mm 1.2mm;background:var(--brand);color:var(--on-brand);text-align:left}
td{border-bottom:.2mm solid var(--hairline)}
footer{display:flex;align-items:flex-end;justify-content:space-between;margin-top:2mm;color:var(--soft)}
footer>b{margin-left:8mm;font-size:10pt;color:var(--brand)}
.soft{color:var(--soft)}
.red{color:var(--red)}
.own{color:var(--brand)}`;

const tableOf = ({ headings, rows }: Table) =>
  markup`<table><thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead><tbody>${rows}</tbody></table>`;

function article({ almanac, dayContext, f, t }: PrintContext, { orientation }: Printout, sheet: Sheet) {
  const status = almanac.status(sheet.year);
  const office = dayContext.office?.name;
  return markup`<article lang="${f.language}" style="${SIZES[orientation]}">
<header><h1>${sheet.title}</h1><p>${office && markup`<b>${office}</b>`}${sheet.subtitle}</p></header>
<main>${'body' in sheet ? sheet.body : tableOf(sheet)}</main>
<footer><div><p>${sheet.notes.join(' ')} ${cautionOf(status, f)}</p>
<p><b>${standingOf(status, f)}</b></p></div><b>${t.brand}</b></footer>
</article>`;
}

/** Each sheet's head names the user's office, and its foot says how far the year can be trusted. */
export function printSheets(context: PrintContext, printout: Printout, sheets: readonly Sheet[]): PrintJob {
  const { name, orientation, css } = printout;
  const expected = `span.expected::after{content:' (${context.t.expected})';font-size:.85em}`;
  const { source } = markup`<style>${new Markup(BASE_CSS + expected + css)}</style>
${sheets.map((sheet) => article(context, printout, sheet))}`;
  return { name, orientation, html: source, sheets: sheets.length };
}

export const printPage = (context: PrintContext, page: Printout & Sheet) =>
  printSheets(context, page, [page]);
