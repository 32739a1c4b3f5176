import type { Instant } from '../../dates/types';
import { lunarMonthName, PAKSHA_NAMES, pakshaOf, tithiName } from './names';
import type { Bilingual } from '../../text/language';
import type { LunarMonth, Panchanga } from './types';

/*
 * Rules and the pack count in amanta months, which end at the new moon. Nepal's patros print purnimanta
 * names, under which a dark fortnight belongs to the month after: Laxmi Puja is amanta Ashwin 30, and is
 * shown as Kartik Krishna Aunsi. An adhik month keeps both its fortnights in either reckoning.
 */

/** An amanta month, as far as its name goes. */
export interface NamedMonth {
  readonly number: number;
  readonly adhik?: boolean;
  readonly kshaya?: boolean;
}

const ADHIK: Bilingual = { ne: 'अधिक', en: 'Adhik' };
const KSHAYA: Bilingual = { ne: 'क्षय', en: 'Kshaya' };

const monthsLater = (month: number, count: number) => ((month + count + 11) % 12) + 1;
const isRenamed = (tithi: number, adhik: boolean) => !adhik && pakshaOf(tithi) === 'krishna';

const joined = (separator: string, ...names: Bilingual[]): Bilingual => ({
  ne: names.map(({ ne }) => ne).join(separator),
  en: names.map(({ en }) => en).join(separator),
});

/** The month under which users see a tithi (1–30) of an amanta month. */
export function toPurnimanta(amantaMonth: number, tithi: number, adhik = false): number {
  return isRenamed(tithi, adhik) ? monthsLater(amantaMonth, 1) : amantaMonth;
}

/** The amanta month of a tithi (1–30) that a user named by its purnimanta month. */
export function toAmanta(purnimantaMonth: number, tithi: number, adhik = false): number {
  return isRenamed(tithi, adhik) ? monthsLater(purnimantaMonth, -1) : purnimantaMonth;
}

/** The next amanta month's number: an adhik month is followed by its namesake, and a kshaya one uses up two. */
export function numberAfter({ number, adhik, kshaya }: NamedMonth): number {
  return adhik ? number : monthsLater(number, kshaya ? 2 : 1);
}

/** "Kartik", "Adhik Jyeshtha" or "Kshaya Poush–Magh": the month as a patro prints it beside that tithi. */
export function shownMonthName({ number, adhik, kshaya }: NamedMonth, tithi: number): Bilingual {
  const shown = toPurnimanta(number, tithi, adhik);
  const name = lunarMonthName(shown);
  if (kshaya) return joined(' ', KSHAYA, joined('–', name, lunarMonthName(monthsLater(shown, 1))));
  return adhik ? joined(' ', ADHIK, name) : name;
}

/** "Kartik Krishna Aunsi", for tithi 30 of amanta Ashwin. */
export function lunarDateName(month: NamedMonth, tithi: number): Bilingual {
  return joined(' ', shownMonthName(month, tithi), PAKSHA_NAMES[pakshaOf(tithi)], tithiName(tithi));
}

export function lunarDateAt(panchanga: Panchanga, instant: Instant): { month: LunarMonth; tithi: number } {
  return { month: panchanga.lunarMonthAt(instant), tithi: panchanga.at('tithi', instant).number };
}
