import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { useRuntime } from '@/lib/runtime/runtime';
import { useSetting } from '@/lib/runtime/use-settings';
import { defineRecord } from '@/lib/storage/define';

export const TEXT_SIZES = [16, 18, 20, 22, 24, 27, 30];

const preferencesSchema = z.object({
  size: z.literal(TEXT_SIZES),
  /** Null follows the language. */
  roman: z.nullable(z.boolean()),
  favourites: z.array(z.string()),
  /** By text: the key of the row that was being read. */
  bookmarks: z.record(z.string(), z.string()),
  /** By text: the Nepali names of the ticked materials. */
  ticks: z.record(z.string(), z.array(z.string())),
  gotra: z.string(),
  name: z.string(),
  place: z.string(),
  speaker: z.enum(['man', 'woman']),
  /** Null follows the time zone. */
  land: z.nullable(z.enum(['nepal', 'abroad'])),
});

type Preferences = z.infer<typeof preferencesSchema>;

export const karmakandaPreferencesOf = defineRecord({
  key: 'karmakanda',
  version: 1,
  schema: preferencesSchema,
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
  backup: {
    name: { en: 'Karmakanda favourites, ticks and names', ne: 'कर्मकाण्डका मनपर्ने पाठ, सामग्री र नाम' },
    // A sankalpa must not take one person's name with another's gotra.
    takenWhole: [
      ['gotra', 'name', 'speaker'],
      ['place', 'land'],
    ],
  },
});

export const usePreferences = () => karmakandaPreferencesOf(useRuntime());

export function usePreference<K extends keyof Preferences>(name: K): Preferences[K] {
  return useStore(usePreferences().store, (preferences) => preferences[name]);
}

/** Whoever reads the app in English may not read Devanagari, so Roman letters start switched on. */
export function useRoman(): boolean {
  const language = useSetting('language');
  return usePreference('roman') ?? language === 'en';
}
