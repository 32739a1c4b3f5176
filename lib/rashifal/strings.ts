import { defineStrings } from '@/lib/i18n/strings';

export const rashifalStrings = defineStrings({
  en: {
    period: 'Period',
    sign: 'Rashi',
    homeSign: 'Your rashi',
    noSign: 'Not chosen',
    clearSign: 'None',
    chooseSign: 'Choose your rashi',
    chooseForHome: 'Its daily horoscope will show here.',
    findByName: 'Not sure? Look for the first syllable of your nwaran name.',
    titleFor: (sign: string) => `Rashifal · ${sign}`,
    year: (year: string) => `Year ${year} BS`,
    earlier: (date: string) => `An earlier reading: ${date}`,
    syllables: (list: string) => `Names starting ${list}`,
    showOnHome: 'Show this rashi on Home',
    connectOnce: 'Connect once to download horoscopes.',
    tradition:
      'A rashifal reads the planets’ transits from your Moon sign. Take it as tradition, not as advice.',
  },
  ne: {
    period: 'अवधि',
    sign: 'राशि',
    homeSign: 'तपाईंको राशि',
    noSign: 'छानिएको छैन',
    clearSign: 'कुनै पनि होइन',
    chooseSign: 'आफ्नो राशि छान्नुहोस्',
    chooseForHome: 'त्यसको दैनिक राशिफल यहाँ देखिनेछ।',
    findByName: 'राशि थाहा छैन भने न्वारनको नामको पहिलो अक्षर खोज्नुहोस्।',
    titleFor: (sign: string) => `राशिफल · ${sign}`,
    year: (year: string) => `${year} साल`,
    earlier: (date: string) => `पहिलेको राशिफल: ${date}`,
    syllables: (list: string) => `नामाक्षर: ${list}`,
    showOnHome: 'यो राशि गृहपृष्ठमा देखाउनुहोस्',
    connectOnce: 'राशिफल डाउनलोड गर्न एक पटक इन्टरनेट जोड्नुहोस्।',
    tradition: 'राशिफल चन्द्र राशिबाट हेरिने ग्रहगोचरमा आधारित हुन्छ। यसलाई सल्लाह नभई परम्पराका रूपमा लिनुहोस्।',
  },
});
