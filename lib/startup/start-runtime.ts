import { createStore } from 'zustand/vanilla';
import { commonStrings } from '@/lib/i18n/common-strings';
import { loadAlmanac } from '@/lib/packs/load-almanac';
import type { Services } from '@/lib/services/services';
import { settingsOf } from '@/lib/runtime/settings';
import { cityChoiceOf } from '@/lib/runtime/place';
import { readPresent } from '@/lib/runtime/present';
import type { Runtime, Toast } from '@/lib/runtime/runtime';
import { openRecords } from '@/lib/storage/records';
import { sealable } from './sealable';

async function erase(services: Services): Promise<boolean> {
  const { storage, files, sharing, notifications, photos, phoneCalendar } = services;
  // This comes first, since storage holds the calendar's id.
  const calendar = await Promise.allSettled([phoneCalendar?.remove()]);
  const outcomes = await Promise.allSettled([
    notifications.cancelAll(),
    sharing.forgetSavedFiles(),
    photos.discardAll(),
    storage.getAllKeys().then((keys) => (keys.length > 0 ? storage.multiRemove(keys) : undefined)),
    files.list().then((names) => Promise.all(names.map((name) => files.remove(name)))),
  ]);
  return [...calendar, ...outcomes].every(({ status }) => status === 'fulfilled');
}

function announce(runtime: Runtime, key: 'notSaved' | 'erased' | 'notErased', tone?: Toast['tone']) {
  const { language } = runtime.settings.store.getState();
  runtime.toasts.setState({ toast: { message: commonStrings[language][key], tone } });
}

/** Reads the settings, the city and the pack. `onReplaced` gets the runtime that follows an erase. */
export async function startRuntime(device: Services, onReplaced: (next: Runtime) => void): Promise<Runtime> {
  const { services, seal } = sealable(device);
  const records = openRecords(services, () => announce(runtime, 'notSaved', 'error'));
  const settings = settingsOf({ records });
  const [almanac] = await Promise.all([
    loadAlmanac(services),
    settings.loaded,
    cityChoiceOf({ records }).loaded,
  ]);

  const runtime: Runtime = {
    services,
    records,
    settings,
    pack: createStore(() => ({ almanac })),
    present: createStore(() => readPresent(services, settings.store.getState())),
    toasts: createStore(() => ({})),
    async eraseAll() {
      await seal();
      const erased = await erase(device);
      const next = await startRuntime(device, onReplaced);
      if (erased) announce(next, 'erased');
      else announce(next, 'notErased', 'error');
      onReplaced(next);
    },
  };
  return runtime;
}
