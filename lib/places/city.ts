import { useStore } from 'zustand';
import { cityChoiceOf, placeOf } from '@/lib/runtime/place';
import { useRuntime } from '@/lib/runtime/runtime';

export const usePlace = () => useStore(placeOf(useRuntime()));

/** The city whose facts stand beside Kathmandu's, if any. */
export const useCity = () => usePlace().city;

/** The city that the user picked, as opposed to one that follows from the zone. */
export const useChosenCity = () => useStore(cityChoiceOf(useRuntime()).store, ({ city }) => city);
