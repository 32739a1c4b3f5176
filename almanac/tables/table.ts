import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CsvError } from '@/core/csv/errors';
import { readTable as readCsv } from '@/core/csv/table';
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
  return readCells(file, columns).rows.map(({ line, values }) => {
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
