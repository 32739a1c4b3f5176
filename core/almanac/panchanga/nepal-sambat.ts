import type { DayNumber } from '../../dates/types';
import { numberedNames } from '../../text/name-list';
import { pakshaOf, tithiName, type Paksha } from './names';
import type { Bilingual } from '../../text/language';
import { lunarDateAt } from './lunar-date';
import type { Panchanga } from './types';

/** A date of the lunar Nepal Sambat, whose months are amanta and whose year begins with Kartik. */
export interface NepalSambatDate {
  readonly year: number;
  /** 1 is Kachhala. */
  readonly month: number;
  /** 1–30, at sunrise in Kathmandu. */
  readonly tithi: number;
  /** "Kachhalathwa Paru": the month joined to its fortnight, then the tithi. */
  readonly name: Bilingual;
}

const KARTIK = 7;

/** 1147 began in Kartik 2083. */
const YEARS_BEHIND = 2083 - 1147;

const monthName = numberedNames(1, [
  ['कछला', 'Kachhala'],
  ['थिंला', 'Thinla'],
  ['पोहेला', 'Pohela'],
  ['सिल्ला', 'Silla'],
  ['चिल्ला', 'Chilla'],
  ['चौला', 'Chaula'],
  ['बछला', 'Bachhala'],
  ['तछला', 'Tachhala'],
  ['दिल्ला', 'Dilla'],
  ['गुँला', 'Gunla'],
  ['ञला', 'Yanla'],
  ['कौला', 'Kaula'],
]);

/** Every adhik month bears this one name. */
const ANALA: Bilingual = { ne: 'अनला', en: 'Anala' };

const FORTNIGHTS: Record<Paksha, Bilingual> = {
  shukla: { ne: 'थ्व', en: 'thwa' },
  krishna: { ne: 'गा', en: 'ga' },
};

const PARU: Bilingual = { ne: 'पारु', en: 'Paru' };
const NEWAR_TITHIS: Readonly<Record<number, Bilingual>> = {
  1: PARU,
  15: { ne: 'पुन्हि', en: 'Punhi' },
  16: PARU,
  30: { ne: 'आमाइ', en: 'Amai' },
};

export function nepalSambat(panchanga: Panchanga, day: DayNumber): NepalSambatDate {
  const { month: lunar, tithi } = lunarDateAt(panchanga, panchanga.sunrise(day));
  const month = ((lunar.number - KARTIK + 12) % 12) + 1;
  const ofMonth = lunar.adhik ? ANALA : monthName(month);
  const ofFortnight = FORTNIGHTS[pakshaOf(tithi)];
  const ofTithi = NEWAR_TITHIS[tithi] ?? tithiName(tithi);
  return {
    year: lunar.lunarYear - YEARS_BEHIND - (lunar.number < KARTIK ? 1 : 0),
    month,
    tithi,
    name: {
      ne: `${ofMonth.ne}${ofFortnight.ne} ${ofTithi.ne}`,
      en: `${ofMonth.en}${ofFortnight.en} ${ofTithi.en}`,
    },
  };
}
