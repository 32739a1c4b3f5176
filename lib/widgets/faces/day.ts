import { dayToAd } from '@/core/dates/gregorian';
import type { Day } from '@/core/day/day';
import { endWords } from '@/lib/day/words/ends';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Size } from '@/lib/services/widget-face';
import { nextFestival, shownTithi } from './facts';
import { monthAndWeekday } from './date';
import { around, BLEED, box, fitting, himalFoot, line, picture, type Layout } from './parts';

const PANEL = 122;
const EMBLEM_X = PANEL + 30;
const WORDS_X = PANEL + 57;

function datePanel(day: Day, f: Formatter, { width, height }: Size) {
  const across = { x: 6, width: PANEL - 12 };
  const tall = { y: -BLEED, height: height + 2 * BLEED };
  const ad = dayToAd(day.number);
  const adDate = `${f.number(ad.day)} ${f.month('AD', ad.month)}`;
  return [
    picture('sky', { ...tall, x: -BLEED, width: PANEL + BLEED }),
    ...himalFoot(PANEL, height),
    // Covers the mountains where they run past the panel.
    box('ground', { ...tall, x: PANEL, width: width - PANEL + BLEED }),
    line(monthAndWeekday(day, f), { ...across, middle: height / 2 - 55, size: 14, colour: 'hero-soft' }),
    line(f.number(day.date.day), { ...across, middle: height / 2 - 7, size: 58, colour: 'white' }),
    line(adDate, { ...across, middle: height - 13, size: 12, colour: 'white' }),
  ];
}

/** The date beside its tithi and the next festival. */
export function dayLayout(day: Day, f: Formatter, size: Size): Layout {
  const { width, height } = size;
  const words = { x: WORDS_X, width: width - WORDS_X - 8, align: 'left' } as const;
  const tithi = shownTithi(day, f);
  const until = endWords(day, tithi.end, f);
  const coming = nextFestival(day, f);
  const upper = coming ? height / 4 + 2 : height / 2;
  const lower = (height * 3) / 4 - 2;

  const parts = [
    ...datePanel(day, f, size),
    box('night', around(EMBLEM_X, upper, 38), 19),
    picture(`moon-${tithi.number}`, around(EMBLEM_X, upper, 26)),
    line(tithi.name, { ...words, middle: upper - 9, size: 15, colour: 'ink' }),
    line(until, { ...words, middle: upper + 11, size: 12, colour: 'soft', bold: false }),
  ];
  if (coming) {
    parts.push(
      box('hairline', { x: PANEL + 12, y: height / 2, width: width - PANEL - 24, height: 1 }),
      line(fitting(coming.names, words.width), { ...words, middle: lower - 9, size: 15, colour: 'ink' }),
      line(coming.when, { ...words, middle: lower + 11, size: 12, colour: 'saffron' }),
    );
    if (coming.motif) parts.push(picture(coming.motif, around(EMBLEM_X, lower, 38)));
  }
  return { ground: 'ground', parts, spoken: [tithi.name, until, coming?.names[0], coming?.when] };
}
