import type { Line, Twelve } from './types';

/** By Saturn's house. */
export const CAREER: Twelve<Line> = [
  [
    'काममा प्रगति ढिलो देखिए पनि तपाईंको अनुभव र विश्वसनीयता बढ्दै जानेछ। जागिर वा पेसा फेर्ने विचार छ भने अर्को ठाउँ पक्का भएपछि मात्र पाइला चाल्नुहोला।',
    'Progress may look slow, yet your experience and your name for reliability are growing. If you mean to change jobs, move only when the next place is certain.',
  ],
  [
    'काममा स्थिरता रहे पनि पारिश्रमिक सोचेजति नबढ्न सक्छ। पारिवारिक व्यवसायमा हुनेले कसको जिम्मेवारी के हो भन्ने स्पष्ट पारे वर्ष धेरै सहज हुनेछ।',
    'Work should be stable, though pay may rise less than you hope. In a family business, the year will go far better once everyone’s part is made clear.',
  ],
  [
    'आफ्नै पहलमा थालेका कामले गति लिने र बढुवाको बाटो खुल्ने योग छ। सहकर्मी र सहयोगीको साथ पाइन सक्ने हुँदा ठूलो जिम्मेवारी लिन नडराउनुहोला।',
    'Projects of your own making can gather speed, and a path to promotion may open. Colleagues are likely to back you, so do not shrink from a larger role.',
  ],
  [
    'सरुवा वा कार्यस्थल परिवर्तनको कुरा चल्न सक्छ। घरको चिन्ताले काममा असर नपरोस् भन्नेमा सचेत रहनुभयो भने आफ्नो स्थान बलियो राख्न सकिनेछ।',
    'There may be talk of a transfer or a new workplace. If you keep domestic worries from spilling into your work, your position should hold firm.',
  ],
  [
    'तपाईंका नयाँ विचारले तुरुन्तै स्वीकृति नपाउन सक्छन्। तिनलाई सानो स्तरमा गरेर देखाउनुहोला र फुर्सदको समय पेसागत योग्यता बढाउन लगाउनुहोला।',
    'Your new ideas may not be accepted at once. Prove them on a small scale first, and use slack periods to add to your qualifications.',
  ],
  [
    'जागिरको खोजी, खुला प्रतिस्पर्धा र सेवा क्षेत्रका काममा सफलताको योग छ। अरूले नसकेको समस्या सुल्झाएर तपाईंले कार्यालयमा आफ्नो छुट्टै ठाउँ बनाउन सक्नुहुनेछ।',
    'The year favours job seekers, open competition and work in the services. By solving what others could not, you can earn a place of your own.',
  ],
  [
    'साझेदारी र ग्राहकसँगको काममा धैर्य चाहिने वर्ष हो। सर्तहरू लिखित राख्नुहोला, अनि कामकै सिलसिलामा बारम्बार बाहिर जानुपरे त्यसलाई अनुभव बटुल्ने मौका ठान्नुहोला।',
    'Dealings with partners and clients will need patience. Keep terms in writing, and if work often takes you away, treat it as experience gained.',
  ],
  [
    'कार्यक्षेत्रमा संरचना वा नेतृत्व फेरिँदा केही अनिश्चितता आउन सक्छ। नियम र प्रक्रिया नछोडी काम गर्नुहोला, आवेशमा आएर राजीनामा दिने बेला यो होइन।',
    'A change of structure or leadership may bring some uncertainty at work. Keep to the rules and procedures, for this is no year to resign in anger.',
  ],
  [
    'अवसर आउन समय लाग्न सक्छ, तर गरेको मिहिनेत खेर जानेछैन। आफ्नो क्षेत्रका अनुभवी व्यक्तिलाई मार्गदर्शक बनाउनुभयो भने आउने वर्षहरूको जग बलियो हुनेछ।',
    'Openings may be slow to come, but your effort will not be lost. Find a mentor in your field and you will lay good ground for the years ahead.',
  ],
  [
    'कामको चाप र माथिल्लो तहको निगरानी दुवै बढ्न सक्छन्। जस पाउन ढिलो भए पनि समयमै र इमानदारीसाथ सकेको कामले पछि ठूलो अवसर जुराउनेछ।',
    'Both your workload and the attention of superiors may grow. Credit can lag behind, but work finished honestly and on time will open a larger door later.',
  ],
  [
    'बढुवा, सम्मान वा व्यवसाय विस्तारका लागि वर्ष अनुकूल देखिन्छ। पहिलेका वर्षमा गरेको दुःखको मूल्य पाइन सक्ने हुँदा आफ्नो योगदानबारे खुलेर कुरा राख्नुहोला।',
    'The year looks kind to promotion, recognition and the growth of a business. Earlier hardships may now be repaid, so speak up about what you have contributed.',
  ],
  [
    'पर्दापछाडि रहेर वा घरबाट टाढा बसेर काम गर्नुपर्ने हुन सक्छ। तत्कालको वाहवाही नखोजी सीप तिखार्दै जानुहोला, अहिलेको तयारी पछि काम लाग्नेछ।',
    'You may have to work behind the scenes or far from home. Sharpen your craft without looking for applause, as this preparation will be needed later.',
  ],
];

