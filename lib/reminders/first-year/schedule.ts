import { END_OF_TIME } from '@/core/dates/types';
import type { DayContext } from '@/core/day/day';
import type { Settled } from '@/core/reminders/draft';
import { isProvisional, occurrencesBetween, placeOf, savedDay } from '@/core/reminders/occurrences';
import { minuteOf } from '@/core/reminders/reminder';
import { MOURNING_DAYS, tithiOfDeath, tithiOfRite } from '@/core/reminders/first-year';
import type { Formatter } from '@/lib/i18n/formatter';

import { stepLabel, tithiLabel } from '../wording';
import { firstYearStrings } from './strings';

/** A first year in words, for the screen, a message and paper alike. */
export function scheduleOf(rule: Settled, context: DayContext, f: Formatter) {
  const t = firstYearStrings[f.language];
  const { almanac, city } = context;
  const kept = placeOf(context, rule);
  const died = savedDay(almanac.calendar, rule.bsDate)!;
  const death = rule.death!;
  const rites: Partial<Record<number, string>> = t.rites;
  const lines = occurrencesBetween(context, rule, died, END_OF_TIME).map((occurrence) => {
    const step = occurrence.step!;
    return {
      occurrence,
      step,
      name: stepLabel(step, f),
      about: step.kind === 'day' ? rites[step.number] : undefined,
      tithi: tithiLabel(tithiOfRite(kept, occurrence), f),
      mourning: step.kind === 'day' && step.number <= MOURNING_DAYS,
      provisional: isProvisional(almanac, occurrence.day),
    };
  });
  return {
    died: t.died(`${f.bs(died)} (${f.ad(died)})`, f.clockOnDate(minuteOf(death.time)), f.name(death.place)),
    year: almanac.calendar.toBs(lines.at(-1)!.occurrence.day).year,
    tithi: tithiLabel(tithiOfDeath(almanac, died, death).key, f),
    lines,
    notes: [f.digits(t.method), ...(city && kept !== almanac ? [t.forCity(f.name(city.name))] : [])],
  };
}
