import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { ServicesContext, type Services } from '@/lib/services/services';
import { Routes } from './routes';

function register(services: Services) {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Routes />
      </ServicesContext>
    );
  });
}

export function startApp(services: Services) {
  // React Native Web tries style rules that a browser may refuse. While the bundle's top level is still
  // running, the stack trace of that refusal makes Chrome parse the whole bundle a second time.
  if (Platform.OS === 'web') queueMicrotask(() => register(services));
  else register(services);
}
