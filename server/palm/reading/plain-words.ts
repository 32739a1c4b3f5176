import type { Bilingual } from '@/core/text/language';
import type { LineMeasures } from './measures';
import type { Part } from './traits';

const UNCLEAR: Bilingual = {
  en: 'This line did not show clearly in this photo.',
  ne: 'यो रेखा यस फोटोमा प्रस्ट देखिएन।',
};

/** What is said of a part that could not be measured. */
export const UNMEASURED: Record<Part, Bilingual> = {
  heart: UNCLEAR,
  head: UNCLEAR,
  life: UNCLEAR,
  fate: {
    en: 'None shows clearly in this photo. On many hands it is very fine, or absent.',
    ne: 'यस फोटोमा प्रस्ट देखिएन। धेरैको हातमा यो रेखा निकै मसिनो हुन्छ वा हुँदैन।',
  },
  fingers: {
    en: 'Fingers that reach outside this photo were not measured.',
    ne: 'फोटोबाहिर परेका औंलाहरू नापिएनन्।',
  },
  thumb: {
    en: 'Part of the hand is outside this photo, so the thumb was not measured.',
    ne: 'हातको केही भाग फोटोबाहिर परेकाले बुढी औंला नापिएन।',
  },
};

/** What a line that takes the middle way tells of a person. It fills the portrait of a hand with few traits. */
export const BALANCED = {
  lifeArc: {
    en: 'You enjoy setting out as much as coming home',
    ne: 'घुमफिर र घरपरिवार दुवैमा उत्तिकै रमाउनुहुन्छ',
  },
  headSlope: {
    en: 'You can dream and still keep your feet on the ground',
    ne: 'सपना देख्नुहुन्छ, तर व्यवहार बिर्सनुहुन्न',
  },
  heartRise: {
    en: 'You know when to speak your heart and when to wait',
    ne: 'मनको कुरा कहिले भन्ने, कहिले पर्खने भन्ने राम्ररी जान्नुहुन्छ',
  },
} satisfies Partial<Record<keyof LineMeasures, Bilingual>>;

/** What is said of a part in which nothing stands out. It claims nothing of the person. */
export const USUAL: Record<Part, Bilingual> = {
  heart: {
    en: 'The line of feelings rises gently towards the fingers, neither level nor steep.',
    ne: 'भावना जनाउने यो रेखा न तेर्सो छ, न ठाडो; औंलातिर बिस्तारै उक्लिएको छ।',
  },
  head: {
    en: 'The line of thought takes the middle way, with an easy slope.',
    ne: 'सोचाइ जनाउने यो रेखा अलिकति ढल्केर बीचको बाटो गएको छ।',
  },
  life: {
    en: 'It rounds the thumb in an even arc, neither close nor wide.',
    ne: 'रेखाले बुढी औंलालाई ठिक्कको घेरा हालेको छ: न साँघुरो, न फराकिलो।',
  },
  fate: UNMEASURED.fate,
  fingers: { en: 'The fingers are in even proportion.', ne: 'औंलाहरूको अनुपात मिलेको छ।' },
  thumb: {
    en: 'The thumb is in proportion to the fingers, neither short nor long.',
    ne: 'बुढी औंला अरू औंलासँग सुहाउँदो छ: न छोटो, न लामो।',
  },
};
