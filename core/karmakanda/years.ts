/** How a number's last sound joins "uttara", "more than": त्र्यशीति becomes त्र्यशीत्युत्तर. */
const JOINS: readonly (readonly [ending: string, joined: string])[] = [
  ['ि', '्यु'],
  ['त्', 'दु'],
  ['ट्', 'डु'],
  ['र्', 'रु'],
  ['', 'ो'],
];

/** A year as a Sanskrit ordinal in the locative: "in the eighty-three-over-two-thousandth". `numbers` names 1–99. */
export function yearInWords(year: number, numbers: readonly string[]): string {
  const hundreds = Math.floor(year / 100);
  const round = hundreds % 10 === 0 ? `${numbers[hundreds / 10 - 1]}सहस्रतमे` : `${numbers[hundreds - 1]}शततमे`;
  const rest = numbers[(year % 100) - 1];
  if (!rest) return round;
  const [ending, joined] = JOINS.find(([sound]) => rest.endsWith(sound))!;
  return `${rest.slice(0, rest.length - ending.length)}${joined}त्तर${round.replace(/^ए/, 'ै')}`;
}
