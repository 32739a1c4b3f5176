import { adToDay } from '@/core/dates/gregorian';
import { fromIsoDate } from '@/core/dates/iso';
import { DAY_MINUTES, type DayNumber } from '@/core/dates/types';
import { isNepalZone } from '@/core/dates/zone';
import type { Almanac } from '@/core/almanac/pack/types';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import { PAKSHA_NAMES, pakshaOf, tithiName } from '@/core/almanac/panchanga/names';
import { eventClock, ringsOn, type AgendaItem } from '@/core/reminders/agenda';
import { minuteOf, type Rule, type Timing } from '@/core/reminders/reminder';
import type { Step } from '@/core/reminders/days-of-year';
import { fromTithiKey } from '@/core/reminders/tithi-key';
import { yearsOn } from '@/core/reminders/years';
import { dateStrings } from '@/lib/i18n/date-strings';
import type { Formatter } from '@/lib/i18n/formatter';

import { stepStrings } from './step-strings';
import { reminderStrings } from './strings';

/** "Bhadra Krishna Aunsi". */
export function tithiLabel(tithiKey: string, f: Formatter): string {
  const { month, tithi, adhik } = fromTithiKey(tithiKey);
  return f.name(lunarDateName({ number: month, adhik }, tithi));
}

/** "Krishna Ashtami", in any month. */
export function monthlyTithiLabel(tithiKey: string, f: Formatter): string {
  const { tithi } = fromTithiKey(tithiKey);
  return `${f.name(PAKSHA_NAMES[pakshaOf(tithi)])} ${f.name(tithiName(tithi))}`;
}

export const stepLabel = ({ kind, number }: Step, f: Formatter) =>
  stepStrings[f.language][kind](f.number(number));

/** What happens on that day: the user's title, with the first year's rite, or the major festival. */
export function headline({ reminder, occurrence }: AgendaItem, f: Formatter): string {
  const festival = reminder.repeat === 'majorFestivals' && occurrence?.festival;
  if (festival) return f.name(festival.name);
  return joined(reminder.title, occurrence?.step && stepLabel(occurrence.step, f));
}

/** "61 years", for a birthday or an anniversary. */
export function yearsLabel({ reminder, occurrence }: AgendaItem, almanac: Almanac, f: Formatter) {
  const years = occurrence && yearsOn(almanac, reminder, occurrence);
  return years ? f.digits(reminderStrings[f.language].years(years)) : undefined;
}

/** Why a reminder falls on this day. Empty for one that does not repeat. */
export function repeatLabel(
  { reminder, occurrence }: Pick<AgendaItem, 'occurrence'> & { reminder: Rule },
  almanac: Almanac,
  f: Formatter,
): string {
  const t = reminderStrings[f.language];
  switch (reminder.repeat) {
    case 'none':
      return '';
    case 'yearlyBs': {
      const { month, day } = fromIsoDate('BS', reminder.bsDate)!;
      return t.every(`${f.number(day)} ${f.month('BS', month)}`);
    }
    case 'yearlyAd': {
      const { month, day } = fromIsoDate('AD', reminder.adDate!)!;
      return t.every(`${f.number(day)} ${f.month('AD', month)}`);
    }
    case 'weekly':
      return t.every(f.weekday(adToDay(fromIsoDate('AD', reminder.adDate!)!)));
    case 'monthlyBs':
      return t.monthlyOn(f.number(fromIsoDate('BS', reminder.bsDate)!.day));
    case 'monthlyTithi':
      return t.every(monthlyTithiLabel(reminder.tithiKey!, f));
    case 'firstYear':
      return occurrence?.step?.tithiKey ? tithiLabel(occurrence.step.tithiKey, f) : t.firstYear;
    case 'yearlyTithi':
      return occurrence?.sorha ? t.sorha : t.every(tithiLabel(reminder.tithiKey!, f));
    case 'festival': {
      const festival = almanac.festivals.byId(reminder.festivalId!);
      return festival ? t.every(f.name(festival.name)) : '';
    }
    default:
      return t.series[reminder.repeat];
  }
}

/** "7:00 am", or "7:00 am Nepal time" where that is not the user's own. */
export function timeLabel({ time, nepalTime }: Timing, f: Formatter): string {
  return (
    f.clockOnDate(minuteOf(time)) +
    (nepalTime && !isNepalZone(f.zone) ? ` ${dateStrings[f.language].nepalTime}` : '')
  );
}

/** The time on the user's own clock, or "all day" for what does not ring. */
export function clockLabel({ reminder, occurrence }: Required<AgendaItem>, f: Formatter): string {
  return ringsOn(reminder, occurrence)
    ? f.clockOnDate(eventClock(reminder, occurrence.day, f.zone).minute)
    : reminderStrings[f.language].allDay;
}

/** The time under the reminder's own date, so Nepal's for one that is set by Nepal's clock. */
export const timeOnDay = (item: Required<AgendaItem>, f: Formatter) =>
  item.reminder.nepalTime ? timeLabel(item.reminder, f) : clockLabel(item, f);

export const untilLabel = ({ until }: Rule, f: Formatter) =>
  until && reminderStrings[f.language].until(f.date(fromIsoDate('BS', until)!));

/** "Sun, 23 Ashwin 2084 · 10 October 2027". */
export const bothDates = (day: DayNumber, f: Formatter) =>
  joined(`${f.weekdayShort(day)}, ${f.bs(day)}`, f.ad(day));

/** Beside a local time abroad: "10:52 am Nepal time", with Nepal's date where that is another. */
export function nepalTimeNote(timing: Timing, day: DayNumber, f: Formatter): string | undefined {
  if (!timing.nepalTime || isNepalZone(f.zone)) return undefined;
  const sameDate = eventClock(timing, day, f.zone).day === day;
  return sameDate ? timeLabel(timing, f) : `${f.bsShort(day)}, ${timeLabel(timing, f)}`;
}

/** Names the years in which a rule's calendar month lacks its tithi. */
export function skipNote({ bsDate }: Rule, years: readonly number[], f: Formatter): string | undefined {
  if (years.length === 0) return undefined;
  const month = f.month('BS', fromIsoDate('BS', bsDate)!.month);
  return reminderStrings[f.language].skips(years.map(f.number).join(', '), month);
}

export function leadLabel(minutes: number, f: Formatter): string {
  const { lead } = reminderStrings[f.language];
  if (minutes === 0) return lead.none;
  if (minutes % DAY_MINUTES === 0) return f.digits(lead.days(minutes / DAY_MINUTES));
  return f.digits(minutes % 60 === 0 ? lead.hours(minutes / 60) : lead.minutes(minutes));
}

export const joined = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(' · ');
