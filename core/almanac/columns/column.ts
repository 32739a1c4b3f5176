import { type Instant, MINUTE_MS } from '../../dates/types';

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const MORE = 32;

const DIGIT_VALUES = new Int8Array(128).fill(-1);
for (let value = 0; value < DIGITS.length; value++) DIGIT_VALUES[DIGITS.charCodeAt(value)] = value;

/** Stands for a column of the app's own pack until it is loaded; see `pack/pieces.ts`. */
export const AWAITED = '?';

/** Every reader of a column goes through this, so that an awaited one never passes for an empty one. */
export function loaded(column: string): string {
  if (column === AWAITED) throw new RangeError('This year of the calendar has not been downloaded yet.');
  return column;
}

/** Whole numbers as Base64 VLQ, the code of source maps: one character up to ±15, two up to ±511. */
export function encodeIntegers(values: readonly number[]): string {
  let text = '';
  for (const value of values) {
    if (!Number.isInteger(value)) throw new RangeError(`${value} is not a whole number.`);
    let rest = value < 0 ? 1 - value * 2 : value * 2;
    for (; rest >= MORE; rest = Math.floor(rest / MORE)) text += DIGITS[MORE + (rest % MORE)];
    text += DIGITS[rest];
  }
  return text;
}

export function decodeIntegers(column: string): number[] {
  const text = loaded(column);
  const values: number[] = [];
  let sum = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = DIGIT_VALUES[text.charCodeAt(index)] ?? -1;
    if (digit < 0) throw new RangeError(`A column cannot hold "${text[index]}".`);
    sum += (digit % MORE) * weight;
    weight *= MORE;
    if (digit < MORE) {
      values.push(sum % 2 ? (1 - sum) / 2 : sum / 2);
      sum = 0;
      weight = 1;
    }
  }
  if (weight > 1) throw new RangeError('A column ends inside a number.');
  return values;
}

/**
 * Each moment is written as its gap from the one before, less the gap before that, in minutes. The sky's
 * rhythms change slowly, so most of these fit in one character.
 */
export function encodeMoments(moments: readonly Instant[], origin: Instant): string {
  const gaps = moments.map((moment, index) => (moment - (moments[index - 1] ?? origin)) / MINUTE_MS);
  return encodeIntegers(gaps.map((gap, index) => gap - (gaps[index - 1] ?? 0)));
}

/** Instants in a typed array, which cannot itself say what its numbers are. */
export type Moments = Float64Array & ArrayLike<Instant>;

export function decodeMoments(text: string, origin: Instant): Moments {
  const changes = decodeIntegers(text);
  const moments = new Float64Array(changes.length);
  let gap = 0;
  let moment: number = origin;
  for (let index = 0; index < changes.length; index++) {
    gap += changes[index]!;
    moments[index] = moment += gap * MINUTE_MS;
  }
  return moments as Moments;
}

/** Spans that follow each other: their labels, a colon, then the first one's start and every end. */
export function encodeSpans(
  labels: readonly (string | number)[],
  bounds: readonly Instant[],
  origin: Instant,
): string {
  return `${labels.join(',')}:${encodeMoments(bounds, origin)}`;
}

export function decodeSpans(text: string, origin: Instant): { labels: string[]; bounds: Moments } {
  const colon = loaded(text).indexOf(':');
  if (colon < 1) throw new RangeError('A column of spans has no labels.');
  return { labels: text.slice(0, colon).split(','), bounds: decodeMoments(text.slice(colon + 1), origin) };
}
