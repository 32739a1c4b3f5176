import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { parseArgs } from 'node:util';
import { asInstant } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { openPack } from '@/core/almanac/pack/open';
import { buildPack } from '../build';
import { BUNDLED_PACK, SOURCES } from '../bundled';
import { overdueHolidays } from '../festivals/overdue';
import * as cell from '../tables/cells';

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
  mkdirSync(dirname(out), { recursive: true });
  writeFileSync(`${out}.part`, text);
  renameSync(`${out}.part`, out);
  const size = Math.round(Buffer.byteLength(text) / 1000);
  console.log(`Wrote ${out}: version ${version}, BS ${calendar.firstYear}–${calendar.lastYear}, ${size} kB.`);
  for (const sentence of overdueHolidays(almanac, day)) console.log(`Overdue: ${sentence}`);
}
