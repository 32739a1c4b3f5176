import type { LineName } from '@/core/api/palm';
import type { Trait } from './traits';

/** By 0 for a faint line and 1 for a clear one. */
export const CLARITY: Record<LineName, Trait> = {
  heart: [
    {
      below: 1,
      en: ['The line is faint in this photo', 'a sensitive heart'],
      ne: ['यो फोटोमा रेखा मधुरो छ', 'संवेदनशील मन'],
    },
    { en: ['The line is clearly marked', 'strong feelings'], ne: ['रेखा स्पष्ट छ', 'गहिरो भावना'] },
  ],
  head: [
    {
      below: 1,
      en: ['The line is faint in this photo', 'a receptive mind'],
      ne: ['यो फोटोमा रेखा मधुरो छ', 'ग्रहणशील बुद्धि'],
    },
    { en: ['The line is clearly marked', 'concentration'], ne: ['रेखा स्पष्ट छ', 'एकाग्रता'] },
  ],
  life: [
    {
      below: 1,
      en: ['The line is faint in this photo', 'a gentle manner'],
      ne: ['यो फोटोमा रेखा मधुरो छ', 'कोमल स्वभाव'],
    },
    { en: ['The line is clearly marked', 'a steady nature'], ne: ['रेखा स्पष्ट छ', 'स्थिर स्वभाव'] },
  ],
  fate: [
    {
      below: 1,
      en: ['The line is faint in this photo', 'making your own way'],
      ne: ['यो फोटोमा रेखा मधुरो छ', 'आफ्नो बाटो आफैं बनाउने स्वभाव'],
    },
    { en: ['The line is clearly marked', 'a steady course in work'], ne: ['रेखा स्पष्ट छ', 'कामको स्थिरता'] },
  ],
};

/** By the chart's x at the line's end. The index knuckle is at 73 and the middle one at 116. */
export const HEART_END: Trait = [
  {
    below: 86,
    en: ['It ends below the index finger', 'high ideals in love'],
    ne: ['रेखा चोर औंलामुनि पुगेर टुङ्गिन्छ', 'प्रेममा उच्च आदर्श'],
  },
  {
    below: 106,
    en: ['It ends between the index and middle fingers', 'warmth guided by good sense'],
    ne: ['रेखा चोर र माझी औंलाको बीचतिर टुङ्गिन्छ', 'विवेकपूर्ण माया'],
  },
  {
    en: ['It goes no further than the middle finger', 'a self-contained heart'],
    ne: ['रेखा माझी औंलाभन्दा पर पुग्दैन', 'आफैंमा सन्तुष्ट मन'],
  },
];

/** By its greatest distance from its chord, as a percentage of the chord. */
export const HEART_BOW: Trait = [
  { below: 8, en: ['It runs nearly straight', 'composure'], ne: ['यो लगभग सीधा छ', 'संयम'] },
  { en: ['It is curved', 'an expressive nature'], ne: ['यो घुमाउरो छ', 'मनको कुरा खुलेर भन्ने स्वभाव'] },
];

export const HEAD_LENGTH: Trait = [
  {
    below: 52,
    en: ['It is short, about #% of the palm’s length', 'quick decisions'],
    ne: ['यो छोटो छ, हत्केलाको लम्बाइको करिब #%', 'छिटो निर्णय गर्ने बानी'],
  },
  {
    below: 72,
    en: ['It is of middling length, about #% of the palm’s', 'timely judgement'],
    ne: ['यो मध्यम छ, हत्केलाको लम्बाइको करिब #%', 'सोचेर समयमै निर्णय गर्ने बानी'],
  },
  {
    en: ['It is long, about #% of the palm’s length', 'thorough thinking'],
    ne: ['यो लामो छ, हत्केलाको लम्बाइको करिब #%', 'गहिरो सोचविचार'],
  },
];

/** By the degrees between its chord and the row of knuckles. */
export const HEAD_SLOPE: Trait = [
  {
    below: 18,
    en: ['It runs across the palm', 'a practical mind'],
    ne: ['रेखा हत्केलामा तेर्सो गएको छ', 'व्यावहारिक सोच'],
  },
  { en: ['It slopes towards the wrist', 'imagination'], ne: ['रेखा नाडीतिर ढल्केको छ', 'कल्पनाशीलता'] },
];

/** By the least gap between head and life lines, as a percentage of the palm's length. */
export const HEAD_GAP: Trait = [
  {
    below: 3,
    en: ['It meets the life line near its start', 'caution'],
    ne: ['यो सुरुतिर जीवन रेखासँग जोडिएको छ', 'सतर्कता'],
  },
  {
    en: ['It starts apart from the life line', 'independent thinking'],
    ne: ['यसको सुरुवात जीवन रेखाबाट छुट्टिएको छ', 'स्वतन्त्र विचार'],
  },
];

/** By the chart's x at its furthest from the thumb. Its length is never read: that is taken for lifespan. */
export const LIFE_ARC: Trait = [
  {
    below: 113,
    en: ['It keeps close to the thumb', 'a love of home'],
    ne: ['रेखा बुढी औंलाको नजिकबाट गएको छ', 'घरप्रतिको लगाव'],
  },
  {
    below: 126,
    en: ['Its arc reaches the middle of the palm', 'ease in new places'],
    ne: ['यसको घेरा हत्केलाको बीचसम्म पुग्छ', 'नयाँ ठाउँमा घुलमिल हुने क्षमता'],
  },
  {
    en: ['It sweeps wide around the thumb', 'enthusiasm'],
    ne: ['यसले बुढी औंलालाई फराकिलो गरी घेरेको छ', 'उत्साह'],
  },
];

/** By the chart's y at its start. The knuckles are at 44 and the wrist at 234. */
export const FATE_START: Trait = [
  {
    below: 178,
    en: ['It is seen from the middle of the palm upwards', 'a calling found through experience'],
    ne: ['रेखा हत्केलाको बीचबाट माथितिर देखिन्छ', 'अनुभवबाट भेटिने लक्ष्य'],
  },
  {
    en: ['It rises from the lower palm', 'an early sense of direction'],
    ne: ['रेखा हत्केलाको तल्लो भागबाट उठेको छ', 'सानैदेखिको स्पष्ट लक्ष्य'],
  },
];
