import { expect, swipesReady, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a day opens from Home with its actions in view, swipes to others, and Back leaves it', async ({
  page,
  open,
}) => {
  async function drag(from, to) {
    await page.mouse.move(from, 150);
    await page.mouse.down();
    await page.mouse.move(to, 150, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByTestId('day-beside')).toHaveCount(0);
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await open('/');
  await button(page, /^Monday, 27 Poush/).click();
  await expect(button(page, 'Add reminder')).toBeInViewport({ ratio: 1 });
  await swipesReady(page);
  await drag(300, 80);
  await expect(page).toHaveURL('/day/2083-09-28');
  await expect(page.getByRole('heading', { name: 'Shukla Chaturthi' })).toBeInViewport();
  await button(page, 'Next day').click();
  await drag(80, 300);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('28 Poush 2083');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');
});

test('a wide Home has the month, whose days open', async ({ page, open }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open('/');
  await expect(button(page, 'Kathmandu: change the city')).toBeVisible();
  await button(page, /^27 Poush 2083/).click();
  await expect(page).toHaveURL('/day/2083-09-27');
});
