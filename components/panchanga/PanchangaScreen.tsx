import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { DayPages, useDaySteps } from '@/components/day/DayPages';
import { ElementTiles } from '@/components/day/ElementTiles';
import { SUN_CARD_HEIGHT, SunCard } from '@/components/day/SunCard';
import { Timeline } from '@/components/day/timeline/Timeline';
import { FullPatro } from '@/components/patro/FullPatro';
import { PatroCards } from '@/components/patro/PatroCards';
import { Screen } from '@/components/shell/Screen';
import { SourceBadge } from '@/components/sources/SourceBadge';
import { Button } from '@/components/ui/Button';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { FurtherDown } from '@/components/ui/first-screenful';
import { Notice } from '@/components/ui/States';
import { Stepper } from '@/components/ui/Stepper';
import { dayToAd } from '@/core/dates/gregorian';
import { isoDate } from '@/core/dates/iso';
import type { BsDate } from '@/core/dates/types';
import type { Day } from '@/core/day/day';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { linkedDay } from '@/lib/day/linked-day';
import { dayStrings } from '@/lib/day/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useStartDay, useToday } from '@/lib/time/use-time';

const show = (date?: BsDate) => router.setParams({ date: date && isoDate(date) });

/** The least height of the header, the stepper, the tiles and the timeline. */
const UNDER_TIMELINE = 698;

function DayPanchanga({ day }: { day: Day }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  return (
    <>
      <ElementTiles day={day} />
      <Timeline day={day} />
      <FurtherDown top={UNDER_TIMELINE}>
        <PatroCards day={day} />
        <SunCard day={day} />
        <FullPatro day={day} top={UNDER_TIMELINE + (day.city ? SUN_CARD_HEIGHT : 0)} />
        <SourceBadge year={day.date.year} notes={[t.timesIn(f.zoneLabel)]} />
      </FurtherDown>
    </>
  );
}

export function PanchangaScreen() {
  const t = useStrings(commonStrings);
  const f = useFormat();
  const { calendar } = useAlmanac();
  const today = useToday();
  const startDay = useStartDay();
  const link = useLocalSearchParams().date;
  const [picking, setPicking] = useState(false);

  const wanted = link ? linkedDay(calendar, link) : calendar.locate(dayToAd(today));
  const number = typeof wanted === 'number' ? wanted : startDay;
  const date = calendar.toBs(number);
  const steps = useDaySteps(number);

  return (
    <Screen
      kind="tool"
      title={t.screens.panchanga}
      action={number !== startDay && <Button variant="quiet" label={t.today} onPress={show} />}
    >
      {typeof wanted !== 'number' && <Notice error message={f.problem(wanted)} />}
      <Stepper
        value={f.date(date)}
        detail={`${f.weekdayShort(number)}, ${f.ad(number)}`}
        choose={{ label: t.choose.day, onPress: () => setPicking(true) }}
        {...steps}
      />
      <DayPages number={number} Content={DayPanchanga} />
      <DateSheet visible={picking} mode="day" value={date} onDone={show} onClose={() => setPicking(false)} />
    </Screen>
  );
}
