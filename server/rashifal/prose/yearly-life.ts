import type { Line, Twelve } from './types';

/** By Jupiter's house. */
export const STUDY: Twelve<Line> = [
  [
    'नयाँ विषय सिक्ने रुचि बढ्नेछ, तर कुन बाटो रोज्ने भन्नेमा अलमल हुन सक्छ। एउटा लक्ष्य तोकेर त्यसमै लाग्ने विद्यार्थीले राम्रो नतिजा ल्याउन सक्नेछन्।',
    'The appetite for new subjects grows, though choosing among them may be hard. Students who fix on one aim and keep to it can do well.',
  ],
  [
    'स्मरणशक्ति र अभिव्यक्ति दुवै राम्रो रहने हुँदा भाषा, लेखा र मौखिक परीक्षामा सफलताको योग छ। पढाइका लागि परिवारबाट चाहिएको साथ पनि मिल्न सक्छ।',
    'Memory and expression are both strong, which favours languages, accounts and oral examinations. The family is likely to give your studies the support they need.',
  ],
  [
    'पढाइमा मन टिकाउन अलि बढी प्रयास गर्नुपर्ने देखिन्छ। परीक्षाको मुखमा रातभर पढ्नुभन्दा दिनहुँ थोरै लेखेर अभ्यास गर्ने बानीले धेरै फाइदा दिनेछ।',
    'It may take extra effort to keep your mind on your books. A little written practice every day will do more than long nights before the examination.',
  ],
  [
    'घरको व्यस्तताले पढाइमा बेलाबेला बाधा पुर्‍याउन सक्छ। पुस्तकालय वा कुनै शान्त कुनामा नियमित बस्ने समय मिलाउनुभयो भने नतिजा बिग्रिने छैन।',
    'A busy household may break in on your studies now and then. Keep regular hours in a library or a quiet corner, and your results need not suffer.',
  ],
  [
    'विद्यार्थीका लागि यो निकै उत्साहजनक वर्ष मानिन्छ। प्रवेश परीक्षा, छात्रवृत्ति र सिर्जनात्मक प्रतियोगितामा पूरा तयारीका साथ भाग लिनुहोला, मिहिनेतले फल दिने सम्भावना बलियो छ।',
    'This is held to be a most encouraging year for students. Go well prepared into entrance tests, scholarships and creative contests, where effort has every chance of reward.',
  ],
  [
    'प्रतिस्पर्धा कडा हुने हुँदा सामान्य तयारीले नपुग्न सक्छ। कमजोर विषय पहिल्यै पहिचान गरेर पुराना प्रश्नपत्रको अभ्यास गर्दा आत्मविश्वास बढ्दै जानेछ।',
    'Competition is stiff, and ordinary preparation may not be enough. Find your weak subjects early and work through past papers, and confidence will follow.',
  ],
  [
    'साथी र शिक्षकसँगको छलफलबाट धेरै सिक्न पाइने वर्ष हो। समूहमा गरिने परियोजना, अन्तर्वार्ता र व्यवस्थापन वा कानुनजस्ता विषयमा राम्रो गर्ने योग छ।',
    'You stand to learn much from discussion with friends and teachers. Group projects, interviews and subjects such as management or law are favoured.',
  ],
  [
    'नतिजा वा भर्नाको प्रक्रिया सोचेभन्दा ढिलो हुन सक्छ। अनुसन्धान र गहिरो अध्ययनमा भने मन बस्ने हुँदा बीचैमा हरेस नखाई लागिरहनुहोला।',
    'Results or admissions may take longer than you expect. Research and deep reading will absorb you, however, so do not give up halfway.',
  ],
  [
    'उच्च शिक्षा र असल गुरुको मार्गदर्शन पाउने योग छ। कुनै कारणले रोकिएको पढाइ फेरि थाल्न चाहनेका लागि पनि यो वर्ष उपयुक्त देखिन्छ।',
    'Higher study and the guidance of a good teacher are both indicated. The year also suits anyone who wishes to resume an education once broken off.',
  ],
  [
    'काम र पढाइ सँगै धान्नुपर्दा समयको अभाव खट्किन सक्छ। पेसासँग सिधै जोडिने छोटा तालिम र व्यावहारिक सीपलाई प्राथमिकता दिनु राम्रो हुनेछ।',
    'Time may run short if you must carry work and study together. Put first the short courses and practical skills that bear directly on your trade.',
  ],
  [
    'परीक्षामा राम्रो नतिजा र मिहिनेतको कदर हुने सङ्केत छ। अग्रज विद्यार्थी र साथीहरूबाट उपयोगी जानकारी पाइन सक्ने हुँदा सम्पर्क बाक्लो राख्नुहोला।',
    'The signs point to good results and recognition for hard work. Seniors and classmates may pass on useful news, so stay in close touch with them.',
  ],
  [
    'पढाइका लागि घरबाट टाढा जानुपर्ने वा एक्लै मिहिनेत गर्नुपर्ने हुन सक्छ। ध्यान भड्काउने कुरा घटाएर सुत्ने र उठ्ने समय मिलाउनुभयो भने लय बस्नेछ।',
    'Study may take you far from home or leave you working alone. Cut down distractions and keep regular hours, and you will find your rhythm.',
  ],
];

