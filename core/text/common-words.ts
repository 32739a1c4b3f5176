/** Words of a question, and words that name only a kind of thing. */
const COMMON_WORDS = new Set(
  [
    'a an the of in on at for to and is it when what which how do does this next date dates day year time',
    'festival festivals holiday ceremony ritual rite text method city town district state municipality near',
    'ko ka ki ma ra ho cha chha kahile kaile kun kati kasari garne parcha parchha gate din sal miti barsa',
    'parva parba chad puja pooja vidhi bidhi mantra katha path paath vrat vrata brata barta samagri sait mela',
    'को का की मा र हो छ कहिले कुन कति कसरी गर्ने पर्छ गते दिन साल सालको मिति यो वर्ष',
    'पर्व चाड चाडपर्व बिदा पूजा पुजा विधि बिधि मन्त्र कथा पाठ व्रत ब्रत सामग्री साइत',
    'मेला सहर शहर जिल्ला नगरपालिका महानगरपालिका बजार नेपाल nepal',
  ].flatMap((line) => line.split(' ')),
);

/** Nepali joins these to the word before, in either script. */
const ENDING = /(..)(?:सम्ममा|सम्मको|देखि|सम्म|बाट|लाई|को|का|की|मा|dekhi|samma|ko|ka|ma)$/;

/** "दशैंको" as "दशैं". A name may end so by itself, so try the whole word first. */
export const withoutEnding = (word: string) => word.replace(ENDING, '$1');

/** Whether a plain word says little about which thing is meant, as "puja" in "teej puja". */
export const isCommonWord = (word: string) => COMMON_WORDS.has(word) || COMMON_WORDS.has(withoutEnding(word));
