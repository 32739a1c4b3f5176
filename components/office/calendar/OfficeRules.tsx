import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import type { IconName } from '@/components/ui/Icon';
import { Row, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { weekdayOf } from '@/core/dates/gregorian';
import { weekdayName } from '@/core/dates/names';
import { consecutiveDays } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { officeStrings } from '@/lib/office/calendar/strings';
import { useOffice } from '@/lib/office/calendar/use-office';
import { groupWords, weekWords } from '@/lib/office/calendar/words';
import { withListed } from '@/lib/storage/record';
import { useToday } from '@/lib/time/use-time';
import { GroupChoices } from './GroupChoices';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The office's week and holiday groups. Away from its own screen, `linked` adds the way there. */
export function OfficeRules({ linked }: { linked?: boolean }) {
  const t = useStrings(officeStrings);
  const { screens } = useStrings(commonStrings);
  const f = useFormat();
  const { holidays } = useAlmanac();
  const { office } = useOffice();
  return (
    <Section title={t.rules}>
      <RowsCard inset="icon">
        <RuleRow icon="repeat-outline" title={t.weeklyOff} detail={weekWords(office, f)}>
          <WeekChoices />
        </RuleRow>
        <RuleRow icon="people-outline" title={t.groups} detail={groupWords(office, holidays, f)}>
          <GroupChoices />
        </RuleRow>
        {linked && (
          <Row
            icon="business-outline"
            title={office.name || screens.office}
            detail={t.ownDaysHint}
            onPress={() => router.navigate('/office')}
          />
        )}
      </RowsCard>
    </Section>
  );
}

function RuleRow({
  children,
  ...row
}: {
  icon: IconName;
  title: string;
  detail: string;
  children: ReactNode;
}) {
  const { done } = useStrings(commonStrings);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={row.title}
        onClose={close}
        footer={<Button variant="primary" label={done} onPress={close} />}
      >
        {children}
      </Sheet>
    </>
  );
}

function WeekChoices() {
  const t = useStrings(officeStrings);
  const f = useFormat();
  const { office, update } = useOffice();
  const governments = consecutiveDays(useToday(), 7)
    .filter(useAlmanac().holidays.isWeeklyDayOff)
    .map(weekdayOf);
  const daysOff = office.weeklyOff ?? governments;
  return (
    <>
      <RowsCard>
        <SwitchRow
          title={t.asGovernment}
          value={!office.weeklyOff}
          onChange={(on) => void update({ weeklyOff: on ? null : governments })}
        />
      </RowsCard>
      <View className="flex-row flex-wrap gap-1.5">
        {WEEKDAYS.map((weekday) => {
          const isOff = daysOff.includes(weekday);
          return (
            <Chip
              key={weekday}
              label={f.name(weekdayName(weekday))}
              selected={isOff}
              disabled={!isOff && daysOff.length === WEEKDAYS.length - 1}
              onPress={() => void update({ weeklyOff: withListed(daysOff, [weekday], !isOff) })}
            />
          );
        })}
      </View>
    </>
  );
}
