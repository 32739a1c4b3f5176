import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });

const sheet = (page) => page.getByRole('dialog');
const choose = (within, name) => within.getByRole('radio', { name, exact: true }).click();

test.use({ timezoneId: 'America/New_York', viewport: { width: 360, height: 800 } });

test('a date is picked or typed in either calendar, and shows the other', async ({ page, open }) => {
  await open('/converter?date=2083-09-25');
  await button(page, /^Year/).click();
  const picked = page.getByTestId('picked');
  await expect(picked).toHaveText('25 Poush 2083 BSSaturday, 9 January 2027 AD');
  await choose(sheet(page), 'AD');
  await expect(picked).toHaveText('9 January 2027 ADSaturday, 25 Poush 2083 BS');
  await choose(sheet(page), '15');
  await expect(picked).toContainText('1 Magh 2083 BS');

  await choose(sheet(page), 'BS');
  await sheet(page).getByRole('textbox').pressSequentially('2015-05-15 Aditbar');
  await expect(picked).toContainText('31 August 1958 AD');
  await sheet(page).getByRole('textbox').fill('1996-03-14');
  await expect(picked).toContainText('14 Asar 1996 BS');
  await choose(sheet(page), 'AD');
  await expect(picked).toHaveText('14 March 1996 ADThursday, 1 Chaitra 2052 BS');
  await button(page, 'Done').click();
  await expect(page.getByTestId('converted')).toContainText('14 March 1996');
});

test('a typed time is asked for its half of the day', async ({ page, open }) => {
  await open('/reminder/new');
  await button(page, /^Time:/).click();
  await page.getByLabel('Type a time').fill('5:24');
  await expect(button(page, 'Done')).toBeDisabled();
  await expect(page.getByText(/am or pm/)).toBeVisible();
  await choose(sheet(page), 'pm');
  await expect(page.getByTestId('picked')).toHaveText('5:24 pm');
  await choose(page.getByRole('radiogroup', { name: 'Hour' }), '12');
  await button(page, 'Done').click();
  await expect(button(page, 'Time: 12:24 pm')).toBeVisible();
});

test('the clock and the text size apply at once and are kept', async ({ page, open }) => {
  await open('/settings');
  await expect(page.getByText('Such as 5:24 pm')).toHaveCSS('font-size', '12px');
  await choose(page, '24-hour');
  await choose(page, 'Largest');
  await expect(page.getByText('Such as 17:24')).toHaveCSS('font-size', '16.8px');
  await page.reload();
  await expect(page.getByText('Such as 17:24')).toHaveCSS('font-size', '16.8px');
});
