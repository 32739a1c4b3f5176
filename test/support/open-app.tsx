import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { ServicesContext } from '@/lib/services/services';
import { createStandIns } from '../stand-ins/services';

/** Lets promises and animations finish. Timers are Jest's fake ones. */
export const settle = (ms = 400) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Opens the real routes at `url`. Unmount and open again with the same services to restart the app. */
export async function openApp(url = '/', services = createStandIns()) {
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  renderRouter('./app', { initialUrl: url, wrapper });
  await settle(0);
  await settle();
  return services;
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}
