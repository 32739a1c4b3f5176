import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { asInstant } from '@/core/dates/types';
import { nameChannels } from '@/lib/reminders/reconcile';
import { schedulerOf } from '@/lib/reminders/scheduler';
import { useReminders } from '@/lib/reminders/use-reminders';
import { useRuntime, type Runtime } from '@/lib/runtime/runtime';
import { TEST_NOTICE_ID } from '@/lib/services/notifications';
import { ringingStrings } from './strings';

/** How the system stands towards our reminders, read again when the user comes back from its settings. */
export function useChecks() {
  const runtime = useRuntime();
  const { notifications, clock } = runtime.services;
  const checks = useQuery({
    queryKey: ['ringing', useReminders('permission')],
    async queryFn() {
      await nameChannels(runtime);
      return { permission: await notifications.permission(), channel: await notifications.loudness?.() };
    },
    placeholderData: (earlier) => earlier,
    networkMode: 'always',
    retry: false,
    staleTime: 0,
  });
  const { refetch } = checks;
  useEffect(() => clock.onResume(() => void refetch()), [clock, refetch]);
  return checks;
}

/** Time enough to lock the phone. */
const TEST_DELAY_MS = 10_000;

/** Sets a notification by the same road that a reminder takes. */
export async function sendTest(runtime: Runtime) {
  const { notifications, clock } = runtime.services;
  await schedulerOf(runtime).askPermission();
  if ((await notifications.permission()) !== 'granted') throw new Error('Notifications are not allowed.');
  const t = ringingStrings[runtime.settings.store.getState().language];
  await notifications.schedule({
    id: TEST_NOTICE_ID,
    at: asInstant(clock.now() + TEST_DELAY_MS),
    title: t.testTitle,
    body: t.testBody,
    path: '/ringing',
    channel: 'reminders',
  });
}
