import type { Line, Twelve } from './types';

/** What the Moon does in each house. It stays for up to three sunrises, so each has three wordings. */
export const MOON: Twelve<readonly [Line, Line, Line]> = [
  [
    ['मन प्रसन्न र आत्मविश्वास उच्च राख्नेछ', 'lifts your spirits and steadies your confidence'],
    ['तपाईंको व्यक्तित्व अझ चम्काउनेछ', 'shows you at your best'],
    ['नयाँ सुरुवातका लागि जाँगर दिनेछ', 'gives you the heart for a fresh start'],
  ],
  [
    ['बोल्नुअघि एक पटक सोच्न भन्छ', 'asks you to weigh your words'],
    ['ध्यान घरपरिवार र बचततिर मोड्नेछ', 'turns your thoughts to family and savings'],
    ['घरव्यवहारका सानातिना कुरा अघि सार्नेछ', 'brings small household matters to the fore'],
  ],
  [
    ['साहस र पराक्रम बढाउनेछ', 'lends you courage and drive'],
    ['आफैं अघि सर्नेलाई सफलता दिलाउनेछ', 'rewards whoever makes the first move'],
    ['दाजुभाइ र छरछिमेकको साथ जुटाउनेछ', 'rallies siblings and neighbours to your side'],
  ],
  [
    ['मन अलि चञ्चल बनाउन सक्छ', 'may leave the mind a little restless'],
    ['घरको चिन्ता बढाउन सक्छ', 'can stir up worries about home'],
    ['भीडभाडभन्दा एकान्त प्यारो बनाउनेछ', 'makes a quiet corner more inviting than a crowd'],
  ],
  [
    ['धेरै विचार ल्याए पनि निर्णयमा अलमल गराउन सक्छ', 'brings many ideas but few firm answers'],
    ['पढाइ र सन्तानतर्फ ध्यान तान्नेछ', 'draws your attention to learning and children'],
    ['भावनामा नबगी विवेकले चल्न भन्छ', 'asks you to put judgement before feeling'],
  ],
  [
    ['प्रतिस्पर्धामा तपाईंलाई अघि राख्नेछ', 'keeps you a step ahead of rivals'],
    ['पुराना झन्झट फुकाउन सघाउनेछ', 'helps you untangle old troubles'],
    ['कठिन काम पनि सजिलो बनाइदिनेछ', 'makes light work of hard tasks'],
  ],
  [
    ['सम्बन्धमा मिठास थप्नेछ', 'sweetens your closest ties'],
    ['साझेदारी र सहकार्यलाई साथ दिनेछ', 'smiles on whatever is done together'],
    ['रमाइलो भेटघाटको योग बनाएको छ', 'sets the stage for happy meetings'],
  ],
  [
    ['चन्द्राष्टम पारेकाले आज संयम चाहिन्छ', 'marks Chandrashtama, a time for restraint'],
    ['चन्द्राष्टम पारेको हुँदा नयाँ काम पर सार्नु बेस', 'brings Chandrashtama, when new ventures are best postponed'],
    ['चन्द्राष्टमका कारण योजना फेरबदल गराउन सक्छ', 'may upset plans, as Chandrashtama often does'],
  ],
  [
    ['भाग्यभन्दा कर्ममा भर पर्न भन्छ', 'asks you to trust effort over luck'],
    ['मन धर्मकर्मतिर लैजानेछ', 'turns the mind towards faith and duty'],
    ['गुरुजनको सल्लाह सुन्न प्रेरित गर्नेछ', 'makes an elder’s counsel worth hearing'],
  ],
  [
    ['कर्मक्षेत्रमा मानसम्मान बढाउनेछ', 'raises your standing among colleagues'],
    ['आँटेको काम पूरा गर्न सघाउनेछ', 'helps you finish what you set out to do'],
    ['तपाईंको क्षमता सबैसामु ल्याउनेछ', 'puts your abilities on show'],
  ],
  [
    ['लाभको बलियो योग बनाएको छ', 'points firmly to gain'],
    ['मित्रहरूमार्फत अवसर ल्याउनेछ', 'opens doors through friends'],
    ['मनको एउटा इच्छा पूरा गराउन सक्छ', 'may grant a wish you have long held'],
  ],
  [
    ['दौडधुप र खर्च बढाउन सक्छ', 'can add to both errands and expenses'],
    ['मन टाढाका ठाउँ र मानिसतिर डुलाउनेछ', 'sends your thoughts to distant people and places'],
    ['एकछिन रोकिएर सुस्ताउन भन्छ', 'invites you to slow down and reflect'],
  ],
];

/** What a favourable house holds out when another graha obstructs it. */
export const MOON_PROMISES: Readonly<Record<number, Line>> = {
  1: ['उत्साह जगाउँछ', 'promises good cheer'],
  3: ['आँट बढाउँछ', 'favours bold steps'],
  6: ['जितको आशा देखाउँछ', 'offers an edge'],
  7: ['मेलमिलापको बाटो खोल्छ', 'favours partnership'],
  10: ['प्रगतिको सङ्केत गर्छ', 'promises progress'],
  11: ['लाभको सङ्केत गर्छ', 'hints at gain'],
};

export const SWATCHES = {
  red: '#c62828',
  white: '#ffffff',
  green: '#2e7d32',
  yellow: '#fdd835',
  blue: '#1e66c8',
  pink: '#f48fb1',
  gold: '#d4a017',
  brown: '#795548',
  saffron: '#f28c28',
  purple: '#7b3fa0',
  grey: '#9e9e9e',
};

export const LUCKY_COLOURS: readonly (readonly [ne: string, en: keyof typeof SWATCHES])[] = [
  ['रातो', 'red'],
  ['सेतो', 'white'],
  ['हरियो', 'green'],
  ['पहेंलो', 'yellow'],
  ['नीलो', 'blue'],
  ['गुलाबी', 'pink'],
  ['सुनौलो', 'gold'],
  ['खैरो', 'brown'],
  ['केसरी', 'saffron'],
  ['बैजनी', 'purple'],
  ['खरानी', 'grey'],
];
