import { isoDate } from '@/core/dates/iso';
import { FESTIVAL_RANKS, FESTIVAL_SERIES } from '@/core/almanac/festivals/types';
import type { Rule } from '@/core/almanac/observance/rule';
import type { Bilingual } from '@/core/text/language';
import type { BuildContext } from '../context';
import { InputError } from '../errors';
import * as cell from '../tables/cells';
import { readTable, refuse, refuseRepeats, type Cell, type Place } from '../tables/table';
import { readRule } from './rule';

export const id: Cell<string> = (text) => {
  if (/^[a-z0-9]+(-[a-z0-9]+)*$/i.test(text)) return text.toLowerCase();
  throw new InputError('Expected letters and digits joined by hyphens, such as bhai-tika.');
};

/** A cell that names a row of another table by its id. */
export function rowOf<R extends { id: string }>(rows: readonly R[], table: string): Cell<R> {
  return (text) => {
    const row = rows.find((each) => each.id === text.toLowerCase());
    if (row) return row;
    throw new InputError(`${table} has no "${text}".`);
  };
}

export function listOf<T>(read: Cell<T>): Cell<T[]> {
  return (text) =>
    text
      .split(/\s*[;,]\s*/)
      .filter(Boolean)
      .map((item) => read(item));
}

export type FestivalRow = ReturnType<typeof readFestivals>[number];
export type PublishedRow = ReturnType<typeof readPublished>[number];

export const festivalOf = (festivals: readonly FestivalRow[]) => rowOf(festivals, 'festivals.csv');

/** Each row also gets `root`: the rule at the end of its chain of "with", "before" and "after". */
export function readFestivals({ sources, calendar }: BuildContext) {
  const rows = readTable(sources, 'festivals/festivals.csv', {
    id,
    rank: cell.choice(FESTIVAL_RANKS),
    name_en: cell.text,
    name_ne: cell.text,
    when: readRule,
    since: cell.optional(cell.integer(1000, calendar.lastYear)),
    series: cell.optional(cell.choice(FESTIVAL_SERIES)),
    also_called: cell.optional(listOf(cell.text)),
    marks: cell.optional(listOf(cell.choice(['Nepal only', 'has sait']))),
  });
  refuseRepeats(rows, (row) => `The id ${row.id}`);
  const rules = new Map(rows.map((row) => [row.id, row.when]));
  return rows.map((row) => {
    let root: Rule = row.when;
    for (let steps = 0; 'to' in root; steps++) {
      if (steps > rows.length) refuse(row, 'when: These festivals follow each other in a circle.');
      root = rules.get(root.to) ?? refuse(row, `when: No festival has the id "${root.to}".`);
    }
    return { ...row, root };
  });
}

/** A table's words by festival id. Every major festival must have them. */
function wordsByFestival<R extends Place & { festival: FestivalRow }>(
  festivals: readonly FestivalRow[],
  rows: readonly R[],
  wordsOf: (row: R) => Bilingual,
  needed: string,
) {
  refuseRepeats(rows, (row) => row.festival.id);
  const words = new Map(rows.map((row) => [row.festival.id, wordsOf(row)]));
  const bare = festivals.find((festival) => festival.rank === 'major' && !words.has(festival.id));
  return bare ? refuse(bare, `A major festival needs ${needed}.`) : words;
}

export function readAbout({ sources }: BuildContext, festivals: readonly FestivalRow[]) {
  const rows = readTable(sources, 'festivals/about.csv', {
    festival: festivalOf(festivals),
    about_en: cell.text,
    about_ne: cell.text,
  });
  return wordsByFestival(
    festivals,
    rows,
    (row) => ({ ne: row.about_ne, en: row.about_en }),
    'its sentences in about.csv',
  );
}

export function readShortNames({ sources }: BuildContext, festivals: readonly FestivalRow[]) {
  const rows = readTable(sources, 'festivals/short-names.csv', {
    festival: festivalOf(festivals),
    short_en: cell.text,
    short_ne: cell.text,
  });
  return wordsByFestival(
    festivals,
    rows,
    (row) => ({ ne: row.short_ne, en: row.short_en }),
    'a row in short-names.csv',
  );
}

export function readPublished({ sources, calendar }: BuildContext, festivals: readonly FestivalRow[]) {
  const rows = readTable(sources, 'festivals/published.csv', {
    date: cell.bsDay(calendar),
    festival: festivalOf(festivals),
    sait: cell.optional(cell.time),
    source: cell.optional(cell.text),
  });
  refuseRepeats(rows, (row) => `${row.festival.id} on ${isoDate(calendar.toBs(row.date))}`);
  return rows;
}
