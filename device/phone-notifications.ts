import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import { asInstant } from '@/core/dates/types';
import type { Notice, Notifications } from '@/lib/services/notifications';

/** iOS keeps 64 waiting notifications. Android throws at 500 alarms, and sets each again at start-up. */
const LIMITS = { ios: 64, android: 200 };

/** The time is read from `data`, because iOS turns a date trigger into a count of seconds. */
function toNotice({ identifier, content }: Expo.NotificationRequest): Notice {
  return {
    id: identifier,
    at: asInstant(Number(content.data?.at)),
    title: content.title ?? '',
    body: content.body ?? '',
    path: String(content.data?.path ?? '/'),
    channel: content.data?.channel === 'morning' ? 'morning' : 'reminders',
  };
}

export function createPhoneNotifications(loading: Promise<typeof Expo>): Notifications {
  const android = Platform.OS === 'android';
  let alarmsAreSet = !android;

  const library = loading.then((expo) => {
    // Without a handler, a notification that comes while the app is open is dropped.
    expo.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    return expo;
  });

  async function schedule({ id, at, title, body, path, channel }: Notice) {
    const expo = await library;
    await expo.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: channel === 'reminders', data: { at, path, channel } },
      trigger: { type: expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel },
    });
  }

  return {
    reach: 'always',
    limit: android ? LIMITS.android : LIMITS.ios,
    schedule,

    async nameChannels(names) {
      if (!android) return;
      const { setNotificationChannelAsync: setChannel, AndroidImportance } = await library;
      await setChannel('reminders', { name: names.reminders, importance: AndroidImportance.HIGH });
      await setChannel('morning', { name: names.morning, importance: AndroidImportance.LOW });
    },

    async permission() {
      const { status, granted, canAskAgain } = await (await library).getPermissionsAsync();
      if (status === 'granted') return 'granted';
      // Android 13 says "denied" before its first prompt, and `granted` while the app's switch is off.
      return canAskAgain && !granted ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const expo = await library;
      const { status } = await expo.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status === 'granted' ? 'granted' : 'denied';
    },

    async pending() {
      const notices = (await (await library).getAllScheduledNotificationsAsync()).map(toNotice);
      if (!alarmsAreSet) {
        // A force-stop, which battery savers also use, drops Android's alarms but leaves this list.
        await Promise.all(notices.filter(({ at }) => at > Date.now()).map(schedule));
        alarmsAreSet = true;
      }
      return notices;
    },

    cancel: async (id) => (await library).cancelScheduledNotificationAsync(id),

    async cancelAll() {
      const expo = await library;
      await expo.cancelAllScheduledNotificationsAsync();
      await expo.dismissAllNotificationsAsync();
    },

    onTap(listener) {
      let stopped = false;
      const subscription = library.then((expo) => {
        const report = (response: Expo.NotificationResponse | null) => {
          if (!response || stopped) return;
          expo.clearLastNotificationResponse();
          listener(toNotice(response.notification.request).path);
        };
        report(expo.getLastNotificationResponse());
        return expo.addNotificationResponseReceivedListener(report);
      });
      return () => {
        stopped = true;
        void subscription.then((listening) => listening.remove());
      };
    },
  };
}
