import { useStore } from 'zustand';
import { useRuntime } from './runtime';
import type { Settings } from './settings';

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
  return useStore(useRuntime().settings.store, (settings) => settings[name]);
}

export const useUpdateSettings = () => useRuntime().settings.update;
