import { useState } from 'react';
import { useStore } from 'zustand';

import { RingingRow } from '@/components/ringing/RingingRow';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row, SwitchRow } from '@/components/ui/Rows';
import { isoDate, isoTime } from '@/core/dates/iso';
import { DAY_MINUTES } from '@/core/dates/types';
import { USUAL_MINUTE } from '@/core/reminders/draft';
import { MAJOR_FESTIVALS_ID, minuteOf, reminderSchema } from '@/core/reminders/reminder';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { morningOf } from '@/lib/reminders/records';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { reminderSettingsStrings } from '@/lib/reminders/settings-strings';
import { reminderStrings } from '@/lib/reminders/strings';
import { deleteWithUndo, saveOrReport, useReminders } from '@/lib/reminders/use-reminders';
import { joined, leadLabel, timeLabel } from '@/lib/reminders/wording';
import { useRuntime } from '@/lib/runtime/runtime';
import { useStartDay } from '@/lib/time/use-time';

import { FaultBanners, PermissionBanner } from './Banners';
import { ExportRow } from './ExportRow';
import { TimeSheet } from '@/components/ui/time-sheet/TimeSheet';

export function ReminderSettings() {
  const t = useStrings(reminderSettingsStrings);
  const { series, channels } = useStrings(reminderStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const today = useAlmanac().calendar.toBs(useStartDay());
  const { askPermission } = schedulerOf(runtime);
  const { store, update } = morningOf(runtime);
  const morning = useStore(store);
  const failed = useReminders('status') === 'failed';
  const noRoom = useReminders('noRoomForMornings');
  const major = useReminders('reminders').find(({ id }) => id === MAJOR_FESTIVALS_ID);
  const [picking, setPicking] = useState(false);

  async function toggleMajor() {
    if (major) return deleteWithUndo(runtime, major);
    const now = new Date(runtime.services.clock.now()).toISOString();
    const reminder = reminderSchema.parse({
      id: MAJOR_FESTIVALS_ID,
      title: series.majorFestivals,
      bsDate: isoDate(today),
      time: isoTime(USUAL_MINUTE),
      leadMinutes: DAY_MINUTES,
      repeat: 'majorFestivals',
      createdAt: now,
      updatedAt: now,
    });
    return (await saveOrReport(runtime, [reminder])) && askPermission();
  }

  function setMorning(enabled: boolean) {
    void update({ enabled });
    if (enabled) void askPermission();
  }

  return (
    <Section title={channels.reminders}>
      <RowsCard>
        <SwitchRow
          icon="sparkles-outline"
          title={series.majorFestivals}
          detail={major ? joined(leadLabel(major.leadMinutes, f), timeLabel(major, f)) : t.majorHint}
          value={major !== undefined}
          onChange={toggleMajor}
        />
        <SwitchRow
          icon="sunny-outline"
          title={t.morning}
          detail={noRoom ? t.noRoom : t.morningHint}
          value={morning.enabled}
          onChange={setMorning}
        />
        {morning.enabled && (
          <Row
            icon="time-outline"
            title={t.morningTime}
            detail={f.clock(minuteOf(morning.time))}
            onPress={() => setPicking(true)}
          />
        )}
        <RingingRow />
        {!failed && <ExportRow />}
      </RowsCard>
      {(morning.enabled || major) && <PermissionBanner needed />}
      {failed && <FaultBanners />}
      <TimeSheet
        visible={picking}
        title={t.morningTime}
        value={morning.time}
        onDone={(time) => update({ time })}
        onClose={() => setPicking(false)}
      />
    </Section>
  );
}
