import type { LunarMonth, Panchanga } from '../almanac/panchanga/types';
import { addMs, DAY_MS, latest, type Instant } from '../dates/types';
import { toTithiKey } from '../reminders/tithi-key';
import { withinCircle } from '../sky/grahas';
import type { Birth } from './birth';

export interface BirthTithi {
  readonly month: LunarMonth;
  readonly tithi: number;
  /** As reminders store it. */
  readonly key: string;
}

const tithiIn = (month: LunarMonth, tithi: number): BirthTithi => ({
  month,
  tithi,
  key: toTithiKey({ month: month.number, tithi, adhik: month.adhik }),
});

/** The tithi at the moment of birth or, with no time, each that touches the day. */
export function birthTithis(panchanga: Panchanga, { at, wholeDay, modern }: Birth): BirthTithi[] {
  if (at === undefined)
    return panchanga
      .during('tithi', wholeDay)
      .map(({ number, start }) => tithiIn(panchanga.lunarMonthAt(latest(start, wholeDay.start)), number));
  const ofPatro = panchanga.at('tithi', at).number;
  const tithi = modern ? Math.floor(withinCircle(modern.moon - modern.sun) / 12) + 1 : ofPatro;
  // Where one sky has passed the new moon and the other has not, the month differs too.
  const days = Math.abs(tithi - ofPatro) > 15 ? 3 * Math.sign(ofPatro - tithi) : 0;
  return [tithiIn(panchanga.lunarMonthAt(addMs(at, days * DAY_MS)), tithi)];
}

/** When the tithi, nakshatra and rashi change during the day of a birth. */
export function changesOnDay(panchanga: Panchanga, { wholeDay }: Birth) {
  const within = (instants: Instant[]) => instants.filter((at) => at > wholeDay.start && at < wholeDay.end);
  const nakshatras = panchanga.during('nakshatra', wholeDay);
  const rashiEnds = nakshatras.flatMap(({ number, start, end }) =>
    [1, 2, 3, 4]
      .filter((pada) => ((number - 1) * 4 + pada) % 9 === 0)
      .map((pada) => addMs(start, ((end - start) * pada) / 4)),
  );
  return {
    tithi: within(panchanga.during('tithi', wholeDay).map(({ end }) => end)),
    nakshatra: within(nakshatras.map(({ end }) => end)),
    rashi: within(rashiEnds),
  };
}
