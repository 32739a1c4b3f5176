import { fireEvent, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';
import { sampleText } from '../support/stored-samples';

const at = (now: string, timeZone = 'Asia/Kathmandu') => createStandIns({ now, timeZone });

test('Home offers a chapter only in the month, and reads no count before it', async () => {
  const services = at('2027-01-21T23:59+05:45');
  const getItem = jest.spyOn(services.storage, 'getItem');
  await openApp('/', services);
  expect(screen.queryByText(/Swasthani today/)).toBeNull();
  expect(getItem).not.toHaveBeenCalledWith('swasthani');

  services.clock.set('2027-01-22T00:01+05:45');
  await settle(120_000);
  await press(/Swasthani today: chapter 1/);
  expect(screen).toHavePathname('/karmakanda/swasthani/1');
  expect(screen.getByText(/यं ब्रह्मा/)).toBeTruthy();
  expect(screen.getByText(/A retelling, in the Brihat edition/)).toBeTruthy();
});

test('on the last evening the count moves Home on to the last chapter', async () => {
  const services = await openApp('/', at('2027-02-20T19:00-05:00', 'America/New_York'));
  await press(/chapters 30 and 31/);
  await press('Go to the story');
  expect(screen.getByText(/I lay awake all last night/)).toBeTruthy();
  await press('नेपाली', 'radio');
  expect(screen.getByText(/हिजो रातभरि निद्रा परेन/)).toBeTruthy();
  await press('Contents');
  await press('Closing verses');
  await press('We have read this chapter', 'checkbox');

  screen.unmount();
  await openApp('/', services);
  expect(screen.getByRole('button', { name: /chapters 30 and 31/ })).toHaveTextContent(
    /Pavitra and Sumedha1 of 31 read/,
  );
});

test('the stored count opens, and only this year’s is shown', async () => {
  const services = createStandIns();
  await services.storage.setItem('swasthani', sampleText('swasthani-v1'));
  await openApp('/karmakanda/swasthani/32', services);
  await press('All chapters');
  expect(screen.getByText('2 of 31 read')).toBeTruthy();
  await press('Read chapter 3');
  expect(screen.getByText(/दक्ष प्रजापति र उनकी पत्नी/)).toBeTruthy();
});

test('the shopping list keeps what is at hand apart, and cleared ticks come back', async () => {
  const { sharing } = await openApp('/karmakanda/mahamrityunjaya');
  await press('A rudraksha rosary', 'checkbox');
  await press('Share shopping list');
  expect(sharing.shareText).toHaveBeenCalledWith(
    'Mahamrityunjaya: shopping list\n☐ Clean water, a small cup and a spoon\n\nAlready have:\n✓ A rudraksha rosary',
  );
  await press('Clear all ticks');
  expect(screen.getByText('0 of 2 ready')).toBeTruthy();
  const layout = { height: 130 };
  fireEvent(screen.getByRole('button', { name: 'Contents' }), 'layout', { nativeEvent: { layout } });
  await settle();
  expect(screen.getByTestId('toasts')).toHaveStyle({ bottom: layout.height + 8 });
  await press('Undo');
  expect(screen.getByRole('checkbox', { name: 'A rudraksha rosary', checked: true })).toBeTruthy();
});

test('the sankalpa says why it differs from the calendar, and only then', async () => {
  const { clock } = await openApp('/karmakanda/sankalpa', at('2026-10-21T08:00+05:45'));
  expect(screen.queryByText(/ended at|begins at|Until sunrise/)).toBeNull();
  clock.set('2026-10-21T18:00+05:45');
  await settle(60_000);
  expect(screen.getByText('एकादश्यां')).toBeTruthy();
  expect(screen.getByText(/^Dashami ended at \d+:\d\d [ap]m\.$/)).toBeTruthy();
  clock.set('2026-10-22T02:00+05:45');
  await settle(60_000);
  expect(screen.getByText('Until sunrise it still counts as Wednesday.')).toBeTruthy();
});

test('the annual shraddha names one person', async () => {
  await openApp('/karmakanda/shraddha');
  expect(screen.getByText(/^अमुकगोत्रस्य अस्मत्पितुः .*सांवत्सरिकैकोद्दिष्टश्राद्धं$/)).toBeTruthy();
  await press('Mother', 'radio');
  expect(screen.getByText(/^अमुकगोत्रायाः अस्मन्मातुः/)).toBeTruthy();
});

test('the list of chapters keeps the tabs, which only a chapter hides', async () => {
  await openApp('/karmakanda/swasthani');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeTruthy();
  await press(/Read chapter 1/);
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
});
