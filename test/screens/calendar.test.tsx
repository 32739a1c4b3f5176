import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import * as cells from '@/lib/calendar/cells';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

const hero = () => screen.getByTestId('hero');

describe('today', () => {
  test('is in Nepali on a Nepali device', async () => {
    await openApp('/', createStandIns({ language: 'ne' }));
    expect(hero()).toHaveTextContent(/बिहीबार · वि.सं. २०८३पुस २३७ जनवरी २०२७कृष्ण औंसी/);
  });

  test('rolls over at midnight, and on resume follows the clock and the zone', async () => {
    const { clock, system } = await openApp('/', createStandIns({ now: '2027-01-07T23:59:30+05:45' }));
    clock.set('2027-01-08T00:00:00+05:45');
    await settle(30_000);
    expect(hero()).toHaveTextContent(/Poush 24/);

    clock.set('2027-01-15T01:00:00+05:45');
    act(() => clock.resume());
    expect(hero()).toHaveTextContent(/Maghe SankrantiPublic holiday.*Magh 1/);

    system.timeZone.mockReturnValue('America/Los_Angeles');
    act(() => clock.resume());
    await settle();
    expect(hero()).toHaveTextContent(/Poush 30/);
    expect(screen.getByText('In Nepal it is 1:00 am on Friday, 1 Magh.')).toBeTruthy();
  });
});

describe('a day', () => {
  test('says when an end falls tomorrow', async () => {
    await openApp('/panchanga', createStandIns({ timeZone: 'Australia/Sydney' }));
    expect(screen.getByTestId('elements')).toHaveTextContent(
      /Aunsiuntil 6:36 am tomorrow.*Dhruvauntil 8:28 pm/,
    );
    expect(screen.getByTestId('now-mark')).toBeTruthy();
    await press('Next day');
    expect(screen.getByText('Poush Shukla Pratipada')).toBeTruthy();
    expect(screen.queryByTestId('now-mark')).toBeNull();
  });

  test('shows a tithi that holds no sunrise, with its end', async () => {
    await openApp('/day/2083-09-09');
    expect(screen.getByTestId('elements')).toHaveTextContent(
      /Purnimauntil \d:\d\d am, then Pratipada until 10 Poush, \d:\d\d am/,
    );
  });

  test("before 1986 is on Nepal's clock of the time", async () => {
    await openApp('/day/2040-09-23');
    expect(screen.getByTestId('timeline')).toHaveTextContent(/^Sunrise6:42 am/);
  });

  test('off for one group says for whom', async () => {
    await openApp('/calendar?month=2083-05');
    expect(screen.getAllByRole('button', { name: /^29 Bhadra 2083.*Teej.*Holiday: Women/ })).toHaveLength(1);
  });

  test('is not called certified, and its badge leads to the sources', async () => {
    await openApp('/day/2084-03-08');
    expect(screen.queryByText(/Certified/)).toBeNull();
    await press('Provisional year');
    await press('Sources and method', 'link');
    expect(screen.getByText(/holds no approval/)).toBeTruthy();
    expect(screen.getByText('1970–1991, 1993, 1998, 2062')).toBeTruthy();
  });
});

test('the converter reads what people type, or names the cause', async () => {
  await openApp('/converter');
  const type = (text) => fireEvent.changeText(screen.getByLabelText('Type or paste a date'), text);
  for (const text of ['२०७८/१/१८', '18 Baisakh 2078', '2078.01.18']) {
    type(text);
    expect(screen.getByTestId('converted')).toHaveTextContent(/1 May 2021Saturday/);
  }
  for (const [text, cause] of [
    ['2083-09-32', /Poush 2083 has 30 days/],
    ['03/04/2080', /Either number/],
    ['2083-13-01', /no month 13/],
    ['1969-12-01', /not available/],
    ['in 10 days', /could not be read/],
  ]) {
    type(text);
    expect(screen.getByRole('alert')).toHaveTextContent(cause);
    expect(screen.queryByTestId('converted')).toBeNull();
  }
  type('22 June 2027');
  expect(screen.getByRole('radio', { name: 'AD to BS' })).toBeChecked();
  await press(/^Provisional/);
  expect(screen.getByText(/month lengths are provisional/)).toBeTruthy();
});

