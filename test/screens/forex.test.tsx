import { readFileSync } from 'node:fs';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import savedCopy from '../fixtures/stored/cache-forex-v2.json';
import { RATES } from '../stand-ins/replies';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, scrollDown, settle } from '../support/open-app';
import { sampleText } from '../support/stored-samples';

const USD_ROW = 'USD, US dollar, Unit 1, Buy 151.44, Sell 152.04';
const NEWER = { publishedOn: '2027-01-07', rates: [{ currency: 'XAU', unit: 1, buy: 150, sell: 150.6 }] };

function online(options = {}) {
  const services = createStandIns(options);
  services.api.state = 'online';
  services.network.setOnline(true);
  return services;
}

async function restart(services, now?: string) {
  screen.unmount();
  if (now) services.clock.set(now);
  await openApp('/forex', services);
}

const forexCalls = ({ api }) => api.calls.filter((call) => call === 'forex').length;
const listed = () =>
  screen.getAllByLabelText(/^[A-Z]{3}, /).map((row) => row.props.accessibilityLabel.slice(0, 3));

test('never online, it says so, and fills in by itself on reconnecting', async () => {
  const services = await openApp('/forex');
  expect(screen.getByText('Rates unavailable offline.')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();

  services.api.state = 'online';
  act(() => services.network.setOnline(true));
  await settle();
  expect(screen.getByLabelText(USD_ROW)).toBeTruthy();
  expect(screen.getByText('Rates for 18 Chaitra 2082')).toBeTruthy();
  expect(screen.getByText('These rates are 281 days old.')).toBeTruthy();
});

test('asks again only after six hours, or when the clock has gone back', async () => {
  const services = await openApp('/forex', online());
  services.api.rates = NEWER;
  await restart(services, '2027-01-07T15:59:00+05:45');
  expect(forexCalls(services)).toBe(1);

  services.clock.set('2027-01-07T16:01:00+05:45');
  await settle(61_000);
  await settle();
  expect(screen.getByText('Last updated 23 Poush 2083, 4:01 pm')).toBeTruthy();
  expect(screen.getByText('NPR 150.00')).toBeTruthy();
  expect(screen.queryByText(/days old/)).toBeNull();

  await restart(services, '2027-01-06T10:00:00+05:45');
  expect(forexCalls(services)).toBe(3);
});

test.each([
  ['unreachable', 'The server could not be reached.'],
  ['timeout', 'The server took too long to answer.'],
  ['refused', 'The server cannot provide this just now.'],
])('a backend that is %s leaves the cached rates, and is named', async (state, cause) => {
  const services = await openApp('/forex', online());
  const cached = services.storage.items.get('cache.forex');
  services.api.state = state;
  await restart(services, '2028-01-07T10:00:00+05:45');
  expect(screen.getByText(cause)).toBeTruthy();
  expect(screen.getByLabelText(USD_ROW)).toBeTruthy();
  expect(screen.getByText('Last updated 23 Poush 2083, 10:00 am')).toBeTruthy();
  expect(services.storage.items.get('cache.forex')).toBe(cached);

  services.api.state = 'online';
  await press('Retry');
  expect(screen.queryByText(cause)).toBeNull();
});

test('the calculator takes sums as typed, in both directions, for the unit', async () => {
  await openApp('/forex', online());
  const type = (text: string) => fireEvent.changeText(screen.getByLabelText(/^Amount in/), text);

  type('१,५००.५०');
  expect(screen.getByText('USD 1,500.50 =')).toBeTruthy();
  expect(screen.getByText('NPR 2,27,235.72')).toBeTruthy();

  await press(/^JPY, /, 'radio');
  type('10000');
  expect(screen.getByText('NPR 9,490.00')).toBeTruthy();
  await press('Swap the currencies');
  expect(screen.getByText('JPY 10,493')).toBeTruthy();
  expect(screen.getByText('Selling rate: JPY 10 = NPR 9.53')).toBeTruthy();

  await press(/^Currency: /);
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('radio', { name: /Kuwaiti dinar/ }));
  expect(screen.getByText('KWD 20.189')).toBeTruthy();
  type('1.2.3');
  expect(screen.getByRole('alert')).toHaveTextContent(/out of place/);
  expect(screen.getByText('KWD —')).toBeTruthy();
});

test.each([
  ['USD', '1,5000', /out of place/],
  ['USD', '10,0000', /out of place/],
  ['JPY', '50.000', /has no decimals/],
])('the calculator refuses %s %s, which could be two sums', async (code, typed, cause) => {
  await openApp('/forex', online());
  await press(new RegExp(`^${code}, `), 'radio');
  fireEvent.changeText(screen.getByLabelText(/^Amount in/), typed);
  expect(screen.getByRole('alert')).toHaveTextContent(cause);
  expect(screen.getByText('NPR —')).toBeTruthy();
});

test("it starts on the currency of the user's country, until another is chosen", async () => {
  const services = await openApp('/forex', online({ timeZone: 'Australia/Sydney' }));
  expect(screen.getByLabelText('Amount in AUD')).toBeTruthy();
  await settle();
  expect(screen.getByText('There is only one day’s rate in this period.')).toBeTruthy();
  await press(/^USD, /, 'radio');
  await restart(services);
  expect(screen.getByLabelText('Amount in USD')).toBeTruthy();
});

