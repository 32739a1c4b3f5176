import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { startSite, WEB_BUILD } from '../support/site';

test.use({ serviceWorkers: 'allow' });

const controlled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test('once opened, the app installs and starts with no network at all', async ({ page, context }) => {
  const site = await startSite();
  await page.goto(site.url);
  await controlled(page);
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  site.close();
  await context.setOffline(true);
  await page.goto(`${site.url}/day/2083-09-23`);
  await expect(page.getByTestId('hero')).toContainText('Aunsi');
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').length))
    .toBe(4);
  await page.goto(`${site.url}/karmakanda/mahamrityunjaya`);
  await expect(page.getByText(/त्र्यम्बकं यजामहे/).first()).toBeAttached();
});

test('a new version leaves an open window working, and runs from the next opening', async ({
  page,
  context,
}, info) => {
  const folder = info.outputPath('site');
  cpSync(WEB_BUILD, folder, { recursive: true });
  const rewrite = (file, from, to) =>
    writeFileSync(`${folder}/${file}`, readFileSync(`${folder}/${file}`, 'utf8').replace(from, to));
  const site = await startSite(folder);
  await page.goto(`${site.url}/settings`);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await controlled(page);

  rewrite('index.html', '<title>Ghadipala', '<title>Next');
  rewrite('service-worker.js', /("index\.html",\s*"?revision"?:\s*")\w+/, '$1next');
  // The next version no longer has the script of one ritual text.
  const [entry, script] = /\{url:"([^"]*\/mahamrityunjaya-[^"]*)".*?\},/.exec(
    readFileSync(`${folder}/service-worker.js`, 'utf8'),
  );
  rewrite('service-worker.js', entry, '');
  rmSync(`${folder}/${script}`);
  await page.evaluate(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.replaced = true)),
  );
  const other = await context.newPage();
  await other.goto(site.url);
  await expect
    .poll(() => page.evaluate(() => window.replaced && navigator.serviceWorker.controller.state), {
      timeout: 60_000,
    })
    .toBe('activated');
  await other.close();

  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: 'Karmakanda' }).click();
  await page.getByRole('button', { name: /^Mahamrityunjaya/ }).click();
  await expect(page.getByTestId('reader')).toBeVisible();
  await expect(page).toHaveTitle(/Ghadipala/);

  await page.goto(`${site.url}/settings`);
  await expect(page).toHaveTitle('Next');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
  site.close();
});
