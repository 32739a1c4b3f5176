import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { DayContext } from '@/core/day/day';
import { ownOffice } from '@/core/day/office';
import { cityChoiceOf, otherCity } from '@/lib/places/city';
import { perRuntime } from '@/lib/runtime/runtime';
import { officeOf } from './office';

/**
 * The pack and the user's choices that shape a day, for screens and for code outside them.
 * A new such choice joins `read`, the stores that are watched, and `loaded`.
 */
export const dayContextOf = perRuntime((runtime) => {
  const cityChoice = cityChoiceOf(runtime);
  const office = officeOf(runtime);

  const read = (): DayContext => ({
    almanac: runtime.pack.getState().almanac,
    office: ownOffice(office.store.getState()),
    city: otherCity(cityChoice.store.getState()),
  });

  const store = createStore(read);
  function refresh() {
    const context = read();
    if (!shallow(context, store.getState())) store.setState(context, true);
  }
  for (const source of [runtime.pack, cityChoice.store, office.store]) source.subscribe(refresh);

  return {
    store,
    /** Until this settles, the context holds the default choices. */
    loaded: Promise.all([cityChoice.loaded, office.loaded]),
  };
});
