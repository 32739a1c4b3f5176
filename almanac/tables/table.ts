import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CsvError } from '@/core/files/csv/errors';
import type { CsvRow } from '@/core/files/csv/rows';
import { readTable as readCsv } from '@/core/files/csv/table';
import { DateError } from '@/core/dates/errors';
import { InputError } from '../errors';

/** Reads one trimmed cell. It refuses by throwing an `InputError` or a `DateError` that gives the cause. */
export type Cell<T> = ((text: string) => T) & { readonly optional?: true };

export interface Place {
  readonly file: string;
  readonly line: number;
}

export type Columns = Readonly<Record<string, Cell<unknown>>>;
export type Row<C extends Columns> = { readonly [Name in keyof C]: ReturnType<C[Name]> } & Place;

/** Columns for the editor's own use, which any table may have. */
const REMARK_HEADINGS = ['note', 'notes', 'remark', 'remarks', 'comment', 'comments', 'source', 'कैफियत'];

/** Case, spaces and punctuation make no difference to a name. */
export const plainName = (name: string) => name.toLowerCase().replace(/[\s\p{P}]/gu, '');

/** Stops the build at a row. */
export function refuse({ file, line }: Place, cause: string): never {
  throw new InputError(`${file}, line ${line}: ${cause}`);
}

function readCells(file: string, columns: Columns) {
  const headings = Object.keys(columns);
  try {
    return readCsv(readFileSync(file, 'utf8'), {
      required: headings.filter((heading) => !columns[heading]!.optional),
      optional: headings.filter((heading) => columns[heading]!.optional),
    });
  } catch (error) {
    if (error instanceof CsvError) refuse({ file, line: error.line }, error.reason);
    throw error;
  }
}

/** A misspelt heading would otherwise pass for an optional column that was left out, and its values be lost. */
function checkHeadings(file: string, { line, cells }: CsvRow, columns: Columns): void {
  const found = cells.map(plainName);
  const absent = Object.keys(columns).filter((heading) => !found.includes(plainName(heading)));
  const known = [...Object.keys(columns), ...REMARK_HEADINGS].map(plainName);
  const unknown = cells.find((heading) => plainName(heading) && !known.includes(plainName(heading)));
  if (unknown && absent.length > 0)
    refuse({ file, line }, `There is no column "${unknown}". Name it note, or one of ${absent.join(', ')}.`);
}

function readCell<T>(place: Place, heading: string, read: Cell<T>, text: string): T {
  if (!text && !read.optional) refuse(place, `${heading} is empty.`);
  try {
    return read(text);
  } catch (error) {
    if (error instanceof InputError || error instanceof DateError)
      refuse(place, `${heading} is "${text}". ${error.message}`);
    throw error;
  }
}

/** Reads a table of the sources folder by its headings, in any order. */
export function readTable<C extends Columns>(sources: string, name: string, columns: C): Row<C>[] {
  const file = join(sources, name);
  if (!existsSync(file)) throw new InputError(`${file} is missing.`);
  const readers = Object.entries(columns);
  const { header, rows } = readCells(file, columns);
  checkHeadings(file, header, columns);
  return rows.map(({ line, values }) => {
    const place = { file, line };
    const cells = readers.map(([heading, read]) => [
      heading,
      readCell(place, heading, read, values[heading] ?? ''),
    ]);
    return { ...Object.fromEntries(cells), ...place } as Row<C>;
  });
}

/** Refuses the second of two rows that `describe` puts into the same words. */
export function refuseRepeats<R extends Place>(rows: readonly R[], describe: (row: R) => string): void {
  const lines = new Map<string, number>();
  for (const row of rows) {
    const subject = describe(row);
    if (lines.has(subject)) refuse(row, `${subject} is already on line ${lines.get(subject)}.`);
    lines.set(subject, row.line);
  }
}
