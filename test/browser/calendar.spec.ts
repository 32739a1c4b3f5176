import { expect, swipesReady, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });

for (const timezoneId of [
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Pacific/Kiritimati',
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('BS 2082-01-01 converts to AD and back', async ({ page, open }) => {
      await open('/converter');
      await button(page, /^Year/).click();
      await button(page, 'Previous year').click();
      await page.getByRole('radio', { name: 'Baisakh' }).click();
      await expect(page.getByRole('radio', { name: '32' })).toBeDisabled();
      await page.getByRole('radio', { name: '1', exact: true }).click();
      await button(page, 'Done').click();
      await expect(page.getByTestId('converted')).toHaveText(/14 April 2025Monday2025-04-14/);
      await page.getByRole('radio', { name: 'AD to BS' }).click();
      await expect(page.getByTestId('converted')).toHaveText(/1 Baisakh 2082Monday2082-01-01/);
    });
  });
}

test('a holiday cell opens its day, which leads on to the converter and the tabs', async ({ page, open }) => {
  await open('/calendar?month=2083-07');
  await button(page, /^4 Kartik 2083.*Vijaya Dashami, Public holiday/).click();
  await expect(page).toHaveURL('/day/2083-07-04');
  await expect(page.getByTestId('hero')).toContainText('Public holiday');
  await expect(page.getByTestId('elements')).toHaveText(
    /TithiAshwin Shukla Dashamiuntil 10:51 am.*NakshatraDhanishtha.*YogaGanda.*KaranaGara.*VaraWednesday/s,
  );
  await button(page, 'Convert').click();
  await expect(page.getByTestId('converted')).toContainText('21 October 2026');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Settings');
});

test('a pasted date converts, and its result is copied', async ({ page, context, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/converter');
  await page.getByRole('textbox').fill('२०७८/१/१८');
  await button(page, 'Copy').click();
  await expect(page.getByRole('status')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('1 May 2021');
});

test('dragging turns the month without opening a day, and the leaf returns to today', async ({
  page,
  open,
}) => {
  await open('/calendar');
  await swipesReady(page);
  async function drag(from, to) {
    await page.mouse.move(from, 350);
    await page.mouse.down();
    await page.mouse.move(to, 350, { steps: 10 });
    await page.mouse.up();
  }
  await drag(300, 80);
  await expect(button(page, /^Magh 2083/)).toBeVisible();
  await drag(80, 300);
  await expect(button(page, /^Poush 2083/)).toBeVisible();
  await drag(110, 195);
  await expect(page).toHaveURL('/calendar?month=2083-08');
  await button(page, 'Go to today').click();
  await button(page, /Today, Aunsi/).click();
  await expect(page).toHaveURL('/day/2083-09-23');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });
  test('a swipe turns the month', async ({ page, context, open }) => {
    await open('/calendar');
    await swipesReady(page);
    const input = await context.newCDPSession(page);
    const touch = (type, x?) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints: x ? [{ x, y: 350 }] : [] });
    await touch('touchStart', 300);
    for (let x = 280; x >= 100; x -= 20) await touch('touchMove', x);
    await touch('touchEnd');
    await expect(page).toHaveURL('/calendar?month=2083-10');
  });
});

test('the picker reaches a year that the pack lacks', async ({ page, open }) => {
  await open('/calendar?month=2130-12');
  await button(page, /Choose a month/).click();
  await button(page, 'Next year').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Calendar data for this year is not available yet.')).toBeVisible();
});

test('a wide screen shows the chosen day beside the grid', async ({ page, open }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await open('/calendar');
  await button(page, /^27 Poush 2083/).click();
  await expect(page.getByRole('heading', { name: '27 Poush 2083' })).toBeVisible();
  await expect(page).toHaveURL('/calendar');
});
