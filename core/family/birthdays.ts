import type { Almanac } from '../almanac/pack/types';
import { dayToAd } from '../dates/gregorian';
import { isoDate } from '../dates/iso';
import { addDays, latest, type DayNumber } from '../dates/types';
import type { ReminderLink } from '../reminders/link';
import { nextOccurrences } from '../reminders/occurrences';
import type { Birth } from './birth';
import { birthTithis, type BirthTithi } from './birth-panchanga';

export const BIRTHDAY_SOURCE = 'birthday:';

/** The regular month follows a birth in an adhik one at once, and that is no birthday. */
const SOONEST_DAYS = 180;

export interface Birthday {
  readonly repeat: 'yearlyBs' | 'yearlyTithi' | 'yearlyAd';
  readonly tithi?: BirthTithi;
  readonly next: DayNumber | undefined;
  /** Its source names the date, so a reminder made before the birth was corrected is not taken for this one. */
  readonly link: ReminderLink;
}

/** Nepal's day, today or later. */
export function nextBirthday(
  almanac: Almanac,
  { day }: Birth,
  today: DayNumber,
  repeat: Birthday['repeat'],
  tithiKey?: string,
): DayNumber | undefined {
  const dates = { bsDate: isoDate(almanac.calendar.toBs(day)), adDate: isoDate(dayToAd(day)) };
  const from = latest(today, addDays(day, SOONEST_DAYS));
  return nextOccurrences(almanac, { ...dates, repeat, tithiKey, rite: 'puja' }, from, 1)[0]?.day;
}

/** By BS date, by each tithi that the birth may have had, and by AD date. */
export function birthdaysOf(almanac: Almanac, person: string, birth: Birth, today: DayNumber): Birthday[] {
  const date = isoDate(almanac.calendar.toBs(birth.day));
  function birthday(repeat: Birthday['repeat'], tithi?: BirthTithi): Birthday {
    const source = `${BIRTHDAY_SOURCE}${person}:${date}:${tithi?.key ?? repeat}`;
    const link = { date, repeat, person, source, ...(tithi && { tithi: tithi.key }) };
    return { repeat, tithi, link, next: nextBirthday(almanac, birth, today, repeat, tithi?.key) };
  }
  const byTithi = birthTithis(almanac.panchanga, birth).map((tithi) => birthday('yearlyTithi', tithi));
  return [birthday('yearlyBs'), ...byTithi, birthday('yearlyAd')];
}
