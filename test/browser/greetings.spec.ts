import sharp from 'sharp';
import { expect, test } from '../support/browser';

async function savedCard(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share the card' }).click(),
  ]);
  return download;
}

/** How wide the ink is in the band that holds the title. */
async function titleWidth(path) {
  const band = await sharp(path).extract({ left: 0, top: 600, width: 1080, height: 90 }).toBuffer();
  return (await sharp(band).trim().toBuffer({ resolveWithObject: true })).info.width;
}

test('a card is saved offline as a 1080 PNG, with its title as the page itself would set it', async ({
  page,
  context,
  open,
}) => {
  await open('/season/dashain');
  await page.getByRole('button', { name: 'Send a greeting' }).click();
  await page.locator('canvas').waitFor();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'नेपाली' }).click();
  const card = await savedCard(page);
  expect(card.suggestedFilename()).toBe('vijaya-dashami-2084.png');
  expect(await sharp(await card.path()).metadata()).toMatchObject({
    format: 'png',
    width: 1080,
    height: 1080,
  });
  const inPage = await page.evaluate(() => {
    const title = document.body.appendChild(document.createElement('span'));
    title.style.cssText = 'font: 84px NotoSansDevanagari_700Bold; white-space: nowrap';
    title.textContent = 'बडादशैंको शुभकामना';
    return title.offsetWidth;
  });
  expect(Math.abs((await titleWidth(await card.path())) - inPage)).toBeLessThan(inPage * 0.02);
  await expect(page.getByText('The card was saved as a picture.')).toBeVisible();
});

test('a browser that can share files gets the card in its share sheet', async ({ page, open }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void (window.shared = files.map(({ name, type }) => [name, type]));
  });
  await open('/greetings');
  await page.getByRole('button', { name: 'Share the card' }).click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([['maghe-sankranti-2083.png', 'image/png']]);
});
