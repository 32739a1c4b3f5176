import type { Line, Twelve } from './types';

/** By Jupiter's house. */
export const STUDY: Twelve<Line> = [
  [
    'नयाँ विषय सिक्ने रुचि बढ्नेछ, तर कुन बाटो रोज्ने भन्नेमा अलमल हुन सक्छ। एउटा लक्ष्य तोकेर त्यसमै लाग्ने विद्यार्थीले राम्रो नतिजा ल्याउन सक्नेछन्।',
    'The appetite for new subjects grows, though choosing among them may be hard. Students who fix on one aim and keep to it can do well.',
  ],
  [
    'स्मरणशक्ति र अभिव्यक्ति दुवै राम्रो रहने हुँदा भाषा, लेखा र मौखिक परीक्षामा सफलताको योग छ। पढाइका लागि परिवारबाट चाहिएको साथ पनि पाइन सक्छ।',
    'Memory and expression are both strong, which favours languages, accounts and oral examinations. The family is likely to give your studies the support they need.',
  ],
  [
    'पढाइमा मन टिकाउन अलि बढी प्रयास गर्नुपर्ने देखिन्छ। परीक्षाको मुखमा रातभर पढ्नुभन्दा दिनहुँ थोरै लेखेर अभ्यास गर्ने बानीले धेरै फाइदा दिनेछ।',
    'It may take extra effort to keep your mind on your books. A little written practice every day will do more than long nights before the examination.',
  ],
  [
    'घरको व्यस्तताले पढाइमा बेलाबेला बाधा पुर्‍याउन सक्छ। पुस्तकालय वा कुनै शान्त कुनामा नियमित बस्ने समय मिलाउनुभयो भने नतिजा बिग्रिनेछैन।',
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
    'काम र पढाइ सँगै धान्नुपर्दा समयको अभाव खट्किन सक्छ। पेसासँग सीधै जोडिने छोटा तालिम र व्यावहारिक सीपलाई प्राथमिकता दिनु राम्रो हुनेछ।',
    'Time may run short if you must carry work and study together. Put first the short courses and practical skills that bear directly on your trade.',
  ],
  [
    'परीक्षामा राम्रो नतिजा र मिहिनेतको कदर हुने सङ्केत छ। अग्रज विद्यार्थी र साथीहरूबाट उपयोगी जानकारी पाइन सक्ने हुँदा सम्पर्क बाक्लो राख्नुहोला।',
    'The signs point to good results and recognition for hard work. Seniors and classmates may pass on useful news, so stay in close touch with them.',
  ],
  [
    'पढाइका लागि घरबाट टाढा जानुपर्ने वा एक्लै मिहिनेत गर्नुपर्ने हुन सक्छ। ध्यान बिथोल्ने कुरा घटाएर सुत्ने र उठ्ने समय मिलाउनुभयो भने लय बस्नेछ।',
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
    'परिवारमा नयाँ सदस्य थपिने वा मङ्गल कार्य हुने योग छ। अविवाहितका लागि आफन्तमार्फत राम्रो प्रस्ताव आउन सक्छ र दाम्पत्य जीवनमा मिठास बढ्नेछ।',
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
    'प्रेम सम्बन्ध गाढा हुने र त्यसले परिवारको स्वीकृति पाउने सम्भावना छ। विवाहितका लागि सन्तानपक्षबाट खुसी पाइने र घरमा उत्सवको वातावरण बन्ने योग छ।',
    'Love may deepen and win the family’s approval. For the married, there are signs of joy through children and of celebration in the house.',
  ],
  [
    'दैनिक कामको चापले सम्बन्धका लागि समय कम हुन सक्छ। घरधन्दा बाँडेर गर्नुहोला र सानो ठाकठुकलाई भोलिपल्टसम्म लम्बिन नदिने बानी बसाल्नुहोला।',
    'The press of daily work may leave little time for each other. Divide the chores, and make it a rule that no small quarrel lasts until morning.',
  ],
  [
    'विवाहका लागि परम्पराले सबैभन्दा शुभ मानेका गोचरमध्ये यो एक हो। उपयुक्त जीवनसाथी भेटिन सक्छ र विवाहितहरूबीच समझदारी अझ बलियो हुने योग छ।',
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
    'पेसाको व्यस्तताले निजी जीवन ओझेलमा पर्न सक्छ। जीवनसाथी र परिवारका लागि छुट्याएको समयलाई कार्यालयको बैठकजत्तिकै महत्त्व दिनुभयो भने गुनासो आउनेछैन।',
    'A busy career may overshadow private life. Treat time promised to your partner and family as seriously as any meeting, and there will be no complaints.',
  ],
  [
    'मित्रता प्रेममा र प्रेम विवाहमा बदलिन सक्ने वर्ष हो। दम्पतीले सँगै देखेको कुनै सपना पूरा हुने र घरमा निम्ता तथा जमघट बाक्लिने सङ्केत छ।',
    'Friendship may ripen into love this year, and love into marriage. Couples could see a common dream come true, amid many invitations and gatherings.',
  ],
  [
    'काम वा पढाइका कारण प्रियजनसँग केही समय टाढा बस्नुपर्ने हुन सक्छ। नियमित कुराकानी र सानातिना कोसेलीले दूरीलाई मनसम्म आइपुग्न दिनेछैनन्।',
    'Work or study may keep you apart from a loved one for a while. Regular calls and small remembrances will keep the distance from reaching the heart.',
  ],
];

