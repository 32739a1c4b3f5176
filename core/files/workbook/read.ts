import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import type { CellValue, Workbook, WorkbookLimits, WorkbookProblem } from './types';

const isXml = ({ name }: { name: string }) => /\.xml(?:\.rels)?$/.test(name);

/** A cell that holds something, past column Z or row 99,999. */
const FAR_CELL = / r="(?=[A-Z]{2}|[A-Z]\d{6})([A-Z]+)(\d+)"[^>/]*>(?!\s*<\/)/g;
const FORMULA = /<(?:\w+:)?f[ >]/;

/** The library reads a cell of this type, such as #N/A, as an empty one. */
const ERROR_TYPE = /(<(?:\w+:)?c [^<>]*t=")e"/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Read from the archive's directory, with nothing unzipped. */
function unzippedBytes(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter(part) {
      if (isXml(part)) total += part.originalSize;
      return false;
    },
  });
  return total;
}

/** The library fills a sheet out to its farthest cell, so the limits are checked before it runs. */
function limitPassed(xml: string, { rows, columns }: WorkbookLimits): WorkbookProblem | undefined {
  for (const [, letters, row] of xml.matchAll(FAR_CELL)) {
    if (columnNumber(letters!) > columns) return { kind: 'too-many-columns' };
    if (Number(row) > rows) return { kind: 'too-many-rows' };
  }
  return undefined;
}

async function readParts(parts: Unzipped, limits: WorkbookLimits): Promise<Workbook | WorkbookProblem> {
  if (!parts['xl/workbook.xml']) return { kind: 'not-xlsx' };
  let hasFormulas = false;
  for (const name of Object.keys(parts).filter((part) => part.startsWith('xl/worksheets/'))) {
    const xml = strFromU8(parts[name]!);
    const problem = limitPassed(xml, limits);
    if (problem) return problem;
    hasFormulas ||= FORMULA.test(xml);
    if (xml.includes('t="e"')) parts[name] = strToU8(xml.replace(ERROR_TYPE, '$1str"'));
  }
  // The library inflates large parts in a worker, which phones lack. Parts that are only stored need none.
  const stored = zipSync(parts, { level: 0 });
  const sheets = await readXlsxFile(stored.buffer as ArrayBuffer, { trim: false });
  return {
    kind: 'workbook',
    hasFormulas,
    sheets: sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as CellValue[][] })),
  };
}

/** The values of every sheet of an .xlsx file. */
export async function readWorkbook(
  bytes: Uint8Array,
  limits: WorkbookLimits,
): Promise<Workbook | WorkbookProblem> {
  try {
    if (unzippedBytes(bytes) > limits.unzippedBytes) return { kind: 'too-large-unzipped' };
    return await readParts(unzipSync(bytes, { filter: isXml }), limits);
  } catch {
    return { kind: 'damaged-workbook' };
  }
}
