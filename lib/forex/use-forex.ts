import { latestRatesSchema, rateHistorySchema, type LatestRates, type RateHistory } from '@/core/api/forex';
import { MINUTE_MS } from '@/core/dates/types';
import { useDownload, type Download } from '@/lib/query/use-download';

const FRESH_MS = 6 * 60 * MINUTE_MS;

const RATES: Download<LatestRates> = {
  slot: 'forex',
  fetch: (api, signal) => api.forex({ signal }),
  schema: latestRatesSchema,
  isFresh: ({ fetchedAt }, now) => now - fetchedAt <= FRESH_MS,
};

export const useRates = () => useDownload(RATES);

/** A year of one currency, which serves all three charts. It is fetched again if it ends before `publishedOn`. */
export const useRateHistory = (currency: string, publishedOn: string) =>
  useDownload<RateHistory>({
    slot: `forex.${currency}`,
    edition: publishedOn,
    fetch: (api, signal) => api.rateHistory(currency, { signal }),
    schema: rateHistorySchema,
    isFresh: ({ value, fetchedAt }, now) =>
      now - fetchedAt <= FRESH_MS && value.days.at(-1)!.publishedOn >= publishedOn,
  });
