import { shallow } from 'zustand/shallow';

import { DAY_MS } from '@/core/dates/types';
import type { Present } from '@/core/reminders/agenda';
import { chooseNotifications, YEAR_MS } from '@/core/reminders/plan';
import { notificationIdOf, type Reminder } from '@/core/reminders/reminder';
import { reviewDates } from '@/core/reminders/shifts';
import { dayContextOf } from '@/lib/day/context';
import { formatterOf } from '@/lib/i18n/use-i18n';
import { isPackWhole } from '@/lib/packs/bundled';
import type { Runtime } from '@/lib/runtime/runtime';
import { TEST_NOTICE_ID, type Notice, type Notifications } from '@/lib/services/notifications';

import { morningNotice, ringNotice } from './notices';
import { expectedDatesOf, morningOf, storedRemindersOf } from './records';
import { remindersOf } from './store';
import { reminderStrings } from './strings';

/** A dozing phone or a sleeping computer delivers late. Opening the app meanwhile must not silence it. */
const LATEST_DELIVERY_MS = DAY_MS / 2;

async function makePending(notifications: Notifications, pending: Notice[], wanted: Notice[]) {
  const wantedIds = new Set(wanted.map(({ id }) => id));
  const waiting = new Map(pending.map((notice) => [notice.id, notice]));
  // Cancelling comes first, to make room. One refusal does not hold back the others.
  const cancelled = await Promise.allSettled(
    pending.filter(({ id }) => !wantedIds.has(id)).map(({ id }) => notifications.cancel(id)),
  );
  const scheduled = await Promise.allSettled(
    wanted
      .filter((notice) => !shallow(notice, waiting.get(notice.id)))
      .map((notice) => notifications.schedule(notice)),
  );
  return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
}

export function nameChannels({ services, settings }: Runtime) {
  return services.notifications.nameChannels(reminderStrings[settings.store.getState().language].channels);
}

/** Notes the dates that have moved. If that is not saved, the next start finds them again. */
async function reviewExpectedDates(runtime: Runtime) {
  const { load, store, update } = expectedDatesOf(runtime);
  const context = dayContextOf(runtime);
  await context.loaded;
  if (!isPackWhole() || !(await load())) return;
  const reminders = storedRemindersOf(runtime).store.getState().items;
  const { today } = runtime.present.getState();
  const reviewed = reviewDates(store.getState(), reminders, context.store.getState(), today);
  if (reviewed && reviewed !== store.getState()) await update(reviewed);
}

/** While a browser fetches the rest of the pack, a reminder that needs it must not silence the others. */
function datable(reminders: readonly Reminder[], present: Present) {
  if (isPackWhole()) return reminders;
  return reminders.filter((reminder) => {
    try {
      return chooseNotifications([reminder], undefined, Infinity, present);
    } catch {
      return false;
    }
  });
}

/**
 * Makes the system's waiting notifications match the reminders. It remembers nothing of earlier runs, so
 * it mends whatever a crash left half done, and a second run changes nothing.
 */
export async function reconcile(runtime: Runtime): Promise<void> {
  const { notifications, clock } = runtime.services;
  const { store } = remindersOf(runtime);
  const { status, items: reminders, unreadableIds } = storedRemindersOf(runtime).store.getState();
  // Storage that cannot be read is not an empty list.
  if (status !== 'ready') return;

  const { zone } = runtime.present.getState();
  const morning = morningOf(runtime);
  const dayContext = dayContextOf(runtime);
  const [permission, pending] = await Promise.all([
    notifications.permission(),
    notifications.pending(),
    nameChannels(runtime),
    morning.loaded,
    dayContext.loaded,
    reviewExpectedDates(runtime),
    notifications.dismissOldMornings?.().catch(() => undefined),
  ]);

  const now = clock.now();
  const isLeftAlone = ({ id, at }: Notice) =>
    at > now
      ? id === TEST_NOTICE_ID || unreadableIds.some((owner) => id.startsWith(notificationIdOf(owner)))
      : at > now - LATEST_DELIVERY_MS &&
        reminders.some(({ notificationId }) => id.startsWith(notificationId));
  const managed = pending.filter((notice) => !isLeftAlone(notice));
  const room = notifications.limit - (pending.length - managed.length);

  const { enabled, time } = morning.store.getState();
  const present = { ...dayContext.store.getState(), now, zone };
  const granted = permission === 'granted';
  const { rings, mornings } = granted
    ? chooseNotifications(datable(reminders, present), enabled ? time : undefined, room, present)
    : { rings: [], mornings: [] };
  const f = formatterOf(runtime);
  const done = await makePending(notifications, managed, [
    ...rings.map((ring) => ringNotice(ring, dayContext.store.getState(), f)),
    ...mornings
      .slice(0, notifications.mostMornings)
      .map((next) => morningNotice(next, dayContext.store.getState(), f)),
  ]);

  const last = rings[room - 1]?.at;
  store.setState({
    permission,
    unscheduled: !done,
    setUntil: last !== undefined && last < now + YEAR_MS ? last : undefined,
    noRoomForMornings: enabled && last !== undefined,
  });
}
