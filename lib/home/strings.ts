import { defineStrings } from '@/lib/i18n/strings';

export const homeStrings = defineStrings({
  en: {
    name: ['Ghadi', 'pala'],
    inNepal: (date: string, time: string) => `In Nepal it is ${time} on ${date}.`,
    wrongClock: (date: string) => `This device’s date is ${date}. Check its clock.`,
  },
  ne: {
    name: ['घडी', 'पला'],
    inNepal: (date, time) => `नेपालमा अहिले ${date}, ${time} बजेको छ।`,
    wrongClock: (date) => `यो उपकरणको मिति ${date} छ। यसको घडी जाँच्नुहोस्।`,
  },
});
