import { defineStrings } from '@/lib/i18n/strings';

/** The words of a day's screens. Those of its facts are in `words/`. */
export const dayStrings = defineStrings({
  en: {
    title: 'Day details',
    paksha: (name: string) => `${name} Paksha`,
    timesIn: (zone: string) => `Times are in ${zone}. The day runs from sunrise to sunrise in Kathmandu.`,
    share: 'Share this day',
    addReminder: 'Add reminder',
    convert: 'Convert',
    previousDay: 'Previous day',
    nextDay: 'Next day',
    timeline: 'Sunrise to sunrise',
    now: 'Now',
    daytime: 'Day',
    night: 'Night',
    moonAndSeason: 'Moon and season',
    openCalendar: 'Open the calendar',
  },
  ne: {
    title: 'दिनको विवरण',
    paksha: (name) => `${name} पक्ष`,
    timesIn: (zone) => `${zone}अनुसार। दिन काठमाडौंको सूर्योदयदेखि अर्को सूर्योदयसम्म मानिन्छ।`,
    share: 'यो दिन सेयर गर्नुहोस्',
    addReminder: 'सम्झना थप्नुहोस्',
    convert: 'रूपान्तरण',
    previousDay: 'अघिल्लो दिन',
    nextDay: 'अर्को दिन',
    timeline: 'सूर्योदयदेखि सूर्योदयसम्म',
    now: 'अहिले',
    daytime: 'दिन',
    night: 'रात',
    moonAndSeason: 'चन्द्रमा र ऋतु',
    openCalendar: 'पात्रो खोल्नुहोस्',
  },
});
