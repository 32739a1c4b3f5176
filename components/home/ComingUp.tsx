import { router } from 'expo-router';
import { FestivalBox } from '@/components/art/FestivalBox';
import { useOpenDay } from '@/components/day/use-open-day';
import { useOpenFestival } from '@/components/day/use-open-festival';
import { KeptNotes } from '@/components/festivals/KeptNotes';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock, Pill } from '@/components/ui/Tiles';
import { comingUp, seasonUnderWay, type Coming } from '@/core/day/coming-up';
import type { Day } from '@/core/day/day';
import { dayOffOf } from '@/core/day/holidays';
import { dayOffStrings } from '@/lib/day/words/holidays';
import { festivalStrings } from '@/lib/festivals/strings';
import { homeStrings } from '@/lib/home/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';

/** A day off within so many days stands out. */
const SOON = 2;

function ComingRow({ coming: { day, ownDay, name, kept }, today }: { coming: Coming; today: Day }) {
  const t = useStrings(dayOffStrings);
  const f = useFormat();
  const openDay = useOpenDay();
  const openFestival = useOpenFestival();
  const { holiday, expected } = dayOffOf(day);
  const isOff = holiday === 'mine';
  const away = ownDay - today.number;
  return (
    <Row
      leading={
        kept ? (
          <FestivalBox festival={kept.festival} day={day.number} />
        ) : (
          <DateBlock day={day.number} holiday />
        )
      }
      title={typeof name === 'string' ? name : f.name(name)}
      detail={
        <>
          {`${(f.language === 'ne' ? f.weekday : f.weekdayShort)(day.number)}, ${f.bsShort(day.number)}`}
          {kept?.unsettled && ` · ${festivalStrings[f.language].mayMove}`}
          {isOff && ' · '}
          {isOff && (
            <Text variant="caption" tone="red" className="font-semibold">
              {expected ? t.expectedHoliday : t.holiday}
            </Text>
          )}
        </>
      }
      aside={isOff && away <= SOON ? <Pill tone="red" label={f.daysAway(away)} /> : f.daysAway(away)}
      onPress={() => (kept ? openFestival(kept) : openDay(day.number))}
    >
      {kept && <KeptNotes context={day} kept={kept} dated variant="caption" />}
    </Row>
  );
}

/** The next holiday, major festival and Ekadashi. */
export function ComingUp({ today }: { today: Day }) {
  const t = useStrings(homeStrings);
  const f = useFormat();
  const list = comingUp(today);
  if (list.length === 0) return null;
  const run = seasonUnderWay(today, list);
  const link = {
    label: run ? t.allOf(f.name(run.season.name)) : t.allFestivals,
    onPress: () => router.navigate(run ? `/season/${run.season.id}?year=${run.year}` : '/festivals'),
  };
  return (
    <Section title={t.comingUp} link={link}>
      <RowsCard testID="coming-up" inset="box">
        {list.map((coming) => (
          <ComingRow key={coming.kept?.festival.id ?? 'holiday'} coming={coming} today={today} />
        ))}
      </RowsCard>
    </Section>
  );
}
