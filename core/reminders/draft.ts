import { fromIsoDate, isoDate, isoTime } from '../dates/iso';
import { asInstant, clampDay, DAY_MINUTES, type DayNumber } from '../dates/types';
import { NEPAL_ZONE, wallClock } from '../dates/zone';
import type { Almanac } from '../almanac/pack/types';
import { eventInstant, type Present } from './agenda';
import { SAME_YEAR_DAYS, savedDay, type Occurrence } from './occurrences';
import type { Move, Reminder, Rule, Timing } from './reminder';
import { tithisTouching, type TithiOfDay } from './tithi-key';

/** What saving a draft keeps. */
export interface Settled extends Rule, Timing {
  title: string;
}

/**
 * A reminder as the form holds it. Choices that it has no use for at present are kept until it is saved,
 * so that a look at another option loses nothing.
 */
export interface Draft extends Omit<Settled, 'moves' | 'fromDeath'> {
  /** The user names the tithi, as `namedTithi`, and does not take it from the date, as `tithiKey`. */
  named: boolean;
  namedTithi?: string;
  /** The date had come when it was chosen. A shraddha's is then the death's, and otherwise the rite's own. */
  dateHadCome: boolean;
  /** Until then, the time follows the date and the repeat. */
  timeChosen: boolean;
  /** Moved years, under the rule that they were moved from. */
  movesByRule: Readonly<Record<string, Move[] | undefined>>;
}

export type DraftChange = Partial<Draft & Pick<Rule, 'moves'>>;

/** What a link to a new reminder can fill in. `at` is an instant in milliseconds. */
export type DraftLink = Partial<Record<'date' | 'title' | 'festival' | 'at', string>>;

export const USUAL_MINUTE = 7 * 60;

const FIRST_TITHI = '01-01';

/** The next hour suits a one-off reminder for today. Any other rings in the morning, before its rite. */
function suggestedTime({ bsDate, repeat }: Rule, { almanac, now, zone }: Present): string {
  const { day, minute } = wallClock(now, zone);
  if (repeat !== 'none' || savedDay(almanac.calendar, bsDate) !== day) return isoTime(USUAL_MINUTE);
  const nextHour = Math.min(minute - (minute % 60) + 60, DAY_MINUTES - 1);
  return isoTime(Math.max(nextHour, USUAL_MINUTE));
}

/** Whether a date has begun, here or in Nepal. */
function hasCome(bsDate: string, { almanac, now, zone }: Present): boolean {
  const day = savedDay(almanac.calendar, bsDate);
  return day !== undefined && [zone, NEPAL_ZONE].some((place) => day <= wallClock(now, place).day);
}

/** Today, or the nearest day that the pack has. */
const startDay = ({ almanac: { calendar }, now, zone }: Present): DayNumber =>
  clampDay(wallClock(now, zone).day, calendar);

/** Undefined when the link names a date, moment or festival that the pack lacks. */
export function newDraft(link: DraftLink, present: Present): Draft | undefined {
  const { calendar, festivals } = present.almanac;
  const moment = link.at ? wallClock(asInstant(Number(link.at)), NEPAL_ZONE) : undefined;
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
  day = moment?.day ?? day;
  if (!calendar.hasDay(day)) return undefined;

  const rule: Rule = {
    bsDate: isoDate(calendar.toBs(day)),
    repeat: link.festival ? 'festival' : 'none',
    festivalId: link.festival,
  };
  return {
    ...rule,
    title: link.title ?? '',
    time: moment ? isoTime(moment.minute) : suggestedTime(rule, present),
    timeChosen: moment !== undefined,
    nepalTime: moment !== undefined,
    leadMinutes: moment ? DAY_MINUTES : 0,
    named: false,
    dateHadCome: hasCome(rule.bsDate, present),
    movesByRule: {},
  };
}

