import { useEffect, useState } from 'react';
import type { DayNumber } from '@/core/dates/types';
import type { DayContext } from '@/core/day/day';
import { eclipsesNear, type DayRange } from '@/core/day/eclipses-near';
import type { Formatter } from '@/lib/i18n/formatter';
import { onChanceToConnect } from '@/lib/query/connection';
import { letScreenDraw } from '@/lib/runtime/run-in-slices';
import { useServices } from '@/lib/runtime/runtime';
import { loadPatro } from './use-patro';

type Marks = ReadonlyMap<DayNumber, string>;

/** Some days, with the place and the language that they are shown for. */
type Days = DayRange & { readonly inputs: { readonly context: DayContext; readonly f: Formatter } };

const NONE: Marks = new Map();

async function marksOf(days: Days): Promise<Marks> {
  const { context, f } = days.inputs;
  const [patro] = await Promise.all([loadPatro(), letScreenDraw()]);
  const seen = patro.eclipsesIn(context, days).filter((eclipse) => eclipse.seen);
  return new Map(seen.map((eclipse) => [eclipse.day, patro.eclipseWords(eclipse, context, f).title]));
}

/**
 * The name of each eclipse that the city sees in some days, by its day. The days are drawn first, and again
 * only if it sees one. Most months load nothing for it.
 */
export function useEclipseMarks(days?: Days): Marks {
  const [found, setFound] = useState<{ days: Days; marks: Marks }>();
  const services = useServices();
  useEffect(() => {
    if (!days || eclipsesNear(days.inputs.context, days).every(({ kind }) => kind === 'penumbral')) return;
    let wanted = true;
    const find = () =>
      marksOf(days).then(
        (marks) => {
          stopTrying();
          if (wanted && marks.size > 0) setFound({ days, marks });
        },
        () => undefined,
      );
    // A browser that could not fetch the ephemeris tries again when it is back online.
    const stopTrying = onChanceToConnect(services, find);
    void find();
    return () => {
      wanted = false;
      stopTrying();
    };
  }, [days, services]);
  return found && found.days === days ? found.marks : NONE;
}
