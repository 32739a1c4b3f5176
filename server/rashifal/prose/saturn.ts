import type { Effect, Line, Twelve } from './types';

/** A year's general course, by Saturn's house. */
export const SATURN: Twelve<Effect> = [
  {
    does: [
      'जिम्मेवारी बढाएर जीवनको गति केही सुस्त बनाउन सक्छ',
      'adds to your duties and may slow the pace of life',
    ],
    advice: [
      'आफूलाई अरूसँग नदाँज्नुहोला, अनुशासन र पुग्दो आराम नै यस बेलाका सबैभन्दा असल साथी हुन्।',
      'Do not measure yourself against others, since discipline and proper rest are your best friends now.',
    ],
  },
  {
    does: ['घरव्यवहार र बोलीचालीमा संयम माग्नेछ', 'calls for restraint in speech and household affairs'],
    advice: [
      'रुखो वचनले वर्षौंको सम्बन्ध चिसो पार्न सक्ने हुँदा गाह्रो कुरा पनि नरम भएर भन्नुहोला।',
      'One harsh remark can chill the bond of years, so say hard things softly.',
    ],
  },
  {
    does: ['लगनशीलताको भरपूर फल दिनेछ', 'repays persistence in full'],
    advice: [
      'आफ्नै बलबुतामा थालेको कामलाई बीचमै नछोड्नुहोला, अहिले बसालेको जग लामो समय टिक्न सक्छ।',
      'Stay with what you began on your own strength, as foundations laid now can last.',
    ],
  },
  {
    does: ['घर र बसोबाससम्बन्धी चिन्ता थप्न सक्छ', 'may bring concerns about house and home'],
    advice: [
      'घरका पाका सदस्यलाई समय दिनुहोला र सानातिना मर्मतका काम थुप्रिन नदिनुहोला।',
      'Give time to the older members of the family, and do not let small repairs pile up.',
    ],
  },
  {
    does: ['योजनाहरूलाई व्यवहारको कसीमा जाँच्नेछ', 'puts your plans to a practical test'],
    advice: [
      'छोटो बाटो खोज्नुको सट्टा एक-एक खुड्किलो चढ्नुहोला, अनि सानाहरूसँग अलि बढी धैर्य राख्नुहोला।',
      'Climb one step at a time instead of seeking shortcuts, and be patient with the young.',
    ],
  },
  {
    does: ['बाधा र विरोधीमाथि विजय दिलाउनेछ', 'gives you the upper hand over obstacles and opponents'],
    advice: [
      'वर्षौंदेखि अल्झिएका झमेला एक-एक गरी टुङ्ग्याउन कम्मर कस्ने बेला यही हो।',
      'This is the time to close, one by one, matters that have dragged on for years.',
    ],
  },
  {
    does: ['सम्बन्ध र साझेदारीको गहिराइ जाँच्न सक्छ', 'may test how deep your partnerships go'],
    advice: [
      'दिएको वचन पूरा गर्नुहोला, किनभने यस बेला मीठो कुराले भन्दा भरपर्दो व्यवहारले मन जित्छ।',
      'Keep your promises, because reliability now wins more hearts than fine words do.',
    ],
  },
  {
    does: ['नसोचेका अवरोध र फेरबदल ल्याउन सक्छ', 'can bring unforeseen hurdles and changes'],
    advice: [
      'हरेक योजनामा केही समय र एउटा विकल्प जगेडा राख्नुहोला, अनि सहयोग माग्न सङ्कोच नमान्नुहोला।',
      'Keep spare time and a second course in every plan, and never be shy of asking for help.',
    ],
  },
  {
    does: ['भाग्यको भर नपरी कर्म गर्न सिकाउनेछ', 'teaches you to work without waiting for luck'],
    advice: [
      'पुराना मान्यतामाथि प्रश्न उठ्न सक्छ, तर मान्यजनसँगको मतभेदलाई मनमुटाव बन्न नदिनुहोला।',
      'You may question old beliefs, but do not let a difference with elders become a rift.',
    ],
  },
  {
    does: ['कर्तव्यको भारी केही गह्रौं बनाउन सक्छ', 'may make the load of duty heavier'],
    advice: [
      'काम र निजी जीवनबीच स्पष्ट सीमा कोर्न सके यो भारी बोक्न धेरै सजिलो हुनेछ।',
      'A clear line between work and private life will make it much easier to carry.',
    ],
  },
  {
    does: ['लामो समयको परिश्रमलाई स्थायी उपलब्धिमा बदल्नेछ', 'turns long labour into lasting achievement'],
    advice: [
      'अनुभवी र पाका मित्रहरूको सङ्गत नछोड्नुहोला, उनीहरूले देखाएको बाटो फलदायी हुन सक्छ।',
      'Stay close to older, seasoned friends, whose guidance may prove fruitful.',
    ],
  },
  {
    does: ['खर्च, दौडधुप र एकान्त बढाउन सक्छ', 'can bring more expense, more travel and more solitude'],
    advice: [
      'जीवनशैली सरल बनाउँदै लैजानुहोला र मनको कुरा सुन्ने मानिससँग नियमित सम्पर्कमा रहनुहोला।',
      'Simplify your way of living, and keep in touch with people who listen.',
    ],
  },
];

/** Sade-sati and adhaiya, by Saturn's house. */
export const SATURN_PERIODS: Readonly<Record<number, Line>> = {
  12: [
    'यो साढेसातीको पहिलो चरण हो, जसलाई डराउनेभन्दा तयारी गर्ने समय मानिन्छ।',
    'This is the first phase of sade-sati, a time for preparation and not for fear.',
  ],
  1: [
    'यो साढेसातीको बीचको चरण हो, जसले मानिसलाई खारेर बलियो बनाउँछ भनिन्छ।',
    'This is the middle phase of sade-sati, which is said to temper those it tries.',
  ],
  2: [
    'यो साढेसातीको अन्तिम चरण हो, त्यसैले भारी बिस्तारै हलुका हुँदै जानेछ।',
    'This is the last phase of sade-sati, so the weight should ease by degrees.',
  ],
  4: [
    'चौथो भावको यस गोचरलाई अढैया भनिन्छ, जसमा घरको शान्ति जोगाउनु मुख्य कुरा हो।',
    'Tradition calls this an adhaiya, in which keeping the peace at home matters most.',
  ],
  8: [
    'आठौं भावको यस गोचरलाई अढैया भनिन्छ, जुन संयमले पार लाग्ने समय हो।',
    'Tradition calls this an adhaiya, a stretch that is best crossed with restraint.',
  ],
};
