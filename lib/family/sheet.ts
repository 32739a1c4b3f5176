import { isoDate } from '@/core/dates/iso';
import type { Instant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import type { Birth } from '@/core/family/birth';
import type { BirthChart } from '@/core/family/chart';
import { DASHA_SYSTEMS } from '@/core/family/dashas';
import { CHART_KINDS, type ChartKind } from '@/core/family/houses';
import type { Profile } from '@/core/family/profile';
import { svgText } from '@/lib/art/svg-text';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { Markup, markup } from '@/lib/print/html';
import { createPrintContext, printPage } from '@/lib/print/page';
import palette from '@/lib/theme/palette.json';
import { chartDrawing } from '@/lib/art/birth-chart';
import { birthStrings } from './strings/birth';
import { periodStrings } from './strings/periods';
import { basisWords, birthFacts, birthLines } from './words/birth';
import { CHART_COLUMNS, chartRows, drawnHouses } from './words/chart';
import { dashaList, mangalikList, saturnList, type PeriodList, type PeriodWords } from './words/periods';

const strings = defineStrings({
  en: {
    key: (date: string) =>
      `Bold periods were running on ${date}. Numbers in the charts are signs, from Mesha.`,
  },
  ne: { key: (date) => `${date} मा चलिरहेका दशा मोटो अक्षरमा छन्। कुण्डलीका अङ्कले राशि जनाउँछन्।` },
});

const CSS = `
h1{flex:1;min-width:0;font-size:17pt;line-height:1.2;overflow-wrap:anywhere}
header p{max-width:50%}
main{font-size:8pt;line-height:1.35;display:flex;flex-direction:column;justify-content:space-between}
h2{margin:2.5mm 0 1mm;font:inherit;font-size:10pt;color:var(--brand);border-bottom:.3mm solid var(--brand)}
h2 small{font-size:7pt;color:var(--soft)}
.tiles{display:grid;grid-template-columns:repeat(6,1fr);gap:1.2mm}
.tiles p{padding:1mm 2mm;border-radius:2mm;background:var(--well)}
.tiles p:nth-child(4){grid-column:span 2}
.tiles b{display:block;font-size:10pt;line-height:1.3}
.tiles span{font-size:7pt;color:var(--soft)}
.row{display:flex;column-gap:4mm}
.row>*{flex:1;min-width:0}
.chart{position:relative}
.chart svg{display:block;width:100%;height:auto}
.chart p{position:absolute;display:flex;align-items:center;justify-content:center;text-align:center;font-size:7pt;line-height:1.2;word-spacing:.6mm}
td{padding:.2mm 1.2mm}
ul{padding:0}
ul+p{margin-top:1.5mm}
li{display:flex;justify-content:space-between;font-size:7pt;padding:.25mm 0;white-space:nowrap;border-bottom:.2mm solid var(--hairline)}`;

/** Yogini has some thirty periods in a life, and the page has room for these. */
const MOST_PERIODS = 10;

const section = (title: string, body: Markup, aside?: string) =>
  markup`<section><h2><b>${title}</b> <small>${aside}</small></h2>${body}</section>`;

const styleOf = (box: object) =>
  Object.entries(box)
    .map(([side, size]) => `${side}:${size}`)
    .join(';');

function diagram(chart: BirthChart, kind: ChartKind, f: Formatter) {
  const houses = drawnHouses(chart, kind, f).map(
    ({ namesBox, numberBox, sign, occupants }) =>
      markup`<p class="soft" style="${styleOf(numberBox)}">${sign}</p><p style="${styleOf(namesBox)}"><b>${occupants.map(({ name }) => name).join(' ')}</b></p>`,
  );
  const lines = new Markup(svgText(chartDrawing({ ...palette.light, ...palette.fixed })));
  return section(birthStrings[f.language].charts[kind], markup`<div class="chart">${lines}${houses}</div>`);
}

function grahaTable(chart: BirthChart, f: Formatter) {
  const t = birthStrings[f.language];
  const rows = chartRows(chart, 'lagna', f).map(
    (row) => markup`<tr>${CHART_COLUMNS.map((key) => markup`<td>${row[key]}</td>`)}</tr>`,
  );
  return section(
    t.table,
    markup`<table><tr>${CHART_COLUMNS.map((key) => markup`<th>${t.columns[key]}</th>`)}</tr>${rows}</table>`,
  );
}

const list = (periods: readonly PeriodWords[], datesOf: (period: PeriodWords) => string) =>
  markup`<ul>${periods.map((period) => {
    const cells = [period.name, datesOf(period)];
    return markup`<li>${cells.map((cell) => (period.running ? markup`<b>${cell}</b>` : markup`<span>${cell}</span>`))}</li>`;
  })}</ul>`;

function dashas({ title, about, periods }: PeriodList, f: Formatter) {
  const t = periodStrings[f.language];
  const index = periods.findIndex(({ running }) => running);
  const first = Math.max(0, index + 4 - MOST_PERIODS);
  const running = periods[index];
  const ends = (shown: readonly PeriodWords[] = []) => list(shown, ({ to }) => t.until(to));
  const parts =
    running && markup`<p class="own"><b>${t.partsOf(running.name)}</b></p>${ends(running.parts?.())}`;
  return section(title, markup`${ends(periods.slice(first, first + MOST_PERIODS))}${parts}`, about);
}

function remark({ title, summary, about, periods }: PeriodList, f: Formatter) {
  const { sadeSati } = periodStrings[f.language].saturn;
  return section(
    title,
    markup`<p><b>${summary}</b></p><p class="soft">${about}</p>${list(
      periods.filter(({ name }) => name === sadeSati),
      ({ from, to }) => `${from} – ${to}`,
    )}`,
  );
}

/** A person's china on one side of A4. */
export function chinaSheet(
  profile: Profile & { birth: Birth },
  chart: BirthChart,
  now: Instant,
  shown: Formatter,
) {
  const { almanac, person, birth, moon } = profile;
  const context = createPrintContext({ almanac }, shown);
  const { f } = context;
  const t = birthStrings[f.language];
  const born = almanac.calendar.toBs(birth.day);
  const tiles = birthFacts(profile, f).map(
    ({ label, value, details = [] }) =>
      markup`<p><span>${label}</span><b>${value}</b><span>${details.join(', ')}</span></p>`,
  );
  const remarks = [saturnList(profile, now, f), mangalikList(chart, f)].map(
    (each) => each && remark(each, f),
  );
  const systems = DASHA_SYSTEMS.flatMap((system) => dashaList(profile, system, now, f) ?? []);
  const china = moon?.china ? [moon.china === 'near' ? t.chinaNear : t.chinaFar] : [];
  return printPage(context, {
    name: `china-${isoDate(born)}`,
    orientation: 'portrait',
    year: born.year,
    title: person.name,
    subtitle: birthLines(profile, f).join(' · '),
    css: CSS,
    notes: [
      `${basisWords(profile, f)} ·`,
      strings[f.language].key(f.bs(packClock(now).day)),
      ...china,
      t.notes.tradition,
    ],
    body: markup`<div class="tiles">${tiles}</div>
<div class="row">${CHART_KINDS.map((kind) => diagram(chart, kind, f))}</div>
<div class="row">${grahaTable(chart, f)}<div>${remarks}</div></div>
<div class="row">${systems.map((each) => dashas(each, f))}</div>`,
  });
}
