import { readFileSync } from 'node:fs';

import axe from 'axe-core';
import ICAL from 'ical.js';

import { expect, swipesReady, test } from '../support/browser';
import { aReminder } from '../support/reminders';

const BACKUP = 'test/fixtures/stored/reminders-backup-v1.json';

test.use({ permissions: ['notifications'] });

const button = (page, name) => page.getByRole('button', { name, exact: true });

function store(page, reminders) {
  return page.addInitScript((records) => {
    if (sessionStorage.stored) return;
    sessionStorage.stored = 'yes';
    for (const record of records)
      localStorage[`reminder.${record.id}`] = JSON.stringify({ version: 1, ...record });
  }, reminders);
}

async function drag(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 20 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a reminder survives a reload, rings as a real notification, and its tap opens the day', async ({
  page,
  open,
}) => {
  await page.addInitScript(() => {
    window.rung = [];
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        window.rung.push(this);
      }
    };
  });
  await open('/reminders');
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await button(page, 'New reminder').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Puja</b>');
  await button(page, 'Time: 11:00 am').click();
  await page.getByRole('radiogroup', { name: 'Minute' }).getByRole('radio', { name: '30' }).click();
  await button(page, 'Done').click();
  await button(page, 'Save').dblclick();
  await expect(button(page, /<b>Puja/)).toHaveCount(1);
  await expect(page).toHaveURL('/reminders');

  await page.reload();
  await expect(button(page, /<b>Puja/)).toContainText('11:30 am');
  await page.clock.fastForward('01:20:00');
  expect(await page.evaluate(() => window.rung.length)).toBe(0);
  await page.clock.fastForward('10:00');
  await expect
    .poll(() => page.evaluate(() => window.rung.map(({ title }) => title)))
    .toEqual(['<b>Puja</b>']);
  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  await page.evaluate(() => window.rung[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL('/day/2083-09-23');
});

test('a short swipe shows Delete, a long one deletes, and Undo brings it back', async ({ page, open }) => {
  await store(page, [aReminder()]);
  await open('/reminders');
  const row = button(page, /Puja/);
  await swipesReady(page);
  await drag(page, row, 100);
  await button(page, 'Delete').click();
  await expect(row).toHaveCount(0);
  await button(page, 'Undo').click();
  await drag(page, row, 260);
  await expect(row).toHaveCount(0);
  await page.reload();
  await expect(page.getByText(/No reminders yet/)).toBeVisible();
});

test('typed text is not lost to either Back button without a question', async ({ page, open }) => {
  await open('/reminders');
  await button(page, 'New reminder').click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Half typed');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(title).toHaveValue('Half typed');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText(/No reminders yet/)).toBeVisible();
  await button(page, 'New reminder').click();
  await expect(title).toHaveValue('');
});

test('a backup restores, backs up the same, and exports dates that a parser reads', async ({
  page,
  open,
}) => {
  async function download(name) {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    return readFileSync(await file.path(), 'utf8');
  }
  await open('/settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, /Restore from/).click(),
  ]);
  await chooser.setFiles(BACKUP);
  await button(page, 'Restore').click();
  await expect(page.getByText('The backup was restored.')).toBeVisible();

  expect(JSON.parse(await download(/Back up/)).records.reminder.items).toEqual(
    JSON.parse(readFileSync(BACKUP, 'utf8')).reminders,
  );
  const events = new ICAL.Component(ICAL.parse(await download(/Export to another/))).getAllSubcomponents(
    'vevent',
  );
  const starts = (title) =>
    events
      .filter((event) => event.getFirstPropertyValue('summary') === title)
      .map((event) => `${event.getFirstPropertyValue('dtstart')}`);
  expect(starts('Sita’s wedding, "Hotel Annapurna"')).toEqual(['2027-01-24T03:32:00Z']);
  expect(starts('बुबाको श्राद्ध')).toHaveLength(20);
  expect(starts('बुबाको श्राद्ध')[0]).toBe('2027-02-20T01:15:00Z');
});

test('a list of a thousand draws only the rows in reach', async ({ page, open }) => {
  await store(
    page,
    Array.from({ length: 1000 }, (_, index) => aReminder({ id: `r${index}` })),
  );
  await open('/reminders');
  await expect(button(page, /Puja/).nth(12)).toBeAttached();
  await page.clock.runFor(3000);
  expect(await button(page, /Puja/).count()).toBeLessThan(60);
});

test('the list, the tithi form and its sheets have no accessibility violation', async ({ page, open }) => {
  async function expectNoViolation() {
    await page.clock.runFor(500);
    const { violations } = await page.evaluate(() =>
      window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
    );
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
  await store(page, JSON.parse(readFileSync(BACKUP, 'utf8')).reminders);
  await open('/reminders');
  await page.evaluate(axe.source);
  await swipesReady(page);
  await drag(page, button(page, /Aama/), 100);
  await expectNoViolation();
  await button(page, /बुबाको/).click();
  await expectNoViolation();
  await page.getByRole('radio', { name: 'By its name' }).click();
  for (const field of [/^Tithi:/, /^Time:/]) {
    await button(page, field).click();
    await expectNoViolation();
    await button(page, 'Done').click();
  }
});
