import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { ServicesContext } from '@/lib/services/services';
import { createStandIns } from '../stand-ins/services';

/** Lets promises and animations finish. Timers are Jest's fake ones. */
export const settle = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the real routes at `url`. Unmount and open again with the same services to restart the app. */
export async function openApp(url = '/', services = createStandIns()) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl: url, wrapper });
  // The runtime starts, the code of the screen loads, and then the screen loads what it needs.
  await settle(0);
  await settle(0);
  await settle();
  return services;
}

/** Long lists draw the rest of their rows at the first scroll. */
export async function scrollDown() {
  const size = { width: 0, height: 0 };
  const nativeEvent = { contentOffset: { x: 0, y: 10 }, contentSize: size, layoutMeasurement: size };
  for (const list of screen.UNSAFE_getAllByType(ScrollView)) fireEvent.scroll(list, { nativeEvent });
  await settle();
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
