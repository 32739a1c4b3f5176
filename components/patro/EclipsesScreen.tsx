import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { RowsCard, Section } from '@/components/ui/Card';
import { YearStepper } from '@/components/ui/date-sheet/DateControls';
import { Notice, Skeleton } from '@/components/ui/States';
import { addDays } from '@/core/dates/types';
import { toLatinDigits } from '@/core/text/digits';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useDayContext } from '@/lib/day/use-day';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { patroStrings } from '@/lib/patro/strings';
import type { Patro } from '@/lib/patro/use-patro';
import { useStartDay } from '@/lib/time/use-time';
import { EclipseCard, EclipseRow } from './EclipseCard';
import { WithPatro } from './WithPatro';

function YearOfEclipses({ patro, year }: { patro: Patro; year: number }) {
  const t = useStrings(patroStrings);
  const context = useDayContext();
  const today = useStartDay();
  const { inFull, others, later } = useMemo(() => {
    const { calendar } = context.almanac;
    const days = calendar.year(year);
    const all = patro.eclipsesIn(context, days);
    const isThisYear = calendar.toBs(today).year === year;
    // This year's past eclipses would push the next one out of sight. Last night's may still be on.
    const inFull = all.filter((each) => each.seen && !(isThisYear && each.day < today - 1));
    return {
      inFull,
      others: all.filter((each) => !inFull.includes(each)),
      later:
        isThisYear &&
        !inFull.some((each) => each.day >= today) &&
        patro.nextSeenEclipse(context, { firstDay: addDays(days.lastDay, 1), lastDay: calendar.lastDay }),
    };
  }, [patro, context, year, today]);
  return (
    <>
      {inFull.map((eclipse) => (
        <EclipseCard key={eclipse.day} patro={patro} eclipse={eclipse} />
      ))}
      {later && (
        <Section title={t.nextSeen}>
          <EclipseCard patro={patro} eclipse={later} />
        </Section>
      )}
      {others.length > 0 && (
        <Section title={[...inFull, ...others].some((each) => each.seen) ? t.others : t.noneSeen}>
          <RowsCard inset="box">
            {others.map((eclipse) => (
              <EclipseRow key={eclipse.day} patro={patro} eclipse={eclipse} />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}

export function EclipsesScreen() {
  const { screens, yearUnavailable } = useStrings(commonStrings);
  const { calendar } = useAlmanac();
  const thisYear = calendar.toBs(useStartDay()).year;
  const linked = Number(toLatinDigits(`${useLocalSearchParams().year ?? thisYear}`));
  const year = calendar.hasYear(linked) ? linked : thisYear;
  return (
    <Screen kind="tool" title={screens.eclipses}>
      {year !== linked && <Notice error message={yearUnavailable} />}
      <YearStepper year={year} onChange={(chosen) => router.setParams({ year: chosen })} />
      <WithPatro meanwhile={<Skeleton blocks={['h-64', 'h-40']} />}>
        {(patro) => <YearOfEclipses patro={patro} year={year} />}
      </WithPatro>
    </Screen>
  );
}
