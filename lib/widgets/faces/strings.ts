import { defineStrings } from '@/lib/i18n/strings';

export const faceStrings = defineStrings({
  en: {
    open: 'Open Ghadipala',
    openShort: 'Open',
    forDate: 'for today’s date',
    off: (day: string) => `${day} is off`,
    likelyOff: (day: string) => `${day} may be off`,
  },
  ne: {
    open: 'घडीपला खोल्नुहोस्',
    openShort: 'खोल्नुहोस्',
    forDate: 'आजको मिति हेर्न',
    off: (day) => `${day} बिदा`,
    likelyOff: (day) => `${day} सम्भावित बिदा`,
  },
});
