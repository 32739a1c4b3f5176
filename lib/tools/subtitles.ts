import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { rashiName } from '@/core/almanac/panchanga/names';
import { firstHolidayFrom } from '@/core/day/coming-up';
import type { Day } from '@/core/day/day';
import { dayOffOf } from '@/core/day/holidays';
import { nextKeptWhere } from '@/core/day/kept';
import { tithiOf } from '@/core/day/tithi';
import { tithiWords } from '@/lib/day/words/tithi';
import type { Formatter } from '@/lib/i18n/formatter';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { toolStrings, type ByTool } from './strings';

export interface Subtitle {
  text: string;
  /** It tells of a holiday within the week. */
  red?: boolean;
}

const thisYearAndNext = ({ almanac, date: { year } }: Day) =>
  year < almanac.calendar.lastYear ? [year, year + 1] : [year];

function tithi(today: Day, f: Formatter): Subtitle {
  const { paksha, names } = tithiWords(today, f);
  // Purnima and Aunsi end a paksha, and need no more name.
  return { text: tithiOf(today).number % 15 === 0 ? `${names[0]}` : `${paksha} ${names[0]}` };
}

/** Published days only: a tile has no room to say that a day is merely possible. */
function nextWedding(today: Day, f: Formatter): Subtitle | undefined {
  const next = thisYearAndNext(today)
    .flatMap((year) => today.almanac.muhurats.published(year, 'bibaha'))
    .find(({ day }) => day >= today.number);
  return next && { text: `${f.name(CEREMONY_NAMES.bibaha)}, ${f.bsShort(next.day)}` };
}

function nextFestival(today: Day, f: Formatter): Subtitle | undefined {
  const { number } = today;
  const next = nextKeptWhere(
    today,
    number,
    ({ rank }) => rank === 'major',
    ({ cityDay }) => cityDay >= number,
  );
  if (!next || next.unsettled) return undefined;
  return {
    text: toolStrings[f.language].festivalIn(f.name(next.festival.name), f.daysAway(next.cityDay - number)),
  };
}

function nextHoliday(today: Day, f: Formatter): Subtitle | undefined {
  const t = toolStrings[f.language];
  const next = firstHolidayFrom(today);
  if (!next) return undefined;
  if (dayOffOf(next).expected) return { text: t.expectedHoliday(f.bsShort(next.number)) };
  const away = next.number - today.number;
  if (away >= 7) return { text: t.nextHoliday(f.bsShort(next.number)) };
  return { text: t.dayOff(away < 2 ? f.daysAway(away) : f.weekday(next.number)), red: true };
}

function horoscope(f: Formatter, sign: number, rating?: number): Subtitle {
  const name = f.name(rashiName(sign));
  return {
    text: rating ? rashifalStrings[f.language].inBrief(name, rating) : toolStrings[f.language].forSign(name),
  };
}

/** What each tool has to say today, where it has anything. */
export function liveSubtitles(
  today: Day,
  f: Formatter,
  sign?: number | null,
  rating?: number,
): ByTool<Subtitle> {
  return {
    panchanga: tithi(today, f),
    muhurat: nextWedding(today, f),
    festivals: nextFestival(today, f),
    holidays: nextHoliday(today, f),
    rashifal: sign ? horoscope(f, sign, rating) : undefined,
  };
}
