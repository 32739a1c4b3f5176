import { addDays, type DayNumber } from '../dates/types';
import { observanceDay } from '../almanac/observance/observance';
import { tithiName } from '../almanac/panchanga/names';
import type { Almanac } from '../almanac/pack/types';
import type { LunarDate } from './tithi-key';
import { SAME_YEAR_DAYS, shared, type Occurrence } from './days-of-year';

/** Sorha Shraddha is the dark fortnight of amanta Bhadra. */
const SORHA_MONTH = 5;

const PURNIMA = 15;
const DWADASHI = 27;
const CHATURDASHI = 29;
const AUNSI = 30;

const inDarkFortnight = (tithi: number) => (tithi > PURNIMA ? tithi : tithi + PURNIMA);

/**
 * The fortnight has no Purnima, and the Dharmasindhu keeps its Chaturdashi for violent deaths. Both go to
 * Aunsi, the day of all ancestors.
 */
const sorhaTithi = (tithi: number) =>
  inDarkFortnight(tithi) === CHATURDASHI ? AUNSI : inDarkFortnight(tithi);

/** Why a Sorha is not kept on the death's own tithi, if it is not. */
export function sorhaException({ month, tithi }: LunarDate) {
  if (tithi === PURNIMA) return 'purnima';
  if (inDarkFortnight(tithi) === CHATURDASHI) return 'chaturdashi';
  return month === SORHA_MONTH && tithi > PURNIMA ? 'annual' : undefined;
}

function dayOfTithi(almanac: Almanac, tithi: number, lunarYear: number): Occurrence | undefined {
  return shared(almanac, `sorha ${tithi}`, (year) => {
    const day = observanceDay(almanac, year, { month: SORHA_MONTH, tithi, part: 'afternoon' });
    if (day === undefined) return [];
    // Where a patro printed another day than the rule's, the calendar shows that one, and so must we.
    const id = tithi === AUNSI ? 'pitri-aunsi' : `${tithiName(tithi).en.toLowerCase()}-shraddha`;
    const listed = almanac.festivals.next(id, addDays(day, -SAME_YEAR_DAYS))?.day;
    return [{ day: listed !== undefined && listed <= day + SAME_YEAR_DAYS ? listed : day, sorha: true }];
  })(lunarYear)[0];
}

/** A year's Sorha day for a death on `ownTithi`. It gives way to the annual shraddha's tithi or day. */
export function sorhaIn(almanac: Almanac, ownTithi: number, year: number, annual?: DayNumber) {
  const ownDay = dayOfTithi(almanac, inDarkFortnight(ownTithi), year)?.day;
  for (const tithi of [sorhaTithi(ownTithi), AUNSI, DWADASHI]) {
    const found = dayOfTithi(almanac, tithi, year);
    if (!found) return undefined;
    // One tithi can hold one day's afternoon and the next day's midday.
    const taken = annual !== undefined && Math.abs(annual - found.day) <= (tithi === ownTithi ? 1 : 0);
    if (!taken) return found.day === ownDay ? found : { ...found, insteadOf: ownDay };
  }
  return undefined;
}
