import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { writeServiceWorker } from '@/scripts/service-worker';
import { startSite, WEB_BUILD } from '../support/site';

test.use({ serviceWorkers: 'allow' });

const controlled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

const SCRIPTS = '_expo/static/js/web';
const scriptNamed = (folder, start) =>
  `${SCRIPTS}/${readdirSync(`${folder}/${SCRIPTS}`).find((name) => name.startsWith(start))}`;

function copyOfBuild(info) {
  const folder = info.outputPath('site');
  cpSync(WEB_BUILD, folder, { recursive: true });
  const read = (file) => readFileSync(`${folder}/${file}`, 'utf8');
  const write = (file, text) => writeFileSync(`${folder}/${file}`, text);
  return { folder, read, write, rewrite: (file, from, to) => write(file, read(file).replace(from, to)) };
}

/** Looks for a new version, and gives the state in which its worker ends. */
const update = (page) =>
  page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    while (!['activated', 'redundant'].includes(installing.state))
      await new Promise((changed) => installing.addEventListener('statechange', changed));
    return installing.state;
  });

const noteReplacement = (page) =>
  page.evaluate(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.replaced = true)),
  );
const replacementState = (page) =>
  page.evaluate(() => window.replaced && navigator.serviceWorker.controller.state);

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
  await expect(page.getByText(/अपवित्रः पवित्रो वा/).first()).toBeAttached();
});

test('a new version leaves an open window working, and runs from the next opening', async ({
  page,
  context,
}, info) => {
  const { folder, rewrite } = copyOfBuild(info);
  const site = await startSite(folder);
  await page.goto(`${site.url}/settings`);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await controlled(page);

  rewrite('index.html', '<title>Ghadipala', '<title>Next');
  // The next version no longer has the script of one ritual text.
  rmSync(`${folder}/${scriptNamed(folder, 'mahamrityunjaya-')}`);
  await writeServiceWorker(folder);
  await noteReplacement(page);
  const other = await context.newPage();
  await other.goto(site.url);
  await expect.poll(() => replacementState(page), { timeout: 60_000 }).toBe('activated');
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

test('a visit in the middle of an upload keeps no wrong file', async ({ page }, info) => {
  const { folder, read, write, rewrite } = copyOfBuild(info);
  const site = await startSite(folder);
  await page.goto(site.url);
  await controlled(page);
  async function expectToOpen(title) {
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
    await expect(page).toHaveTitle(title, { timeout: 1000 });
  }

  const oldPage = read('index.html');
  const oldScript = oldPage.match(/_expo[^"]+\.js/g).at(-1);
  const script = oldScript.replace(/[0-9a-f]{32}/, 'a'.repeat(32));
  write(script, read(oldScript));
  rewrite('index.html', oldScript, script);
  rewrite('index.html', '<title>Ghadipala', '<title>Next');
  await writeServiceWorker(folder);
  const [newPage, code] = [read('index.html'), read(script)];

  write('index.html', oldPage);
  expect(await update(page)).toBe('redundant');
  write('index.html', newPage);

  // The host answers for a missing script with index.html.
  rmSync(`${folder}/${script}`);
  expect(await update(page)).toBe('redundant');
  expect(await page.evaluate(async (url) => (await fetch(url)).text(), `/${script}`)).toBe(newPage);
  await expectToOpen(/Ghadipala/);
  expect(
    await page.evaluate((url) => caches.match(url, { ignoreSearch: true }), `/${script}`),
  ).toBeUndefined();

  write(script, code.slice(0, code.length / 2));
  expect(await update(page)).toBe('redundant');

  await noteReplacement(page);
  write(script, code);
  await expect(async () => {
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    expect(await replacementState(page)).toBe('activated');
  }).toPass({ timeout: 60_000 });
  await expectToOpen('Next');
  site.close();
});
