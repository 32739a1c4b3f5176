import type { Line, Tone, Twelve } from './types';

/** A month's money, by Mercury's house. */
export const MONTHLY_MONEY: Twelve<Line> = [
  ['हिसाबकिताब दोहोर्‍याएर हेर्नु राम्रो हुनेछ।', 'It is worth going over the accounts twice.'],
  ['मीठो बोलीले आम्दानीको बाटो खोल्न सक्छ।', 'A well-chosen word may add to your earnings.'],
  ['लेनदेनका कुरा सुरुमै प्रस्ट पार्नुहोला।', 'Make the terms of any dealing plain at the start.'],
  ['घरखर्च सहजै चल्ने देखिन्छ।', 'The household budget should run smoothly.'],
  ['रहरको किनमेलअघि एक दिन पर्खनुहोला।', 'Wait a day before buying on a whim.'],
  ['अड्किएको हिसाब मिल्ने योग छ।', 'An old account may be settled at last.'],
  ['साझा खर्चबारे खुलेर कुरा गर्नुहोला।', 'Talk openly about the costs that you share.'],
  ['नसोचेको ठाउँबाट सानो लाभ हुन सक्छ।', 'A small gain may come from an unexpected quarter.'],
  ['आउने रकम अलि ढिलो हुन सक्छ, धैर्य राख्नुहोला।', 'Money that is due may be slow, so be patient.'],
  ['सीपअनुसारको प्रतिफल पाइने समय छ।', 'Your skill is likely to earn its due.'],
  ['आम्दानी बढ्ने र केही जोगिने योग छ।', 'Earnings may rise, with something left over.'],
  ['सानातिना खर्च थुप्रिन सक्छन्, टिपेर राख्नुहोला।', 'Small costs can add up, so note them down.'],
];

export const YEAR_IN_BRIEF = {
  work: {
    bright: ['मिहिनेतले पद र प्रतिष्ठा दिलाउने योग छ।', 'Steady effort can bring a better place and a good name.'],
    steady: ['काममा प्रगति बिस्तारै भए पनि टिकाउ हुनेछ।', 'Progress at work is gradual, and likely to last.'],
    careful: ['हातमा भएकै काम बलियो बनाउनु राम्रो हुनेछ।', 'Build on the work that you already have in hand.'],
  },
  money: {
    bright: ['आम्दानी र बचत दुवै बढ्ने योग छ।', 'Both earnings and savings have room to grow.'],
    steady: ['योजना बनाएर चले आम्दानीले खर्च धान्नेछ।', 'With a plan, income should keep pace with spending.'],
    careful: ['ठूला खर्चको तयारी पहिल्यै गर्नुहोला।', 'Plan well ahead for the larger expenses.'],
  },
  family: {
    bright: ['घरमा मेलमिलाप र शुभकार्यको योग छ।', 'Home is harmonious, with cause to celebrate.'],
    steady: [
      'परिवारलाई दिएको समयले सम्बन्ध गाढा बनाउनेछ।',
      'The time that you give your family draws it closer.',
    ],
    careful: ['घरका कुरा धैर्यसाथ सुनेर मिलाउनुहोला।', 'Patient listening settles most things at home.'],
  },
  health: {
    bright: ['वर्षभरि जोस र जाँगर राम्रो रहने देखिन्छ।', 'Your energy should hold up well through the year.'],
    steady: ['नियमित दिनचर्याले तनमन स्फूर्त राख्नेछ।', 'A regular routine keeps body and mind fresh.'],
    careful: ['कामसँगै आरामका लागि पनि समय छुट्याउनुहोला।', 'Set time aside for rest as well as for work.'],
  },
} satisfies Record<string, Record<Tone, Line>>;
