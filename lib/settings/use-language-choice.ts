import { LANGUAGE_OPTIONS, type Language } from '@/core/text/language';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { usualNumerals } from '@/lib/runtime/settings';
import { useUpdateSettings } from '@/lib/runtime/use-settings';
import { displayStrings } from './display-strings';

/** The props of a choice of language. Numerals go along with it, unless the user has set them apart. */
export function useLanguageChoice() {
  const f = useFormat();
  const update = useUpdateSettings();
  return {
    label: useStrings(displayStrings).language,
    options: LANGUAGE_OPTIONS,
    value: f.language,
    onChange: (language: Language) =>
      update({
        language,
        numerals: f.numerals === usualNumerals(f.language) ? usualNumerals(language) : f.numerals,
      }),
  };
}
