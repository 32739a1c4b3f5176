import { expect, test } from '../support/browser';
import { storeFamily } from '../support/family';

const cards = (page) => page.getByTestId('muhurat-card');
const rankedDays = (page) => page.getByTestId('ranked-day');
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const radio = (page, name) => page.getByRole('radio', { name });
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function finish(page, name = 'Done') {
  await button(page, name).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('the badge names the publisher of a year’s list', async ({ page, open }) => {
  await open('/muhurat?ceremony=bibaha&year=2082');
  await button(page, 'Published').click();
  await expect(page.getByText(/published by the Nepali Calendar website/)).toBeVisible();
});

test('the year opens at the next date, a month selects its cards, and reasons wait for a tap', async ({
  page,
  open,
}) => {
  await open('/muhurat');
  await expect(page.getByText('41 wedding dates')).toBeInViewport();
  await expect(radio(page, /^Magh/)).toBeChecked();
  await expect(cards(page).first()).toContainText(/Mon, 18 Jan 2027.*Tue 3:44 – 6:43 am/);
  await expect(page.getByText(/planets’ houses/)).toHaveCount(0);
  await button(page, /3:44 – 6:43 am/).click();
  await expect(page.getByText(/an allowance for planets’ houses/)).toBeVisible();
  await finish(page, 'Close');

  await radio(page, /^Baisakh/).click();
  await expect(cards(page).first()).toContainText(/20 Apr 2026.*Passed/);
  await expect(cards(page).first()).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Weekends only' }).click();
  await expect(cards(page).filter({ hasNotText: /Sat,|Sun,/ })).toHaveCount(0);
  await expect(cards(page).first()).toBeVisible();
});

test('a coming year shows its possible days at once, under one badge', async ({ page, open }) => {
  await open('/muhurat?ceremony=bibaha&year=2084');
  await expect(page.getByText(/^\d+ possible days/)).toBeInViewport();
  await expect(page.getByText(/found by rule/)).toHaveCount(0);
  await button(page, 'Not yet published').click();
  await expect(page.getByText(/found by rule, not published/)).toBeVisible();
  await finish(page, 'Close');
  await button(page, /^Add reminder/)
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bibaha muhurat (Possible day)');
});

test('a card opens Day Detail, whose bell starts a reminder at the first window', async ({ page, open }) => {
  await open('/muhurat');
  await button(page, /18 Jan 2027/).click();
  await expect(page).toHaveURL(/\/day\/2083-10-04/);
  await expect(page.getByText('5 Magh, 3:44 – 6:43 am').filter({ visible: true })).toBeVisible();
  await button(page, 'Add reminder: Bibaha, 4 Magh 2083').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bibaha muhurat');
  await expect(button(page, /5 Magh 2083/)).toBeVisible();
  await expect(button(page, 'Time: 3:44 am')).toBeVisible();
});

test('a rashi and a nwaran name rank every day for a couple, and save no one', async ({
  page,
  context,
  open,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/muhurat');
  await button(page, /For a couple/).click();
  await button(page, /^Bride/).click();
  await radio(page.getByRole('dialog'), /Mina/).click();
  await finish(page);
  await button(page, /^Groom/).click();
  await radio(page, /^Name/).click();
  await page.getByRole('textbox', { name: 'Nwaran name' }).fill('राम');
  await finish(page);
  await button(page, 'Show the dates').click();

  await expect(page.getByTestId('best-day')).toContainText(/Best for both · \d of 5.*2027/);
  await expect(rankedDays(page)).toHaveCount(40);
  await expect(page.getByRole('heading', { name: 'Already passed' })).toBeAttached();
  // रा belongs to Tula, from which the Sun of Magh stands fourth.
  await rankedDays(page)
    .filter({ hasText: /Magh.*Feb 2027.*Sun.* weak for राम/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('Sun: Weak · house 4 from the rashi');
  await expect(page.getByRole('dialog')).toContainText('Jupiter: Good · house 5 from the rashi');
  await finish(page, 'Close');
  await button(page, 'Share').click();
  await expect.poll(() => clipboard(page)).toMatch(/^Best for .* and राम[^]*lagna of Kathmandu/);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/person\.|राम/);
});

test('another town has its own windows, in the list, Day Detail and a reminder', async ({ page, open }) => {
  await open('/muhurat');
  const card = cards(page).filter({ hasText: '26 Jan 2027' });
  await expect(card).toContainText('10:52 – 11:39 am');
  await button(page, 'Ceremony held in: Kathmandu').click();
  await page.getByRole('searchbox').fill('Pokhara');
  await radio(page, /^Pokhara/).click();
  // Pokhara lies 1.3° west, so Mesha rises five minutes later. The end is the panchanga's, and stays.
  await expect(card).toContainText('10:57 – 11:39 am');

  await open('/day/2083-10-12?muhurat=bibaha');
  await expect(button(page, /^Bibaha muhurat/)).toContainText(/10:57 – 11:39 am.*Pokhara/);
  await button(page, 'Add reminder').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bibaha muhurat, Pokhara');
  await expect(button(page, 'Time: 10:57 am')).toBeVisible();
});

test('a birth date narrows pasni to the child’s months', async ({ page, open }) => {
  await open('/muhurat?ceremony=pasni');
  await button(page, /For a baby/).click();
  await button(page, /^Child’s birth date/).click();
  await page.getByRole('dialog').getByText('Bhadra', { exact: true }).click();
  await finish(page);
  await expect(button(page, /Born 23 Bhadra 2083/)).toBeVisible();
  await radio(page, 'Boy').click();
  await expect(cards(page).first()).toContainText(/6th month.*8 Feb 2027/);
  await radio(page, 'Girl').click();
  await expect(cards(page).first()).toContainText(/5th month.*29 Jan 2027/);
});

test('a link to a saved baby ranks the days of the pasni months first, and hides no other', async ({
  page,
  open,
}) => {
  await storeFamily(page);
  await open('/muhurat?ceremony=pasni&year=2084&person=baby');
  await button(page, 'For whom: नानी').click();
  await radio(page, 'Girl').click();
  await expect(page.getByTestId('best-day')).toContainText(/Best for नानी · 2 of 2.*(5|7|9|11)th month/);
  await expect(page.getByRole('heading', { name: 'Outside the pasni months' })).toBeAttached();
  await button(page, 'Clear').click();
  await expect(cards(page).first()).toBeAttached();
});

test('a shortlist outlasts a restart and is shared as text', async ({ page, context, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/muhurat');
  await page.getByRole('checkbox', { name: 'Shortlist: Bibaha, 12 Magh 2083' }).click();
  await expect(page.getByText('Added to your shortlist')).toBeVisible();
  await open('/muhurat?year=2084');
  await page.getByRole('checkbox', { name: 'Shortlist: Bibaha, 6 Baisakh 2084' }).click();
  await button(page, 'Shortlist (2)').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Copied')).toBeVisible();

  const text = await clipboard(page);
  expect(text).toContain(
    'Bibaha, 12 Magh 2083\nTuesday, 26 January 2027\n• 10:52 – 11:39 am (Uttara Phalguni nakshatra · Mesha lagna)',
  );
  expect(text).toContain('Bibaha, 6 Baisakh 2084 (Possible day)');
  expect(text).toContain('Nepal time');
});

test('a bad link says what is wrong and leads on', async ({ page, open }) => {
  await open('/muhurat?ceremony=party&year=2200');
  await expect(page.getByText(/a ceremony that is not listed/)).toBeVisible();
  await radio(page, 'Other').click();
  await expect(page.getByText('Calendar data for this year is not available yet.')).toBeVisible();
  await button(page, 'Show this year').click();
  await expect(cards(page).first()).toContainText('Business opening');
  await page.getByRole('checkbox', { name: 'Griha pravesh', exact: true }).click();
  await expect(cards(page)).toHaveText([/4 Mar 2027/]);
});
