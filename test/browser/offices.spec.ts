import { readFileSync } from 'node:fs';
import axe from 'axe-core';
import ICAL from 'ical.js';
import { expect, test } from '../support/browser';

const button = (page, name) => page.getByRole('button', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const answer = (page) => page.getByRole('main').getByRole('status');

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await file.path(), 'utf8');
}

async function openFile(page, text, encoding = 'utf8') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Open a workbook or CSV file').click(),
  ]);
  await chooser.setFiles({ name: 'pupils.csv', mimeType: 'text/csv', buffer: Buffer.from(text, encoding) });
}

async function pickDate(page, field, day, month, yearsBack = 0) {
  await button(page, new RegExp(`^${field}:`)).click();
  for (let year = 0; year < yearsBack; year++) await button(page, 'Previous year').click();
  await choose(page.getByRole('radiogroup', { name: 'Month' }), month);
  await page
    .getByRole('radiogroup', { name: 'Day', exact: true })
    .getByRole('radio')
    .nth(day - 1)
    .click();
  await button(page, 'Done').click();
  await button(page, 'Done').waitFor({ state: 'detached' });
}

async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(`axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] })`);
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('date tools answer offline', async ({ page, context, open }) => {
  await open('/date-tools');
  await context.setOffline(true);

  await pickDate(page, 'Date of birth', 22, 'Baisakh', 3);
  await expect(answer(page)).toContainText('3 years 8 months 1 day');
  await expect(button(page, /By date/)).toContainText('22 Baisakh 2084');
  await expect(button(page, /By tithi: Vaishakha Shukla Purnima/)).toContainText('20 May 2027');
  await expectAccessible(page);

  await choose(page, 'Days between');
  await pickDate(page, 'From', 1, 'Bhadra');
  await pickDate(page, 'To', 31, 'Bhadra');
  await expect(answer(page)).toContainText('30 days');

  await choose(page, 'Working days');
  await expect(answer(page)).toContainText('21 days');
  await button(page, /Holidays that apply/).click();
  await page.getByRole('switch', { name: 'Women' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(answer(page)).toContainText('20 days');
  await pickDate(page, 'To', 1, 'Bhadra', 5);
  await button(page, 'Some holidays are not known').click();
  await expect(page.getByText('The holidays of 2078–2079 are not known')).toBeVisible();
  await button(page, 'Close').click();

  await choose(page, 'Add or subtract');
  await page.getByLabel('Number of days').fill('३५');
  await expect(answer(page)).toContainText('5 Ashwin 2083');
  await page.getByLabel('Number of days').fill('99999');
  await expect(page.getByText('The calendar covers')).toBeVisible();
  await page.getByLabel('Number of days').fill('1.5');
  await expect(page.getByText('Write a whole number')).toBeVisible();

  await choose(page, 'Fiscal year');
  await expect(answer(page)).toContainText('2083/84');
});

test('a pasted column is converted once its era and order are stated', async ({ page, context, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/bulk-convert');
  await context.setOffline(true);
  await page.getByRole('textbox').fill('Joined\n01/05/2021\n\n३१ मे २०२५\n31/02/2021');
  await expect(page.getByRole('table')).toHaveCount(0);
  await choose(page, 'AD to BS');
  await expect(answer(page)).toContainText('2 not converted');
  await choose(page, 'Day first');
  await expect(answer(page)).toContainText('1 not converted');
  await expectAccessible(page);
  await button(page, 'Copy results').click();
  await expect(page.getByText('Copied')).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split(/\r?\n/)).toEqual([
    'BS date\tWeekday\tNote',
    '2078-01-18\tSaturday\t',
    '\t\t',
    '2082-02-17\tSaturday\t',
    '\t\tFebruary 2021 has 28 days, so there is no day 31.',
    '',
  ]);
});

test('a long paste is taken whole, without filling the field', async ({ page, context, open }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await open('/bulk-convert');
  await page.evaluate(() => navigator.clipboard.writeText('2078-01-18\n'.repeat(30_000)));
  await page.getByRole('textbox').press('ControlOrMeta+V');
  await expect(page.getByText('Pasted list')).toBeVisible();
  await choose(page, 'BS to AD');
  await expect(answer(page)).toContainText('30000 converted');
});

test('a file is converted up to the limit, and refused past it', async ({ page, context, open }) => {
  await open('/bulk-convert');
  await context.setOffline(true);
  const full = `Name;Born;Joined\r\n${'सीता;2060-02-03;2078-01-18\r\n'.repeat(100_000)}`;
  await openFile(page, full);
  await choose(page, 'Joined');
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[aria-valuenow]')),
    choose(page, 'BS to AD'),
  ]);
  await expect(answer(page)).toContainText('100000 converted');
  const lines = (await download(page, 'Save as CSV')).split('\r\n');
  expect(lines[0]).toBe('\uFEFFName,Born,Joined,AD date,Weekday,Note');
  expect(lines.slice(100_000)).toEqual(['सीता,2060-02-03,2078-01-18,2021-05-01,Saturday,', '']);

  await button(page, 'Remove this list').click();
  await openFile(page, `${full}Ram;;`);
  await expect(page.getByText('more than 100,000 rows')).toBeVisible();
  await button(page, 'Remove this list').click();
  await openFile(page, 'René,2078-01-18', 'latin1');
  await expect(page.getByText('Save it as “CSV UTF-8”')).toBeVisible();
});

