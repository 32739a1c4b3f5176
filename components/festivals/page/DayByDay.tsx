import { Art } from '@/components/art/Art';
import { useOpenDay } from '@/components/day/use-open-day';
import { Card, Section } from '@/components/ui/Card';
import { useFirstScreenful } from '@/components/ui/first-screenful';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import type { SeasonRun } from '@/core/day/seasons';
import { seasonHolidays, seasonSteps, type SeasonStep } from '@/core/festivals/season-steps';
import { INKS } from '@/lib/art/drawing/inks';
import { circle, rosette } from '@/lib/art/drawing/paths';
import { useDayContext } from '@/lib/day/use-day';
import { bothDays } from '@/lib/day/words/both-days';
import { dayOffStrings } from '@/lib/day/words/holidays';
import { openFestival } from '@/lib/festival-pages/links';
import { pageStrings } from '@/lib/festival-pages/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { HolidayFoot, StepDate } from './StepDate';

const marigold = (radius: number, petals: string, heart: string, heartRadius: number) => [
  { d: rosette(13, 13, radius, 9, radius * 0.38), fill: petals },
  { d: circle(13, 13, heartRadius), fill: heart },
];

const BEADS = {
  main: marigold(10, INKS.gold, INKS.red, 6),
  festival: marigold(6.4, INKS.marigold, INKS.rust, 2.6),
  between: [{ d: circle(13, 13, 3.5), fill: INKS.gold }],
};

/** The least heights of a step, and of all that lies above the first. */
const LEAST = { above: 440, step: 56 };

/** How far down the window the days end, at least. */
export const footOfDays = ({ days }: SeasonRun) => LEAST.above + days.length * LEAST.step;

/** The season's days, strung like a garland. */
export function DayByDay({ run }: { run: SeasonRun }) {
  const t = useStrings(pageStrings);
  const off = useStrings(dayOffStrings);
  const f = useFormat();
  const context = useDayContext();
  const { calendar } = context.almanac;
  const steps = seasonSteps(context, run);
  const { month } = calendar.toBs(run.firstDay);
  const inOneMonth = month === calendar.toBs(steps.at(-1)!.lastDay).month;
  const [holiday] = seasonHolidays(context, run);
  const expected = holiday?.basis === 'expected';
  const rows = steps.map((step, place) => (
    <Step
      key={place}
      step={step}
      run={run}
      withMonth={!inOneMonth}
      first={place === 0}
      last={place === steps.length - 1}
    />
  ));
  return (
    <Section
      title={inOneMonth ? t.dayByDayIn(f.month('BS', month)) : t.dayByDay}
      action={
        holiday && (
          <View className="max-w-full flex-row items-center gap-1.5 pt-1.5">
            <HolidayFoot width={20} expected={expected} />
            <Text variant="small" tone="soft" className="shrink pt-0.5">
              {expected ? off.expectedHoliday : off.holiday}
            </Text>
          </View>
        )
      }
    >
      <Card className="p-1.5">{useFirstScreenful(rows, LEAST.above, () => LEAST.step)}</Card>
    </Section>
  );
}

interface StepProps {
  step: SeasonStep;
  run: SeasonRun;
  withMonth: boolean;
  first: boolean;
  last: boolean;
}

function Step({ step, run, withMonth, first, last }: StepProps) {
  const f = useFormat();
  const context = useDayContext();
  const openDay = useOpenDay();
  const { kept, words, firstDay } = step;
  const kind = !kept ? 'between' : kept === run.main ? 'main' : 'festival';
  const city = kept && bothDays(context, kept, f)?.city;
  return (
    <Touch
      onPress={() => (kept ? openFestival(kept.festival.id, run.year) : openDay(firstDay))}
      className={classes(
        'min-h-14 flex-row flex-wrap content-stretch items-center gap-x-1 rounded-lg pl-1 pr-2',
        kind === 'main' && 'bg-saffron-wash',
      )}
    >
      <StepDate span={step} kind={kind} withMonth={withMonth} />
      <View className="items-center justify-center self-stretch">
        <View
          className={classes(
            'absolute left-[12px] w-[2px] bg-gold',
            first ? 'top-1/2' : 'top-0',
            last ? 'bottom-1/2' : 'bottom-0',
          )}
        />
        <View>
          <Art drawing={{ width: 26, height: 26, shapes: BEADS[kind] }} />
        </View>
      </View>
      <View className="min-w-[6rem] flex-1 flex-row flex-wrap items-center gap-x-1 py-1.5">
        <View
          className={classes(
            'max-w-full grow pt-0.5',
            f.language === 'en' ? 'basis-[7.25rem]' : 'basis-[5.5rem]',
          )}
        >
          {kept && <Text variant={kind === 'main' ? 'heading' : 'row'}>{f.name(kept.festival.name)}</Text>}
          <Text variant="caption" tone="soft">
            {f.name(words)}
          </Text>
        </View>
        {city && (
          <View className="max-w-full items-end">
            <Text variant="small" tone="soft">
              {city.place}
            </Text>
            <Text variant="caption" tone="brand" className="font-bold">
              {city.date}
            </Text>
          </View>
        )}
      </View>
    </Touch>
  );
}
