import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expect, test } from '../support/browser';
import { WEB_BUILD } from '../support/site';

const SCRIPTS = `${WEB_BUILD}/_expo/static/js/web`;

/** The scripts that the page names, for which the first screen waits, and all the others. */
function scripts() {
  const page = readFileSync(`${WEB_BUILD}/index.html`, 'utf8');
  const read = (named) =>
    readdirSync(SCRIPTS)
      .filter((name) => page.includes(name) === named)
      .map((name) => readFileSync(`${SCRIPTS}/${name}`, 'utf8'));
  return { first: read(true), later: read(false) };
}

/** Each is known by some text that only its own code holds. */
const KEPT_FOR_LATER = {
  'Astronomy Engine': 'Excessive iteration in Search',
  axios: 'ERR_BAD_OPTION_VALUE',
  fflate: 'invalid length/literal',
  'Gesture Handler': 'GestureDetector must have',
  'noble-curves': 'bad point: equation',
  'Papa Parse': 'UndetectableDelimiter',
  Reanimated: '[Reanimated]',
  Sanscript: 'addBrahmicScheme',
  'TanStack Query': 'No QueryClient set',
  'tz-lookup': 'invalid coordinates',
  XState: 'xstate.init',
};

test('no large library stands in front of the first screen without need', () => {
  const { first, later } = scripts();
  const foundIn = (texts) =>
    Object.keys(KEPT_FOR_LATER).filter((name) => texts.some((text) => text.includes(KEPT_FOR_LATER[name])));
  expect(foundIn(first)).toEqual([]);
  expect(foundIn(later)).toEqual(Object.keys(KEPT_FOR_LATER));
});

test('the first screen waits for at most 650 kB of script, gzipped', () => {
  const bytes = scripts().first.reduce((sum, text) => sum + gzipSync(text).length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(650_000);
});

test('Home and Calendar are drawn from those scripts alone, and each font is fetched once', async ({
  page,
  open,
}) => {
  const fonts = [];
  page.on('request', (request) => request.url().endsWith('.ttf') && fonts.push(request.url()));
  const named = readFileSync(`${WEB_BUILD}/index.html`, 'utf8');
  await page.route(
    ({ pathname }) => pathname.startsWith('/_expo/') && !named.includes(pathname),
    (route) => route.abort(),
  );
  await open('/');
  await expect(page.getByTestId('hero')).toContainText('Aunsi');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByTestId('month-grid')).toBeVisible();
  expect(fonts).toHaveLength(4);
});
