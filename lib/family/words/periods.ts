import { rashiName } from '@/core/almanac/panchanga/names';
import { dayToAd } from '@/core/dates/gregorian';
import { latest, type Instant, type Interval } from '@/core/dates/types';
import { packClock } from '@/core/dates/zone';
import { holds } from '@/core/day/local-day';
import type { BirthChart } from '@/core/family/chart';
import { antardashasOf, cycleYears, dashasOf, type Dasha, type DashaSystem } from '@/core/family/dashas';
import { housesOf } from '@/core/family/houses';
import { mangalikOf } from '@/core/family/mangalik';
import { LORD_NAMES } from '@/core/family/names';
import type { Profile } from '@/core/family/profile';
import { saturnPassages } from '@/core/family/saturn';
import type { Formatter } from '@/lib/i18n/formatter';
import { periodStrings } from '../strings/periods';

export interface PeriodWords {
  readonly name: string;
  readonly from: string;
  readonly to: string;
  readonly running: boolean;
  /** Worded only when they are asked for. */
  parts?(): PeriodWords[];
}

export interface PeriodList {
  readonly title: string;
  readonly summary?: string;
  readonly about: string;
  readonly periods: readonly PeriodWords[];
}

/** Nepal's BS date or, past the calendar's end, the AD date marked as such. */
function dateWords({ almanac: { calendar } }: Profile, at: Instant, f: Formatter, monthOnly = false) {
  const { day } = packClock(at);
  const date = calendar.hasDay(day) ? calendar.toBs(day) : dayToAd(day);
  const words = monthOnly ? `${f.month(date.era, date.month)} ${f.number(date.year)}` : f.date(date);
  return date.era === 'BS' ? words : f.inEra(words, 'AD');
}

/** Words periods that are cut off at the birth. */
function wording(profile: Profile, now: Instant, f: Formatter) {
  const born = profile.birth?.at ?? profile.birth?.wholeDay.start;
  return <T extends Interval>(
    all: readonly T[],
    nameOf: (each: T) => string,
    partsOf?: (each: T) => PeriodWords[],
  ) =>
    all
      .filter(({ end }) => born === undefined || end > born)
      .map((each): PeriodWords => ({
        name: nameOf(each),
        from: dateWords(profile, latest(each.start, born ?? each.start), f),
        to: dateWords(profile, each.end, f),
        running: holds(each, now),
        parts: partsOf && (() => partsOf(each)),
      }));
}

const dashasFor = ({ birth, moon }: Profile, system: DashaSystem) =>
  birth?.at !== undefined && moon && moon.china !== 'far' ? dashasOf(system, birth.at, moon.longitude) : [];

export function dashaList(
  profile: Profile,
  system: DashaSystem,
  now: Instant,
  f: Formatter,
): PeriodList | undefined {
  const t = periodStrings[f.language];
  const worded = wording(profile, now, f);
  const lordOf = ({ lord }: Dasha) => f.name(LORD_NAMES[lord]);
  const periods = worded(dashasFor(profile, system), lordOf, (dasha) =>
    worded(antardashasOf(system, dasha), lordOf),
  );
  if (periods.length === 0) return undefined;
  const running = periods.find((each) => each.running);
  const summary = running && t.lordUntil(running.name, running.to);
  return { title: t.systems[system], summary, about: t.cycle(f.number(cycleYears(system))), periods };
}

export function runningDasha(profile: Profile, now: Instant, f: Formatter) {
  const t = periodStrings[f.language];
  const [dasha, next] = dashasFor(profile, 'vimshottari').filter(({ end }) => end > now);
  const antar = dasha && antardashasOf('vimshottari', dasha).find((each) => holds(each, now));
  if (!dasha || !antar) return undefined;
  const month = (at: Instant) => dateWords(profile, at, f, true);
  const start = latest(dasha.start, profile.birth!.at!);
  return {
    lord: dasha.lord,
    name: t.mahadasha(f.name(LORD_NAMES[dasha.lord])),
    part: t.antardasha(f.name(LORD_NAMES[antar.lord])),
    partEnd: t.until(month(antar.end)),
    start: month(start),
    next: next && t.lordFrom(f.name(LORD_NAMES[next.lord]), month(next.start)),
    share: (now - start) / (dasha.end - start),
  };
}

/** Nothing while the rashi is in doubt. */
export function saturnList(profile: Profile, now: Instant, f: Formatter): PeriodList | undefined {
  const { almanac, birth, star } = profile;
  if (!star?.rashi) return undefined;
  const t = periodStrings[f.language];
  const worded = wording(profile, now, f);
  const date = (at: Instant) => dateWords(profile, at, f);
  const passages = saturnPassages(almanac.planets, star.rashi, birth?.wholeDay.start ?? now);
  const running = passages.find(({ stays }) => stays.some((stay) => holds(stay, now)));
  const next = passages
    .flatMap(({ kind, stays }) => (kind === 'sadeSati' ? stays : []))
    .find(({ start }) => start > now);
  const waiting = [
    next ? t.next(date(next.start)) : t.notNow,
    running && t.lordUntil(t.saturn.adhaiya, date(running.end)),
  ];
  const periods = worded(
    passages,
    ({ kind }) => t.saturn[kind],
    ({ stays }) => worded(stays, ({ sign }) => f.name(rashiName(sign))),
  );
  return {
    title: t.saturn.sadeSati,
    summary:
      running?.kind === 'sadeSati' ? t.underWay(date(running.end)) : waiting.filter(Boolean).join(' · '),
    about: f.digits(t.aboutSaturn),
    // In a gap between two stays, their passage is not running.
    periods: periods.map((each) => ({ ...each, running: each.running && !!running })),
  };
}

export function mangalikList(chart: BirthChart, f: Formatter): PeriodList & { present: boolean } {
  const t = periodStrings[f.language];
  const { house, present, liftedBy } = mangalikOf(housesOf(chart, 'lagna'));
  const lifted = liftedBy.length > 0 && t.liftedBy(liftedBy.map((each) => t.liftings[each]).join('; '));
  return {
    title: t.mangalik,
    summary: `${t.isMangalik[lifted ? 'lifted' : present ? 'yes' : 'no']} · ${t.marsIn(f.number(house))}`,
    about: f.digits(lifted ? `${t.aboutMangalik} ${lifted}` : t.aboutMangalik),
    periods: [],
    present,
  };
}
