import type { Overlay } from '../panchanga/section';
import { calendarOf } from './base';
import type { PackBase } from './years-schema';

/**
 * A downloaded pack's years, with the bundled ones before and after them. Years are borrowed only at an end
 * where the two packs agree on the new year's day: otherwise every borrowed date would be off.
 */
export function layOver(pack: PackBase, bundledPack: PackBase): { joined: PackBase; overlay: Overlay } {
  const own = calendarOf(pack);
  const bundled = calendarOf(bundledPack);
  const startsAgree = bundled.hasYear(own.firstYear) && bundled.year(own.firstYear).firstDay === own.firstDay;
  const endsAgree = bundled.hasYear(own.lastYear) && bundled.year(own.lastYear).lastDay === own.lastDay;
  const joined = {
    adStart: startsAgree ? bundledPack.adStart : pack.adStart,
    years: [
      ...bundledPack.years.filter(({ year }) => startsAgree && year < own.firstYear),
      ...pack.years,
      ...bundledPack.years.filter(({ year }) => endsAgree && year > own.lastYear),
    ],
  };
  return { joined, overlay: { calendar: calendarOf(joined), own, bundled } };
}
