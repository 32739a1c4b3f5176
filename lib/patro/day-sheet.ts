import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { dayAt, type Day } from '@/core/day/day';
import { eclipseOf } from '@/core/day/eclipse';
import { CHANGING_ELEMENTS } from '@/core/day/elements';
import { zoneOf } from '@/core/day/local-day';
import { cityTithiLine } from '@/lib/day/words/city-tithi';
import { elementWords } from '@/lib/day/words/elements';
import { inOneLine, type FactWords } from '@/lib/day/words/fact';
import { muhuratWords } from '@/lib/day/words/muhurats';
import { eventWords } from '@/lib/day/words/occasions';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { patroStrings } from './strings';
import type { PatroTable, TimedWords } from './words/types';
import { timeCards } from './words/cards';
import { eclipseWords } from './words/eclipse';
import { astaFacts, grahaTable } from './words/grahas';
import { placeName } from './words/place';
import { sunAndMoonFacts } from './words/sun-and-moon';
import { choghadiyaTable, horaTable, lagnaTable } from './words/tables';
import { goodAndBadTimes, vasaFacts } from './words/times';
import { markup, type Markup } from '@/lib/print/html';
import { eventsMarkup } from '@/lib/print/events';
import type { printPage, PrintContext } from '@/lib/print/page';

const strings = defineStrings({
  en: {
    key: (place: string, zone: string) =>
      `Times are for ${place}, in ${zone}, from sunrise to the next sunrise. The first row names what holds at sunrise in Kathmandu. Good times are in bold.`,
  },
  ne: {
    key: (place, zone) =>
      `समय ${place}को सूर्योदयदेखि अर्को सूर्योदयसम्मको हो (${zone})। पहिलो लाइनको पञ्चाङ्ग काठमाडौंको सूर्योदयको हो। शुभ समय मोटो अक्षरमा छ।`,
  },
});

const CSS = `
main{font-size:8.5pt;line-height:1.35;display:flex;flex-direction:column}
h2{margin:2.5mm 0 1mm;font:inherit;font-size:10pt;color:var(--brand);border-bottom:.3mm solid var(--brand)}
.tiles{display:grid;grid-template-columns:repeat(6,1fr);gap:1.2mm}
.tiles>p{padding:1.2mm 2mm;border-radius:2mm;background:var(--well)}
.tiles b{display:block}
.tiles span,li small{font-size:7.5pt;color:var(--soft)}
.elements .tiles{grid-template-columns:1.5fr 1fr 1fr 1.1fr}
.elements .tiles>p{background:var(--brand-wash)}
.elements b{font-size:11pt}
.lines{margin-top:1.5mm}
.lines span+span::before{content:' · ';color:var(--soft)}
.row{flex:auto;display:flex;column-gap:5mm}
.row .row{column-gap:3mm;white-space:nowrap}
.row>*{flex:1;min-width:0}
section,ul{display:flex;flex-direction:column}
ul{flex:auto;padding:0}
li{flex:auto;display:flex;align-items:center;justify-content:space-between;column-gap:2mm;border-bottom:.2mm solid var(--hairline)}
li>:first-child{flex:none}
li>:last-child{text-align:right}`;

const tiles = (facts: readonly FactWords[]) =>
  markup`<div class="tiles">${facts.map(
    ({ label, value, details }) =>
      markup`<p><span>${label}</span><b>${value}</b><span>${details?.join(', ')}</span></p>`,
  )}</div>`;

const item = ({ label, value, details, quality }: TimedWords) =>
  markup`<li><span>${quality === 'good' ? markup`<b>${label}</b>` : label}</span><span>${value} <small>${details?.join(', ')}</small></span></li>`;

const list = (rows: readonly TimedWords[], heading?: string) =>
  markup`<ul>${heading && markup`<li><small>${heading}</small></li>`}${rows.map(item)}</ul>`;

const section = (title: string, body: Markup) => markup`<section><h2><b>${title}</b></h2>${body}</section>`;

const table = ({ label, columns }: PatroTable) =>
  columns.length > 0 &&
  section(label, markup`<div class="row">${columns.map(({ rows, heading }) => list(rows, heading))}</div>`);

/** What only some days have. */
function occasionLines(day: Day, f: Formatter): Markup[] {
  const line = (title: string, parts: readonly (FactWords | string | undefined)[]) =>
    markup`<p><b>${title}</b> · ${parts.flatMap((part) => (typeof part === 'object' ? inOneLine(part) : (part ?? []))).join(' · ')}</p>`;
  const eclipse = eclipseOf(day);
  const seen = eclipse?.seen && eclipseWords(eclipse, day, f);
  const muhurat = muhuratWords(day, f);
  return [
    markup`<p>${eventsMarkup(eventWords(day, f, { withMinor: true }))}</p><p>${cityTithiLine(day, f)}</p>`,
    ...(muhurat ? [line(muhurat.label, [muhurat.value])] : []),
    ...(seen
      ? [line(seen.title, [seen.date, ...seen.contacts, seen.sutak, ...seen.notes, seen.warning])]
      : []),
    ...timeCards(day, f).map(({ title, detail, facts }) => line(title, [detail, ...facts])),
  ];
}

/**
 * One day's whole patro, for a temple's wall. It hangs where it was made, so it keeps that city's clock.
 * The screen hands this to `printPage`, whose words would otherwise stand in front of a browser's first screen.
 */
export function daySheet(printed: PrintContext, number: DayNumber): Parameters<typeof printPage> {
  const day = dayAt(printed.dayContext, number);
  const f = createFormatter({ ...printed.f, zone: zoneOf(day), calendar: day.almanac.calendar });
  const t = patroStrings[f.language];
  const grahas = grahaTable(day, f).rows.map(({ name, mark, sign, value }) => ({
    label: mark ? `${name} (${mark})` : name,
    value: `${sign} ${value}`,
  }));
  return [
    { ...printed, f },
    {
      name: `patro-${isoDate(day.date)}`,
      orientation: 'portrait',
      year: day.date.year,
      title: `${f.weekday(number)}, ${f.date(day.date)}`,
      subtitle: `${f.ad(number)} · ${placeName(day, f)}`,
      css: CSS,
      notes: [strings[f.language].key(placeName(day, f), f.zoneLabel)],
      body: markup`<div class="elements">${tiles(CHANGING_ELEMENTS.map((series) => elementWords(day, series, f)))}</div>
<div class="lines">${occasionLines(day, f)}</div>
${section(t.sunAndMoon, tiles(sunAndMoonFacts(day, f)))}
<div class="row">${section(t.times, list([...goodAndBadTimes(day, f), ...vasaFacts(day, f)]))}${section(t.grahas, list([...grahas, ...astaFacts(day, f)]))}</div>
<div class="row">${[lagnaTable, choghadiyaTable, horaTable].map((tableOf) => table(tableOf(day, f)))}</div>`,
    },
  ];
}
