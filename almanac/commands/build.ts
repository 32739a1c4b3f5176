import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { openPack } from '@/core/pack/open';
import { buildPack } from '../build';
import { BUNDLED_PACK, SOURCES } from '../bundled';

/** `almanac build [--sources FOLDER] [--out FILE]` */
export function build(args: string[]): void {
  const { sources, out } = parseArgs({
    args,
    options: {
      sources: { type: 'string', default: SOURCES },
      out: { type: 'string', default: BUNDLED_PACK },
    },
  }).values;
  const text = buildPack(sources);
  mkdirSync(dirname(out), { recursive: true });
  writeFileSync(`${out}.part`, text);
  renameSync(`${out}.part`, out);
  const { version, calendar } = openPack(JSON.parse(text));
  const size = Math.round(Buffer.byteLength(text) / 1000);
  console.log(`Wrote ${out}: version ${version}, BS ${calendar.firstYear}–${calendar.lastYear}, ${size} kB.`);
}
