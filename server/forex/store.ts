import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod/mini';
import { rateTableSchema, type RateTable } from '@/core/api/forex';
import { replaceFile } from '../files/replace-file';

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

export const saveRates = (dataDir: string, table: RateTable) =>
  replaceFile(ratesFile(dataDir), JSON.stringify({ format: FORMAT, table }));
