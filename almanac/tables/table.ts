import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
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

/** Reads a table of the sources folder by its headings, in any order. */
export function readTable<C extends Columns>(sources: string, name: string, columns: C): Row<C>[] {
  const file = join(sources, name);
  if (!existsSync(file)) throw new InputError(`${file} is missing.`);
  const [header = [], ...rows] = Papa.parse<string[]>(readFileSync(file, 'utf8'), { delimiter: ',' }).data;
  return rows.flatMap((cells, index) => {
    if (cells.every((cell) => !cell.trim())) return [];
    const place = { file, line: index + 2 };
    const row: Record<string, unknown> = { ...place };
    for (const [column, read] of Object.entries(columns)) {
      const text = cells[header.indexOf(column)]?.trim() ?? '';
      if (!text && !read.optional) refuse(place, `${column} is empty.`);
      try {
        row[column] = read(text);
      } catch (error) {
        if (error instanceof InputError || error instanceof DateError)
          refuse(place, `${column}: ${error.message}`);
        throw error;
      }
    }
    return [row as Row<C>];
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
