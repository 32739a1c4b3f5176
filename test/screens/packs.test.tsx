import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { publicKeyOf, signPack } from '@/almanac/signing/sign';
import { version as BUNDLED } from '@/assets/pack.json';
import { createPackTrust } from '@/device/pack-trust';
import { loadAlmanac } from '@/lib/packs/load-almanac';
import { STORED_PACK, toStoredPack } from '@/lib/packs/stored-pack';
import { createPackTrustStandIn, TEST_PACK_KEY } from '../stand-ins/pack-trust';
import { nextPack, TEST_KEY } from '../stand-ins/packs';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

const NEXT = nextPack();
const DEV_KEY = createPrivateKey(readFileSync('dev/signing-key.pem'));

function offering(pack, options = {}) {
  const services = createStandIns(options);
  Object.assign(services.api, { state: 'online', pack });
  services.network.setOnline(true);
  return services;
}

const expectVersion = (version: number) =>
  expect(screen.getByText(`Data pack version ${version}`)).toBeTruthy();
const checks = ({ api }) => api.calls.filter((call) => call.startsWith('pack')).length;
const sample = (name: string) => readFileSync(`test/fixtures/stored/${name}`, 'utf8');

test('a double tap installs a newer pack once, and it is there after a restart', async () => {
  const services = await openApp('/settings', offering(NEXT));
  expectVersion(BUNDLED);
  fireEvent.press(screen.getByRole('button', { name: 'Check for updates' }));
  await press('Check for updates');
  expect(screen.getByText(`Updated to version ${NEXT.version}.`)).toBeTruthy();
  expect(checks(services)).toBe(1);
  expect(JSON.parse(services.storage.items.get('settings')).dataPackVersion).toBe(`${NEXT.version}`);

  screen.unmount();
  services.api.pack = null;
  await openApp('/settings', services);
  expectVersion(NEXT.version);
  await press('Check for updates');
  expect(screen.getByText('Your calendar data is up to date.')).toBeTruthy();
  expect(services.api.calls).toContain(`pack after ${NEXT.version}`);
});

test.each([0, 2000])('a tab that was hidden during an update shows it %i ms later', async (wait) => {
  const renamed = nextPack(({ festivals }) => {
    festivals.list.find(({ id }) => id === 'maghe-sankranti').name.en = 'Maghi Parba';
  });
  await openApp('/', offering(renamed));
  await press('Settings', 'tab');
  fireEvent.press(screen.getByRole('button', { name: 'Check for updates' }));
  await settle(100);
  expectVersion(renamed.version);
  await settle(wait);
  fireEvent.press(screen.getByRole('tab', { name: 'Home' }));
  await settle(0);
  expect(screen.getByTestId('coming-up')).toHaveTextContent(/Maghi Parba/);
});

test('any key on the list will do', async () => {
  const { privateKey } = generateKeyPairSync('ed25519');
  const { keys } = createPackTrust(`${TEST_PACK_KEY}, ${publicKeyOf(privateKey).toUpperCase()}`);
  await openApp(
    '/settings',
    offering(nextPack(undefined, privateKey), { packTrust: createPackTrustStandIn(keys) }),
  );
  await press('Check for updates');
  expectVersion(NEXT.version);
});

test('each refusal has its own message, and leaves the current pack', async () => {
  const { api, files, network } = await openApp('/settings', offering(null));
  async function expectRefusal(message: string) {
    await press('Check for updates');
    expect(screen.getByText(new RegExp(`${message}.* Your calendar data is unchanged.$`))).toBeTruthy();
    expectVersion(BUNDLED);
    expect(files.items.size).toBe(0);
  }

  for (const [pack, message] of [
    [{ ...NEXT, pack: `${NEXT.pack} ` }, 'signature does not match'],
    [nextPack(undefined, DEV_KEY), 'key that this app does not know'],
    [{ ...NEXT, version: NEXT.version + 1 }, 'signature does not match'],
    [nextPack((pack) => pack.version--), 'no newer than yours'],
    [{ ...NEXT, signature: 'f'.repeat(128) }, 'signature does not match'],
    [nextPack((pack) => delete pack.holidays), 'wrongly put together'],
    [nextPack((pack) => pack.format++), 'needs a newer version of the app'],
    [signPack('{', NEXT.version, TEST_KEY), 'wrongly put together'],
    [
      nextPack((pack) => Object.assign(pack, JSON.parse(sample('pack-v1.json')), { version: pack.version })),
      'leaves out years',
    ],
    [signPack(NEXT.pack, NEXT.version + 1, TEST_KEY), 'wrongly put together'],
  ]) {
    api.pack = pack;
    await expectRefusal(message);
  }

  api.pack = NEXT;
  files.failing.writes = true;
  await expectRefusal('could not be saved');
  for (const [state, message] of [
    ['cut-off', 'cut off'],
    ['too-large', 'larger than the app allows'],
    ['unreachable', 'server could not be reached'],
  ]) {
    api.state = state;
    await expectRefusal(message);
  }
  act(() => network.setOnline(false));
  await expectRefusal('device is offline');
});

