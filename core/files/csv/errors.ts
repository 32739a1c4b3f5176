/** Why a file could not be read as a table. */
export type CsvProblem =
  | { kind: 'not-utf8' }
  | { kind: 'stray-quote' }
  | { kind: 'missing-columns'; columns: string[] }
  | { kind: 'repeated-column'; column: string }
  | { kind: 'extra-cells'; value: string };

function explain(problem: CsvProblem): string {
  switch (problem.kind) {
    case 'not-utf8':
      return 'This is not UTF-8 text. Save the file as "CSV UTF-8".';
    case 'stray-quote':
      return 'A quotation mark is not closed. Close it, or double it if it is part of the text.';
    case 'missing-columns':
      return `The header has no column named ${problem.columns.map((name) => `"${name}"`).join(' or ')}.`;
    case 'repeated-column':
      return `Two columns could be "${problem.column}". Remove or rename one.`;
    case 'extra-cells':
      return `"${problem.value}" lies past the last column. Put quotes around a cell that holds the separator.`;
  }
}

export class CsvError extends Error {
  readonly problem: CsvProblem;
  readonly line: number;
  /** The message without its line number. */
  readonly reason: string;

  constructor(problem: CsvProblem, line: number) {
    super(`Line ${line}: ${explain(problem)}`);
    this.name = 'CsvError';
    this.problem = problem;
    this.line = line;
    this.reason = explain(problem);
  }
}
