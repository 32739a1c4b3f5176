import type { CsvRow } from '../../files/csv/rows';
import { cellsByColumn, isDate } from './columns';
import { isCommonHeading, isWording, namesDates } from './headings';

const NUMBER = /^[+-]?[\d०-९][\d०-९ ,./।-]*$/;

/** "Date: 2083/09/25" dates the sheet, and is not one of its rows. */
const LABELLED = /^[^\d०-९]*(?:[:ः]|\b(?:dated?|on|as of)\b|मिति)/i;

/** The same, with the label in a cell of its own. */
const LABEL = /[:ः]-?$|^(?:dated?|मिति)$/i;

/** A heading over the dates counts double. One more heading beside it leaves no doubt. */
const DATE_HEADING_SIGNS = 2;
const SURE_SIGNS = 3;

/** How many dates the titles may hold in the dates' own column, as "From" and "To" do. */
const MOST_TITLE_DATES = 2;

const isWide = (row: CsvRow) => row.cells.filter(Boolean).length > 1;

/**
 * The row with the most signs of being the header. Without a sign there is none: a heading that is
 * reported as a bad date does little harm, but a bad row taken for a heading goes unseen.
 */
export function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const candidates = rows.filter(isWide).length * 2 > rows.length ? rows.filter(isWide) : rows;
  const columns = cellsByColumn(candidates);
  const dates = columns.map((cells) => cells.filter((cell) => !LABELLED.test(cell) && isDate(cell)).length);
  const dateColumn = dates.reduce((best, count, index) => (count > dates[best]! ? index : best), 0);
  if (!dates[dateColumn]) return candidates.find((row) => row.cells.some(namesDates));

  const dated = candidates.filter((row) => isDate(row.cells[dateColumn] ?? ''));
  const numeric = cellsByColumn(dated).map(
    (cells, index) => !dates[index] && cells.filter((cell) => NUMBER.test(cell)).length * 2 > cells.length,
  );

  function signsOf({ cells }: CsvRow): number {
    const headings = cells.filter(
      (cell, index) => index !== dateColumn && (numeric[index] ? isWording(cell) : isCommonHeading(cell)),
    ).length;
    if (cells.some((cell, index) => dates[index] && namesDates(cell))) return headings + DATE_HEADING_SIGNS;
    if (!isWording(cells[dateColumn] ?? '')) return 0;
    return headings - cells.filter((cell, index) => numeric[index] && NUMBER.test(cell)).length;
  }

  let header: CsvRow | undefined;
  let mostSigns = 1;
  let datesAbove = 0;
  for (const row of candidates.slice(0, candidates.indexOf(dated.at(-1)!))) {
    if (dated.includes(row)) {
      const labelled = LABELLED.test(row.cells[dateColumn]!) || LABEL.test(row.cells[dateColumn - 1] ?? '');
      if (!labelled && ++datesAbove > MOST_TITLE_DATES) break;
      continue;
    }
    const signs = signsOf(row);
    // Below a date, a row may as well be a bad one or a second table's header.
    const wins =
      datesAbove === 0 ? signs >= mostSigns : signs >= SURE_SIGNS && mostSigns < DATE_HEADING_SIGNS;
    if (wins) [header, mostSigns] = [row, signs];
  }
  return header;
}
