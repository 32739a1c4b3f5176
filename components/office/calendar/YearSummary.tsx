import { useMemo } from 'react';
import { HeroCard, HeroFacts } from '@/components/art/HeroCard';
import { QuietBadge } from '@/components/ui/QuietBadge';
import { Text } from '@/components/ui/Text';
import { workingDays } from '@/core/office/date-tools/working-days';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useHolidayDoubts } from '@/lib/office/date-tools/use-doubts';

/** The year's working days, which a school must plan to reach. */
export function YearSummary({ year }: { year: number }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const context = useDayContext();
  const count = useMemo(() => {
    const { firstDay, lastDay } = context.almanac.calendar.year(year);
    return workingDays(context, firstDay, lastDay);
  }, [context, year]);
  const doubts = useHolidayDoubts(count);
  const facts = [
    { label: t.weeklyOff, value: f.number(count.weeklyDaysOff.length) },
    { label: t.otherDaysOff, value: f.number(count.closures.length) },
  ];
  return (
    <>
      <HeroCard className="px-5 py-4" foot={<HeroFacts facts={facts} />}>
        <Text variant="label" tone="hero-soft">
          {f.inEra(f.number(year), 'BS')}
        </Text>
        <Text variant="result" tone="white">
          {f.digits(t.workingDays(count.working))}
        </Text>
      </HeroCard>
      {doubts[0] && (
        <QuietBadge className="-my-2" label={doubts[0].label} notes={doubts.map(({ note }) => note)} />
      )}
    </>
  );
}
