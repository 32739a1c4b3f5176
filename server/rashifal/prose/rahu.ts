import type { Effect, Twelve } from './types';

/** A year's general course, by Rahu's house. */
export const RAHU: Twelve<Effect> = [
  {
    does: ['महत्त्वाकाङ्क्षासँगै अन्योल पनि बढाउन सक्छ', 'can stir ambition and confusion in equal measure'],
    advice: [
      'अरूको नजरमा कस्तो देखिन्छु भन्नेभन्दा आफूलाई के चाहिएको हो भन्नेमा ध्यान दिनुहोला।',
      'Think less of how you appear and more of what you really want.',
    ],
  },
  {
    does: ['जति भए पनि नपुगेको भान पार्न सक्छ', 'may make enough feel like too little'],
    advice: [
      'बढाइचढाइ नगरी बोल्नुहोला र आफूसँग भएका कुराको कदर गर्न नबिर्सनुहोला।',
      'Speak without exaggeration, and value what is already yours.',
    ],
  },
  {
    does: ['नयाँ बाटो हिँड्ने हिम्मत दिनेछ', 'gives you the daring to try an untrodden path'],
    advice: [
      'सञ्चार, लेखन र प्रविधिका क्षेत्रमा आफ्नो सीप देखाउने मौका खोज्नुहोला।',
      'Look for openings in writing, media and technology.',
    ],
  },
  {
    does: ['बसेको ठाउँमा मन नअडिने बनाउन सक्छ', 'can make you restless where you live'],
    advice: [
      'ठाउँ फेर्ने निर्णय गर्नुअघि असन्तुष्टिको खास कारण के हो भनी बुझ्नुहोला।',
      'Before deciding to move, find out what is truly troubling you.',
    ],
  },
  {
    does: ['चम्किला तर कच्चा योजनातिर लोभ्याउन सक्छ', 'may lure you towards glittering, half-made schemes'],
    advice: [
      'पत्याउनै गाह्रो पर्ने लोभलाग्दा कुरा आए राम्ररी दोहोर्‍याएर जाँच्नुहोला।',
      'Look twice at anything that seems too good to be true.',
    ],
  },
  {
    does: ['अप्ठ्यारोबाट निस्कने जुक्ति दिनेछ', 'sharpens your wits in a tight corner'],
    advice: [
      'अरूले पन्छाएका चुनौती स्वीकार्नुहोला, तपाईंको पहिचान त्यहींबाट बन्न सक्छ।',
      'Take on the challenges that others avoid, for they may make your name.',
    ],
  },
  {
    does: [
      'फरक पृष्ठभूमिका मानिससँग जोड्दै केही भ्रम पनि ल्याउन सक्छ',
      'brings unfamiliar people, and some illusions, into your life',
    ],
    advice: [
      'नयाँ मानिसलाई राम्ररी चिनेपछि मात्र पूरा विश्वास गर्नु उचित हुनेछ।',
      'Let trust grow only as fast as acquaintance does.',
    ],
  },
  {
    does: ['अकारण शङ्का र चिन्ता जगाउन सक्छ', 'can raise doubts and worries with little cause'],
    advice: [
      'हल्लाको पछि नलागी तथ्य बुझ्ने बानीले धेरै झन्झटबाट जोगाउनेछ।',
      'The habit of checking facts before believing rumours will spare you much.',
    ],
  },
  {
    does: ['चलिआएका मान्यताभन्दा बाहिर हेर्न उक्साउनेछ', 'urges you to look beyond received ideas'],
    advice: [
      'नयाँ विचार सिक्दा पनि आफ्नो जरा र संस्कारलाई चटक्कै नबिर्सनुहोला।',
      'Learn what is new without cutting yourself off from your roots.',
    ],
  },
  {
    does: ['समाजमा नाम चल्ने अवसर ल्याउनेछ', 'brings chances to be widely known'],
    advice: [
      'चर्चा बढ्दै जाँदा आफ्नो काम र व्यवहार अझ पारदर्शी राख्नुहोला।',
      'The more you are talked of, the more open your dealings should be.',
    ],
  },
  {
    does: ['नसोचेका लाभ र प्रभावशाली सम्पर्क दिलाउनेछ', 'brings unexpected gains and influential contacts'],
    advice: [
      'सङ्घसंस्था र सामूहिक काममा सक्रिय हुनुहोला, अवसर त्यतैबाट खुल्न सक्छ।',
      'Be active in associations and common causes, where openings are likeliest.',
    ],
  },
  {
    does: ['मनलाई टाढाका सपनामा अल्झाउन सक्छ', 'may tangle the mind in faraway dreams'],
    advice: [
      'भोलिको कल्पना गर्दागर्दै आजको काम र रातको निद्रा नबिगार्नुहोला।',
      'Do not let thoughts of tomorrow cost you today’s work or tonight’s sleep.',
    ],
  },
];