test('holidays download offline as .ics and CSV', async ({ page, context, open }) => {
  await open('/print?what=holidays&year=2082');
  await context.setOffline(true);
  const [first] = new ICAL.Component(ICAL.parse(await download(page, '.ics'))).getAllSubcomponents('vevent');
  const { summary, startDate } = new ICAL.Event(first);
  expect([summary, `${startDate}`]).toEqual(['Nepali New Year', '2025-04-14']);
  expect(await download(page, 'CSV')).toContain('2082-01-01,2025-04-14,Monday,Nepali New Year,Nationwide');
});

// 32 days in six rows; Tihar in six rows; four fortnights; Dashain with Tihar; the longest lists.
const FULLEST_PAGES = [
  ['layout=twelve&year=2084', [842, 595], 12],
  ['layout=twelve&year=2082', [842, 595], 12],
  ['layout=year&year=2082', [595, 842]],
  ['what=panchanga&month=2083-03', [595, 842]],
  ['what=panchanga&month=2083-07', [595, 842]],
  ['what=holidays&year=2084', [595, 842]],
  ['what=holidays&year=2082', [595, 842], 2],
];

for (const language of ['en', 'ne'])
  test(`each printout fits its A4 sheets in ${language}, offline`, async ({ page, context, open }) => {
    for (const [query, size, count = 1] of FULLEST_PAGES) {
      await context.setOffline(false);
      await open(`/print?${query}`, { settings: { language } });
      await page.evaluate(async () => {
        await document.fonts.ready;
        // An open print dialog would keep the page from being printed to a PDF below.
        window.print = () => (window.printedAs = document.title);
      });
      await context.setOffline(true);
      await button(page, 'PDF').click();
      await expect.poll(() => page.evaluate(() => window.printedAs)).toMatch(/^[a-z]+-208/);

      const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
      const sheets = [...pdf.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g)].map((box) =>
        box.slice(1).map(Math.round),
      );
      expect(sheets, query).toEqual(Array(count).fill(size));
      expect(new Set(pdf.match(/(?<=\/FontName \/\w+\+)[^-\s]+/g))).toEqual(new Set(['NotoSansDevanagari']));

      await page.emulateMedia({ media: 'print' });
      const overflows = await page
        .locator('article main, article section')
        .evaluateAll((parts) =>
          parts.flatMap((part) => [
            part.scrollHeight - part.clientHeight,
            part.scrollWidth - part.clientWidth,
          ]),
        );
      expect(overflows.length).toBeGreaterThan(count);
      expect.soft(Math.max(...overflows), query).toBeLessThan(2);
      await page.emulateMedia({ media: null });
    }
    await page.keyboard.press('Tab');
    await expect(page.locator('article')).toHaveCount(0);
  });

test('at a desk, a birth date is typed into the date sheet, in either era', async ({ page, open }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await open('/date-tools');
  await page.getByRole('button', { name: 'Date of birth' }).click();
  const typed = page.getByLabel('Type or paste a date');

  await typed.fill('२०८३/९/३२');
  await typed.press('Enter');
  await expect(page.getByRole('alert')).toContainText('30 days');
  await expect(page.getByRole('button', { name: 'Done' })).toBeDisabled();

  await typed.fill('1 May 2021');
  await typed.press('Enter');
  await expect(page.getByRole('button', { name: 'Date of birth: 18 Baisakh 2078' })).toBeVisible();
});
