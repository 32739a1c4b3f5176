import { defineStrings } from '@/lib/i18n/strings';

export const placeStrings = defineStrings({
  en: {
    title: 'City and time zone',
    change: (place: string) => `${place}: change the city`,
    use: 'Your city sets the clock, the sun’s times and a festival’s day there.',
    search: 'City, district or country',
    noCity: 'No such place is in the list. Try the nearest large city.',
    universalTime: 'Greenwich Mean Time (GMT), with no city',
    fromDevice: 'From the device',
    fromLocation: 'From my location',
    locationUse: 'Used once, on this device, to find the zone. It is neither stored nor sent.',
    locating: 'Finding your location…',
    refused: 'Location was refused, so the device’s time zone is used.',
    unavailable: 'Your location could not be found, so the device’s time zone is used.',
    unknownZone: 'This device does not know that time zone. Choose a nearby city with the same clock.',
  },
  ne: {
    title: 'सहर र समय क्षेत्र',
    change: (place) => `${place}: सहर बदल्नुहोस्`,
    use: 'घडीको समय, सूर्योदय-सूर्यास्त र त्यहाँ चाडपर्व पर्ने दिन यही सहरअनुसार देखिन्छन्।',
    search: 'सहर, जिल्ला वा देश',
    noCity: 'यो ठाउँ सूचीमा छैन। नजिकको ठूलो सहर खोज्नुहोस्।',
    universalTime: 'ग्रिनविच मानक समय, सहरबिना',
    fromDevice: 'उपकरणअनुसार',
    fromLocation: 'मेरो स्थानअनुसार',
    locationUse: 'समय क्षेत्र पत्ता लगाउन यही उपकरणमा एक पटक मात्र प्रयोग हुन्छ। स्थान कतै राखिँदैन, पठाइँदैन।',
    locating: 'तपाईंको स्थान खोजिँदै छ…',
    refused: 'स्थानको अनुमति पाइएन, त्यसैले उपकरणकै समय क्षेत्र राखिएको छ।',
    unavailable: 'तपाईंको स्थान पत्ता लागेन, त्यसैले उपकरणकै समय क्षेत्र राखिएको छ।',
    unknownZone: 'यो उपकरणले त्यो समय क्षेत्र चिन्दैन। उही समय चल्ने नजिकको सहर छान्नुहोस्।',
  },
});
