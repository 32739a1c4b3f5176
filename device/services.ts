import type { Services } from '@/lib/services/services';
import { createApi } from './api';
import { clipboard } from './clipboard';
import { filePicker } from './file-picker';
import { createFiles } from './files';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createPackTrust } from './pack-trust';
import { photos } from './photos';
import { createPictures } from './pictures';
import { createPrinter } from './printer';
import { sharing } from './sharing';
import { createStorage } from './storage';
import { clock, system } from './system';

/** The real services, given the backend's address and the keys that may sign a pack. */
export function deviceServices({ apiUrl, packKeys }: { apiUrl?: string; packKeys?: string }): Services {
  return {
    clock,
    system,
    storage: createStorage(),
    files: createFiles(),
    clipboard,
    sharing,
    filePicker,
    notifications: createNotifications(),
    photos,
    pictures: createPictures(),
    printer: createPrinter(),
    network: createNetwork(),
    api: createApi(apiUrl),
    packTrust: createPackTrust(packKeys),
  };
}
