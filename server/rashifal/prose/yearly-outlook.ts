import type { Line, Tone } from './types';

export const OUTLOOK: Readonly<Record<Tone, Line>> = {
  bright: [
    'मन्द गतिका ग्रहको साथ रहेकाले समग्रमा यो वर्ष अघि बढ्ने, आँट गर्ने र मिहिनेतको फल टिप्ने वर्ष देखिन्छ।',
    'With the slow planets largely on your side, this looks like a year for moving ahead and gathering what you have sown.',
  ],
  steady: [
    'केही ग्रहले साथ दिने र केहीले परीक्षा लिने हुँदा यो वर्ष मिश्रित रहनेछ र सही समय चिन्नेले धेरै पाउनेछन्।',
    'Some planets help you this year while others test you, and much will go to those who choose their moment well.',
  ],
  careful: [
    'मन्द गतिका ग्रहले धैर्य मागेकाले यो वर्ष हतारमा फड्को मार्नेभन्दा बिस्तारै जग बलियो बनाउने वर्ष देखिन्छ।',
    'The slow planets ask for patience, which makes this a year for strengthening foundations more than for sudden leaps.',
  ],
};

/** Customs that cost little. None sells a gem or a rite. */
export const REMEDIES = {
  jupiter: [
    'बृहस्पतिका लागि बिहीबार विष्णुको दर्शन गर्ने, गुरुजनको सम्मान गर्ने र विद्यार्थीलाई किताबकापी दिने परम्परा छ।',
    'For Jupiter, the custom is to visit a Vishnu temple on Thursdays, honour your teachers and give books to a student.',
  ],
  saturn: [
    'शनिका लागि शनिबार पीपलमा जल चढाउने, तेलको दियो बाल्ने र श्रमिक तथा वृद्धवृद्धालाई सघाउने चलन छ।',
    'For Saturn, people water a pipal tree on Saturdays, light an oil lamp and help labourers and the aged.',
  ],
  rahu: [
    'राहुका लागि दुर्गाको आराधना गर्नु र खाँचोमा परेकालाई अन्न वा न्यानो लुगा दिनु शुभ मानिन्छ।',
    'For Rahu, it is thought good to pray to Durga and give grain or warm clothes to those in need.',
  ],
  ketu: [
    'केतुका लागि गणेशको पूजा गर्ने र टोलका कुकुरलाई खाना दिने गरिन्छ।',
    'For Ketu, the practice is to worship Ganesh and feed the neighbourhood’s dogs.',
  ],
  none: [
    'ग्रह अनुकूल रहेका बेला कुलदेवताको सम्झना गर्दै पाएको केही अंश दान गर्नु नै उत्तम उपाय मानिन्छ।',
    'When the planets are kind, the best observance is to remember the family deity and give away a part of what you receive.',
  ],
} satisfies Record<string, Line>;

export const CLOSING: Line = [
  'यस्ता उपाय श्रद्धाका कुरा हुन्, त्यसैले आफ्नो आस्था र गच्छेअनुसार गरे पुग्छ।',
  'Such customs are matters of faith, to be kept as your belief and means allow.',
];
