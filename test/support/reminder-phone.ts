import { act } from 'expo-router/testing-library';

import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { settle } from './open-app';
import { storeReminders } from './reminders';

/** A phone that allows notifications and already holds these reminders. */
export function phoneWith(...reminders) {
  const phone = createStandIns({ notifications: createNotificationsStandIn({ permission: 'granted' }) });
  storeReminders(phone.storage, ...reminders);
  return phone;
}

/** The BS days that the waiting notifications open. */
export const ringDays = ({ notifications }) =>
  notifications.scheduled().map(({ path }) => path.slice('/day/'.length));

export async function resumeAt({ clock }, time) {
  clock.set(time);
  act(() => clock.resume());
  await settle();
}
