import type { CatalogEntry } from '@/core/karmakanda/schema';
import { createSearch } from '@/core/text/search';
import { CATALOG } from './catalog';

let search: ((query: string) => CatalogEntry[]) | undefined;

/** Finds texts by any of their names, in either script. The index is made at the first search, not at start-up. */
export function findTexts(query: string): CatalogEntry[] {
  search ??= createSearch(CATALOG, ({ title, aliases }) => [title.ne, title.en, ...aliases]);
  return search(query);
}
