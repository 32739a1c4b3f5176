import { ApiError, type Api } from '@/lib/services/api';

/** The backend at `baseUrl`. axios and the schemas load with the first call, not at start-up. */
export function createApi(baseUrl: string | undefined): Api {
  let client: Api | undefined;

  async function load(): Promise<Api> {
    if (!baseUrl) throw new ApiError('unreachable');
    try {
      return (client ??= (await import('./api-client')).createApiClient(baseUrl));
    } catch {
      // In a browser, the client is itself a download.
      throw new ApiError('unreachable');
    }
  }

  return {
    rashifal: async (...args) => (await load()).rashifal(...args),
    forex: async (...args) => (await load()).forex(...args),
    rateHistory: async (...args) => (await load()).rateHistory(...args),
    latestPack: async (...args) => (await load()).latestPack(...args),
    readPalm: async (...args) => (await load()).readPalm(...args),
  };
}
