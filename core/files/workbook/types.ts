/** A `Date` stands for what the cell shows, read in UTC. */
export type CellValue = string | number | boolean | Date | null;

export interface Worksheet {
  readonly name: string;
  /** From the sheet's first row, with the empty ones. */
  readonly rows: readonly (readonly CellValue[])[];
}

export interface Workbook {
  readonly kind: 'workbook';
  readonly sheets: readonly Worksheet[];
  /** Such cells are read as the values that they last gave. */
  readonly hasFormulas: boolean;
}

export interface WorkbookLimits {
  readonly rows: number;
  readonly columns: number;
  readonly unzippedBytes: number;
}

export type WorkbookProblem = {
  kind: 'too-many-rows' | 'too-many-columns' | 'too-large-unzipped' | 'not-xlsx' | 'damaged-workbook';
};

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
