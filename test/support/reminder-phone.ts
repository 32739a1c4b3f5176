import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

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

export const savedKeys = ({ storage }) =>
  [...storage.items.keys()].filter((key) => key.startsWith('reminder.'));

export async function swipe(id, distance) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [{ translationX: 0 }, { translationX: -distance }]),
  );
  await settle();
}
