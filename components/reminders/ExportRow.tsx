import { Row } from '@/components/ui/Rows';
import { isoDate } from '@/core/dates/iso';
import { ICS_MIME_TYPE } from '@/core/files/ics';
import { useDayContext } from '@/lib/day/use-day';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { remindersAsIcs, YEARS_EXPORTED } from '@/lib/reminders/calendar-file';
import { reminderSettingsStrings } from '@/lib/reminders/settings-strings';
import { useReminders } from '@/lib/reminders/use-reminders';
import { useServices, useToast } from '@/lib/runtime/runtime';
import { useStartDay } from '@/lib/time/use-time';

/** Saves the reminders' coming dates as a file for another calendar. */
export function ExportRow() {
  const t = useStrings(reminderSettingsStrings);
  const f = useFormat();
  const context = useDayContext();
  const toast = useToast();
  const reminders = useReminders('reminders');
  const name = `ghadipala-reminders-${isoDate(context.almanac.calendar.toBs(useStartDay()))}.ics`;
  const { sharing, clock } = useServices();

  const { start } = useAction(async () => {
    const content = remindersAsIcs(reminders, { ...context, now: clock.now(), zone: f.zone }, f);
    if (content) await sharing.saveFile({ name, mimeType: ICS_MIME_TYPE, content });
    else toast({ message: t.nothingComing });
  }, t.fileNotSaved);

  return (
    <Row
      icon="calendar-outline"
      title={t.exportIcs}
      detail={t.exportHint(f.number(YEARS_EXPORTED))}
      onPress={() => start()}
    />
  );
}
