import { defineStrings } from '@/lib/i18n/strings';

export const badgeStrings = defineStrings({
  en: {
    certified: 'Certified year',
    provisional: 'Provisional year',
    disputed: 'Dates may differ by a day',
    method: 'By the committee’s method',
    about: (year: string) => `About ${year} BS`,
    sentence: (text: string) => `${text}.`,
    sources: 'Sources and method',
  },
  ne: {
    certified: 'प्रमाणित पात्रो',
    provisional: 'अनुमानित पात्रो',
    disputed: 'एक दिन फरक पर्न सक्छ',
    method: 'पञ्चाङ्ग समितिको विधिअनुसार',
    about: (year) => `${year} सालको पात्रोबारे`,
    sentence: (text) => `${text}।`,
    sources: 'स्रोत र विधि',
  },
});
