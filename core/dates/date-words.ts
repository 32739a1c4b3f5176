import { withoutEnding } from '../text/common-words';
import { foldWords, soundOf } from '../text/spelling';
import type { Era } from './types';

type Role = 'filler' | 'opener' | 'closer' | 'month-end' | 'other-day';

/** A month of one era, or the part that another word plays in a date. */
export type DateWord = { era: Era; month: number } | Role;

/** One spelling stands for all that sound the same: Baisakh for Vaishakha and वैशाख. */
const MONTHS: Record<Era, readonly string[]> = {
  BS: [
    'baisakh besakh baisag bai बैसाख बैसाक',
    'jestha jeth jyestha jyaistha jaistha jes जेठ जेष्ठ जेष्ट ज्येष्ठ ज्येष्ट',
    'asar asadh asarh asa असार आसार असाढ आषाढ अषाड आषाड',
    'shrawan saun sawan shraun shrawn shrawun shr साउन सावन श्रावण श्रवण',
    'bhadra bhadau bhadou bhado bhadrapad bha भदौ भदो भाद्र भाद्रपद',
    'ashwin ashoin asoj asauj aswoj aso असोज आसोज असौज आश्विन अश्विन',
    'kartik kattik kartic kar कात्तिक कार्तिक कार्त्तिक कातिक',
    'mangsir mansir mangsar marg margashirsha margasir mang man मंसिर मङ्सिर मङसिर मङ्गसिर मंगसिर मंग्सिर मन्सिर मार्ग मार्गशीर्ष',
    'poush paush posh pou पुस पौष',
    'magh माघ',
    'falgun fagun fal फागुन फाल्गुन',
    'chaitra chait chet cha chai चैत चैत्र',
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

const NEPALI_WEEKDAYS = 'आइत आदित्य रवि सोम मङ्गल बुध बिही बिहि बृहस्पति गुरु शुक्र शनि शनिश्चर';
const ROMAN_WEEKDAYS = 'aaita aait adit aditya ravi som mangal budh bihi shukra shani';

const ROLES: Record<Role, readonly string[]> = {
  filler: [
    'sunday monday tuesday wednesday thursday friday saturday sun mon tue tues wed thu thur thurs fri sat',
    'st nd rd th of the at in day month year sal tarikh born died from since until till',
    'साल महिना दिन तारिख तारेख रोज शुभम् इति जन्म समय बिहान दिउँसो साँझ बेलुका राति',
    NEPALI_WEEKDAYS.replace(/\S+/g, '$& $&बार'),
    ROMAN_WEEKDAYS.replace(/\S+/g, '$& $&bar'),
  ],
  // Any words may stand before an opener ("फैसला मिति …") or after a closer ("… गते भएको").
  opener: [': on date dated dob miti मिति जन्ममिति'],
  closer: ['gate gatey ma ko गते मा को का देखि सम्म सम्ममा बाट'],
  'month-end': ['end masanta मसान्त अन्त्य'],
  // Another era, another clock, or a count from the date: the figures alone would give the wrong day.
  'other-day': [
    'sambat saka hijri ns संवत् सं शाके utc gmt',
    'before after week अघि अगाडि अघिल्लो पछि भोलिपल्ट पर्सिपल्ट साता हप्ता',
  ],
};

/** Without its vowels a shorter word could be anything: "Amar" would be March. */
const SHORTEST_FOLDED = 4;

/** A word's keys, from the strictest to the loosest. */
const KEYS: readonly ((word: string) => string | undefined)[] = [
  (word) => word,
  (word) => soundOf(word).replace(/(...)a$/, '$1'),
  (word) => {
    const folded = foldWords(word);
    return folded.length >= SHORTEST_FOLDED ? folded : undefined;
  },
];

function listMeanings(keyOf: (typeof KEYS)[number]): Map<string, DateWord> {
  const list = new Map<string, DateWord>();
  function add(spellings: string, meaning: DateWord) {
    for (const key of spellings.split(' ').map(keyOf)) if (key) list.set(key, meaning);
  }
  for (const [role, lines] of Object.entries(ROLES)) add(lines.join(' '), role as Role);
  for (const era of ['BS', 'AD'] as const)
    MONTHS[era].forEach((spellings, index) => add(spellings, { era, month: index + 1 }));
  return list;
}

const meanings: Map<string, DateWord>[] = [];

function lookUp(word: string): DateWord | undefined {
  for (const [level, keyOf] of KEYS.entries()) {
    const meaning = (meanings[level] ??= listMeanings(keyOf)).get(keyOf(word) ?? '');
    if (meaning) return meaning;
  }
  return undefined;
}

/** What a tidy word means in a date. "Ash" means nothing, as it could be Ashadh or Ashwin. */
export const readDateWord = (word: string) => lookUp(word) ?? lookUp(withoutEnding(word));
