import { useDeferredValue, type ReactNode } from 'react';

/** What lies below the first screen: it is drawn after the rest, so that the screen opens sooner. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
