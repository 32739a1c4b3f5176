import { MINUTE_MS } from '@/core/dates/types';
import { isUsableZone, NEPAL_ZONE, wallClock } from '@/core/dates/zone';
import type { Present, Runtime } from './runtime';
import type { Services } from '@/lib/services/services';
import { DEVICE_ZONE, type Settings } from './settings';

/** A zone that the runtime rejects gives way to the device's, and that to Nepal's, which needs no tables. */
function usableZone({ system }: Services, chosen: string): string {
  if (chosen !== DEVICE_ZONE && isUsableZone(chosen)) return chosen;
  const device = system.timeZone();
  return isUsableZone(device) ? device : NEPAL_ZONE;
}

export function readPresent(services: Services, settings: Settings): Present {
  const now = services.clock.now();
  const zone = usableZone(services, settings.timeZone);
  return { now, zone, today: wallClock(now, zone).day };
}

/** Keeps the runtime's present time current: on each minute, on resume and when the settings change. */
export function followClock({ services, settings, present }: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const awaitNextMinute = () =>
    (timer = setTimeout(refresh, MINUTE_MS - (present.getState().now % MINUTE_MS)));
  function refresh() {
    clearTimeout(timer);
    present.setState(readPresent(services, settings.store.getState()));
    awaitNextMinute();
  }
  awaitNextMinute();
  const stops = [
    services.clock.onResume(refresh),
    settings.store.subscribe(refresh),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
