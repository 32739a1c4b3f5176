import { act, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

function openOnline(url: string, state = 'online') {
  const services = createStandIns();
  services.api.state = state;
  services.network.setOnline(true);
  return openApp(url, services);
}

async function setConnected({ api, network }, connected: boolean) {
  api.state = connected ? 'online' : 'unreachable';
  act(() => network.setOnline(connected));
  await settle();
}

test.each(['open', 'closed'])('Forex drops "Offline" after reconnecting while it is %s', async (state) => {
  const services = await openOnline('/tools');
  await press('Forex');
  await setConnected(services, false);
  await press('Refresh the rates');
  expect(screen.getByText('Last updated 23 Poush 2083, 10:00 am · Offline')).toBeTruthy();

  services.clock.set('2027-01-07T10:02+05:45');
  if (state === 'closed') await press('Back');
  await setConnected(services, true);
  if (state === 'closed') await press('Forex');
  await settle();
  expect(screen.getByText('Last updated 23 Poush 2083, 10:02 am')).toBeTruthy();
  await setConnected(services, true);
  expect(services.api.calls.filter((call) => call === 'forex')).toHaveLength(3);
});

test.each([
  ['/forex', 'Rates unavailable offline.'],
  ['/rashifal', 'Connect once to download horoscopes.'],
])('%s stops waiting when the connection drops, and owns up to a server fault', async (url, sentence) => {
  const services = await openOnline(url, 'waiting');
  await setConnected(services, false);
  expect(screen.getByText(sentence)).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();

  services.api.state = 'refused';
  act(() => services.network.setOnline(true));
  await settle();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'The server cannot provide this just now. Your connection is working.',
  );
});

test('Home names a server fault, and asks only an offline device to connect', async () => {
  const services = await openOnline('/', 'refused');
  await press(/Choose your rashi/);
  await press(/Simha/, 'radio');
  await settle();
  expect(screen.getByText('The server cannot provide this just now.')).toBeTruthy();

  await setConnected(services, false);
  act(() => services.clock.resume());
  await settle();
  expect(screen.getByText('Connect once to download horoscopes.')).toBeTruthy();
});

test('a palm upload ends when the connection drops, and Retry sends it again', async () => {
  const services = await openOnline('/palm', 'waiting');
  await press('Agree and continue');
  await press('Camera');
  await setConnected(services, false);
  expect(screen.getByText('Palm reading needs internet.')).toBeTruthy();
  await setConnected(services, true);
  await press('Retry');
  expect(screen.getByText('The thumb opens wide.')).toBeTruthy();
});
