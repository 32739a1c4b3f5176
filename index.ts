import '@expo/metro-runtime';
import { createPhoneCalendar } from './device/phone-calendar';
import { keepForOffline } from './device/service-worker';
import { deviceServices } from './device/services';
import { startWidgets } from './device/widgets/widgets';
import { startApp } from './start';

const services = deviceServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  packKeys: process.env.EXPO_PUBLIC_PACK_KEYS,
});

// These two need native code that Expo Go lacks, so the dev entry leaves them out.
startApp({
  ...services,
  widgets: startWidgets(services),
  phoneCalendar: createPhoneCalendar(services.storage),
});
keepForOffline();
