import type { Language } from '@/core/text/language';
import type { Side } from './traits';

type HandType = Record<Language, { title: string; nature: string }>;

/** The five elements, by the shape of the palm and the length of the fingers. */
export const HAND_TYPES = {
  earth: {
    en: { title: 'An earth hand', nature: 'Your broad palm speaks of someone steady, whom others lean on' },
    ne: { title: 'पृथ्वी तत्त्वको हात', nature: 'फराकिलो हत्केलाले तपाईं धैर्यवान् र भरपर्दो हुनुहुन्छ भन्ने देखाउँछ' },
  },
  water: {
    en: {
      title: 'A water hand',
      nature: 'Your slender palm speaks of someone gentle, who senses how others feel',
    },
    ne: { title: 'जल तत्त्वको हात', nature: 'लाम्चो हत्केलाले तपाईं अरूको मन बुझ्ने, कोमल स्वभावको हुनुहुन्छ भन्ने देखाउँछ' },
  },
  fire: {
    en: { title: 'A fire hand', nature: 'Your shorter fingers speak of someone lively, who warms a room' },
    ne: { title: 'अग्नि तत्त्वको हात', nature: 'छोटा औंलाले तपाईं फुर्तिलो र जोसिलो हुनुहुन्छ भन्ने देखाउँछन्' },
  },
  air: {
    en: { title: 'An air hand', nature: 'Your long fingers speak of someone curious, who loves a new idea' },
    ne: { title: 'वायु तत्त्वको हात', nature: 'लामा औंलाले तपाईं नयाँ कुरा सिक्न रुचाउने, जिज्ञासु हुनुहुन्छ भन्ने देखाउँछन्' },
  },
  sky: {
    en: {
      title: 'A sky hand',
      nature: 'Your evenly built palm speaks of someone adaptable, with room for everyone',
    },
    ne: { title: 'आकाश तत्त्वको हात', nature: 'सन्तुलित हत्केलाले तपाईं सबैलाई समेट्ने, फराकिलो मनको हुनुहुन्छ भन्ने देखाउँछ' },
  },
} satisfies Record<string, HandType>;

/**
 * Palmists name four types by both measures. A hand that stands out in only one takes a type next to it,
 * and a hand that stands out in neither takes the fifth element.
 */
export function handType(palmWidth: Side | undefined, fingerLength: Side | undefined): HandType {
  if (palmWidth === 'high' && fingerLength !== 'high') return HAND_TYPES.earth;
  if (palmWidth === 'low' && fingerLength !== 'low') return HAND_TYPES.water;
  if (fingerLength) return fingerLength === 'high' ? HAND_TYPES.air : HAND_TYPES.fire;
  return HAND_TYPES.sky;
}
