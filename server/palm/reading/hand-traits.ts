import type { HandMeasures } from './measures';
import type { Trait } from './traits';

/** It is read only as part of the hand's type. */
export const PALM_WIDTH = { typical: 75, margin: 4.7 };

export const HAND_TRAITS: Record<Exclude<keyof HandMeasures, 'palmWidth'>, Trait> = {
  fingerLength: {
    part: 'fingers',
    typical: 113.8,
    margin: 6.4,
    low: {
      hands: 5,
      en: {
        seen: 'The fingers are short for the palm',
        meaning: 'quick action',
        you: 'You would rather make a start than wait for the perfect plan',
      },
      ne: {
        seen: 'हत्केलाको तुलनामा औंलाहरू छोटा छन्',
        meaning: 'छिटो काम थाल्ने स्वभाव',
        you: 'सबै कुरा मिल्ने दिन पर्खनुभन्दा काम थालिहाल्न रुचाउनुहुन्छ',
      },
    },
    high: {
      hands: 7,
      en: {
        seen: 'The fingers are long for the palm',
        meaning: 'attention to detail',
        you: 'You notice the small things that others pass by',
      },
      ne: {
        seen: 'हत्केलाको तुलनामा औंलाहरू लामा छन्',
        meaning: 'मसिना कुरामा ध्यान दिने बानी',
        you: 'अरूले याद नगर्ने साना कुरा पनि तपाईंको नजरबाट छुट्दैनन्',
      },
    },
  },
  indexToRing: {
    part: 'fingers',
    typical: 98.1,
    margin: 2.6,
    low: {
      hands: 4,
      en: {
        seen: 'The ring finger, Surya’s, is longer than the index',
        meaning: 'creativity',
        you: 'You like to give things a touch of your own',
      },
      ne: {
        seen: 'सूर्यसँग सम्बन्धित साहिँली औंला चोर औंलाभन्दा लामो छ',
        meaning: 'सिर्जनशीलता',
        you: 'जुन काममा पनि आफ्नै छाप छोड्न मन पराउनुहुन्छ',
      },
    },
    high: {
      hands: 5,
      en: {
        seen: 'The index finger, Guru’s, is longer than the ring finger',
        meaning: 'leadership',
        you: 'When something needs arranging, people look to you',
      },
      ne: {
        seen: 'बृहस्पतिसँग सम्बन्धित चोर औंला साहिँली औंलाभन्दा लामो छ',
        meaning: 'नेतृत्व क्षमता',
        you: 'कामको चाँजोपाँजो मिलाउनुपर्दा सबैले तपाईंलाई सम्झन्छन्',
      },
    },
  },
  littleLength: {
    part: 'fingers',
    typical: 79.6,
    margin: 2.8,
    low: {
      hands: 7,
      en: {
        seen: 'The little finger, Budha’s, is short',
        meaning: 'measured speech',
        you: 'You listen first, so your words carry weight',
      },
      ne: {
        seen: 'बुधसँग सम्बन्धित कान्छी औंला छोटो छ',
        meaning: 'सोचेर बोल्ने बानी',
        you: 'पहिले सुनेर मात्र बोल्नुहुन्छ, त्यसैले तपाईंको कुरामा वजन हुन्छ',
      },
    },
    high: {
      hands: 3,
      en: {
        seen: 'The little finger, Budha’s, is long',
        meaning: 'eloquence',
        you: 'The right words come easily to you',
      },
      ne: {
        seen: 'बुधसँग सम्बन्धित कान्छी औंला लामो छ',
        meaning: 'बोल्ने कला',
        you: 'मीठो बोलीले अरूको मन जित्न सक्नुहुन्छ',
      },
    },
  },
  thumbLength: {
    part: 'thumb',
    typical: 113.2,
    margin: 6.7,
    low: {
      hands: 5,
      en: {
        seen: 'The thumb is short beside the fingers',
        meaning: 'an easy-going nature',
        you: 'You are easy company, and quick to meet others halfway',
      },
      ne: {
        seen: 'अरू औंलाको अनुपातमा बुढी औंला छोटो छ',
        meaning: 'मिलनसार स्वभाव',
        you: 'जोसँग पनि सजिलै घुलमिल हुन सक्नुहुन्छ',
      },
    },
    high: {
      hands: 8,
      en: {
        seen: 'The thumb is long beside the fingers',
        meaning: 'a strong will',
        you: 'Once you have made up your mind, you see it through',
      },
      ne: {
        seen: 'अरू औंलाको अनुपातमा बुढी औंला लामो छ',
        meaning: 'प्रबल इच्छाशक्ति',
        you: 'एक पटक अठोट गरेपछि काम पूरा गरेरै छोड्नुहुन्छ',
      },
    },
  },
};
