import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod/mini';
import { rateTableSchema, type RateTable } from '@/core/api/forex';
import { dayOfRates } from '@/core/forex/history';
import { replaceFile } from '../files/replace-file';
import { mergeSameDay, NEAR_DAYS, wildRates } from './review';

const FORMAT = 1;
const storedSchema = z.object({ format: z.literal(FORMAT), tables: z.array(rateTableSchema) });

export const historyFile = (dataDir: string) => join(dataDir, 'forex-history.json');

/** Every day's table, oldest first. */
export function readStoredHistory(text: string): RateTable[] {
  const { data } = storedSchema.safeParse(JSON.parse(text));
  if (!data) throw new Error('It is not a stored history of rates.');
  return data.tables;
}

/** Opens the history to add to it. `current` is the table being served, which is one of its days. */
export async function openHistory(dataDir: string, current: RateTable | undefined) {
  const file = historyFile(dataDir);
  const text = await readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  const days = new Map<number, RateTable>();
  const put = (table: RateTable) => void days.set(dayOfRates(table.publishedOn), table);
  let damaged = false;
  try {
    if (text) readStoredHistory(text).forEach(put);
  } catch {
    damaged = true;
  }
  if (current) put(current);

  function nearest(day: number): RateTable | undefined {
    for (let apart = 0; apart <= NEAR_DAYS; apart++) {
      const table = days.get(day + apart) ?? days.get(day - apart);
      if (table) return table;
    }
    return undefined;
  }

  return {
    put,
    has: (day: number) => days.has(day),
    remove: ({ publishedOn }: RateTable) => days.delete(dayOfRates(publishedOn)),

    /** Adds past days, given newest first. Each is judged by the nearest kept day. Returns why any was left out. */
    fill(tables: readonly RateTable[], { confirmed = false } = {}): string[] {
      return tables.flatMap((table) => {
        const neighbour = nearest(dayOfRates(table.publishedOn));
        const doubts = confirmed ? [] : wildRates(neighbour, table);
        if (doubts.length > 0) return `${table.publishedOn}: ${doubts.join(' ')}`;
        put(mergeSameDay(neighbour, table));
        return [];
      });
    },

    async save(): Promise<void> {
      // A damaged history must not hold up today's rates, and may still be mended by hand.
      if (damaged && text) await replaceFile(`${file}.damaged-${Date.now()}`, text);
      const tables = [...days].sort(([a], [b]) => a - b).map(([, table]) => table);
      const changed = JSON.stringify({ format: FORMAT, tables });
      if (changed !== text) await replaceFile(file, changed);
    },
  };
}
