import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '@/test/support/now';
import { createApiStandIn } from './api';
import { createNetworkStandIn } from './network';
import { createNotificationsStandIn } from './notifications';
import { createPackTrustStandIn } from './pack-trust';
import { createPhotosStandIn } from './photos';
import { createPicturesStandIn } from './pictures';
import { createPrinterStandIn } from './printer';
import { createFilesStandIn, createStorageStandIn } from './storage';

/** Stands still until a test sets it. */
function createClockStandIn(start: string) {
  let now = Date.parse(start);
  const listeners = new Set<() => void>();
  return {
    now: () => now,
    onResume(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    set: (iso: string) => void (now = Date.parse(iso)),
    resume: () => listeners.forEach((listener) => listener()),
  };
}

/** A fresh, offline phone. Any service can be replaced by naming it. */
export function createStandIns({
  now = TEST_NOW,
  language = 'en',
  timeZone = 'Asia/Kathmandu',
  ...services
} = {}) {
  return {
    clock: createClockStandIn(now),
    system: {
      language: () => language,
      timeZone: jest.fn(() => timeZone),
      locateZone: jest.fn(async () => ({ kind: 'refused' })),
      openSettings: jest.fn(async () => undefined),
      newId: randomUUID,
      keepAwake: jest.fn(() => jest.fn()),
    },
    storage: createStorageStandIn(),
    files: createFilesStandIn(),
    clipboard: { copy: jest.fn(async () => undefined) },
    sharing: {
      shareText: jest.fn(async () => 'shared'),
      saveFile: jest.fn(async () => undefined),
      forgetSavedFiles: jest.fn(async () => undefined),
    },
    filePicker: {
      pickText: jest.fn(async () => ({ kind: 'cancelled' })),
      pickBytes: jest.fn(async () => ({ kind: 'cancelled' })),
    },
    notifications: createNotificationsStandIn(),
    photos: createPhotosStandIn(),
    pictures: createPicturesStandIn(),
    printer: createPrinterStandIn(),
    network: createNetworkStandIn(),
    api: createApiStandIn(),
    packTrust: createPackTrustStandIn(),
    ...services,
  };
}
