import { openCollection, type StoredCollection } from './collection';
import type { CollectionFormat, Item, RecordFormat } from './format';
import { openRecord, type StoredRecord } from './record';
import type { Records } from './records';

/** Call it with the runtime to get the open record or collection. */
interface Declared<Format, Opened> {
  (runtime: { records: Records }): Opened;
  readonly format: Format;
}

export type DeclaredRecord<T> = Declared<RecordFormat<T>, StoredRecord<T>>;
export type DeclaredCollection<T extends Item> = Declared<CollectionFormat<T>, StoredCollection<T>>;

/** Declares a stored record. Export it and, unless it is left out, name it in `lib/backup/contents.ts`. */
export function defineRecord<T extends object>(format: RecordFormat<T>): DeclaredRecord<T> {
  const open = ({ records }: { records: Records }) =>
    records.open(format.key, (context) => openRecord(context, format));
  return Object.assign(open, { format });
}

/** Declares a stored collection, in the same way. */
export function defineCollection<T extends Item>(format: CollectionFormat<T>): DeclaredCollection<T> {
  const open = ({ records }: { records: Records }) =>
    records.open(format.key, (context) => openCollection(context, format));
  return Object.assign(open, { format });
}
