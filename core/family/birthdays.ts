import type { Almanac } from '../almanac/pack/types';
import { isoDate } from '../dates/iso';
import type { DayNumber } from '../dates/types';
import { nextBirthday } from '../reminders/birthday';
import type { ReminderLink } from '../reminders/link';
import { birthdaySource } from '../reminders/reminder';
import type { Birth } from './birth';
import { birthTithis, type BirthTithi } from './birth-panchanga';

export interface Birthday {
  readonly repeat: 'yearlyBs' | 'yearlyTithi' | 'yearlyAd';
  readonly tithi?: BirthTithi;
  readonly next: DayNumber | undefined;
  /** Its source names the date, so a reminder made before the birth was corrected is not taken for this one. */
  readonly link: ReminderLink;
}

/** By BS date, by each tithi that the birth may have had, and by AD date. */
export function birthdaysOf(almanac: Almanac, person: string, birth: Birth, today: DayNumber): Birthday[] {
  const date = isoDate(almanac.calendar.toBs(birth.day));
  function birthday(repeat: Birthday['repeat'], tithi?: BirthTithi): Birthday {
    const source = birthdaySource(person, date) + (tithi?.key ?? repeat);
    const link = { date, repeat, person, source, ...(tithi && { tithi: tithi.key }) };
    return { repeat, tithi, link, next: nextBirthday(almanac, birth.day, today, tithi?.key, repeat) };
  }
  const byTithi = birthTithis(almanac.panchanga, birth).map((tithi) => birthday('yearlyTithi', tithi));
  return [birthday('yearlyBs'), ...byTithi, birthday('yearlyAd')];
}
