export { ReminderScreen as default } from '@/components/reminders/ReminderScreen';
