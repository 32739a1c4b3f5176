import { defineStrings } from './strings';

export const dateStrings = defineStrings({
  en: {
    BS: 'BS',
    AD: 'AD',
    inEra: (date: string, era: string) => `${date} ${era}`,
    nepalTime: 'Nepal time',
    zoneTime: (city: string) => `${city} time`,
    daysAway: (days: number) =>
      ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? (days > 0 ? `In ${days} days` : `${-days} days ago`),
    outOfRange: (era: string, first: string, last: string) =>
      `This date is not available. The calendar covers ${first} to ${last} ${era}.`,
    noSuchMonth: (month: number) => `There is no month ${month}. Months run from 1 to 12.`,
    noSuchDay: (month: string, days: number, day: number) =>
      `${month} has ${days} days, so there is no day ${day}.`,
    wrongWeekday: (date: string, actual: string, written: string) =>
      `${date} is a ${actual}, but the last number says ${written}. Check the date, or leave that number out.`,
    unsettled: {
      provisional: (year: number) =>
        `The year ${year} is provisional: its patro is not published yet, so this may change.`,
      disputed: (year: number) =>
        `The year ${year} is disputed: published calendars differ on its month lengths.`,
    },
    'needs-day': 'Write the day as a number.',
    otherEra: (era: string) => `This date is written in ${era}.`,
    unreadable: 'This could not be read as a date. Write the year, month and day, in that order.',
    'short-year': 'Write the year with all four digits.',
    'ambiguous-order': 'Either number could be the month. Put the year first, or write the month’s name.',
  },
  ne: {
    BS: 'वि.सं.',
    AD: 'ई.सं.',
    inEra: (date, era) => `${era} ${date}`,
    nepalTime: 'नेपाली समय',
    zoneTime: (city) => `${city}को समय`,
    daysAway: (days) =>
      ['हिजो', 'आज', 'भोलि', 'पर्सि'][days + 1] ?? (days > 0 ? `${days} दिनपछि` : `${-days} दिनअघि`),
    outOfRange: (era, first, last) => `यो मिति उपलब्ध छैन। पात्रोमा ${era} ${first} देखि ${last} सम्मका मिति छन्।`,
    noSuchMonth: (month) => `महिना ${month} हुँदैन। महिना १ देखि १२ सम्म हुन्छ।`,
    noSuchDay: (month, days, day) => `${month} मा ${days} दिन छन्, त्यसैले ${day}औं दिन हुँदैन।`,
    wrongWeekday: (date, actual, written) =>
      `${date} ${actual} पर्छ, तर अन्तिम अङ्कले ${written} जनाउँछ। मिति जाँच्नुहोस् वा त्यो अङ्क हटाउनुहोस्।`,
    unsettled: {
      provisional: (year) => `${year} सालको पात्रो प्रकाशित भइसकेको छैन, त्यसैले यो अनुमानित हो र फेरिन सक्छ।`,
      disputed: (year) => `${year} सालका महिना कति दिनका थिए भन्नेमा स्रोतहरू बाझिन्छन्।`,
    },
    'needs-day': 'गते अङ्कमा लेख्नुहोस्।',
    otherEra: (era) => `यो मिति ${era} मा लेखिएको छ।`,
    unreadable: 'यसलाई मितिका रूपमा पढ्न सकिएन। साल, महिना र दिन क्रमैसँग लेख्नुहोस्।',
    'short-year': 'सालका चारै अङ्क लेख्नुहोस्।',
    'ambiguous-order': 'कुन अङ्क महिना हो, छुट्टिएन। साल पहिले लेख्नुहोस् वा महिनाको नाम लेख्नुहोस्।',
  },
});
