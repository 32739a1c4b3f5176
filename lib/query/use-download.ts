import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { MINUTE_MS, type Instant } from '@/core/dates/types';
import { useRuntime } from '@/lib/runtime/runtime';
import type { Api } from '@/lib/services/api';
import { problemOf, whileConnected, type DownloadProblem } from './connection';
import { readCopy, writeCopy, type Copy } from './saved-copy';

const RETRY_MS = 5 * MINUTE_MS;

export interface Download<T> {
  /** Where the one copy is kept, such as "forex". Slots are few and fixed, which bounds the cache. */
  slot: string;
  /** Whatever else `fetch` depends on, such as a day. */
  edition?: string;
  fetch(api: Api, signal: AbortSignal): Promise<T>;
  /** Whether a stored value is sound. */
  accepts(value: unknown): boolean;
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
export function useDownload<T>({ slot, edition, fetch, accepts, isFresh }: Download<T>): Downloaded<T> {
  const { services, present } = useRuntime();
  const { api, clock, storage } = services;
  const copyKey = [slot, 'copy'];

  const { data: copy } = useQuery({
    queryKey: copyKey,
    queryFn: () => readCopy<T>(storage, slot, accepts),
    staleTime: Infinity,
    gcTime: Infinity,
  });

  // Judged again as each minute passes. A copy from the future was made under a wrong clock.
  const due = useStore(present, () => {
    const now = clock.now();
    return copy !== undefined && (!copy || copy.fetchedAt > now || !isFresh(copy, now));
  });

  const { isFetching, error, refetch } = useQuery<Instant, Error & { problem: DownloadProblem }>({
    queryKey: [slot, 'download', edition],
    async queryFn({ client, signal }) {
      const answer = whileConnected(services, (stop) => fetch(api, stop), signal);
      const value = await answer.catch(async (cause: unknown) => {
        throw Object.assign(new Error('A download failed.'), { problem: await problemOf(cause, services) });
      });
      const fetched = { value, fetchedAt: clock.now() };
      await writeCopy(storage, slot, fetched);
      client.setQueryData(copyKey, fetched);
      return fetched.fetchedAt;
    },
    // A failed refresh of a fresh copy is tried again too, or its message would outlast its cause.
    enabled: ({ state }) => due || state.status === 'error',
    refetchInterval: RETRY_MS,
  });

  return {
    copy: copy ?? undefined,
    busy: isFetching || (!copy && !error),
    problem: isFetching ? undefined : error?.problem,
    refresh: () => void refetch({ cancelRefetch: false }),
  };
}
