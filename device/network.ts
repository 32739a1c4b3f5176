import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '@/lib/services/network';

// Not isInternetReachable: Android denies that on a local network, where a backend may well be.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export function createNetwork(): Network {
  return {
    isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
    subscribe(listener) {
      const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
      return () => subscription.remove();
    },
  };
}
