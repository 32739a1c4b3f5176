import type { Section } from '../panchanga/section';
import { openBase } from './base';
import { dayEntry } from './entry';
import { asPackError, checkFormat } from './format';
import { layOver } from './overlay';
import * as sections from './sections';
import type { Almanac, OpenedSections, Pack, SectionName } from './types';

export const SECTIONS = Object.entries(sections) as [SectionName, Section<unknown, unknown>][];

/** All that `pack` has, and whatever it lacks from `bundled`: years, sections, and parts of sections. */
function filled(pack: Pack, bundled: Pack): Pack {
  const { joined, overlay } = layOver(pack, bundled);
  const parts = SECTIONS.map(([name, { fill }]) => [
    name,
    pack[name] ? fill(pack[name], bundled[name], overlay) : bundled[name],
  ]);
  return { ...pack, ...joined, ...Object.fromEntries(parts) };
}

/**
 * Opens a pack that is trusted: the bundled one, or one that has passed `checkPack`. Any other than the
 * bundled one may come from an older builder, and needs `bundled` to fill its gaps.
 */
export function openPack(json: unknown, bundled?: unknown): Almanac {
  checkFormat(json);
  try {
    const pack = bundled ? filled(json as Pack, bundled as Pack) : (json as Pack);
    const base = openBase(pack);
    const opened = SECTIONS.filter(([name]) => pack[name]).map(([name, { open }]) => [
      name,
      open(pack[name], base),
    ]);
    const almanac: Almanac = {
      ...base,
      ...(Object.fromEntries(opened) as OpenedSections),
      version: pack.version,
      entry: (day) => dayEntry(almanac, day),
    };
    return almanac;
  } catch (error) {
    throw asPackError(error);
  }
}
