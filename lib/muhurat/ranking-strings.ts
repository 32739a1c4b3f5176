import { defineStrings } from '@/lib/i18n/strings';

export const rankingStrings = defineStrings({
  en: {
    forWhom: 'For whom',
    invitations: {
      bride: 'For a couple',
      groom: 'For a couple',
      boy: 'For a boy',
      baby: 'For a baby',
      host: 'For a person',
    },
    roles: { bride: 'Bride', groom: 'Groom', boy: 'Boy', baby: 'Baby', host: 'Person' },
    enough:
      'A rashi or a nwaran name is enough, and no one is saved. Every date stays in the list, the best first.',
    bestForBoth: 'Best for both',
    bestFor: (name: string) => `Best for ${name}`,
    goodForBoth: 'Good for both',
    goodFor: (name: string) => `Good for ${name}`,
    score: (passed: string, all: string) => `${passed} of ${all}`,
    nextBest: { published: 'Next best', possible: 'Other possible days' },
    groups: { otherMonths: 'Outside the pasni months', passed: 'Already passed' },
    both: 'both',
    tara: 'Tara',
    and: ' and ',
    verdicts: { good: 'Good', puja: 'With a puja', weak: 'Weak', unsure: 'Depends on the rashi' },
    findings: {
      weak: (subjects: string, name: string, many: boolean) =>
        `${subjects} ${many ? 'are' : 'is'} weak for ${name}`,
      puja: (subjects: string, name: string, many: boolean) =>
        `${subjects} ${many ? 'suit' : 'suits'} ${name} with a puja`,
      unsure: (subjects: string, name: string, many: boolean) =>
        `${subjects} ${many ? 'depend' : 'depends'} on ${name}’s rashi`,
    },
    house: (numbers: string) => `house ${numbers} from the rashi`,
    taras: ['Janma', 'Sampat', 'Vipat', 'Kshema', 'Pratyari', 'Sadhaka', 'Vadha', 'Mitra', 'Atimitra'],
    noTara: (name: string) => `Tara is left out for ${name}, whose nakshatra is not known.`,
    method:
      'Days are ranked by the traditional checks, counted from each person’s rashi and nakshatra. Among equals, daytime comes first. A lower place does not make a day unlucky, and your priest may weigh them differently.',
    firstBorn: (name: string, things: string) => `If ${name} is a first-born, some families avoid ${things}.`,
    customs: {
      jestha: 'Jestha',
      month: 'the birth month',
      nakshatra: 'the birth nakshatra',
      tithi: 'the birth tithi',
    },
  },
  ne: {
    forWhom: 'कसका लागि',
    invitations: {
      bride: 'वरवधूका लागि',
      groom: 'वरवधूका लागि',
      boy: 'बटुकका लागि',
      baby: 'बच्चाका लागि',
      host: 'व्यक्तिका लागि',
    },
    roles: { bride: 'वधू', groom: 'वर', boy: 'बटुक', baby: 'बच्चा', host: 'व्यक्ति' },
    enough: 'राशि वा न्वारनको नाम भए पुग्छ, कसैको विवरण राखिँदैन। सबै मिति सूचीमै रहन्छन्, बढी जुर्ने मिति माथि आउँछ।',
    bestForBoth: 'दुवैलाई सबैभन्दा जुर्ने',
    bestFor: (name) => `${name}लाई सबैभन्दा जुर्ने`,
    goodForBoth: 'दुवैलाई शुभ',
    goodFor: (name) => `${name}लाई शुभ`,
    score: (passed, all) => `${all} मा ${passed}`,
    nextBest: { published: 'त्यसपछि जुर्ने मिति', possible: 'अरू सम्भावित दिन' },
    groups: { otherMonths: 'पास्नीका महिनाबाहिरका मिति', passed: 'बितिसकेका मिति' },
    both: 'दुवै',
    tara: 'तारा',
    and: ' र ',
    verdicts: { good: 'शुभ', puja: 'पूजा गरे शुभ', weak: 'कमजोर', unsure: 'राशिमा भर पर्छ' },
    findings: {
      weak: (subjects, name) => `${name}लाई ${subjects} कमजोर`,
      puja: (subjects, name) => `${name}लाई ${subjects}को पूजा गरे शुभ`,
      unsure: (subjects, name) => `${subjects}को बल ${name}को राशिमा भर पर्छ`,
    },
    house: (numbers) => `राशिबाट भाव ${numbers}`,
    taras: ['जन्म', 'सम्पत्', 'विपत्', 'क्षेम', 'प्रत्यरि', 'साधक', 'वध', 'मित्र', 'अतिमित्र'],
    noTara: (name) => `${name}को नक्षत्र थाहा नभएकाले ताराबल हेरिएको छैन।`,
    method:
      'राशि र नक्षत्रबाट गनिने परम्परागत बलका आधारमा मितिको क्रम मिलाइएको हो। बराबर भए दिनको साइत पहिले आउँछ। तल पर्दैमा दिन अशुभ हुँदैन, र पुरोहितको मत फरक हुन सक्छ।',
    firstBorn: (name, things) => `${name} पहिलो सन्तान भए कतिपय परिवारमा ${things} बार्ने चलन छ।`,
    customs: { jestha: 'जेठ महिना', month: 'जन्ममहिना', nakshatra: 'जन्मनक्षत्र', tithi: 'जन्मतिथि' },
  },
});
