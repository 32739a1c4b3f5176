import type { Effect, Twelve } from './types';

/** A year's general course, by Jupiter's house. */
export const JUPITER: Twelve<Effect> = [
  {
    does: [
      'जीवनको दिशाबारे नयाँ ढङ्गले सोच्न लगाउनेछ',
      'sets you thinking afresh about where your life is heading',
    ],
    advice: [
      'ठाउँ वा भूमिका फेरिन सक्छ र सुरुमा असजिलो लागे पनि त्यसले तपाईंलाई परिपक्व बनाउनेछ।',
      'A change of place or role is possible, and though awkward at first it will mature you.',
    ],
  },
  {
    does: [
      'धन, परिवार र बोलीको प्रभाव बढाउनेछ',
      'strengthens your means, your family and the weight of your word',
    ],
    advice: [
      'घरभित्र र बाहिर दुवैतिर मानिसहरू तपाईंको सल्लाह खोज्दै आउन सक्छन्, मन खोलेर सघाउनुहोला।',
      'People at home and beyond may come to you for counsel, so give it freely.',
    ],
  },
  {
    does: [
      'सानो उपलब्धिका लागि पनि धेरै प्रयास माग्न सक्छ',
      'may ask a good deal of effort for each small advance',
    ],
    advice: [
      'आजको काम भोलिलाई नसार्ने बानी बसाल्न सके यो समय पनि खेर जानेछैन।',
      'If you can break the habit of putting things off, the time will not be wasted.',
    ],
  },
  {
    does: ['घरपरिवारका जिम्मेवारी काँधमा थपिदिन सक्छ', 'may lay more of the family’s cares on your shoulders'],
    advice: [
      'सबैलाई खुसी पार्न सकिँदैन भन्ने बुझेर आफ्नो मनको शान्तिलाई पनि उत्तिकै महत्त्व दिनुहोला।',
      'You cannot please everyone, so give your own peace of mind its due.',
    ],
  },
  {
    does: ['बुद्धि, सिर्जना र सन्तानपक्षलाई उज्यालो बनाउनेछ', 'shines on learning, creative work and children'],
    advice: [
      'धेरै पहिलेदेखि मनमा साँचेर राखेको योजनालाई आकार दिन थाल्ने उपयुक्त बेला यही हो।',
      'This is the time to give shape to an idea you have long carried.',
    ],
  },
  {
    does: ['दैनिक झन्झट र प्रतिस्पर्धा बढाउन सक्छ', 'can multiply daily chores and rivalries'],
    advice: [
      'हरेक आलोचनाको जवाफ दिइरहनुपर्दैन, नियमित दिनचर्या र इमानदार कामले नै तपाईंको पक्षमा बोल्नेछ।',
      'Not every critic needs an answer, for regular habits and honest work will speak for you.',
    ],
  },
  {
    does: ['सम्बन्ध, साझेदारी र सामाजिक जीवनमा शुभ फल दिनेछ', 'blesses partnerships and your life among others'],
    advice: [
      'एक्लै गर्न गाह्रो लागेका काममा भरपर्दो साथी खोज्नुहोला, हातेमालो गर्दा बाटो छोटिन्छ।',
      'Look for a dependable ally in whatever has been too much for you alone.',
    ],
  },
  {
    does: ['काममा ढिलाइ गराउँदै धैर्य सिकाउन सक्छ', 'may teach patience by way of delays'],
    advice: [
      'ठूलो फड्को मार्न खोज्नुभन्दा भइरहेको कुरा जोगाउन र भित्री बल बढाउन ध्यान दिनुहोला।',
      'Look after what you have, and build inner strength, before attempting any great leap.',
    ],
  },
  {
    does: ['भाग्यको ढोका खोल्दै गुरुजनको कृपा दिलाउनेछ', 'opens the way for good fortune and the favour of mentors'],
    advice: [
      'तीर्थयात्रा, धर्मकर्म वा समाजसेवाको इच्छा थाती रहेको भए त्यसलाई अघि बढाउने प्रयास गर्नुहोला।',
      'If a pilgrimage or a work of service has been waiting, try to begin it.',
    ],
  },
  {
    does: [
      'कर्मक्षेत्रमा हेरफेर र थप जवाफदेही ल्याउन सक्छ',
      'may bring reshuffles and closer scrutiny of your duties',
    ],
    advice: [
      'पदको नामभन्दा कामको गुणस्तरमा ध्यान दिनुभयो भने प्रतिष्ठा आफैं जोगिँदै जानेछ।',
      'Attend to the quality of your work more than its title, and your name will be safe.',
    ],
  },
  {
    does: ['लाभ, मानसम्मान र इच्छापूर्तिको योग बनाउनेछ', 'holds out gain, honour and wishes fulfilled'],
    advice: [
      'मित्र र शुभचिन्तकको घेरा फराकिलो पार्नुहोला, अनि पाएको सफलतामा उनीहरूलाई पनि सम्झनुहोला।',
      'Widen your circle of well-wishers, and remember them when success comes.',
    ],
  },
  {
    does: ['खर्च बढाउँदै मनलाई अध्यात्मतिर मोड्न सक्छ', 'can raise your outgoings and turn the mind inward'],
    advice: [
      'काम नलाग्ने बानी र बोझ छोड्दै जानुहोला, त्यसले आउने नयाँ चक्रका लागि ठाउँ बनाउनेछ।',
      'Let go of spent habits and burdens, to make room for the new cycle ahead.',
    ],
  },
];
