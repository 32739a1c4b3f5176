import { useEffect, useState } from 'react';
import { useServices } from '@/lib/runtime/runtime';

/** Only for an early notice: the upload is always tried, since the system can be wrong. */
export function useOnline(): boolean {
  const { network } = useServices();
  const [online, setOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setOnline, () => undefined);
    return network.subscribe(setOnline);
  }, [network]);
  return online;
}
