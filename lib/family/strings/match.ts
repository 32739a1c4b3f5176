import { defineStrings } from '@/lib/i18n/strings';

export const matchStrings = defineStrings({
  en: {
    title: 'Guna milan',
    summary: 'The eight kootas, from two births or two names',
    groom: 'Groom',
    bride: 'Bride',
    weddingDates: 'Wedding dates for the two',
    choose: 'Choose the two. A rashi or a nwaran name is enough, and no one is saved.',
    mixed:
      'A birth is matched with a birth, and a name with a name. Give both nwaran names, or both births or rashis.',
    by: { birth: 'Matched by birth', name: 'Matched by nwaran name' },
    outOf: (points: string, most: string) => `${points} of ${most}`,
    inDoubt: 'The nakshatra or rashi is not certain, so this is a range.',
    differ: 'Almanacs differ on the total',
    notes: {
      differ:
        'Almanacs and programs grade vashya, yoni and gana in their own ways, so your jyotishi’s total may differ by a few points. Ours follows the rules of Nepal’s almanacs, but has not been checked against a printed table.',
      scale:
        'Nepal’s almanacs read under 18 as unsuited, up to 20 as middling, up to 30 as good and more as excellent. That is tradition’s count, and no advice for or against a marriage.',
    },
    rows: 'The eight kootas',
    kootas: {
      varna: 'Varna',
      vashya: 'Vashya',
      tara: 'Tara',
      yoni: 'Yoni',
      maitri: 'Graha maitri',
      gana: 'Gana',
      bhakuta: 'Bhakuta',
      nadi: 'Nadi',
    },
    eased: {
      bhakuta: 'Eased, as the lords are the same or friends',
      nadi: 'Eased, as the nakshatras or padas differ',
    },
    bothMangalik: 'Both are Mangalik, which cancels it.',
  },
  ne: {
    title: 'गुण मिलान',
    summary: 'जन्म वा नामबाट अष्टकूट मिलान',
    groom: 'वर',
    bride: 'वधू',
    weddingDates: 'दुवैलाई जुर्ने विवाहका साइत',
    choose: 'वर र वधू छान्नुहोस्। राशि वा न्वारनको नाम भए पुग्छ, विवरण सुरक्षित गर्नु पर्दैन।',
    mixed: 'जन्मसँग जन्म र नामसँग नाम मात्र मिलाइन्छ। दुवैको न्वारनको नाम, नभए दुवैको जन्म वा राशि राख्नुहोस्।',
    by: { birth: 'जन्मअनुसार मिलान', name: 'न्वारनको नामअनुसार मिलान' },
    outOf: (points, most) => `${most} मा ${points}`,
    inDoubt: 'नक्षत्र वा राशि यकिन नभएकाले घटी र बढी दुवै देखाइएको छ।',
    differ: 'पञ्चाङ्गअनुसार कुल गुण फरक पर्छ',
    notes: {
      differ:
        'वश्य, योनि र गणको अङ्क पञ्चाङ्ग र सफ्टवेयरपिच्छे फरक हुने भएकाले तपाईंका ज्योतिषीको जोड केही गुणले फरक पर्न सक्छ। यहाँ नेपाली पञ्चाङ्गका नियम लिइएका छन्, तर छापिएको तालिकासँग भिडाइएको छैन।',
      scale:
        'नेपाली पञ्चाङ्गले १८ भन्दा कमलाई नमिलेको, २० सम्मलाई मध्यम, ३० सम्मलाई राम्रो र त्यसभन्दा बढीलाई उत्तम मान्छन्। यो परम्पराको गणना हो, विवाह गर्ने वा नगर्ने सल्लाह होइन।',
    },
    rows: 'अष्टकूट',
    kootas: {
      varna: 'वर्ण',
      vashya: 'वश्य',
      tara: 'तारा',
      yoni: 'योनि',
      maitri: 'ग्रहमैत्री',
      gana: 'गण',
      bhakuta: 'भकूट',
      nadi: 'नाडी',
    },
    eased: {
      bhakuta: 'राशिस्वामी एउटै वा मित्र भएकाले परिहार छ',
      nadi: 'नक्षत्र वा चरण फरक भएकाले परिहार छ',
    },
    bothMangalik: 'दुवै माङ्गलिक भएकाले यो काटिन्छ।',
  },
});
