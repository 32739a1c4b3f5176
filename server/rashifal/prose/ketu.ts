import type { Effect, Twelve } from './types';

/** A year's general course, by Ketu's house. */
export const KETU: Twelve<Effect> = [
  {
    does: ['तपाईंलाई अलि अन्तर्मुखी बनाउन सक्छ', 'may make you more withdrawn than usual'],
    advice: [
      'एकान्त मन परे पनि आफ्ना मानिससँगको बोलचाल पातलो हुन नदिनुहोला।',
      'Enjoy your solitude, but keep talking to your own people.',
    ],
  },
  {
    does: ['परिवारका कुरामा चासो घटाउन सक्छ', 'can loosen your interest in family affairs'],
    advice: [
      'तपाईंको मौनतालाई अरूले बेवास्ता ठान्न सक्ने हुँदा मनको कुरा भन्ने गर्नुहोला।',
      'Others may mistake silence for indifference, so say what you feel.',
    ],
  },
  {
    does: ['डर हटाएर एकाग्रता बढाउनेछ', 'quiets fear and deepens concentration'],
    advice: [
      'एउटै सीप रोजेर त्यसमा नियमित अभ्यास गर्न यो समय उपयोग गर्नुहोला।',
      'Choose one skill and practise it steadily.',
    ],
  },
  {
    does: ['घरको सुखसुविधा पनि खल्लो बनाउन सक्छ', 'may take the savour out of home comforts'],
    advice: [
      'पुर्ख्यौली थलो वा बाल्यकालका साथीसँगको भेटले मन फेरि रसाउन सक्छ।',
      'A visit to your ancestral place or a childhood friend may restore it.',
    ],
  },
  {
    does: ['मनलाई गूढ विषयतिर तान्नेछ', 'draws the mind to hidden subjects'],
    advice: [
      'जिज्ञासालाई ठाउँ दिनुहोला, तर हातमा रहेको काम अधुरै नछोड्नुहोला।',
      'Follow your curiosity, but finish the task in hand.',
    ],
  },
  {
    does: ['पुराना वैरभाव बिस्तारै मेटाउँदै लैजानेछ', 'lets old enmities die down of themselves'],
    advice: [
      'बितेका कुरामा क्षमा दिन सक्नुभयो भने मन धेरै हलुका हुनेछ।',
      'Forgive what is past and you will travel lighter.',
    ],
  },
  {
    does: ['नजिकको सम्बन्धमा केही दूरी ल्याउन सक्छ', 'can put some distance into a close bond'],
    advice: [
      'सँगै बिताउने सानातिना पललाई पनि बेवास्ता नगरी महत्त्व दिनुहोला।',
      'Make the most of even small moments together.',
    ],
  },
  {
    does: ['जीवनका गहिरा प्रश्नसँग सामना गराउन सक्छ', 'may bring you up against life’s deeper questions'],
    advice: ['सबै कुराको उत्तर तुरुन्तै खोज्नुपर्दैन, केही कुरा समयले बुझाउँछ।', 'Not all of them need an answer at once.'],
  },
  {
    does: ['आस्थाको अर्थ आफैं खोज्न लगाउनेछ', 'sends you looking for your own meaning in faith'],
    advice: [
      'देखावटी अनुष्ठानभन्दा मनैदेखि गरेको सानो सेवाले बढी सन्तोष दिनेछ।',
      'A small, sincere service will satisfy you more than a grand display.',
    ],
  },
  {
    does: ['चुपचाप गरेको कामलाई सफल बनाउनेछ', 'brings success to work that is done quietly'],
    advice: [
      'प्रशंसाको आस नगरी थालेको ठूलो काम पूरा गर्नतिर लाग्नुहोला।',
      'See a large undertaking through, without waiting for praise.',
    ],
  },
  {
    does: ['नमागीकनै केही उपलब्धि दिलाउन सक्छ', 'may bring rewards that you never asked for'],
    advice: [
      'धेरै चिनजानभन्दा थोरै तर साँचा मित्रलाई समय दिनुहोला।',
      'Give your time to a few true friends before many acquaintances.',
    ],
  },
  {
    does: ['त्याग र साधनातर्फ झुकाव बढाउनेछ', 'inclines you to quiet and renunciation'],
    advice: [
      'दिनको केही बेर मौन बस्ने बानीले मनलाई स्थिर राख्न सघाउनेछ।',
      'A few silent minutes each day will help to keep you steady.',
    ],
  },
];
