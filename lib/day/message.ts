import type { Day } from '@/core/day/day';
import { CHANGING_ELEMENTS } from '@/core/day/elements';
import { keptFestivals } from '@/core/day/kept';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { differingLines, polarNote } from './words/both-days';
import { cityTithiLine } from './words/city-tithi';
import { doubtLines } from './words/doubts';
import { elementWords } from './words/elements';
import { inOneLine, type FactWords } from './words/fact';
import { holidayWords } from './words/holidays';
import { muhuratWords } from './words/muhurats';
import { festivalNames } from './words/occasions';
import { saitLines } from './words/saits';
import { sunWords, type PlaceFacts } from './words/sun';
import { nepalSambatLine } from './words/year';

/** Its empty lines are left out, and so is a paragraph that has no other. */
type Paragraph = readonly (FactWords | string | undefined)[];

const sunParagraph = ({ place, clock, facts }: PlaceFacts): Paragraph => [
  `${place} (${clock})`,
  ...facts.map(({ label, value, hint }) => ({ label, value: hint ? `${value} (${hint})` : value })),
];

const paragraphsOf = (day: Day, f: Formatter): Paragraph[] => [
  [`${f.weekday(day.number)}, ${f.date(day.date)} ${f.era('BS')}`, f.ad(day.number), nepalSambatLine(day, f)],
  [
    festivalNames(day, f).join(', '),
    ...differingLines(day, f),
    ...keptFestivals(day).flatMap((kept) => saitLines(day, kept, f)),
    polarNote(day, keptFestivals(day), f),
    ...holidayWords(day, f),
    muhuratWords(day, f),
  ],
  [
    `${commonStrings[f.language].screens.panchanga} (${f.zoneLabel})`,
    ...CHANGING_ELEMENTS.map((series) => elementWords(day, series, f)),
    cityTithiLine(day, f),
  ],
  ...sunWords(day, f).map(sunParagraph),
  doubtLines(day, f),
];

const textOf = (paragraph: Paragraph) =>
  paragraph
    .map((line) => (typeof line === 'object' ? inOneLine(line) : line))
    .filter(Boolean)
    .join('\n');

/** A day as a message to share. It may be read anywhere, so each time names its clock. */
export const dayMessage = (day: Day, f: Formatter) =>
  paragraphsOf(day, f).map(textOf).filter(Boolean).join('\n\n');
