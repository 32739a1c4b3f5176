import type { Era } from './types';

/** A month of one era, or a word that adds nothing to a date, such as a weekday or "गते". */
export type DateWord = { era: Era; month: number } | 'filler';

/** One spelling stands for all that `fold` makes the same: Baisakh for Vaishakha, बैसाख for वैशाख. */
const MONTHS: Record<Era, readonly string[]> = {
  BS: [
    'baisakh baisak besakh baishak bai बैसाख बैसाक',
    'jestha jeth jyestha jyaistha jaistha jes जेठ जेष्ठ जेष्ट ज्येष्ठ ज्येष्ट',
    'asar asadh asa असार आसार असाढ आषाढ अषाड आषाड',
    'shrawan saun sawan shraun shravn shr साउन सावन श्रावण श्रवण',
    'bhadra bhadau bhado bhadrapad bha भदौ भदो भाद्र भाद्रपद',
    'ashwin asoj asauj aswoj aso असोज आसोज असौज आश्विन अश्विन',
    'kartik kattik kartic kar कात्तिक कार्तिक कार्त्तिक कातिक',
    'mangsir mansir mangshir marg margashirsha margasir mang man मंसिर मङ्सिर मङसिर मङ्गसिर मंगसिर मंग्सिर मन्सिर मार्ग मार्गशीर्ष',
    'poush paush push posh pou पुस पौष',
    'magh माघ',
    'falgun fagun fal फागुन फाल्गुन',
    'chaitra chait cha chai चैत चैत्र',
  ],
  AD: [
    'january jan जनवरी जन',
    'february febuary feb फेब्रुअरी फेब्रुवरी फेब्रवरी फरवरी फेब',
    'march mar मार्च',
    'april apr अप्रिल अप्रैल अप्रेल एप्रिल अप्रि',
    'may मे मई',
    'june jun जुन',
    'july jul जुलाई जुला',
    'august aug अगस्ट अगस्त अग',
    'september sept sep सेप्टेम्बर सितम्बर सितंबर सेप',
    'october oct अक्टोबर अक्टुबर अक्टो',
    'november nov नोभेम्बर नोवेम्बर नवम्बर नवंबर नोभे',
    'december dec डिसेम्बर दिसम्बर दिसंबर डिसे',
  ],
};

const NEPALI_WEEKDAYS = 'आइत रवि सोम मङ्गल मंगल बुध बिही बृहस्पति शुक्र शनि';
const ROMAN_WEEKDAYS = 'aaita aait ravi som soma mangal mangala budha budh bihi shukra shani';

const FILLERS = [
  'sunday monday tuesday wednesday thursday friday saturday sun mon tue tues wed thu thur thurs fri sat',
  'st nd rd th of the on at date dated miti sal gate gatey tarikh',
  'मिति मितिः साल सालको महिना महिनाको गते गतेका गतेको दिन तारिख रोज शुभम् शुभम',
  NEPALI_WEEKDAYS,
  NEPALI_WEEKDAYS.replace(/\S+/g, '$&बार'),
  ROMAN_WEEKDAYS,
  ROMAN_WEEKDAYS.replace(/\S+/g, '$&bar'),
].join(' ');

const SAME_SOUND: Record<string, string> = {
  ph: 'f',
  ee: 'i',
  oo: 'u',
  h: '',
  v: 'b',
  w: 'b',
  व: 'ब',
  श: 'स',
  ष: 'स',
  ण: 'न',
  ई: 'इ',
  ऊ: 'उ',
  'ी': 'ि',
  'ू': 'ु',
  'ँ': 'ं',
};
const SOUNDS = new RegExp(Object.keys(SAME_SOUND).join('|'), 'g');

function fold(word: string): string {
  return word
    .replace(SOUNDS, (sound) => SAME_SOUND[sound]!)
    .replace(/([a-z])\1/g, '$1')
    .replace(/(...)a$/, '$1');
}

let meanings: Map<string, DateWord> | undefined;

function listMeanings(): Map<string, DateWord> {
  const list = new Map<string, DateWord>();
  const add = (spellings: string, meaning: DateWord) =>
    spellings.split(' ').forEach((word) => list.set(word, meaning).set(fold(word), meaning));
  add(FILLERS, 'filler');
  for (const era of ['BS', 'AD'] as const)
    MONTHS[era].forEach((spellings, index) => add(spellings, { era, month: index + 1 }));
  return list;
}

/** What a lower-case word means in a date. "Ash" means nothing, as it could be Ashadh or Ashwin. */
export function readDateWord(word: string): DateWord | undefined {
  meanings ??= listMeanings();
  return meanings.get(word) ?? meanings.get(fold(word));
}
