import { screen } from 'expo-router/testing-library';
import storedCity from '../fixtures/stored/city-v1.json';
import storedShortlist from '../fixtures/stored/muhurat-shortlist-v1.json';
import storedTown from '../fixtures/stored/muhurat-town-v1.json';
import { createStandIns } from '../stand-ins/services';
import { openApp, press } from '../support/open-app';

function phoneWith(stored, options = {}) {
  const services = createStandIns(options);
  for (const [key, value] of Object.entries(stored)) services.storage.items.set(key, JSON.stringify(value));
  return services;
}

const shared = ({ sharing }) => sharing.shareText.mock.calls[0][0];

test('a stored shortlist of version 1 opens whole, and clearing it can be undone', async () => {
  const services = await openApp('/muhurat', phoneWith({ 'muhurat-shortlist': storedShortlist }));
  await press('Shortlist (2)');
  await press('Clear');
  await press('Undo');
  await press('Shortlist (2)');
  await press('Share');
  expect(shared(services)).toMatch(/Bibaha, 12 Magh 2083[^]*Griha arambha, 13 Falgun 2083/);
});

test('a stored town of version 1 gives the list and its shared text that town’s times', async () => {
  const stored = { 'muhurat-shortlist': storedShortlist, 'muhurat-town': storedTown };
  const services = await openApp('/muhurat', phoneWith(stored));
  expect(screen.getByText('Dallas time')).toBeTruthy();
  expect(screen.getAllByTestId('muhurat-card')).not.toHaveLength(0);
  expect(screen.queryByText('10:52 – 11:39 am')).toBeNull();
  await press('Shortlist (2)');
  await press('Share');
  expect(shared(services)).toContain('the lagna of Dallas, and shown in Dallas time');
  expect(shared(services)).not.toContain('10:52');
});

test('a shortlisted day that the pack no longer lists is flagged, not dropped', async () => {
  await openApp('/muhurat', phoneWith({ 'muhurat-shortlist': { version: 1, ids: ['2083-10-10-bibaha'] } }));
  await press('Shortlist (1)');
  expect(screen.getByText('No longer listed as a muhurat')).toBeTruthy();
});

test('a star that cannot be saved says so', async () => {
  const services = await openApp('/muhurat');
  services.storage.failing.writes = true;
  await press('Shortlist: Bibaha, 12 Magh 2083', 'checkbox');
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
});

test('the list opens with a damaged shortlist and a clock outside the pack', async () => {
  await openApp('/muhurat', phoneWith({ 'muhurat-shortlist': { ids: [7] } }, { now: '2090-01-01T00:00Z' }));
  expect(screen.getByText('No muhurat listed for this selection.')).toBeTruthy();
});

test('last night’s wedding day stays in the list until its window has closed', async () => {
  await openApp('/muhurat', createStandIns({ now: '2027-01-19T02:00+05:45' }));
  expect(screen.getByText('Tue 3:44 – 6:43 am')).toBeTruthy();
  expect(screen.queryByText(/Passed/)).toBeNull();
});

test('a year whose dates are all behind us says so', async () => {
  await openApp('/muhurat?year=2083', createStandIns({ now: '2027-04-01T12:00+05:45' }));
  expect(screen.getByText('All of these dates have passed.')).toBeTruthy();
});

test('a shared day says when its date is not settled', async () => {
  const services = await openApp('/day/2085-08-07');
  await press('Share this day');
  expect(shared(services)).toMatch(
    /Chhath[^]*patro is not published yet[^]*may move by a day[^]*yet to rule/,
  );
});

test('a stored city of version 1 opens whole, and its day is shared in Nepali', async () => {
  const services = await openApp('/day/2083-09-23', phoneWith({ city: storedCity }, { language: 'ne' }));
  await press('यो दिन सेयर गर्नुहोस्');
  expect(shared(services)).toContain('डालस (डालसको समय)\nसूर्योदय: बिहान ७:३२');
  expect(shared(services)).toContain('नेपाल संवत् ११४७, थिंलागा आमाइ');
  expect(shared(services)).not.toMatch(/[a-z0-9]/i);
});

test('a city whose zone the runtime rejects shows on the clock in use, and says so', async () => {
  const city = { version: 1, city: { ...storedCity.city, zone: 'Mars/Olympus' } };
  const services = await openApp('/day/2083-09-23', phoneWith({ city }));
  await press('Share this day');
  expect(shared(services)).toContain('Dallas (Nepal time)\nSunrise: 7:17 pm');
});

test('a damaged city leaves Kathmandu’s times', async () => {
  await openApp(
    '/day/2083-09-23',
    phoneWith({ city: { version: 1, city: { ...storedCity.city, latitude: 'x' } } }),
  );
  expect(screen.getByTestId('timeline')).toHaveTextContent(/^Sunrise6:57 am/);
  expect(screen.queryByText('Dallas')).toBeNull();
});

test('once the year’s weddings are over, Muhurat opens on the next year’s', async () => {
  await openApp('/muhurat', createStandIns({ now: '2027-03-20T10:00+05:45' }));
  expect(screen.getByText('2084')).toBeTruthy();
  await press('Bratabandha', 'radio');
  expect(screen.getByText('2083')).toBeTruthy();
});
