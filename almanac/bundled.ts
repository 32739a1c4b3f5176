import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openPack } from '@/core/almanac/pack/open';
import type { Almanac } from '@/core/almanac/pack/types';
import { InputError } from './errors';

export const SOURCES = join(__dirname, 'sources');
export const BUNDLED_PACK = join(__dirname, '../assets/pack.json');

/** The same pack, as the app ships it. */
export const BUNDLED_PIECES = {
  head: join(__dirname, '../assets/pack-head.json'),
  rest: join(__dirname, '../assets/pack-rest.json'),
};

const readJson = (file: string): unknown => JSON.parse(readFileSync(file, 'utf8'));

/** Another pack than the bundled one opens as it would in the app, with its gaps filled. */
export function openPackFile(file = BUNDLED_PACK): Almanac {
  try {
    return openPack(readJson(file), file === BUNDLED_PACK ? undefined : readJson(BUNDLED_PACK));
  } catch (error) {
    throw error instanceof SyntaxError ? new InputError(`${file} is not an almanac pack.`) : error;
  }
}
