import { karanaName, nakshatraName, rashiName, tithiName, yogaName } from '@/core/almanac/panchanga/names';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import type { Span } from '@/core/almanac/panchanga/types';
import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { courseOf } from '@/core/day/elements';
import { lunarMonthOf } from '@/core/day/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { endWords } from './ends';
import type { FactWords } from './fact';

export const elementStrings = defineStrings({
  en: {
    tithi: 'Tithi',
    vara: 'Vara',
    nakshatra: 'Nakshatra',
    yoga: 'Yoga',
    karana: 'Karana',
    moonSign: 'Moon sign',
    followedBy: (name: string) => `then ${name}`,
  },
  ne: {
    tithi: 'तिथि',
    vara: 'वार',
    nakshatra: 'नक्षत्र',
    yoga: 'योग',
    karana: 'करण',
    moonSign: 'चन्द्र राशि',
    followedBy: (name) => `त्यसपछि ${name}`,
  },
});

const NAMES = {
  tithi: tithiName,
  nakshatra: nakshatraName,
  yoga: yogaName,
  karana: karanaName,
  moonSign: rashiName,
};

export type NamedSeries = keyof typeof NAMES;

export const spanName = (series: NamedSeries, { number }: Span, f: Formatter) =>
  f.name(NAMES[series](number));

/**
 * What holds at sunrise and when it ends, then whatever follows before the next sunrise.
 * If it has ended by `now`, only what is over is told: a screen says what runs now on a line of its own.
 */
export function elementWords(
  day: Day,
  series: NamedSeries,
  f: Formatter,
  { withNext = true, now }: { withNext?: boolean; now?: Instant } = {},
): FactWords {
  const t = elementStrings[f.language];
  const { atSunrise, skipped, next } = courseOf(day, series);
  const isOver = ({ end }: Span) => !!now && end <= now;
  const isTold = (span: Span) => !isOver(atSunrise) || isOver(span);
  const followedBy = (span: Span) => t.followedBy(spanName(series, span, f));
  return {
    label: t[series],
    value:
      series === 'tithi'
        ? f.name(lunarDateName(lunarMonthOf(day), atSunrise.number))
        : spanName(series, atSunrise, f),
    details: [
      endWords(day, atSunrise.end, f, now),
      ...skipped.filter(isTold).map((span) => `${followedBy(span)} ${endWords(day, span.end, f)}`),
      ...(next && withNext && isTold(next) ? [followedBy(next)] : []),
    ],
  };
}

export const varaWords = (day: Day, f: Formatter): FactWords => ({
  label: elementStrings[f.language].vara,
  value: f.weekday(day.number),
});
