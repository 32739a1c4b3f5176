import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { signPack } from '@/almanac/signing/sign';
import { asInstant } from '@/core/dates/types';
import { buildServer } from '@/server/app';
import { nepalDate } from '@/server/forex/nepal-date';
import { readSpreadsheet } from '@/server/forex/spreadsheet';
import { loadRates, saveRates } from '@/server/forex/store';
import { SIGNED_PACK_FILE } from '@/server/packs/routes';
import { readSettings } from '@/server/settings';

const DATA_DIR = join(__dirname, 'data');

const readText = (path: string) => readFile(join(__dirname, path), 'utf8');

/** Fills what is missing, so that rates or a pack that a developer put there stay. */
async function seedData(): Promise<void> {
  await mkdir(DATA_DIR, { recursive: true });
  if (!(await loadRates(DATA_DIR))) {
    const { table } = readSpreadsheet(await readText('sample-rates.csv'), nepalDate(asInstant(Date.now())));
    await saveRates(DATA_DIR, table);
  }
  const packFile = join(DATA_DIR, SIGNED_PACK_FILE);
  if (!existsSync(packFile)) {
    const pack = await readText('../assets/pack.json');
    const { version } = JSON.parse(pack) as { version: number };
    const key = createPrivateKey(await readText('signing-key.pem'));
    await writeFile(packFile, JSON.stringify(signPack(pack, version, key)));
  }
}

/** The real server on dev/data, with the sample rates and a pack signed by the dev key. */
export async function startDevBackend({ host, port }: { host: string; port: number }) {
  await seedData();
  const app = await buildServer(readSettings({ DATA_DIR, LOG_LEVEL: 'warn', PALM_WORKERS: '1' }));
  const url = await app.listen({ host, port });
  return { url, close: () => app.close() };
}
