import { defineStrings } from '@/lib/i18n/strings';

export const settingsStrings = defineStrings({
  en: {
    you: 'Sign and place',
    timeZone: 'Time zone',
    fromDevice: 'From the device',
    fromLocation: 'From my location',
    locationUse: 'Used once, on this device, to find the zone. It is neither stored nor sent.',
    locating: 'Finding your location…',
    refused: 'Location was refused, so the device’s time zone is used.',
    unavailable: 'Your location could not be found, so the device’s time zone is used.',
    unknownZone: 'This device does not know that time zone. Choose a nearby city with the same clock.',
    searchZones: 'Search by city or country',
    noZone: 'No time zone matches. Try a larger city nearby.',
    about: 'About',
    version: (version: string) => `Ghadipala ${version}`,
    erase: 'Delete all local data',
    eraseTitle: 'Delete all local data?',
    eraseWarning:
      'Your reminders, palm readings, downloads and settings will be removed from this device, and every notification cancelled. This cannot be undone.',
    eraseConfirm: 'Delete everything',
  },
  ne: {
    you: 'राशि र ठाउँ',
    timeZone: 'समय क्षेत्र',
    fromDevice: 'उपकरणअनुसार',
    fromLocation: 'मेरो स्थानअनुसार',
    locationUse: 'समय क्षेत्र पत्ता लगाउन यही उपकरणमा एक पटक मात्र प्रयोग हुन्छ। स्थान कतै राखिँदैन, पठाइँदैन।',
    locating: 'तपाईंको स्थान खोजिँदै छ…',
    refused: 'स्थानको अनुमति पाइएन, त्यसैले उपकरणकै समय क्षेत्र राखिएको छ।',
    unavailable: 'तपाईंको स्थान पत्ता लागेन, त्यसैले उपकरणकै समय क्षेत्र राखिएको छ।',
    unknownZone: 'यो उपकरणले त्यो समय क्षेत्र चिन्दैन। उही समय चल्ने नजिकको सहर छान्नुहोस्।',
    searchZones: 'सहर वा देश खोज्नुहोस्',
    noZone: 'मिल्ने समय क्षेत्र भेटिएन। नजिकको ठूलो सहर खोज्नुहोस्।',
    about: 'एपबारे',
    version: (version) => `घडीपला ${version}`,
    erase: 'सबै डेटा मेटाउनुहोस्',
    eraseTitle: 'सबै डेटा मेटाउने?',
    eraseWarning:
      'तपाईंका सम्झना, हस्तरेखाका फलादेश, डाउनलोड र सेटिङ यो उपकरणबाट हट्नेछन् र सबै सूचना रद्द हुनेछन्। मेटिएपछि फिर्ता ल्याउन सकिँदैन।',
    eraseConfirm: 'सबै मेटाउनुहोस्',
  },
});
