import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import { instantAt } from '@/core/dates/zone';
import { dayAt, type Day } from '@/core/day/day';
import { dayContextOf } from '@/lib/day/context';
import { createFormatter } from '@/lib/i18n/formatter';
import { placeOf } from '@/lib/runtime/place';
import type { Runtime } from '@/lib/runtime/runtime';
import type { WidgetSource } from '@/lib/services/widgets';
import { HOME_WIDGETS, type Part } from './face';
import { faceStrings } from './face-strings';
import { dateLayout } from './faces/date';
import { dayLayout } from './faces/day';
import { invitation } from './faces/invitation';
import { monthLayout } from './faces/month';
import { festivalOn, tithiName } from './facts';

const LAYOUTS = { date: dateLayout, day: dayLayout, month: monthLayout };

const pathOf = ({ date }: Day) => `/day/${isoDate(date)}`;

/** Every number in a part is a length. */
const scaled = (part: Part, scale: number) =>
  Object.fromEntries(
    Object.entries(part).map(([key, value]) => [
      key,
      typeof value === 'number' ? Math.round(value * scale * 10) / 10 : value,
    ]),
  ) as Part;

/**
 * The widgets for the runtime as it stands. Other apps can read an Android widget's picture, so no
 * reminder, person or office's own day gets this far. Only the office's week and holiday groups do.
 */
export function widgetSource(runtime: Runtime): WidgetSource {
  const settings = runtime.settings.store.getState();
  const { zone, today } = runtime.present.getState();
  const { almanac, city, office } = dayContextOf(runtime).store.getState();
  const { clockName } = placeOf(runtime).getState();
  const { calendar } = almanac;
  const context = { almanac, city, office: office && { ...office, entries: [] } };

  /** Words are chosen for the day on which they will be read. */
  const seenOn = (number?: DayNumber) =>
    number !== undefined && calendar.hasDay(number)
      ? {
          day: dayAt(context, number),
          f: createFormatter({ ...settings, zone, clockName, calendar, today: number }),
        }
      : undefined;

  return {
    today,
    theme: settings.theme,
    midnight: (day) => instantAt({ day, minute: 0 }, zone),

    face(widget, { width, height }, number) {
      const seen = seenOn(number);
      if (!seen) return invitation(settings.language, { width, height });
      const { day, f } = seen;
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
    },

    lock(number) {
      const seen = seenOn(number);
      const t = faceStrings[settings.language];
      if (!seen) return { numeral: '…', month: t.openShort, date: t.open, details: [t.forDate], path: '/' };
      const { day, f } = seen;
      const festival = festivalOn(day);
      return {
        numeral: f.number(day.date.day),
        month: f.month('BS', day.date.month),
        date: `${f.bsShort(day.number)}, ${f.weekday(day.number)}`,
        details: [tithiName(day, f), ...(festival ? [f.name(festival.name)] : [])],
        path: pathOf(day),
      };
    },
  };
}
