import { defineStrings } from '@/lib/i18n/strings';

export const phoneCalendarStrings = defineStrings({
  en: {
    title: 'The phone’s calendar',
    reminders: 'Show my reminders there',
    remindersHint: 'In a calendar of their own, which follows your edits',
    iCloud: 'If your calendars are in iCloud, this one is too. Turn it on from one device only.',
    alerts: 'Let the calendar alert me too',
    alertsHint: 'A second alert, which comes even if the phone has put Ghadipala to sleep',
    festivals: 'Show festivals and holidays there',
    openSettings: 'Open settings',
    problems: {
      refused: 'Ghadipala is not allowed to use the calendar. Give it full access in the phone’s settings.',
      notUpdated: 'The phone’s calendar could not be updated. Check that Ghadipala still has full access.',
      notRemoved: 'Our calendar is still on the phone. Allow access again, and it will be removed.',
    },
  },
  ne: {
    title: 'फोनको क्यालेन्डर',
    reminders: 'मेरा सम्झना त्यहाँ पनि देखाउने',
    remindersHint: 'छुट्टै क्यालेन्डरमा रहन्छन्; यहाँ सच्याउँदा त्यहाँ पनि सच्चिन्छ',
    iCloud: 'तपाईंका क्यालेन्डर iCloud मा छन् भने यो पनि त्यहीँ रहन्छ। एउटा उपकरणबाट मात्र खोल्नुहोस्।',
    alerts: 'क्यालेन्डरबाट पनि सूचना पाउने',
    alertsHint: 'फोनले घडीपलालाई रोकेको बेला पनि आउने दोस्रो सूचना',
    festivals: 'चाडपर्व र बिदा त्यहाँ पनि देखाउने',
    openSettings: 'सेटिङ खोल्नुहोस्',
    problems: {
      refused: 'घडीपलालाई क्यालेन्डर चलाउने अनुमति छैन। फोनको सेटिङमा गएर पूरा अनुमति दिनुहोस्।',
      notUpdated: 'फोनको क्यालेन्डर अद्यावधिक गर्न सकिएन। घडीपलालाई पूरा अनुमति छ कि छैन, हेर्नुहोस्।',
      notRemoved: 'हाम्रो क्यालेन्डर अझै फोनमा छ। फेरि अनुमति दिनुभयो भने हट्छ।',
    },
  },
});
