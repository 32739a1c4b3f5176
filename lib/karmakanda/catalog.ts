import entries from '@/assets/karmakanda/catalog.json';
import type { CatalogEntry } from '@/core/karmakanda/schema';

/** Titles and links alone. Other screens import it, so it is checked by a test and brings no schema along. */
export const CATALOG = entries as readonly CatalogEntry[];

export const readerPath = ({ id }: CatalogEntry) => `/karmakanda/${id}`;
