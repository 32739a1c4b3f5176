export const LANGUAGES = ['ne', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One name or sentence in both languages. */
export type Bilingual = Readonly<Record<Language, string>>;
