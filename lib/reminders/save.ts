import type { Settled } from '@/core/reminders/draft';
import { isUndecided } from '@/core/reminders/place';
import type { Follows, Reminder } from '@/core/reminders/reminder';
import type { Runtime, Toast } from '@/lib/runtime/runtime';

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

/** Why a saved reminder will not ring, with the way to mend that. Nothing if it will. */
function whyUnheard(runtime: Runtime): Toast | undefined {
  const t = reminderStrings[runtime.settings.store.getState().language];
  const { permission = 'undetermined' } = remindersOf(runtime).store.getState();
  const { openSettings } = runtime.services.system;
  if (permission === 'granted') return undefined;

  const toast = { message: t.savedUnheard[permission], tone: 'error' } as const;
  if (permission === 'unsupported') return toast;
  if (permission === 'undetermined')
    return { ...toast, action: { label: t.allow, onPress: schedulerOf(runtime).askPermission } };
  return openSettings
    ? { ...toast, action: { label: t.turnOn, onPress: openSettings } }
    : { ...toast, message: `${toast.message} ${t.siteSettings}` };
}

/** Says that it is saved, asks for notifications if need be, and says so if it will not ring. */
export async function announceSaved(runtime: Runtime, { silent }: Reminder): Promise<void> {
  const t = reminderStrings[runtime.settings.store.getState().language];
  runtime.toasts.setState({ toast: { message: t.saved } });
  if (silent || !whyUnheard(runtime)) return;
  await schedulerOf(runtime).askPermission();
  const toast = whyUnheard(runtime);
  if (toast) runtime.toasts.setState({ toast });
}

/** Gives the answer to every reminder that has none, and remembers it for new ones. */
export async function followEverywhere(runtime: Runtime, follows: Follows): Promise<void> {
  const decided = remindersOf(runtime)
    .store.getState()
    .reminders.filter(isUndecided)
    .map((reminder) => stamped(runtime, { ...reminder, follows }, reminder.id, reminder.createdAt));
  if (await saveOrReport(runtime, decided)) await dayChoiceOf(runtime).update({ follows });
}
