import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dateToolStrings } from './strings';

const UNITS = ['years', 'months', 'weeks', 'days'] as const;
const NO_BREAK_SPACE = '\u00a0';

/** Words a length of time, as "35 years 4 days". Units that are zero are left out. */
export function useDuration() {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  return (length: Partial<Record<(typeof UNITS)[number], number>>) =>
    f.digits(
      UNITS.flatMap((unit) =>
        length[unit] ? [t[unit](length[unit]).replace(' ', NO_BREAK_SPACE)] : [],
      ).join(' ') || t.days(0),
    );
}
