import { useStore } from 'zustand';
import type { Performer } from '@/core/karmakanda/sankalpa';
import { definePreferences, useRuntime } from '../runtime/runtime';
import { isOneOf, isString } from '../runtime/stored-record';
import { useSetting } from '@/lib/runtime/use-settings';

export const TEXT_SIZES = [16, 18, 20, 22, 24, 27, 30];

interface Preferences extends Omit<Performer, 'land'> {
  size: number;
  /** Null follows the language. */
  roman: boolean | null;
  favourites: readonly string[];
  /** By text: the key of the row that was at the top. */
  bookmarks: Readonly<Record<string, string>>;
  /** By text: the Nepali names of the ticked materials. */
  ticks: Readonly<Record<string, readonly string[]>>;
  /** Null follows the time zone. */
  land: Performer['land'] | null;
}

const isStrings = (value: unknown) => Array.isArray(value) && value.every(isString);
const isRecordOf = (accepts: (value: unknown) => boolean) => (value: unknown) =>
  typeof value === 'object' && value !== null && Object.values(value).every(accepts);

const preferencesOf = definePreferences<Preferences>({
  key: 'karmakanda',
  version: 1,
  defaults: {
    size: 18,
    roman: null,
    favourites: [],
    bookmarks: {},
    ticks: {},
    gotra: '',
    name: '',
    place: '',
    speaker: 'man',
    land: null,
  },
  accepts: {
    size: isOneOf(TEXT_SIZES),
    roman: isOneOf([true, false, null]),
    favourites: isStrings,
    bookmarks: isRecordOf(isString),
    ticks: isRecordOf(isStrings),
    gotra: isString,
    name: isString,
    place: isString,
    speaker: isOneOf(['man', 'woman']),
    land: isOneOf(['nepal', 'abroad', null]),
  },
});

export const usePreferences = () => preferencesOf(useRuntime());

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
  return useStore(usePreferences().store, (preferences) => preferences[name]);
}

/** Whoever reads the app in English may not read Devanagari, so Roman letters start switched on. */
export function useRoman(): boolean {
  const language = useSetting('language');
  return usePreference('roman') ?? language === 'en';
}

export const toggled = (list: readonly string[], item: string) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
