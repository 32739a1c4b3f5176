import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import type { Alarm, Device, NativeModule } from './device';
import { fileSystem } from './file-system';

type Listener = (event: unknown) => void;

class EventEmitter {
  private readonly listeners = new Map<string, Set<Listener>>();

  addListener(name: string, listener: Listener) {
    this.listeners.set(name, (this.listeners.get(name) ?? new Set<Listener>()).add(listener));
    return { remove: () => this.listeners.get(name)?.delete(listener) };
  }

  emit(name: string, event: unknown) {
    this.listeners.get(name)?.forEach((listener) => listener(event));
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

export const responseTo = (request: Alarm) => ({
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { date: request.trigger?.timestamp, request },
});

function notificationModules({ thread, options }: Device): Record<string, NativeModule> {
  const { alarms, channels } = options.disk;
  // A phone that already holds alarms has been asked before.
  let granted = alarms.size > 0;
  let { tapped } = options;
  const permission = () =>
    thread.answer({ status: granted ? 'granted' : 'undetermined', granted, canAskAgain: true });
  return {
    ExpoBackgroundNotificationTasksModule: {},
    ExpoBadgeModule: {},
    ExpoNotificationCategoriesModule: {},
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationChannelManager: {
      getNotificationChannelAsync: (id: string) => thread.answer(channels.get(id) ?? null),
      deleteNotificationChannelAsync: (id: string) => thread.answer(void channels.delete(id)),
      setNotificationChannelAsync(id: string, channel: { name: string; importance: number }) {
        channels.set(id, channel);
        return thread.answer(channel);
      },
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: permission,
      requestPermissionsAsync() {
        granted = true;
        return permission();
      },
    },
    ExpoNotificationPresenter: { getPresentedNotificationsAsync: () => thread.answer([]) },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: () => thread.answer([...alarms.values()]),
      cancelScheduledNotificationAsync: (id: string) => thread.answer(void alarms.delete(id)),
      cancelAllScheduledNotificationsAsync: () => thread.answer(alarms.clear()),
      scheduleNotificationAsync(identifier: string, content: Alarm['content'], trigger: Alarm['trigger']) {
        alarms.set(identifier, structuredClone({ identifier, content, trigger }));
        return thread.answer(identifier);
      },
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => (tapped ? responseTo(tapped) : null),
      clearLastNotificationResponse: () => (tapped = undefined),
    },
    ExpoNotificationsHandlerModule: {},
    ExpoPushTokenManager: {},
    ExpoTopicSubscriptionModule: {},
    NotificationsServerRegistrationModule: {},
  };
}

/** Expo's modules. A new one is an entry here, with only the methods whose answers matter. */
function modulesOf(device: Device): Record<string, NativeModule> {
  const { thread, options } = device;
  return {
    ...notificationModules(device),
    ExpoApplication: { applicationId: 'app.ghadipala.patro' },
    ExpoAsset: {
      downloadAsync(_url: string, hash: string, type: string) {
        const uri = `file:///cache/${hash}.${type}`;
        options.disk.files.set(uri, '');
        return thread.answer(uri);
      },
    },
    ExpoClipboard: {},
    ExpoCrypto: {
      getRandomValues: (bytes: Uint8Array) => randomFillSync(bytes),
      digestStringAsync: (algorithm: string, text: string) =>
        thread.answer(createHash(algorithm).update(text).digest('hex')),
    },
    ExpoCryptoAES: { EncryptionKey: SharedObject, SealedData: SharedObject },
    ExpoDocumentPicker: {},
    ExpoFetchModule: { NativeRequest: SharedObject, NativeResponse: SharedObject },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoGlassEffect: { isLiquidGlassAvailable: false },
    ExpoImageManipulator: {},
    ExpoKeepAwake: { activate: () => thread.answer(null), deactivate: () => thread.answer(null) },
    ExpoLinking: { getLinkingURL: () => options.link ?? null },
    ExpoLocalization: {
      getLocales: () => [{ languageCode: options.language }],
      getCalendars: () => [{ timeZone: options.zone }],
    },
    ExpoLocation: {},
    ExpoNetwork: { getNetworkStateAsync: () => thread.answer({ isConnected: !!options.backend }) },
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: JSON.stringify({ name: 'Ghadipala', scheme: 'ghadipala', version: '1.0.0' }),
    },
    ExponentImagePicker: {},
    ExpoPrint: {},
    ExpoRouter: {},
    ExpoSharing: { isAvailableAsync: () => thread.answer(true) },
    ExpoSplashScreen: {},
    ExpoSystemUI: {},
    ExpoUI: {},
    ExpoWidgets: {
      widgetsDirectory: 'file:///group/',
      Widget: function Widget() {
        return device.recording('Widget', {});
      },
    },
    FileSystem: fileSystem(device),
  };
}

/** The `expo` global that expo-modules-core installs before the bundle runs. */
export function expoGlobal(device: Device) {
  const modules = Object.entries(modulesOf(device)).map(
    ([name, module]) =>
      [
        name,
        device.recording(name, Object.assign(new EventEmitter(), module, { __expo_module_name__: name })),
      ] as const,
  );
  return {
    modules: Object.fromEntries(modules),
    EventEmitter,
    NativeModule: class extends EventEmitter {},
    SharedObject,
    SharedRef: class extends SharedObject {},
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
