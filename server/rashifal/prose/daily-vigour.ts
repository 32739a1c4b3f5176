import type { DailyTopic } from './types';

/** Health and travel. */
export const VIGOUR: DailyTopic = {
  bright: [
    ['शरीरमा स्फूर्ति रहनेछ, यात्रा पनि सुखद हुनेछ।', 'You feel lively, and any journey should be pleasant.'],
    ['जाँगर राम्रो रहेकाले छोटो घुमफिर फाप्नेछ।', 'With energy to spare, a short outing suits you.'],
    ['स्वास्थ्यले साथ दिनेछ, बाटो पनि सहज रहनेछ।', 'Health is on your side, and the roads are kind.'],
    ['मन फुरुङ्ग रहनेछ, नयाँ ठाउँ पुग्ने योग छ।', 'Spirits are high, and somewhere new beckons.'],
    ['यात्राले थकाउनुको सट्टा स्फूर्ति दिनेछ।', 'Travel refreshes you more than it tires you.'],
    ['जीउ हलुका रहनेछ, हिँडेको काम बन्नेछ।', 'Your step is light, and a trip achieves its purpose.'],
    ['दिनभर ऊर्जा रहनेछ, बाटोमा असल साथ भेटिनेछ।', 'Energy lasts all day, with good company on the road.'],
    ['तनमन स्वस्थ रहँदा टाढाको यात्रा पनि छोटो लाग्नेछ।', 'You feel well enough to make any distance seem short.'],
    ['गन्तव्यमा समयमै पुगिनेछ, निद्रा पनि मीठो पर्नेछ।', 'You should arrive on time and sleep soundly.'],
    ['खुला हावाको घुमाइले मन चङ्गा बनाउनेछ।', 'An outing in the open air leaves you glowing.'],
    ['उत्साह उच्च रहनेछ, देवदर्शनको अवसर जुर्न सक्छ।', 'You are in fine form, and a temple visit is possible.'],
    ['थकान हराउनेछ, भ्रमणको योजना अघि बढ्नेछ।', 'Tiredness fades, and travel plans take shape.'],
  ],
  steady: [
    ['स्वास्थ्य सामान्य रहनेछ, यात्रा नजिकमै सीमित होला।', 'Health is steady, and travel stays close to home.'],
    ['दौडधुपका बीच सुस्ताउने समय निकाल्नुहोला।', 'Find a moment to rest between errands.'],
    ['साँझको छोटो हिँडाइले मन ताजा बनाउनेछ।', 'A short evening walk clears the head.'],
    ['अलि चाँडै निस्के बाटोमा हतार र थकान हुँदैन।', 'Set out early and spare yourself a tiring rush.'],
    ['जाँगर ठिक्कको रहनेछ, चिनेकै बाटो रोज्नुहोला।', 'Energy is moderate, so keep to familiar routes.'],
    ['आफ्नै गतिमा हिँडे दिन सजिलै बित्नेछ।', 'Move at your own pace and your strength will last.'],
    ['सामान्य आउजाउ हुनेछ, शरीरले पनि साथ दिनेछ।', 'The usual comings and goings are well within your strength.'],
    ['बाहिरका काम एकै फेरोमा सके थकाइ कम हुनेछ।', 'Combine your errands and save your legs.'],
    ['यात्रा लामो भए बीचमा बिसाउनुहोला।', 'If the journey is long, break it for a rest.'],
    ['बिहान जाँगर बढी हुने हुँदा त्यही बेला निस्कनुहोला।', 'You are freshest in the morning, so travel then.'],
    ['बाहिर डुल्नुभन्दा घरको आराम प्यारो लाग्नेछ।', 'Resting at home appeals more than going out.'],
    [
      'दिनचर्या नबिगारे यात्रा र स्वास्थ्य दुवै ठीक रहनेछन्।',
      'Keep your routine, and neither health nor travel should trouble you.',
    ],
  ],
  careful: [
    ['थकान चाँडै लाग्न सक्छ, लामो यात्रा नगर्नु बेस।', 'You may tire quickly, so keep journeys short.'],
    ['बाटोमा हतार नगर्नुहोला, आरामलाई पनि समय दिनुहोला।', 'Take your time on the road, and make room for rest.'],
    ['यात्रामा ढिलाइ हुन सक्छ, मन शान्त राख्नुहोला।', 'Travel may bring delays, so guard your calm.'],
    ['बेलैमा घर फर्केर चाँडै सुत्नु राम्रो।', 'Come home in good time and have an early night.'],
    ['अनावश्यक दौडधुपले थकाउन सक्छ।', 'Needless running about could wear you out.'],
    ['अल्छी लाग्न सक्छ, निस्कनुअघि सामान जाँच्नुहोला।', 'You may feel sluggish, so check your bag before leaving.'],
    [
      'मौसम हेरेर मात्र निस्कनुहोला, जीउको ख्याल राख्नुहोला।',
      'Mind the weather when you go out, and look after yourself.',
    ],
    ['जरुरी नभए यात्रा सारेर आराम गर्नुहोला।', 'If a trip can wait, rest instead.'],
    ['मन एकाग्र नहुन सक्छ, सवारी बिस्तारै चलाउनुहोला।', 'Your attention may wander, so go gently in traffic.'],
    ['भीडभाड र होहल्लाले हैरान पार्न सक्छ।', 'Crowded, noisy roads may drain you.'],
    [
      'शरीरलाई धेरै नपेल्नुहोला, यात्रामा समय बढी छुट्याउनुहोला।',
      'Do not overtax yourself, and allow extra time for travel.',
    ],
    [
      'जाँगर कम रहन सक्छ, टाढाको काम भोलिलाई राख्नुहोला।',
      'Energy may dip, so leave distant errands for another day.',
    ],
  ],
};
