import { router } from 'expo-router';

import type { Present } from '@/core/reminders/agenda';
import { settled, type Draft } from '@/core/reminders/draft';
import { existingFor, newDraft, type ReminderLink } from '@/core/reminders/link';
import { reminderSchema, type Reminder } from '@/core/reminders/reminder';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { dayContextOf } from '@/lib/day/context';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { perRuntime, type Runtime } from '@/lib/runtime/runtime';

import { dayChoiceOf } from './records';
import { announceSaved, stamped } from './save';
import { remindersOf } from './store';
import { saveOrReport, useReminders } from './use-reminders';

const presentOf = (runtime: Runtime): Present => ({
  ...dayContextOf(runtime).store.getState(),
  ...runtime.present.getState(),
});

/** What the form starts from for a link. */
export function draftFor(runtime: Runtime, link: ReminderLink): Draft | undefined {
  const present = presentOf(runtime);
  const festival = present.almanac.festivals.byId(link.festival ?? '');
  const title = link.title ?? (festival && formatterOf(runtime).name(festival.name));
  const draft = newDraft({ ...link, title }, present);
  return draft && { ...draft, createdAt: new Date(present.now).toISOString() };
}

/** One id for each link that is being saved, so that a double tap makes one reminder. */
const idsOf = perRuntime(() => new Map<string, string>());

/**
 * Saves a link's reminder without the form, unless it exists, and tells the user. Resolves to the
 * reminder, or to undefined for a bad link or a failed save.
 */
export async function addReminder(runtime: Runtime, link: ReminderLink): Promise<Reminder | undefined> {
  const { store, load } = remindersOf(runtime);
  const choice = dayChoiceOf(runtime);
  await Promise.all([store.getState().status === 'ready' || load(), choice.loaded]);
  const present = presentOf(runtime);
  const existing = existingFor(link, store.getState().reminders, present.almanac);
  const draft = draftFor(runtime, link);
  if (existing || !draft) return existing;

  const follows = choice.store.getState().follows ?? undefined;
  const fields = settled({ ...draft, follows }, present);
  const [ids, name] = [idsOf(runtime), JSON.stringify(link)];
  const id = ids.get(name) ?? runtime.services.system.newId();
  const reminder = fields && reminderSchema.safeParse(stamped(runtime, fields, id)).data;
  if (!reminder) return undefined;
  ids.set(name, id);
  const saved = await saveOrReport(runtime, [reminder]);
  ids.delete(name);
  if (saved) void announceSaved(runtime, reminder);
  return saved ? reminder : undefined;
}

/** For a bell: the reminder that a link already has, and the way to its form or to a new one's. */
export function useLinkedReminder(link: ReminderLink) {
  const almanac = useAlmanac();
  return {
    reminder: existingFor(link, useReminders('reminders'), almanac),
    open: () => router.navigate({ pathname: '/reminder/new', params: link }),
  };
}
