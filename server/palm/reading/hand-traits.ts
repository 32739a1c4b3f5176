import type { Trait } from './traits';

// The pose of a hand moves these measures nearly as much as its build does, so the middle bands are wide.

export const FINGER_LENGTH: Trait = [
  {
    below: 80,
    en: ['The fingers are short: the middle one is #% of the palm’s length', 'quick action'],
    ne: ['औंलाहरू छोटा छन्: माझी औंला हत्केलाको लम्बाइको #% छ', 'छिटो काम थाल्ने स्वभाव'],
  },
  {
    below: 96,
    en: ['The fingers are of middling length: the middle one is #% of the palm’s', 'a sense of proportion'],
    ne: ['औंलाहरू मध्यम छन्: माझी औंला हत्केलाको लम्बाइको #% छ', 'सन्तुलित दृष्टिकोण'],
  },
  {
    en: ['The fingers are long: the middle one is #% of the palm’s length', 'attention to detail'],
    ne: ['औंलाहरू लामा छन्: माझी औंला हत्केलाको लम्बाइको #% छ', 'मसिना कुरामा ध्यान दिने बानी'],
  },
];

/** By the index finger's length as a percentage of the ring finger's. */
export const INDEX_TO_RING: Trait = [
  {
    below: 96,
    en: ['The ring finger, Surya’s, is longer than the index', 'creativity'],
    ne: ['सूर्यसँग सम्बन्धित साहिँली औंला चोर औंलाभन्दा लामो छ', 'सिर्जनशीलता'],
  },
  {
    below: 104,
    en: ['The index and ring fingers are about equal', 'quiet confidence'],
    ne: ['चोर र साहिँली औंला लगभग बराबर छन्', 'शान्त आत्मविश्वास'],
  },
  {
    en: ['The index finger, Guru’s, is longer than the ring finger', 'leadership'],
    ne: ['बृहस्पतिसँग सम्बन्धित चोर औंला साहिँली औंलाभन्दा लामो छ', 'नेतृत्व क्षमता'],
  },
];

export const LITTLE_TO_RING: Trait = [
  {
    below: 85,
    en: ['The little finger, Budha’s, is #% as long as the ring finger', 'measured speech'],
    ne: ['बुधसँग सम्बन्धित कान्छी औंला साहिँली औंलाको #% छ', 'सोचेर बोल्ने बानी'],
  },
  {
    en: ['The little finger, Budha’s, is long, #% of the ring finger', 'eloquence'],
    ne: ['बुधसँग सम्बन्धित कान्छी औंला लामो छ, साहिँली औंलाको #%', 'बोल्ने कला'],
  },
];

export const THUMB_LENGTH: Trait = [
  {
    below: 53,
    en: ['The thumb is short, #% of the palm’s length', 'an easy-going nature'],
    ne: ['बुढी औंला छोटो छ, हत्केलाको लम्बाइको #%', 'मिलनसार स्वभाव'],
  },
  {
    below: 64,
    en: ['The thumb is of middling length, #% of the palm’s', 'a firm but flexible will'],
    ne: ['बुढी औंला मध्यम छ, हत्केलाको लम्बाइको #%', 'दृढ तर लचिलो इच्छाशक्ति'],
  },
  {
    en: ['The thumb is long, #% of the palm’s length', 'a strong will'],
    ne: ['बुढी औंला लामो छ, हत्केलाको लम्बाइको #%', 'प्रबल इच्छाशक्ति'],
  },
];

export const THUMB_OPENING: Trait = [
  {
    below: 25,
    en: ['In this photo it is held close, #° from the index finger', 'carefulness'],
    ne: ['फोटोमा बुढी र चोर औंलाबीचको कोण #° मात्र छ', 'होसियारी'],
  },
  {
    below: 50,
    en: ['In this photo it opens #° from the index finger', 'openness within limits'],
    ne: ['फोटोमा बुढी र चोर औंलाबीचको कोण #° छ', 'सन्तुलित खुलापन'],
  },
  {
    en: ['In this photo it opens wide, #° from the index finger', 'generosity'],
    ne: ['फोटोमा बुढी र चोर औंलाबीचको कोण फराकिलो (#°) छ', 'उदारता'],
  },
];
