import { readdirSync, readFileSync } from 'node:fs';

const sources = ['app', 'components', 'core', 'device', 'lib'].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.test)\.tsx?$/.test(name) && !name.includes('node_modules'))
    .map((name) => `${folder}/${name}`),
);

// Jest has these libraries whole, so only a phone would show that scripts/without-unused-code.js drops them.
test.each([
  ['Reanimated', /react-native-reanimated|['"` :](animate-\w|transition[-'"`])|className=.*\btransition\b/],
  ['Jetpack Compose', /jetpack-compose|Stack\.Toolbar/],
  ['Zod’s messages', /\bz\.(core\.)?locales|zod\/(v4\/)?locales|from 'zod(\/v4)?'/],
])('nothing in the app needs %s', (_, use) => {
  expect(sources.filter((file) => use.test(readFileSync(file, 'utf8')))).toEqual([]);
});
