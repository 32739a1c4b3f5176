import { ApiError, type ApiProblem } from '@/lib/services/api';
import type { Services } from '@/lib/services/services';

/** 'offline' is the device's state; 'unreachable' is a server that a connected device cannot reach. */
export type DownloadProblem = Exclude<ApiProblem, 'cancelled'> | 'offline';

export async function problemOf(error: unknown, { network }: Services): Promise<DownloadProblem> {
  const problem = error instanceof ApiError ? error.problem : 'unreachable';
  if (problem !== 'unreachable' && problem !== 'cancelled') return problem;
  return (await network.isOnline()) ? 'unreachable' : 'offline';
}

/** Calls back when the app returns to the front or the device reconnects. Returns the way to stop. */
export function onChanceToConnect({ clock, network }: Services, listener: () => void): () => void {
  const stops = [clock.onResume(listener), network.subscribe((online) => online && listener())];
  return () => stops.forEach((stop) => stop());
}
