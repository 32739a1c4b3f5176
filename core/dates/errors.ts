import { isoDate } from './iso';
import type { CivilDate, Era, TableStatus } from './types';

export type Unsettled = Exclude<TableStatus, 'published'>;

/** Why a date was refused. Screens put it into the user's language. */
export type DateProblem =
  | { kind: 'out-of-range'; first: CivilDate; last: CivilDate }
  | { kind: 'no-such-month'; month: number }
  | { kind: 'no-such-day'; date: CivilDate; daysInMonth: number; unsettled?: Unsettled }
  | { kind: 'wrong-weekday'; date: CivilDate; written: number; actual: number; unsettled?: Unsettled }
  | { kind: 'needs-day' }
  | { kind: 'unreadable' }
  | { kind: 'short-year' }
  | { kind: 'ambiguous-order' }
  | { kind: 'other-era'; written: Era };

const caveat = ({ date, unsettled }: { date: CivilDate; unsettled?: Unsettled }) =>
  unsettled ? ` The month lengths of ${date.year} are ${unsettled}.` : '';

function explain(problem: DateProblem): string {
  switch (problem.kind) {
    case 'out-of-range':
      return `The calendar covers ${problem.first.era} ${isoDate(problem.first)} to ${isoDate(problem.last)}.`;
    case 'no-such-month':
      return `There is no month ${problem.month}; months run from 1 to 12.`;
    case 'no-such-day':
      return `${problem.date.era} ${isoDate(problem.date)} does not exist: that month has ${problem.daysInMonth} days.${caveat(problem)}`;
    case 'wrong-weekday':
      return `${problem.date.era} ${isoDate(problem.date)} is day ${problem.actual + 1} of the week, not day ${problem.written + 1}.${caveat(problem)}`;
    case 'needs-day':
      return 'Write the day as a number.';
    case 'unreadable':
      return 'This is not a date. Write it as YYYY-MM-DD.';
    case 'short-year':
      return 'The year needs all four digits.';
    case 'ambiguous-order':
      return 'Either number could be the month. Put the year first or name the month.';
    case 'other-era':
      return `This is written as a date in ${problem.written}.`;
  }
}

export class DateError extends Error {
  readonly problem: DateProblem;

  constructor(problem: DateProblem) {
    super(explain(problem));
    this.name = 'DateError';
    this.problem = problem;
  }
}
