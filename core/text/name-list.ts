import type { Bilingual } from './language';

/** Makes a look-up from pairs of Nepali and English names, the first of which has the number `first`. */
export function numberedNames(first: number, pairs: readonly (readonly [ne: string, en: string])[]) {
  const names = pairs.map(([ne, en]): Bilingual => ({ ne, en }));
  return (number: number): Bilingual => {
    const name = names[number - first];
    if (!name) throw new RangeError(`Expected ${first} to ${first + names.length - 1}, got ${number}.`);
    return name;
  };
}
