import { use, useEffect, useState } from 'react';
import { ServicesContext } from '@/lib/services/services';
import { followClock } from '@/lib/runtime/present';
import type { Runtime } from '@/lib/runtime/runtime';
import { startRuntime } from './start-runtime';

/** Starts the runtime on the entry point's services. `generation` grows each time it is replaced. */
export function useStartedRuntime() {
  const services = use(ServicesContext);
  if (!services) throw new Error('The entry point handed in no services.');
  const [started, setStarted] = useState<{ runtime: Runtime; generation: number }>();
  const [failure, setFailure] = useState<Error>();

  useEffect(() => {
    const adopt = (runtime: Runtime) =>
      setStarted((last) => ({ runtime, generation: (last?.generation ?? 0) + 1 }));
    startRuntime(services, adopt).then(adopt, setFailure);
  }, [services]);
  useEffect(() => started && followClock(started.runtime), [started]);
  useEffect(() => started?.runtime.records.followOtherTabs(), [started]);

  if (failure) throw failure;
  return started;
}
