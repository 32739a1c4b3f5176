import { useEffect } from 'react';
import { calendarSyncOf } from '@/lib/phone-calendar/sync';
import { fellDueOf } from '@/lib/ringing/fell-due';
import { useRuntime } from '@/lib/runtime/runtime';
import { keepWidgetsFresh } from '@/lib/widgets/refresh';

/** Draws nothing. Looks after what goes on while the app is closed: widgets, the phone's calendar, misses. */
export function PhoneKeeper() {
  const runtime = useRuntime();
  useEffect(() => keepWidgetsFresh(runtime), [runtime]);
  useEffect(() => calendarSyncOf(runtime)?.start(), [runtime]);
  useEffect(() => fellDueOf(runtime).start(), [runtime]);
  return null;
}
