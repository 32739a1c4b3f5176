import { defineStrings } from '@/lib/i18n/strings';

export const placeStrings = defineStrings({
  en: {
    city: 'Your city',
    kathmanduOnly: 'Kathmandu only',
    addCity: 'Show sunrise in my city',
    cityUse: 'Its sunrise, sunset and Rahu kaal show beside Kathmandu’s.',
    search: 'City, district or country',
    suggested: 'Suggested by your time zone',
    noCity: 'No such place is in the list. Try the nearest large city.',
  },
  ne: {
    city: 'तपाईंको सहर',
    kathmanduOnly: 'काठमाडौं मात्र',
    addCity: 'आफ्नो सहरको सूर्योदय हेर्नुहोस्',
    cityUse: 'त्यहाँको सूर्योदय, सूर्यास्त र राहुकाल काठमाडौंको समयसँगै देखिन्छन्।',
    search: 'सहर, जिल्ला वा देश',
    suggested: 'समय क्षेत्रअनुसारको सुझाव',
    noCity: 'यो ठाउँ सूचीमा छैन। नजिकको ठूलो सहर खोज्नुहोस्।',
  },
});
