import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { AgendaItem } from '@/core/reminders/agenda';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { expectedDatesOf } from '@/lib/reminders/records';
import { followEverywhere } from '@/lib/reminders/save';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { reminderStrings } from '@/lib/reminders/strings';
import { useOpenQuestion, useReminders, useShifts } from '@/lib/reminders/use-reminders';
import { headline } from '@/lib/reminders/wording';
import { useRuntime } from '@/lib/runtime/runtime';

/** Says why nothing will ring. It does not ask for permission before there is something to ring for. */
export function PermissionBanner({ needed }: { needed: boolean }) {
  const t = useStrings(reminderStrings);
  const runtime = useRuntime();
  const permission = useReminders('permission') ?? 'granted';
  const { openSettings } = runtime.services.system;
  if (permission === 'granted' || (permission === 'undetermined' && !needed)) return null;

  const banner = { icon: 'notifications-off-outline', message: t.permission[permission] } as const;
  if (permission === 'unsupported') return <Notice {...banner} />;
  if (permission === 'undetermined') {
    return <Notice {...banner} action={{ label: t.allow, onPress: schedulerOf(runtime).askPermission }} />;
  }
  return openSettings ? (
    <Notice {...banner} action={{ label: t.openSettings, onPress: openSettings }} />
  ) : (
    <Notice {...banner} message={`${banner.message} ${t.siteSettings}`} />
  );
}

export function ShiftsBanner() {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const { update } = expectedDatesOf(useRuntime());
  const shifts = useShifts();
  if (shifts.length === 0) return null;

  // The old day goes by its AD date, because the new pack may have given it another BS one.
  const lines = shifts.map(({ reminder: { title }, from, to }) =>
    to === undefined
      ? t.shiftedAway(title, f.ad(from))
      : t.shiftedTo(title, f.ad(from), `${f.ad(to)} (${f.bs(to)})`),
  );
  const dismiss = () =>
    update(({ entries }) => ({ entries: entries.map((entry) => ({ ...entry, shift: undefined })) }));
  return (
    <Notice
      icon="swap-horizontal-outline"
      message={[t.shifted, ...lines].join('\n')}
      action={{ label: t.understood, onPress: dismiss }}
    />
  );
}

/** Asks whose day to keep abroad, with the first two dates that differ. Until answered, it is Nepal's. */
export function PlaceQuestion({ upcoming }: { upcoming: readonly AgendaItem[] }) {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const runtime = useRuntime();
  const question = useOpenQuestion(upcoming);
  if (!question) return null;

  const { reminder, days } = question;
  const city = f.name(question.city.name);
  const title = headline({ reminder, occurrence: { ...days, day: days.nepal } }, f);
  return (
    <Card className="gap-2">
      <Text variant="label">{t.daysDiffer(title, f.ad(days.nepal), city, f.ad(days.city))}</Text>
      <Text tone="soft">{t.whichForAll}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Button className="grow" label={t.nepalsDay} onPress={() => followEverywhere(runtime, 'nepal')} />
        <Button className="grow" label={t.citysDay(city)} onPress={() => followEverywhere(runtime, 'city')} />
      </View>
    </Card>
  );
}

export function FaultBanners() {
  const t = useStrings(reminderStrings);
  const f = useFormat();
  const retry = { label: useStrings(commonStrings).retry, onPress: schedulerOf(useRuntime()).refresh };
  const failed = useReminders('status') === 'failed';
  const unscheduled = useReminders('unscheduled');
  const unreadable = useReminders('unreadableIds').length;
  return (
    <>
      {failed && <Notice error message={t.notLoaded} action={retry} />}
      {unscheduled && <Notice error message={t.unscheduled} action={retry} />}
      {unreadable > 0 && <Notice message={t.unreadable(f.number(unreadable))} />}
    </>
  );
}
