import type { Calendar } from '../../dates/calendar';
import { takeEraMarks } from '../../dates/era-marks';
import { adToDay } from '../../dates/gregorian';
import type { DayNumber } from '../../dates/types';
import { plainWords, tidyText } from '../../text/spelling';

const FULL_YEAR = /(^|\D)(\d{4})(?!\d)/;
/** 84 or 084. A bare 19, 20 or 21 is more likely a year that is still being typed. */
const SHORT_YEAR = /(^|\D)(0\d\d|(?!19|2[01])\d\d)(?!\d)/;
const CENTURIES = [1900, 2000, 2100];

/** With only these beside it, a year asks for all its festivals. */
const NO_NAME = /^(?:(?:year|sal|festivals?|in|of|साल|सालका|सालको|का|को|चाडपर्व|पर्व)(?: |$))*$/;

const adYear = (year: number) => ({
  firstDay: adToDay({ year, month: 1, day: 1 }),
  lastDay: adToDay({ year, month: 12, day: 31 }),
});

/**
 * Splits a query into a name and the days of its year. BS and AD years overlap, so one without its era or
 * century means whichever is nearest to today.
 */
export function takeYear(query: string, calendar: Calendar, today: DayNumber) {
  const { eras, rest } = takeEraMarks(tidyText(query));
  const pattern = FULL_YEAR.test(rest) ? FULL_YEAR : SHORT_YEAR;
  const digits = pattern.exec(rest)?.[2];
  if (!digits) return undefined;

  const years = digits.length === 4 ? [Number(digits)] : CENTURIES.map((century) => century + Number(digits));
  const inBs = years.filter((year) => calendar.hasYear(year)).map((year) => calendar.year(year));
  const readings = [...(eras[0] === 'AD' ? [] : inBs), ...(eras[0] === 'BS' ? [] : years.map(adYear))];
  const [nearest] = readings.sort((a, b) => Math.abs(a.firstDay - today) - Math.abs(b.firstDay - today));
  const noDays = { firstDay: today, lastDay: today - 1 };
  const name = plainWords(rest.replace(pattern, '$1 ')).replace(NO_NAME, '');
  return { digits, name, ...(nearest ?? noDays) };
}
