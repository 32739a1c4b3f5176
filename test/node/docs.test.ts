import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');
const SOURCE_FOLDERS =
  'almanac|app|assets|bench|components|core|dev|device|docs|lib|public|scripts|server|test|\\.ci';
const SOURCE_PATH = new RegExp(`(?<=[\`\\s]|'@/)(?:${SOURCE_FOLDERS})/[\\w./()[\\]*-]*`, 'g');
/** A capitalised part or a star stands for any name, and `npm run dev` makes its own data folder. */
const NOT_IN_THE_TREE = /\b[A-Z]{2,}\b|\*|^dev\/data\//;

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8');
const exists = (file) => existsSync(path.join(ROOT, file));
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const prose = (page) => read(page).replace(/^```[^]*?^```/gm, '');
const pagesUnder = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.md'))
    .map((file) => path.join(folder, file));

/** The anchors that GitHub gives a page's headings. */
const anchorsOf = (page) =>
  captures(prose(page), /^#+ (.+)$/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{M}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function leadsSomewhere(page, link) {
  const [file, anchor] = link.split('#');
  const target = file ? path.join(path.dirname(page), file) : page;
  return exists(target) && (!anchor || anchorsOf(target).includes(anchor));
}

const pages = ['README.md', 'CHANGELOG.md', 'LOOK.md', ...pagesUnder('docs'), ...pagesUnder('test/fixtures')];
const { scripts } = JSON.parse(read('package.json'));

test.each(pages)('every link, source path and command in %s exists', (page) => {
  const links = captures(prose(page), /\]\((?!https?:)([^)]+)\)/g);
  const paths = read(page).match(SOURCE_PATH) ?? [];
  const commands = captures(read(page), /npm run (?:-s )?([\w:-]+)/g);
  const suites = captures(read(page), /npm run bench -- ([a-z-]+)/g);

  expect([
    ...links.filter((link) => !leadsSomewhere(page, link)),
    ...paths.filter((file) => !NOT_IN_THE_TREE.test(file) && !exists(file)),
    ...commands.filter((command) => !(command in scripts)),
    ...suites.filter((suite) => !exists(`bench/${suite}.bench.ts`)),
  ]).toEqual([]);
});

test('the README links to every page of the manual', () => {
  expect(pagesUnder('docs').filter((page) => !read('README.md').includes(`](${page}`))).toEqual([]);
});
