import { defineStrings } from '@/lib/i18n/strings';

export const converterStrings = defineStrings({
  en: {
    direction: 'Direction',
    from: { BS: 'BS to AD', AD: 'AD to BS' },
    openDay: 'Open this day',
  },
  ne: {
    direction: 'कुनबाट कुनमा',
    from: { BS: 'वि.सं. बाट ई.सं.', AD: 'ई.सं. बाट वि.सं.' },
    openDay: 'यो दिन हेर्नुहोस्',
  },
});
