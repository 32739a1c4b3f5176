import { defineStrings } from '@/lib/i18n/strings';

export const shraddhaStrings = defineStrings({
  en: {
    fromDeath: 'This is the date of death',
    fromDeathHint: 'The first shraddha, the barakhi, comes a year later',
    sorha: 'Also in Sorha Shraddha',
    sorhaHint:
      'On the day that has the tithi in the afternoon. Many keep one for all, on the father’s tithi.',
    exceptions: {
      purnima: 'For a death on Purnima it is kept on Aunsi. Some keep Dwadashi.',
      chaturdashi:
        'For a death on Chaturdashi it is kept on Aunsi. Some keep Dwadashi, and Chaturdashi itself after an accident or violence.',
      annual:
        'The annual shraddha falls within Sorha, so Sorha takes another tithi. Your priest may choose a different one.',
    },
    firstSorha: 'Before the barakhi too',
    firstSorhaHint: 'Most wait a year. The Dharmasindhu bars it in one place and allows it in another.',
    adhikBarakhi:
      'The month of the death is doubled, so the Dharmasindhu puts the barakhi in the adhik month. If your priest waits for the regular month, move it below.',
  },
  ne: {
    fromDeath: 'यो निधन भएकै मिति हो',
    fromDeathHint: 'पहिलो वार्षिक श्राद्ध (बरखी) एक वर्षपछि पर्छ',
    sorha: 'सोह्र श्राद्धमा पनि',
    sorhaHint: 'अपराह्णमा तिथि पर्ने दिन। धेरैले बुबाको तिथिमा सबै पितृको एकै पटक गर्छन्।',
    exceptions: {
      purnima: 'पूर्णिमामा निधन भएको भए औंसीमा गरिन्छ। कतिले द्वादशीमा गर्छन्।',
      chaturdashi:
        'चतुर्दशीमा निधन भएको भए औंसीमा गरिन्छ। कतिले द्वादशीमा गर्छन्; दुर्घटना वा हिंसाबाट निधन भएमा चतुर्दशीमै गरिन्छ।',
      annual:
        'वार्षिक श्राद्ध पितृपक्षभित्रै पर्ने भएकाले सोह्र श्राद्ध अर्को तिथिमा राखिएको छ। पुरोहितले अर्कै तिथि पनि बताउन सक्नुहुन्छ।',
    },
    firstSorha: 'बरखीअघि पनि गर्ने',
    firstSorhaHint: 'प्रायः बरखीपछि मात्र गरिन्छ। धर्मसिन्धुले एक ठाउँमा निषेध र अर्को ठाउँमा ऐच्छिक भनेको छ।',
    adhikBarakhi:
      'निधन भएको महिना दोहोरिने भएकाले धर्मसिन्धुअनुसार बरखी अधिकमासमै पर्छ। पुरोहितले शुद्ध महिनामा गर्न भन्नुभएमा तल मिति सार्नुहोस्।',
  },
});
