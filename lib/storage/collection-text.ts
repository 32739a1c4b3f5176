import type { Services } from '@/lib/services/services';
import type { CollectionFormat, Item } from './format';
import { isVersion, migrate, parseFields } from './versions';
import type { Write } from './writes';

export const itemKey = ({ key }: { key: string }, id: string) => `${key}.${id}`;

const idIn = (format: { key: string }, key: string) => key.slice(itemKey(format, '').length);

/** Undefined for a damaged item, or one from a later release. */
function parseItem<T extends Item>(format: CollectionFormat<T>, key: string, text: string): T | undefined {
  const { version, ...fields } = parseFields(text) ?? {};
  if (!isVersion(version) || version > format.version) return undefined;
  const { data: item } = format.schema.safeParse(migrate(format, version, fields));
  return item && key === itemKey(format, item.id) ? item : undefined;
}

async function storedKeys({ storage }: Services, format: { key: string }) {
  const prefix = itemKey(format, '');
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function storedTexts({ storage }: Services, keys: readonly string[]) {
  const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
  return pairs.filter((pair): pair is Write => pair[1] !== null);
}

/** Unreadable items stay where they are, since a later release may be able to open them. */
export async function readItems<T extends Item>(services: Services, format: CollectionFormat<T>) {
  const items: T[] = [];
  const unreadableIds: string[] = [];
  for (const [key, text] of await storedTexts(services, await storedKeys(services, format))) {
    const item = parseItem(format, key, text);
    if (item) items.push(item);
    else unreadableIds.push(idIn(format, key));
  }
  return { items, unreadableIds };
}

/** The writes that store `items`. An unreadable item in their way is copied aside. */
export async function writesForItems<T extends Item>(
  services: Services,
  format: CollectionFormat<T>,
  items: readonly T[],
): Promise<Write[] | 'too-many'> {
  const { version, limit } = format;
  const writes = items.map((item): Write => [itemKey(format, item.id), JSON.stringify({ version, ...item })]);
  const keys = writes.map(([key]) => key);
  if (limit !== undefined) {
    const present = await storedKeys(services, format);
    if (new Set([...present, ...keys]).size > Math.max(limit, present.length)) return 'too-many';
  }
  const setAside = (await storedTexts(services, keys))
    .filter(([key, text]) => !parseItem(format, key, text))
    .map(([key, text]): Write => [`unreadable.${key}.${services.clock.now()}`, text]);
  return [...setAside, ...writes];
}
