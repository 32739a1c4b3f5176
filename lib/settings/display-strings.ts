import { defineStrings } from '@/lib/i18n/strings';

export const displayStrings = defineStrings({
  en: {
    language: 'Language',
    numerals: 'Numerals',
    clock: 'Clock',
    clocks: { '12': '12-hour', '24': '24-hour' },
    clockExample: (time: string) => `Such as ${time}`,
    appearance: 'Appearance',
    theme: 'Theme',
    themes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
    textSize: 'Text size',
    textSizes: { normal: 'Normal', large: 'Large', largest: 'Largest' },
    textSizeHint: 'Adds to the size that the device is set to.',
  },
  ne: {
    language: 'भाषा',
    numerals: 'अङ्क',
    clock: 'समयको ढाँचा',
    clocks: { '12': '१२ घण्टे', '24': '२४ घण्टे' },
    clockExample: (time) => `जस्तै ${time}`,
    appearance: 'स्वरूप',
    theme: 'पृष्ठभूमि',
    themes: { system: 'स्वचालित', light: 'उज्यालो', dark: 'अँध्यारो' },
    textSize: 'अक्षरको आकार',
    textSizes: { normal: 'सामान्य', large: 'ठूलो', largest: 'अझ ठूलो' },
    textSizeHint: 'उपकरणको सेटिङमा भन्दा ठूलो अक्षर चाहिए यहाँबाट बढाउनुहोस्।',
  },
});