/** By Jupiter's house. */
export const MARRIAGE: Twelve<Line> = [
  [
    'विवाहको कुरा चल्न सक्छ, तर आफू तयार भएपछि मात्र निर्णय गर्नु राम्रो। विवाहितले आफ्ना बदलिँदा योजनाबारे जीवनसाथीसँग सुरुदेखि नै सल्लाह गर्नुहोला।',
    'There may be talk of marriage, but decide only when you feel ready. If you are married, bring your spouse into your changing plans from the start.',
  ],
  [
    'परिवारमा नयाँ सदस्य थपिने वा मङ्गल कार्य हुने योग छ। अविवाहितका लागि आफन्तमार्फत राम्रो प्रस्ताव आउन सक्छ, र दाम्पत्य जीवनमा मिठास बढ्नेछ।',
    'The family may welcome a new member or hold a happy ceremony. A good proposal could come through relatives, and married life should grow sweeter.',
  ],
  [
    'सम्बन्धका कुरा बिस्तारै अघि बढ्ने हुँदा हतार नगर्नुहोला। सँगै गरेको छोटो यात्रा र खुला कुराकानीले दम्पतीबीचका सानातिना असमझदारी हटाउन सघाउनेछ।',
    'Matters of the heart move slowly, so do not force them. For couples, a short trip and frank conversation will clear up small misunderstandings.',
  ],
  [
    'विवाह र दाम्पत्यका विषयमा नातागोताको चासो अलि बढी हुन सक्छ। सबैको कुरा आदरसाथ सुन्नुहोला, तर निर्णय भने दुई जना मिलेर नै गर्नुहोला।',
    'Relatives may take rather too much interest in your married life or prospects. Hear them all with respect, but let the two of you decide.',
  ],
  [
    'प्रेम सम्बन्ध गाढा हुने र त्यसले परिवारको स्वीकृति पाउने सम्भावना छ। विवाहितका लागि सन्तानपक्षबाट खुसी मिल्ने र घरमा उत्सवको माहोल बन्ने योग छ।',
    'Love may deepen and win the family’s approval. For the married, there are signs of joy through children and of celebration in the house.',
  ],
  [
    'दैनिक कामको चापले सम्बन्धका लागि समय कम हुन सक्छ। घरधन्दा बाँडेर गर्नुहोला र सानो ठाकठुकलाई भोलिपल्टसम्म लम्बिन नदिने बानी बसाल्नुहोला।',
    'The press of daily work may leave little time for each other. Divide the chores, and make it a rule that no small quarrel lasts until morning.',
  ],
  [
    'विवाहका लागि परम्पराले सबैभन्दा शुभ मानेका गोचरमध्ये यो एक हो। उपयुक्त जीवनसाथी भेटिन सक्छ, र विवाहितहरूबीच समझदारी अझ बलियो हुने योग छ।',
    'Tradition counts this among the best of all transits for marriage. The single may meet a suitable match, and couples can reach a firmer understanding.',
  ],
  [
    'विवाहको कुरा टुङ्गिन समय लाग्न सक्छ, त्यसलाई अपशकुन नठान्नुहोला। दम्पतीले एकअर्कासँग कुरा नलुकाए र दुवैतिरका परिवारलाई समान आदर दिए सम्बन्ध बलियो रहनेछ।',
    'Marriage talks may take time to conclude, which is no bad omen. Couples who keep no secrets and honour both families alike will stay strong.',
  ],
  [
    'मान्यजनको आशीर्वादमा विवाह वा अरू शुभकार्य सम्पन्न हुने योग छ। विचार र संस्कार मिल्ने मानिससँग भेट हुन सक्छ, दम्पतीलाई सँगै तीर्थ जाने अवसर जुर्न सक्छ।',
    'A wedding or other ceremony may take place with the elders’ blessing. You could meet someone of like values, and couples may make a pilgrimage together.',
  ],
  [
    'पेसाको व्यस्तताले निजी जीवन ओझेलमा पर्न सक्छ। जीवनसाथी र परिवारका लागि छुट्याएको समयलाई कार्यालयको बैठकजत्तिकै महत्त्व दिनुभयो भने गुनासो आउने छैन।',
    'A busy career may overshadow private life. Treat time promised to your partner and family as seriously as any meeting, and there will be no complaints.',
  ],
  [
    'मित्रता प्रेममा र प्रेम विवाहमा बदलिन सक्ने वर्ष हो। दम्पतीले सँगै देखेको कुनै सपना पूरा हुने र घरमा निम्ता तथा जमघट बाक्लिने सङ्केत छ।',
    'Friendship may ripen into love this year, and love into marriage. Couples could see a common dream come true, amid many invitations and gatherings.',
  ],
  [
    'काम वा पढाइका कारण प्रियजनसँग केही समय टाढा बस्नुपर्ने हुन सक्छ। नियमित कुराकानी र सानातिना सम्झनाले दूरीलाई मनसम्म आइपुग्न दिने छैनन्।',
    'Work or study may keep you apart from a loved one for a while. Regular calls and small remembrances will keep the distance from reaching the heart.',
  ],
];
