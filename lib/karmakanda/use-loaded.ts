import { useEffect, useState } from 'react';

interface Outcome<T> {
  load: () => Promise<T>;
  value?: T;
  failed?: boolean;
}

/** Runs `load`, a stable function, for a part of the app that is split off. In a browser that can fail. */
export function useLoaded<T>(load: (() => Promise<T>) | undefined) {
  const [last, setLast] = useState<Outcome<T>>();
  const outcome = last?.load === load ? last : undefined;
  useEffect(() => {
    if (!load || outcome) return;
    let wanted = true;
    load().then(
      (value) => wanted && setLast({ load, value }),
      () => wanted && setLast({ load, failed: true }),
    );
    return () => {
      wanted = false;
    };
  }, [load, outcome]);
  return { value: outcome?.value, failed: !!outcome?.failed, retry: () => setLast(undefined) };
}
