import { execFileSync } from 'node:child_process';
import { extendTailwindMerge } from 'tailwind-merge';
import { classes } from '@/lib/theme/classes';
import typeScale from '@/lib/theme/type-scale.json';

/** Tailwind takes these from our comments and code, though no view has them. */
const WORDS =
  /^!?(block|contents|fixed|flex|grid|hidden|inline|outline|relative|static|sticky|table|visible)$/;

test('any two classes of the app merge as they would by the table of all Tailwind', () => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli'), '-i', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'web' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const used = [...css.matchAll(/^\s*\.((?:\\.|[\w-])+)/gm)]
    .map(([, name]) => name.replaceAll('\\', ''))
    .filter((name) => !WORDS.test(name));
  expect(used.length).toBeGreaterThan(300);

  const full = extendTailwindMerge({
    extend: { classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] } },
  });
  const pairs = used.flatMap((first) =>
    used.flatMap((second) => (first === second ? [] : `${first} ${second}`)),
  );
  expect(pairs.filter((pair) => classes(pair) !== full(pair)).slice(0, 20)).toEqual([]);
});
