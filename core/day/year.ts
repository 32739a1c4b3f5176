import { ayanaOf, rituOf } from '../almanac/panchanga/day-parts';
import { nepalSambat } from '../almanac/panchanga/nepal-sambat';
import type { Day } from './day';

/** How far the figures of the day's year can be trusted. */
export const yearStatusOf = ({ almanac, date }: Day) => almanac.status(date.year);

export const seasonOf = ({ date }: Day) => ({ ritu: rituOf(date.month), ayana: ayanaOf(date.month) });

export const nepalSambatOf = ({ almanac, number }: Day) => nepalSambat(almanac.panchanga, number);
