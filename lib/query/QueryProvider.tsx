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

export function QueryProvider({ children }: { children: ReactNode }) {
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
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
