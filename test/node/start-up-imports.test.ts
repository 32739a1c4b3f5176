import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

const root = path.join(__dirname, '../..');

/** What a file loads with itself: types and `import()` do not count. */
const eagerImports = (file) =>
  ts
    .createSourceFile(file, readFileSync(path.join(root, file), 'utf8'), ts.ScriptTarget.Latest)
    .statements.filter((each) => each.moduleSpecifier && !(each.importClause ?? each).isTypeOnly)
    .map((each) => each.moduleSpecifier.text);

/** The shortest chain of imports from one of `entries` to a package, if there is one. */
function chainTo(library, entries) {
  const chains = new Map(entries.map((entry) => [entry, [entry]]));
  for (const [file, chain] of chains) {
    for (const name of eagerImports(file)) {
      if (name === library) return chain;
      const stem = name.startsWith('.') ? path.posix.join(file, '..', name) : name.replace(/^@\//, '');
      const next = [`${stem}.ts`, `${stem}.tsx`].find((each) => existsSync(path.join(root, each)));
      if (next && !chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
}

test('the app starts and shows Home without loading the ephemeris', () => {
  const firstScreen = ['index.ts', 'app/_layout.tsx', 'app/(tabs)/_layout.tsx', 'app/(tabs)/index.tsx'];
  expect(chainTo('astronomy-engine', firstScreen)).toBeUndefined();
});

test('the other screens leave the ephemeris until they need it', () => {
  const screens = ['app/(tabs)/calendar.tsx', 'components/shell/later-screens.ts'];
  expect(chainTo('astronomy-engine', screens)).toBeUndefined();
});

test('the same search finds the ephemeris behind a chart', () => {
  expect(chainTo('astronomy-engine', ['server/rashifal/gochara.ts'])).toEqual([
    'server/rashifal/gochara.ts',
    'core/sky/chart.ts',
    'core/sky/planets.ts',
  ]);
});
