import type { LunarMonth } from '../almanac/panchanga/types';

const CHAITRA = 12;

/** The almanacs dropped Ananda, so that BS 2078 was Rakshasa, the 49th name. */
const LAST_SKIP = { year: 2078, samvatsara: 49 };

/** The signs that the Surya Siddhanta's mean Jupiter crosses in a year: it gains one every 85 years. */
const SIGNS_A_YEAR = (364_220 * 12) / 4_320_000;

/** A month's year in Jupiter's cycle of sixty; 1 is Prabhava. The name changes at Chaitra Shukla Pratipada. */
export function samvatsaraOf({ lunarYear, number }: Pick<LunarMonth, 'lunarYear' | 'number'>): number {
  const year = number === CHAITRA ? lunarYear + 1 : lunarYear;
  const count = LAST_SKIP.samvatsara - 1 + Math.floor((year - LAST_SKIP.year) * SIGNS_A_YEAR);
  return (((count % 60) + 60) % 60) + 1;
}

/** How a number's last sound joins "uttara", "more than": त्र्यशीति becomes त्र्यशीत्युत्तर. */
const JOINS: readonly (readonly [ending: string, joined: string])[] = [
  ['ि', '्यु'],
  ['त्', 'दु'],
  ['ट्', 'डु'],
  ['र्', 'रु'],
  ['', 'ो'],
];

/** A year as a Sanskrit ordinal in the locative: "in the eighty-three-over-two-thousandth". `numbers` names 1–99. */
export function yearInWords(year: number, numbers: readonly string[]): string {
  const hundreds = Math.floor(year / 100);
  const round = hundreds % 10 === 0 ? `${numbers[hundreds / 10 - 1]}सहस्रतमे` : `${numbers[hundreds - 1]}शततमे`;
  const rest = numbers[(year % 100) - 1];
  if (!rest) return round;
  const [ending, joined] = JOINS.find(([sound]) => rest.endsWith(sound))!;
  return `${rest.slice(0, rest.length - ending.length)}${joined}त्तर${round.replace(/^ए/, 'ै')}`;
}
