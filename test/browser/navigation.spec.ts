import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });
const title = (page) => page.getByRole('heading', { level: 1 });

async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
  await expect(title(page)).toHaveText(name === 'Calendar' ? /^\w+ 2083/ : name);
}

for (const link of ['/forex', '/day/2083-07-04']) {
  test(`the tabs and the browser's Back work after opening ${link}`, async ({ page, open }) => {
    await open(link);
    await openTab(page, 'Calendar');
    await openTab(page, 'Settings');
    await expect(page).toHaveURL('/settings');
    await page.goBack();
    await expect(title(page)).toHaveText(/^Poush 2083/);
  });
}

test('a month, a year and a typed date outlast a visit to another tab', async ({ page, open }) => {
  await open('/converter?date=2083-07-04');
  await page.getByRole('textbox').selectText();
  await page.getByRole('textbox').pressSequentially('2082-01-07 Aditbar');
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  await openTab(page, 'Tools');
  await button(page, /^Holidays/).click();
  await button(page, 'Previous year').click();

  await openTab(page, 'Calendar');
  await expect(button(page, /^Magh 2083/)).toBeVisible();
  await expect(page).toHaveURL('/calendar?month=2083-10');
  await openTab(page, 'Tools');
  await button(page, /^Holidays/).click();
  await expect(page).toHaveURL('/holidays?year=2082');
  await page.goBack();
  await button(page, 'Converter').click();
  await expect(page.getByTestId('converted')).toContainText('20 April 2025');
  await page.getByRole('radio', { name: 'AD to BS' }).click();
  await expect(page.getByTestId('converted')).toContainText('2082-01-07');
});

test('the date sheet finds fault with half a date only once its field is left', async ({ page, open }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await open('/converter');
  await button(page, /^Year/).click();
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.pressSequentially('2082-');
  await expect(button(page, 'Done')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field.blur();
  await expect(page.getByRole('alert')).toHaveText(/could not be read/);
});
