import * as z from 'zod/mini';
import { RITES } from '../almanac/muhurat/types';
import { GROUPS } from './groups';

const written = (pattern: RegExp, fault: string) => z.string().check(z.regex(pattern, fault));
const atLeastOne = <T extends z.ZodMiniType>(item: T) => z.array(item).check(z.minLength(1));

const id = written(/^[a-z0-9][a-z0-9.-]*$/, 'An id has lower-case letters, digits, dots and hyphens.');
const reference = written(
  /^[a-z0-9-]+(\/[a-z0-9.-]+)?$/,
  'Write "file" for all its verses, or "file/id" for one.',
);

const bilingual = z.strictObject({
  ne: written(/[\u0904-\u0939]/, 'The Nepali is missing.'),
  en: written(/[A-Za-z]/, 'The English is missing.'),
});

const sanskrit = written(
  /^(?:[\u0901-\u0950]|[\u0960-\u0964]|[ ,-])+$/,
  'Write Sanskrit in Devanagari alone, without accents, verse numbers or the closing ॥.',
);

export const catalogSchema = z.array(
  z.strictObject({
    id,
    group: z.enum(GROUPS),
    title: bilingual,
    summary: bilingual,
    /** Other names that people search by. Mere spellings of the title need none. */
    aliases: z.array(z.string()),
    /** It is only read or sung: it has no materials and no sankalpa. */
    recitation: z.optional(z.literal(true)),
    muhurat: z.optional(z.enum(RITES)),
    festivals: z.optional(atLeastOne(id)),
    /** The ids of other texts that its reader is likely to want. */
    related: z.optional(atLeastOne(id)),
  }),
);

const verseSchema = z.strictObject({
  /** An id such as "16.1" is the verse's place in its scripture, and is shown. */
  id,
  source: z.optional(bilingual),
  /** Words said before the verse that are not counted in it, such as "Arjuna said". */
  lead: z.optional(sanskrit),
  lines: atLeastOne(sanskrit),
  meaning: z.optional(bilingual),
});

export const verseFileSchema = z.strictObject({
  source: bilingual,
  /** Hindi or Awadhi, which are not pronounced as Sanskrit is. */
  vernacular: z.optional(z.literal(true)),
  verses: atLeastOne(verseSchema).check(
    z.refine(
      (verses) => new Set(verses.map((verse) => verse.id)).size === verses.length,
      'Two verses share an id.',
    ),
  ),
});

const stepSchema = z.strictObject({
  title: bilingual,
  instruction: bilingual,
  recite: z.optional(atLeastOne(reference)),
  sankalpa: z.optional(z.literal(true)),
});

const procedure = {
  materials: z.array(bilingual),
  steps: atLeastOne(
    z.union(
      [stepSchema, z.strictObject({ include: id })],
      'A step needs a title and an instruction in both languages, or an "include" alone.',
    ),
  ),
};

export const sharedStepsSchema = z.record(id, z.strictObject(procedure));

export const textSchema = z.strictObject({
  purpose: bilingual,
  occasion: bilingual,
  /** For a rite that serves one person who has died: who that may be, in the genitive. */
  departed: z.optional(atLeastOne(z.strictObject({ kin: bilingual, words: sanskrit }))),
  /** What the sankalpa resolves to do, in the accusative. */
  intention: z.optional(sanskrit),
  ...procedure,
});

/** A chapter of a story, paragraph by paragraph. */
export const chapterSchema = atLeastOne(bilingual);

const forms = (count: number) => z.array(sanskrit).check(z.length(count, `There must be ${count}.`));
const withGap = written(/\{\}/, 'Mark the place of the word with {}.');
const speaker = z.strictObject({ gotra: withGap, name: withGap });

export const sankalpaSchema = z.strictObject({
  lines: atLeastOne(z.string()),
  lands: z.strictObject({ nepal: sanskrit, abroad: sanskrit }),
  place: z.strictObject({ named: withGap, unnamed: sanskrit }),
  speakers: z.strictObject({ man: speaker, woman: speaker }),
  blank: sanskrit,
  samvatsaras: forms(60),
  ayanas: z.strictObject({ uttarayana: sanskrit, dakshinayana: sanskrit }),
  ritus: forms(6),
  months: forms(12),
  adhikMonth: withGap,
  kshayaMonth: withGap,
  pakshas: z.strictObject({ shukla: sanskrit, krishna: sanskrit }),
  varas: forms(7),
  tithis: forms(16),
  nakshatras: forms(27),
  yogas: forms(27),
  karanas: z.record(z.string(), sanskrit),
  signs: forms(12),
  numbers: forms(99),
});

export type CatalogEntry = z.infer<typeof catalogSchema>[number];
export type Verse = z.infer<typeof verseSchema>;
export type VerseFile = z.infer<typeof verseFileSchema>;
export type WrittenStep = z.infer<typeof stepSchema>;
export type WrittenText = z.infer<typeof textSchema>;
export type SharedSteps = z.infer<typeof sharedStepsSchema>;
export type Procedure = SharedSteps[string];
export type SankalpaWording = z.infer<typeof sankalpaSchema>;
