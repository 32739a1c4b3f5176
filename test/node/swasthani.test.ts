import { openPackFile } from '@/almanac/bundled';
import { openChapter } from '@/core/karmakanda/open';
import { allChapters, chaptersOn, nextSwasthaniMonth } from '@/core/karmakanda/swasthani-month';
import { entryById } from '@/lib/karmakanda/catalog';
import { BUNDLED_FILES } from '@/lib/karmakanda/files';
import { rowsOf } from '@/lib/karmakanda/rows';
import { chapterTitle } from '@/lib/karmakanda/swasthani/chapters';
import { checked } from '../support/checked-texts';

const almanac = openPackFile();
const day = (iso) => almanac.calendar.dayOfIso(iso);
const open = (number, files = BUNDLED_FILES) =>
  openChapter(entryById('swasthani'), { number, title: chapterTitle(number) }, checked(files));

test('2083 has thirty evenings, and the last takes two chapters', () => {
  expect(nextSwasthaniMonth(almanac, day('2083-01-01'))).toEqual({
    year: 2083,
    first: day('2083-10-08'),
    last: day('2083-11-08'),
  });
  const days = ['2083-10-07', '2083-10-08', '2083-10-09', '2083-11-08', '2083-11-09'];
  expect(days.map((iso) => chaptersOn(almanac, day(iso)))).toEqual([[], [1], [2], [30, 31], []]);
  expect(chaptersOn(almanac, almanac.calendar.lastDay + 1)).toEqual([]);
});

test('every year from 2075 offers each chapter once, in order', () => {
  const lastYear = almanac.calendar.toBs(almanac.calendar.lastDay).year;
  for (let year = 2075; year <= lastYear; year++) {
    const offered = Array.from({ length: 365 }, (_, count) =>
      chaptersOn(almanac, day(`${year}-01-01`) + count),
    );
    expect([year, offered.flat()]).toEqual([year, allChapters()]);
  }
});

test('each chapter is a story of 250 to 400 words between the opening and closing verses', async () => {
  const beginnings = new Set();
  for (const number of allChapters()) {
    const text = await open(number);
    const [opening, { story }, closing] = text.body;
    const words = story.flatMap(({ ne }) => ne.split(' ')).length;
    expect([number, words >= 250 && words <= 400]).toEqual([number, true]);
    expect([opening, closing].map(({ passages }) => passages[0].verses.length)).toEqual([5, 3]);
    for (const paragraph of story.flatMap(Object.values))
      expect(paragraph.replace(/“[^“”]+”/g, '')).not.toMatch(/[“”]/);
    const keys = rowsOf(text).map(({ key }) => key);
    expect([...new Set(keys)]).toEqual(keys);
    beginnings.add(story[0].ne);
  }
  expect(beginnings.size).toBe(31);
});

test('a chapter loads no other', async () => {
  const chapters = BUNDLED_FILES.chapters.map((load) => jest.fn(load));
  await open(23, { ...BUNDLED_FILES, chapters });
  expect(allChapters().filter((number) => chapters[number - 1].mock.calls.length > 0)).toEqual([23]);
});
