import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { useServices } from '@/lib/runtime/runtime';
import { onChanceToConnect } from './connection';

/**
 * Code that a browser downloads apart from the first screen. Once it has come, it outlives the runtime.
 * It is not a query, since TanStack Query is itself among that code.
 */
export function laterCode<Code>(download: () => Promise<Code>) {
  const store = createStore<{ code?: Code; failed?: boolean }>(() => ({}));
  let underWay = false;

  function load() {
    if (underWay) return;
    underWay = true;
    if (store.getState().failed) store.setState({ failed: false });
    download().then(
      (code) => store.setState({ code }),
      () => {
        underWay = false;
        store.setState({ failed: true });
      },
    );
  }

  /** Downloads the code once it is `needed`. A failure is tried again when the connection returns. */
  return function useCode(needed = true) {
    const services = useServices();
    const { code, failed = false } = useStore(store);
    const isAwaited = needed && !code;
    useEffect(() => {
      if (!isAwaited) return;
      load();
      return onChanceToConnect(services, load);
    }, [isAwaited, services]);
    return { code, failed, retry: load };
  };
}
