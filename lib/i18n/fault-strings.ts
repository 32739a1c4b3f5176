import { defineStrings } from './strings';

export const faultStrings = defineStrings({
  en: {
    notFound: 'Page not found',
    noSuchPage: 'This link does not lead to a page in Ghadipala.',
    notLoaded: 'Page not downloaded',
    connectOnce: 'Connect to the internet and try again. After that, this page also opens offline.',
    crashed: 'Something went wrong',
    dataIsSafe: 'This screen could not be shown. Your reminders and settings have not been touched.',
  },
  ne: {
    notFound: 'पृष्ठ भेटिएन',
    noSuchPage: 'यो लिङ्कले घडीपलाको कुनै पृष्ठ खोल्दैन।',
    notLoaded: 'पृष्ठ डाउनलोड भएन',
    connectOnce: 'इन्टरनेट जोडेर फेरि प्रयास गर्नुहोस्। त्यसपछि यो पृष्ठ इन्टरनेटबिना पनि खुल्छ।',
    crashed: 'केही गडबड भयो',
    dataIsSafe: 'यो पृष्ठ देखाउन सकिएन। तपाईंका सम्झना र सेटिङ जस्ताको तस्तै छन्।',
  },
});
