/*
 * Refuses a cycle between folders, or between the files of one folder. `import/no-cycle` cannot: it skips
 * type imports, and misses two folders that need each other through different files.
 */
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const ts = require('typescript');

/** An editor keeps ESLint running, so the files are read again after this long. */
const FRESH_MS = 30_000;

const withSlashes = (file) => file.replaceAll(path.sep, '/');

/** What a file imports, as paths from the root. Types, re-exports, `import()` and `require` all count. */
function importsOf(root, file, text) {
  return ts.preProcessFile(text, true, true).importedFiles.map(({ fileName, pos }) => {
    const target = fileName.startsWith('.')
      ? path.posix.join(file, '..', fileName)
      : fileName.replace(/^@\//, '');
    const isFolder = ['index.ts', 'index.tsx'].some((index) => existsSync(path.join(root, target, index)));
    return { target: isFolder ? `${target}/index` : target, position: pos };
  });
}

/**
 * The two things that an import links, taken where the paths part. So lib/a/x/one → lib/b/two links lib/a/
 * to lib/b/, lib/a/one → lib/a/x/two links lib/a/ to lib/a/x/, and within a folder it links the files.
 */
function linkOf(file, target) {
  const ends = [file, target].map((end) => end.replace(/\.tsx?$/, '').split('/'));
  const folders = ends.map((parts) => parts.slice(0, -1));
  if (folders[0].join() === folders[1].join()) return ends.map((parts) => parts.join('/'));
  const depth = ends[0].findIndex((part, index) => part !== ends[1][index]) + 1;
  return folders.map((parts) => `${parts.slice(0, depth).join('/')}/`);
}

/** What each folder or file under `top` imports, each with one file that does so. */
function readGraph(root, top) {
  const graph = new Map();
  for (const name of readdirSync(path.join(root, top), { recursive: true })) {
    if (!/\.tsx?$/.test(name) || /\.test\.|node_modules/.test(name)) continue;
    const file = `${top}/${withSlashes(name)}`;
    for (const { target } of importsOf(root, file, readFileSync(path.join(root, file), 'utf8'))) {
      const [from, to] = linkOf(file, target);
      graph.set(from, (graph.get(from) ?? new Map()).set(to, `${file} imports ${target}`));
    }
  }
  return graph;
}

const graphs = new Map();

function graphOf(root, top) {
  const key = path.join(root, top);
  if (!graphs.has(key) || Date.now() - graphs.get(key).readAt > FRESH_MS)
    graphs.set(key, { graph: readGraph(root, top), readAt: Date.now() });
  return graphs.get(key).graph;
}

/** The fewest imports that lead from `start` to `goal`, if any do. */
function route(graph, start, goal) {
  const routes = new Map([[start, []]]);
  for (const [reached, steps] of routes) {
    for (const [next, step] of graph.get(reached) ?? []) {
      if (!routes.has(next)) routes.set(next, [...steps, step]);
    }
  }
  return routes.get(goal);
}

module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: { cycle: '{{to}} already depends on {{from}}: {{steps}}.' },
  },
  create: (context) => ({
    Program() {
      const { cwd, filename, sourceCode } = context;
      const file = withSlashes(path.relative(cwd, filename));
      const graph = graphOf(cwd, file.split('/')[0]);
      for (const { target, position } of importsOf(cwd, file, sourceCode.text)) {
        const [from, to] = linkOf(file, target);
        const steps = route(graph, to, from)?.join('; ');
        if (!steps) continue;
        const loc = sourceCode.getLocFromIndex(position);
        context.report({ loc, messageId: 'cycle', data: { from, to, steps } });
      }
    },
  }),
};
