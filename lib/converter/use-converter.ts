import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { CivilDate, Era } from '@/core/dates/types';
import { isUnfinished, wasPasted } from '@/core/dates/typing';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useStartDay } from '@/lib/time/use-time';
import { withText, withTextSoFar, type Entry } from './entry';

/** After this long without a key, the last word is read as it stands. */
const PAUSE_MS = 1000;

export function useConverter() {
  const { calendar } = useAlmanac();
  const startDay = useStartDay();
  const linked = useFormat().digits(String(useLocalSearchParams().date ?? ''));
  const [kept, keep] = useKeptState<Entry>('converter.entry');
  const given = kept && !linked ? kept : withText(calendar, calendar.toBs(startDay), linked);

  const [stage, setStage] = useState<'typing' | 'paused' | 'finished'>('finished');
  useEffect(() => {
    if (stage !== 'typing') return;
    const timer = setTimeout(() => setStage('paused'), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [stage, given.text]);

  const { date, text, problem } = stage === 'typing' ? given : withText(calendar, given.date, given.text);
  const outcome = problem ?? calendar.locate(date);
  const waiting = stage !== 'finished' && typeof outcome !== 'number' && isUnfinished(outcome);

  function enter(entry: Entry, typing = false) {
    keep(entry);
    setStage(typing ? 'typing' : 'finished');
    if (linked) router.setParams({ date: undefined });
  }
  const pick = (picked: CivilDate) => enter({ date: picked, text: '' });

  return {
    date,
    text,
    /** The day, or why there is none. Nothing while a date is half typed. */
    outcome: waiting ? undefined : outcome,
    type(typed: string) {
      if (wasPasted(text, typed)) enter(withText(calendar, date, typed));
      else enter(withTextSoFar(calendar, given.date, typed), true);
    },
    finishTyping: () => setStage('finished'),
    pick,
    /** The result becomes the input. Text that gave no result was perhaps meant for the other era. */
    turn(era: Era) {
      if (era === date.era) return;
      if (typeof outcome === 'number') return pick(calendar.toDate(era, outcome));
      const today = calendar.toDate(era, startDay);
      const reread = withText(calendar, today, text);
      if (reread.date.era === era) enter(reread);
      else pick(today);
    },
  };
}
