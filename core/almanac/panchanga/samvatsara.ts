import type { LunarMonth } from './types';

const CHAITRA = 12;

/** The almanacs dropped Ananda, so that BS 2078 was Rakshasa, the 49th name. */
const LAST_SKIP = { year: 2078, samvatsara: 49 };

/** The signs that the Surya Siddhanta's mean Jupiter crosses in a year: it gains one every 85 years. */
const SIGNS_A_YEAR = (364_220 * 12) / 4_320_000;

type Month = Pick<LunarMonth, 'lunarYear' | 'number'>;

/** The Vikram year that begins at Chaitra Shukla Pratipada, some weeks before the civil one. */
const yearFromChaitra = ({ lunarYear, number }: Month) => (number === CHAITRA ? lunarYear + 1 : lunarYear);

/** A month's year in Jupiter's cycle of sixty; 1 is Prabhava. */
export function samvatsaraOf(month: Month): number {
  const count =
    LAST_SKIP.samvatsara - 1 + Math.floor((yearFromChaitra(month) - LAST_SKIP.year) * SIGNS_A_YEAR);
  return (((count % 60) + 60) % 60) + 1;
}

export const shakaYearOf = (month: Month) => yearFromChaitra(month) - 135;
