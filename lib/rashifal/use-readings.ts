import { useMemo } from 'react';
import * as z from 'zod/mini';
import { rashifalSetSchema, type Rashifal } from '@/core/api/rashifal';
import { KEY_FORMS, keysForWeek, keyStart, type Period } from '@/core/api/rashifal-period';
import { wallClock } from '@/core/dates/zone';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useDownload } from '@/lib/query/use-download';
import { ApiError } from '@/lib/services/api';
import { useStartDay, useZone } from '@/lib/time/use-time';

function namesRealPeriod({ period, periodKey }: Rashifal): boolean {
  const { month } = keyStart(periodKey);
  return KEY_FORMS[period].test(periodKey) && month >= 1 && month <= 12;
}

/** A saved reading is shown under its own date, so its key must name one. */
const savedSchema = rashifalSetSchema.check(z.refine((texts) => texts.every(namesRealPeriod)));

interface Options {
  enabled?: boolean;
  /** Nobody is reading them, so any copy that covers the coming week will do. */
  inReserve?: boolean;
}

/** Every sign's readings for today and the coming week. They are fetched together, once a day. */
export function useReadings(period: Period, { enabled, inReserve = false }: Options = {}) {
  const { calendar } = useAlmanac();
  const today = useStartDay();
  const zone = useZone();
  const keys = useMemo(() => keysForWeek(calendar, period, today), [calendar, period, today]);
  const key = keys[0]!;

  const download = useDownload<Rashifal[]>({
    slot: `rashifal.${period}`,
    edition: key,
    enabled,
    async fetch(api, signal) {
      const texts = await api.rashifal(period, key, { signal, ahead: keys.length - 1 });
      // A cache that ignores the query would answer with another period's readings.
      if (texts[0]!.periodKey !== key) throw new ApiError('garbled');
      return texts;
    },
    schema: savedSchema,
    isFresh({ value, fetchedAt }, now) {
      const has = (wanted: string) => value.some(({ periodKey }) => periodKey === wanted);
      if (inReserve && keys.every(has)) return true;
      return has(key) && wallClock(fetchedAt, zone).day === wallClock(now, zone).day;
    },
  });
  return { key, download };
}
