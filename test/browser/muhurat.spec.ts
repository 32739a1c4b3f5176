import { expect, test } from '../support/browser';

const EMPTY = 'No muhurat listed for this selection.';
const cards = (page) => page.getByRole('button', { name: /lagna/ });
const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

test('acceptance 5: bibaha in 2082 has a list, and a type with no entries has the empty message', async ({
  page,
  context,
  open,
}) => {
  await open('/muhurat');
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Bibaha' }).click();
  await button(page, 'Previous year').click();
  await expect(cards(page).first()).toContainText('14 April 2025');
  await expect(cards(page).first()).toContainText(/\d:\d\d.* – .*Swati nakshatra/);
  await expect(page.getByText(EMPTY)).toHaveCount(0);

  await page.getByRole('radio', { name: 'Pasni' }).click();
  await expect(page.getByText(EMPTY)).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
});

test('the list opens at today, and the weekend filter keeps days off', async ({ page, open }) => {
  await open('/muhurat');
  await expect(cards(page).first()).toContainText('18 January 2027');
  await expect(cards(page).first()).toContainText('Relaxed: planets’ houses');
  await expect(cards(page).first()).toBeInViewport();
  await button(page, /Show earlier dates/).click();
  await expect(cards(page).first()).toContainText('20 April 2026');

  await page.getByRole('checkbox', { name: 'Weekends' }).click();
  await expect(cards(page).filter({ hasNotText: /Saturday|Sunday/ })).toHaveCount(0);
  await expect(cards(page).first()).toBeVisible();
});

test('possible days show only when asked for, under their own label', async ({ page, open }) => {
  await open('/muhurat?ceremony=bibaha&year=2084');
  await expect(page.getByText(EMPTY)).toBeVisible();
  await button(page, 'Show possible days').click();
  await expect(page.getByText(/found by rule, not published/)).toBeVisible();
  await expect(cards(page).first()).toContainText('Possible day');
  await button(page, /^Add reminder/)
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bibaha muhurat (Possible day)');
});

test('a card opens Day Detail, whose bell starts a reminder at the first window', async ({ page, open }) => {
  await open('/muhurat');
  await cards(page).first().click();
  await expect(page).toHaveURL(/\/day\/2083-10-04/);
  await expect(page.getByText('5 Magh, 3:44 – 6:43 am').filter({ visible: true })).toBeVisible();
  await button(page, 'Add reminder: Bibaha, 4 Magh 2083').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bibaha muhurat');
  await expect(button(page, /5 Magh 2083/)).toBeVisible();
  await expect(button(page, /3:44 – 6:43 am/)).toBeVisible();
});

test('a birth date narrows pasni to the child’s months', async ({ page, open }) => {
  await open('/muhurat?ceremony=pasni');
  await page.getByRole('checkbox', { name: 'Child’s birth date' }).click();
  await page.getByRole('dialog').getByText('Bhadra', { exact: true }).click();
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox', { name: 'Born 23 Bhadra 2083' })).toBeChecked();
  await expect(cards(page).first()).toContainText(/8 February 2027.*6th month/);
  await page.getByRole('radio', { name: 'Girl' }).click();
  await expect(cards(page).first()).toContainText(/29 January 2027.*5th month/);
});

test('a shortlist outlasts a restart and is shared as text', async ({ page, context, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/muhurat');
  await page.getByRole('checkbox', { name: 'Shortlist: Bibaha, 12 Magh 2083' }).click();
  await expect(page.getByText('Added to your shortlist')).toBeVisible();
  await open('/muhurat?year=2084');
  await button(page, 'Show possible days').click();
  await page.getByRole('checkbox', { name: 'Shortlist: Bibaha, 6 Baisakh 2084' }).click();
  await button(page, 'Shortlist (2)').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Copied')).toBeVisible();

  const text = await page.evaluate(() => navigator.clipboard.readText());
  expect(text).toContain(
    'Bibaha, 12 Magh 2083\nTuesday, 26 January 2027\n• 10:52 – 11:39 am (Uttara Phalguni nakshatra · Mesha lagna)',
  );
  expect(text).toContain('Bibaha, 6 Baisakh 2084 (Possible day)');
  expect(text).toContain('Nepal time');
});

test('a bad link says what is wrong and leads on', async ({ page, open }) => {
  await open('/muhurat?ceremony=party&year=2200');
  await expect(page.getByText(/a ceremony that is not listed/)).toBeVisible();
  await page.getByRole('radio', { name: 'Other' }).click();
  await expect(page.getByText('Calendar data for this year is not available yet.')).toBeVisible();
  await button(page, 'Show this year').click();
  await expect(cards(page).first()).toContainText('Opening a business');
  await page.getByRole('checkbox', { name: 'Griha pravesh', exact: true }).click();
  await expect(cards(page)).toHaveText([/4 March 2027/]);
});
