import { dayContextOf } from '@/lib/day/context';
import { loadWholePack } from '@/lib/packs/bundled';
import { follow } from '@/lib/runtime/follow';
import type { Runtime } from '@/lib/runtime/runtime';
import { widgetSource } from './source';

/** Redraws the widgets on a new day, pack, place or setting. Returns the way to stop. */
export function keepWidgetsFresh(runtime: Runtime) {
  const { services, settings, present } = runtime;
  const { widgets } = services;
  if (!widgets) return undefined;
  const context = dayContextOf(runtime);
  return follow(
    [settings.store, context.store, present],
    () => [
      settings.store.getState(),
      context.store.getState(),
      present.getState().zone,
      present.getState().today,
    ],
    () => Promise.all([context.loaded, loadWholePack()]).then(() => widgets.show(widgetSource(runtime))),
  );
}
