import { defineStrings } from '@/lib/i18n/strings';

export const reminderSettingsStrings = defineStrings({
  en: {
    majorHint: 'A reminder the day before each',
    morning: 'Morning notification',
    morningHint: 'The day’s BS date, tithi and festival',
    morningTime: 'Morning notification time',
    noRoom: 'Paused: your reminders need all the room that this device has.',
    exportIcs: 'Export to another calendar',
    exportHint: (years: string) => `An .ics file with the dates of the next ${years} years`,
    nothingComing: 'No reminder has a coming date.',
    fileNotSaved: 'The file could not be saved.',
  },
  ne: {
    majorHint: 'हरेक चाडको अघिल्लो दिन सूचना आउँछ',
    morning: 'बिहानको सूचना',
    morningHint: 'त्यो दिनको गते, तिथि र चाडपर्व',
    morningTime: 'बिहानको सूचना आउने समय',
    noRoom: 'रोकिएको छ: यो उपकरणमा सूचना राख्ने ठाउँ तपाईंका सम्झनाले नै भरिएको छ।',
    exportIcs: 'अर्को क्यालेन्डरमा लैजानुहोस्',
    exportHint: (years) => `आउँदा ${years} वर्षका मिति भएको .ics फाइल`,
    nothingComing: 'कुनै पनि सम्झनाको आउँदो मिति छैन।',
    fileNotSaved: 'फाइल सुरक्षित हुन सकेन।',
  },
});
