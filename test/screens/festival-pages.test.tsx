import { fireEvent, screen } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import PhoneCanvas from '@/device/pictures/PhoneCanvas';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

// A PNG's first four bytes.
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const button = (name) => screen.getByRole('button', { name });
const inNewYork = () => createStandIns({ timeZone: 'America/New_York' });

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

test('a search for दशैं on the day after the tika leads to the Dashain that still runs', async () => {
  await openApp('/festivals', createStandIns({ now: '2025-10-03T09:00:00+05:45' }));
  await type('Search festivals', 'दशैं');
  await press(/6–20 Ashwin 2082/);
  expect(screen).toHavePathname('/season/dashain');
  for (const text of ['Under way', 'Days off', '6, 13–18 Ashwin', 'Sait 11:53 am, Nepal time'])
    expect(screen.getByText(text)).toBeVisible();
});

test('a season abroad gives both days, expected days off and an awaited sait, and takes a reminder', async () => {
  const phone = await openApp('/season/dashain', inNewYork());
  for (const text of [
    'Tika in New York',
    'Expected off',
    '1, 6–12 Oct',
    'Sait not yet announced',
    'Dashain Tika',
  ])
    expect(screen.getByText(text)).toBeVisible();
  expect(button('Vijaya Dashami')).toHaveTextContent(/23Sun 10 Oct.*New YorkSat 9 Oct/);
  expect(screen.getAllByLabelText('Expected holiday')).toHaveLength(7);
  expect(button('Visiting relatives')).toHaveTextContent(/24–25/);
  await press('Share the dates');
  expect(phone.sharing.shareText.mock.calls[0][0]).toMatch(
    /Vijaya Dashami: Sunday, 23 Ashwin 2084 \(10 October 2027\)\nIn New York: Sat 9 Oct.*may change/s,
  );
  await press('Remind me');
  expect(screen).toHavePathname('/reminder/new');
  expect(screen.getSearchParams()).toMatchObject({ festival: 'vijaya-dashami' });
});

test('a day of mourning has a page and other years, but no greeting', async () => {
  await openApp('/festival/gai-jatra?year=२०८३');
  expect(screen.queryByText('Send a greeting')).toBeNull();
  await press(/2085/);
  await press(/The day’s panchanga/);
  expect(screen.getPathname()).toMatch(/^\/day\/2085-/);
});

test.each([
  ['/festival/eid-al-fitr?year=2084', 'Date not announced yet'],
  ['/festival/teej?year=2083', 'Women'],
  ['/festival/devkota-jayanti?year=2084', 'Tihar holiday'],
  ['/season/tihar?year=2084', 'Newar families honour the self'],
  ['/festival/teej?year=2083.5', /not available yet/],
  ['/season/tihar?year=2131', /not available yet/],
  ['/greetings?festival=gai-jatra', /remembrance, so it has no greeting card/],
  ['/greetings?festival=nothing', 'There is no card for that day.'],
])('%s says %s', async (link, text) => {
  await openApp(link);
  expect(screen.getByText(text)).toBeVisible();
});

test('a card takes either language and both days, and remembers its sender', async () => {
  const phone = await openApp('/greetings?festival=vijaya-dashami', inNewYork());
  await type('From (optional)', ' आशा & Co 2 ');
  await press('नेपाली', 'radio');
  await press('Share the card');
  expect(phone.pictures.share).toHaveBeenCalledWith('vijaya-dashami-2084.png', [
    'बडादशैंको शुभकामना',
    'विजया दशमी २०८४ ले सुख, शान्ति र समृद्धि ल्याओस्।',
    expect.stringMatching(/शनि ९ .*नेपालमा आइत १०/),
    'आशा & Co 2',
    'घडीपला',
  ]);
  screen.unmount();
  await openApp('/greetings', phone);
  expect(screen.getByLabelText(/Happy Maghe Sankranti.*आशा & Co 2/s)).toBeVisible();
});

test('a phone captures its card at 1080 pixels, and tells of a failure', async () => {
  const phone = createStandIns();
  phone.pictures.Canvas = PhoneCanvas;
  await openApp('/greetings?festival=laxmi-puja', phone);
  captureRef.mockRejectedValueOnce(new Error('No view'));
  await press('Share the card');
  expect(screen.getByText(/could not be shared/)).toBeTruthy();
  await press('Share the card');
  expect(captureRef.mock.lastCall[1].width * PixelRatio.get()).toBe(1080);
  expect([...phone.pictures.share.mock.lastCall[1]]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});
