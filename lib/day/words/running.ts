import { PAKSHA_NAMES, pakshaOf } from '@/core/almanac/panchanga/names';
import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { otherRunning } from '@/core/day/elements';
import { tithiOf } from '@/core/day/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { elementWords, spanName, type NamedSeries } from './elements';
import { endWords } from './ends';
import type { FactWords } from './fact';

const strings = defineStrings({
  en: { now: (name: string) => `Now ${name}` },
  ne: { now: (name) => `अहिले ${name}` },
});

/** An element and its end, with "Now Shravana" while another runs. Of a day's karanas, only the first fits. */
export function tileWords(day: Day, series: NamedSeries, f: Formatter, now?: Instant): FactWords {
  const { details = [], ...named } = elementWords(day, series, f, { withNext: false, now });
  const ends = series === 'karana' ? details.slice(0, 1) : details;
  const running = now && otherRunning(day, series, now);
  return {
    ...named,
    details: running ? [...ends, strings[f.language].now(spanName(series, running, f))] : ends,
  };
}

/** While today's own tithi is over or yet to begin, "Now Tritiya, until 9:12 pm". Another fortnight is named. */
export function runningTithiLine(today: Day, now: Instant, f: Formatter) {
  const running = otherRunning(today, 'tithi', now);
  if (!running) return undefined;
  const paksha = pakshaOf(running.number);
  const tithi = spanName('tithi', running, f);
  const name = paksha === tithiOf(today).paksha ? tithi : `${f.name(PAKSHA_NAMES[paksha])} ${tithi}`;
  return `${strings[f.language].now(name)}, ${endWords(today, running.end, f)}`;
}
