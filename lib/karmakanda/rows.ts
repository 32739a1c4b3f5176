import type { KarmakandaText, SankalpaForm, Step } from '@/core/karmakanda/open';
import type { Verse } from '@/core/karmakanda/schema';
import type { Bilingual } from '@/core/text/language';

/** One row of the reader. Bookmarks store `key`, so it is made of titles and ids, not of positions. */
export type RiteListItem = { key: string } & (
  | { kind: 'about' }
  | { kind: 'materials' }
  | { kind: 'step'; step: Step; number: number }
  | { kind: 'sankalpa'; form: SankalpaForm }
  | { kind: 'verse'; verse: Verse; number?: number; source?: Bilingual }
);

function rowsOfStep(step: Step, index: number): RiteListItem[] {
  const key = step.title.en;
  const rows: RiteListItem[] = [{ key, kind: 'step', step, number: index + 1 }];
  if (step.sankalpa) rows.push({ key: `${key}/words`, kind: 'sankalpa', form: step.sankalpa });
  for (const { reference, source, verses } of step.passages) {
    const whole = verses.length > 1;
    verses.forEach((verse, place) =>
      rows.push({
        key: whole ? `${key}/${reference}/${verse.id}` : `${key}/${reference}`,
        kind: 'verse',
        verse,
        number: whole ? place + 1 : undefined,
        source: place === 0 ? source : undefined,
      }),
    );
  }
  return rows;
}

export function rowsOf({ materials, body }: KarmakandaText): RiteListItem[] {
  const front: RiteListItem[] = [{ key: 'about', kind: 'about' }];
  if (materials.length > 0) front.push({ key: 'materials', kind: 'materials' });
  return [...front, ...body.flatMap(rowsOfStep)];
}

/** A bookmark whose row a correction has removed opens at the start. */
export function indexOfRow(rows: readonly RiteListItem[], key: string | undefined): number {
  return Math.max(
    0,
    rows.findIndex((row) => row.key === key),
  );
}
