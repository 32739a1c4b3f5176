import { appendFileSync, copyFileSync, cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runCommand } from '../node/real-server';
import { TEST_NOW } from '@/test/support/now';
import { trustKey } from '../support/pack-key';
import { expect, test } from './backend';

async function almanac(...args: string[]) {
  const { code, stdout, stderr } = await runCommand('almanac/cli.ts', args);
  expect(code, stderr).toBe(0);
  return stdout;
}

/** The edits of docs/operating/almanac-tables.md, for the first year that is still provisional. */
function editTables(sources: string) {
  const read = (table: string) => readFileSync(join(sources, table), 'utf8');
  const add = (table: string, row: string) => appendFileSync(join(sources, table), `${row}\n`);

  const year = /^(\d+),.*provisional,provisional/m.exec(read('years.csv'))[1];
  writeFileSync(
    join(sources, 'years.csv'),
    read('years.csv').replace('provisional,provisional', 'published,checked'),
  );
  add('holidays/notices.csv', `${year},Ministry of Home Affairs,गृह मन्त्रालय`);
  add('holidays/days.csv', `${year},nepali-new-year,${year}-01-01,,gazetted`);

  add('holidays/holidays.csv', 'cold-wave,national,,Cold wave holiday,शीतलहर बिदा,,');
  add('holidays/days.csv', '2083,cold-wave,2083-09-23,,gazetted');

  add('approvals.csv', `${year},Nepal Panchanga Nirnayak Bikas Samiti,123/083-84,2083-09-20`);

  const version = Number(/\d+/.exec(read('version.csv'))) + 1;
  writeFileSync(join(sources, 'version.csv'), `version\n${version}\n`);
  return { year, version };
}

test('the operator\'s page leads to a badge that says "Certified"', async ({
  page,
  open,
  site,
  backend,
}, info) => {
  const [key, sources, pack, signed] = ['key.pem', 'sources', 'pack.json', 'signed.json'].map((name) =>
    info.outputPath(name),
  );
  const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).first();
  async function publishWith(privateKey: string) {
    await almanac('sign', '--key', privateKey, '--pack', pack, '--out', signed);
    copyFileSync(signed, join(backend.dataDir, 'signed-pack.json'));
    await page.getByRole('button', { name: 'Check for updates' }).click();
  }

  const [, publicKey] = /EXPO_PUBLIC_PACK_KEYS=(\w+)/.exec(await almanac('keygen', '--out', key));
  await trustKey(page, publicKey);

  // The check on opening must not take the pack before the button does.
  const checked = JSON.stringify({ version: 1, checkedAt: Date.parse(TEST_NOW) });
  await page.addInitScript((text) => localStorage.setItem('pack-checks', text), checked);

  cpSync('almanac/sources', sources, { recursive: true });
  const { year, version } = editTables(sources);
  await almanac('build', '--sources', sources, '--out', pack);
  const newYear = `${year}-01-01`;
  expect(JSON.parse(await almanac('days', newYear, newYear, '--pack', pack)).isHoliday).toBe(true);

  await open(`/day/${newYear}`);
  await expect(shown(/provisional/i)).toBeVisible();
  await expect(shown(/Certified/)).toBeHidden();
  await open('/');
  await page.getByRole('tab', { name: 'Settings' }).click();

  const untrusted = info.outputPath('untrusted.pem');
  await almanac('keygen', '--out', untrusted);
  await publishWith(untrusted);
  await expect(shown('a key that this app does not know')).toBeVisible();
  await publishWith(key);
  await expect(shown(`Updated to version ${version}.`)).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(shown('Cold wave holiday')).toBeVisible();

  site.backend = undefined;
  await open(`/day/${newYear}`);
  await page.getByRole('button', { name: 'Certified year' }).click();
  await expect(shown('Certified by Nepal Panchanga Nirnayak Bikas Samiti')).toBeVisible();
  await expect(shown('123/083-84')).toBeVisible();
});
