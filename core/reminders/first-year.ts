import { addDays, type DayNumber } from '../dates/types';
import { instantAt } from '../dates/zone';
import type { LocalSun } from '../almanac/observance/local-sun';
import { monthKeeping, observanceIn } from '../almanac/observance/observance';
import type { Almanac } from '../almanac/pack/types';
import { lunarDateAt } from '../almanac/panchanga/lunar-date';
import type { LunarMonth } from '../almanac/panchanga/types';
import { minuteOf, type Death, type Rule } from './reminder';
import { toTithiKey } from './tithi-key';
import { savedDay, shared, type DaysOfYear, type Occurrence, type Step } from './days-of-year';

export const MOURNING_DAYS = 13;
const TRAIPAKSHIK_DAY = 45;
const HALF_YEAR_MONTHS = 6;

const keyIn = ({ number, adhik }: LunarMonth, tithi: number) => toTithiKey({ month: number, tithi, adhik });

/** The tithi at the moment of death. The day and time are those on the clock of that place. */
export function tithiOfDeath({ panchanga }: Almanac, day: DayNumber, { time, zone }: Death) {
  const { month, tithi } = lunarDateAt(panchanga, instantAt({ day, minute: minuteOf(time) }, zone));
  return { month, tithi, key: keyIn(month, tithi) };
}

/** The tithi that fixes a rite or, for one that is counted in days or was moved, that of its day's sunrise. */
export function tithiOfRite(
  { panchanga, localSun }: Almanac & { localSun?: LocalSun },
  { day, step, move }: Occurrence,
): string {
  if (step?.tithiKey && !move) return step.tithiKey;
  const sun = localSun && !localSun.isPolarNear(day, 0) ? localSun : panchanga;
  const { month, tithi } = lunarDateAt(panchanga, sun.sunrise(day));
  return keyIn(month, tithi);
}

/** The rites from a death to its barakhi, as far as the pack reaches. The day of death is day 1. */
function ritesAfter(almanac: Almanac, died: DayNumber, death: Death): Occurrence[] {
  const { panchanga } = almanac;
  const { month: own, tithi, key } = tithiOfDeath(almanac, died, death);
  const rites: Occurrence[] = [];
  const add = (day: DayNumber, step: Step) => rites.push({ day, step });

  add(died, { kind: 'day', number: 1, tithiKey: key });
  for (let number = 2; number <= MOURNING_DAYS; number++)
    add(addDays(died, number - 1), { kind: 'day', number });
  add(addDays(died, TRAIPAKSHIK_DAY - 1), { kind: 'day', number: TRAIPAKSHIK_DAY });

  const last = monthKeeping(panchanga, own.lunarYear + 1, own.number, true);
  const months = [own.lunarYear, own.lunarYear + 1]
    .flatMap((year) => panchanga.lunarMonths(year))
    .filter(({ start, end }) => (start + end) / 2 > own.end && start <= (last?.start ?? Infinity));
  let number = 0;
  months.forEach((month, index) => {
    // An adhik month and its namesake keep the same masik, once each.
    const repeated = months[index - 1]?.adhik;
    if (!repeated) number++;
    const day = observanceIn(almanac, month, tithi, 'midday');
    if (day === undefined) return;
    // The una rites fall one to three days short of their term. A priest picks; we offer the day before.
    const eve = addDays(day, -1);
    if (month === last) add(eve, { kind: 'unabdik', number });
    else if (!repeated && number === 1) add(eve, { kind: 'unaMasik', number });
    else if (!repeated && number === HALF_YEAR_MONTHS) add(eve, { kind: 'halfYear', number });
    const masik = month.adhik ? 'adhikMasik' : 'masik';
    add(day, { kind: month === last ? 'barakhi' : masik, number, tithiKey: keyIn(month, tithi) });
  });
  return rites;
}

export function firstYear(almanac: Almanac, { bsDate, death }: Rule): DaysOfYear {
  const { calendar } = almanac;
  const died = savedDay(calendar, bsDate);
  if (died === undefined || !death) return () => [];
  return shared(almanac, `death ${bsDate} ${death.time} ${death.zone}`, (year) =>
    ritesAfter(almanac, died, death).filter(
      ({ day }) => calendar.hasDay(day) && calendar.toBs(day).year === year,
    ),
  );
}
