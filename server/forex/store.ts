import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod/mini';
import { rateTableSchema, type RateTable } from '@/core/api/forex';

const FORMAT = 1;
const storedSchema = z.object({ format: z.literal(FORMAT), table: rateTableSchema });

export const ratesFile = (dataDir: string) => join(dataDir, 'forex.json');

export function readStoredRates(text: string): RateTable {
  const { data } = storedSchema.safeParse(JSON.parse(text));
  if (!data) throw new Error('It is not a stored rate table. Write it with "npm run forex -- FILE".');
  return data.table;
}

/** The stored table, unless it is missing or damaged. */
export function loadRates(dataDir: string): Promise<RateTable | undefined> {
  return readFile(ratesFile(dataDir), 'utf8')
    .then(readStoredRates)
    .catch(() => undefined);
}

/** Replaces the stored table in one step, so that neither a reader nor a crash meets half of it. */
export async function saveRates(dataDir: string, table: RateTable): Promise<void> {
  const draft = `${ratesFile(dataDir)}.${randomUUID()}.tmp`;
  await mkdir(dataDir, { recursive: true });
  try {
    await writeFile(draft, JSON.stringify({ format: FORMAT, table }), { flush: true });
    await rename(draft, ratesFile(dataDir));
  } finally {
    await rm(draft, { force: true });
  }
}
