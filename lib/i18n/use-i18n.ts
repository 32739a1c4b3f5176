import { useStore } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';
import type { NumeralStyle } from '@/core/text/digits';
import { placeOf } from '@/lib/runtime/place';
import { perRuntime, useRuntime, type Runtime } from '@/lib/runtime/runtime';
import { useSetting } from '@/lib/runtime/use-settings';
import { useToday, useZone } from '@/lib/time/use-time';
import { createFormatter, digitsIn, type FormatOptions, type Formatter } from './formatter';
import type { Catalogue } from './strings';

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
  const words = catalogue[useSetting('language')];
  const numerals = useSetting('numerals');
  if (!prepared[numerals].has(words)) prepared[numerals].set(words, withNumerals(words, numerals));
  return prepared[numerals].get(words) as T;
}

function keepLastFormatter() {
  let last: { options: FormatOptions; formatter: Formatter } | undefined;
  return (options: FormatOptions) => {
    if (!last || !shallow(last.options, options)) last = { options, formatter: createFormatter(options) };
    return last.formatter;
  };
}

const formatterForScreens = perRuntime(keepLastFormatter);
const formatterForLater = perRuntime(keepLastFormatter);

/** The current formatter, for code outside a screen. Its words are read later, so no time is "tomorrow". */
export function formatterOf(runtime: Runtime): Formatter {
  const { language, numerals, hourCycle, ghadiPala } = runtime.settings.store.getState();
  const { calendar } = runtime.pack.getState().almanac;
  const { zone } = runtime.present.getState();
  const { clockName } = placeOf(runtime).getState();
  return formatterForLater(runtime)({ language, numerals, hourCycle, ghadiPala, zone, clockName, calendar });
}

export function useFormat(): Formatter {
  const runtime = useRuntime();
  return formatterForScreens(runtime)({
    language: useSetting('language'),
    numerals: useSetting('numerals'),
    hourCycle: useSetting('hourCycle'),
    ghadiPala: useSetting('ghadiPala'),
    zone: useZone(),
    clockName: useStore(placeOf(runtime), (place) => place.clockName),
    today: useToday(),
    calendar: useStore(runtime.pack, (pack) => pack.almanac.calendar),
  });
}
