import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DayContext } from '@/core/day/day';
import { ownOffice } from '@/core/day/office';
import { cityChoiceOf, placeOf } from '@/lib/runtime/place';
import { perRuntime } from '@/lib/runtime/runtime';
import { officeOf } from './office';

/**
 * The pack and the user's choices that shape a day, for screens and for code outside them.
 * A new such choice joins `read`, the stores that are watched, and `loaded`.
 */
export const dayContextOf = perRuntime((runtime) => {
  const place = placeOf(runtime);
  const office = officeOf(runtime);

  const read = (): DayContext => ({
    almanac: runtime.pack.getState().almanac,
    office: ownOffice(office.store.getState()),
    city: place.getState().city,
  });

  const store = createStore(read);
  function refresh() {
    const context = read();
    if (!shallow(context, store.getState())) store.setState(context, true);
  }
  for (const source of [runtime.pack, place, office.store]) source.subscribe(refresh);

  return {
    store,
    /** Until this settles, the context holds the default choices. */
    loaded: Promise.all([cityChoiceOf(runtime).loaded, office.loaded]),
  };
});
