import { feedingMonthOn, feedingMonths } from '../almanac/muhurat/pasni';
import type { Almanac } from '../almanac/pack/types';
import type { Calendar } from '../dates/calendar';
import { addMonths, monthsAfter, type BsSpan } from '../dates/months';
import { addDays, type DayNumber } from '../dates/types';
import type { Gender } from './person';

/** Days of life, with the birth as the first. */
export const CHHAITI_DAY = 6;
export const NWARAN_DAY = 11;

export const dayOfLife = (born: DayNumber, nth: number) => addDays(born, nth - 1);

/** A baby's months for pasni, each with its published days or, where there is no list, its possible ones. */
export function pasniMonths({ calendar, muhurats }: Almanac, born: DayNumber, gender: Gender) {
  const { year } = calendar.toBs(born);
  const all = [year, year + 1]
    .filter((each) => calendar.hasYear(each))
    .flatMap((each) => [...muhurats.published(each, 'pasni'), ...muhurats.possible(each, 'pasni')]);
  return feedingMonths(calendar, born, gender === 'male' ? 'boy' : 'girl').map((month) => ({
    ...month,
    muhurats: all.filter(({ day }) => feedingMonthOn([month], day)),
  }));
}

/** The age from which a person's page looks ahead to the rites of old age. */
export const ELDER_YEARS = 60;

/** Chaurasi is kept in the 84th year, which begins at 83. The others are the Newar jankus. */
const OLD_AGE = {
  bhimaratha: { years: 77, months: 7, days: 7 },
  chaurasi: { years: 83, months: 0, days: 0 },
  chandraratha: { years: 83, months: 4, days: 4 },
  devaratha: { years: 88, months: 8, days: 8 },
  divyaratha: { years: 99, months: 9, days: 9 },
  mahadivyaratha: { years: 105, months: 8, days: 8 },
};

function dayAtAge(calendar: Calendar, born: DayNumber, { years, months, days }: BsSpan) {
  const [date, count] = [calendar.toBs(born), years * 12 + months];
  if (!calendar.hasYear(addMonths(date, count).year)) return undefined;
  const day = addDays(monthsAfter(calendar, date, count), days);
  return calendar.hasDay(day) ? day : undefined;
}

/** The day on which each age is reached, counted in BS. A priest sets the rite's own day. */
export const oldAgeRites = (calendar: Calendar, born: DayNumber) =>
  Object.entries(OLD_AGE).flatMap(([rite, age]) => {
    const day = dayAtAge(calendar, born, age);
    return day === undefined ? [] : { rite: rite as keyof typeof OLD_AGE, age, day };
  });
