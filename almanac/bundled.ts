import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openPack } from '@/core/almanac/pack/open';
import type { Almanac } from '@/core/almanac/pack/types';
import { InputError } from './errors';

export const SOURCES = join(__dirname, 'sources');
export const BUNDLED_PACK = join(__dirname, '../assets/pack.json');

export function openPackFile(file = BUNDLED_PACK): Almanac {
  try {
    return openPack(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    throw error instanceof SyntaxError ? new InputError(`${file} is not an almanac pack.`) : error;
  }
}
