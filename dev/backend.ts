import { createPrivateKey } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { signPack } from '@/almanac/signing/sign';
import { asInstant } from '@/core/dates/types';
import { buildServer } from '@/server/app';
import { openHistory } from '@/server/forex/history';
import { nepalDate } from '@/server/forex/nepal-date';
import { readSpreadsheet } from '@/server/forex/spreadsheet';
import { loadRates, saveRates } from '@/server/forex/store';
import { SIGNED_PACK_FILE } from '@/server/packs/routes';
import { readSettings } from '@/server/settings';

const DATA_DIR = join(__dirname, 'data');

const readText = (path: string) => readFile(join(__dirname, path), 'utf8');

/** Five days that Nepal Rastra Bank published. Rates that a developer put there stay. */
async function seedRates(): Promise<void> {
  if (await loadRates(DATA_DIR)) return;
  const { table, earlier } = readSpreadsheet(
    await readText('sample-rates.csv'),
    nepalDate(asInstant(Date.now())),
  );
  const history = await openHistory(DATA_DIR, table);
  history.fill(earlier);
  await history.save();
  await saveRates(DATA_DIR, table);
}

/** A pack that a developer put there stays. */
async function seedPack(): Promise<void> {
  const packFile = join(DATA_DIR, SIGNED_PACK_FILE);
  if (!existsSync(packFile)) {
    const pack = await readText('../assets/pack.json');
    const { version } = JSON.parse(pack) as { version: number };
    const key = createPrivateKey(await readText('signing-key.pem'));
    await writeFile(packFile, JSON.stringify(signPack(pack, version, key)));
  }
}

/** The real server on dev/data, with a pack signed by the dev key, and the feed's rates or the sample. */
export async function startDevBackend({ host, port }: { host: string; port: number }) {
  const FOREX_FEED_URL = process.env.FOREX_FEED_URL;
  await mkdir(DATA_DIR, { recursive: true });
  if (!FOREX_FEED_URL) await seedRates();
  await seedPack();
  const app = await buildServer(
    readSettings({ DATA_DIR, FOREX_FEED_URL, LOG_LEVEL: 'warn', PALM_WORKERS: '1' }),
  );
  const url = await app.listen({ host, port });
  return { url, close: () => app.close() };
}
