import { readFileSync } from 'node:fs';
import { BUNDLED_ALMANAC } from './almanac';
import { readOwnTable, readOwnTexts } from './own-texts';

const opening = (text: string) => (text ? `"${text.split(/\s+/, 6).join(' ')}…"` : '(composed)');

try {
  const [file] = process.argv.slice(2);
  if (!file)
    throw new Error(
      "Usage: npm run -s rashifal -- FILE\nShows how the server would read an astrologer's table.",
    );
  const { texts, faults } = readOwnTexts(readOwnTable(readFileSync(file, 'utf8')), BUNDLED_ALMANAC.calendar);
  for (const [slot, { ne, en }] of texts) console.log(`${slot}: ${opening(ne)} ${opening(en)}`);
  if (faults.length > 0) throw new Error(faults.join('\n'));
  console.log(`Texts: ${texts.size}. No faults.`);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
