import type { KarmakandaText, SankalpaForm, Step } from '@/core/karmakanda/open';
import type { Verse } from '@/core/karmakanda/schema';
import type { Bilingual } from '@/core/text/language';

/** One row of the reader. Bookmarks store `key`, so it is made of titles and ids, not of positions. */
export type RiteListItem = { key: string } & (
  | { kind: 'about' }
  | { kind: 'materials' }
  | { kind: 'step'; step: Step; number?: number }
  | { kind: 'sankalpa'; form: SankalpaForm }
  | { kind: 'verse'; verse: Verse; number?: number; source?: Bilingual; vernacular?: boolean }
  | { kind: 'chapterStart'; storyKey: string }
  | { kind: 'storyLanguage' }
  | { kind: 'paragraph'; words: Bilingual }
  | { kind: 'chapterEnd'; chapter: number }
);

function rowsOfStep(step: Step, number?: number): RiteListItem[] {
  const key = step.title.en;
  const rows: RiteListItem[] = [{ key, kind: 'step', step, number }];
  if (step.sankalpa) rows.push({ key: `${key}/words`, kind: 'sankalpa', form: step.sankalpa });
  if (step.story) rows.push({ key: `${key}/language`, kind: 'storyLanguage' });
  step.story?.forEach((words, place) => rows.push({ key: `${key}/${place + 1}`, kind: 'paragraph', words }));
  for (const { reference, source, verses, vernacular } of step.passages) {
    const whole = verses.length > 1;
    verses.forEach((verse, place) =>
      rows.push({
        key: whole ? `${key}/${reference}/${verse.id}` : `${key}/${reference}`,
        kind: 'verse',
        verse,
        vernacular,
        number: whole ? place + 1 : undefined,
        source: place === 0 ? source : undefined,
      }),
    );
  }
  return rows;
}

/** All chapters share a bookmark. Its key names the chapter, so that any other opens at its start. */
function rowsOfChapter(body: readonly Step[], chapter: number): RiteListItem[] {
  const keyOf = (key: string) => `${chapter}/${key}`;
  const rows: RiteListItem[] = [
    { key: 'start', kind: 'chapterStart', storyKey: keyOf(body.find(({ story }) => story)!.title.en) },
    ...body.flatMap((step) => rowsOfStep(step)),
    { key: 'end', kind: 'chapterEnd', chapter },
  ];
  return rows.map((row) => ({ ...row, key: keyOf(row.key) }));
}

export function rowsOf({ materials, body, chapter }: KarmakandaText): RiteListItem[] {
  if (chapter) return rowsOfChapter(body, chapter);
  const front: RiteListItem[] = [{ key: 'about', kind: 'about' }];
  if (materials.length > 0) front.push({ key: 'materials', kind: 'materials' });
  return [
    ...front,
    ...body.flatMap((step, index) => rowsOfStep(step, body.length > 1 ? index + 1 : undefined)),
  ];
}

/** A bookmark whose row a correction has removed opens at the start. */
export function indexOfRow(rows: readonly RiteListItem[], key: string | undefined): number {
  return Math.max(
    0,
    rows.findIndex((row) => row.key === key),
  );
}
