import { fromIsoDate, isoDate, isoTime } from '../dates/iso';
import { asInstant, DAY_MINUTES, type DayNumber } from '../dates/types';
import { NEPAL_ZONE, wallClock } from '../dates/zone';
import type { Present } from './agenda';
import { blankDraft, startDay, withTithi, type Draft } from './draft';
import { OWN_REPEATS, referenceSchema, timeSchema, type Reminder } from './reminder';
import { TITHI_KEY } from './tithi-key';

export const LINK_FIELDS = [
  'title',
  'note',
  /** BS "YYYY-MM-DD". */
  'date',
  /** An instant in milliseconds, kept in Nepal time. */
  'at',
  /** "HH:MM" on the user's own clock. */
  'time',
  /** A festival's id. */
  'festival',
  'repeat',
  /** A tithi key, for a repeat by tithi. */
  'tithi',
  'source',
  'person',
] as const;

/** A reminder that a link or another screen asks for. */
export type ReminderLink = Partial<Record<(typeof LINK_FIELDS)[number], string>>;

const momentOf = ({ at }: ReminderLink) => (at ? wallClock(asInstant(Number(at)), NEPAL_ZONE) : undefined);

function dayOf(link: ReminderLink, present: Present): DayNumber | undefined {
  const { calendar, festivals } = present.almanac;
  let day = startDay(present);
  if (link.festival) {
    if (!festivals.byId(link.festival)) return undefined;
    day = festivals.next(link.festival, day)?.day ?? day;
  }
  if (link.date) {
    const date = fromIsoDate('BS', link.date);
    const found = date && calendar.locate(date);
    if (typeof found !== 'number') return undefined;
    day = found;
  }
  day = momentOf(link)?.day ?? day;
  return calendar.hasDay(day) ? day : undefined;
}

/** Undefined when the link names a date, moment, festival, repeat or tithi that there is not. */
export function newDraft(link: ReminderLink, present: Present): Draft | undefined {
  const { title = '', note, festival, tithi, source, person, time } = link;
  const day = dayOf(link, present);
  const repeat = festival ? 'festival' : OWN_REPEATS.find((each) => each === (link.repeat ?? 'none'));
  const sound = [source, person].every(
    (text) => text === undefined || referenceSchema.safeParse(text).success,
  );
  if (day === undefined || !repeat || !sound || (tithi && !TITHI_KEY.test(tithi))) return undefined;
  if (time && !timeSchema.safeParse(time).success) return undefined;

  const moment = momentOf(link);
  const bsDate = isoDate(present.almanac.calendar.toBs(day));
  return {
    ...withTithi(blankDraft({ bsDate, repeat }, present), tithi || undefined, present.almanac),
    ...(time && { time, timeChosen: true, leadMinutes: DAY_MINUTES }),
    ...(moment && {
      time: isoTime(moment.minute),
      timeChosen: true,
      nepalTime: true,
      leadMinutes: DAY_MINUTES,
    }),
    title,
    note,
    festivalId: festival,
    source,
    personId: person,
    countsYears: person ? true : undefined,
  };
}

/** The reminder that already does what a link asks for. */
export function existingFor(
  link: ReminderLink,
  reminders: readonly Reminder[],
  { calendar }: Present['almanac'],
): Reminder | undefined {
  if (link.festival) return reminders.find(({ festivalId }) => festivalId === link.festival);
  const moment = momentOf(link);
  const date = moment && calendar.hasDay(moment.day) && isoDate(calendar.toBs(moment.day));
  return reminders.find(({ source, bsDate, time, nepalTime, title }) =>
    source && link.source
      ? source === link.source
      : bsDate === date && nepalTime && time === isoTime(moment!.minute) && title === link.title,
  );
}
