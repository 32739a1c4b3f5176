import type { DayNumber } from '@/core/dates/types';
import { instantAt } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { dayContextOf } from '@/lib/day/context';
import { createFormatter } from '@/lib/i18n/formatter';
import { placeOf } from '@/lib/runtime/place';
import type { Runtime } from '@/lib/runtime/runtime';
import type { WidgetSource } from '@/lib/services/widgets';
import { faceStrings } from './faces/strings';
import { faceOf, pathOf } from './faces/faces';
import { invitation } from './faces/invitation';
import { festivalOn, shownTithi } from './faces/facts';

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

    face(widget, size, number) {
      const seen = seenOn(number);
      return seen ? faceOf(widget, size, seen.day, seen.f) : invitation(settings.language, size);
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
        details: [shownTithi(day, f).name, ...(festival ? [f.name(festival.name)] : [])],
        path: pathOf(day),
      };
    },
  };
}
