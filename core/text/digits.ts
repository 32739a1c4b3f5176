export const NUMERAL_STYLES = ['devanagari', 'latin'] as const;
export type NumeralStyle = (typeof NUMERAL_STYLES)[number];

/** The distance in Unicode from 0 to ०. */
const SHIFT = 0x966 - 0x30;

const DEVANAGARI_DIGIT = /[०-९]/;

export function toLatinDigits(text: string): string {
  // Most text has none, and looking is several times faster than replacing.
  if (!DEVANAGARI_DIGIT.test(text)) return text;
  return text.replace(/[०-९]/g, (digit) => String.fromCharCode(digit.charCodeAt(0) - SHIFT));
}

export function toDevanagariDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => String.fromCharCode(digit.charCodeAt(0) + SHIFT));
}

export function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}
