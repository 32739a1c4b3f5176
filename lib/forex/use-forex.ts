import { useStore } from 'zustand';
import { rateTableSchema, type Rate, type RateTable } from '@/core/api/forex';
import { MINUTE_MS } from '@/core/dates/types';
import { useDownload, type Download } from '@/lib/query/use-download';
import { definePreferences, perRuntime, useRuntime } from '@/lib/runtime/runtime';
import { isString } from '@/lib/runtime/stored-record';

const FRESH_MS = 6 * 60 * MINUTE_MS;

const RATES: Download<RateTable> = {
  slot: 'forex',
  fetch: (api, signal) => api.forex({ signal }),
  accepts: (value) => rateTableSchema.safeParse(value).success,
  isFresh: ({ fetchedAt }, now) => now - fetchedAt <= FRESH_MS,
};

export const useRates = () => useDownload(RATES);

const preferencesOf = definePreferences({
  key: 'forex',
  version: 1,
  defaults: { currency: 'USD', pinned: [] as readonly string[] },
  accepts: { currency: isString, pinned: (value) => Array.isArray(value) && value.every(isString) },
});

const actionsOf = perRuntime((runtime) => {
  const { store, update } = preferencesOf(runtime);
  return {
    choose: (currency: string) => void update({ currency }),
    togglePin(currency: string) {
      const { pinned } = store.getState();
      const others = pinned.filter((code) => code !== currency);
      void update({ pinned: others.length < pinned.length ? others : [...pinned, currency] });
    },
  };
});

/** The rates with the pinned ones first, and the one that the calculator uses. */
export function useCurrencies(published: readonly Rate[]) {
  const runtime = useRuntime();
  const { currency, pinned } = useStore(preferencesOf(runtime).store);
  const isPinned = (rate: Rate) => pinned.includes(rate.currency);
  const rates = [...published.filter(isPinned), ...published.filter((rate) => !isPinned(rate))];
  // The contract allows no empty table.
  const chosen = rates.find((rate) => rate.currency === currency) ?? rates[0]!;
  return { rates, chosen, isPinned, ...actionsOf(runtime) };
}
