import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import type { SettingsPage } from '@/lib/services/notifications';

const INTENTS = {
  notifications: 'APP_NOTIFICATION_SETTINGS',
  channel: 'CHANNEL_NOTIFICATION_SETTINGS',
  // The dialog that exempts one app needs a permission that Google Play restricts. This list needs none.
  battery: 'IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** Opens one of Android's pages. iOS, and an Android that lacks it, get the app's own page. */
export async function openSettingsPage(page: SettingsPage, channelId: string) {
  if (page === 'app' || Platform.OS !== 'android') return Linking.openSettings();
  const extras = [
    { key: 'android.provider.extra.APP_PACKAGE', value: Constants.expoConfig?.android?.package ?? '' },
    { key: 'android.provider.extra.CHANNEL_ID', value: channelId },
  ];
  return Linking.sendIntent(`android.settings.${INTENTS[page]}`, extras).catch(() => Linking.openSettings());
}
