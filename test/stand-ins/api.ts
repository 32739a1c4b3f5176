import type { RateTable } from '@/core/api/forex';
import type { SignedPack } from '@/core/api/packs';
import type { PalmResponse } from '@/core/api/palm';
import { ApiError, type Api, type ApiProblem } from '@/lib/services/api';
import { palmReading, rashifalAhead, rateHistory, RATES } from './replies';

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
    /** The days before `rates`, oldest first. */
    earlierRates: [] as RateTable[],
    pack: null as SignedPack | null,
    /** Without it, a full reading of the chosen hand. */
    palm: undefined as PalmResponse | undefined,
    calls: [] as string[],
    release: () => held.splice(0).forEach((resume) => resume()),

    rashifal: (period, key, options) =>
      answer(`rashifal ${period} ${key}`, options?.signal, () => rashifalAhead(period, key, options?.ahead)),
    forex: (options) =>
      answer('forex', options?.signal, () => ({ ...api.rates, previous: api.earlierRates.at(-1) })),
    rateHistory: (currency, options) =>
      answer(`history ${currency}`, options?.signal, () =>
        rateHistory([...api.earlierRates, api.rates], currency),
      ),
    latestPack: (version, options) => answer(`pack after ${version}`, options?.signal, () => api.pack),
    readPalm({ hand }, options) {
      options?.onProgress?.(0.5);
      return answer(`palm ${hand}`, options?.signal, () => api.palm ?? palmReading(hand));
    },
  } satisfies Api & Record<string, unknown>;
  return api;
}
