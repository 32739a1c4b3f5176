import { Linking, Platform } from 'react-native';

import { createPhoneNotifications } from './phone-notifications';

// The library's own JavaScript runs here; only the native modules under it are replaced.
const { mock: loaded } = jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule');
// As it loads, it takes Jest for Expo Go and warns about push, which we do not use.
jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
const library = jest.requireActual('expo-notifications');

const native = (name, methods) =>
  Object.assign(loaded.results[loaded.calls.findIndex(([asked]) => asked === name)].value, methods);

const notice = {
  id: 'reminder.a.1',
  at: Date.now() + 3_600_000,
  title: 'श्राद्ध',
  body: 'Tomorrow',
  path: '/day/2083-10-10',
  channel: 'reminders',
};
const data = { at: notice.at, path: notice.path, channel: notice.channel };

/** A request as each platform's serializer hands it back. */
const requestOn = (os) => ({
  identifier: notice.id,
  content: {
    title: notice.title,
    body: notice.body,
    ...(os === 'ios' ? { data } : { dataString: JSON.stringify(data) }),
  },
  trigger: os === 'ios' ? { type: 'timeInterval', seconds: 3600 } : { type: 'date', value: notice.at },
});

function adapterOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createPhoneNotifications(Promise.resolve(library));
}

test.each([
  ['ios', 1],
  ['android', 2],
])('on %s, a notice is set for its date and reads back the same', async (os, timesSet) => {
  const { scheduleNotificationAsync } = native('ExpoNotificationScheduler', {
    scheduleNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [requestOn(os)],
  });
  const notifications = adapterOn(os);
  await notifications.schedule(notice);
  expect([await notifications.pending(), await notifications.pending()]).toEqual([[notice], [notice]]);
  expect(scheduleNotificationAsync.mock.calls).toEqual(
    Array(timesSet).fill([
      notice.id,
      { title: notice.title, body: notice.body, sound: true, data },
      { type: 'date', timestamp: notice.at, channelId: 'reminders-2' },
    ]),
  );
});

test.each([
  ['iOS before asking', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before asking', 'denied', false, true, 'undetermined'],
  ['Android with the app’s switch off', 'denied', true, true, 'denied'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['consent', 'granted', true, true, 'granted'],
])('reads the permission of %s', async (_, status, granted, canAskAgain, expected) => {
  native('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: async () => ({ status, granted, canAskAgain }),
  });
  expect(await adapterOn('android').permission()).toBe(expected);
});

test('cancelling everything also takes away what is on show', async () => {
  const scheduler = native('ExpoNotificationScheduler', { cancelAllScheduledNotificationsAsync: jest.fn() });
  const presenter = native('ExpoNotificationPresenter', { dismissAllNotificationsAsync: jest.fn() });
  await adapterOn('ios').cancelAll();
  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that started the app is reported once', async () => {
  let last = { notification: { request: requestOn('android') } };
  native('ExpoNotificationsEmitter', {
    getLastNotificationResponse: () => last,
    clearLastNotificationResponse: () => (last = null),
  });
  const notifications = adapterOn('android');
  const listener = jest.fn();
  notifications.onTap(listener);
  notifications.onTap(listener);
  await new Promise((resolve) => setTimeout(resolve));
  expect(listener.mock.calls).toEqual([[notice.path]]);
});

test('Android gets a loud channel for reminders and a quiet one for mornings', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  // Jest resolves the library as iOS does, where this call does nothing.
  const [setNotificationChannelAsync, deleteNotificationChannelAsync] = [jest.fn(), jest.fn()];
  const notifications = createPhoneNotifications(
    Promise.resolve({ ...library, setNotificationChannelAsync, deleteNotificationChannelAsync }),
  );
  await notifications.nameChannels({ reminders: 'सम्झना', morning: 'बिहान' });
  expect(setNotificationChannelAsync.mock.calls).toEqual([
    ['reminders-2', { name: 'सम्झना', importance: library.AndroidImportance.HIGH, enableVibrate: true }],
    ['morning', { name: 'बिहान', importance: library.AndroidImportance.LOW }],
  ]);
  expect(deleteNotificationChannelAsync).toHaveBeenCalledWith('reminders');
});

test.each([
  ['HIGH', 'default', 'loud'],
  ['HIGH', null, 'silent'],
  ['LOW', 'default', 'silent'],
  ['NONE', 'default', 'off'],
])('a channel of importance %s and sound %s is %s', async (level, sound, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const getNotificationChannelAsync = async () => ({ importance: library.AndroidImportance[level], sound });
  const notifications = createPhoneNotifications(
    Promise.resolve({ ...library, getNotificationChannelAsync }),
  );
  expect(await notifications.loudness()).toBe(expected);
});

test('old mornings are taken away, but not the latest or any reminder', async () => {
  const shown = (identifier, at, channel) => ({
    request: { identifier, content: { data: { at, channel } } },
  });
  const { dismissNotificationAsync } = native('ExpoNotificationPresenter', {
    getPresentedNotificationsAsync: async () => [
      shown('old', 1, 'morning'),
      shown('latest', 3, 'morning'),
      shown('shraddha', 2, 'reminders'),
    ],
    dismissNotificationAsync: jest.fn(),
  });
  await adapterOn('android').dismissOldMornings();
  expect(dismissNotificationAsync.mock.calls).toEqual([['old']]);
});

test('Android opens the channel’s own page, or else the app’s', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockRejectedValue(new Error('No such page'));
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await adapterOn('android').openSettings('channel');
  expect(sendIntent).toHaveBeenCalledWith(
    'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
    expect.arrayContaining([{ key: 'android.provider.extra.CHANNEL_ID', value: 'reminders-2' }]),
  );
  expect(openSettings).toHaveBeenCalledTimes(1);
});
