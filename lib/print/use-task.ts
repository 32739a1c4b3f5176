import { useRef, useState } from 'react';
import { useToast } from '@/lib/runtime/runtime';

/** For buttons that hand over to the system: runs one named task at a time, and tells of a failure. */
export function useTask<Name extends string>() {
  const toast = useToast();
  const taken = useRef(false);
  const [busy, setBusy] = useState<Name>();

  async function run(name: Name, failure: string, task: () => Promise<unknown>) {
    if (taken.current) return;
    taken.current = true;
    setBusy(name);
    try {
      await task();
    } catch {
      toast({ message: failure, tone: 'error' });
    }
    taken.current = false;
    setBusy(undefined);
  }

  return { busy, run };
}
