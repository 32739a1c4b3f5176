import titles from '@/assets/karmakanda/swasthani/titles.json';
import type { Bilingual } from '@/core/text/language';

export const SWASTHANI_PATH = '/karmakanda/swasthani';

export const chapterPath = (chapter: number) => `${SWASTHANI_PATH}/${chapter}`;

export const chapterTitle = (chapter: number): Bilingual => titles[chapter - 1]!;

/** Of a day's chapters, the one to open: the first that is unread, or else the last. */
export const chapterToOpen = (chapters: readonly number[], read: readonly number[]) =>
  chapters.find((chapter) => !read.includes(chapter)) ?? chapters[chapters.length - 1]!;
