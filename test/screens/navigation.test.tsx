import { readdirSync } from 'node:fs';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';
import { openApp, press, settle } from '../support/open-app';

/** A route with a parameter that is not listed here opens with a bad one, which must be no dead end either. */
const EXAMPLES = {
  '/day/[date]': '/day/2083-07-04',
  '/karmakanda/[id]': '/karmakanda/sankalpa',
  '/reminder/[id]': '/reminder/new',
  '/+not-found': '/nowhere',
};

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .map((route) => EXAMPLES[route] ?? route.replace(/\[.+?\]/g, 'unknown'));

// As on Android, the newest listener is asked first, and the app closes if none takes the press.
let listeners = [];
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((each) => each !== listener)) };
  });
});

async function systemBack() {
  let taken;
  act(() => void (taken = listeners.some((listener) => listener())));
  await settle();
  return taken ? screen.getPathname() : 'closed';
}

async function expectTabsToWork() {
  await press('Calendar', 'tab');
  expect(screen).toHavePathname('/calendar');
  await press('Settings', 'tab');
  expect(screen).toHavePathname('/settings');
}

test.each(ROUTES)('opened at %s, the tabs work and Back closes the app only from Home', async (route) => {
  await openApp(route);
  expect(screen).toHavePathname(route);
  while (!screen.queryByRole('tab', { name: 'Calendar' })) expect(await systemBack()).not.toBe('closed');
  await expectTabsToWork();
  for (const step of ['/', 'closed']) expect(await systemBack()).toBe(step);
});

test.each(ROUTES.filter((route) => route !== '/'))('opened at %s, Back stays in the app', async (route) => {
  await openApp(route);
  expect(['closed', route]).not.toContain(await systemBack());
});

test('Back from a linked screen climbs to Home', async () => {
  await openApp('/karmakanda/sankalpa');
  for (const step of ['/karmakanda', '/tools', '/', 'closed']) expect(await systemBack()).toBe(step);
});

test('the tabs work from a screen that a linked one opened', async () => {
  await openApp('/day/2083-07-04');
  await press('Convert');
  await expectTabsToWork();
});

test('the tabs work after a link to one arrives over a tool', async () => {
  await openApp('/tools');
  await press('Converter');
  act(() => router.navigate('/reminders'));
  await settle();
  await expectTabsToWork();
});
