import { createContext } from 'react';
import type { Api } from './api';
import type { Clipboard } from './clipboard';
import type { FilePicker } from './file-picker';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { PackTrust } from './pack-trust';
import type { PhoneCalendar } from './phone-calendar';
import type { Photos } from './photos';
import type { Pictures } from './pictures';
import type { Printer } from './printer';
import type { Sharing } from './sharing';
import type { FileStore, KeyValueStorage } from './storage';
import type { Clock, System } from './system';
import type { Widgets } from './widgets';

/** All that the app needs from outside itself. An entry point or a test hands it in. */
export interface Services {
  readonly clock: Clock;
  readonly system: System;
  readonly storage: KeyValueStorage;
  readonly files: FileStore;
  readonly clipboard: Clipboard;
  readonly sharing: Sharing;
  readonly filePicker: FilePicker;
  readonly notifications: Notifications;
  readonly photos: Photos;
  readonly pictures: Pictures;
  readonly printer: Printer;
  readonly network: Network;
  readonly api: Api;
  readonly packTrust: PackTrust;
  /** These two are missing in a browser and in Expo Go. */
  readonly widgets?: Widgets;
  readonly phoneCalendar?: PhoneCalendar;
}

export const ServicesContext = createContext<Services | undefined>(undefined);
