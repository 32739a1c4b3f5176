import * as z from 'zod/mini';
import {
  chapterSchema,
  sankalpaSchema,
  sharedStepsSchema,
  textSchema,
  verseFileSchema,
} from '@/core/karmakanda/schema';

const checking = (name, load, schema) => async () => {
  const result = schema.safeParse((await load()).default);
  if (!result.success) throw new Error(`${name}.json:\n${z.prettifyError(result.error)}`);
  return load();
};

const checkingEach = (folder, loads, schema) =>
  Object.fromEntries(
    Object.entries(loads).map(([name, load]) => [name, checking(`${folder}/${name}`, load, schema)]),
  );

/** The same ritual files, each of which throws with its name if it does not fit its schema. */
export const checked = (files) => ({
  texts: checkingEach('texts', files.texts, textSchema),
  verses: checkingEach('verses', files.verses, verseFileSchema),
  chapters: files.chapters.map((load, place) =>
    checking(`swasthani/chapter-${place + 1}`, load, chapterSchema),
  ),
  sharedSteps: checking('shared-steps', files.sharedSteps, sharedStepsSchema),
  sankalpa: checking('sankalpa', files.sankalpa, sankalpaSchema),
});
