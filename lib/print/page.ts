import { NEPAL_ZONE } from '@/core/dates/zone';
import type { Almanac } from '@/core/almanac/pack/types';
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
  almanac: Almanac,
  { language, numerals, hourCycle }: Pick<FormatOptions, 'language' | 'numerals' | 'hourCycle'>,
) {
  const f = createFormatter({ language, numerals, hourCycle, zone: NEPAL_ZONE, calendar: almanac.calendar });
  return { almanac, f, t: printStrings[language] };
}

interface Page extends Omit<PrintJob, 'html'> {
  year: number;
  title: string;
  subtitle: string;
  css: string;
  headings: readonly string[];
  rows: readonly Markup[];
  notes: readonly string[];
}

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
header{display:flex;align-items:baseline;justify-content:space-between;margin-bottom:1mm}
h1{font-size:20pt;color:var(--brand)}
header p{font-size:10pt;color:var(--soft)}
main{flex:1;min-height:0}
table{width:100%;border-collapse:collapse}
th{padding:.8mm 1.2mm;background:var(--brand);color:var(--on-brand);text-align:left}
td{border-bottom:.2mm solid var(--hairline)}
footer{display:flex;align-items:flex-end;justify-content:space-between;margin-top:2mm;color:var(--soft)}
footer>b{margin-left:8mm;font-size:10pt;color:var(--brand)}
.soft{color:var(--soft)}
.red{color:var(--red)}`;

/** A table on one A4 sheet, whose foot says how far the year can be trusted. */
export function printPage({ almanac, f, t }: PrintContext, page: Page): PrintJob {
  const { name, orientation } = page;
  const headings = page.headings.map((heading) => markup`<th>${heading}</th>`);
  const status = almanac.status(page.year);
  const { source } = markup`<style>${new Markup(BASE_CSS + page.css)}</style>
<article lang="${f.language}" style="${SIZES[orientation]}">
<header><h1>${page.title}</h1><p>${page.subtitle}</p></header>
<main><table><thead><tr>${headings}</tr></thead><tbody>${page.rows}</tbody></table></main>
<footer><div><p>${page.notes.join(' ')} ${cautionOf(status, f)}</p>
<p><b>${standingOf(status, f)}</b></p></div><b>${t.brand}</b></footer>
</article>`;
  return { name, orientation, html: source };
}
