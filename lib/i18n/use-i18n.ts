import { createContext, use } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import type { NumeralStyle } from '@/core/text/digits';
import { placeOf } from '@/lib/runtime/place';
import { perRuntime, type Runtime } from '@/lib/runtime/runtime';
import { createFormatter, digitsIn, type FormatOptions, type Formatter } from './formatter';
import type { Catalogue } from './strings';

export const WordingContext = createContext<Pick<FormatOptions, 'language' | 'numerals'>>({
  language: 'ne',
  numerals: 'devanagari',
});
export const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Digits that are part of a name, such as A4 or UTF-8, stay as they are. */
const NAME_OR_NUMBER = /([A-Za-z]-?\d+)|[0-9०-९]+/g;

function withNumerals<T>(entry: T, numerals: NumeralStyle): T {
  if (typeof entry === 'string')
    return entry.replace(NAME_OR_NUMBER, (found, name) => name ?? digitsIn(numerals)(found)) as T;
  if (Array.isArray(entry)) return entry.map((item: unknown) => withNumerals(item, numerals)) as T;
  if (typeof entry !== 'object' || !entry) return entry;
  return Object.fromEntries(
    Object.entries(entry).map(([key, item]) => [key, withNumerals(item, numerals)]),
  ) as T;
}

const prepared = { devanagari: new WeakMap<object, object>(), latin: new WeakMap<object, object>() };

/**
 * A catalogue in the chosen language. Digits in its plain strings follow the numeral setting. Its
 * functions are left alone, since they may carry the user's own text: pass them formatted numbers.
 */
export function useStrings<T extends object>(catalogue: Catalogue<T>): T {
  const { language, numerals } = use(WordingContext);
  const words = catalogue[language];
  if (!prepared[numerals].has(words)) prepared[numerals].set(words, withNumerals(words, numerals));
  return prepared[numerals].get(words) as T;
}

const formatterForLater = perRuntime(() => {
  let last: { options: FormatOptions; formatter: Formatter } | undefined;
  return (options: FormatOptions) => {
    if (!last || !shallow(last.options, options)) last = { options, formatter: createFormatter(options) };
    return last.formatter;
  };
});

/** The current formatter, for code outside a screen. Its words are read later, so no time is "tomorrow". */
export function formatterOf(runtime: Runtime): Formatter {
  const { language, numerals, hourCycle, ghadiPala } = runtime.settings.store.getState();
  const { calendar } = runtime.pack.getState().almanac;
  const { zone } = runtime.present.getState();
  const { clockName } = placeOf(runtime).getState();
  return formatterForLater(runtime)({ language, numerals, hourCycle, ghadiPala, zone, clockName, calendar });
}

export function useFormat(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('This screen is outside the app shell.');
  return formatter;
}
