import type * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import { asInstant } from '@/core/dates/types';
import type { Notice, Notifications } from '@/lib/services/notifications';

import { openSettingsPage } from './settings-pages';

/** iOS keeps 64 waiting notifications. Android throws at 500 alarms, and sets each again at start-up. */
const LIMITS = { ios: 64, android: 200 };

/**
 * On Android no notification replaces another, and some phones show only 24 of an app's, then drop the rest.
 * Mornings that pile up while the app stays closed must leave room for reminders.
 */
const MOST_ANDROID_MORNINGS = 18;

/** A channel's settings freeze once it is made, so a change to them needs a new id. */
const CHANNEL_IDS = { reminders: 'reminders-2', morning: 'morning' };
const CHANNEL_WITHOUT_VIBRATION = 'reminders';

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
      trigger: { type: expo.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_IDS[channel] },
    });
  }

  return {
    reach: 'always',
    limit: android ? LIMITS.android : LIMITS.ios,
    mostMornings: android ? MOST_ANDROID_MORNINGS : undefined,
    schedule,
    openSettings: (page) => openSettingsPage(page, CHANNEL_IDS.reminders),

    async nameChannels(names) {
      if (!android) return;
      const expo = await library;
      const { HIGH, LOW } = expo.AndroidImportance;
      const setChannel = expo.setNotificationChannelAsync;
      await setChannel(CHANNEL_IDS.reminders, {
        name: names.reminders,
        importance: HIGH,
        enableVibrate: true,
      });
      await setChannel(CHANNEL_IDS.morning, { name: names.morning, importance: LOW });
      await expo.deleteNotificationChannelAsync(CHANNEL_WITHOUT_VIBRATION);
    },

    async loudness() {
      const expo = await library;
      if (!android) return (await expo.getPermissionsAsync()).ios?.allowsSound ? 'loud' : 'silent';
      const channel = await expo.getNotificationChannelAsync(CHANNEL_IDS.reminders);
      // Android 7 has no channels.
      if (!channel) return 'loud';
      if (channel.importance === expo.AndroidImportance.NONE) return 'off';
      return channel.sound && channel.importance >= expo.AndroidImportance.DEFAULT ? 'loud' : 'silent';
    },

    async dismissOldMornings() {
      const expo = await library;
      const mornings = (await expo.getPresentedNotificationsAsync())
        .map(({ request }) => toNotice(request))
        .filter(({ channel }) => channel === 'morning')
        .sort((a, b) => b.at - a.at);
      await Promise.all(mornings.slice(1).map(({ id }) => expo.dismissNotificationAsync(id)));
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
