import type { Language } from '@/core/text/language';

export type Catalogue<T> = Readonly<Record<Language, T>>;

/** A feature's words. The Nepali must have exactly the English entries, or the type check fails. */
export function defineStrings<T extends object>(catalogue: { en: T; ne: NoInfer<T> }): Catalogue<T> {
  return catalogue;
}
