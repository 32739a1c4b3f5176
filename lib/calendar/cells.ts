import type { Festival } from '@/core/almanac/festivals/types';
import { dayToAd } from '@/core/dates/gregorian';
import type { CivilDate, DayNumber } from '@/core/dates/types';
import type { Day, DayContext } from '@/core/day/day';
import { festivalsOf, isMain, isNeededOnWaking } from '@/core/day/festivals';
import { dayOffOf, holidaysOf, officeEntriesOf, type DayOff } from '@/core/day/holidays';
import { hasMuhuratMark } from '@/core/day/muhurats';
import { tithiOf } from '@/core/day/tithi';
import type { OwnEvents } from '@/core/reminders/own-events';
import { emblemOf } from '@/lib/art/festival-motif';
import type { MotifName } from '@/lib/art/motif';
import { holidayLabel } from '@/lib/day/words/holidays';
import { occasionNames } from '@/lib/day/words/occasions';
import { tithiCellNames, tithiWords } from '@/lib/day/words/tithi';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { headline } from '@/lib/reminders/wording';
import { shortMonthName, type Month } from './months';
import { calendarStrings } from './strings';

/** All that a month's words depend on. */
export interface MonthInputs {
  readonly context: DayContext;
  readonly f: Formatter;
  readonly own: OwnEvents;
  readonly today: DayNumber;
  /** Cells are wide enough for full names. */
  readonly roomy: boolean;
}

/** A day in words and marks, so that drawing it takes no more work. */
export interface Cell {
  readonly day: Day;
  readonly isToday: boolean;
  readonly numeral: string;
  /** Its month's name, on a day of the next month that fills the last week. */
  readonly nextMonth?: string;
  /** The day in the other calendar. */
  readonly otherDate: string;
  readonly tithi: string;
  readonly skippedTithi?: string;
  /** The festival, as the cell has room to name it. */
  readonly name?: string;
  readonly motif?: MotifName;
  readonly moon?: 'fullMoon' | 'newMoon';
  readonly muhurat: boolean;
  readonly off: DayOff;
  /** Festivals, or else the public holiday, in full. */
  readonly occasions: readonly string[];
  readonly holidayLabel?: string;
  /** The user's reminders and notes, in one line. */
  readonly reminders?: string;
  /** The same with the office's events: what the bookmark stands for. */
  readonly own?: string;
  /** For a screen reader. */
  readonly label: string;
}

const NONE: readonly never[] = [];
const REMINDERS_NAMED = 2;
const MOONS: Record<number, Cell['moon']> = { 15: 'fullMoon', 30: 'newMoon' };

/** More letters than two lines of a roomy cell hold, or a word longer than one. */
const TOO_LONG = /.{27}|\S{13}/;

/** A longer tithi would run under the motif. */
const LETTERS_BESIDE_MOTIF = 9;

function remindersLine({ number }: Day, { own, f }: MonthInputs): string | undefined {
  if (!own.has(number)) return undefined;
  const events = own.few(number, REMINDERS_NAMED + 1);
  const named = events
    .slice(0, REMINDERS_NAMED)
    .map((event) => headline(event, f))
    .join(', ');
  return events.length > REMINDERS_NAMED ? calendarStrings[f.language].andMore(named) : named;
}

function occasionsWithEkadashi(day: Day, festivals: readonly Festival[], f: Formatter): readonly string[] {
  if (festivals.length + holidaysOf(day).length === 0) return NONE;
  const fasts = festivals.filter((festival) => !isMain(festival));
  return [...occasionNames(day, f), ...fasts.map(({ name }) => f.name(name))];
}

/** A name is never cut, so a narrow cell goes without one that has no short form. */
function nameInCell(full: string, festivals: readonly Festival[], { f, roomy }: MonthInputs) {
  if (roomy && !TOO_LONG.test(full)) return full;
  const short = festivals.find((festival) => festival.shortName && isMain(festival))?.shortName;
  return short ? f.name(short) : roomy ? full : undefined;
}

function motifInCell(festivals: readonly Festival[]): MotifName | undefined {
  for (const festival of festivals) {
    const emblem = emblemOf(festival);
    if (emblem && emblem !== 'moon' && (emblem !== 'kalash' || festival.rank === 'major')) return emblem;
  }
  return undefined;
}

function withMonth(date: CivilDate, { f, roomy }: MonthInputs): string {
  const name = shortMonthName(date, f);
  return `${f.number(date.day)} ${roomy || f.language === 'ne' ? name : name.slice(0, 3)}`;
}

export function cellOf(day: Day, month: Month, inputs: MonthInputs): Cell {
  const { f, roomy } = inputs;
  const ad = dayToAd(day.number);
  const date = month.era === 'BS' ? day.date : ad;
  const other = month.era === 'BS' ? ad : day.date;
  const isToday = day.number === inputs.today;
  const { number: tithiNumber, skipped } = tithiOf(day);
  const tithis = tithiCellNames(day, f, { narrow: !roomy });
  const moon = MOONS[tithiNumber] ?? MOONS[skipped ?? 0];
  const muhurat = hasMuhuratMark(day);
  const off = dayOffOf(day);
  const holiday = off.holiday || off.ruling ? holidayLabel(day, f) : undefined;

  const festivals = festivalsOf(day)
    .map(({ festival }) => festival)
    .filter(isNeededOnWaking);
  const occasions = occasionsWithEkadashi(day, festivals, f);
  const today = isToday ? commonStrings[f.language].today : undefined;
  const fullName = occasions[0] ?? off.ruling?.name ?? today;
  const reminders = remindersLine(day, inputs);

  let own = reminders;
  let label = `${f.date(date)}, ${f.weekday(day.number)}, ${f.date(other)}`;
  if (today) label += `, ${today}`;
  label += `, ${tithiWords(day, f).names.concat(occasions).join(', ')}`;
  for (const { kind, name } of officeEntriesOf(day)) {
    label += `, ${name}`;
    if (kind === 'event') own = own ? `${own}, ${name}` : name;
  }
  if (holiday) label += `, ${holiday}`;
  if (muhurat) label += `, ${calendarStrings[f.language].marks.muhurat}`;
  if (reminders) label += `, ${calendarStrings[f.language].marks.own}: ${reminders}`;

  // In a narrow cell the month's name gives way to the marks.
  const namesMonth = (date.day === 1 || other.day === 1) && (roomy || !(own || moon || muhurat));
  const inMonth = date.month === month.month;
  return {
    day,
    isToday,
    numeral: f.number(date.day),
    nextMonth: inMonth ? undefined : shortMonthName(date, f),
    otherDate: namesMonth && inMonth ? withMonth(other, inputs) : f.number(other.day),
    tithi: tithis[0],
    skippedTithi: tithis[1],
    name: fullName && nameInCell(fullName, festivals, inputs),
    motif:
      roomy && !isToday && !skipped && tithis[0].length <= LETTERS_BESIDE_MOTIF
        ? motifInCell(festivals)
        : undefined,
    moon,
    muhurat,
    off,
    occasions,
    holidayLabel: holiday,
    reminders,
    own,
    label,
  };
}
