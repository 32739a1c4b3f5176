import type { Festival } from '@/core/almanac/festivals/types';
import type { MotifName } from './motif';

const FESTIVALS_OF: Record<Exclude<MotifName, 'kalash'>, readonly string[]> = {
  dashain: [
    'dashain',
    'ghatasthapana',
    'phulpati',
    'maha-ashtami',
    'kalratri',
    'maha-navami',
    'vijaya-dashami',
  ],
  tihar: [
    'tihar',
    'dhanteras',
    'kag-tihar',
    'kukur-tihar',
    'laxmi-puja',
    'gai-tihar',
    'govardhan-puja',
    'mha-puja',
    'bhai-tika',
  ],
  chhath: ['chhath', 'chhath-kharna', 'chaiti-chhath'],
  teej: ['teej', 'dar-khane-din'],
  holi: ['holi-hills', 'holi-terai'],
  shivaratri: ['maha-shivaratri', 'shukla-pradosh', 'krishna-pradosh'],
  janmashtami: ['krishna-janmashtami', 'ashtimki'],
  'janai-purnima': ['janai-purnima'],
  'buddha-jayanti': ['buddha-jayanti', 'gunla-start', 'gunla-end', 'yala-panchadan'],
  lhosar: ['tamu-lhosar', 'tol-lhosar', 'sonam-lhosar', 'gyalpo-lhosar'],
  'maghe-sankranti': ['maghe-sankranti', 'maghi'],
  'udhauli-ubhauli': ['udhauli', 'ubhauli'],
  'new-year': ['nepali-new-year', 'nepal-sambat-new-year', 'english-new-year'],
  eid: ['eid-al-fitr', 'eid-al-adha', 'mohammad-jayanti'],
  christmas: ['christmas'],
  flag: [
    'prithvi-jayanti',
    'constitution-day',
    'republic-day',
    'democracy-day',
    'loktantra-day',
    'army-day',
    'topi-day',
  ],
};

const MOTIF_OF = new Map(
  Object.entries(FESTIVALS_OF).flatMap(([name, ids]) => ids.map((id) => [id, name as MotifName] as const)),
);

/** Gai Jatra and Bala Chaturdashi are kept for the year's dead; the earthquake day recalls those of 1934. */
const SOLEMN =
  /shraddha|martyrs|^(pitri-aunsi|gai-jatra|bala-chaturdashi|good-friday|earthquake-safety-day)$/;

/** A kalash is a Hindu sign, which would be wrong on a civic day, a poet's birthday or another faith's feast. */
const WITHOUT_KALASH =
  /-day$|^easter$|^(guru-nanak|guru-gobind-singh|falgunanda|bhanu|motiram|devkota)-jayanti$/;

/** A day of mourning or shraddha, which has no toran, motif or greeting. */
export const isSolemn = (id: string) => SOLEMN.test(id);

/** The motif of a festival or season, if it takes one. */
export function motifOf(id: string): MotifName | undefined {
  if (isSolemn(id)) return undefined;
  return MOTIF_OF.get(id) ?? (WITHOUT_KALASH.test(id) ? undefined : 'kalash');
}

/** What stands for a festival: its motif or, for an Ekadashi or a plain Purnima or Aunsi, its moon. */
export function emblemOf({
  id,
  series,
  vaishnavaOf,
}: Pick<Festival, 'id' | 'series' | 'vaishnavaOf'>): MotifName | 'moon' | undefined {
  const name = motifOf(id);
  return name === 'kalash' && (series || vaishnavaOf) ? 'moon' : name;
}