/** By Saturn's house. */
export const WELLBEING: Twelve<Line> = [
  [
    'जिम्मेवारी थपिँदै जाँदा थकान पहिलेभन्दा चाँडै महसुस हुन सक्छ। काम जति नै भए पनि सुत्ने र उठ्ने समय नबिगार्नुहोला, अनि हप्तामा एक दिन आफ्नै लागि छुट्याउने बानी बसाल्न प्रयास गर्नुहोला।',
    'As duties mount, you may tire sooner than you used to. However much there is to do, keep regular hours, and try to hold one day in the week for yourself.',
  ],
  [
    'घरव्यवहारको चिन्ताले दिनचर्या बेलाबेला खलबलिन सक्छ, तर समग्रमा जाँगर ठिक्कको रहनेछ। हतारहतार एक्लै खानुभन्दा परिवारसँग बसेर गफ गर्दै खाने समय मिलाउनुभयो भने तन र मन दुवै हलुका रहनेछन्।',
    'Household cares may upset your routine at times, though your energy should be fair on the whole. Unhurried meals in the family’s company will do good to both body and mind.',
  ],
  [
    'शरीरमा स्फूर्ति र मनमा दृढता रहने हुँदा यो वर्ष सक्रिय भएर बिताउन सकिने देखिन्छ। बिहानको हिँडाइ, खेलकुद वा पदयात्राजस्ता थाती रहेका रहर फेरि थाल्नुभयो भने ती बानी लामो समयसम्म टिक्न सक्छन्।',
    'With vigour in the body and resolve in the mind, this can be an active year. If you return to morning walks, a sport or the hills, the habit is likely to last.',
  ],
  [
    'शरीरभन्दा मन बढी थाक्न सक्ने वर्ष हो, विशेष गरी घरका कुराले पिरोलेका बेला। मनको भारी एक्लै नबोक्नुहोला र बगैंचा, सङ्गीत वा भजनजस्ता आफूलाई शान्ति दिने कुराका लागि समय निकाल्नुहोला।',
    'The mind may tire more than the body this year, above all when home affairs weigh on it. Do not carry them alone, and make time for a garden, music or whatever gives you peace.',
  ],
  [
    'भोलिको धेरै चिन्ता गर्ने बानीले आजको जाँगर घटाउन सक्छ। सबै कुरा आफ्नै हातमा हुँदैन भन्ने स्वीकार्नुहोला, अनि केटाकेटीसँग खेल्ने, हाँस्ने र कुनै प्रयोजनबिनै रमाउने समयलाई पनि दिनचर्यामा ठाउँ दिनुहोला।',
    'Fretting over tomorrow can drain the strength you need today. Accept that not everything is in your hands, and leave room in the day for play, laughter and doing things for their own sake.',
  ],
  [
    'सहनशक्ति राम्रो रहने र थकानबाट छिट्टै तङ्ग्रिन सकिने सङ्केत छ। अनुशासनमा बस्न अरू बेलाभन्दा सजिलो लाग्ने हुँदा धेरै पहिलेदेखि छोड्न खोजेको कुनै बानी छ भने यही वर्ष त्यसको सङ्कल्प गर्नुहोला।',
    'The signs are for good stamina and a quick return from fatigue. Discipline comes more easily than usual, so this is the year to part with a habit you have long meant to drop.',
  ],
  [
    'अरूको हेरचाह र कामको आउजाउमै दिन बित्दा आफ्नो ख्याल गर्न बिर्सन सकिन्छ। जीवनसाथी वा नजिकको साथीसँग मिलेर हिँड्ने र आराम गर्ने समय तय गर्नुभयो भने त्यसले दुवै जनाको भलो गर्नेछ।',
    'Between caring for others and travelling for work, it is easy to forget yourself. Agree on times for walking and resting with a partner or close friend, and you will both be the better for it.',
  ],
  [
    'जाँगर कहिले धेरै र कहिले थोरै हुन सक्ने हुँदा शरीरलाई क्षमताभन्दा बढी नपेल्नुहोला। यात्रा र जोखिमका काममा हतार नगर्नु, अनि व्यस्त समयपछि केही दिन राम्ररी सुस्ताउनु यस वर्षका लागि बुद्धिमानी हुनेछ।',
    'Your energy may come and go, so do not push yourself past your strength. It will be wise to take journeys and risky jobs slowly, and to rest properly after each busy spell.',
  ],
  [
    'स्वास्थ्य सामान्य रहने देखिए पनि लामो यात्रा र बदलिँदो दिनचर्याले थकाउन सक्छ। प्रकृतिको नजिक वा कुनै शान्त देवस्थलमा बिताएको समयले मनलाई नयाँ बल दिने हुँदा बेलाबेला त्यस्तो अवसर मिलाउनुहोला।',
    'Health looks steady, though long journeys and changing routines can be tiring. Time spent close to nature or at a quiet shrine will renew you, so arrange it now and then.',
  ],
  [
    'कामको धुनमा आराम र मनोरञ्जन पछि पर्न सक्छन् र त्यसको असर मिजासमा देखिन सक्छ। पाएको बिदा साँचेर मात्र नराख्नुहोला, अनि साँझ घर फर्केपछि कार्यालयका सन्देशबाट केही बेर टाढा रहने प्रयास गर्नुहोला।',
    'Rest and recreation may lose out to work, and your temper could show it. Take your leave instead of only saving it, and try to stay away from office messages in the evening.',
  ],
  [
    'काम बन्दै जाँदा मन ढुक्क हुने र त्यसैले शरीर पनि फुर्तिलो रहने योग छ। निम्ता र जमघट बाक्लिन सक्ने हुँदा रमाइलो गर्नुहोला, तर लगातार अबेरसम्म बस्ने बानी भने लाग्न नदिनुहोला।',
    'As things go well the mind relaxes, and the body should feel the benefit. Enjoy the many invitations that are likely to come, but do not let late nights become the rule.',
  ],
  [
    'दौडधुप र मनमा खेलिरहने कुराले निद्रा पातलो बनाउन सक्छ। साँझलाई सकेसम्म शान्त राख्नुहोला र एक्लो महसुस हुँदा चुपचाप सहनुको सट्टा आफ्ना मानिसलाई सम्झेर कुरा गर्ने बानी बसाल्नुहोला।',
    'Much running about and a busy mind may make for light sleep. Keep your evenings as quiet as you can, and when you feel alone, call your own people instead of bearing it in silence.',
  ],
];
