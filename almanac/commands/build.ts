import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { asInstant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { openPack } from '@/core/almanac/pack/open';
import { buildPack } from '../build';
import { BUNDLED_PACK, BUNDLED_PIECES, SOURCES } from '../bundled';
import { overdueHolidays } from '../festivals/overdue';
import { splitPack } from '../pieces';
import * as cell from '../tables/cells';

function writeWhole(file: string, text: string) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(`${file}.part`, text);
  renameSync(`${file}.part`, file);
}

/** `almanac build [--sources FOLDER] [--out FILE] [--today DATE]` */
export function build(args: string[]): void {
  const { sources, out, today } = parseArgs({
    args,
    options: {
      sources: { type: 'string', default: SOURCES },
      out: { type: 'string', default: BUNDLED_PACK },
      today: { type: 'string' },
    },
  }).values;
  const text = buildPack(sources);
  const almanac = openPack(JSON.parse(text));
  const { version, calendar } = almanac;
  const day = today === undefined ? packClock(asInstant(Date.now())).day : cell.bsDay(calendar)(today);
  if (resolve(out) === BUNDLED_PACK) {
    const { head, rest } = splitPack(text);
    writeWhole(BUNDLED_PIECES.head, head);
    writeWhole(BUNDLED_PIECES.rest, rest);
  }
  writeWhole(out, text);
  const size = Math.round(Buffer.byteLength(text) / 1000);
  console.log(`Wrote ${out}: version ${version}, BS ${calendar.firstYear}–${calendar.lastYear}, ${size} kB.`);
  for (const sentence of overdueHolidays(almanac, day)) console.log(`Overdue: ${sentence}`);
}
