import { inspect } from 'node:util';
import { Thread } from './thread';

export type Platform = 'android' | 'ios';

/** A notification as expo-notifications hands it to the system. */
export interface Alarm {
  identifier: string;
  content: { title?: string; body?: string; data?: Record<string, unknown> };
  trigger: { type?: string; timestamp?: number; channelId?: string } | null;
}

/** What outlives the app's process. Hand it to a second phone to start the app again. */
export const emptyDisk = () => ({
  storage: new Map<string, string>(),
  files: new Map<string, string>(),
  folders: new Set<string>(),
  alarms: new Map<string, Alarm>(),
  channels: new Map<string, { name: string; importance: number }>(),
});

export interface DeviceOptions {
  platform: Platform;
  language: string;
  zone: string;
  scheme: 'light' | 'dark';
  screen: { width: number; height: number; scale: number; fontScale: number };
  insets: { top: number; bottom: number; left: number; right: number };
  disk: ReturnType<typeof emptyDisk>;
  /** Whether one of each widget is on Android's home screen. */
  hasWidgets?: boolean;
  /** The link or the notification that starts the app. */
  link?: string;
  tapped?: Alarm;
  /** Answers the app's requests, with no socket. Without it the phone is offline. */
  backend?(url: string): { status: number; body: string };
}

export type NativeModule = Record<string, unknown>;

/** The state that the native modules share. */
export class Device {
  /** Every exception, and every warning or error in the log. */
  readonly faults: string[] = [];
  readonly thread = new Thread((error) => this.faults.push(inspect(error)));
  /** React Native's own JavaScript modules, which the native side calls. */
  readonly callable = new Map<string, () => { emit(name: string, body: unknown): void }>();
  private readonly calls = new Map<string, unknown[][]>();

  constructor(readonly options: DeviceOptions) {}

  emit(name: string, body: unknown) {
    this.thread.post(() => this.callable.get('RCTDeviceEventEmitter')?.().emit(name, body));
  }

  /** The arguments of each call so far to a method, such as "ExpoSharing.shareAsync". */
  callsTo(method: string): unknown[][] {
    if (!this.calls.has(method)) this.calls.set(method, []);
    return this.calls.get(method) ?? [];
  }

  /** Records a module's calls. A method that it leaves out does nothing, or resolves if named "…Async". */
  recording<T extends object>(name: string, module: T): T {
    return new Proxy(module, {
      get: (target, key) => {
        const member: unknown = Reflect.get(target, key);
        // Classes, constants, and the names by which JavaScript probes an object, are no methods.
        if (typeof key !== 'string' || /^([^a-z]|then$|toJSON$|constructor$)/.test(key)) return member;
        if (key in target && typeof member !== 'function') return member;
        return (...args: unknown[]) => {
          this.callsTo(`${name}.${key}`).push(args);
          if (typeof member === 'function') return member.apply(target, args);
          return key.endsWith('Async') ? this.thread.answer(null) : undefined;
        };
      },
    });
  }
}
