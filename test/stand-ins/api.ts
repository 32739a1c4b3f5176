import type { SignedPack } from '@/core/api/packs';
import type { PalmResponse } from '@/core/api/palm';
import { ApiError, type Api, type ApiProblem } from '@/lib/services/api';
import { palmReading, rashifalTexts, RATES } from './replies';

/**
 * The backend as screens meet it. It starts unreachable: set `state` to 'online', to another problem,
 * or to 'waiting', which holds calls until `release()` or until they are cancelled.
 */
export function createApiStandIn() {
  const held: (() => void)[] = [];

  async function answer<T>(call: string, signal: AbortSignal | undefined, reply: () => T): Promise<T> {
    api.calls.push(call);
    if (api.state === 'waiting') {
      await new Promise<void>((resolve) => {
        held.push(resolve);
        signal?.addEventListener('abort', () => resolve());
      });
    }
    if (signal?.aborted) throw new ApiError('cancelled');
    if (api.state === 'online' || api.state === 'waiting') return reply();
    throw new ApiError(api.state, api.state === 'refused' ? api.refusal : {});
  }

  const api = {
    state: 'unreachable' as 'online' | 'waiting' | ApiProblem,
    refusal: { status: 503 } as { status: number; code?: string },
    rates: RATES,
    pack: null as SignedPack | null,
    /** Without it, a full reading of the chosen hand. */
    palm: undefined as PalmResponse | undefined,
    calls: [] as string[],
    release: () => held.splice(0).forEach((resume) => resume()),

    rashifal: (period, key, options) =>
      answer(`rashifal ${period} ${key}`, options?.signal, () => rashifalTexts(period, key)),
    forex: (options) => answer('forex', options?.signal, () => api.rates),
    latestPack: (version, options) => answer(`pack after ${version}`, options?.signal, () => api.pack),
    readPalm({ hand }, options) {
      options?.onProgress?.(0.5);
      return answer(`palm ${hand}`, options?.signal, () => api.palm ?? palmReading(hand));
    },
  } satisfies Api & Record<string, unknown>;
  return api;
}
