const folders = [
  'app',
  'components',
  'lib',
  'device',
  'core',
  'almanac',
  'server',
  'dev',
  'test',
  'bench',
  'scripts',
];

/** What each shipping folder may import besides itself. */
const mayImport = {
  app: ['components', 'lib', 'core'],
  components: ['lib', 'core'],
  lib: ['core'],
  device: ['lib', 'core'],
  core: [],
  almanac: ['core'],
  server: ['core'],
};

/**
 * A row imports only itself and the rows before it. Folders that are not listed, as the features are not,
 * make up the last row.
 */
const rowsIn = {
  core: [['text'], ['dates'], ['files'], ['sky'], ['places'], ['almanac'], ['day'], ['api']],
  'core/almanac': [
    ['columns'],
    ['panchanga'],
    ['observance'],
    ['festivals', 'muhurat', 'eclipses', 'planets'],
    ['pack'],
  ],
};

/** The zones of `import/no-restricted-paths`. */
module.exports = [
  ...Object.entries(mayImport).map(([folder, allowed]) => ({
    target: `./${folder}`,
    from: folders
      .filter((other) => other !== folder && !allowed.includes(other))
      .map((other) => `./${other}`),
  })),
  { target: ['./index.ts', './start.tsx', './routes.tsx'], from: ['./dev', './test'] },
  ...Object.entries(rowsIn).flatMap(([parent, rows]) =>
    rows.map((row, index) => {
      const allowed = rows.slice(0, index + 1).flat();
      return {
        target: row.map((folder) => `./${parent}/${folder}`),
        from: `./${parent}`,
        except: allowed,
        message: `Of ${parent}/, this folder may import only ${allowed.join(', ')}.`,
      };
    }),
  ),
];
