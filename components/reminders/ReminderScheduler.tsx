import { router } from 'expo-router';
import { useEffect } from 'react';

import { schedulerOf } from '@/lib/reminders/scheduler';
import { useRuntime } from '@/lib/runtime/runtime';

/** Draws nothing. Keeps notifications in step with the reminders, and opens the day of a tapped one. */
export function ReminderScheduler() {
  const runtime = useRuntime();
  useEffect(() => schedulerOf(runtime).start(), [runtime]);
  useEffect(() => runtime.services.notifications.onTap((path) => router.navigate(path)), [runtime]);
  return null;
}
