/** Raised only by a change that an installed app would misread. Adding a field does not raise it. */
export const PACK_FORMAT = 1;

/** Every builder has written at least this much, so a pack with less is damaged and not merely old. */
export const FIRST_RELEASE = { sections: ['festivals', 'holidays', 'muhurats'], lastYear: 2100 };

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

export function checkFormat(json: unknown): void {
  const format = (json as { format?: unknown } | null | undefined)?.format;
  if (typeof format === 'number' && format > PACK_FORMAT)
    throw new PackError(
      'newer-format',
      `The pack has format ${format}; this app reads format ${PACK_FORMAT}.`,
    );
  if (format !== PACK_FORMAT) throw new PackError('bad-schema', 'This is not an almanac pack.');
}

export const asPackError = (error: unknown) =>
  new PackError('bad-schema', `The pack is damaged. ${(error as Error).message}`);
