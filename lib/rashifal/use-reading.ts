import type { Outline } from '@/core/api/rashifal';
import { keyStart, TOP_RATING, type Period } from '@/core/api/rashifal-period';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { Downloaded } from '@/lib/query/use-download';
import { rashifalStrings } from './strings';
import { useReadings } from './use-readings';

export interface Reading {
  readonly text: string;
  /** The day, month or year for which it was written, in words. */
  readonly date: string;
  /** False for a saved reading whose period has passed. */
  readonly current: boolean;
  /** An astrologer's own text has no outline, and so no verdict. */
  readonly outline?: Outline;
  /** Such as 4, "A good day" and "4 of 5". */
  readonly verdict?: { rating: number; words: string; score: string };
}

/** A sign's reading for now or, failing that, the last one saved. Without a sign, nothing is loaded. */
export function useReading(
  period: Period,
  sign: number | null,
): { reading?: Reading; download: Downloaded<unknown> } {
  const f = useFormat();
  const t = useStrings(rashifalStrings);
  const { key, download } = useReadings(period, { enabled: !!sign });

  const ofSign = download.copy?.value.filter((each) => each.sign === sign) ?? [];
  const saved = ofSign.filter(({ periodKey }) => periodKey <= key).at(-1) ?? ofSign[0];
  if (!saved) return { download };
  const { periodKey, textNe, textEn, outline } = saved;
  const start = keyStart(periodKey);
  const year = f.number(start.year);
  const date = {
    daily: f.date(start),
    monthly: `${f.month('BS', start.month)} ${year}`,
    yearly: t.year(year),
  }[period];
  const verdict = outline && {
    rating: outline.rating,
    words: `${t.verdicts[outline.rating - 1]} ${t.periods[period]}`,
    score: t.score(f.number(outline.rating), f.number(TOP_RATING)),
  };
  const text = f.name({ ne: textNe, en: textEn });
  return { download, reading: { text, date, current: periodKey === key, outline, verdict } };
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
