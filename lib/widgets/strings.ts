import { defineStrings } from '@/lib/i18n/strings';

export const widgetStrings = defineStrings({
  en: {
    title: 'Widgets',
    row: 'Home screen widgets',
    hint: 'Today’s date, without opening the app',
    names: { date: 'Date', day: 'Date, tithi and festival', month: 'Month' },
    add: 'Add to home screen',
    about: 'They follow your language, place and theme, and never show your reminders or people.',
    howTo: 'How to add one',
    steps: {
      android: 'Touch and hold an empty part of the home screen, choose Widgets, then Ghadipala.',
      ios: 'Touch and hold the home screen, tap Edit or +, then choose Ghadipala. For the lock screen, touch and hold it and tap Customise.',
      elsewhere: 'Widgets come with the Ghadipala app for Android and iPhone.',
    },
  },
  ne: {
    title: 'विजेट',
    row: 'होम स्क्रिनका विजेट',
    hint: 'एप नखोली आजको मिति',
    names: { date: 'मिति', day: 'मिति, तिथि र चाडपर्व', month: 'महिना' },
    add: 'होम स्क्रिनमा राख्नुहोस्',
    about: 'विजेट तपाईंको भाषा, ठाउँ र थिमअनुसार देखिन्छन्। तिनमा तपाईंका सम्झना र परिवारको विवरण कहिल्यै देखिँदैन।',
    howTo: 'कसरी राख्ने',
    steps: {
      android: 'होम स्क्रिनको खाली ठाउँमा थिचिराख्नुहोस्, अनि विजेटमा गएर घडीपला छान्नुहोस्।',
      ios: 'होम स्क्रिनमा थिचिराख्नुहोस्, Edit वा + थिच्नुहोस्, अनि घडीपला छान्नुहोस्। लक स्क्रिनमा राख्न त्यहीँ थिचिराखेर Customise छान्नुहोस्।',
      elsewhere: 'विजेट एन्ड्रोइड र आइफोनको घडीपला एपमा पाइन्छन्।',
    },
  },
});
