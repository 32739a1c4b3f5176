export function ReminderScheduler() {
  return null;
}
