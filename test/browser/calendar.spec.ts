import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });

test('acceptance 1: a fresh install shows today and its tithi with no network', async ({ page, open }) => {
  await open();
  await expect(page.getByTestId('hero')).toHaveText(/Thursday · 2083 BSPoush 237 January 2027.*Aunsi/);
  await expect(button(page, /Sunrise 6:57 am.*Sunset 5:23 pm/)).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(button(page, '23 Poush 2083, Thursday, 7 January 2027, Today, Aunsi')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

for (const timezoneId of [
  'Asia/Kathmandu',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Pacific/Kiritimati',
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('acceptance 2: BS 2082-01-01 converts to AD and back', async ({ page, open }) => {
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

test('acceptance 3: a year past the pack is not available', async ({ page, open }) => {
  await open('/converter');
  await button(page, /^Year/).click();
  await button(page, /Choose a year/).click();
  await button(page, 'Later years').click();
  await page.getByRole('radio', { name: '2131' }).click();
  await button(page, 'Done').click();
  await expect(page.getByRole('alert')).toHaveText(/not available.*1 Baisakh 1970 to 3\d Chaitra 2130 BS/);
  await expect(page.getByTestId('converted')).toHaveCount(0);
});

test('acceptance 4: a holiday cell opens the holiday and all five elements', async ({ page, open }) => {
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
