/** Raised only by a change that an installed app would misread. Adding a field does not raise it. */
export const PACK_FORMAT = 1;

/** The columns run this far past both ends of the calendar, so that each lunar month that touches it is whole. */
export const MARGIN_DAYS = 32;

export const MONTH_STATUSES = ['published', 'disputed', 'provisional'] as const;
export const PANCHANGA_STATUSES = ['checked', 'calculated', 'provisional'] as const;
export const METHODS = ['surya-siddhanta', 'modern'] as const;

/** How many values each stored series has. Tithis are not stored: each is two karanas. */
export const CYCLES = {
  karana: 60,
  nakshatra: 27,
  yoga: 27,
  moonSign: 12,
  sunSign: 12,
  jupiterSign: 12,
} as const;
export type StoredSeries = keyof typeof CYCLES;
export const STORED_SERIES = Object.keys(CYCLES) as StoredSeries[];

export type PackProblem = 'newer-format' | 'bad-schema';

export class PackError extends Error {
  readonly problem: PackProblem;

  constructor(problem: PackProblem, message: string) {
    super(message);
    this.name = 'PackError';
    this.problem = problem;
  }
}
