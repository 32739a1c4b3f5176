import type { NoHandReason } from '@/core/api/palm';
import { problemOf } from '@/lib/query/connection';
import { ApiError } from '@/lib/services/api';
import type { Services } from '@/lib/services/services';

/** Failures that are no fault of the photo, which is therefore worth sending again. */
const PASSING = ['offline', 'unreachable', 'timeout', 'busy', 'server'] as const;

export type Failure = (typeof PASSING)[number] | NoHandReason | 'bad-photo';

export const canRetry = (failure: Failure | undefined) => PASSING.some((passing) => passing === failure);

export async function failureOf(error: unknown, services: Services): Promise<Failure> {
  if (!(error instanceof ApiError)) return 'server';
  const problem = await problemOf(error, services);
  if (problem === 'offline' || problem === 'unreachable' || problem === 'timeout') return problem;
  const { status = 0 } = error;
  if ([429, 503].includes(status)) return 'busy';
  return [413, 415, 422].includes(status) ? 'bad-photo' : 'server';
}
