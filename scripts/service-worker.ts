import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const integrityOf = (file: string) =>
  `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;

/**
 * Writes the worker that keeps the site in `folder` for use offline.
 *
 * In the middle of an upload a host answers with old files, half files, or index.html for a missing one.
 * So each file is listed with its digest: one wrong file fails the install, the version in use stays,
 * and the next opening tries again. Files named by their content keep a revision too, which makes
 * Workbox fetch them past the browser's own cache, where such an answer may have stuck.
 */
export async function writeServiceWorker(folder: string) {
  const { count, size, warnings } = await generateSW({
    swDest: path.join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    manifestTransforms: [
      (files) => ({
        manifest: files.map((file) => ({ ...file, integrity: integrityOf(path.join(folder, file.url)) })),
      }),
    ],
    navigateFallback: '/index.html',
    importScripts: ['/worker-events.js'],
    runtimeCaching: [
      {
        urlPattern: /\/_expo\/static\//,
        handler: 'CacheFirst',
        options: {
          cacheName: 'last-version',
          matchOptions: { ignoreSearch: true },
          // Only worker-events.js fills this cache, with files that were checked when they came.
          plugins: [{ cacheWillUpdate: async () => null }],
        },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  return { count, size };
}
