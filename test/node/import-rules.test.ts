/* Lints a small made-up project with our real configuration, to show that each rule on imports can fail. */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ORDER = 'import/no-restricted-paths';
const CYCLE = 'ghadipala/no-cycle';

const LEAF = 'export const thing = 1; export type Thing = number;';
const value = (from) => `import { thing } from '${from}'; export const other = thing;`;
const type = (from) => `import type { Thing } from '${from}'; export type Other = Thing;`;
const reExport = (from) => `export * from '${from}';`;
const lazy = (from) => `export const load = () => import('${from}');`;

/** Each case has the rules that refuse its first file, and all of its files. */
const CASES = {
  'an import from an earlier row': [[], { 'core/day/a': value('../text/leaf'), 'core/text/leaf': LEAF }],
  'an import from a later row': [[ORDER], { 'core/dates/a': value('../sky/leaf'), 'core/sky/leaf': LEAF }],
  'a type from a later row, by the alias': [[ORDER], { 'core/files/a': type('@/core/sky/leaf') }],
  'a row that imports a new feature': [
    [ORDER],
    { 'core/api/a': type('../novel/leaf'), 'core/novel/leaf': LEAF },
  ],
  'a part of the almanac that imports the pack': [
    [ORDER],
    { 'core/almanac/festivals/a': type('../pack/leaf'), 'core/almanac/pack/leaf': LEAF },
  ],
  'the core importing the app': [[ORDER], { 'core/places/a': type('@/lib/end/leaf'), 'lib/end/leaf': LEAF }],
  'a new feature that uses another': [[], { 'core/newer/a': value('../novel/leaf') }],
  'two features that need each other through different files': [
    [CYCLE],
    {
      'core/one/a': value('../two/leaf'),
      'core/two/a': type('../one/leaf'),
      'core/one/leaf': LEAF,
      'core/two/leaf': LEAF,
    },
  ],
  'a ring of three folders, through subfolders, a re-export and a lazy import': [
    [CYCLE],
    {
      'lib/red/out/a': reExport('@/lib/green/leaf'),
      'lib/green/a': lazy('@/lib/blue'),
      'lib/blue/a': type('../red/in/leaf'),
      'lib/green/leaf': LEAF,
      'lib/blue/index': LEAF,
      'lib/red/in/leaf': LEAF,
    },
  ],
  'a folder that only uses one of that ring': [[], { 'lib/user/a': value('@/lib/green/leaf') }],
  'a folder and its subfolder that need each other': [
    [CYCLE],
    { 'lib/outer/a': reExport('./inner/a'), 'lib/outer/inner/a': type('../leaf'), 'lib/outer/leaf': LEAF },
  ],
  'two files that need each other’s types': [
    [CYCLE],
    { 'lib/pair/a': type('./b'), 'lib/pair/b': type('./a') },
  ],
  'a ring that only a test closes': [
    [],
    { 'lib/tested/a': value('../end/leaf'), 'lib/end/a.test': reExport('../tested/a') },
  ],
};

const ours = (file) => path.join(__dirname, '../..', file);
let project;
let results;

beforeAll(() => {
  project = realpathSync(mkdtempSync(path.join(tmpdir(), 'import-rules-')));
  writeFileSync(path.join(project, 'tsconfig.json'), '{"compilerOptions": {"paths": {"@/*": ["./*"]}}}');
  for (const [name, text] of Object.values(CASES).flatMap(([, files]) => Object.entries(files))) {
    mkdirSync(path.join(project, name, '..'), { recursive: true });
    writeFileSync(path.join(project, `${name}.ts`), text);
  }
  const { stdout, stderr } = spawnSync(
    process.execPath,
    [ours('node_modules/eslint/bin/eslint.js'), '--config', ours('eslint.config.js'), '--format', 'json'],
    { cwd: project, encoding: 'utf8' },
  );
  if (!stdout) throw new Error(stderr);
  results = JSON.parse(stdout);
});

afterAll(() => rmSync(project, { recursive: true }));

const messagesOf = (name) =>
  results.find(({ filePath }) => filePath === path.join(project, `${name}.ts`)).messages;

for (const [name, [rules, files]] of Object.entries(CASES)) {
  test(`lint ${rules.length > 0 ? 'refuses' : 'allows'} ${name}`, () => {
    expect(messagesOf(Object.keys(files)[0]).map(({ ruleId }) => ruleId)).toEqual(rules);
  });
}

test('a refused cycle names the imports that close it', () => {
  expect(messagesOf('lib/red/out/a')[0].message).toBe(
    'lib/green/ already depends on lib/red/: lib/green/a.ts imports lib/blue/index; lib/blue/a.ts imports lib/red/in/leaf.',
  );
});
