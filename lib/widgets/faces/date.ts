import type { Day } from '@/core/day/day';
import { isDayOff } from '@/core/day/holidays';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Size } from '@/lib/services/widget-face';
import { festivalOn, motifFor, namesOf } from './facts';
import { around, fitting, himalFoot, line, picture, type Layout } from './parts';

/** Android may redraw half an hour after midnight, so every face shows its weekday. */
const weekdayOn = ({ number }: Day, f: Formatter) =>
  f.language === 'ne' ? f.weekday(number) : f.weekdayShort(number);

export const monthAndWeekday = (day: Day, f: Formatter) =>
  `${f.month('BS', day.date.month)} · ${weekdayOn(day, f)}`;

/** The date over the Himal or, on a festival, under its motif. */
export function dateLayout(day: Day, f: Formatter, { width, height }: Size): Layout {
  const across = { x: 8, width: width - 16 };
  const middle = height / 2;
  const colour = isDayOff(day) ? 'red' : 'ink';
  const festival = festivalOn(day);
  const motif = festival && motifFor(festival);

  if (festival && motif) {
    const names = namesOf(festival, f);
    const date = `${f.month('BS', day.date.month)} ${f.number(day.date.day)} · ${f.weekdayShort(day.number)}`;
    return {
      ground: 'ground',
      spoken: [names[0]],
      parts: [
        picture('toran', { x: -6, y: 0, width: width + 12, height: (32 * (width + 12)) / 170 }),
        picture(motif, around(width / 2, middle - 21, 62)),
        line(date, { ...across, middle: middle + 28, size: 22, colour }),
        line(fitting(names, across.width), { ...across, middle: middle + 53, size: 14, colour: 'ink' }),
      ],
    };
  }
  return {
    ground: 'dawn',
    spoken: [f.ad(day.number)],
    parts: [
      ...himalFoot(width, height),
      line(monthAndWeekday(day, f), { ...across, middle: middle - 58, size: 14, colour: 'brand' }),
      line(f.number(day.date.day), { ...across, middle: middle - 7, size: 64, colour }),
      line(f.ad(day.number), { ...across, middle: height - 13, size: 12, colour: 'white' }),
    ],
  };
}
