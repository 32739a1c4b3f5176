import { CsvError } from './errors';
import { isBlank, readRows, type CsvRow } from './rows';

export interface TableShape<Column extends string> {
  /** The header must have these. */
  required: readonly Column[];
  /** These read as empty where the header lacks them. */
  optional?: readonly Column[];
  /** Other headings that a column may have. */
  aliases?: Partial<Record<NoInfer<Column>, readonly string[]>>;
}

export interface TableRow<Column extends string> {
  readonly line: number;
  readonly values: Readonly<Record<Column, string>>;
}

export interface Table<Column extends string> {
  /** The rows above the header. */
  readonly titles: readonly CsvRow[];
  readonly header: CsvRow;
  readonly rows: readonly TableRow<Column>[];
}

/** Makes "BS Date", "bs_date" and "bsDate" the same. */
const headingKey = (heading: string) => heading.toLowerCase().replace(/[\s_\-.:()/*#]/g, '');

/**
 * Reads the rows under a header, in whatever order its columns come. Title rows, blank rows, repeats
 * of the header and unknown columns are passed over. Refusals are `CsvError`s, which name the line.
 */
export function readTable<const Column extends string>(
  text: string,
  shape: TableShape<Column>,
): Table<Column> {
  const { required, optional = [], aliases } = shape;
  const all = [...readRows(text)].filter((row) => !isBlank(row));

  const placesOf = (column: Column, { cells }: CsvRow) => {
    const keys = [column, ...(aliases?.[column] ?? [])].map(headingKey);
    return cells.flatMap((cell, place) => (keys.includes(headingKey(cell)) ? [place] : []));
  };
  const missingFrom = (row: CsvRow) => required.filter((column) => placesOf(column, row).length === 0);

  const headerAt = all.findIndex((row) => missingFrom(row).length === 0);
  const header = all[headerAt];
  if (!header) {
    let nearest = { line: all[0]?.line ?? 1, columns: [...required] };
    for (const row of all) {
      const columns = missingFrom(row);
      if (columns.length < nearest.columns.length) nearest = { line: row.line, columns };
    }
    throw new CsvError({ kind: 'missing-columns', columns: nearest.columns }, nearest.line);
  }

  const places = [...required, ...optional].map((column) => {
    const [place = -1, second] = placesOf(column, header);
    if (second !== undefined) throw new CsvError({ kind: 'repeated-column', column }, header.line);
    return { column, place };
  });
  const width = header.cells.map(Boolean).lastIndexOf(true) + 1;

  const rows: TableRow<Column>[] = [];
  for (const { line, cells, strayQuote } of all.slice(headerAt + 1)) {
    if (strayQuote) throw new CsvError({ kind: 'stray-quote' }, line);
    const extra = cells.slice(width).find(Boolean);
    if (extra) throw new CsvError({ kind: 'extra-cells', value: extra }, line);
    if (cells.every((cell, place) => cell === header.cells[place])) continue;
    const values = {} as Record<Column, string>;
    for (const { column, place } of places) values[column] = cells[place] ?? '';
    rows.push({ line, values });
  }
  return { titles: all.slice(0, headerAt), header, rows };
}
