export function NextRemindersCard() {
  return null;
}
