import { PAKSHA_NAMES, pakshaOf, tithiName } from '@/core/almanac/panchanga/names';
import type { Instant } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { runningTithi } from '@/core/day/running-tithi';
import { tithiOf } from '@/core/day/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { endWords } from './ends';

const strings = defineStrings({
  en: { now: (tithi: string) => `Now ${tithi}` },
  ne: { now: (tithi) => `अहिले ${tithi}` },
});

/** "Now Tritiya" and "until 9:12 pm", once today's own tithi has ended. A new fortnight is named. */
export function runningTithiWords(today: Day, now: Instant, f: Formatter) {
  const running = runningTithi(today, now);
  if (!running) return undefined;
  const paksha = pakshaOf(running.number);
  const tithi = f.name(tithiName(running.number));
  const name = strings[f.language].now(
    paksha === tithiOf(today).paksha ? tithi : `${f.name(PAKSHA_NAMES[paksha])} ${tithi}`,
  );
  const until = endWords(today, running.end, f);
  return { name, until, line: `${name}, ${until}` };
}
