import { defineStrings } from '@/lib/i18n/strings';

/** Dashas, Saturn's passages and Mangalik. */
export const periodStrings = defineStrings({
  en: {
    title: 'Dashas, Saturn and Mars',
    systems: { vimshottari: 'Vimshottari dasha', tribhagi: 'Tribhagi dasha', yogini: 'Yogini dasha' },
    cycle: (years: string) => `${years}-year cycle`,
    running: 'Vimshottari dasha now',
    mahadasha: (lord: string) => `${lord} mahadasha`,
    antardasha: (lord: string) => `${lord} antardasha`,
    partsOf: (lord: string) => `Antardashas in ${lord}`,
    until: (date: string) => `until ${date}`,
    lordUntil: (lord: string, date: string) => `${lord} until ${date}`,
    lordFrom: (lord: string, date: string) => `${lord} from ${date}`,
    now: 'Now',
    saturn: { sadeSati: 'Sade Sati', adhaiya: 'Adhaiya' },
    underWay: (date: string) => `Under way, until ${date}`,
    next: (date: string) => `Not now; next from ${date}`,
    notNow: 'Not now',
    aboutSaturn:
      'Sade Sati is Saturn in the 12th, 1st or 2nd sign from the rashi; adhaiya is the 4th or 8th. Both come to everyone in turn.',
    mangalik: 'Mangalik',
    isMangalik: { no: 'No', yes: 'Yes', lifted: 'Yes, but lifted' },
    marsIn: (house: string) => `Mars in house ${house}`,
    aboutMangalik:
      'Mangalik means Mars in house 1, 4, 7, 8 or 12 from the lagna, as it is for two people in five. It cancels when both partners have it.',
    liftedBy: (reasons: string) => `Nepal’s almanacs lift it here for ${reasons}.`,
    liftings: {
      saturn: 'Saturn in house 1, 4, 7, 9 or 12',
      moonAndVenus: 'the Moon and Venus in house 2',
      jupiter: 'Jupiter’s aspect on Mars',
      rahu: 'Rahu in house 1, 4, 7 or 10',
      withRahu: 'Mars with Rahu',
    },
  },
  ne: {
    title: 'दशा, शनि र मङ्गल',
    systems: { vimshottari: 'विंशोत्तरी दशा', tribhagi: 'त्रिभागी दशा', yogini: 'योगिनी दशा' },
    cycle: (years) => `${years} वर्षको चक्र`,
    running: 'चलिरहेको विंशोत्तरी दशा',
    mahadasha: (lord) => `${lord} महादशा`,
    antardasha: (lord) => `${lord}को अन्तर्दशा`,
    partsOf: (lord) => `${lord}भित्रका अन्तर्दशा`,
    until: (date) => `${date} सम्म`,
    lordUntil: (lord, date) => `${date} सम्म ${lord}`,
    lordFrom: (lord, date) => `${date} देखि ${lord}`,
    now: 'अहिले',
    saturn: { sadeSati: 'साढेसाती', adhaiya: 'अढैया' },
    underWay: (date) => `चलिरहेको छ, ${date} सम्म`,
    next: (date) => `अहिले छैन, अब ${date} देखि`,
    notNow: 'अहिले छैन',
    aboutSaturn:
      'शनि आफ्नो राशिबाट बाह्रौं, पहिलो वा दोस्रो राशिमा हुँदा साढेसाती र चौथो वा आठौंमा हुँदा अढैया भनिन्छ। यी पालैपालो सबैलाई आउँछन्।',
    mangalik: 'माङ्गलिक',
    isMangalik: { no: 'होइन', yes: 'हो', lifted: 'हो, तर परिहार छ' },
    marsIn: (house) => `मङ्गल भाव ${house} मा`,
    aboutMangalik:
      'लग्नबाट भाव १, ४, ७, ८ वा १२ मा मङ्गल भए माङ्गलिक भनिन्छ। पाँचमध्ये दुई जना माङ्गलिक हुन्छन्। वर र वधू दुवै माङ्गलिक भए यो काटिन्छ।',
    liftedBy: (reasons) => `नेपाली पञ्चाङ्गअनुसार यहाँ यसको परिहार छ: ${reasons}।`,
    liftings: {
      saturn: 'भाव १, ४, ७, ९ वा १२ मा शनि',
      moonAndVenus: 'दोस्रो भावमा चन्द्र र शुक्र',
      jupiter: 'मङ्गलमाथि बृहस्पतिको दृष्टि',
      rahu: 'केन्द्रमा राहु',
      withRahu: 'मङ्गलसँगै राहु',
    },
  },
});
