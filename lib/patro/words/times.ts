import { suitsRudri } from '@/core/almanac/panchanga/vasa';
import type { Interval } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { localDayOf } from '@/core/day/local-day';
import { KAALS, kaalsOf } from '@/core/day/periods';
import { bhadrasOf, panchakOf, vasasOf } from '@/core/day/vasa';
import { endWords } from '@/lib/day/words/ends';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { anandadiName } from '@/core/almanac/panchanga/cycle-names';
import { termWords, type Term } from './terms';
import type { PatroFact, Quality } from './types';

const strings = defineStrings({
  en: {
    directions: { east: 'East', south: 'South', west: 'West', north: 'North' },
    realms: { earth: 'On earth', heaven: 'In heaven', below: 'In Patala' },
    seats: {
      kailasa: 'On Kailasa',
      gauri: 'With Gauri',
      bull: 'On Nandi',
      assembly: 'In assembly',
      meal: 'At a meal',
      play: 'At play',
      cremationGround: 'At the cremation ground',
    },
    suitsHom: 'Suits a hom',
    suitsRudri: 'Suits a rudri',
  },
  ne: {
    directions: { east: 'पूर्व', south: 'दक्षिण', west: 'पश्चिम', north: 'उत्तर' },
    realms: { earth: 'पृथ्वीमा', heaven: 'स्वर्गमा', below: 'पातालमा' },
    seats: {
      kailasa: 'कैलासमा',
      gauri: 'गौरीसँग',
      bull: 'नन्दीमाथि',
      assembly: 'सभामा',
      meal: 'भोजनमा',
      play: 'क्रीडामा',
      cremationGround: 'श्मशानमा',
    },
    suitsHom: 'होम जुर्छ',
    suitsRudri: 'रुद्री जुर्छ',
  },
});

/** Abhijit, the three bad eighths in their order, then any Bhadra and panchak. */
export function goodAndBadTimes(day: Day, f: Formatter): PatroFact[] {
  const fact = (term: Term, interval: Interval, quality?: Quality) => ({
    ...termWords(term, f),
    value: f.timeRange(interval, day.number),
    interval,
    quality,
  });
  const [kaals, panchak] = [kaalsOf(day), panchakOf(day)];
  const eighths = KAALS.flatMap((kaal) =>
    kaals && kaal !== 'abhijit' ? fact(kaal, kaals[kaal], 'bad') : [],
  );
  return [
    ...(kaals ? [fact('abhijit', kaals.abhijit, 'good')] : []),
    ...eighths.sort((a, b) => a.interval.start - b.interval.start),
    ...bhadrasOf(day).map((bhadra) => ({
      ...fact('bhadra', bhadra, bhadra.realm === 'earth' ? 'bad' : undefined),
      details: [strings[f.language].realms[bhadra.realm]],
    })),
    ...(panchak ? [fact('panchak', panchak)] : []),
  ];
}

export function vasaFacts(day: Day, f: Formatter): PatroFact[] {
  const t = strings[f.language];
  const { anandadi, dishaShula, moonDirection, agni, shiva, tithiEnd } = vasasOf(day);
  const until = tithiEnd < localDayOf(day).whole.end ? [endWords(day, tithiEnd, f)] : [];
  return [
    { ...termWords('dishaShula', f), value: t.directions[dishaShula] },
    { ...termWords('moonDirection', f), value: t.directions[moonDirection] },
    {
      ...termWords('agni', f),
      value: t.realms[agni],
      details: agni === 'earth' ? [t.suitsHom, ...until] : until,
    },
    {
      ...termWords('shiva', f),
      value: t.seats[shiva],
      details: suitsRudri(shiva) ? [t.suitsRudri, ...until] : until,
    },
    { ...termWords('anandadi', f), value: f.name(anandadiName(anandadi)) },
  ];
}

/** Rahu kaal or, on a day without daylight, the disha shula. */
export function timesSummary(day: Day, f: Formatter): string {
  const kaals = kaalsOf(day);
  if (kaals) return `${termWords('rahuKaal', f).label} ${f.timeRange(kaals.rahuKaal, day.number)}`;
  const { label, value } = vasaFacts(day, f)[0]!;
  return `${label}: ${value}`;
}
