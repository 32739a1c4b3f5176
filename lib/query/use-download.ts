import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import type * as z from 'zod/mini';
import { useStore } from 'zustand';
import { MINUTE_MS, type Instant } from '@/core/dates/types';
import { useRuntime } from '@/lib/runtime/runtime';
import type { Api } from '@/lib/services/api';
import { problemOf, whileConnected, type DownloadProblem } from './connection';
import { createPersister } from './persister';

const RETRY_MS = 5 * MINUTE_MS;

/** The last good answer to a call. */
export interface Copy<T> {
  readonly value: T;
  readonly fetchedAt: Instant;
}

export interface Download<T> {
  /** Where the one copy is kept, such as "forex". Slots are few and fixed, which bounds the cache. */
  slot: string;
  /** Whatever else `fetch` depends on, such as a day. */
  edition?: string;
  /** While false, neither storage nor the backend is asked. */
  enabled?: boolean;
  fetch(api: Api, signal: AbortSignal): Promise<T>;
  /** A stored value that fails it counts as none. */
  schema: z.ZodMiniType<T>;
  isFresh(copy: Copy<T>, now: Instant): boolean;
}

export interface Downloaded<T> {
  /** However old it is, and whatever has failed since. */
  copy?: Copy<T>;
  /** Storage is being read, or the backend asked. */
  busy: boolean;
  /** Why the last request failed, until the next begins. Without a copy, there is either this or `busy`. */
  problem?: DownloadProblem;
  refresh(): void;
}

/** Something from the backend, kept on the device and fetched again when it is no longer fresh. */
export function useDownload<T>({
  slot,
  edition,
  enabled = true,
  fetch,
  schema,
  isFresh,
}: Download<T>): Downloaded<T> {
  const { services, present } = useRuntime();
  const { api, clock, storage } = services;
  const persister = useMemo(() => createPersister(storage, slot, schema), [storage, slot, schema]);

  /** A copy from the future was made under a wrong clock. */
  const isDue = (copy?: Copy<T>) => !!copy && (copy.fetchedAt > clock.now() || !isFresh(copy, clock.now()));

  const { data, isFetching, error, refetch } = useQuery<Copy<T>, Error & { problem: DownloadProblem }>({
    queryKey: [slot],
    enabled,
    async queryFn({ signal }) {
      const answer = whileConnected(services, (stop) => fetch(api, stop), signal);
      const value = await answer.catch(async (cause: unknown) => {
        throw Object.assign(new Error('A download failed.'), { problem: await problemOf(cause, services) });
      });
      return { value, fetchedAt: clock.now() };
    },
    persister,
    // Age is for `isDue` to judge. A query that failed is stale all the same, and is tried again.
    staleTime: Infinity,
    gcTime: Infinity,
    refetchInterval: ({ state }) => (state.status === 'error' || isDue(state.data)) && RETRY_MS,
  });

  // Judged again as each minute passes.
  const due = useStore(present, () => enabled && isDue(data));
  useEffect(() => {
    if (due) void refetch({ cancelRefetch: false });
  }, [due, slot, edition, refetch]);

  return {
    copy: data,
    busy: isFetching || (!data && !error),
    problem: isFetching ? undefined : error?.problem,
    refresh: () => void refetch({ cancelRefetch: false }),
  };
}
