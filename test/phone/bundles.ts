import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { expoIn, ROOT } from '@/scripts/expo';
import { TEST_BUILD_ENV } from '../support/build-web';
import type { Platform } from './native/device';

const outputOf = (platform: Platform, project: string) => path.join(project, 'build', platform);

/**
 * Makes the JavaScript that a release hands to the Hermes compiler, which is not minified.
 * REUSE_BUILD=1 keeps the last one.
 */
export function buildBundle(platform: Platform, project = ROOT) {
  if (process.env.REUSE_BUILD) return;
  const options = ['--platform', platform, '--no-bytecode', '--no-minify', '--source-maps'];
  expoIn({ project, env: TEST_BUILD_ENV }, 'export', '--output-dir', outputOf(platform, project), ...options);
}

export function bundleFile(platform: Platform, project = ROOT): string {
  const folder = path.join(outputOf(platform, project), '_expo/static/js', platform);
  const name = readdirSync(folder).find((file) => file.endsWith('.js'));
  if (!name) throw new Error(`There is no bundle in ${folder}.`);
  return path.join(folder, name);
}

export const compile = (filename: string, edit = (source: string) => source) =>
  new vm.Script(edit(readFileSync(filename, 'utf8')), { filename });

/** The project's own files in a bundle. */
export function ownSources(file: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8')) as { sources: string[] };
  return sources.filter((source) => !source.includes('node_modules'));
}
