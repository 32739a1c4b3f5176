import { dayToAd } from '../dates/gregorian';
import { isoDate, isoTime } from '../dates/iso';
import { asInstant, clampDay, DAY_MINUTES, type DayNumber } from '../dates/types';
import { NEPAL_ZONE, wallClock } from '../dates/zone';
import type { Almanac } from '../almanac/pack/types';
import type { Present } from './agenda';
import { savedDay } from './occurrences';
import {
  AD_REPEATS,
  FESTIVAL_REPEATS,
  MAX_NOTE_LENGTH,
  PLACED_REPEATS,
  TITHI_REPEATS,
  YEARLY_REPEATS,
  type Move,
  type Reminder,
  type Rule,
} from './reminder';
import { isFromDeath } from './by-tithi';
import { tithisTouching, type TithiOfDay } from './tithi-key';

/** What saving a draft keeps. */
export type Settled = Omit<Reminder, 'id' | 'notificationId' | 'createdAt' | 'updatedAt'>;

/**
 * A reminder as the form holds it. Choices that it has no use for at present are kept until it is saved,
 * so that a look at another option loses nothing.
 */
export interface Draft extends Omit<Settled, 'moves' | 'fromDeath'> {
  createdAt?: string;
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
export const startDay = ({ almanac: { calendar }, now, zone }: Present): DayNumber =>
  clampDay(wallClock(now, zone).day, calendar);

export const blankDraft = (rule: Pick<Rule, 'bsDate' | 'repeat'>, present: Present): Draft => ({
  ...rule,
  title: '',
  time: suggestedTime(rule, present),
  timeChosen: false,
  leadMinutes: 0,
  named: false,
  dateHadCome: hasCome(rule.bsDate, present),
  movesByRule: {},
});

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
  [draft.repeat, draft.bsDate, TITHI_REPEATS.includes(draft.repeat) && chosenTithi(draft, almanac)].join();

const withMoves = (draft: Draft, moves: Move[] | undefined, almanac: Almanac): Draft =>
  moves ? { ...draft, movesByRule: { ...draft.movesByRule, [ruleName(draft, almanac)]: moves } } : draft;

/** A tithi that does not touch the draft's date can only have been named. */
export function withTithi(draft: Draft, tithiKey: string | undefined, almanac: Almanac): Draft {
  const named = tithiKey !== undefined && !tithisOfDraft(almanac, draft).some(({ key }) => key === tithiKey);
  return { ...draft, named, ...(named ? { namedTithi: tithiKey } : { tithiKey }) };
}

export function draftOf(reminder: Reminder, present: Present): Draft {
  const { almanac } = present;
  const { moves, tithiKey, ...saved } = reminder;
  const whenMade = { ...present, now: asInstant(Date.parse(saved.createdAt)) };
  const draft = {
    ...saved,
    named: false,
    dateHadCome: saved.rite === 'shraddha' ? isFromDeath(almanac, reminder) : hasCome(saved.bsDate, whenMade),
    timeChosen: true,
    movesByRule: {},
  };
  return withMoves(withTithi(draft, tithiKey, almanac), moves, almanac);
}

/** False where the calendar or a tithi's name gives the days, and the date plays no part. */
export const hasOwnDate = ({ repeat, named }: Draft) =>
  !FESTIVAL_REPEATS.includes(repeat) && !(named && TITHI_REPEATS.includes(repeat));

function tithiFields(draft: Draft, present: Present): Partial<Settled> | undefined {
  const { almanac } = present;
  const { bsDate, repeat, named, rite = 'puja' } = draft;
  const tithiKey = chosenTithi(draft, almanac);
  if (!tithiKey) return undefined;
  // A named tithi is kept from now on, so a later date must not hold it back.
  const today = isoDate(almanac.calendar.toBs(startDay(present)));
  const common = { tithiKey, rite, bsDate: named && bsDate > today ? today : bsDate };
  if (repeat === 'monthlyTithi') return common;

  const yearly = { ...common, monthRule: named ? 'lunar' : (draft.monthRule ?? 'lunar') } as const;
  if (rite !== 'shraddha') return yearly;
  const sorha = draft.sorha || undefined;
  const firstSorha = (sorha && draft.firstSorha) || undefined;
  return { ...yearly, sorha, firstSorha, fromDeath: !named && draft.dateHadCome };
}

function adDateOf({ adDate, bsDate }: Draft, { calendar }: Almanac): string | undefined {
  const day = savedDay(calendar, bsDate);
  return adDate ?? (day === undefined ? undefined : isoDate(dayToAd(day)));
}

/** Undefined while the draft's tithi, or the time of a death, is yet to be chosen. */
export function settled(draft: Draft, present: Present): Settled | undefined {
  const { almanac } = present;
  const { title, bsDate, time, leadMinutes, repeat, source, personId } = draft;
  const byTithi = TITHI_REPEATS.includes(repeat) ? tithiFields(draft, present) : {};
  if (!byTithi || (repeat === 'firstYear' && !draft.death?.time)) return undefined;
  const moves = draft.movesByRule[ruleName(draft, almanac)]?.filter((move) => byTithi.sorha || !move.sorha);
  return {
    title,
    note: draft.note?.trim() || undefined,
    bsDate,
    time,
    silent: draft.silent || undefined,
    nepalTime: (!draft.silent && draft.nepalTime) || undefined,
    leadMinutes,
    repeat,
    moves: moves?.length ? moves : undefined,
    source,
    personId,
    ...(repeat !== 'none' && { until: draft.until }),
    ...(repeat === 'festival' && { festivalId: draft.festivalId }),
    ...(repeat === 'firstYear' && { death: draft.death }),
    ...(AD_REPEATS.includes(repeat) && { adDate: adDateOf(draft, almanac) }),
    ...(YEARLY_REPEATS.includes(repeat) && {
      countsYears: (hasOwnDate(draft) || !!personId) && draft.countsYears,
    }),
    ...(PLACED_REPEATS.includes(repeat) && { follows: draft.follows }),
    ...byTithi,
  };
}

/** What keeps a draft from being saved, apart from its title. */
export function problemOf(draft: Draft, present: Present) {
  const fields = settled(draft, present);
  if (!fields) return draft.repeat === 'firstYear' ? 'noTime' : 'noTithi';
  const { bsDate, until, death, note = '' } = fields;
  if (death && !hasCome(bsDate, { ...present, zone: death.zone })) return 'deathAhead';
  if (until && hasOwnDate(draft) && until < bsDate) return 'endsEarly';
  return note.length > MAX_NOTE_LENGTH ? 'longNote' : undefined;
}

/** Applies a change, and what follows from it. */
export function changed(draft: Draft, { moves, ...change }: DraftChange, present: Present): Draft {
  const next = { ...draft, ...change };
  if (next.bsDate !== draft.bsDate) {
    // Another date has other tithis.
    next.tithiKey = undefined;
    next.named = false;
    next.adDate = undefined;
    // On another day, it is no longer for that muhurat or eclipse.
    if (!next.personId) next.source = undefined;
    next.dateHadCome = hasCome(next.bsDate, present);
  }
  if (change.time) next.timeChosen = true;
  if (!next.timeChosen && (change.bsDate || change.repeat)) next.time = suggestedTime(next, present);
  return withMoves(next, moves, present.almanac);
}
