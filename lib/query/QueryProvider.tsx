import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { perRuntime, useRuntime } from '@/lib/runtime/runtime';
import { onChanceToConnect } from './connection';

const clientOf = perRuntime(
  () =>
    new QueryClient({
      defaultOptions: {
        // A request is always tried, since the system is sometimes wrong about being offline.
        queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
        mutations: { networkMode: 'always' },
      },
    }),
);

/** Every one of these gives the runtime's one client. */
export function QueryProvider({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={clientOf(useRuntime())}>{children}</QueryClientProvider>;
}

/** Tries failed queries again when the app returns to the front or reconnects. */
export function useQueriesFollowNetwork() {
  const runtime = useRuntime();
  const client = clientOf(runtime);
  const { network } = runtime.services;
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      void network.isOnline().then(setOnline);
      return network.subscribe(setOnline);
    });
  }, [network]);
  useEffect(
    () =>
      onChanceToConnect(runtime.services, () => {
        void client.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
      }),
    [client, runtime],
  );
}
