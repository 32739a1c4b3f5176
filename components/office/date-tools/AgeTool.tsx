import { useOpenDay } from '@/components/day/use-open-day';
import { RowsCard, Section } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Rows';
import { EmptyState, Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import { nextBirthday } from '@/core/reminders/birthday';
import { spanBetween } from '@/core/dates/months';
import type { DayNumber } from '@/core/dates/types';
import { NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import type { Span } from '@/core/almanac/panchanga/types';
import { fromTithiKey, tithisTouching } from '@/core/reminders/tithi-key';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { useDuration } from '@/lib/office/date-tools/use-duration';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useToday } from '@/lib/time/use-time';
import { Answer, DateFields, type ToolProps } from './parts';

export function AgeTool(props: ToolProps) {
  const t = useStrings(dateToolStrings);
  const duration = useDuration();
  const almanac = useAlmanac();
  const { birth, ageOn } = props.entries;
  return (
    <>
      <DateFields {...props} labels={{ birth: t.birth, ageOn: t.ageOn }} />
      {birth === undefined ? (
        <EmptyState icon="gift-outline" message={t.askBirth} />
      ) : birth > ageOn ? (
        <Notice error message={t.notBorn} />
      ) : (
        <>
          <Answer
            label={t.age}
            value={duration(spanBetween(almanac.calendar, birth, ageOn))}
            hint={t.inAll(duration({ days: ageOn - birth }))}
            days={[
              birth,
              ageOn,
              nextBirthday(almanac, birth, ageOn),
              ...tithisTouching(almanac.panchanga, birth).map(({ key }) =>
                nextBirthday(almanac, birth, ageOn, key),
              ),
            ]}
          />
          <Birthdays key={birth} birth={birth} from={ageOn} />
        </>
      )}
    </>
  );
}

function Birthdays({ birth, from }: { birth: DayNumber; from: DayNumber }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const tithis = tithisTouching(almanac.panchanga, birth);
  const [tithiKey, setTithiKey] = useKeptState(
    `date-tools.tithi.${birth}`,
    tithis.find(({ atSunrise }) => atSunrise)!.key,
  );
  const { month, tithi, adhik } = fromTithiKey(tithiKey);
  const byDate = nextBirthday(almanac, birth, from);
  const byTithi = nextBirthday(almanac, birth, from, tithiKey);

  function hours({ start, end }: Span, index: number) {
    const [opens = '', closes = ''] = [start, end].map((instant) =>
      f.clockOnDate(wallClock(instant, NEPAL_ZONE).minute),
    );
    if (index === 0) return t.before(closes);
    return index === tithis.length - 1 ? t.after(opens) : `${opens} – ${closes}`;
  }

  return (
    <Section title={t.nextBirthday}>
      <RowsCard inset="box">
        <BirthdayRow title={t.byDate} day={byDate} />
        <BirthdayRow
          title={`${t.byTithi}: ${f.name(lunarDateName({ number: month, adhik }, tithi))}`}
          day={byTithi}
        />
      </RowsCard>
      {tithis.length > 1 && (
        <>
          <Text tone="soft">{t.birthTime}</Text>
          <ChoiceChips
            fill
            label={t.birthTime}
            options={tithis.map(({ key, span }, index) => ({ value: key, label: hours(span, index) }))}
            value={tithiKey}
            onChange={setTithiKey}
          />
        </>
      )}
    </Section>
  );
}

function BirthdayRow({ title, day }: { title: string; day: DayNumber | undefined }) {
  const t = useStrings(dateToolStrings);
  const f = useFormat();
  const openDay = useOpenDay();
  const today = useToday();
  if (day === undefined) return <Row title={title} detail={t.pastCalendar} />;
  return (
    <Row
      leading={<DateBlock day={day} />}
      title={title}
      detail={`${f.weekday(day)}, ${f.bs(day)}\n${f.ad(day)} · ${f.daysAway(day - today)}`}
      onPress={() => openDay(day)}
    />
  );
}
