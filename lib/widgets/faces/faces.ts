import { isoDate } from '@/core/dates/iso';
import type { Day } from '@/core/day/day';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Face, HomeWidget, Part, Size } from '@/lib/services/widget-face';
import { HOME_WIDGETS } from './look';
import { dateLayout } from './date';
import { dayLayout } from './day';
import { monthLayout } from './month';

const LAYOUTS = { date: dateLayout, day: dayLayout, month: monthLayout };

export const pathOf = ({ date }: Day) => `/day/${isoDate(date)}`;

/** Every number in a part is a length. */
const scaled = (part: Part, scale: number) =>
  Object.fromEntries(
    Object.entries(part).map(([key, value]) => [
      key,
      typeof value === 'number' ? Math.round(value * scale * 10) / 10 : value,
    ]),
  ) as Part;

export function faceOf(widget: HomeWidget, { width, height }: Size, day: Day, f: Formatter): Face {
  // The design is scaled until it meets one pair of edges, and spreads out to meet the other.
  const scale = Math.min(width / HOME_WIDGETS[widget].width, height / HOME_WIDGETS[widget].height);
  const { ground, parts, spoken } = LAYOUTS[widget](day, f, {
    width: width / scale,
    height: height / scale,
  });
  return {
    width,
    height,
    ground,
    parts: parts.map((part) => scaled(part, scale)),
    label: [f.weekday(day.number), f.date(day.date), ...spoken].filter(Boolean).join(', '),
    path: pathOf(day),
  };
}
