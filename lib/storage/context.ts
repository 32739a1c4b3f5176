import type { Services } from '@/lib/services/services';
import type { Queue } from './writes';

/** What all the open records and collections of one runtime share. */
export interface StorageContext {
  readonly services: Services;
  /** Keeps a read, its change and its write together. */
  readonly inTurn: Queue;
  /** Called when a change of the user's could not be saved. */
  onUnsaved(): void;
  /** Called whenever storage is seen to hold something that the user made. */
  onUserData(): void;
}
