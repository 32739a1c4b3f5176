import { adToDay, dayToAd } from '../dates/gregorian';
import { fromIsoDate, isoDate } from '../dates/iso';
import { addDays, type DayNumber } from '../dates/types';
import type { BirthDetails, Person } from './person';
import { readName } from './syllables';

/** A person as the form holds one. */
export interface PersonDraft
  extends Omit<Person, 'birth' | 'createdAt' | 'updatedAt'>, Pick<BirthDetails, 'time' | 'place'> {
  readonly day?: DayNumber;
}

export const draftOf = ({ birth, ...person }: Person): PersonDraft => ({
  ...person,
  day: birth && adToDay(fromIsoDate('AD', birth.adDate)!),
  time: birth?.time,
  place: birth?.place,
});

export function problemOf({ name, day, time, place, nwaranName = '' }: PersonDraft, today: DayNumber) {
  if (!name.trim()) return 'needsName';
  if (day === undefined && (time || place)) return 'needsDate';
  // It may already be tomorrow at the birthplace.
  if (day !== undefined && day > addDays(today, 1)) return 'inFuture';
  return nwaranName.trim() && readName(nwaranName).length === 0 ? 'unreadableName' : undefined;
}

/** The modern Sun and Moon were those of the `earlier` moment, so they go if the moment changes. */
export function settledPerson({ day, time, place, ...draft }: PersonDraft, earlier?: BirthDetails) {
  const adDate = day === undefined ? undefined : isoDate(dayToAd(day));
  const isSame = earlier?.adDate === adDate && earlier?.time === time && earlier?.place?.zone === place?.zone;
  return {
    ...draft,
    gotra: draft.gotra?.trim() || undefined,
    nwaranName: draft.nwaranName?.trim() || undefined,
    birth: adDate ? { adDate, time, place, modern: isSame ? earlier?.modern : undefined } : undefined,
  };
}
