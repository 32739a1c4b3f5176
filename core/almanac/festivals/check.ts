import type { DayNumber } from '../../dates/types';
import type { AlmanacBase } from '../panchanga/types';
import { openFestivals, openHolidays } from './open';
import type { FestivalsSection, HolidaysSection } from './schema';

const rises = (values: readonly number[]) => values.every((value, at) => at === 0 || value > values[at - 1]!);

function* checkEachYear<Entry extends { day?: DayNumber }>(
  subject: string,
  { calendar }: AlmanacBase,
  inYear: (bsYear: number) => readonly Entry[],
  isListed: (entry: Entry) => unknown,
) {
  for (let year = calendar.firstYear; year <= calendar.lastYear; year++) {
    const { firstDay, lastDay } = calendar.year(year);
    const isInYear = ({ day = firstDay }: Entry) => day >= firstDay && day <= lastDay;
    if (!inYear(year).every((entry) => isListed(entry) && isInYear(entry)))
      throw new Error(`The ${subject} of ${year} do not fit their list or the year.`);
    yield;
  }
}

/** A city's day follows "with", "before" and "after" from one festival to the next, so each chain must end. */
function checkRules({ list }: FestivalsSection) {
  const rules = new Map(list.map(({ id, rule }) => [id, rule]));
  for (const { id } of list) {
    let rule = rules.get(id);
    for (let steps = 0; rule && 'to' in rule; steps++) {
      if (steps > list.length) throw new Error(`The rule of ${id} leads in a circle.`);
      rule = rules.get(rule.to);
    }
  }
}

export function* checkFestivals(section: FestivalsSection, base: AlmanacBase) {
  const { firstYear, lastYear } = base.calendar;
  if (section.years.length !== lastYear - firstYear + 1) throw new Error('Some years have no festivals.');
  if (new Set(section.list.map(({ id }) => id)).size < section.list.length)
    throw new Error('Two festivals share an id.');
  checkRules(section);
  yield* checkEachYear('festivals', base, openFestivals(section, base).inYear, ({ festival }) => festival);
}

export function* checkHolidays(section: HolidaysSection, base: AlmanacBase) {
  if (!rises(section.years.map(({ year }) => year)) || !rises(section.weekends.map(({ from }) => from)))
    throw new Error('The holiday years or the weekends are out of order.');
  yield* checkEachYear(
    'holidays',
    base,
    openHolidays(section, base).inYear,
    ({ scope, basis }) => scope && basis,
  );
}