/** Returns to the app at a time in January 2027, and counts the checks so far. */
async function checksBy(services, time: string) {
  services.clock.set(`2027-01-${time}+05:45`);
  act(() => services.clock.resume());
  await settle(6000);
  return checks(services);
}

test('asks quietly on opening once the last answer, as in the stored sample, is over six hours old', async () => {
  const services = offering(NEXT);
  services.storage.items.set('pack-checks', sample('pack-checks-v1.json'));
  await openApp('/settings', services);

  expect(await checksBy(services, '01T14:59')).toBe(0);
  services.api.state = 'refused';
  expect(await checksBy(services, '01T15:01')).toBe(1);
  services.api.state = 'online';
  expect(await checksBy(services, '01T15:02')).toBe(2);
  expectVersion(NEXT.version);
  expect(screen.queryByText(/Updated to|unchanged/)).toBeNull();
  expect(await checksBy(services, '01T21:01')).toBe(2);
  expect(await checksBy(services, '01T21:03')).toBe(3);
});

test('a refused pack is no answer, so the corrected one comes at a later opening', async () => {
  const services = await openApp('/settings', offering(nextPack(undefined, DEV_KEY)));
  expect(await checksBy(services, '07T21:00')).toBe(1);
  expect(await checksBy(services, '07T21:01')).toBe(1);
  expect(await checksBy(services, '07T21:11')).toBe(2);

  services.api.pack = NEXT;
  screen.unmount();
  await openApp('/settings', services);
  await settle(6000);
  expectVersion(NEXT.version);
});

test('a check ends when the connection drops, and is finished when it returns', async () => {
  const { api, network } = await openApp('/settings', offering(NEXT));
  api.state = 'waiting';
  await press('Check for updates');
  act(() => network.setOnline(false));
  await settle();
  expect(screen.getByRole('alert')).toHaveTextContent(/This device is offline/);

  api.state = 'online';
  act(() => network.setOnline(true));
  await settle();
  expect(screen.getByText(`Updated to version ${NEXT.version}.`)).toBeTruthy();
});

test('a pack that is damaged after it was installed is fetched again at the next opening', async () => {
  const services = await openApp('/settings', offering(NEXT));
  await press('Check for updates');
  screen.unmount();
  services.files.items.set(STORED_PACK, '');
  await openApp('/settings', services);
  expectVersion(BUNDLED);
  await settle(6000);
  expectVersion(NEXT.version);
});

test('an update goes on when Settings is left in mid-request', async () => {
  const services = await openApp('/settings', offering(NEXT));
  services.api.state = 'waiting';
  await press('Check for updates');
  await press('Home', 'tab');
  services.api.release();
  await press('Settings', 'tab');
  expectVersion(NEXT.version);
});

describe('at start-up', () => {
  function load(stored: string, { failing = false } = {}) {
    const services = createStandIns();
    services.files.items.set(STORED_PACK, stored);
    services.files.failing.reads = failing;
    return loadAlmanac(services);
  }
  const whole = toStoredPack(NEXT);

  test('the stored sample opens whole', async () => {
    const { version, calendar, entry } = await load(sample('downloaded-v1.pack'));
    expect(version).toBe(1_000_000);
    expect([1970, 2130].map((year) => calendar.hasYear(year))).toEqual([true, true]);
    for (let day = calendar.year(2082).firstDay; day <= calendar.year(2083).lastDay; day++)
      expect(entry(day).tithi).toBeTruthy();
    expect(entry(calendar.dayOfIso('2083-01-01'))).toMatchObject({ adDate: '2026-04-14', isHoliday: true });
  });

  test.each([
    ['empty', ''],
    ['cut short', whole.slice(0, -1000)],
    ['changed in one digit', whole.replace('"adStart":"1913-04-13"', '"adStart":"1913-04-14"')],
    [
      'no newer',
      toStoredPack(nextPack((pack) => Object.assign(pack, { version: BUNDLED, adStart: '1913-04-14' }))),
    ],
    ['signed by a dropped key', toStoredPack(nextPack(undefined, DEV_KEY))],
    ['unreadable', whole],
  ])('a stored pack that is %s gives way to the bundled one', async (name, stored) => {
    const { version, calendar } = await load(stored, { failing: name === 'unreadable' });
    expect([version, calendar.month(2083, 1).adStart]).toEqual([BUNDLED, '2026-04-14']);
  });
});
