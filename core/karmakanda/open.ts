import { ceremonyOf, type Ceremony } from '../almanac/muhurat/types';
import type { Bilingual } from '../text/language';
import type {
  CatalogEntry,
  Procedure,
  SankalpaWording,
  SharedSteps,
  Verse,
  VerseFile,
  WrittenStep,
  WrittenText,
} from './schema';

type Load = () => Promise<{ default: unknown }>;

/** How to get each data file. Opening a text calls only those that it needs. */
export interface LibraryFiles {
  readonly texts: Readonly<Record<string, Load>>;
  readonly verses: Readonly<Record<string, Load>>;
  /** The Swasthani's, in order. */
  readonly chapters: readonly Load[];
  readonly sharedSteps: Load;
  readonly sankalpa: Load;
}

/** One mantra, or a whole hymn or chapter. */
export interface Passage {
  readonly reference: string;
  readonly source: Bilingual;
  readonly verses: readonly Verse[];
  readonly vernacular?: boolean;
}

export interface SankalpaForm {
  readonly wording: SankalpaWording;
  readonly intention: string;
  /** One of these goes before the intention. */
  readonly departed?: readonly { readonly kin: Bilingual; readonly words: string }[];
}

export interface Step {
  readonly title: Bilingual;
  readonly instruction?: Bilingual;
  /** The paragraphs of a story, which has no instruction. */
  readonly story?: readonly Bilingual[];
  readonly passages: readonly Passage[];
  readonly sankalpa?: SankalpaForm;
}

export interface KarmakandaText extends CatalogEntry {
  readonly ceremony: Ceremony;
  readonly purpose: Bilingual;
  readonly occasion: Bilingual;
  readonly materials: readonly Bilingual[];
  readonly body: readonly Step[];
  /** Its number, where this is one evening's part of a longer reading. */
  readonly chapter?: number;
}

/** The files ship with the app, so a test checks them against their schemas, and no reader waits for that. */
async function read<T>(name: string, load: Load | undefined): Promise<T> {
  if (!load) throw new Error(`There is no file ${name}.json.`);
  return (await load()).default as T;
}

/** Puts shared steps in place. Their materials follow the rite's own. */
function expand(procedure: Procedure, shared: SharedSteps, within: readonly string[] = []) {
  const materials = [...procedure.materials];
  const steps: WrittenStep[] = [];
  for (const step of procedure.steps) {
    if (!('include' in step)) {
      steps.push(step);
      continue;
    }
    const part = shared[step.include];
    if (!part) throw new Error(`shared-steps.json has no "${step.include}".`);
    if (within.includes(step.include)) throw new Error(`"${step.include}" includes itself.`);
    const included = expand(part, shared, [...within, step.include]);
    materials.push(...included.materials);
    steps.push(...included.steps);
  }
  return { materials, steps };
}

/** "23.19, 23.33–34, 34.1–6", from the ids that are places in a scripture. */
function placesOf(verses: readonly Verse[]): string {
  const runs: { chapter: string; first: number; last: number }[] = [];
  for (const { id } of verses) {
    const [, chapter, verse] = /^(\d+)\.(\d+)$/.exec(id) ?? [];
    if (!chapter) continue;
    const run = runs[runs.length - 1];
    if (run?.chapter === chapter && run.last + 1 === Number(verse)) run.last++;
    else runs.push({ chapter, first: Number(verse), last: Number(verse) });
  }
  return runs
    .map(({ chapter, first, last }) => `${chapter}.${first}${last > first ? `–${last}` : ''}`)
    .join(', ');
}

const fileOf = (reference: string) => reference.split('/')[0]!;

function passageOf(reference: string, file: VerseFile): Passage {
  const [name, verseId] = reference.split('/');
  const verse = file.verses.find(({ id }) => id === verseId);
  if (verseId && !verse) throw new Error(`verses/${name}.json has no verse "${verseId}".`);
  const verses = verse ? [verse] : file.verses;
  const { ne, en } = verse?.source ?? file.source;
  const places = placesOf(verses);
  const source = { ne: `${ne} ${places}`.trim(), en: `${en} ${places}`.trim() };
  return { reference, verses, source, vernacular: file.vernacular };
}

/** Loads a text with its shared steps and verses. A reference that leads nowhere is thrown by name. */
export async function openText(entry: CatalogEntry, files: LibraryFiles): Promise<KarmakandaText> {
  const [text, shared] = await Promise.all([
    read<WrittenText>(`texts/${entry.id}`, files.texts[entry.id]),
    read<SharedSteps>('shared-steps', files.sharedSteps),
  ]);
  const { purpose, occasion, intention, departed } = text;
  const { materials, steps } = expand(text, shared);
  if (!intention && steps.some((step) => step.sankalpa))
    throw new Error(`texts/${entry.id}.json has a sankalpa but no "intention".`);

  const names = [...new Set(steps.flatMap((step) => step.recite ?? []).map(fileOf))];
  const [verseFiles, sankalpa] = await Promise.all([
    Promise.all(names.map((name) => read<VerseFile>(`verses/${name}`, files.verses[name]))),
    intention
      ? read<SankalpaWording>('sankalpa', files.sankalpa).then((wording) => ({
          wording,
          intention,
          departed,
        }))
      : undefined,
  ]);

  const body = steps.map(({ title, instruction, recite = [], sankalpa: isSankalpa }): Step => ({
    title,
    instruction,
    passages: recite.map((reference) => passageOf(reference, verseFiles[names.indexOf(fileOf(reference))]!)),
    sankalpa: isSankalpa && sankalpa,
  }));
  const ceremony = entry.muhurat ? ceremonyOf(entry.muhurat) : 'other';
  return { ...entry, ceremony, purpose, occasion, materials, body };
}

/** Loads one evening's reading: the text's first step, then the chapter, then its other steps. */
export async function openChapter(
  entry: CatalogEntry,
  { number, title }: { number: number; title: Bilingual },
  files: LibraryFiles,
): Promise<KarmakandaText> {
  const [text, story] = await Promise.all([
    openText(entry, files),
    read<Bilingual[]>(`swasthani/chapter-${number}`, files.chapters[number - 1]),
  ]);
  const [opening, ...closing] = text.body;
  return { ...text, chapter: number, body: [opening!, { title, story, passages: [] }, ...closing] };
}
