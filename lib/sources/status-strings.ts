import { defineStrings } from '@/lib/i18n/strings';

export const statusStrings = defineStrings({
  en: {
    committee: 'Nepal Panchanga Nirnayak Bikas Samiti',
    certified: (authority: string, reference: string) => `Certified by ${authority} (ref. ${reference})`,
    checked: 'Follows the Panchanga committee’s method; checked against published patros',
    calculated: 'Calculated by the Panchanga committee’s method',
    provisional: 'Provisional: this year’s patro is not published yet',
    months: {
      disputed: 'Sources differ on this year’s month lengths, so a date may be a day off.',
      provisional: 'This year’s month lengths are provisional, so a date may move by a day.',
    },
  },
  ne: {
    committee: 'नेपाल पञ्चाङ्ग निर्णायक विकास समिति',
    certified: (authority, reference) => `${authority}द्वारा प्रमाणित (च.नं. ${reference})`,
    checked: 'पञ्चाङ्ग समितिको विधिअनुसार; प्रकाशित पात्रोसँग भिडाइएको',
    calculated: 'पञ्चाङ्ग समितिको विधिअनुसार गणना गरिएको',
    provisional: 'अनुमानित: यो सालको पात्रो प्रकाशित भइसकेको छैन',
    months: {
      disputed: 'यो सालका महिना कति दिनका थिए भन्नेमा स्रोतहरू बाझिन्छन्, त्यसैले मिति एक दिन फरक पर्न सक्छ।',
      provisional: 'यो सालका महिनाका दिन अनुमानित हुन्, त्यसैले मिति एक दिन सर्न सक्छ।',
    },
  },
});
