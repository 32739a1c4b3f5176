import { defineStrings } from './strings';

export const pickerStrings = defineStrings({
  en: {
    calendar: 'Calendar system',
    chooseTime: 'Choose a time',
    typeTime: 'Type a time',
    timeExample: 'Such as 5:24 pm or 17:24',
    period: 'Part of the day',
    hour: 'Hour',
    minute: 'Minute',
    afterMidnight: 'The date changes at midnight, so this is early on the chosen date.',
    timeProblems: {
      unreadable: 'This could not be read as a time. Write it as 5:24 pm or 17:24.',
      'needs-period': 'Is that am or pm? Choose below.',
    },
  },
  ne: {
    calendar: 'संवत्',
    chooseTime: 'समय छान्नुहोस्',
    typeTime: 'समय लेख्नुहोस्',
    timeExample: 'जस्तै साँझ ५:२४ वा १७:२४',
    period: 'बेला',
    hour: 'बजे',
    minute: 'मिनेट',
    afterMidnight: 'राति १२ बजे मिति फेरिन्छ, त्यसैले यो समय छानिएको मितिको उज्यालो हुनुअघि पर्छ।',
    timeProblems: {
      unreadable: 'यो समय बुझिएन। साँझ ५:२४ वा १७:२४ जसरी लेख्नुहोस्।',
      'needs-period': 'बिहान, दिउँसो, साँझ कि राति? तल छान्नुहोस्।',
    },
  },
});
