import '@expo/metro-runtime';
import { keepForOffline } from './device/service-worker';
import { deviceServices } from './device/services';
import { startApp } from './start';

startApp(
  deviceServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL, packKeys: process.env.EXPO_PUBLIC_PACK_KEYS }),
);
keepForOffline();
