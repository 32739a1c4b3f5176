import { toLatinDigits } from '../text/digits';

/** A number written out in full, such as "1500.5". Money is never held as a binary fraction. */
export type Decimal = string;

export type AmountProblem = 'empty' | 'unreadable' | 'separators' | 'no-decimals' | 'negative' | 'too-long';

export type ParsedAmount = { kind: 'amount'; value: Decimal } | { kind: AmountProblem };

/** On each side of the decimal point. */
export const MOST_DIGITS = 13;
const LONGEST_TEXT = 80;

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const MONEY_MARK = 'n?rs\\.?|npr|(?:ने\\.? ?)?र[ुू]\\.?|[$€£¥₹₩]';
const LEADING_MARK = new RegExp(`^(?:${MONEY_MARK}) *`, 'i');
const TRAILING_MARK = new RegExp(` *(?:${MONEY_MARK}|रुपैयाँ|[/।][-–])$`, 'i');

/** Whole digits in threes or by lakh, which both end in a group of three. */
const grouped = (separator: string) => `[1-9]\\d{0,2}(?:${separator}\\d{2,3})*${separator}\\d{3}`;

/**
 * Tried in order, so "1,500" is fifteen hundred and "1.500" one and a half, as in Nepal. The decimal
 * comma is there because it is the only mark on the number pad of a phone set up in much of Europe.
 */
const NOTATIONS = [
  new RegExp(`^(\\d*|${grouped("[, '’]")})(?:[.।](\\d*))?$`),
  new RegExp(`^(\\d*|${grouped("[. '’]")})(?:,(\\d*))?$`),
];

/** "1500,000" is more likely a million and a half, badly grouped, than a decimal comma. */
const DOUBTFUL = /^\d{4,},\d{3}$/;

/** No currency has four decimals, so "1,5000" is badly grouped too. A rate may have them. */
const LONG_GROUP = /,\d{4,}$/;

/**
 * Reads a sum as people type it: "१,५००.५०", "Rs. 1,50,000/-", "१५००।५०", "1 500,50". For money, give the
 * currency's `decimals`. Where it has none, "50.000" may mean fifty thousand, so only ".00" may follow.
 */
export function parseAmount(typed: string, decimals?: number): ParsedAmount {
  if (typed.length > LONGEST_TEXT) return { kind: 'too-long' };
  const text = toLatinDigits(typed.normalize('NFKC').replace(INVISIBLE, '')).trim();
  if (text === '') return { kind: 'empty' };

  const bare = text.replace(LEADING_MARK, '').replace(TRAILING_MARK, '');
  if (/^[-−–]/.test(bare)) return { kind: 'negative' };
  if (/[^\d,.। '’]/.test(bare)) return { kind: 'unreadable' };
  if (/^[.,।]?$/.test(bare)) return { kind: 'empty' };

  const match = NOTATIONS.map((notation) => notation.exec(bare)).find(Boolean);
  if (!match || DOUBTFUL.test(bare)) return { kind: 'separators' };
  if (decimals !== undefined && LONG_GROUP.test(bare)) return { kind: 'separators' };
  if (decimals === 0 && match[2] && !/[.।]00?$/.test(bare)) return { kind: 'no-decimals' };
  const whole = (match[1] ?? '').replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (whole.length > MOST_DIGITS || fraction.length > MOST_DIGITS) return { kind: 'too-long' };
  return { kind: 'amount', value: fraction ? `${whole}.${fraction}` : whole };
}

/** "1234567.5" as "12,34,567.50": grouped by lakh, with at least `decimals` places. */
export function formatAmount(value: Decimal, decimals = 0): string {
  const [whole = '', fraction = ''] = value.split('.');
  const places = fraction.padEnd(decimals, '0');
  return whole.replace(/\B(?=(?:\d\d)*\d{3}$)/g, ',') + (places && `.${places}`);
}

/** A rate, with the two decimals that the bank prints. */
export const formatPrice = (price: number) => formatAmount(`${price}`, 2);