/** By Jupiter's house. */
export const MEANS: Twelve<Line> = [
  [
    'आम्दानी चलिरहे पनि आफ्नै आवश्यकता र ठाउँसराइमा खर्च बढ्न सक्छ। महिनैपिच्छे हिसाब हेर्ने बानी बसाल्नुभयो भने वर्षको अन्त्यमा पछुताउनुपर्नेछैन।',
    'Income should continue, but personal needs or a move may cost more than usual. Go over the accounts each month and the year’s end will hold no regrets.',
  ],
  [
    'आम्दानी बढ्ने र केही जोहो गर्न सकिने योग छ। परिवारको साथले पुरानो आर्थिक बोझ हलुका हुन सक्छ र घरमा चाहिएका सरसामान जुटाउन पनि सजिलो पर्नेछ।',
    'Earnings are likely to rise, with something left to put by. With the family’s help an old burden may lighten, and household needs will be easier to meet.',
  ],
  [
    'कमाइ मिहिनेतकै अनुपातमा हुनेछ, सजिलो लाभको आशा नगर्नु बेस। दाजुभाइ र साथीसँगको लेनदेनमा हिसाब स्पष्ट राख्दा पैसा र सम्बन्ध दुवै जोगिनेछन्।',
    'You will earn in proportion to your effort, with few easy gains. Clear accounts with siblings and friends will protect both the money and the friendship.',
  ],
  [
    'घर, सवारी वा परिवारका आवश्यकतामा सोचेभन्दा बढी रकम जान सक्छ। ठूलो खर्च गर्नुअघि घरका सबैसँग सल्लाह गर्नुभयो भने पछि कचकच हुनेछैन।',
    'The house, a vehicle or the family’s needs may take more than you expect. Talk any large expense over at home first, and there will be no grumbling afterwards.',
  ],
  [
    'ज्ञान, सीप र सिर्जनाबाट आम्दानीका नयाँ बाटा खुल्न सक्छन्। आर्थिक अवस्था सुध्रिँदै जाँदा सन्तान वा शुभकार्यका लागि गरेको खर्चले सन्तोष दिनेछ।',
    'Knowledge, skill and creative work may open new sources of income. As your position improves, what you spend on children or ceremonies will bring satisfaction.',
  ],
  [
    'नियमित आम्दानी रहे पनि तिर्नुपर्ने रकमले बेलाबेला पिरोल्न सक्छ। भाका नघाउने बानी नबसाल्नुहोला र कसलाई कति दिनुलिनु छ भन्ने टिपेर राख्नुहोला।',
    'Regular income holds, though dues may press from time to time. Keep track of the dates, and write down who owes what to whom.',
  ],
  [
    'व्यापार, ग्राहक र सहकार्यबाट लाभ हुने सङ्केत छ। जीवनसाथी वा साझेदारको योगदानले घरको आर्थिक अवस्था बलियो बन्न सक्ने हुँदा सफलताको जस बाँड्न नबिर्सनुहोला।',
    'Trade, clients and joint work all point to gain. A spouse or partner may do much to strengthen the household, so remember to give them the credit.',
  ],
  [
    'आउनुपर्ने रकम अड्किने र नसोचेको खर्च आइपर्ने हुन सक्छ। पैतृक सम्पत्ति वा साझा हिसाबका कुरा हतार नगरी, कागजपत्र मिलाएर मात्र टुङ्ग्याउनुहोला।',
    'Payments may be held up, and unplanned costs can arise. Settle questions of inheritance or joint accounts slowly, with the papers in order.',
  ],
  [
    'आर्थिक पक्षमा भाग्यले साथ दिने र रोकिएको रकम फुक्ने योग छ। हात खुकुलो हुँदै जाँदा दान, तीर्थ र परोपकारमा खर्च गर्ने इच्छा पनि जाग्नेछ।',
    'Luck leans your way in money matters, and sums long held up may be released. As your hand grows freer, so will the wish to give.',
  ],
  [
    'आम्दानी स्थिर रहे पनि इज्जत धान्ने नाममा खर्च बढ्न सक्छ। भोजभतेर र देखावटमा आफ्नो गच्छेअनुसार चल्नुभयो भने वर्ष ढुक्कले बित्नेछ।',
    'Income stays level, but keeping up appearances can be costly. Hold feasts and display within your means and the year will pass without anxiety.',
  ],
  [
    'आम्दानीका हिसाबले यो बाह्र वर्षे चक्रकै राम्रा वर्षमध्ये एक मानिन्छ। एकभन्दा बढी स्रोतबाट लाभ हुन सक्छ र धेरै पहिलेदेखिको कुनै रहर पूरा हुने सम्भावना छ।',
    'For income, this is counted among the best years of the twelve-year cycle. Gains may come from more than one source, and an old wish could be within reach.',
  ],
  [
    'यात्रा, पढाइ वा शुभकार्यजस्ता राम्रै काममा भए पनि खर्च बढी हुन सक्छ। आउने ठूला खर्चको सूची वर्षको सुरुमै बनाउनुभयो भने पैसाको खाँचो पर्नेछैन।',
    'Spending may run high, if mostly on good things such as travel, study and ceremonies. List the large costs early in the year and you will not be caught short.',
  ],
];

