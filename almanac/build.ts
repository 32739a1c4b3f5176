import { join } from 'node:path';
import { PACK_FORMAT } from '@/core/almanac/pack/format';
import { openBase } from '@/core/almanac/pack/base';
import { validatePack } from '@/core/almanac/pack/schema';
import type { Pack } from '@/core/almanac/pack/types';
import { InputError } from './errors';
import { buildFestivals } from './festivals/build';
import { buildMuhurats } from './muhurat/build';
import { buildYears } from './panchanga/build';
import { buildEclipses } from './sky/eclipses';
import { buildPlanets } from './sky/planets';
import * as cell from './tables/cells';
import { readTable, refuse } from './tables/table';
import { readYears } from './years';

function readVersion(sources: string): number {
  const [row, extra] = readTable(sources, 'version.csv', { version: cell.integer(1, 2 ** 31 - 1) });
  if (!row) throw new InputError(`${join(sources, 'version.csv')} gives no version.`);
  if (extra) refuse(extra, 'A pack has one version. Change the number above and remove this row.');
  return row.version;
}

/** A line for each year lets a diff show which years an edit touched. */
export const packText = (pack: Pack) => `${JSON.stringify(pack).replaceAll('{"year":', '\n$&')}\n`;

/** The text of the pack that a folder of source tables gives: the same bytes each time. */
export function buildPack(sources: string): string {
  const version = readVersion(sources);
  const { calendar, years } = readYears(sources);
  const base = {
    adStart: calendar.month(calendar.firstYear, 1).adStart,
    years: buildYears(sources, calendar, years),
  };
  const context = { ...openBase(base), sources };
  const pack: Pack = {
    format: PACK_FORMAT,
    version,
    ...base,
    ...buildFestivals(context),
    muhurats: buildMuhurats(context),
    eclipses: buildEclipses(context),
    planets: buildPlanets(context),
  };
  const text = packText(pack);
  validatePack(JSON.parse(text));
  return text;
}
