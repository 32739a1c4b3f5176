import { defineStrings } from './strings';

export const faultStrings = defineStrings({
  en: {
    notFound: 'Page not found',
    noSuchPage: 'This link does not lead to a page in Ghadipala.',
    notLoaded: 'Page not downloaded',
    connectOnce: 'Connect to the internet and try again. After that, this page also opens offline.',
    yearNotLoaded: 'This year is not downloaded yet. Connect to the internet and try again.',
    remindersNotLoaded:
      'Your reminders show once the whole calendar is downloaded. Connect to the internet and try again.',
    crashed: 'Something went wrong',
    dataIsSafe: 'This screen could not be shown. Your reminders and settings have not been touched.',
  },
  ne: {
    notFound: 'पृष्ठ भेटिएन',
    noSuchPage: 'यो लिङ्कले घडीपलाको कुनै पृष्ठ खोल्दैन।',
    notLoaded: 'पृष्ठ डाउनलोड भएन',
    connectOnce: 'इन्टरनेट जोडेर फेरि प्रयास गर्नुहोस्। त्यसपछि यो पृष्ठ इन्टरनेटबिना पनि खुल्छ।',
    yearNotLoaded: 'यो सालको पात्रो डाउनलोड हुन बाँकी छ। इन्टरनेट जोडेर फेरि प्रयास गर्नुहोस्।',
    remindersNotLoaded: 'पूरा पात्रो डाउनलोड भएपछि तपाईंका सम्झना देखिन्छन्। इन्टरनेट जोडेर फेरि प्रयास गर्नुहोस्।',
    crashed: 'केही गडबड भयो',
    dataIsSafe: 'यो पृष्ठ देखाउन सकिएन। तपाईंका सम्झना र सेटिङ जस्ताको तस्तै छन्।',
  },
});
