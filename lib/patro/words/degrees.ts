import { twoDigits } from '@/core/text/digits';
import type { Formatter } from '@/lib/i18n/formatter';

/** "19° 42′": how far into its sign a longitude lies. */
export function degreesAndMinutes(longitude: number, f: Formatter): string {
  const minutes = Math.floor((longitude % 30) * 60);
  return f.digits(`${Math.floor(minutes / 60)}° ${twoDigits(minutes % 60)}′`);
}
