import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { asInstant } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useRuntime, useServices, useToast } from '@/lib/runtime/runtime';
import { historyOf } from './history';
import type { PalmReading } from './reading';
import { palmStrings } from './strings';

export function useHistory() {
  const t = useStrings(palmStrings);
  const toast = useToast();
  const history = historyOf(useRuntime());
  useEffect(() => {
    if (history.store.getState().status !== 'ready') void history.load();
  }, [history]);

  /** Tells the user how it went, and resolves to whether the readings are gone. */
  async function remove(ids: readonly string[]): Promise<boolean> {
    const gone = await history.remove(ids);
    toast(gone ? { message: t.deleted } : { message: t.notDeleted, tone: 'error' });
    return gone;
  }

  const { status, items, unreadableIds } = useStore(history.store);
  const newestFirst = [...items].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  return { status, readings: newestFirst, unreadable: unreadableIds, reload: history.load, remove };
}

/** Null until the photo is found, and if it is lost; the reading opens without it. */
export function useSavedPhoto({ photoUri }: PalmReading): string | null {
  const { files } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    files.uriOf(photoUri).then(setUri, () => setUri(null));
  }, [files, photoUri]);
  return uri;
}

export function useSavedAt({ createdAt }: PalmReading): string {
  const f = useFormat();
  const { day, minute } = wallClock(asInstant(Date.parse(createdAt)), f.zone);
  return `${f.bs(day)}, ${f.clockOnDate(minute)}`;
}
