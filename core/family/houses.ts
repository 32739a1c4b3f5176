import { signOf, type Graha } from '../sky/grahas';
import type { BirthChart } from './chart';
import { navamsaOf, quarterAt } from './quarters';

export const CHART_KINDS = ['lagna', 'moon', 'navamsa'] as const;
export type ChartKind = (typeof CHART_KINDS)[number];

export interface Houses {
  /** The sign of house 1. Houses are whole signs. */
  readonly firstSign: number;
  readonly signs: Readonly<Record<Graha | 'lagna', number>>;
}

export function housesOf({ lagna, grahas }: BirthChart, kind: ChartKind): Houses {
  const signAt = kind === 'navamsa' ? (longitude: number) => navamsaOf(quarterAt(longitude)) : signOf;
  const signs = Object.fromEntries([
    ['lagna', signAt(lagna)],
    ...grahas.map(({ graha, longitude }) => [graha, signAt(longitude)]),
  ]) as Houses['signs'];
  return { firstSign: kind === 'moon' ? signs.moon : signs.lagna, signs };
}
