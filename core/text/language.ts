export const LANGUAGES = ['ne', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One name or sentence in both languages. */
export type Bilingual = Readonly<Record<Language, string>>;

/** Each is written in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'ne', label: 'नेपाली' },
  { value: 'en', label: 'English' },
] as const;
