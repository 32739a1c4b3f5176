import { addDays, type DayNumber } from '../../dates/types';
import type { LocalSun } from '../observance/local-sun';
import { SUN_REACH, type LunarCalendar } from '../observance/observance';
import type { Rule } from '../observance/rule';
import { FURTHEST_MOVE, nearestDay, ruleDays, vaishnavasWait } from '../observance/rule-days';
import type { CitySaitsSection } from './city-saits';
import type { Festival, Festivals } from './types';

/** A tithi moves a day at most, and a Vaishnava fast one more. */
export const FURTHEST_SHIFT = 2;

/** The day on which a city keeps one of Nepal's festival days. */
export interface CityDay {
  readonly day: DayNumber;
  /** The sun does not both rise and set there, so this is Nepal's day. */
  readonly polar?: boolean;
  /** The sait announced for the city, in minutes after its midnight. */
  readonly minute?: number;
}

function ruleDayNear(almanac: LunarCalendar, rule: Rule, day: DayNumber, reach: number) {
  const within = { firstDay: addDays(day, -reach), lastDay: addDays(day, reach) };
  return nearestDay(
    ruleDays(almanac, rule, () => [], within),
    day,
  );
}

/** Dates festivals for one city by the pack's rules. `announced` holds that city's rows alone. */
export function cityDating(
  nepal: LunarCalendar & { festivals: Festivals },
  localSun: LocalSun,
  announced: Readonly<CitySaitsSection>,
) {
  const { calendar, panchanga, festivals } = nepal;
  const city = { calendar, panchanga, localSun };

  /** Nepal's day may be a published one, so the city's is found as the difference that the rule makes. */
  function byTithi(rule: Rule, day: DayNumber): CityDay {
    if (localSun.isPolarNear(day, SUN_REACH + 1)) return { day, polar: true };
    const inNepal = ruleDayNear(nepal, rule, day, 1) ?? ruleDayNear(nepal, rule, day, FURTHEST_MOVE);
    if (inNepal === undefined) return { day };
    const inCity = ruleDayNear(city, rule, inNepal, 1) ?? inNepal;
    return { day: addDays(day, inCity - inNepal) };
  }

  function byRule({ id, rule, nepalOnly }: Festival, day: DayNumber): CityDay {
    const told = announced.find((each) => each.id === id && Math.abs(each.day - day) <= 1);
    if (told) return told;
    if (!rule || nepalOnly) return { day };
    if (rule.kind === 'tithi' || rule.kind === 'last-tithi') return byTithi(rule, day);
    const leader = rule.kind === 'relative' && festivals.byId(rule.to);
    if (!leader) return { day };
    const led = byRule(leader, addDays(day, -rule.days));
    return { day: addDays(led.day, rule.days), polar: led.polar };
  }

  const withinPack = (found: CityDay, day: DayNumber) => (calendar.hasDay(found.day) ? found : { day });

  return {
    dayOf: (festival: Festival, day: DayNumber): CityDay => withinPack(byRule(festival, day), day),

    /** The Vaishnava fast, given both places' Smarta days. Where the rule sees no difference, Nepal's word holds. */
    vaishnavaDay(inNepal: DayNumber, inCity: DayNumber, nepalWaits: boolean): DayNumber {
      if (!calendar.hasDay(addDays(inCity, 1)) || !calendar.hasDay(addDays(inNepal, 1))) return inCity;
      const cityWaits = vaishnavasWait(city, inCity);
      const alike = inCity === inNepal && cityWaits === vaishnavasWait(nepal, inNepal);
      return addDays(inCity, Number(alike ? nepalWaits : cityWaits));
    },
  };
}
