import { NATIONAL } from '@/core/almanac/festivals/types';
import type { Day } from '@/core/day/day';
import { festivalsOf, mainFestivals } from '@/core/day/festivals';
import { dayOffOf, holidaysOf, officeEntriesOf } from '@/core/day/holidays';
import { occasionsOf } from '@/core/day/occasions';
import { OFFICE_KIND_NAMES, type OfficeEntry } from '@/core/day/office';
import type { Formatter } from '@/lib/i18n/formatter';

/** What the hero, the grid and the month's list call the day. */
export const occasionNames = (day: Day, f: Formatter) => occasionsOf(day).map(({ name }) => f.name(name));

/** Every festival, minor ones too. */
export const festivalNames = (day: Day, f: Formatter) =>
  festivalsOf(day).map(({ festival }) => f.name(festival.name));

export interface EventWords {
  readonly name: string;
  /** With an office, only the holidays that it keeps. */
  readonly isHoliday: boolean;
  /** Whom a holiday is for. The nation goes unsaid. */
  readonly groups: readonly string[];
  readonly expected?: boolean;
  /** Set on what the user's office added. */
  readonly entry?: OfficeEntry;
}

/** "Chandi Purnima (Ubhauli)" and "Maghi, Maghe Sankranti" each hold two names. */
const namesIn = (text: string) => text.split(/\s*[,()]\s*/).filter(Boolean);

function holidayEvents(day: Day, f: Formatter): EventWords[] {
  const holidays = holidaysOf(day);
  const kept = day.office ? dayOffOf(day).kept : holidays;
  return [...new Set(holidays.map(({ name }) => f.name(name)))].map((name) => {
    const named = kept.filter((each) => f.name(each.name) === name);
    return {
      name,
      isHoliday: named.length > 0,
      expected: named[0]?.basis === 'expected',
      groups: named.filter(({ scope }) => scope.id !== NATIONAL).map(({ scope }) => f.name(scope.name)),
    };
  });
}

function officeEvent(entry: OfficeEntry, f: Formatter): EventWords {
  const { kind, name } = entry;
  return {
    name: kind === 'working' ? `${f.name(OFFICE_KIND_NAMES.working)}: ${name}` : name,
    isHoliday: kind === 'holiday' || kind === 'vacation',
    groups: [],
    entry,
  };
}

/** Festivals, holidays and the office's own days, as one list in which no name comes twice. */
export function eventWords(day: Day, f: Formatter, { withMinor = false } = {}): EventWords[] {
  const own = officeEntriesOf(day).map((entry) => officeEvent(entry, f));
  const others = holidayEvents(day, f).filter(
    ({ name }) => !own.some((each) => each.isHoliday && each.name === name),
  );
  const later = [...others, ...own.filter(({ name }) => !others.some((each) => each.name === name))];
  const taken = new Set(later.flatMap(({ name }) => namesIn(name)));
  const festivals = (withMinor ? festivalsOf(day).map(({ festival }) => festival) : mainFestivals(day))
    .filter(({ id }) => !holidaysOf(day).some(({ festivalId }) => festivalId === id))
    .map(({ name }) => ({ name: f.name(name), isHoliday: false, groups: [] }))
    .filter(({ name }) => !taken.has(namesIn(name)[0]!))
    .filter(({ name }, _, all) => !all.some((longer) => longer.name.endsWith(` ${name}`)));
  return [...festivals, ...later];
}
