import type { Effect, Twelve } from './types';

/** A month's money and study, by Mercury's house. */
export const MERCURY: Twelve<Effect> = [
  {
    does: ['हिसाबकिताबमा बेलाबेला अलमल गराउन सक्छ', 'can scatter your attention in money matters'],
    advice: [
      'विद्यार्थीले सङ्गत र समयतालिका दुवैमा ध्यान दिनुपर्नेछ।',
      'Students should mind both their company and their timetable.',
    ],
  },
  {
    does: ['बोलीकै भरमा आम्दानी बढाउन सघाउनेछ', 'helps you earn by a well-chosen word'],
    advice: [
      'मौखिक परीक्षा र प्रस्तुतिको तयारी गर्न समय राम्रो छ।',
      'It is a good time to prepare for oral exams and presentations.',
    ],
  },
  {
    does: ['लेनदेनमा कुरा बाझिने स्थिति ल्याउन सक्छ', 'may cross wires in money dealings'],
    advice: [
      'विद्यार्थीले फारम र परीक्षाका मिति आफैं जाँचेर पक्का गर्नुहोला।',
      'Students should check forms and exam dates for themselves.',
    ],
  },
  {
    does: ['घरको आर्थिक अवस्था सहज बनाउनेछ', 'eases the household budget'],
    advice: [
      'घरमै बसेर गरेको अध्ययन सबैभन्दा फलदायी हुन सक्छ।',
      'Study done quietly at home is likely to go furthest.',
    ],
  },
  {
    does: ['रहरका कुरामा खर्च गर्न उक्साउन सक्छ', 'may tempt you to spend on whims'],
    advice: [
      'पढाइमा नयाँ विषय थप्नुभन्दा पढेकै कुरा दोहोर्‍याउनु राम्रो।',
      'In study, revision will serve better than new ground.',
    ],
  },
  {
    does: ['पुरानो बाँकीबक्यौता मिलाउन सघाउनेछ', 'helps you settle old dues'],
    advice: [
      'प्रतियोगी परीक्षाको तयारी गर्नेले मिहिनेत बढाउने बेला हो।',
      'Those facing competitive exams should press on now.',
    ],
  },
  {
    does: ['मोलमोलाइ र सम्झौता लम्ब्याउन सक्छ', 'can drag out bargains and agreements'],
    advice: [
      'साथीसँग बसेर पढ्दा गफमै समय नबितोस् भनी ख्याल गर्नुहोला।',
      'See that group study does not dissolve into talk.',
    ],
  },
  {
    does: ['नसोचेको ठाउँबाट लाभ दिलाउन सक्छ', 'may bring gain from an unexpected quarter'],
    advice: [
      'अनुसन्धान र गहन विषयको अध्ययनमा मन बस्न सक्छ।',
      'Research and difficult subjects are likely to hold your interest.',
    ],
  },
  {
    does: ['आउनुपर्ने रकम केही ढिलो गराउन सक्छ', 'may delay money that is due'],
    advice: [
      'पढाइमा नबुझेको कुरा शिक्षकलाई सोध्न नहिचकिचाउनुहोला।',
      'Students should not hesitate to take their doubts to a teacher.',
    ],
  },
  {
    does: ['सीपलाई आम्दानीमा बदल्ने मौका दिनेछ', 'offers a chance to turn skill into income'],
    advice: [
      'तालिम र व्यावहारिक सिकाइका लागि समय निकाल्नु राम्रो हुनेछ।',
      'Training and practical courses are worth your time.',
    ],
  },
  {
    does: ['व्यापार र आम्दानीमा वृद्धिको योग बनाउनेछ', 'favours trade and earnings'],
    advice: ['नतिजा पर्खिरहेका विद्यार्थीले आशा राख्ने ठाउँ छ।', 'Students awaiting results have reason to hope.'],
  },
  {
    does: ['खुद्रा खर्च बढाउन सक्छ', 'can multiply small expenses'],
    advice: [
      'पढ्ने बेला फोन पर राखे एकाग्रता फर्किनेछ।',
      'Concentration returns to study once the phone is put away.',
    ],
  },
];
