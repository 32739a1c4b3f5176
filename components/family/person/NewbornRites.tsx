import { router } from 'expo-router';
import { useState } from 'react';
import { MotifBox } from '@/components/art/FestivalBox';
import { IconButton } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { Labelled } from '@/components/ui/Labelled';
import { IconBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { DateBlock } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber } from '@/core/dates/types';
import type { Birth } from '@/core/family/birth';
import { GENDERS, LAST_NWARAN_DAY } from '@/core/family/person';
import type { Profile } from '@/core/family/profile';
import { CHHAITI_DAY, dayOfLife, NWARAN_DAY, pasniMonths } from '@/core/family/rites';
import { savePerson } from '@/lib/family/save';
import { dayStrings } from '@/lib/family/strings/days';
import { syllablesOf } from '@/lib/family/words/birth';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useLinkedReminder } from '@/lib/reminders/linked';
import { saveOrReport } from '@/lib/reminders/use-reminders';
import { useRuntime, useToast } from '@/lib/runtime/runtime';
import { useToday } from '@/lib/time/use-time';
import { OneTapBell } from './OneTapBell';

function PasniMonth({ nth, firstDay, lastDay, muhurats }: ReturnType<typeof pasniMonths>[number]) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const [published, possible] = (['published', 'possible'] as const).map((wanted) =>
    muhurats
      .flatMap(({ day, standing }) => (standing === wanted ? f.bsShort(day).replace(' ', '\u00a0') : []))
      .join(', '),
  );
  return (
    <Row
      leading={<MotifBox name="kalash" />}
      title={t.pasniMonth(f.number(nth))}
      detail={`${f.bsShort(firstDay)} – ${f.bs(lastDay)}`}
    >
      {!!published && (
        <Text variant="link" tone="brand">
          {published}
        </Text>
      )}
      {!!possible && <Text variant="caption">{t.possibly(possible)}</Text>}
      {muhurats.length === 0 && <Text variant="caption">{t.noPasniDay}</Text>}
    </Row>
  );
}

/** The chhaiti, nwaran, name and pasni. It draws nothing after the first year. */
export function NewbornRites({ almanac, person, birth, star }: Profile & { birth: Birth }) {
  const t = useStrings(dayStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const toast = useToast();
  const today = useToday();
  const [moving, setMoving] = useState(false);
  const { calendar } = almanac;
  const nths = { chhaiti: CHHAITI_DAY, nwaran: person.nwaranDay ?? NWARAN_DAY };
  const sourceOf = (rite: keyof typeof nths) => `${rite}:${person.id}:${birth.day}`;
  const { reminder } = useLinkedReminder({ source: sourceOf('nwaran') });
  if (
    today > dayOfLife(birth.day, LAST_NWARAN_DAY) ||
    !calendar.hasDay(dayOfLife(birth.day, LAST_NWARAN_DAY))
  )
    return null;

  async function moveNwaran(day: DayNumber) {
    const nwaranDay = day - birth.day + 1;
    if (nwaranDay < 1 || nwaranDay > LAST_NWARAN_DAY) return toast({ message: t.nwaranRange, tone: 'error' });
    const updatedAt = new Date(runtime.services.clock.now()).toISOString();
    if ((await savePerson(runtime, { ...person, nwaranDay })) && reminder)
      await saveOrReport(runtime, [{ ...reminder, bsDate: isoDate(calendar.toBs(day)), updatedAt }]);
  }

  const months = person.gender ? pasniMonths(almanac, birth.day, person.gender) : [];
  const coming = months.filter(({ lastDay }) => lastDay >= today).slice(0, 2);
  const year = calendar.toBs(coming[0]?.muhurats[0]?.day ?? coming[0]?.firstDay ?? birth.day).year;
  const openMuhurats = () =>
    router.navigate({ pathname: '/muhurat', params: { ceremony: 'pasni', year, person: person.id } });

  return (
    <Section title={t.firstRites} link={coming[0] && { label: t.pasniTimes, onPress: openMuhurats }}>
      <RowsCard inset="box" testID="first-rites">
        {(['chhaiti', 'nwaran'] as const).map((rite) => {
          const day = dayOfLife(birth.day, nths[rite]);
          const link = {
            title: t.riteOf(person.name, t[rite]),
            date: isoDate(calendar.toBs(day)),
            person: person.id,
            source: sourceOf(rite),
          };
          return (
            <View key={rite} className="flex-row flex-wrap items-center justify-end pr-1">
              <Row
                className="max-w-full grow basis-[11rem] pr-0"
                leading={<DateBlock day={day} />}
                title={`${t[rite]}, ${t.dayOfLife(f.number(nths[rite]))}`}
                detail={`${f.weekday(day)}, ${f.adShort(day)}`}
              />
              {rite === 'nwaran' && (
                <IconButton label={t.moveNwaran} icon="calendar-outline" onPress={() => setMoving(true)} />
              )}
              {day >= today && <OneTapBell link={link} />}
            </View>
          );
        })}
        {star && (
          <Row
            leading={<IconBox icon="language-outline" tone="saffron" />}
            title={syllablesOf(star, f)}
            detail={t.syllables}
          />
        )}
        {coming.map((month) => (
          <PasniMonth key={month.nth} {...month} />
        ))}
        {!person.gender && (
          <View className="p-3">
            <Labelled label={t.pasniFor}>
              <Segments
                label={t.pasniFor}
                options={GENDERS.map((value) => ({ value, label: t.children[value] }))}
                value={undefined}
                onChange={(gender) => void savePerson(runtime, { ...person, gender })}
              />
            </Labelled>
          </View>
        )}
      </RowsCard>
      <DateSheet
        visible={moving}
        mode="day"
        title={t.moveNwaran}
        value={calendar.toBs(dayOfLife(birth.day, nths.nwaran))}
        onDone={(date) => void moveNwaran(calendar.toDay(date))}
        onClose={() => setMoving(false)}
      />
    </Section>
  );
}
