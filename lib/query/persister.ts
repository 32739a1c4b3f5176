import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey } from '@tanstack/react-query';
import * as z from 'zod/mini';
import type { KeyValueStorage } from '@/lib/services/storage';

const VERSION = '2';

/** The last instant that a `Date` can hold. */
const LAST_INSTANT = 8.64e15;

const version1Schema = z.object({ version: z.literal(1), fetchedAt: z.number(), value: z.unknown() });

/** Version 1 held the bare copy, without the query around it. */
function upgrade(stored: unknown, slot: string): unknown {
  const old = version1Schema.safeParse(stored).data;
  if (!old) return stored;
  const state = { data: old, dataUpdatedAt: old.fetchedAt };
  return { buster: VERSION, queryKey: [slot], queryHash: hashKey([slot]), state };
}

/** Keeps a query's last good answer under `cache.SLOT`, however old it grows. */
export function createPersister(storage: KeyValueStorage, slot: string, valueSchema: z.ZodMiniType) {
  const key = `cache.${slot}`;
  const copySchema = z.object({
    value: valueSchema,
    fetchedAt: z.number().check(z.gte(0), z.lte(LAST_INSTANT)),
  });
  const storedSchema = z.looseObject({ state: z.looseObject({ data: copySchema }) });

  return experimental_createQueryPersister({
    buster: VERSION,
    maxAge: Infinity,
    // The persister checks its own fields.
    deserialize: (text) => storedSchema.parse(upgrade(JSON.parse(text), slot)) as unknown as PersistedQuery,
    storage: {
      getItem: () => storage.getItem(key),
      // Full storage costs only the copy for next time.
      setItem: (_, text) => storage.setItem(key, text).catch(() => undefined),
      // A copy that cannot be read now may open later, so only a download replaces it.
      removeItem: () => undefined,
    },
  }).persisterFn;
}
