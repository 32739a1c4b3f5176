import type { commonStrings } from '@/lib/i18n/common-strings';
import { defineStrings } from '@/lib/i18n/strings';

export type ToolKey = keyof typeof commonStrings.en.screens;
export type ByTool<T> = Partial<Record<ToolKey, T>>;

export const toolStrings = defineStrings({
  en: {
    groups: { almanac: 'Almanac', family: 'Family', daily: 'Daily', office: 'Office' },
    search: 'Search tools',
    closeSearch: 'Close search',
    noTool: 'No tool has that name.',
    inFestivals: (query: string) => `Look for “${query}” in festivals`,
    festivalIn: (name: string, when: string) => `${name} ${when.toLowerCase()}`,
    dayOff: (day: string) => `${day} is off`,
    nextHoliday: (date: string) => `Next on ${date}`,
    expectedHoliday: (date: string) => `Expected ${date}`,
    forSign: (sign: string) => `Today for ${sign}`,
    subtitles: {
      panchanga: 'Tithi and nakshatra',
      muhurat: 'Auspicious dates',
      festivals: 'Find a date',
      holidays: 'Days off',
      karmakanda: 'Rites and mantras',
      converter: 'BS and AD',
      rashifal: 'All twelve rashis',
      eclipses: 'Times and sutak',
      forex: 'Rupee rates',
      palm: 'From a photo',
      office: 'Its own holidays',
      dateTools: 'Age, working days',
      bulkConvert: 'Lists of dates',
      print: 'Calendars, lists',
    } as ByTool<string>,
  },
  ne: {
    groups: { almanac: 'पात्रो र पर्व', family: 'घरपरिवार', daily: 'दैनिक', office: 'कार्यालय' },
    search: 'सुविधा खोज्नुहोस्',
    closeSearch: 'खोजी बन्द गर्नुहोस्',
    noTool: 'यो नामको सुविधा भेटिएन।',
    inFestivals: (query) => `चाडपर्वमा “${query}” खोज्नुहोस्`,
    festivalIn: (name, when) => `${when} ${name}`,
    dayOff: (day) => `${day} बिदा`,
    nextHoliday: (date) => `अर्को बिदा ${date}`,
    expectedHoliday: (date) => `सम्भावित बिदा ${date}`,
    forSign: (sign) => `आज ${sign} राशि`,
    subtitles: {
      panchanga: 'तिथि र नक्षत्र',
      muhurat: 'शुभ दिन र लग्न',
      festivals: 'कुन पर्व कहिले',
      holidays: 'वर्षभरिका बिदा',
      karmakanda: 'पूजाविधि र मन्त्र',
      converter: 'वि.सं. र ई.सं.',
      rashifal: 'बाह्रै राशिको',
      eclipses: 'समय र सूतक',
      forex: 'रुपैयाँको सटही दर',
      palm: 'हातको फोटोबाट',
      office: 'आफ्नै बिदा र कार्यक्रम',
      dateTools: 'उमेर, कार्यदिन',
      bulkConvert: 'मितिको पूरै सूची',
      print: 'भित्तेपात्रो, सूची',
    },
  },
});

/** What else people type when they look for a tool, in either language. */
export const SEARCH_WORDS: ByTool<readonly string[]> = {
  panchanga: ['sunrise', 'rahu kaal', 'सूर्योदय', 'राहुकाल', 'moonrise', 'चन्द्रोदय', 'चौघडिया', 'पञ्चक', 'भद्रा'],
  muhurat: ['wedding', 'marriage', 'विवाह', 'लगन', 'पास्नी', 'व्रतबन्ध'],
  eclipses: ['grahan', 'सूर्यग्रहण', 'चन्द्रग्रहण'],
  holidays: ['leave', 'छुट्टी'],
  karmakanda: ['ritual', 'पूजा', 'श्राद्ध', 'सङ्कल्प'],
  converter: ['date converter', 'Nepali date', 'English date'],
  rashifal: ['horoscope', 'zodiac'],
  forex: ['exchange rate', 'currency', 'dollar', 'डलर', 'मुद्रा'],
  palm: ['hand', 'palmistry'],
  office: ['school', 'vacation', 'विद्यालय', 'स्कुल', 'अफिस'],
  dateTools: ['fiscal year', 'days between', 'आर्थिक वर्ष'],
  bulkConvert: ['Excel', 'CSV', 'spreadsheet'],
  print: ['PDF', 'wall calendar'],
};
