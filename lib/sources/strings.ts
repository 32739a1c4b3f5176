import { defineStrings } from '@/lib/i18n/strings';

export const sourcesStrings = defineStrings({
  en: {
    title: 'Sources',
    approval: 'The committee’s approval',
    noApproval:
      'In Nepal, patros are approved by the Nepal Panchanga Nirnayak Bikas Samiti. This calendar follows its method but holds no approval from it. A year is called certified only when its approval is on record here.',
    someApproval: 'These years have an approval on record. The others do not.',
    passages: {
      method: {
        heading: 'How it is calculated',
        text: 'Tithi, nakshatra, yoga and karana follow the Surya Siddhanta, as Nepal’s approved patros do. A day takes the tithi that holds at sunrise in Kathmandu. Dates are converted by a table of month lengths, never by a formula.',
      },
      difference: {
        heading: 'Why a website may show another tithi',
        text: 'Some websites and Indian almanacs use modern astronomy. Their tithis can end hours apart from those in a Nepali patro, and on about one day in ten they name another tithi. Nepal’s festivals follow the patro.',
      },
      checks: {
        heading: 'What it was checked against',
        text: 'We compared over 2,000 days with the figures that Nepali patros have published online; we saw no printed copy. The tithi agreed on all but two, when it ended within a minute of sunrise. For a wedding or a shraddha that hangs on a few minutes, ask your priest.',
      },
    },
    months: 'Month lengths',
    panchanga: 'Panchanga',
    method: 'Method',
    statuses: {
      published: 'Published',
      disputed: 'Sources differ',
      provisional: 'Provisional, not yet published',
      checked: 'Checked against published patros',
      calculated: 'Calculated',
      'surya-siddhanta': 'Surya Siddhanta',
      modern: 'Modern astronomy',
    },
  },
  ne: {
    title: 'स्रोत',
    approval: 'समितिको स्वीकृति',
    noApproval:
      'नेपालमा पात्रोलाई नेपाल पञ्चाङ्ग निर्णायक विकास समितिले स्वीकृति दिन्छ। यो पात्रो सोही समितिको विधिअनुसार बनेको हो, तर यसले स्वीकृति लिएको छैन। स्वीकृतिको अभिलेख भएको साललाई मात्र यहाँ प्रमाणित भनिन्छ।',
    someApproval: 'यी सालको स्वीकृतिको अभिलेख छ, अरू सालको छैन।',
    passages: {
      method: {
        heading: 'गणना कसरी हुन्छ',
        text: 'नेपालका स्वीकृत पात्रोमा जस्तै तिथि, नक्षत्र, योग र करण सूर्यसिद्धान्तअनुसार निकालिएका छन्। काठमाडौंमा सूर्योदय हुँदा जुन तिथि हुन्छ, त्यही त्यस दिनको तिथि मानिन्छ। मिति रूपान्तरण सूत्रबाट होइन, महिनाका दिनको तालिकाबाट हुन्छ।',
      },
      difference: {
        heading: 'कुनै वेबसाइटमा तिथि किन फरक देखिन्छ',
        text: 'केही वेबसाइट र भारतीय पञ्चाङ्गले दृक् गणित (आधुनिक खगोलशास्त्र) प्रयोग गर्छन्। तिनमा तिथि सकिने समय नेपाली पात्रोभन्दा घण्टौं फरक पर्न सक्छ र करिब दस दिनमा एक दिन तिथि नै फरक हुन्छ। नेपालका चाडपर्व भने पात्रोअनुसारै मनाइन्छन्।',
      },
      checks: {
        heading: 'केसँग भिडाइएको छ',
        text: 'नेपाली पात्रोहरूले अनलाइन प्रकाशित गरेका २,००० भन्दा बढी दिनको पञ्चाङ्गसँग हामीले भिडायौं; छापिएको पात्रो भने हेरेका छैनौं। दुई दिनबाहेक सबैमा तिथि मिल्यो; ती दुई दिन तिथि सूर्योदयको एक मिनेटभित्रै सकिएको थियो। केही मिनेटकै अन्तरले विवाह वा श्राद्धको दिन फरक पर्ने भए पुरोहितसँग सोध्नुहोस्।',
      },
    },
    months: 'महिनाका दिन',
    panchanga: 'पञ्चाङ्ग',
    method: 'विधि',
    statuses: {
      published: 'प्रकाशित',
      disputed: 'स्रोतहरू बाझिएका',
      provisional: 'अनुमानित, प्रकाशित हुन बाँकी',
      checked: 'प्रकाशित पात्रोसँग भिडाइएको',
      calculated: 'गणना गरिएको',
      'surya-siddhanta': 'सूर्यसिद्धान्त',
      modern: 'दृक् गणित',
    },
  },
});
