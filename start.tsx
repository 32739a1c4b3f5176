import './global.css';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext, type Services } from '@/lib/services/services';
import { Routes } from './routes';

export function startApp(services: Services) {
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Routes />
      </ServicesContext>
    );
  });
}
