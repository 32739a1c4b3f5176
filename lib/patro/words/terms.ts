import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import type { TermWords } from './types';

const term = (label: string, about: string): TermWords => ({ label, about });

/** Each term of the patro, with the sentence that explains it on a tap. */
export const termStrings = defineStrings({
  en: {
    sunrise: term('Sunrise', 'A patro’s day begins when the Sun’s centre comes over a level horizon.'),
    sunset: term('Sunset', 'The night begins when the Sun’s centre goes under a level horizon.'),
    moonrise: term(
      'Moonrise',
      'The Moon’s top edge comes over a level horizon; hills can hide it for a while longer.',
    ),
    moonset: term('Moonset', 'The last of the Moon goes under a level horizon.'),
    moonSign: term(
      'Moon sign',
      'The rashi in which the Moon stands, for about two and a quarter days at a time.',
    ),
    sunSign: term(
      'Sun sign',
      'The rashi in which the Sun stands; its change, the sankranti, begins a new month.',
    ),
    dinamana: term(
      'Dinamana',
      'The time from sunrise to sunset, in ghadis of 24 minutes and palas of 24 seconds.',
    ),
    lunarMonth: term(
      'Lunar month',
      'The month by which tithis and festivals are named; it ends at the full moon.',
    ),
    season: term(
      'Ritu and ayana',
      'A ritu is a season of two months, and an ayana the Sun’s northward or southward half of the year.',
    ),
    samvatsara: term(
      'Samvatsara',
      'The year’s name in Jupiter’s cycle of sixty, which is said in a sankalpa.',
    ),
    shaka: term(
      'Shaka year',
      'The era of the old astronomers, which runs 135 years behind Bikram Sambat and turns at Chaitra Shukla Pratipada.',
    ),
    nepalSambat: term('Nepal Sambat', 'Nepal’s own lunar era, whose year begins on the day of Mha Puja.'),
    abhijit: term('Abhijit', 'The middle fifteenth of daylight, held to be good for most beginnings.'),
    rahuKaal: term('Rahu kaal', 'Rahu’s eighth of daylight, in which tradition starts nothing new.'),
    yamaganda: term(
      'Yamaganda',
      'Yama’s eighth of daylight, in which tradition starts no journey or ceremony.',
    ),
    gulika: term('Gulika', 'The eighth of daylight that belongs to Saturn’s son, avoided for ceremonies.'),
    bhadra: term(
      'Bhadra',
      'The Vishti karana, half a tithi long, in which ceremonies wait if it dwells on earth.',
    ),
    panchak: term(
      'Panchak',
      'The Moon’s five days in Kumbha and Mina, when tradition puts off roofing, gathering wood and going south.',
    ),
    anandadi: term(
      'Anandadi yoga',
      'One of 28 names, from the weekday and the nakshatra at sunrise, that gives the day’s character.',
    ),
    dishaShula: term('Disha shula', 'The direction in which tradition does not set out on this weekday.'),
    moonDirection: term(
      'Moon’s direction',
      'It follows the Moon’s sign, and is held good ahead of a traveller or to the right.',
    ),
    agni: term(
      'Agni vasa',
      'Where the fire dwells, by the tithi and weekday; a hom is offered while it is on earth.',
    ),
    shiva: term('Shiva vasa', 'Where Shiva dwells, by the tithi, which decides whether a rudri is held.'),
    choghadiya: term(
      'Choghadiya',
      'The day and the night each have eight belas, of which Chara, Labha, Amrita and Shubha are good for setting out.',
    ),
    hora: term(
      'Hora',
      'Seven grahas rule in turn, each for a twelfth of the day or of the night, and not for sixty minutes.',
    ),
    lagna: term(
      'When each lagna starts',
      'The lagna is the rashi that is rising in the east, by which a ceremony’s hour is chosen.',
    ),
    grahas: term(
      'At sunrise',
      'Each graha’s rashi, degrees and minutes; a printed patro’s planets can differ by a degree or so.',
    ),
    retrograde: term(
      'Retrograde',
      'A planet is retrograde, or vakri, while it seems to move backwards, as Rahu and Ketu always do.',
    ),
    ingresses: term(
      'Coming changes of sign',
      'The day on which each planet next enters another rashi; a printed patro can differ by some days.',
    ),
    jupiter: term(
      'Guru asta',
      'The weeks in which Jupiter is lost in the Sun’s light over Kathmandu, when weddings and bratabandhas wait.',
    ),
    venus: term(
      'Shukra asta',
      'The time in which Venus is lost in the Sun’s light over Kathmandu, when weddings and bratabandhas wait.',
    ),
    sparsha: term('Sparsha', 'The first touch of the shadow, with which the eclipse begins.'),
    madhya: term('Madhya', 'The middle of the eclipse, when most is covered.'),
    moksha: term('Moksha', 'The shadow leaves and the eclipse ends, after which people bathe.'),
    sutak: term(
      'Sutak',
      'Meals and worship pause from 12 hours before a solar eclipse and 9 before a lunar one, except for children, the old and the sick.',
    ),
    parana: term(
      'Break the fast (parana)',
      'An Ekadashi’s fast ends next day, after sunrise and the first quarter of Dwadashi, and before Dwadashi is over.',
    ),
    sankranti: term('Sankranti', 'The moment at which the Sun enters a new rashi.'),
    punyakal: term(
      'Punyakal',
      'The daylight nearest to a sankranti, kept for bathing and giving; patros differ on its length.',
    ),
  },
  ne: {
    sunrise: term('सूर्योदय', 'सूर्यको केन्द्र समतल क्षितिजमाथि आएपछि पात्रोको दिन सुरु हुन्छ।'),
    sunset: term('सूर्यास्त', 'सूर्यको केन्द्र समतल क्षितिजमुनि गएपछि रात सुरु हुन्छ।'),
    moonrise: term('चन्द्रोदय', 'चन्द्रमाको माथिल्लो किनार समतल क्षितिजमा देखिने समय हो; डाँडाले छेकेमा अलि ढिलो देखिन्छ।'),
    moonset: term('चन्द्रास्त', 'चन्द्रमा पूरै समतल क्षितिजमुनि जाने समय हो।'),
    moonSign: term('चन्द्र राशि', 'चन्द्रमा रहेको राशि हो, जुन करिब सवा दुई दिनमा फेरिन्छ।'),
    sunSign: term('सूर्य राशि', 'सूर्य रहेको राशि हो; यो फेरिँदा सङ्क्रान्ति पर्छ र नयाँ महिना लाग्छ।'),
    dinamana: term('दिनमान', 'सूर्योदयदेखि सूर्यास्तसम्मको अवधि हो; एक घडीमा २४ मिनेट र एक पलामा २४ सेकेन्ड हुन्छ।'),
    lunarMonth: term('चान्द्रमास', 'तिथि र चाडपर्व चिनाउने महिना हो, जुन पूर्णिमामा सकिन्छ।'),
    season: term('ऋतु र अयन', 'दुई महिनाको एक ऋतु हुन्छ; सूर्य उत्तर वा दक्षिणतिर सर्ने छ महिनालाई अयन भनिन्छ।'),
    samvatsara: term('संवत्सर', 'बृहस्पतिको साठीवर्षे चक्रअनुसार वर्षको नाम हो, जुन सङ्कल्पमा भनिन्छ।'),
    shaka: term('शक संवत्', 'विक्रम संवत्भन्दा १३५ वर्षपछि सुरु भएको संवत् हो, जुन चैत्र शुक्ल प्रतिपदामा फेरिन्छ।'),
    nepalSambat: term('नेपाल संवत्', 'नेपालको मौलिक चान्द्र संवत् हो, जसको नयाँ वर्ष म्हपूजाका दिन सुरु हुन्छ।'),
    abhijit: term('अभिजित्', 'दिनका पन्ध्र मुहूर्तमध्ये बीचको हो, जुन धेरैजसो काम थाल्न शुभ मानिन्छ।'),
    rahuKaal: term('राहुकाल', 'दिनका आठ भागमध्ये राहुको भाग हो, जसमा नयाँ काम नथाल्ने चलन छ।'),
    yamaganda: term('यमगण्ड', 'दिनका आठ भागमध्ये यमको भाग हो, जसमा यात्रा र शुभकार्य नथाल्ने चलन छ।'),
    gulika: term('गुलिक', 'दिनका आठ भागमध्ये शनिपुत्र गुलिकको भाग हो, जसमा शुभकार्य नगर्ने चलन छ।'),
    bhadra: term('भद्रा', 'आधा तिथिसम्म रहने विष्टि करण हो; यसको वास पृथ्वीमा हुँदा शुभकार्य गरिँदैन।'),
    panchak: term(
      'पञ्चक',
      'चन्द्रमा कुम्भ र मीनमा रहने पाँच दिन हुन्, जसमा छाना छाउने, काठदाउरा जम्मा गर्ने र दक्षिण जाने काम नगर्ने चलन छ।',
    ),
    anandadi: term('आनन्दादि योग', 'वार र सूर्योदयको नक्षत्रबाट बन्ने २८ योगमध्ये एक हो, जसले दिनको स्वभाव बताउँछ।'),
    dishaShula: term('दिशाशूल', 'वारअनुसार यात्रा नथाल्ने चलन भएको दिशा हो।'),
    moonDirection: term('चन्द्रवास', 'राशिअनुसार चन्द्रमा रहने दिशा हो; यात्रामा सम्मुख वा दाहिने परे शुभ मानिन्छ।'),
    agni: term('अग्निवास', 'तिथि र वारअनुसार अग्नि रहने ठाउँ हो; पृथ्वीमा वास हुँदा होम गरिन्छ।'),
    shiva: term('शिववास', 'तिथिअनुसार शिव रहने ठाउँ हो, जसलाई हेरेर रुद्रीको दिन जुराइन्छ।'),
    choghadiya: term('चौघडिया', 'दिन र रातका आठ-आठ बेलामध्ये चर, लाभ, अमृत र शुभ काम थाल्न राम्रा मानिन्छन्।'),
    hora: term('होरा', 'सात ग्रहले पालैपालो पाउने समय हो; यहाँ साठी मिनेट नभई दिन र रातका बाह्र-बाह्र भाग लिइएको छ।'),
    lagna: term('लग्न सुरु हुने समय', 'पूर्वी क्षितिजमा उदाइरहेको राशिलाई लग्न भनिन्छ, जसबाट शुभकार्यको समय जुराइन्छ।'),
    grahas: term('सूर्योदयमा', 'हरेक ग्रहको राशि, अंश र कला हो; छापिएको पात्रोसँग एक अंशजति फरक पर्न सक्छ।'),
    retrograde: term('वक्री', 'पछाडि सरेजस्तो देखिने ग्रहलाई वक्री भनिन्छ; राहु र केतु सधैं वक्री हुन्छन्।'),
    ingresses: term(
      'आगामी राशि परिवर्तन',
      'हरेक ग्रह अर्को राशिमा प्रवेश गर्ने दिन हो; छापिएको पात्रोसँग केही दिन फरक पर्न सक्छ।',
    ),
    jupiter: term('गुरु अस्त', 'सूर्यको तेजले काठमाडौंबाट बृहस्पति नदेखिने अवधि हो, जसमा विवाह र व्रतबन्ध गरिँदैन।'),
    venus: term('शुक्र अस्त', 'सूर्यको तेजले काठमाडौंबाट शुक्र नदेखिने अवधि हो, जसमा विवाह र व्रतबन्ध गरिँदैन।'),
    sparsha: term('स्पर्श', 'छायाले पहिलो पटक छोएर ग्रहण सुरु हुने क्षण हो।'),
    madhya: term('मध्य', 'सबैभन्दा धेरै भाग ढाकिने ग्रहणको बीचको क्षण हो।'),
    moksha: term('मोक्ष', 'छाया हटेर ग्रहण सकिने क्षण हो, जसपछि स्नान गर्ने चलन छ।'),
    sutak: term(
      'सूतक',
      'सूर्यग्रहणको १२ घण्टा र चन्द्रग्रहणको ९ घण्टाअघिदेखि भोजन र पूजा नगर्ने चलन हो; बालक, वृद्ध र रोगीलाई छुट छ।',
    ),
    parana: term(
      'पारणको समय',
      'एकादशीको व्रत भोलिपल्ट सूर्योदय भई द्वादशीको पहिलो चौथाइ बितेपछि, द्वादशी छँदै खोलिन्छ।',
    ),
    sankranti: term('सङ्क्रान्ति', 'सूर्य नयाँ राशिमा प्रवेश गर्ने क्षण हो।'),
    punyakal: term(
      'पुण्यकाल',
      'सङ्क्रान्तिनजिकको दिनको समय हो, जसमा स्नान र दान गरिन्छ; यसको अवधि पात्रोअनुसार फरक पर्छ।',
    ),
  },
});

export type Term = keyof typeof termStrings.en;

export function termWords(name: Term, f: Formatter): TermWords {
  const { label, about } = termStrings[f.language][name];
  return { label, about: f.digits(about) };
}
