import { fromIsoDate } from '../dates/iso';
import { asInstant, type BsDate, type DayNumber } from '../dates/types';
import { packClock } from '../dates/zone';
import { observanceDay, observanceIn, type DayPart } from '../almanac/observance/observance';
import type { Almanac } from '../almanac/pack/types';
import type { Rule } from './reminder';
import { fromTithiKey, tithisTouching, toTithiKey, type LunarDate } from './tithi-key';
import { dayInYear, on, SAME_YEAR_DAYS, savedDay, shared, type DaysOfYear } from './days-of-year';
import { sorhaIn } from './sorha';

/** A lunar year with an adhik month, and some days over. */
const LONGEST_YEAR_DAYS = 400;

const decidingPart = ({ rite }: Rule): DayPart => (rite === 'shraddha' ? 'midday' : 'sunrise');

/** The tithi in every lunar month, adhik ones too. */
export function eachLunarMonth(almanac: Almanac, rule: Rule): DaysOfYear {
  const { tithi } = fromTithiKey(rule.tithiKey!);
  const part = decidingPart(rule);
  return shared(almanac, `monthly ${part} ${tithi}`, (lunarYear) =>
    almanac.panchanga
      .lunarMonths(lunarYear)
      .flatMap((month) => on(observanceIn(almanac, month, tithi, part))),
  );
}

/** The first day of the date's BS month that keeps the tithi. A short month may have none. */
function inCalendarMonth(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  const { calendar } = almanac;
  const monthly = eachLunarMonth(almanac, rule);
  return (year) => {
    if (!calendar.hasYear(year)) return [];
    const { firstDay, days } = calendar.month(year, first.month);
    // A month can hold a tithi twice. In the first year, the one at the user's own date is meant.
    const ownDay = firstDay + first.day - 1;
    const [from, to] = year === first.year ? [ownDay - 2, ownDay + 2] : [firstDay, firstDay + days - 1];
    return on([...monthly(year - 1), ...monthly(year)].find(({ day }) => day >= from && day <= to)?.day);
  };
}

/** Of the next `count` years, those in which "same calendar month" finds no day. No other rule skips one. */
export function yearsWithoutDay(almanac: Almanac, rule: Rule, today: DayNumber, count: number): number[] {
  const { calendar } = almanac;
  if (rule.repeat !== 'yearlyTithi' || rule.monthRule !== 'calendar' || !calendar.hasDay(today)) return [];
  const first = fromIsoDate('BS', rule.bsDate)!;
  const inYear = inCalendarMonth(almanac, rule, first);
  const now = calendar.toBs(today);
  const start = Math.max(now.month > first.month ? now.year + 1 : now.year, first.year + 1);
  return Array.from({ length: count }, (_, index) => start + index).filter(
    (year) => calendar.hasYear(year) && inYear(year).length === 0,
  );
}

function inLunarMonth(almanac: Almanac, { month, tithi, adhik }: LunarDate, part: DayPart): DaysOfYear {
  const kept = { month, tithi, adhik, part };
  return shared(almanac, `${part} ${toTithiKey(kept)}`, (year) => on(observanceDay(almanac, year, kept)));
}

/**
 * Whether a shraddha's date is that of the death. Early ones do not say; theirs is if it was already past
 * when they were made, and gave them their tithi.
 */
export function isFromDeath({ calendar, panchanga }: Almanac, rule: Rule): boolean {
  if (rule.fromDeath !== undefined) return rule.fromDeath;
  if (rule.repeat !== 'yearlyTithi' || rule.rite !== 'shraddha' || !rule.createdAt) return false;
  const day = savedDay(calendar, rule.bsDate);
  // A named tithi was saved under the user's today, which abroad can be Nepal's yesterday.
  const wasPast = day !== undefined && day < packClock(asInstant(Date.parse(rule.createdAt))).day - 1;
  return wasPast && tithisTouching(panchanga, day).some(({ key }) => key === rule.tithiKey);
}

/** A year's days so soon after a death that the barakhi may be among them. */
function soonAfterDeath(almanac: Almanac, rule: Rule, usual: DaysOfYear, deathDay: number, year: number) {
  const date = fromTithiKey(rule.tithiKey!);
  const lunar = rule.monthRule !== 'calendar';
  const inAdhik = inLunarMonth(almanac, { ...date, adhik: true }, decidingPart(rule));
  const isFirst = (day: DayNumber) => day > deathDay + SAME_YEAR_DAYS && day < deathDay + LONGEST_YEAR_DAYS;

  const annualIn: DaysOfYear = (each) =>
    usual(each)
      // The tithi of a death often runs on into the next day, which is no anniversary of it.
      .filter(({ day }) => day > deathDay + SAME_YEAR_DAYS)
      // The barakhi alone is kept in the adhik month, where the death's month is doubled.
      .flatMap((found) => (lunar && isFirst(found.day) ? inAdhik(each) : found));
  const days = annualIn(year);

  /** Sorha begins after the barakhi, unless the family keeps it sooner, or has given that one a day. */
  function keepsSorhaOn(day: DayNumber) {
    const beforeBarakhi = [...days, ...annualIn(year + 1)].some(
      (annual) => isFirst(annual.day) && day < annual.day,
    );
    if (!beforeBarakhi && day > deathDay + SAME_YEAR_DAYS) return true;
    const isMoved = rule.moves?.some(({ sorha, from }) => sorha && from.startsWith(`${year}`));
    return day > deathDay && (rule.firstSorha || isMoved);
  }

  const sorha = rule.sorha && sorhaIn(almanac, date.tithi, year, days[0]?.day);
  return sorha && keepsSorhaOn(sorha.day) ? [...days, sorha] : days;
}

export function eachLunarYear(almanac: Almanac, rule: Rule, first: BsDate): DaysOfYear {
  const date = fromTithiKey(rule.tithiKey!);
  const usual =
    rule.monthRule === 'calendar'
      ? inCalendarMonth(almanac, rule, first)
      : inLunarMonth(almanac, date, decidingPart(rule));
  const ownDay = dayInYear(almanac.calendar, first, first.year) ?? -Infinity;

  return (year) => {
    const isSoon = year <= first.year + 2;
    if (isSoon && isFromDeath(almanac, rule)) return soonAfterDeath(almanac, rule, usual, ownDay, year);
    const days = isSoon ? usual(year).filter(({ day }) => day >= ownDay - SAME_YEAR_DAYS) : usual(year);
    const sorha = rule.sorha && sorhaIn(almanac, date.tithi, year, days[0]?.day);
    return sorha ? [...days, sorha] : days;
  };
}
