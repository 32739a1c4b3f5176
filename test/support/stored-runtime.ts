import { openRecords } from '@/lib/storage/records';
import { createStandIns } from '../stand-ins/services';

/** As much of a runtime as storage and the backup need, on a phone that holds these `[key, value]` pairs. */
export function runtimeHolding(pairs = [], services = createStandIns()) {
  for (const [key, value] of pairs)
    services.storage.items.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  const onUnsaved = jest.fn();
  return {
    services,
    records: openRecords(services, onUnsaved),
    onUnsaved,
    items: services.storage.items,
    stored: (key) => JSON.parse(services.storage.items.get(key)),
  };
}
