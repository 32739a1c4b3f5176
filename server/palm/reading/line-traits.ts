import type { LineMeasures } from './measures';
import type { Trait } from './traits';

export const LINE_TRAITS: Record<keyof LineMeasures, Trait> = {
  heartRise: {
    part: 'heart',
    typical: 35.5,
    margin: 3,
    low: {
      hands: 9,
      en: {
        seen: 'It runs nearly level below the fingers',
        meaning: 'composure',
        you: 'You show that you care by what you do, more than by what you say',
      },
      ne: { seen: 'रेखा औंलाहरूमुनि लगभग तेर्सो गएको छ', meaning: 'संयम', you: 'माया बोलीले भन्दा व्यवहारले देखाउनुहुन्छ' },
    },
    high: {
      hands: 5,
      en: {
        seen: 'It climbs steeply towards the fingers',
        meaning: 'an expressive nature',
        you: 'Those you love are never left guessing',
      },
      ne: {
        seen: 'रेखा औंलातिर ठाडो उक्लिएको छ',
        meaning: 'मनको कुरा खुलेर भन्ने स्वभाव',
        you: 'आफ्ना मान्छेसँग मनको कुरा खुलेर भन्नुहुन्छ',
      },
    },
  },
  headSlope: {
    part: 'head',
    typical: 31.5,
    margin: 2.5,
    low: {
      hands: 3,
      en: {
        seen: 'It runs across the palm',
        meaning: 'a practical mind',
        you: 'You have a knack for finding what works',
      },
      ne: {
        seen: 'रेखा हत्केलामा तेर्सो गएको छ',
        meaning: 'व्यावहारिक सोच',
        you: 'अप्ठ्यारो पर्दा काम लाग्ने उपाय निकाल्न सिपालु हुनुहुन्छ',
      },
    },
    high: {
      hands: 11,
      en: {
        seen: 'It slopes towards the wrist',
        meaning: 'imagination',
        you: 'You can picture things long before they exist',
      },
      ne: { seen: 'रेखा नाडीतिर ढल्केको छ', meaning: 'कल्पनाशीलता', you: 'तपाईंको मनमा नयाँ-नयाँ कल्पना फुरिरहन्छन्' },
    },
  },
  headGap: {
    part: 'head',
    typical: 31.9,
    margin: 3.2,
    low: {
      hands: 12,
      en: {
        seen: 'It keeps close to the heart line',
        meaning: 'careful judgement',
        you: 'You weigh things well before you give your word',
      },
      ne: {
        seen: 'हृदय रेखासँगको दूरी कम छ',
        meaning: 'होसियारी',
        you: 'राम्ररी विचार गरेर मात्र वचन दिनुहुन्छ',
      },
    },
    high: {
      hands: 6,
      en: {
        seen: 'A wide space parts it from the heart line',
        meaning: 'open-mindedness',
        you: 'You give a fair hearing even to those who disagree with you',
      },
      ne: {
        seen: 'हृदय रेखासँगको दूरी बढी छ',
        meaning: 'उदार विचार',
        you: 'आफूसँग नमिल्ने विचार पनि ध्यान दिएर सुन्नुहुन्छ',
      },
    },
  },
  lifeArc: {
    part: 'life',
    typical: 107.1,
    margin: 5,
    low: {
      hands: 6,
      en: {
        seen: 'It keeps close to the thumb',
        meaning: 'a love of home',
        you: 'You are happiest with your own people around you',
      },
      ne: {
        seen: 'रेखा बुढी औंलाको नजिकबाट गएको छ',
        meaning: 'घरप्रतिको लगाव',
        you: 'घरपरिवारको साथमा सबैभन्दा बढी रमाउनुहुन्छ',
      },
    },
    high: {
      hands: 7,
      en: {
        seen: 'It sweeps wide around the thumb',
        meaning: 'enthusiasm for new places',
        you: 'New places and new faces bring out the best in you',
      },
      ne: {
        seen: 'रेखाले बुढी औंलालाई फराकिलो गरी घेरेको छ',
        meaning: 'नयाँ ठाउँप्रतिको उत्साह',
        you: 'नयाँ ठाउँ र नयाँ साथीले तपाईंमा जाँगर भर्छन्',
      },
    },
  },
  // Any clear fate line counts. One that the photo does not show may still be there.
  fateScore: {
    part: 'fate',
    typical: 0,
    margin: 0,
    high: {
      hands: 7,
      en: {
        seen: 'A crease runs up the middle of the palm',
        meaning: 'a steady course in work',
        you: 'You like to know where your work is leading',
      },
      ne: {
        seen: 'हत्केलाको बीचबाट माथितिर रेखा गएको छ',
        meaning: 'कामको स्थिरता',
        you: 'लक्ष्य तय गरेर त्यही बाटोमा लागिरहनुहुन्छ',
      },
    },
  },
};
