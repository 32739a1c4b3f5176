import type { Effect, Twelve } from './types';

/** A month's health and travel, by Mars's house. */
export const MARS: Twelve<Effect> = [
  {
    does: ['जोससँगै झोक पनि बढाउन सक्छ', 'raises your temper along with your energy'],
    advice: [
      'यात्रामा हतार नगर्नुहोला र शरीरलाई पुग्दो आराम दिनुहोला।',
      'Travel without hurry and give yourself enough rest.',
    ],
  },
  {
    does: ['दिनचर्या खलबल्याउन सक्छ', 'can unsettle your daily routine'],
    advice: [
      'बाहिर हिँड्दा पनि खाने र सुत्ने समय नबिगार्नुहोला।',
      'Keep regular hours, even when you are on the road.',
    ],
  },
  {
    does: ['शरीरमा जोस र जाँगर भर्नेछ', 'fills you with vigour'],
    advice: [
      'छोटो यात्रा, पदयात्रा र खेलकुदका लागि समय निकाल्नुहोला।',
      'Make room for short trips, hill walks and games.',
    ],
  },
  {
    does: ['मनमा छटपटी ल्याउन सक्छ', 'may make it hard to unwind'],
    advice: ['टाढा निस्कनुअघि सवारीसाधन राम्ररी जाँच्नु बेस हुनेछ।', 'Look your vehicle over before any long drive.'],
  },
  {
    does: ['अधीर बनाएर चाँडै थकाउन सक्छ', 'can tire you through sheer impatience'],
    advice: [
      'लहडमा हिँड्नुभन्दा योजना बनाएर यात्रा गर्नुहोला।',
      'A planned journey will go better than an impulsive one.',
    ],
  },
  {
    does: ['सहनशक्ति र स्फूर्ति बढाउनेछ', 'builds your stamina'],
    advice: [
      'कामका सिलसिलामा गर्नुपर्ने यात्रा यही बेला मिलाउनुहोला।',
      'Fit in the working trips that you have been postponing.',
    ],
  },
  {
    does: ['अरूकै पछि दौडाएर थकाउन सक्छ', 'may wear you out on other people’s errands'],
    advice: [
      'सहयात्रीसँग बाटो र समयबारे पहिल्यै सल्लाह गर्नुहोला।',
      'Agree on routes and times with your companions beforehand.',
    ],
  },
  {
    does: ['जोखिम नमोली चल्न भन्छ', 'counsels against taking chances'],
    advice: [
      'थाकेका बेला र राति अबेर यात्रा नगर्नु नै राम्रो।',
      'Avoid setting out when you are tired or the hour is late.',
    ],
  },
  {
    does: ['लामो यात्रा पट्यारलाग्दो बनाउन सक्छ', 'can make long journeys wearying'],
    advice: ['तालिकामा एक दिन आरामका लागि खाली राख्नुहोला।', 'Leave a spare day in your plans for rest.'],
  },
  {
    does: ['आराम गर्नै नदिई काममा जोताउन सक्छ', 'may drive you to work without pause'],
    advice: [
      'बिदाको दिन दौडधुप छोडेर साँच्चै बिदा मनाउनुहोला।',
      'Let your day off be a real one, with no running about.',
    ],
  },
  {
    does: ['ऊर्जा र उत्साह उच्च राख्नेछ', 'keeps your energy high'],
    advice: [
      'साथीभाइसँग घुम्न जाने योजना बनाउने राम्रो बेला हो।',
      'It is a fine time to plan an outing with friends.',
    ],
  },
  {
    does: ['दौडधुप बढाएर निद्रा घटाउन सक्छ', 'can mean more travel and less sleep'],
    advice: ['टिकट र कागजपत्र अघिल्लै दिन तयार पार्नुहोला।', 'Have tickets and papers ready the day before.'],
  },
];
