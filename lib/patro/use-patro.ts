import { useQuery } from '@tanstack/react-query';

export const loadPatro = async () => ({ ...(await import('./patro')) });

export type Patro = Awaited<ReturnType<typeof loadPatro>>;

/** Loads the ephemeris and the priest's words once they are `needed`, and keeps them. */
export const usePatro = (needed = true) =>
  useQuery({
    queryKey: ['patro'],
    queryFn: loadPatro,
    enabled: needed,
    staleTime: Infinity,
    gcTime: Infinity,
  });
