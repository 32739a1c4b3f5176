import { act, screen } from 'expo-router/testing-library';
import savedAhead from '../fixtures/stored/cache-rashifal-ahead-v2.json';
import saved from '../fixtures/stored/cache-rashifal-v1.json';
import savedV2 from '../fixtures/stored/cache-rashifal-v2.json';
import { rashifalTexts } from '../stand-ins/replies';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

const CONNECT_ONCE = 'Connect once to download horoscopes.';
const DAILY_SLOT = 'cache.rashifal.daily';

function phone(state, options = {}) {
  const services = createStandIns({ now: '2027-01-07T09:00+05:45', ...options });
  services.api.state = state;
  services.network.setOnline(state !== 'unreachable');
  return services;
}

async function resumeAt(services, moment) {
  services.clock.set(moment);
  act(() => services.clock.resume());
  await settle();
}

test('never online, it asks to connect once, and fills itself when the connection comes', async () => {
  const services = await openApp('/rashifal', phone('unreachable'));
  expect(screen.getByText(CONNECT_ONCE)).toBeTruthy();
  services.api.state = 'online';
  act(() => services.network.setOnline(true));
  await settle();
  expect(screen.getByText('The daily reading of sign 1 for 2083-09-23.')).toBeTruthy();
});

test('one visit online keeps every sign and period for later', async () => {
  const services = await openApp('/rashifal', phone('online'));
  screen.unmount();
  services.api.state = 'unreachable';
  await openApp('/rashifal', services);
  await press('Tula', 'radio');
  await press('Monthly', 'tab');
  expect(screen.getByText('The monthly reading of sign 7 for 2083-09.')).toBeTruthy();
  await press('Yearly', 'tab');
  await press('Share');
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Rashifal · Tula · Year 2083 BS\n\nThe yearly reading of sign 7 for 2083.',
  );
  expect(services.api.calls.filter((call) => call.startsWith('rashifal'))).toHaveLength(3);
});

test('having been online on any screen is enough, and an ordinary day costs one request', async () => {
  const services = await openApp('/settings', phone('online'));
  await settle(3000);
  await settle();
  await resumeAt(services, '2027-01-08T09:00+05:45');
  await resumeAt(services, '2027-01-09T09:00+05:45');
  expect(services.api.calls.filter((call) => call.startsWith('rashifal'))).toEqual([
    'rashifal daily 2083-09-23',
    'rashifal monthly 2083-09',
    'rashifal yearly 2083',
    'rashifal daily 2083-09-24',
    // Magh has come within the week.
    'rashifal monthly 2083-09',
    'rashifal daily 2083-09-25',
  ]);

  screen.unmount();
  services.api.state = 'unreachable';
  services.clock.set('2027-01-15T09:00+05:45');
  await openApp('/rashifal', services);
  expect(screen.getByText('The daily reading of sign 1 for 2083-10-01.')).toBeTruthy();
  await press('Monthly', 'tab');
  expect(screen.getByText('The monthly reading of sign 1 for 2083-10.')).toBeTruthy();
});

test('a saved day ahead gives its verdict to Rashifal, Tools and Home', async () => {
  const services = phone('unreachable', { now: '2027-01-05T09:00+05:45' });
  await services.storage.setItem(DAILY_SLOT, JSON.stringify(savedAhead));
  const { lines, colour, number, astrology } = savedAhead.state.data.value[23].outline;
  await openApp('/rashifal?sign=12', services);
  const parts = [...Object.values(lines), astrology].map(({ en }) => en);
  for (const text of [
    '21 Poush 2083',
    'A mixed day',
    '3 of 5',
    `Lucky colour: ${colour.en}`,
    `Number: ${number}`,
    ...parts,
  ]) {
    expect(screen.getByText(text)).toBeTruthy();
  }
  await press(/^Show this rashi on Home/, 'switch');
  await press('Back');
  expect(screen.getByText('Mixed for Mina')).toBeTruthy();
  await press('Home', 'tab');
  expect(screen.getByRole('button', { name: /Mina · Today’s rashifal/ })).toHaveTextContent(/A mixed day/);
});

test('readings still show when storage fails', async () => {
  const services = phone('online');
  Object.assign(services.storage.failing, { reads: true, writes: true });
  await openApp('/rashifal', services);
  expect(screen.getByText('The daily reading of sign 1 for 2083-09-23.')).toBeTruthy();
});

test('leaving in mid-request cancels it, and coming back asks afresh', async () => {
  const services = await openApp('/rashifal', phone('waiting'));
  await press('Back');
  services.api.release();
  await settle();
  expect(services.storage.items.has(DAILY_SLOT)).toBe(false);
  services.api.state = 'online';
  await press('Rashifal');
  expect(screen.getByText('The daily reading of sign 1 for 2083-09-23.')).toBeTruthy();
});

test('Home shows the chosen sign, and refreshes it once a day', async () => {
  const services = await openApp('/', phone('online'));
  const calls = () => services.api.calls.filter((call) => call.startsWith('rashifal daily'));
  await press(/Choose your rashi/);
  await press(/Simha/, 'radio');
  expect(screen.getByText('The daily reading of sign 5 for 2083-09-23.')).toBeTruthy();

  await resumeAt(services, '2027-01-07T23:50+05:45');
  await resumeAt(services, '2027-01-08T00:10+05:45');
  expect(calls()).toEqual(['rashifal daily 2083-09-23', 'rashifal daily 2083-09-24']);
  await press(/Simha · Today’s rashifal/);
  expect(screen.getByRole('radio', { name: 'Simha', checked: true })).toBeTruthy();
  expect(screen.getByText('The daily reading of sign 5 for 2083-09-24.')).toBeTruthy();
});

test.each([
  [1, saved],
  [2, savedV2],
])('a saved copy of version %i opens whole, under its own date', async (_, copy) => {
  const services = phone('unreachable');
  await services.storage.setItem(DAILY_SLOT, JSON.stringify(copy));
  await openApp('/rashifal', services);
  await press('Mina', 'radio');
  expect(screen.getByText('The daily reading of sign 12 for 2083-09-20.')).toBeTruthy();
  expect(screen.getByText('An earlier reading: 20 Poush 2083')).toBeTruthy();
  expect(screen.getByText(/Last updated 20 Poush 2083, 7:30 am/)).toBeTruthy();
});

test("another period's readings are refused, and leave the saved ones", async () => {
  const services = phone('online');
  services.api.rashifal = async () => rashifalTexts('yearly', '2083');
  await services.storage.setItem(DAILY_SLOT, JSON.stringify(saved));
  await openApp('/rashifal', services);
  expect(screen.getByText(/The answer could not be read/)).toBeTruthy();
  expect(JSON.parse(await services.storage.getItem(DAILY_SLOT))).toEqual(saved);
});

test.each([
  ['cut short', saved.value.slice(0, 5)],
  ['for no real month', rashifalTexts('daily', '2083-13-01')],
  ['of nulls', saved.value.map(() => null)],
])('a saved copy %s counts as none', async (_, value) => {
  const services = phone('unreachable');
  await services.storage.setItem(DAILY_SLOT, JSON.stringify({ ...saved, value }));
  await openApp('/rashifal', services);
  expect(screen.getByText(CONNECT_ONCE)).toBeTruthy();
});

test('in Nepali, the text and its digits are Nepali', async () => {
  await openApp('/rashifal', phone('online', { language: 'ne' }));
  expect(screen.getByText('राशि १ को २०८३-०९-२३ को फल।')).toBeTruthy();
});
