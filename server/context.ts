import type { Instant } from '@/core/dates/types';

/** What every route's plugin is given. */
export interface ServerContext {
  /** The one folder that replicas share. It may be empty. */
  dataDir: string;
  now(): Instant;
}
