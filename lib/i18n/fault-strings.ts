import { defineStrings } from './strings';

export const faultStrings = defineStrings({
  en: {
    notFound: 'Page not found',
    noSuchPage: 'This link does not lead to a page in Ghadipala.',
    crashed: 'Something went wrong',
    dataIsSafe: 'This screen could not be shown. Your reminders and settings have not been touched.',
  },
  ne: {
    notFound: 'पृष्ठ भेटिएन',
    noSuchPage: 'यो लिङ्कले घडीपलाको कुनै पृष्ठ खोल्दैन।',
    crashed: 'केही गडबड भयो',
    dataIsSafe: 'यो पृष्ठ देखाउन सकिएन। तपाईंका सम्झना र सेटिङ जस्ताको तस्तै छन्।',
  },
});
