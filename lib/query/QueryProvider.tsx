import type { ReactNode } from 'react';

export function QueryProvider({ children }: { children: ReactNode }) {
  return children;
}
