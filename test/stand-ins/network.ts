import type { Network } from '@/lib/services/network';

/** Starts offline. */
export function createNetworkStandIn() {
  let online = false;
  const listeners = new Set<(online: boolean) => void>();
  return {
    isOnline: async () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(next: boolean) {
      online = next;
      listeners.forEach((listener) => listener(online));
    },
  } satisfies Network & Record<string, unknown>;
}