/** By Rahu's house. */
export const ABROAD: Twelve<Line> = [
  [
    'नयाँ ठाउँमा गएर नयाँ जीवन थाल्ने हुटहुटी बढ्न सक्छ। जानुको उद्देश्य स्पष्ट भएपछि मात्र प्रक्रिया थाल्नुहोला, अरू गए भन्दैमा हतारिनुपर्दैन।',
    'The urge to start again somewhere new may grow strong. Begin the process only when your purpose is clear, and not because others have gone.',
  ],
  [
    'विदेश जाने तयारीमा सोचेभन्दा बढी खर्च लाग्न सक्छ। परदेशमा हुनेलाई घरको सम्झनाले सताउन सक्ने हुँदा परिवारसँग नियमित कुराकानी गरिरहनुहोला।',
    'Preparing to go abroad may cost more than you reckoned. Those already away may feel the pull of home, and should talk with the family often.',
  ],
  [
    'छोटो अवधिको भ्रमण, तालिम वा कामका लागि विदेश जाने योग छ। आवेदन र अन्तर्वार्तामा आफैं अग्रसर हुनुभयो भने प्रक्रिया सोचेभन्दा छिटो अघि बढ्न सक्छ।',
    'Short stays abroad, for a visit, training or work, are well starred. Take applications and interviews into your own hands, and things may move faster than expected.',
  ],
  [
    'जाऊँ कि बसूँ भन्ने दोधार वर्षभरि रहन सक्छ। घर छोड्नुपर्ने भए यहाँको जिम्मेवारी कसले सम्हाल्ने भन्ने टुङ्गो लगाएर मात्र निस्कनुहोला।',
    'Whether to go or stay may be the question of the year. If you do leave, first settle who will look after things at home.',
  ],
  [
    'विदेशमा पढ्ने आकर्षक प्रस्तावहरू सुनिन सक्छन्। शिक्षण संस्था र छात्रवृत्तिका सर्त आधिकारिक स्रोतबाट आफैं बुझेर मात्र अघि बढ्नु उचित हुनेछ।',
    'You may hear tempting offers of study overseas. Check the institution and the terms of any scholarship with official sources before going further.',
  ],
  [
    'वैदेशिक रोजगारी र भाषा वा सीप परीक्षामा सफलताको सम्भावना छ। पहिले अड्किएको अनुमति वा कागजपत्रका लागि फेरि प्रयास गर्ने राम्रो समय हो।',
    'Foreign employment, and the language or skill tests that lead to it, look promising. It is a good time to try again for a permit that was once held up.',
  ],
  [
    'जीवनसाथी, साझेदार वा चिनजानमार्फत विदेशको बाटो खुल्ने कुरा चल्न सक्छ। मौखिक आश्वासनमा मात्र भर नपरी सम्झौताका सबै सर्त आफैं पढ्नुहोला।',
    'A way abroad may be suggested through a spouse, partner or acquaintance. Do not rest on spoken assurances, and read every term for yourself.',
  ],
  [
    'भिसा र यात्राका काममा अचानक फेरबदल वा ढिलाइ हुन सक्छ। सधैं वैधानिक बाटो रोज्नुहोला र महत्त्वपूर्ण कागजपत्रको प्रतिलिपि छुट्टै राख्नुहोला।',
    'Visas and travel plans may meet sudden changes or delays. Always take the lawful route, and keep copies of important papers in a separate place.',
  ],
  [
    'लामो यात्रा र फरक संस्कृतिसँग घुलमिल हुने मौका आउन सक्छ, तर प्रक्रिया लम्बिन सक्छ। मिति पक्का नभई यताको काम वा पढाइ नछोड्नुहोला।',
    'A long journey into another culture is possible, though the formalities may drag. Do not give up work or study here until the date is fixed.',
  ],
  [
    'कामकै सिलसिलामा विदेश पुग्ने वा विदेशी संस्थासँग जोडिने योग छ। परदेशमा काम गरिरहेकाले आफ्नो भूमिका बढाउने कुरा उठाउन सक्ने समय हो।',
    'Work itself may take you abroad or link you with a foreign organisation. Those already employed overseas can reasonably ask for a larger role.',
  ],
  [
    'विदेशमा रहेका मित्र र आफन्तबाट सहयोग र अवसर पाइने सङ्केत छ। लामो समयदेखि पर्खिएको निर्णय पक्षमा आउन सक्ने हुँदा तयारी पूरा राख्नुहोला।',
    'Friends and relatives overseas may bring both help and opportunity. A long-awaited decision could go your way, so have everything ready.',
  ],
  [
    'परदेशतिर मन निकै तानिने र लामो बसाइको कुरा चल्ने वर्ष हो। त्यहाँको खर्च, काम र एक्लोपनबारे भोगेकै मानिससँग बुझेर मात्र निर्णय गर्नुहोला।',
    'Foreign places call strongly this year, and there may be talk of a long stay. Before deciding, ask those who have lived it about the cost, the work and the loneliness.',
  ],
];
