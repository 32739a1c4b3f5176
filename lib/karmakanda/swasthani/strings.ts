import { defineStrings } from '@/lib/i18n/strings';

export const swasthaniStrings = defineStrings({
  en: {
    name: 'Swasthani',
    chapter: (number: string) => `Chapter ${number}`,
    todays: (numbers: string[]) =>
      `Swasthani today: ${numbers.length > 1 ? 'chapters' : 'chapter'} ${numbers.join(' and ')}`,
    today: 'Today',
    read: (number: string) => `Read chapter ${number}`,
    count: (read: string, all: string) => `${read} of ${all} read`,
    done: 'Read',
    markRead: 'We have read this chapter',
    next: (title: string) => `Next: ${title}`,
    chapters: 'Chapters',
    allChapters: 'All chapters',
    noSuchChapter: 'The Swasthani has chapters 1 to 31.',
    toStory: 'Go to the story',
    language: 'Language of the story',
    retelling: 'A retelling, in the Brihat edition’s order',
    aboutRetelling:
      'These chapters are a short retelling in our own words, not the text of a printed book. They follow the order of the enlarged Brihat Swasthani Vrata Katha. Other editions divide the chapters differently, and some may lack the last three.',
    aboutDays:
      'We suggest one chapter each evening, and all that remain on the last day. The count starts afresh each year.',
  },
  ne: {
    name: 'स्वस्थानी',
    chapter: (number) => `अध्याय ${number}`,
    todays: (numbers) => `आजको स्वस्थानी: अध्याय ${numbers.join(' र ')}`,
    today: 'आज',
    read: (number) => `अध्याय ${number} पढ्नुहोस्`,
    count: (read, all) => `${all} मध्ये ${read} पढियो`,
    done: 'पढियो',
    markRead: 'यो अध्याय पढिसक्यौं',
    next: (title) => `अर्को: ${title}`,
    chapters: 'अध्यायहरू',
    allChapters: 'सबै अध्याय',
    noSuchChapter: 'स्वस्थानीमा 1 देखि 31 सम्मका अध्याय छन्।',
    toStory: 'सिधै कथामा जानुहोस्',
    language: 'कथाको भाषा',
    retelling: 'बृहत् संस्करणको क्रममा पुनर्कथन',
    aboutRetelling:
      'यी अध्याय छापिएको पुस्तकको पाठ होइनन्, हाम्रै शब्दमा छोटकरीमा भनिएका कथा हुन्। क्रम बृहत् स्वस्थानी व्रतकथाको हो। अरू संस्करणमा अध्याय फरक गरी छुट्याइएका हुन्छन् र कुनैमा अन्तिम तीन अध्याय नहुन सक्छन्।',
    aboutDays: 'हरेक साँझ एक अध्याय र अन्तिम दिन बाँकी सबै पढ्ने हाम्रो सुझाव हो। गन्ती हरेक वर्ष नयाँ सुरु हुन्छ।',
  },
});
