import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { placeOf } from '@/lib/runtime/place';
import { useRuntime } from '@/lib/runtime/runtime';
import { useSetting } from '@/lib/runtime/use-settings';
import { useToday, useZone } from '@/lib/time/use-time';
import { createFormatter } from './formatter';
import { FormatterContext, WordingContext } from './use-i18n';

/** Watches all that wording depends on, once, for the hundreds of views that use `useStrings` or `useFormat`. */
export function WordsProvider({ children }: { children: ReactNode }) {
  const runtime = useRuntime();
  const language = useSetting('language');
  const numerals = useSetting('numerals');
  const hourCycle = useSetting('hourCycle');
  const ghadiPala = useSetting('ghadiPala');
  const zone = useZone();
  const today = useToday();
  const clockName = useStore(placeOf(runtime), (place) => place.clockName);
  const calendar = useStore(runtime.pack, (pack) => pack.almanac.calendar);

  const wording = useMemo(() => ({ language, numerals }), [language, numerals]);
  const formatter = useMemo(
    () => createFormatter({ ...wording, hourCycle, ghadiPala, zone, today, clockName, calendar }),
    [wording, hourCycle, ghadiPala, zone, today, clockName, calendar],
  );
  return (
    <WordingContext value={wording}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </WordingContext>
  );
}
