import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './expo';

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = path.join(ROOT, 'assets/fonts');

const fromIonicons = (file: string) => readFileSync(require.resolve(`${IONICONS}/${file}`));

/** Every quoted word of the app's source. The type `IconName` refuses an icon that this has missed. */
function quotedWords(): Set<string> {
  const sources = ['components', 'lib'].flatMap((folder) =>
    readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
      .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
      .map((name) => readFileSync(path.join(ROOT, folder, name), 'utf8')),
  );
  return new Set(sources.join('\n').match(/(?<=['"])[a-z-]+(?=['"])/g));
}

/** Writes a font and a table of only those Ionicons that the app names, with the outline of each. */
async function main() {
  const words = quotedWords();
  const all: Record<string, number> = JSON.parse(fromIonicons('glyphmaps/Ionicons.json').toString());
  const used = Object.entries(all).filter(
    ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
  );
  const letters = String.fromCodePoint(...used.map(([, code]) => code));
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(
    path.join(OUTPUT, 'ionicons.ttf'),
    await subsetFont(fromIonicons('Fonts/Ionicons.ttf'), letters),
  );
  writeFileSync(path.join(OUTPUT, 'ionicons.json'), `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
}

void main();