describe('the time zone', () => {
  test('is found by a city in it', async () => {
    const { storage } = await openApp('/settings');
    await press(/time zone/);
    fireEvent.changeText(screen.getByLabelText('City, district or country'), 'dallas');
    await press(/Dallas/, 'radio');
    expect(JSON.parse(storage.items.get('settings')).timeZone).toBe('America/Chicago');
  });

  test("falls back to the device's when the runtime rejects it or location is refused", async () => {
    const services = createStandIns({ timeZone: 'Asia/Tokyo' });
    services.storage.items.set('settings', '{"version":1,"timeZone":"Mars/Olympus"}');
    await openApp('/settings', services);
    expect(screen.getByRole('button', { name: /time zone/ })).toHaveTextContent(
      /Tokyo, Japan.*does not know that time zone/,
    );
    await press(/time zone/);
    await press(/From my location/, 'radio');
    expect(screen.getByRole('alert')).toHaveTextContent(/Location was refused/);
    expect(screen.getByRole('radio', { name: /From the device/ })).toBeChecked();
  });

  test("is Nepal's when the device's own is rejected", async () => {
    await openApp('/', createStandIns({ timeZone: 'Nowhere/Town' }));
    expect(hero()).toHaveTextContent(/Aunsiuntil 1:21 am tomorrow/);
  });
});

describe('faults', () => {
  const ROUTES =
    '/calendar /tools /reminders /settings /converter /muhurat /panchanga /holidays /rashifal /karmakanda /karmakanda/sankalpa /forex /palm /date-tools /festivals /bulk-convert /print /reminder/new /day/2083-09-23'.split(
      ' ',
    );

  async function expectEveryScreenOpens() {
    for (const route of ROUTES) {
      act(() => router.replace(route));
      await settle();
      expect([route, screen.queryByText('Something went wrong') === null]).toEqual([route, true]);
    }
  }

  test.each(['1901-01-01T00:00Z', '2090-01-01T00:00Z'])(
    'a clock at %s is explained, and breaks no screen',
    async (now) => {
      const services = createStandIns({ now });
      services.storage.items.set('settings', '{"version":1,"homeSign":1}');
      await openApp('/', services);
      expect(screen.getByText(/not available yet.*Check its clock/)).toBeTruthy();
      await expectEveryScreenOpens();
    },
  );

  test('failing storage breaks no screen, and a lost change is reported', async () => {
    const services = createStandIns();
    for (const { failing } of [services.storage, services.files])
      Object.assign(failing, { reads: true, writes: true });
    await openApp('/settings', services);
    await press('Dark', 'radio');
    expect(screen.getByText(/could not be saved/)).toBeTruthy();
    await expectEveryScreenOpens();
  });

  test.each([
    ['/day/2083-09-32', /Poush 2083 has 30 days/],
    ['/day/nonsense', /could not be read as a date/],
    ['/day/2131-01-01', /covers 1 Baisakh 1970/],
    ['/calendar?month=2083-13', /does not name a month/],
    ['/nowhere', /does not lead to a page/],
  ])('the link %s gets a clear screen', async (url, message) => {
    await openApp(url);
    expect(screen.getByText(message)).toBeTruthy();
  });

  test('a screen that throws leaves a way out', async () => {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(cells, 'cellOf').mockImplementation(() => {
        throw new Error('A damaged month');
      }),
    ];
    await openApp('/calendar');
    expect(screen.getByText('A damaged month')).toBeTruthy();
    await press(/Go to Home/);
    spies.forEach((spy) => spy.mockRestore());
    expect(hero()).toHaveTextContent(/Poush 23/);
  });

  test('a double tap opens a day once', async () => {
    await openApp('/calendar');
    const cell = within(screen.getByTestId('month-grid')).getByLabelText(/^23 Poush/);
    fireEvent.press(cell);
    fireEvent.press(cell);
    await press('Back');
    expect(screen).toHavePathname('/calendar');
  });

  test('deleting all data says so only when all of it went', async () => {
    const { files } = await openApp('/settings');
    files.items.set('kept.jpg', 'photo');
    for (const [failing, message] of [
      [true, /could not be deleted/],
      [false, /was deleted/],
    ]) {
      files.failing.writes = failing;
      await press('Delete all local data');
      await press('Delete everything');
      expect(screen.getByText(message)).toBeTruthy();
    }
    expect(files.items.size).toBe(0);
  });
});
