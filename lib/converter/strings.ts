import { defineStrings } from '@/lib/i18n/strings';

export const converterStrings = defineStrings({
  en: {
    direction: 'Direction',
    from: { BS: 'BS to AD', AD: 'AD to BS' },
    keepTyping: 'The result shows once the date is complete.',
    openDay: 'Open this day',
  },
  ne: {
    direction: 'कुनबाट कुनमा',
    from: { BS: 'वि.सं. बाट ई.सं.', AD: 'ई.सं. बाट वि.सं.' },
    keepTyping: 'मिति पूरा भएपछि नतिजा देखिन्छ।',
    openDay: 'यो दिन हेर्नुहोस्',
  },
});
