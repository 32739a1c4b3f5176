import type * as z from 'zod/mini';
import type { Bilingual } from '@/core/text/language';
import type { Services } from '@/lib/services/services';
import type { Versioned } from './versions';

/** For what the app notes for itself. `leftOut` says why the user would not miss it. */
interface LeftOut {
  leftOut: string;
}

export interface RecordBackup<T> {
  /** What the preview of a restore calls it. */
  name: Bilingual;
  /** Fields that describe this device, and so do not travel. */
  deviceOnly?: readonly (keyof T)[];
  /** Groups of fields that a restore takes whole or not at all. Any other list or map is joined. */
  takenWhole?: readonly (readonly (keyof T)[])[];
}

/** One small object under one key, stored as `{ version, ...fields }`. A new field needs no new version. */
export interface RecordFormat<T> extends Versioned {
  key: string;
  /** A `z.object`. A stored field that fails it gives way to its default, alone. */
  schema: z.ZodMiniType<T> & { shape: Readonly<Record<string, z.ZodMiniType>> };
  defaults: NoInfer<T> | ((services: Services) => NoInfer<T>);
  backup: RecordBackup<NoInfer<T>> | LeftOut;
}

export interface Item {
  readonly id: string;
  /** An ISO time. Of two items with one id, a restore keeps the later edit; without this, the device's. */
  readonly updatedAt?: string;
}

export interface CollectionBackup<T> {
  /** What the preview of a restore calls the collection. */
  name: Bilingual;
  /** What it calls one item. */
  titleOf?(item: T): string;
}

/** Items stored as `{ version, ...item }` under `KEY.ID`, so that a save or damage to one touches no other. */
export interface CollectionFormat<T extends Item> extends Versioned {
  key: string;
  /** It must accept its own output, which is what gets stored. */
  schema: z.ZodMiniType<T>;
  /** The most items that it holds. */
  limit?: number;
  backup: CollectionBackup<NoInfer<T>> | LeftOut;
}

export const isBackedUp = <B extends object>(backup: B | LeftOut): backup is B => !('leftOut' in backup);
