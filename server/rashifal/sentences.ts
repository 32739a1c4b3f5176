import type { Graha } from '@/core/sky/grahas';
import type { BsDate } from '@/core/dates/types';
import { bsMonthName } from '@/core/dates/names';
import { numberedNames } from '@/core/text/name-list';
import { rashiName } from '@/core/almanac/panchanga/names';
import { toDevanagariDigits } from '@/core/text/digits';
import type { Bilingual } from '@/core/text/language';
import type { Transit } from './gochara';
import type { Line } from './prose/types';
import type { Stay } from './stays';

const GRAHA_NAMES: Record<Graha, Bilingual> = {
  sun: { ne: 'सूर्य', en: 'the Sun' },
  moon: { ne: 'चन्द्रमा', en: 'the Moon' },
  mars: { ne: 'मङ्गल', en: 'Mars' },
  mercury: { ne: 'बुध', en: 'Mercury' },
  jupiter: { ne: 'बृहस्पति', en: 'Jupiter' },
  venus: { ne: 'शुक्र', en: 'Venus' },
  saturn: { ne: 'शनि', en: 'Saturn' },
  rahu: { ne: 'राहु', en: 'Rahu' },
  ketu: { ne: 'केतु', en: 'Ketu' },
};

const houseName = numberedNames(1, [
  ['पहिलो', 'first'],
  ['दोस्रो', 'second'],
  ['तेस्रो', 'third'],
  ['चौथो', 'fourth'],
  ['पाँचौं', 'fifth'],
  ['छैटौं', 'sixth'],
  ['सातौं', 'seventh'],
  ['आठौं', 'eighth'],
  ['नवौं', 'ninth'],
  ['दसौं', 'tenth'],
  ['एघारौं', 'eleventh'],
  ['बाह्रौं', 'twelfth'],
]);

const SUBJECTS: readonly ((graha: Bilingual, sign: Bilingual, house: Bilingual) => Line)[] = [
  (graha, sign, house) => [
    `${sign.ne} राशि अर्थात् ${house.ne} भावमा रहने ${graha.ne}ले`,
    `${graha.en} in ${sign.en}, your ${house.en} house,`,
  ],
  (graha, sign, house) => [
    `${house.ne} भावमा गोचर गर्ने ${sign.ne} राशिको ${graha.ne}ले`,
    `${graha.en} crosses ${sign.en}, your ${house.en} house, and`,
  ],
  (graha, sign, house) => [
    `${house.ne} भावको ${sign.ne} राशिमा बसेर ${graha.ne}ले`,
    `${graha.en} occupies your ${house.en} house, ${sign.en}, where it`,
  ],
];

const VEDHAS: readonly ((graha: Bilingual) => Line)[] = [
  ({ ne, en }) => [`, तर ${ne}को वेधले फल रोकिन सक्छ`, `, though ${en} stands in its way`],
  ({ ne, en }) => [`, तर ${ne}को वेध परेकाले धेरै आशा नगर्नुहोला`, `, but ${en} may hold it back`],
  ({ ne, en }) => [`, यद्यपि ${ne}को वेधले बाधा पार्न सक्छ`, `, as far as ${en} allows`],
];

/** Counts round a list. A day number may be negative. */
export function inTurn<T>(items: readonly T[], turn: number): T {
  return items.at(turn % items.length)!;
}

const sentence = (ne: string, en: string): Line => [`${ne}।`, `${en.charAt(0).toUpperCase()}${en.slice(1)}.`];

function when({ from, until }: Pick<Stay, 'from' | 'until'>): Line {
  const ne = ({ month, day }: BsDate) => `${bsMonthName(month).ne} ${day}`;
  const en = ({ month, day }: BsDate) => `${day} ${bsMonthName(month).en}`;
  if (from && until) {
    return from.month === until.month
      ? [`${ne(from)} देखि ${until.day} गतेसम्म `, `from ${from.day} to ${en(until)}, `]
      : [`${ne(from)} देखि ${ne(until)} गतेसम्म `, `from ${en(from)} to ${en(until)}, `];
  }
  if (from) return [`${ne(from)} गतेदेखि `, `from ${en(from)}, `];
  return until ? [`${ne(until)} गतेसम्म `, `until ${en(until)}, `] : ['', ''];
}

/** Names a transit, with its dates and any vedha, and says what it does. `turn` picks the wording. */
export function transitSentence(transit: Transit & Partial<Stay>, does: Line, turn: number): Line {
  const dates = when(transit);
  const subject = inTurn(SUBJECTS, turn)(
    GRAHA_NAMES[transit.graha],
    rashiName(transit.sign),
    houseName(transit.house),
  );
  const but = transit.vedha ? inTurn(VEDHAS, turn)(GRAHA_NAMES[transit.vedha]) : ['', ''];
  return sentence(
    `${dates[0]}${subject[0]} ${does[0]}${but[0]}`,
    `${dates[1]}${subject[1]} ${does[1]}${but[1]}`,
  );
}

/** For a graha that comes back to a sign which the reading has described. */
export function returnSentence(stay: Stay): Line {
  const [dates, graha, sign] = [when(stay), GRAHA_NAMES[stay.graha], rashiName(stay.sign)];
  return sentence(
    `${dates[0]}${graha.ne} फेरि ${sign.ne} राशिमै रहनेछ`,
    `${dates[1]}${graha.en} is back in ${sign.en}`,
  );
}

/** "3, 4 and 9". */
export function listed(items: readonly (number | Bilingual)[]): Bilingual {
  const join = (language: keyof Bilingual, and: string) =>
    items
      .map((item) => (typeof item === 'number' ? item : item[language]))
      .join(', ')
      .replace(/, (?=[^,]*$)/, and);
  return { ne: join('ne', ' र '), en: join('en', ' and ') };
}

export function column(paragraphs: readonly (readonly Line[])[]): Bilingual {
  const text = (side: 0 | 1) =>
    paragraphs.map((lines) => lines.map((line) => line[side]).join(' ')).join('\n\n');
  return { ne: toDevanagariDigits(text(0)), en: text(1) };
}
