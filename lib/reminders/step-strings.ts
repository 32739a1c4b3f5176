import { defineStrings } from '@/lib/i18n/strings';

/** The names of the first year's rites, for lists and notifications. */
export const stepStrings = defineStrings({
  en: {
    day: (count: string) => `Day ${count}`,
    unaMasik: () => 'Una-masik',
    masik: (count: string) => `Masik, month ${count}`,
    adhikMasik: (count: string) => `Masik, month ${count} (adhik)`,
    halfYear: () => 'Half year',
    unabdik: () => 'Unabdik',
    barakhi: () => 'Barakhi',
  },
  ne: {
    day: (count) => `दिन ${count}`,
    unaMasik: () => 'ऊनमासिक',
    masik: (count) => `${count} महिनाको मासिक`,
    adhikMasik: (count) => `${count} महिनाको मासिक (अधिकमास)`,
    halfYear: () => 'छमासे (ऊनषाण्मासिक)',
    unabdik: () => 'ऊनाब्दिक',
    barakhi: () => 'बरखी',
  },
});
