// The libraries read or write a workbook in one call, which holds the screen for seconds on a long one.
// So they are given a few hundred rows at a time, and these move rows between such a slice and the whole.

export const SLICE_ROWS = 400;
export const STRINGS_PART = 'xl/sharedStrings.xml';
export const STRINGS_START = '<sst xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">';
export const STRINGS_END = '</sst>';

/** Called between slices with the share done, 0–1. The work goes on once it settles. */
export type OnProgress = (share: number) => unknown;

export const isSheetPart = (name: string) => /^xl\/worksheets\/[^/]+\.xml$/.test(name);

/** Each element of that name, whole. Some programs write a prefix, as in `<x:row>`. */
export function* elementsOf(xml: string, name: 'row' | 'si'): Generator<string> {
  const tag = `(?:\\w+:)?${name}`;
  for (const [element] of xml.matchAll(new RegExp(`<${tag}(?:\\s[^<>]*?)?(?:/>|>[^]*?</${tag}>)`, 'g')))
    yield element;
}

const ROW_NUMBER = /(<(?:\w+:)?(?:row|c)\s(?:[^<>]*\s)?r="[A-Z]*)(\d+)/g;
const STRING_NUMBER = /(\st="s"[^<>]*>\s*<(?:\w+:)?v>)(\d+)/g;

/** Moves rows down, and points their text cells into another list of strings. */
export function moveRows(xml: string, down: number, stringAt: (index: number) => number): string {
  return xml
    .replace(ROW_NUMBER, (_, before: string, row: string) => before + (Number(row) + down))
    .replace(STRING_NUMBER, (_, before: string, index: string) => before + stringAt(Number(index)));
}
