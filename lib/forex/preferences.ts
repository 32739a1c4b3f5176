import * as z from 'zod/mini';
import { useStore } from 'zustand';
import type { Rate } from '@/core/api/forex';
import { currencyIn } from '@/core/forex/country';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';
import { defineRecord } from '@/lib/storage/define';
import { withListed } from '@/lib/storage/record';
import { useZone } from '@/lib/time/use-time';

export const forexPreferencesOf = defineRecord({
  key: 'forex',
  version: 1,
  schema: z.object({ currency: z.nullable(z.string()), pinned: z.array(z.string()) }),
  defaults: { currency: null, pinned: [] },
  backup: { name: { en: 'Your currencies', ne: 'रोजेका मुद्रा' } },
});

const actionsOf = perRuntime((runtime) => {
  const { store, update } = forexPreferencesOf(runtime);
  return {
    choose: (currency: string) => void update({ currency }),
    togglePin(currency: string) {
      const pin = !store.getState().pinned.includes(currency);
      void update(({ pinned }) => ({ pinned: withListed(pinned, [currency], pin) }));
    },
  };
});

/** The rates with the pinned ones first, and the one that the calculator uses: the country's, until one is chosen. */
export function useCurrencies(published: readonly Rate[]) {
  const runtime = useRuntime();
  const { currency, pinned } = useStore(forexPreferencesOf(runtime).store);
  const isPinned = (rate: Rate) => pinned.includes(rate.currency);
  const rates = [...published.filter(isPinned), ...published.filter((rate) => !isPinned(rate))];
  const zone = useZone();
  const wanted = currency ?? currencyIn(zone);
  // The contract allows no empty table.
  const chosen = rates.find((rate) => rate.currency === wanted) ?? rates[0]!;
  return { rates, chosen, isPinned, ...actionsOf(runtime) };
}
