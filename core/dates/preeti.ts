// Offices still type in Preeti, a font that draws Nepali over Latin keys. Copied out, २०७९ arrives as "@)&(".

/** The keys for ० to ९. */
const DIGIT_KEYS = ')!@#$%^&*(';
const DIGIT = /[)!@#$%^&*(]/g;

/** 19xx, 20xx, 21xx or 0xx. */
const YEAR = /(?:!\(|@!|\))[)!@#$%^&*(]{2}/;

/** A date in Preeti's digits, with Latin digits and separators. Any other text is returned as it is. */
export function fromPreetiDigits(text: string): string {
  if (/\d/.test(text) || !YEAR.test(text)) return text;
  return text.replace(DIGIT, (key) => `${DIGIT_KEYS.indexOf(key)}`).replace(/[÷=]/g, '/');
}
