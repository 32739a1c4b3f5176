export function HoroscopeCard() {
  return null;
}
