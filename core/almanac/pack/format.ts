/** Raised only by a change that an installed app would misread. Adding a field does not raise it. */
export const PACK_FORMAT = 1;

/** The columns run this far past both ends of the calendar, so that each lunar month that touches it is whole. */
export const MARGIN_DAYS = 32;

export const MONTH_STATUSES = ['published', 'disputed', 'provisional'] as const;
export const PANCHANGA_STATUSES = ['checked', 'calculated', 'provisional'] as const;
export const METHODS = ['surya-siddhanta', 'modern'] as const;

export type PackProblem = 'newer-format' | 'bad-schema';

export class PackError extends Error {
  readonly problem: PackProblem;

  constructor(problem: PackProblem, message: string) {
    super(message);
    this.name = 'PackError';
    this.problem = problem;
  }
}
