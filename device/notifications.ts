import { Platform } from 'react-native';

import type { Notifications } from '@/lib/services/notifications';

import { createBrowserNotifications } from './browser-notifications';
import { createPhoneNotifications } from './phone-notifications';

export function createNotifications(): Notifications {
  // expo-notifications cannot schedule in a browser, so the web build never loads it.
  return Platform.OS === 'web'
    ? createBrowserNotifications()
    : createPhoneNotifications(import('expo-notifications'));
}
