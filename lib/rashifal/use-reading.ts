import * as z from 'zod/mini';
import { rashifalSetSchema, type Rashifal } from '@/core/api/rashifal';
import { wallClock } from '@/core/dates/zone';
import { KEY_FORMS, keyStart, periodKeyOf, type Period } from '@/core/api/rashifal-period';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useDownload, type Downloaded } from '@/lib/query/use-download';
import { ApiError } from '@/lib/services/api';
import { useStartDay } from '@/lib/time/use-time';
import { rashifalStrings } from './strings';

export interface Reading {
  readonly text: string;
  /** The day, month or year for which it was written, in words. */
  readonly date: string;
  /** False for a saved reading whose period has passed. */
  readonly current: boolean;
}

function namesRealPeriod({ period, periodKey }: Rashifal): boolean {
  const { month } = keyStart(periodKey);
  return KEY_FORMS[period].test(periodKey) && month >= 1 && month <= 12;
}

/** A saved set is shown under its own date, so its key must name one. */
const savedSetSchema = rashifalSetSchema.check(z.refine((texts) => texts.every(namesRealPeriod)));

/** A sign's newest reading. All twelve are fetched together, once a day, and kept until the next arrive. */
export function useReading(
  period: Period,
  sign: number,
): { reading?: Reading; download: Downloaded<unknown> } {
  const f = useFormat();
  const t = useStrings(rashifalStrings);
  const key = periodKeyOf(period, useAlmanac().calendar.toBs(useStartDay()));
  const download = useDownload<Rashifal[]>({
    slot: `rashifal.${period}`,
    edition: key,
    async fetch(api, signal) {
      const texts = await api.rashifal(period, key, { signal });
      // A cache that ignores the query would answer with another period's readings.
      if (texts.some(({ periodKey }) => periodKey !== key)) throw new ApiError('garbled');
      return texts;
    },
    schema: savedSetSchema,
    isFresh: ({ value, fetchedAt }, now) =>
      value[0]!.periodKey === key && wallClock(fetchedAt, f.zone).day === wallClock(now, f.zone).day,
  });

  const saved = download.copy?.value[sign - 1];
  if (!saved) return { download };
  const start = keyStart(saved.periodKey);
  const year = f.number(start.year);
  const date = {
    daily: f.date(start),
    monthly: `${f.month('BS', start.month)} ${year}`,
    yearly: t.year(year),
  }[period];
  const text = f.name({ ne: saved.textNe, en: saved.textEn });
  return { download, reading: { text, date, current: saved.periodKey === key } };
}

/** As `useReading`, but fetches the other periods too, so that one connection is enough for all three tabs. */
export function useReadingOfAll(period: Period, sign: number): ReturnType<typeof useReading> {
  const all = {
    daily: useReading('daily', sign),
    monthly: useReading('monthly', sign),
    yearly: useReading('yearly', sign),
  };
  const { reading, download } = all[period];
  const refresh = () =>
    Object.values(all).forEach((each) => each.download.problem && each.download.refresh());
  return { reading, download: { ...download, refresh } };
}
