import { readItems, writesForItems } from '@/lib/storage/collection-text';
import type { DeclaredCollection } from '@/lib/storage/define';
import { isBackedUp, type Item } from '@/lib/storage/format';
import { isFields, migrate } from '@/lib/storage/versions';
import { BackupError } from './problem';
import { openSection, type BackupSection } from './section';

const editedAt = ({ updatedAt }: Item) => (updatedAt ? Date.parse(updatedAt) : 0);

/** A restore adds the items that are missing. Of two with one id the later edit wins, and none is deleted. */
export function collectionSection<T extends Item>(collectionOf: DeclaredCollection<T>): BackupSection {
  const { format } = collectionOf;
  const { key, backup, limit = Infinity } = format;
  if (!isBackedUp(backup)) throw new Error(`"${key}" is declared as left out of the backup.`);
  const { name: section, titleOf } = backup;
  const tooMany = () => new BackupError({ kind: 'too-many', section, limit });

  function check(content: unknown): T[] {
    const { version, fields } = openSection(format, section, content);
    if (!Array.isArray(fields.items)) throw new BackupError({ kind: 'bad-field', section, field: 'items' });
    if (fields.items.length > limit) throw tooMany();
    const items = new Map<string, T>();
    for (const written of fields.items) {
      const { data, error } = format.schema.safeParse(isFields(written) && migrate(format, version, written));
      if (!data || items.has(data.id)) {
        const field = String(error?.issues[0]?.path[0] ?? 'id');
        throw new BackupError({ kind: 'bad-field', section, field, position: items.size + 1 });
      }
      items.set(data.id, data);
    }
    return [...items.values()];
  }

  return {
    key,

    async collect(runtime) {
      const { load, store } = collectionOf(runtime);
      if (!(await load())) throw new BackupError({ kind: 'storage' });
      const { items, unreadableIds } = store.getState();
      // Sorted, so that the same data always gives the same file.
      const sorted = [...items].sort((a, b) => (a.id < b.id ? -1 : 1));
      const content = items.length > 0 ? { version: format.version, items: sorted } : undefined;
      return { content, unreadable: unreadableIds.length };
    },

    async plan({ services }, content) {
      const restored = check(content);
      const own = new Map((await readItems(services, format)).items.map((item) => [item.id, editedAt(item)]));
      const taken = restored.filter((item) => editedAt(item) > (own.get(item.id) ?? -Infinity));
      const writes = await writesForItems(services, format, taken);
      if (writes === 'too-many') throw tooMany();
      const updated = taken.filter(({ id }) => own.has(id)).length;
      const counts = { added: taken.length - updated, updated, kept: restored.length - taken.length };
      return { key, name: section, writes, counts, titles: titleOf && taken.map(titleOf) };
    },
  };
}
