import type { Effect, Twelve } from './types';

/** A month's family life, by Venus's house. */
export const VENUS: Twelve<Effect> = [
  {
    does: ['आकर्षण र आत्मीयता बढाउनेछ', 'adds to your charm and warmth'],
    advice: ['टाढिएका प्रियजनसँग फेरि नजिकिने प्रयास गर्नुहोला।', 'Reach out to someone dear who has drifted away.'],
  },
  {
    does: ['परिवारमा मेलमिलाप र मिठास ल्याउनेछ', 'brings harmony to the family table'],
    advice: ['सबै जना सँगै बसेर खाने साँझ मिलाउनुहोला।', 'Find an evening when everyone can eat together.'],
  },
  {
    does: ['दाजुभाइ, दिदीबहिनी र साथीलाई नजिक ल्याउनेछ', 'draws siblings and friends closer'],
    advice: ['आएका निम्ता सकेसम्म स्वीकार गर्नु राम्रो हुनेछ।', 'Accept what invitations you can.'],
  },
  {
    does: ['घरमा सुख र शान्ति बढाउनेछ', 'makes home a comfortable place to be'],
    advice: [
      'घर सजाउन र मावलीतिर भेटघाट गर्न समय निकाल्नुहोला।',
      'Make time to brighten the house and visit your mother’s side.',
    ],
  },
  {
    does: ['प्रेम र सन्तानबाट खुसी दिलाउनेछ', 'brings joy through love and children'],
    advice: ['मनमा लागेको माया भनेरै जनाउन नहिचकिचाउनुहोला।', 'Do not leave your affection unspoken.'],
  },
  {
    does: ['नजिकका मानिससँग खटपट गराउन सक्छ', 'may cause friction with those nearest you'],
    advice: ['एकअर्काका कमजोरी गन्नुको सट्टा गुन सम्झनुहोला।', 'Count kindnesses instead of faults.'],
  },
  {
    does: ['जीवनसाथी वा प्रियजनसँग अपेक्षा बाझाउन सक्छ', 'can set a couple’s expectations at odds'],
    advice: ['अड्कल काट्नुभन्दा खुलेर सोध्दा कुरा चाँडै मिल्नेछ।', 'Asking openly will settle more than guessing.'],
  },
  {
    does: ['नातागोताबाट नसोचेको सहयोग दिलाउनेछ', 'brings unlooked-for kindness from relatives'],
    advice: ['मनमा गुम्सिएको कुरा विश्वासिलो मानिससँग खोल्नुहोला।', 'Confide in someone you trust.'],
  },
  {
    does: ['परिवारमा शुभकार्यको योग बनाउनेछ', 'favours ceremonies in the family'],
    advice: ['पूजाआजा र जमघटमा मान्यजनलाई अघि राख्नुहोला।', 'Give the elders pride of place at any gathering.'],
  },
  {
    does: ['निजी कुरालाई बाहिरी चर्चाको विषय बनाउन सक्छ', 'may turn private matters into public talk'],
    advice: ['घरको कुरा घरमै मिलाउनु सबैका लागि हितकर हुनेछ।', 'What begins at home is best settled there.'],
  },
  {
    does: ['मित्रता र पारिवारिक खुसी बढाउनेछ', 'widens your circle and gladdens the family'],
    advice: [
      'नयाँ चिनजानलाई समय दिनुहोला, सम्बन्ध लामो जान सक्छ।',
      'Give a new acquaintance time, as the bond may last.',
    ],
  },
  {
    does: ['आराम र एकान्तका मीठा पल दिनेछ', 'grants restful, private hours with loved ones'],
    advice: ['परदेशमा रहेका आफन्तसँग सम्पर्क बाक्लो बनाउनुहोला।', 'Keep in closer touch with family abroad.'],
  },
];
