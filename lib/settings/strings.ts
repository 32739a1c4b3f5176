import { defineStrings } from '@/lib/i18n/strings';

export const settingsStrings = defineStrings({
  en: {
    you: 'Place and rashi',
    about: 'About',
    version: (version: string) => `Ghadipala ${version}`,
    erase: 'Delete all local data',
    eraseTitle: 'Delete all local data?',
    eraseWarning:
      'Your reminders, family’s details, palm readings, downloads and settings will be removed from this device, and every notification cancelled. This cannot be undone.',
    eraseConfirm: 'Delete everything',
  },
  ne: {
    you: 'ठाउँ र राशि',
    about: 'एपबारे',
    version: (version) => `घडीपला ${version}`,
    erase: 'सबै डेटा मेटाउनुहोस्',
    eraseTitle: 'सबै डेटा मेटाउने?',
    eraseWarning:
      'तपाईंका सम्झना, परिवारको विवरण, हस्तरेखाका फलादेश, डाउनलोड र सेटिङ यो उपकरणबाट हट्नेछन् र सबै सूचना रद्द हुनेछन्। मेटिएपछि फिर्ता ल्याउन सकिँदैन।',
    eraseConfirm: 'सबै मेटाउनुहोस्',
  },
});
