import type { NoHandReason } from '@/core/api/palm';
import { ApiError } from '@/lib/services/api';

/** Failures that are no fault of the photo, which is therefore worth sending again. */
const PASSING = ['offline', 'timeout', 'busy', 'server'] as const;

export type Failure = (typeof PASSING)[number] | NoHandReason | 'bad-photo';

export const canRetry = (failure: Failure | undefined) => PASSING.some((passing) => passing === failure);

export function failureOf(error: unknown): Failure {
  if (!(error instanceof ApiError)) return 'server';
  const { problem, status = 0 } = error;
  if (problem === 'unreachable' || problem === 'cut-off') return 'offline';
  if (problem === 'timeout') return 'timeout';
  if ([429, 503].includes(status)) return 'busy';
  return [413, 415, 422].includes(status) ? 'bad-photo' : 'server';
}
