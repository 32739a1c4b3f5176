import { ApiError, type ApiProblem } from '@/lib/services/api';
import type { Services } from '@/lib/services/services';

/** 'offline' is the device's state; 'unreachable' is a server that a connected device cannot reach. */
export type DownloadProblem = Exclude<ApiProblem, 'cancelled'> | 'offline';

/** What a lost connection can look like. Any other problem came with an answer. */
const SILENCES: readonly ApiProblem[] = ['unreachable', 'timeout', 'cut-off', 'cancelled'];

export async function problemOf(error: unknown, { network }: Services): Promise<DownloadProblem> {
  const problem = error instanceof ApiError ? error.problem : 'unreachable';
  if (SILENCES.includes(problem) && !(await network.isOnline())) return 'offline';
  return problem === 'cancelled' ? 'cut-off' : problem;
}

/** Cancels `call` if the connection drops, or on `signal`. Otherwise it would wait out its time limit. */
export async function whileConnected<T>(
  { network }: Services,
  call: (signal: AbortSignal) => Promise<T>,
  signal?: AbortSignal,
): Promise<T> {
  const request = new AbortController();
  signal?.addEventListener('abort', () => request.abort());
  const stop = network.subscribe((online) => online || request.abort());
  try {
    return await call(request.signal);
  } finally {
    stop();
  }
}

/** Calls back when the app returns to the front or the device reconnects. Returns the way to stop. */
export function onChanceToConnect({ clock, network }: Services, listener: () => void): () => void {
  const stops = [clock.onResume(listener), network.subscribe((online) => online && listener())];
  return () => stops.forEach((stop) => stop());
}
