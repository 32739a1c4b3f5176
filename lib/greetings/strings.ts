import { defineStrings } from '@/lib/i18n/strings';

export const greetingStrings = defineStrings({
  en: {
    festival: 'Festival',
    choose: 'Choose a festival',
    language: 'Language of the card',
    sender: 'From (optional)',
    senderExample: 'Asha and family',
    senderKept: 'It is kept for your next card.',
    share: 'Share the card',
    saved: 'The card was saved as a picture.',
    notShared: 'The card could not be shared. Try again.',
    solemn: (name: string) => `${name} is a time of remembrance, so it has no greeting card.`,
    noCard: 'There is no card for that day.',
    showComing: 'Show the coming festivals',
  },
  ne: {
    festival: 'चाडपर्व',
    choose: 'चाडपर्व छान्नुहोस्',
    language: 'कार्डको भाषा',
    sender: 'पठाउनेको नाम (नलेखे पनि हुन्छ)',
    senderExample: 'आशा र परिवार',
    senderKept: 'अर्को कार्डमा पनि यही नाम आउँछ।',
    share: 'कार्ड सेयर गर्नुहोस्',
    saved: 'कार्ड फोटोका रूपमा सुरक्षित भयो।',
    notShared: 'कार्ड सेयर गर्न सकिएन। फेरि प्रयास गर्नुहोस्।',
    solemn: (name) => `${name} दिवङ्गतलाई सम्झने अवसर भएकाले यसको शुभकामना कार्ड छैन।`,
    noCard: 'त्यो दिनको शुभकामना कार्ड छैन।',
    showComing: 'आउँदा चाडपर्व हेर्नुहोस्',
  },
});
