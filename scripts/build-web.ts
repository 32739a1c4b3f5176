import { readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import palette from '@/lib/theme/palette.json';
import { description } from '@/package.json';
import { expo, ROOT } from './expo';
import { writeServiceWorker } from './service-worker';

const MANIFEST = {
  name: 'Ghadipala',
  description,
  start_url: '/',
  display: 'standalone',
  background_color: palette.light.page,
  theme_color: palette.light.brand,
  icons: [
    { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
    { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
    { src: '/icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
  ],
};

/** Cloudflare Pages and Firebase upload no folder named node_modules, where Expo puts the fonts and icons. */
function moveLibraryAssets(output: string) {
  const [from, to] = ['/assets/node_modules', '/assets/libraries'];
  renameSync(path.join(output, from), path.join(output, to));
  for (const name of readdirSync(output, { recursive: true, encoding: 'utf8' })) {
    const file = path.join(output, name);
    if (/\.(js|css|html)$/.test(name)) writeFileSync(file, readFileSync(file, 'utf8').replaceAll(from, to));
  }
}

/** The first screen waits for the fonts, so they are fetched beside the script and not after it. */
function preloadFonts(output: string) {
  const links = readdirSync(output, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `<link rel="preload" as="font" crossorigin href="/${file.replaceAll(path.sep, '/')}">`);
  const page = path.join(output, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${links.join('')}</body>`));
}

async function main(folder = 'dist') {
  const output = path.resolve(ROOT, folder);
  expo('export', '--platform', 'web', '--output-dir', output);
  writeFileSync(path.join(output, 'manifest.webmanifest'), JSON.stringify(MANIFEST));
  moveLibraryAssets(output);
  preloadFonts(output);

  const { count, size } = await writeServiceWorker(output);
  console.log(`Wrote ${count} files, ${(size / 1e6).toFixed(1)} MB, to ${folder}.`);
}

void main(process.argv[2]);