export function tithisOfDraft({ calendar, panchanga }: Almanac, { bsDate }: Rule): TithiOfDay[] {
  const day = savedDay(calendar, bsDate);
  return day === undefined ? [] : tithisTouching(panchanga, day);
}

/**
 * A puja takes the tithi that the patro prints for its day unless the user says otherwise. A shraddha
 * goes by the moment of death, which we cannot guess, so with two tithis it has none until one is chosen.
 */
export function chosenTithi(draft: Draft, almanac: Almanac): string | undefined {
  const chosen = (draft.named && draft.namedTithi) || draft.tithiKey;
  if (chosen) return chosen;
  const tithis = tithisOfDraft(almanac, draft);
  const printed = tithis.find(({ atSunrise }) => atSunrise)?.key;
  // The picker of names needs a tithi to start from.
  if (draft.named) return printed ?? FIRST_TITHI;
  return draft.rite === 'shraddha' && tithis.length > 1 ? undefined : printed;
}

const ruleName = (draft: Draft, almanac: Almanac) =>
  [draft.repeat, draft.bsDate, draft.repeat === 'yearlyTithi' && chosenTithi(draft, almanac)].join();

const withMoves = (draft: Draft, moves: Move[] | undefined, almanac: Almanac): Draft =>
  moves ? { ...draft, movesByRule: { ...draft.movesByRule, [ruleName(draft, almanac)]: moves } } : draft;

export function draftOf({ moves, fromDeath = false, tithiKey, ...saved }: Reminder, present: Present): Draft {
  const { almanac } = present;
  const named = tithiKey !== undefined && !tithisOfDraft(almanac, saved).some(({ key }) => key === tithiKey);
  const whenMade = { ...present, now: asInstant(Date.parse(saved.createdAt)) };
  const draft = {
    ...saved,
    ...(named ? { namedTithi: tithiKey } : { tithiKey }),
    named,
    dateHadCome: saved.rite === 'shraddha' ? fromDeath : hasCome(saved.bsDate, whenMade),
    timeChosen: true,
    movesByRule: {},
  };
  return withMoves(draft, moves, almanac);
}

/** Undefined while the draft's tithi is yet to be chosen. */
export function settled(draft: Draft, present: Present): Settled | undefined {
  const { almanac } = present;
  const { title, bsDate, time, leadMinutes, repeat, rite = 'puja' } = draft;
  const shraddha = repeat === 'yearlyTithi' && rite === 'shraddha';
  const sorha = (shraddha && draft.sorha) || undefined;
  const moves = draft.movesByRule[ruleName(draft, almanac)]?.filter((move) => sorha || !move.sorha);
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
  if (!tithiKey) return undefined;
  const byTithi = { ...common, tithiKey, rite, sorha };
  if (draft.named) {
    // A named tithi is kept from now on, so a later date must not hold it back.
    const today = isoDate(almanac.calendar.toBs(startDay(present)));
    return { ...byTithi, bsDate: bsDate < today ? bsDate : today, monthRule: 'lunar' };
  }
  const fromDeath = (shraddha && draft.dateHadCome) || undefined;
  return { ...byTithi, fromDeath, monthRule: draft.monthRule ?? 'lunar' };
}

/** Applies a change, and what follows from it. */
export function changed(draft: Draft, { moves, ...change }: DraftChange, present: Present): Draft {
  const next = { ...draft, ...change };
  if (next.bsDate !== draft.bsDate) {
    // Another date has other tithis.
    next.tithiKey = undefined;
    next.named = false;
    next.dateHadCome = hasCome(next.bsDate, present);
  }
  if (change.time) next.timeChosen = true;
  if (!next.timeChosen && (change.bsDate || change.repeat)) next.time = suggestedTime(next, present);
  return withMoves(next, moves, present.almanac);
}

/** The draft's moves with one year put on `to`. Undefined for a day that is past, or too far to be that year's. */
export function movedTo(
  draft: Settled,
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
