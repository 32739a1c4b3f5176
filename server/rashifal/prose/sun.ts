import type { Effect, Twelve } from './types';

/** A month's work and standing, by the Sun's house. */
export const SUN: Twelve<Effect> = [
  {
    does: ['कामको चाप बढाउँदै धैर्यको परीक्षा लिन सक्छ', 'adds to your workload and may test your patience'],
    advice: [
      'सबै काम आफैं गर्न नखोजी सहकर्मीलाई पनि विश्वास गर्नुहोला।',
      'Trust colleagues with some of it instead of carrying everything yourself.',
    ],
  },
  {
    does: ['कार्यक्षेत्रमा बोली अलि कडा बनाउन सक्छ', 'can put an edge on your words at work'],
    advice: [
      'तलब वा पारिश्रमिकको कुरा उठाउँदा नरम शैली अपनाउनु राम्रो हुनेछ।',
      'If you raise the matter of pay, do it gently.',
    ],
  },
  {
    does: ['आँट बढाएर रोकिएका काम अघि बढाउनेछ', 'gives you the nerve to restart stalled work'],
    advice: [
      'आवेदन, प्रस्ताव र नयाँ सम्पर्कका लागि आफैं अघि सर्नुहोला।',
      'Make the first move on applications, proposals and introductions.',
    ],
  },
  {
    does: ['घर र कार्यालयबीच तानातान गराउन सक्छ', 'may pull you between home and office'],
    advice: [
      'दुवैतिरका लागि समय पहिल्यै छुट्याए अनावश्यक तनाव कम हुनेछ।',
      'Set hours aside for each, and much of the strain will pass.',
    ],
  },
  {
    does: ['पेसासम्बन्धी निर्णयमा दोधार ल्याउन सक्छ', 'can leave you in two minds about your work'],
    advice: [
      'नयाँ योजना सुनाउनुअघि अनुभवी व्यक्तिसँग एक पटक सरसल्लाह गर्नुहोला।',
      'Try a new plan on someone experienced before you announce it.',
    ],
  },
  {
    does: ['प्रतिस्पर्धामा जित र काममा सफलता दिलाउनेछ', 'helps you outpace rivals and clear obstacles'],
    advice: [
      'लामो समयदेखि पन्छाउँदै आएको कठिन काम थाल्ने बेला यही हो।',
      'Now is the time for the hard job you keep putting off.',
    ],
  },
  {
    does: ['साझेदार र ग्राहकसँग मतभेद ल्याउन सक्छ', 'may bring differences with partners and clients'],
    advice: [
      'कसले के गर्ने भन्ने कुरा सुरुमै लेखेर टुङ्ग्याउनु बेस हुनेछ।',
      'Agree at the outset, in writing, on who does what.',
    ],
  },
  {
    does: ['सरकारी र कार्यालयका काममा ढिलाइ गराउन सक्छ', 'can slow official business'],
    advice: [
      'कागजपत्र दुरुस्त राख्नुहोला र माथिल्लो तहसँग विवादमा नपर्नुहोला।',
      'Keep your papers in order and avoid contests with those above you.',
    ],
  },
  {
    does: ['मिहिनेतको फल अलि ढिलो दिन सक्छ', 'may keep you waiting for the fruits of your work'],
    advice: [
      'गुरु वा अग्रजसँग विचार नमिले पनि आदर कायम राख्नुहोला।',
      'Stay courteous with mentors, even where you disagree.',
    ],
  },
  {
    does: ['पद र प्रतिष्ठा बढ्ने योग बनाउनेछ', 'favours a rise in your rank and your standing'],
    advice: [
      'नयाँ जिम्मेवारीको प्रस्ताव आए आत्मविश्वासका साथ विचार गर्नुहोला।',
      'If more responsibility is offered, consider it with confidence.',
    ],
  },
  {
    does: ['परिश्रमको फल र ठूलाबडाको साथ दिलाउनेछ', 'brings rewards and the goodwill of seniors'],
    advice: [
      'पुराना चिनजानसँग सम्पर्क बढाउनुहोला, अवसर त्यतैबाट आउन सक्छ।',
      'Renew old contacts, since an opening may come through them.',
    ],
  },
  {
    does: ['काम धेरै र जस थोरै गराउन सक्छ', 'may bring more labour than credit'],
    advice: [
      'बाँकी काम सकेर आउँदो महिनाको तयारी गर्न यो समय उपयोग गर्नुहोला।',
      'Use the time to tie up loose ends and prepare for next month.',
    ],
  },
];
