export { FirstYearScreen as default } from '@/components/reminders/first-year/FirstYearScreen';
