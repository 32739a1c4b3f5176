import { defineStrings } from '@/lib/i18n/strings';

export const converterStrings = defineStrings({
  en: {
    direction: 'Direction',
    from: { BS: 'BS to AD', AD: 'AD to BS' },
    typed: 'Or type or paste a date',
    example: { BS: 'Such as 2078/1/18 or 18 Baisakh 2078', AD: 'Such as 2021-05-01 or 1 May 2021' },
    openDay: 'Open this day',
  },
  ne: {
    direction: 'कुनबाट कुनमा',
    from: { BS: 'वि.सं. बाट ई.सं.', AD: 'ई.सं. बाट वि.सं.' },
    typed: 'अथवा मिति लेख्नुहोस् वा पेस्ट गर्नुहोस्',
    example: { BS: 'जस्तै २०७८/१/१८ वा १८ वैशाख २०७८', AD: 'जस्तै २०२१-०५-०१ वा १ मे २०२१' },
    openDay: 'यो दिन हेर्नुहोस्',
  },
});
