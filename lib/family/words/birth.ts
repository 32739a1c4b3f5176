import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import { nakshatraName, PAKSHA_NAMES, pakshaOf, rashiName, tithiName } from '@/core/almanac/panchanga/names';
import type { Interval } from '@/core/dates/types';
import { inGhadiPala } from '@/core/day/ghadi';
import { localDayHolding } from '@/core/day/local-day';
import type { Birth } from '@/core/family/birth';
import { birthTithis, changesOnDay } from '@/core/family/birth-panchanga';
import type { BirthChart } from '@/core/family/chart';
import { TRAIT_NAMES } from '@/core/family/names';
import type { Profile } from '@/core/family/profile';
import { only } from '@/core/family/quarters';
import { starOf, type Star } from '@/core/family/star';
import { STAND_INS, syllableOf } from '@/core/family/syllables';
import { ganaOf, nadiOf, varnaOf, yoniOf } from '@/core/family/traits';
import { signOf } from '@/core/sky/grahas';
import type { Bilingual } from '@/core/text/language';
import type { FactWords } from '@/lib/day/words/fact';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';
import { twoDigits } from '@/core/text/digits';
import { birthStrings } from '../strings/birth';
import { eitherOf, nakshatraWords, rashiWords, syllableWords } from './star';

type Facts = Partial<Record<keyof typeof birthStrings.en.facts, Omit<FactWords, 'label'>>>;

/** A name's first letter, with its vowel sign. */
export const initialOf = (name: string) =>
  /^(?:[क-ह]्)*[ऄ-ह][़-ौँ-ः]*/.exec(name)?.[0] ?? [...name][0]!.toUpperCase();

/** "1 Chaitra 2052, 10:35 am" and "14 March 1996 · Kathmandu". */
export function birthLines({ person, birth }: Profile, f: Formatter): string[] {
  const t = birthStrings[f.language];
  if (!birth) return person.nwaranName ? [t.nwaranName(person.nwaranName)] : [];
  const { day, minute, place } = birth;
  const where = place ? f.name(place.name) : minute !== undefined && t.placeTaken;
  return [
    minute === undefined ? f.bs(day) : `${f.bs(day)}, ${f.clockOnDate(minute)}`,
    where ? `${f.ad(day)} · ${where}` : f.ad(day),
  ];
}

export const traitWords = (traits: readonly (keyof typeof TRAIT_NAMES)[], f: Formatter) =>
  eitherOf(
    traits.map((trait) => f.name(TRAIT_NAMES[trait])),
    f,
  );

export const syllablesOf = ({ quarters }: Star, f: Formatter) =>
  quarters
    .map(syllableOf)
    .flatMap((syllable) => [syllable, STAND_INS[syllable.ne] ?? []].flat())
    .map((syllable) => (quarters.length > 2 ? syllable.ne : syllableWords(syllable, f)))
    .join(', ');

function starFacts(star: Star, f: Formatter): Facts {
  return {
    nakshatra: { value: nakshatraWords(star, f) },
    pada: star.pada ? { value: f.number(star.pada) } : undefined,
    rashi: { value: rashiWords(star, f) },
    syllable: { value: syllablesOf(star, f) },
    gana: { value: traitWords(star.nakshatras.map(ganaOf), f) },
    yoni: { value: traitWords(star.nakshatras.map(yoniOf), f) },
    nadi: { value: traitWords(star.nakshatras.map(nadiOf), f) },
    varna: { value: traitWords(star.rashis.map(varnaOf), f), details: [birthStrings[f.language].notCaste] },
  };
}

