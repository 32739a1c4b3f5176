import type { RateTable } from '@/core/api/forex';
import type { Instant } from '@/core/dates/types';
import { dayOfRates } from '@/core/forex/history';
import type { WatchedFile } from '../files/watched-file';
import { nepalDate } from '../forex/nepal-date';

/** `status` stays "ok" through a fault in the data, since a restart would not mend one. */
export async function readHealth(
  ratesFile: WatchedFile<RateTable>,
  packFile: WatchedFile<{ version: number }>,
  now: Instant,
) {
  const [rates, pack] = await Promise.all([ratesFile(), packFile()]);
  const faultOf = ({ value, damaged }: typeof rates | typeof pack) =>
    damaged ? 'damaged' : value ? undefined : 'missing';
  const publishedOn = rates.value?.publishedOn;
  const ageDays = publishedOn ? dayOfRates(nepalDate(now)) - dayOfRates(publishedOn) : undefined;
  return {
    status: 'ok',
    rates: { publishedOn, ageDays, fault: faultOf(rates) },
    pack: { version: pack.value?.version, fault: faultOf(pack) },
  };
}

export type Health = Awaited<ReturnType<typeof readHealth>>;
