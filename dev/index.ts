import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { deviceServices } from '../device/services';
import { startApp } from '../start';
import { DEV_PACK_KEY } from './pack-key';

// The backend runs on the computer that serves this bundle.
const host = Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];

startApp(
  deviceServices({
    apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
    packKeys: DEV_PACK_KEY,
  }),
);
