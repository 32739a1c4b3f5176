import { useMemo } from 'react';
import type { Language } from '@/core/text/language';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat } from '@/lib/i18n/use-i18n';
import { createPrintContext } from './page';

const USUAL_NUMERALS = { ne: 'devanagari', en: 'latin' } as const;

/** The user's days in the app's language and numerals, or in the other language with its usual ones. */
export function usePrintContext(language?: Language) {
  const f = useFormat();
  const dayContext = useDayContext();
  return useMemo(() => {
    const other = language && language !== f.language && { language, numerals: USUAL_NUMERALS[language] };
    return createPrintContext(dayContext, { ...f, ...other });
  }, [dayContext, f, language]);
}
