import { asInstant, type Instant, MINUTE_MS } from '@/core/dates/types';
import { problemOf, whileConnected, type DownloadProblem } from '@/lib/query/connection';
import { perRuntime, type Runtime } from '@/lib/runtime/runtime';
import { packChecksOf } from './checks';
import { STORED_PACK, toStoredPack } from './stored-pack';
import type { PackRefusal } from './verify';

/** Short, because holidays are declared as late as the night before. */
const FRESH_MS = 6 * 60 * MINUTE_MS;

/** Keeps a switch between apps from downloading the same unusable pack each time. */
const REST_MS = 10 * MINUTE_MS;

export type UpdateFailure = PackRefusal | DownloadProblem | 'not-saved';
export type UpdateOutcome = 'installed' | 'up-to-date' | UpdateFailure;

/** Rejects only when no whole answer came. Screens get the new pack once it is safely stored. */
async function update({ services, pack }: Runtime): Promise<UpdateOutcome> {
  const current = pack.getState().almanac;
  const signed = await whileConnected(services, (signal) =>
    services.api.latestPack(current.version, { signal }),
  );
  if (!signed) return 'up-to-date';

  const { verifyPack } = await import('./verify');
  const almanac = await verifyPack(signed, current, services.packTrust);
  if (typeof almanac === 'string') return almanac;
  try {
    await services.files.writeText(STORED_PACK, toStoredPack(signed));
  } catch {
    return 'not-saved';
  }
  pack.setState({ almanac });
  return 'installed';
}

export const packUpdatesOf = perRuntime((runtime) => {
  const { clock, network } = runtime.services;
  const checks = packChecksOf(runtime);
  let running: Promise<UpdateOutcome> | undefined;
  let refusedAt = asInstant(0);

  const versionInUse = () => `${runtime.pack.getState().almanac.version}`;

  /** The installed pack was damaged, or gave way to a new release's own. */
  const isReplaced = () => ![versionInUse(), ''].includes(runtime.settings.store.getState().dataPackVersion);

  async function run(): Promise<UpdateOutcome> {
    try {
      const outcome = await update(runtime);
      if (outcome !== 'installed' && outcome !== 'up-to-date') {
        refusedAt = clock.now();
        return outcome;
      }
      if (outcome === 'installed' || isReplaced())
        await runtime.settings.update({ dataPackVersion: versionInUse() });
      await checks.update({ checkedAt: clock.now() });
      return outcome;
    } catch (error) {
      return problemOf(error, runtime.services);
    }
  }

  /** A call made while another runs shares its outcome. */
  const check = () => (running ??= run().finally(() => (running = undefined)));

  /** A time in the future was noted under a wrong clock, and does not count. */
  const isWithin = (span: number, then: Instant) => clock.now() >= then && clock.now() < then + span;

  async function checkIfDue(): Promise<void> {
    await checks.loaded;
    const isChecked = isWithin(FRESH_MS, checks.store.getState().checkedAt) && !isReplaced();
    if (isChecked || isWithin(REST_MS, refusedAt)) return;
    if (await network.isOnline()) await check();
  }

  return { check, checkIfDue };
});
