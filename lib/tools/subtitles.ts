import { NATIONAL } from '@/core/almanac/festivals/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import { rashiName } from '@/core/almanac/panchanga/names';
import type { Day } from '@/core/day/day';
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
  const { shortName, name } = next.festival;
  return {
    text: toolStrings[f.language].festivalIn(f.name(shortName ?? name), f.daysAway(next.cityDay - number)),
  };
}

function nextHoliday(today: Day, f: Formatter): Subtitle | undefined {
  const t = toolStrings[f.language];
  const next = thisYearAndNext(today)
    .flatMap((year) => today.almanac.holidays.inYear(year))
    .find(({ day, scope }) => scope.id === NATIONAL && day !== undefined && day >= today.number);
  if (next?.day === undefined) return undefined;
  if (next.basis === 'expected') return { text: t.expectedHoliday(f.bsShort(next.day)) };
  const away = next.day - today.number;
  if (away >= 7) return { text: t.nextHoliday(f.bsShort(next.day)) };
  return { text: t.dayOff(away < 2 ? f.daysAway(away) : f.weekday(next.day)), red: true };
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
