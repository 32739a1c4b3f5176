import type { AlmanacBase } from '@/core/almanac/panchanga/types';

/** What a section's builder gets: the pack so far, opened as the phone opens it, with every override in. */
export interface BuildContext extends AlmanacBase {
  /** The folder of source tables. */
  readonly sources: string;
}
