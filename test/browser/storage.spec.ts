import { readFileSync } from 'node:fs';
import { STORED_SAMPLES } from '../support/stored-samples';
import { expect, test } from './backend';

test.use({ permissions: ['notifications'] });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const stored = (page, key) => page.evaluate((name) => JSON.parse(localStorage.getItem(name)), key);

async function secondTab(page, path) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  await tab.getByRole('heading', { level: 1 }).first().waitFor();
  return tab;
}

async function eraseAll(page) {
  await button(page, 'Delete all local data').click();
  await button(page, 'Delete everything').click();
  await page.getByText('All local data was deleted.').waitFor();
}

for (const [list, path, name] of [
  ['shortlist', '/muhurat', /^Shortlist:/],
  ['pins', '/forex', /^Pin /],
  ['ticks', '/karmakanda/mahamrityunjaya', /rosary|water/],
]) {
  test(`two tabs keep and show each other’s ${list}`, async ({ page, open, standIn: _rates }) => {
    await open(path);
    const tabs = [page, await secondTab(page, path)];
    const ticked = (tab) => tab.getByRole('checkbox', { name, checked: true });
    for (const [index, tab] of tabs.entries()) await tab.getByRole('checkbox', { name }).nth(index).click();
    for (const tab of tabs) await expect(ticked(tab)).toHaveCount(2);
    await page.reload();
    await expect(ticked(page)).toHaveCount(2);
  });
}

test('a tab that missed the other’s change still keeps its favourite', async ({ page, context, open }) => {
  // A page that the browser has frozen hears no storage events.
  await context.addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));
  await open('/karmakanda/mahamrityunjaya');
  const other = await secondTab(page, '/karmakanda/sankalpa');
  await button(other, 'Add to favourites').waitFor();
  await button(page, 'Add to favourites').click();
  await button(other, 'Add to favourites').click();
  await expect
    .poll(() => stored(page, 'karmakanda'))
    .toMatchObject({ favourites: ['mahamrityunjaya', 'sankalpa'] });
});

test('the browser is asked for persistent storage only once there is something to lose', async ({
  page,
  open,
}) => {
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    window.asked = 0;
    navigator.storage.persist = () => (window.asked++, persist());
  });
  await open('/muhurat');
  const stars = page.getByRole('checkbox', { name: /^Shortlist:/ });
  await stars.first().waitFor();
  expect(await page.evaluate(() => window.asked)).toBe(0);
  await stars.nth(0).click();
  await stars.nth(1).click();
  expect(await page.evaluate(() => window.asked)).toBe(1);
});

test('a backup brings back all that was deleted, in both tabs', async ({ page, open }) => {
  const settings = { version: 1, language: 'en', theme: 'dark', homeSign: 5, timeZone: 'Australia/Sydney' };
  const made = [...new Map([...STORED_SAMPLES, ['settings', settings]])].filter(
    ([key]) => !['pack-checks', 'phone-calendar', 'reminders.expected', 'reminders.seen'].includes(key),
  );
  await open('/settings');
  await page.evaluate(
    (pairs) => pairs.forEach(([key, value]) => (localStorage[key] = JSON.stringify(value))),
    made,
  );
  await open('/settings');
  const other = await secondTab(page, '/reminders');
  await expect(button(other, /Aama’s birthday/)).toBeVisible();

  async function backUp() {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Back up/).click()]);
    const path = await download.path();
    const { records } = JSON.parse(readFileSync(path, 'utf8'));
    return { path, records };
  }
  const before = await backUp();

  await eraseAll(page);
  await expect(button(other, /Aama’s birthday/)).toHaveCount(0);
  for (const [key] of made) expect(await stored(other, key)).toBeNull();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /^Restore from/).click(),
  ]);
  await chooser.setFiles(before.path);
  await expect(page.getByText('Palm readings, without photos')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  await expect(button(other, /Aama’s birthday/)).toBeVisible();
  for (const [key] of made) expect(await stored(page, key)).not.toBeNull();
  expect((await backUp()).records).toEqual(before.records);

  await open('/palm');
  await button(page, /^Left hand/).click();
  await expect(page.getByText(before.records.palm.items[0].thumb.split('\n')[0])).toBeVisible();
});