/** With no time of birth: until when each candidate held, on the birthplace's clock. */
function changeTimes({ almanac, person, star }: Profile, birth: Birth, f: Formatter) {
  const there = createFormatter({ ...f, zone: birth.zone, calendar: almanac.calendar });
  const changes = changesOnDay(almanac.panchanga, birth);
  const ofDay = starOf(almanac, { birth: person.birth })!;
  const lines = (series: keyof typeof changes, names: Bilingual[]) =>
    changes[series].map((at, index) =>
      birthStrings[f.language].change(f.name(names[index]!), there.until(at, birth.day)),
    );
  return {
    tithi: lines(
      'tithi',
      birthTithis(almanac.panchanga, birth).map(({ tithi }) => tithiName(tithi)),
    ),
    nakshatra: star?.nakshatra ? [] : lines('nakshatra', ofDay.nakshatras.map(nakshatraName)),
    rashi: star?.rashi ? [] : lines('rashi', ofDay.rashis.map(rashiName)),
  };
}

function momentFacts({ almanac, birth, moon, star }: Profile, f: Formatter): Facts {
  if (birth?.at === undefined) return {};
  const t = birthStrings[f.language];
  const length = (interval: Interval) => {
    const { ghadi, pala } = inGhadiPala(interval);
    return f.digits(`${ghadi}:${twoDigits(pala)}`);
  };
  const { number, sunrise } = localDayHolding({ almanac, city: birth.place }, birth.at);
  const nakshatra = almanac.panchanga.at('nakshatra', birth.at);
  const passed = t.passed(length({ start: nakshatra.start, end: birth.at }), length(nakshatra));
  return {
    weekday: { value: f.weekday(number), details: number < birth.day ? [t.beforeSunrise] : [] },
    ishta: sunrise && { value: length({ start: sunrise, end: birth.at }), details: [t.ghadiPala] },
    ...(star &&
      !birth.modern &&
      !moon?.china && { nakshatra: { value: nakshatraWords(star, f), details: [passed] } }),
  };
}

/** All that a china opens with. What is in doubt is given as its candidates. */
export function birthFacts(profile: Profile, f: Formatter): FactWords[] {
  const { almanac, birth, star } = profile;
  // A later candidate repeats its month and paksha only if it opens a new one.
  const tithis =
    birth &&
    birthTithis(almanac.panchanga, birth).map(({ month, tithi }, index) =>
      index > 0 && tithi % 15 !== 1 ? tithiName(tithi) : lunarDateName(month, tithi),
    );
  const facts: Facts = {
    tithi: tithis && { value: eitherOf(tithis.map(f.name), f) },
    ...(star && starFacts(star, f)),
    ...momentFacts(profile, f),
  };
  const changes: Record<string, string[]> =
    birth && birth.at === undefined ? changeTimes(profile, birth, f) : {};
  return Object.entries(birthStrings[f.language].facts).flatMap(([key, label]) => {
    const fact = facts[key as keyof Facts];
    return fact ? { label, details: changes[key], ...fact } : [];
  });
}

/** The rashi, nakshatra, lagna and tithi, as far as they are certain. */
export function mainFacts(
  { almanac, birth, star }: Profile,
  chart: BirthChart | undefined,
  f: Formatter,
): FactWords[] {
  const { facts } = birthStrings[f.language];
  const tithi = birth && only(birthTithis(almanac.panchanga, birth))?.tithi;
  const paksha = tithi && tithi % 15 > 0 ? `${f.name(PAKSHA_NAMES[pakshaOf(tithi)])} ` : '';
  return [
    { label: facts.rashi, value: star && rashiWords(star, f) },
    { label: facts.nakshatra, value: star?.nakshatra && nakshatraWords(star, f) },
    { label: facts.lagna, value: chart && f.name(rashiName(signOf(chart.lagna))) },
    { label: facts.tithi, value: tithi && paksha + f.name(tithiName(tithi)) },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}

/** What the rashi and nakshatra rest on. */
export function basisWords({ person, birth, star }: Profile, f: Formatter): string {
  const t = birthStrings[f.language];
  if (person.rashi || person.nakshatra) return t.fromChina;
  return star?.basis === 'name' ? t.fromName : t.skies[birth?.modern ? 'modern' : 'patro'];
}
