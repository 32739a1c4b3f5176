import { defineStrings } from '@/lib/i18n/strings';

export const calendarStrings = defineStrings({
  en: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    goToToday: 'Go to today',
    holiday: 'Holiday',
    groupHoliday: 'Holiday for some',
    festival: 'Festival',
    muhurat: 'Muhurat',
    thisMonth: 'Festivals and holidays',
    noNotice: 'The government’s holiday list for this year is not included.',
    badMonth: 'This link does not name a month, so the current one is shown.',
  },
  ne: {
    previousMonth: 'अघिल्लो महिना',
    nextMonth: 'अर्को महिना',
    goToToday: 'आजको मितिमा जानुहोस्',
    holiday: 'बिदा',
    groupHoliday: 'समूह विशेषको बिदा',
    festival: 'चाडपर्व',
    muhurat: 'साइत',
    thisMonth: 'चाडपर्व र बिदा',
    noNotice: 'यो सालको सरकारी बिदाको सूची समावेश छैन।',
    badMonth: 'यो लिङ्कमा महिना खुलेको छैन, त्यसैले चालू महिना देखाइएको छ।',
  },
});