test('one download serves the week, the month and the year, offline too', async () => {
  const services = online();
  services.api.earlierRates = Object.entries({
    '2025-06-01': 140,
    '2026-03-10': 152,
    '2026-03-30': 151.09,
  }).map(([publishedOn, buy]) => ({ publishedOn, rates: [{ ...RATES.rates[1], buy }] }));
  await openApp('/forex', services);
  await settle();
  services.api.state = 'unreachable';
  await restart(services, '2027-01-09T10:00:00+05:45');
  await settle();
  expect(screen.getByLabelText(`${USD_ROW}, Move +0.35`)).toBeTruthy();
  expect(screen.getByText('Moves are in the buying rate, since 16 Chaitra 2082.')).toBeTruthy();
  expect(screen.getByLabelText('From 152.00 to 151.44. Lowest 151.09, highest 152.00.')).toBeTruthy();
  await press('Week', 'radio');
  expect(screen.getByLabelText(/^From 151.09 to/)).toBeTruthy();
  await press('Year', 'radio');
  expect(screen.getByText('+11.44')).toBeTruthy();
});

test('the stored samples of moves and of a chart open whole', async () => {
  const services = createStandIns();
  services.storage.items.set('cache.forex', sampleText('cache-forex-with-previous-v2'));
  services.storage.items.set('cache.forex.USD', sampleText('cache-forex-history-v2'));
  await openApp('/forex', services);
  await settle();
  await scrollDown();
  expect(screen.getAllByLabelText(/, Move /)).toHaveLength(22);
  expect(screen.getByLabelText(/^From 151.44 to 148.67/)).toBeTruthy();
  await press(/^EUR, /, 'radio');
  await settle();
  expect(screen.getByText('This currency’s chart will show once you are online.')).toBeTruthy();
});

test('pins and the chosen currency outlast a restart', async () => {
  const services = await openApp('/forex', online({ language: 'ne' }));
  await press(/^अस्ट्रेलियाली डलर/, 'checkbox');
  await press(/^युरो/, 'checkbox');
  await press(/^युरो/, 'checkbox');
  await press(/^INR, /, 'radio');
  await restart(services);
  expect(listed().slice(0, 4)).toEqual(['AUD', 'INR', 'USD', 'EUR']);
  expect(screen.getByText('ने.रु. १६०.००')).toBeTruthy();
});

test.each([1, 2])('opens a copy of version %i whole, with a clock outside the pack', async (version) => {
  const services = createStandIns({ now: '2050-01-01T00:00:00Z' });
  const sample = (name: string) => readFileSync(`test/fixtures/stored/${name}`, 'utf8');
  services.storage.items.set('cache.forex', sample(`cache-forex-v${version}.json`));
  services.storage.items.set('forex', sample('forex-preferences-v1.json'));
  await openApp('/forex', services);
  await scrollDown();
  expect(listed()).toHaveLength(22);
  expect(listed().slice(0, 3)).toEqual(['AUD', 'QAR', 'INR']);
  expect(screen.getByText('NPR 41.55')).toBeTruthy();
  expect(screen.getByText('Last updated 18 Chaitra 2082, 9:00 am · Offline')).toBeTruthy();
});

test.each([
  '{"version":1,"fetchedAt":17',
  'null',
  JSON.stringify({ version: 1, fetchedAt: 1, value: { ...RATES, rates: [{ currency: 'USD' }] } }),
  JSON.stringify({ version: 1, fetchedAt: 1e300, value: RATES }),
  JSON.stringify({ ...savedCopy, state: { ...savedCopy.state, data: { fetchedAt: 1, value: {} } } }),
  JSON.stringify({ ...savedCopy, buster: '3' }),
])('a damaged or newer copy counts as none, and stays until it is replaced (%#)', async (text) => {
  const services = createStandIns();
  services.storage.items.set('cache.forex', text);
  await openApp('/forex', services);
  expect(screen.getByText('Rates unavailable offline.')).toBeTruthy();
  expect(services.storage.items.get('cache.forex')).toBe(text);
  services.api.state = 'online';
  await press('Retry');
  expect(JSON.parse(services.storage.items.get('cache.forex')).state.data.value).toEqual(RATES);
});

test('a copy that could not be read once opens the next time', async () => {
  const services = await openApp('/forex', online());
  services.api.state = 'unreachable';
  services.storage.failing.reads = true;
  await restart(services);
  services.storage.failing.reads = false;
  await press('Retry');
  expect(screen.getByLabelText(USD_ROW)).toBeTruthy();
});

test('"Delete all local data" leaves no rates, in storage or in memory', async () => {
  const services = await openApp('/forex', online());
  expect(services.storage.items.has('cache.forex')).toBe(true);
  services.api.state = 'unreachable';
  await press('Settings', 'tab');
  await press(/^Delete all local data/);
  await press('Delete everything');
  expect([...services.storage.items.keys()]).toEqual([]);

  await press('Tools', 'tab');
  await press('Forex');
  expect(screen.getByText('Rates unavailable offline.')).toBeTruthy();
});

test('rates still show when storage fails', async () => {
  const services = online();
  Object.assign(services.storage.failing, { reads: true, writes: true });
  await openApp('/forex', services);
  expect(screen.getByLabelText(USD_ROW)).toBeTruthy();
});

test('leaving in mid-request cancels it, and coming back asks afresh', async () => {
  const services = online();
  services.api.state = 'waiting';
  await openApp('/forex', services);
  expect(screen.getByRole('progressbar')).toBeTruthy();
  await press('Back');
  services.api.release();
  await settle();
  expect(services.storage.items.has('cache.forex')).toBe(false);

  services.api.state = 'online';
  await press('Forex');
  expect(screen.getByLabelText(USD_ROW)).toBeTruthy();
});
