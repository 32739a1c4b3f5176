import * as z from 'zod/mini';
import { useStore } from 'zustand';
import { CHAPTER_COUNT } from '@/core/karmakanda/swasthani-month';
import { LANGUAGES } from '@/core/text/language';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useRuntime } from '@/lib/runtime/runtime';
import { useSetting } from '@/lib/runtime/use-settings';
import { defineRecord } from '@/lib/storage/define';
import { withListed } from '@/lib/storage/record';
import { useToday } from '@/lib/time/use-time';

export const swasthaniProgressOf = defineRecord({
  key: 'swasthani',
  version: 1,
  schema: z.object({
    /** By BS year: the chapters that were read. So each year's count starts afresh. */
    read: z.record(z.string(), z.array(z.int().check(z.gte(1), z.lte(CHAPTER_COUNT)))),
    /** The story's language. Null follows the app's. */
    language: z.nullable(z.enum(LANGUAGES)),
  }),
  defaults: { read: {}, language: null },
  backup: { name: { en: 'Swasthani chapters read', ne: 'स्वस्थानीका पढिसकेका अध्याय' } },
});

/** The chapters read this year, and the way to mark one. */
export function useChaptersRead() {
  const { store, update } = swasthaniProgressOf(useRuntime());
  const { calendar } = useAlmanac();
  const today = useToday();
  const { year } = calendar.toBs(calendar.hasDay(today) ? today : calendar.lastDay);
  return {
    read: useStore(store, ({ read }) => read[year]) ?? [],
    mark: (chapter: number, isRead: boolean) =>
      update(({ read }) => ({ read: { ...read, [year]: withListed(read[year] ?? [], [chapter], isRead) } })),
  };
}

/** Someone who keeps the app in English may still read aloud in Nepali. */
export function useStoryLanguage() {
  const { store, update } = swasthaniProgressOf(useRuntime());
  const appLanguage = useSetting('language');
  return {
    language: useStore(store, ({ language }) => language) ?? appLanguage,
    setLanguage: (language: typeof appLanguage) => update({ language }),
  };
}
