import { rashiName } from '@/core/almanac/panchanga/names';
import type { Interval } from '@/core/dates/types';
import { wallClock } from '@/core/dates/zone';
import type { Day } from '@/core/day/day';
import { moonFastOf } from '@/core/day/moon';
import { paranasOf } from '@/core/day/parana';
import { sankrantiOf } from '@/core/day/sankranti';
import type { Formatter } from '@/lib/i18n/formatter';
import { defineStrings } from '@/lib/i18n/strings';
import { termWords, type Term } from './terms';
import type { PatroFact, TimeCardWords } from './types';
import { placeName } from './place';
import { momentFact } from './sun-and-moon';

const strings = defineStrings({
  en: {
    fasts: {
      sankashti: 'Sankashti Chaturthi',
      mangalChauthi: 'Mangal Chauthi',
      karwaChauth: 'Karwa Chauth',
      chaurchan: 'Chaurchan',
    },
    endsWithMoon: 'The fast ends on seeing the Moon',
    fastOf: (date: string) => `Fast of ${date}`,
    nepalsDay: 'Nepal’s day',
    enters: (sign: string) => `The Sun enters ${sign}`,
  },
  ne: {
    fasts: {
      sankashti: 'सङ्कष्टी चतुर्थी',
      mangalChauthi: 'मङ्गलचौथी',
      karwaChauth: 'करवा चौथ',
      chaurchan: 'चौरचन',
    },
    endsWithMoon: 'चन्द्रदर्शनपछि व्रत खोलिन्छ',
    fastOf: (date) => `${date}को व्रत`,
    nepalsDay: 'नेपालको दिनअनुसार',
    enters: (sign) => `सूर्यको ${sign} राशिमा प्रवेश`,
  },
});

/** It always names its day, since the same card shows on two. */
function windowFact(term: Term, interval: Interval, f: Formatter): PatroFact {
  const { day } = wallClock(interval.start, f.zone);
  return {
    ...termWords(term, f),
    value: f.timeRange(interval, day),
    details: [`${f.weekday(day)}, ${f.bsShort(day)}`],
  };
}

/** The day's parana, sankranti and fast that ends with the Moon. Most days have none. */
export function timeCards(day: Day, f: Formatter): TimeCardWords[] {
  const t = strings[f.language];
  const place = placeName(day, f);
  const cards = paranasOf(day).map(({ festival, fastDay, window, nepalsDayOnly }): TimeCardWords => ({
    kind: 'parana',
    title: f.name(festival.name),
    detail: `${t.fastOf(f.bsShort(fastDay))}${nepalsDayOnly ? `, ${t.nepalsDay}` : ''} · ${place}`,
    facts: [windowFact('parana', window, f)],
  }));
  const sankranti = sankrantiOf(day);
  if (sankranti) {
    const { sign, at, punyakal } = sankranti;
    const facts = [
      momentFact('sankranti', at, day, f),
      ...(punyakal ? [windowFact('punyakal', punyakal, f)] : []),
    ];
    cards.push({ kind: 'sankranti', title: t.enters(f.name(rashiName(sign))), detail: place, facts });
  }
  const moon = moonFastOf(day);
  if (moon) {
    const facts = [momentFact(moon.event, moon.at, day, f)];
    cards.push({
      kind: 'moonFast',
      title: t.fasts[moon.fast],
      detail: `${t.endsWithMoon} · ${place}`,
      facts,
    });
  }
  return cards;
}
