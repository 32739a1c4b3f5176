import { defineStrings } from '@/lib/i18n/strings';
import { downloadStrings } from '@/lib/query/strings';

export const packStrings = defineStrings({
  en: {
    title: 'Calendar data',
    version: (version: string) => `Data pack version ${version}`,
    covers: (years: string) =>
      `Covers BS ${years}. While in use, the app looks for a new pack every six hours.`,
    check: 'Check for updates',
    installed: (version: string) => `Updated to version ${version}.`,
    upToDate: 'Your calendar data is up to date.',
    unchanged: 'Your calendar data is unchanged.',
    failures: {
      ...downloadStrings.en,
      'bad-signature': 'The update’s signature does not match, so it may have been altered.',
      'unknown-key': 'The update is signed with a key that this app does not know. Try updating the app.',
      'not-newer': 'The server sent a pack that is no newer than yours.',
      'bad-schema': 'The update is incomplete or wrongly put together.',
      'newer-format': 'The update needs a newer version of the app.',
      'lost-years': 'The update leaves out years that you have now.',
      'not-saved': 'The update could not be saved. Free some storage and try again.',
    },
  },
  ne: {
    title: 'पात्रोको डेटा',
    version: (version: string) => `डेटा प्याक संस्करण ${version}`,
    covers: (years: string) => `वि.सं. ${years} समेटिएको छ। एप चलाउँदा यसले हरेक छ घण्टामा नयाँ प्याक खोज्छ।`,
    check: 'नयाँ डेटा खोज्नुहोस्',
    installed: (version: string) => `संस्करण ${version} मा अद्यावधिक भयो।`,
    upToDate: 'तपाईंसँग पात्रोको पछिल्लो डेटा छ।',
    unchanged: 'पात्रोको डेटा जस्ताको तस्तै छ।',
    failures: {
      ...downloadStrings.ne,
      'bad-signature': 'नयाँ प्याकको डिजिटल हस्ताक्षर मिलेन; यसमा फेरबदल गरिएको हुन सक्छ।',
      'unknown-key': 'नयाँ प्याकमा यो एपले नचिनेको हस्ताक्षर छ। एप अद्यावधिक गरेर हेर्नुहोस्।',
      'not-newer': 'सर्भरले पठाएको प्याक तपाईंसँग भएकोभन्दा नयाँ होइन।',
      'bad-schema': 'नयाँ प्याक अधुरो छ वा यसको ढाँचा मिलेको छैन।',
      'newer-format': 'नयाँ प्याक चलाउन एपको नयाँ संस्करण चाहिन्छ।',
      'lost-years': 'अहिले भएका केही साल नयाँ प्याकमा छुटेका छन्।',
      'not-saved': 'नयाँ प्याक सुरक्षित हुन सकेन। केही ठाउँ खाली गरेर फेरि प्रयास गर्नुहोस्।',
    },
  },
});
