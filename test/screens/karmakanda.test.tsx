import { fireEvent, screen } from 'expo-router/testing-library';
import stored from '../fixtures/stored/karmakanda-v1.json';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, scrollDown, settle } from '../support/open-app';

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function withStored(text: string) {
  const services = createStandIns();
  await services.storage.setItem('karmakanda', text);
  return services;
}

test('a text is found as people type it, and stays a favourite', async () => {
  const services = await openApp('/karmakanda');
  expect(screen.getByText(/No priest has reviewed/)).toBeTruthy();
  await type('Search rites and hymns', 'qqqq');
  expect(screen.getByText(/No text has that name/)).toBeTruthy();
  await type('Search rites and hymns', 'bartaman');
  await press(/Bratabandha/);
  expect(screen.getByText(/Admits a boy to the life of study/)).toBeTruthy();
  await press('Add to favourites');

  screen.unmount();
  await openApp('/karmakanda', services);
  await scrollDown();
  expect(screen.getByRole('heading', { name: 'Favourites' })).toBeTruthy();
  expect(screen.getAllByRole('button', { name: /Bratabandha/ })).toHaveLength(2);
});

test('the size, Roman letters and ticks are remembered', async () => {
  const services = await openApp('/karmakanda/mahamrityunjaya');
  expect(screen.getByText(/त्र्यम्बकं यजामहे/)).toHaveStyle({ fontSize: 18 });
  expect(screen.getByText(/tryambakam yajāmahe/)).toBeTruthy();
  await press(/Larger text/);
  await press('Roman', 'switch');
  await press('A rudraksha rosary', 'checkbox');

  screen.unmount();
  await openApp('/karmakanda/mahamrityunjaya', services);
  expect(screen.getByText(/त्र्यम्बकं यजामहे/)).toHaveStyle({ fontSize: 20 });
  expect(screen.queryByText(/tryambakam yajāmahe/)).toBeNull();
  expect(screen.getByText('1 of 2 ready')).toBeTruthy();
  await press('Clear all ticks');
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
});

test('a rite and its festival link both ways, and only the text keeps the screen awake', async () => {
  const { system } = await openApp('/karmakanda');
  expect(system.keepAwake).not.toHaveBeenCalled();
  await scrollDown();
  await press(/Laxmi Puja/);
  const release = system.keepAwake.mock.results[0].value;
  expect(release).not.toHaveBeenCalled();
  await press(/Kartik 2084/);
  expect(screen).toHavePathname('/day/2084-07-12');
  expect(release).toHaveBeenCalledTimes(1);
  await press('Laxmi Puja: steps and mantras');
  expect(screen).toHavePathname('/karmakanda/laxmi-puja');
});

test('the sankalpa follows the clock, and takes names as they are typed', async () => {
  const services = await openApp(
    '/karmakanda/sankalpa',
    createStandIns({ now: '2027-01-07T10:00+11:00', timeZone: 'Australia/Sydney' }),
  );
  expect(screen.getByText('भूलोके')).toBeTruthy();
  // The sun is up in Sydney, though not yet in Kathmandu.
  expect(screen.getByText('गुरुवासरान्वितायां')).toBeTruthy();
  expect(screen.getByText('अमावास्यायां')).toBeTruthy();
  services.clock.set('2027-01-08T10:00+11:00');
  await settle(60_000);
  expect(screen.getByText('प्रतिपदि')).toBeTruthy();

  await press('Time, name and place');
  await type('Gotra', 'भारद्वाज');
  await type('Name', 'राम');
  await press('Done');
  expect(screen.getByText(/भारद्वाजगोत्रः रामनामा अहं/)).toBeTruthy();
  expect(screen.queryByText(/say your own gotra/)).toBeNull();
});

test('a clock outside the pack leaves the rite readable, without a false sankalpa', async () => {
  await openApp('/karmakanda/dashain-tika', createStandIns({ now: '2080-01-01T00:00Z' }));
  expect(screen.getByText('Calendar data for this year is not available yet.')).toBeTruthy();
  expect(screen.queryByText(/वैक्रमाब्दे/)).toBeNull();
  expect(screen.getByText(/अपवित्रः पवित्रो वा/)).toBeTruthy();
});

test('the stored sample opens whole', async () => {
  await openApp('/karmakanda/mahamrityunjaya', await withStored(JSON.stringify(stored)));
  expect(screen.getByText(/त्र्यम्बकं यजामहे/)).toHaveStyle({ fontSize: 24 });
  expect(screen.getByText(/kāshyapagotrā sītānāmnī/)).toBeTruthy();
  expect(screen.getByText('भूलोके Sydney-नाम्नि स्थाने')).toBeTruthy();
  expect(screen.getByRole('checkbox', { name: 'A rudraksha rosary', checked: true })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeTruthy();
  await press('Contents');
  expect(screen.getByRole('button', { name: /Repetition/ })).toHaveTextContent(/You are here/);
});

test('damaged preferences and full storage cost no reading', async () => {
  const services = await withStored(
    '{"version":1,"size":900,"favourites":7,"ticks":{"gita":1},"bookmarks":{"gita":"gone"}}',
  );
  await openApp('/karmakanda/gita', services);
  expect(screen.getByText(/एवं सततयुक्ता/)).toHaveStyle({ fontSize: 18 });
  services.storage.failing.writes = true;
  await press(/Larger text/);
  expect(screen.getByText(/could not be saved/)).toBeTruthy();
  expect(screen.getByText(/एवं सततयुक्ता/)).toHaveStyle({ fontSize: 20 });
});

test.each(['nothing', 'constructor'])('/karmakanda/%s leads back to the library', async (id) => {
  await openApp(`/karmakanda/${id}`);
  await press('See all texts');
  expect(screen).toHavePathname('/karmakanda');
});
