import entries from '@/assets/karmakanda/catalog.json';
import type { CatalogEntry } from '@/core/karmakanda/schema';

/** Titles and links alone. Other screens import it, so it is checked by a test and brings no schema along. */
export const CATALOG = entries as readonly CatalogEntry[];

export const readerPath = ({ id }: CatalogEntry) => `/karmakanda/${id}`;

export const entryById = (id: string) => CATALOG.find((entry) => entry.id === id);

export const relatedTo = ({ related = [] }: CatalogEntry) => related.flatMap((id) => entryById(id) ?? []);

/** The texts that are read at any of these festivals: rites first, then aartis and hymns. */
export const textsForFestivals = (ids: readonly string[]) =>
  CATALOG.filter(({ festivals }) => festivals?.some((id) => ids.includes(id)));
