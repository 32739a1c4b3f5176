import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { openApp, scrollDown, settle } from '../support/open-app';

beforeAll(() => {
  const size = { width: 360, height: 740, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
});

afterEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

test.each([
  ['/karmakanda', /^Sandhya/, /^Gita/],
  ['/karmakanda/swasthani', /Daksha’s daughters/, /Guhyeshwari/],
  ['/day/2083-07-04', /^Add reminder$/, /^Full patro$/],
  ['/settings', /^Appearance$/, /^Calendar data$/],
  ['/year/2083', /^Ashwin$/, /^Chaitra$/],
  ['/holidays', /Prithvi Jayanti/, /Labour Day/],
])('%s draws its first screenful, and the rest at the first scroll', async (path, near, far) => {
  await openApp(path);
  expect(screen.getByText(near)).toBeTruthy();
  expect(screen.queryByText(far)).toBeNull();
  await scrollDown();
  expect(screen.getByText(far)).toBeTruthy();
});

test.each([
  ['/calendar?month=2083-07', () => within(screen.getByTestId('month-list')).getAllByRole('button')],
  ['/muhurat', () => screen.getAllByTestId('muhurat-card')],
])('%s has a row to scroll to, and more follow it', async (path, rows) => {
  await openApp(path);
  const atFirst = rows().length;
  await scrollDown();
  expect(rows().length).toBeGreaterThan(atFirst);
});

test.each([
  ['/settings', /^Calendar data$/],
  ['/holidays', /Labour Day/],
])('a screen reader finds all of %s without a scroll', async (path, far) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await openApp(path);
  expect(screen.getByText(far)).toBeTruthy();
});

test('a blank that turns out to lie in sight is filled at once', async () => {
  await openApp('/settings');
  const [blank] = screen.getAllByTestId('undrawn');
  async function layOutAt(top) {
    blank.parent.instance.measureInWindow.mockImplementationOnce((tell) => tell(16, top, 328, 240));
    fireEvent(blank, 'layout');
    await settle();
  }
  await layOutAt(740);
  expect(screen.queryByText('Calendar data')).toBeNull();
  await layOutAt(730);
  expect(screen.getByText('Calendar data')).toBeTruthy();
});

test('the holiday list’s own jump to the next holiday draws no more of it', async () => {
  await openApp('/holidays');
  const next = screen.getByRole('heading', { name: 'Poush' });
  const scrollTo = (y) => fireEvent.scroll(next, { nativeEvent: { contentOffset: { y } } });
  fireEvent(next, 'layout', { nativeEvent: { layout: { y: 3000 } } });
  scrollTo(3000);
  expect(screen.queryByText(/Labour Day/)).toBeNull();
  scrollTo(2990);
  expect(screen.getByText(/Labour Day/)).toBeTruthy();
});
