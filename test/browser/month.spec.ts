import { expect, swipesReady, test } from '../support/browser';
import { sampleText } from '../support/stored-samples';

const button = (page, name) => page.getByRole('button', { name });
const cell = (page, name) => button(page.getByTestId('month-grid'), name);
const row = (page, name) => button(page.getByTestId('month-list'), name);
const title = (page) => page.getByRole('heading', { level: 1 });

const store = (page, records) =>
  page.addInitScript((all) => {
    for (const [key, value] of Object.entries(all)) localStorage[key] ??= JSON.stringify(value);
  }, records);

test('a month names its festivals, counts its holidays and leads to its seasons', async ({ page, open }) => {
  await open('/calendar?month=2083-07');
  await expect(cell(page, /^4 Kartik 2083.*Vijaya Dashami, Public holiday/)).toHaveText(/^214Dashami.*Tika$/);
  await expect(cell(page, /^3 Kartik/)).toHaveText('203Navami');
  await expect(cell(page, /^15 Kartik/)).toContainText('1 Nov');
  await expect(row(page, /Vijaya Dashami/)).toContainText('21 Oct · Public holiday');
  await expect(button(page, '12 holidays')).toBeVisible();
  await button(page, /^Tihar/).click();
  await expect(page).toHaveURL('/season/tihar?year=2083');
});

test('an expected holiday is called so in its cell, the legend, the list and the badge', async ({
  page,
  open,
}) => {
  await open('/calendar?month=2084-06');
  await expect(cell(page, /^23 Ashwin 2084.*Vijaya Dashami, Expected holiday/)).toBeVisible();
  await expect(page.getByTestId('month-grid').getByText('Expected holiday')).toBeVisible();
  await expect(row(page, /Vijaya Dashami/)).toContainText('Expected holiday');
  await button(page, 'Provisional year').click();
  await expect(page.getByRole('dialog')).toContainText('has not yet published this year’s holidays');
});

test('a skipped tithi shows, and every week keeps its height', async ({ page, open }) => {
  await open('/calendar?month=2083-01');
  let skipped = 0;
  for (let month = 1; month <= 12; month++) {
    await expect(page).toHaveURL(new RegExp(`2083-0?${month}$`));
    const cells = await cell(page, /^\d+ \w+ 2083/).evaluateAll((all) =>
      all.map((each) => ({ height: each.offsetHeight, text: each.textContent })),
    );
    expect(new Set(cells.map(({ height }) => height)).size).toBe(1);
    skipped += cells.filter(({ text }) => text.includes('+')).length;
    await button(page, 'Next month').click();
  }
  expect(skipped).toBe(13);
});

test('reminders and the office’s days are in the cell’s label and the list', async ({ page, open }) => {
  await store(page, {
    ...JSON.parse(sampleText('reminders-v2')),
    'holiday-groups': JSON.parse(sampleText('office-v1')),
  });
  await open('/calendar');
  await expect(cell(page, /^30 Poush.*Winter break, Vacation.*Yours: .*घरभाडा/)).toBeVisible();
  await expect(cell(page, /^27 Poush.*Office open/)).toBeVisible();
  await expect(row(page, /घरभाडा/)).toHaveCount(1);
  await expect(row(page, /Winter break/)).toContainText('(29 Poush – 8 Magh)');
});

test('AD months hold the same days, and stay chosen', async ({ page, open }) => {
  await open('/calendar');
  await page.getByRole('radio', { name: 'AD' }).click();
  await expect(title(page)).toHaveText(/January 2027.*Poush – Magh\s2083/);
  await expect(cell(page, /^\d+ January 2027/)).toHaveCount(31);
  await button(page, 'Next month').click();
  await expect(page).toHaveURL('/calendar?month=ad-2027-02');
  await open('/calendar');
  await cell(page, /^15 January 2027, Friday, 1 Magh 2083.*Maghe Sankranti/).click();
  await expect(page).toHaveURL('/day/2083-10-01');
});

test('the whole year opens any of its months', async ({ page, open }) => {
  await open('/calendar');
  await expect(button(page, 'Go to today')).toHaveCount(0);
  await button(page, 'Whole year').click();
  await button(page, 'Next year').click();
  await expect(title(page)).toHaveText('2084 BS');
  await button(page, /^Ashwin.*Dashain/).click();
  await expect(title(page)).toHaveText(/^Ashwin 2084/);
  await button(page, 'Go to today').click();
  await expect(title(page)).toHaveText(/^Poush 2083/);
});

test('the next month shows only while a drag uncovers it', async ({ page, open }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await open('/calendar');
  const beside = page.getByTestId('month-beside');
  await page.getByTestId('month-list').waitFor();
  await expect(beside).toHaveCount(0);
  await swipesReady(page);
  await page.mouse.move(300, 350);
  await page.mouse.down();
  await page.mouse.move(100, 350, { steps: 10 });
  await expect(beside).toContainText('1 Feb');
  const [shown, next] = [await page.getByTestId('month-grid').boundingBox(), await beside.boundingBox()];
  expect(shown.x).toBeLessThan(-150);
  expect(next.x).toBeCloseTo(shown.x + shown.width, 0);
  await page.mouse.up();
  await expect(title(page)).toHaveText(/^Magh 2083/);
  await expect(beside).toHaveCount(0);
  expect((await page.getByTestId('month-grid').boundingBox()).x).toBe(0);
});

test('an eclipse that the city sees is named', async ({ page, open }) => {
  await open('/calendar?month=ad-2025-09');
  await expect(cell(page, /^7 September 2025.*lunar eclipse/i)).toBeVisible();
  await expect(row(page, /eclipse/i)).toHaveCount(1);
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });
  test('the grid keeps Nepal’s day, and the list adds the city’s', async ({ page, open }) => {
    await open('/calendar?month=2084-06');
    await expect(cell(page, /10 October 2027.*Vijaya Dashami/)).toBeVisible();
    await expect(row(page, /^23.*Vijaya Dashami/)).toContainText('In New York: Sat 9 Oct');
  });
});
