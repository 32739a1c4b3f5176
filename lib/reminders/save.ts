import type { Settled } from '@/core/reminders/draft';
import { isUndecided } from '@/core/reminders/place';
import type { Follows, Reminder } from '@/core/reminders/reminder';
import type { Runtime } from '@/lib/runtime/runtime';

import { dayChoiceOf } from './records';
import { schedulerOf } from './scheduler';
import { remindersOf } from './store';
import { reminderStrings } from './strings';
import { saveOrReport } from './use-reminders';

/** A reminder's fields, as edited at this moment. */
export function stamped<T extends Settled>(runtime: Runtime, fields: T, id: string, createdAt?: string) {
  const updatedAt = new Date(runtime.services.clock.now()).toISOString();
  return { ...fields, id, createdAt: createdAt ?? updatedAt, updatedAt };
}

/** Says that it is saved, asks for notifications if need be, and says so if it will not ring. */
export async function announceSaved(runtime: Runtime, { silent }: Reminder): Promise<void> {
  const t = reminderStrings[runtime.settings.store.getState().language];
  const willRing = () => remindersOf(runtime).store.getState().permission === 'granted';
  runtime.toasts.setState({ toast: { message: t.saved } });
  if (silent || willRing()) return;
  await schedulerOf(runtime).askPermission();
  if (willRing()) return;
  const { openSettings } = runtime.services.system;
  const action = openSettings && { label: t.allow, onPress: openSettings };
  runtime.toasts.setState({ toast: { message: t.savedUnheard, action } });
}

/** Gives the answer to every reminder that has none, and remembers it for new ones. */
export async function followEverywhere(runtime: Runtime, follows: Follows): Promise<void> {
  const decided = remindersOf(runtime)
    .store.getState()
    .reminders.filter(isUndecided)
    .map((reminder) => stamped(runtime, { ...reminder, follows }, reminder.id, reminder.createdAt));
  if (await saveOrReport(runtime, decided)) await dayChoiceOf(runtime).update({ follows });
}
