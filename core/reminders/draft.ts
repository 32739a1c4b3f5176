import { fromIsoDate, isoDate, isoTime } from '../dates/iso';
import { DAY_MINUTES, type DayNumber } from '../dates/types';
import { NEPAL_ZONE, wallClock } from '../dates/zone';
import type { Almanac } from '../pack/types';
import { eventInstant, type Present } from './agenda';
import { SAME_YEAR_DAYS, savedDay, type Occurrence } from './occurrences';
import type { Move, Rule, Timing } from './reminder';
import { tithisTouching, type TithiOfDay } from './tithi-key';

/** A reminder as the form holds it. Choices that its repeat has no use for are kept until it is saved. */
export interface Draft extends Rule, Timing {
  title: string;
  /** The user named the tithi, and did not take it from the date. */
  named?: boolean;
}

/** What a link to a new reminder can fill in. `at` is an instant in milliseconds. */
export type DraftLink = Partial<Record<'date' | 'title' | 'festival' | 'at', string>>;

export const USUAL_MINUTE = 7 * 60;

/** Undefined when the link names a date, moment or festival that the pack lacks. */
export function newDraft(link: DraftLink, { almanac, now, zone }: Present): Draft | undefined {
  const { calendar, festivals } = almanac;
  const clock = wallClock(now, zone);
  const moment = link.at ? wallClock(Number(link.at), NEPAL_ZONE) : undefined;
  let day: DayNumber = Math.min(Math.max(clock.day, calendar.firstDay), calendar.lastDay);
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
  day = moment?.day ?? day;
  if (!calendar.hasDay(day)) return undefined;

  const nextHour = Math.min(clock.minute - (clock.minute % 60) + 60, DAY_MINUTES - 1);
  return {
    title: link.title ?? '',
    bsDate: isoDate(calendar.toBs(day)),
    time: isoTime(moment?.minute ?? (day === clock.day ? Math.max(nextHour, USUAL_MINUTE) : USUAL_MINUTE)),
    nepalTime: moment !== undefined,
    leadMinutes: moment ? DAY_MINUTES : 0,
    repeat: link.festival ? 'festival' : 'none',
    festivalId: link.festival,
  };
}

export function tithisOfDraft({ calendar, panchanga }: Almanac, { bsDate }: Rule): TithiOfDay[] {
  const day = savedDay(calendar, bsDate);
  return day === undefined ? [] : tithisTouching(panchanga, day);
}

export function draftOf(reminder: Draft, almanac: Almanac): Draft {
  const fromDate = tithisOfDraft(almanac, reminder).some(({ key }) => key === reminder.tithiKey);
  return { ...reminder, named: reminder.tithiKey !== undefined && !fromDate };
}

/**
 * A puja takes the tithi that the patro prints for its day unless the user says otherwise. A shraddha
 * goes by the moment of death, which we cannot guess, so with two tithis it has none until one is chosen.
 */
export function chosenTithi(draft: Draft, almanac: Almanac): string | undefined {
  if (draft.tithiKey) return draft.tithiKey;
  const tithis = tithisOfDraft(almanac, draft);
  if (draft.rite === 'shraddha' && tithis.length > 1) return undefined;
  return tithis.find(({ atSunrise }) => atSunrise)?.key;
}

/** What saving the draft keeps. Undefined while its tithi is yet to be chosen. */
export function settled(draft: Draft, almanac: Almanac): Omit<Draft, 'named'> | undefined {
  const { title, bsDate, time, leadMinutes, repeat, rite = 'puja' } = draft;
  const sorha = (repeat === 'yearlyTithi' && rite === 'shraddha' && draft.sorha) || undefined;
  const moves = draft.moves?.filter((move) => sorha || !move.sorha);
  const nepalTime = draft.nepalTime || undefined;
  const common = {
    title,
    bsDate,
    time,
    nepalTime,
    leadMinutes,
    repeat,
    moves: moves?.length ? moves : undefined,
  };
  if (repeat === 'festival') return { ...common, festivalId: draft.festivalId };
  if (repeat !== 'yearlyTithi') return common;
  const tithiKey = chosenTithi(draft, almanac);
  const monthRule = (!draft.named && draft.monthRule) || 'lunar';
  return tithiKey ? { ...common, tithiKey, rite, sorha, monthRule } : undefined;
}

/** Applies a change. Another date has other tithis, and another rule has none of the old one's moved years. */
export function changed(draft: Draft, change: Partial<Draft>): Draft {
  const next = { ...draft, ...change };
  if (next.bsDate !== draft.bsDate)
    return { ...draft, tithiKey: undefined, named: false, moves: [], ...change };
  return next.repeat === draft.repeat && next.tithiKey === draft.tithiKey ? next : { ...next, moves: [] };
}

/** The draft's moves with one year put on `to`. Undefined for a day that is past, or too far to be that year's. */
export function movedTo(
  draft: Draft,
  occurrence: Occurrence,
  to: DayNumber,
  { almanac: { calendar }, now, zone }: Present,
): Move[] | undefined {
  const from = occurrence.ruleDay ?? occurrence.day;
  const others = draft.moves?.filter((move) => move !== occurrence.move) ?? [];
  if (to === from) return others;
  if (Math.abs(to - from) > SAME_YEAR_DAYS || eventInstant(draft, to, zone) <= now) return undefined;
  return [
    ...others,
    { from: isoDate(calendar.toBs(from)), to: isoDate(calendar.toBs(to)), sorha: occurrence.sorha },
  ];
}
