import { strFromU8, strToU8, unzipSync, zipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import {
  elementsOf,
  isSheetPart,
  moveRows,
  SLICE_ROWS,
  STRINGS_END,
  STRINGS_PART,
  STRINGS_START,
  type OnProgress,
} from './slices';
import type { CellValue, Workbook, WorkbookLimits, WorkbookProblem } from './types';

const holdsValues = ({ name }: { name: string }) =>
  isSheetPart(name) || /^xl\/(?:_rels\/)?(?!calcChain)[^/]+\.(?:xml|rels)$/.test(name);

/** A cell that holds something, with its column and row. */
const FILLED_CELL = / r="([A-Z]+)(\d+)"[^>/]*>(?!\s*<\/)/g;
const FORMULA = /<(?:\w+:)?f[ >]/;

/** The library reads a cell of this type, such as #N/A, as an empty one. */
const ERROR_TYPE = /(<(?:\w+:)?c [^<>]*t=")e"/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many are searched for between two pauses. */
const AT_ONCE = { rows: 2000, strings: 10_000 };

/** Read from the archive's directory, with nothing unzipped. */
function listParts(bytes: Uint8Array): UnzipFileInfo[] {
  const listed: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(part) {
      if (holdsValues(part)) listed.push(part);
      return false;
    },
  });
  return listed;
}

const isLarge = ({ originalSize }: UnzipFileInfo) => originalSize > 100_000;

/** Each large part is unzipped by itself, after a pause. */
async function unzipParts(bytes: Uint8Array, listed: UnzipFileInfo[], pause: () => unknown) {
  const parts = unzipSync(bytes, { filter: (part) => holdsValues(part) && !isLarge(part) });
  for (const name of new Set(listed.filter(isLarge).map((part) => part.name))) {
    await pause();
    Object.assign(parts, unzipSync(bytes, { filter: (part) => part.name === name }));
  }
  return parts;
}

async function readStrings(part: Uint8Array | undefined, pause: () => unknown): Promise<string[]> {
  const strings: string[] = [];
  await pause();
  for (const text of elementsOf(part ? strFromU8(part) : '', 'si'))
    if (strings.push(text) % AT_ONCE.strings === 0) await pause();
  return strings;
}

/** A sheet's filled rows, gathered by their slice. */
async function sliceSheet(
  xml: string,
  limits: WorkbookLimits,
  pause: () => unknown,
): Promise<string[] | WorkbookProblem> {
  const slices: string[] = [];
  let count = 0;
  for (const row of elementsOf(xml, 'row')) {
    if (count++ % AT_ONCE.rows === 0) await pause();
    const [, letters, number] = [...row.matchAll(FILLED_CELL)].at(-1) ?? [];
    if (!letters) continue;
    if (columnNumber(letters) > limits.columns) return { kind: 'too-many-columns' };
    if (Number(number) > limits.rows) return { kind: 'too-many-rows' };
    const slice = Math.floor((Number(number) - 1) / SLICE_ROWS);
    slices[slice] = (slices[slice] ?? '') + row;
  }
  return slices;
}

async function readParts(
  parts: Unzipped,
  limits: WorkbookLimits,
  onProgress: OnProgress,
): Promise<Workbook | WorkbookProblem> {
  if (!parts['xl/workbook.xml']) return { kind: 'not-xlsx' };
  const names = Object.keys(parts);
  const stringsPart = names.find((name) => /sharedStrings/i.test(name)) ?? STRINGS_PART;
  const strings = await readStrings(parts[stringsPart], () => onProgress(0));

  let hasFormulas = false;
  const sliced = new Map<string, string[]>();
  for (const name of names.filter(isSheetPart)) {
    await onProgress(0);
    const xml = strFromU8(parts[name]!);
    hasFormulas ||= FORMULA.test(xml);
    const slices = await sliceSheet(xml, limits, () => onProgress(0));
    if (!Array.isArray(slices)) return slices;
    sliced.set(name, slices);
  }

  function readSlice(slice: number) {
    const [small, used] = [{ ...parts }, [] as string[]];
    for (const [name, slices] of sliced) {
      const rows = moveRows(slices[slice] ?? '', -slice * SLICE_ROWS, (index) => {
        if (index >= strings.length) throw new RangeError('A cell points past the last string.');
        return used.push(strings[index]!) - 1;
      });
      small[name] = strToU8(
        `<worksheet><sheetData>${rows.replace(ERROR_TYPE, '$1str"')}</sheetData></worksheet>`,
      );
    }
    small[stringsPart] = strToU8(STRINGS_START + used.join('') + STRINGS_END);
    // The library inflates large parts in a worker, which phones lack. Parts that are only stored need none.
    return readXlsxFile(zipSync(small, { level: 0 }).buffer as ArrayBuffer, { trim: false });
  }

  const sheets: { name: string; rows: CellValue[][] }[] = [];
  const count = Math.max(1, ...Array.from(sliced.values(), (slices) => slices.length));
  for (let slice = 0; slice < count; slice++) {
    await onProgress(slice / count);
    (await readSlice(slice)).forEach(({ sheet, data }, index) => {
      const { rows } = (sheets[index] ??= { name: sheet, rows: [] });
      while (data.length > 0 && rows.length < slice * SLICE_ROWS) rows.push([]);
      rows.push(...(data as CellValue[][]));
    });
  }
  return { kind: 'workbook', hasFormulas, sheets };
}

/** The values of every sheet of an .xlsx file. */
export async function readWorkbook(
  bytes: Uint8Array,
  limits: WorkbookLimits,
  onProgress: OnProgress = () => {},
): Promise<Workbook | WorkbookProblem> {
  try {
    const listed = listParts(bytes);
    const unzippedBytes = listed.reduce((sum, { originalSize }) => sum + originalSize, 0);
    if (unzippedBytes > limits.unzippedBytes) return { kind: 'too-large-unzipped' };
    return await readParts(await unzipParts(bytes, listed, () => onProgress(0)), limits, onProgress);
  } catch {
    return { kind: 'damaged-workbook' };
  }
}
