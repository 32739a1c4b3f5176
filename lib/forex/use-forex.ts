import { rateTableSchema, type RateTable } from '@/core/api/forex';
import { MINUTE_MS } from '@/core/dates/types';
import { useDownload, type Download } from '@/lib/query/use-download';

const FRESH_MS = 6 * 60 * MINUTE_MS;

const RATES: Download<RateTable> = {
  slot: 'forex',
  fetch: (api, signal) => api.forex({ signal }),
  schema: rateTableSchema,
  isFresh: ({ fetchedAt }, now) => now - fetchedAt <= FRESH_MS,
};

export const useRates = () => useDownload(RATES);
