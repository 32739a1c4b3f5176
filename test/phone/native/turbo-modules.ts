import type { Device, NativeModule } from './device';

const constants = (values: object) => ({ ...values, getConstants: () => values });

function asyncStorage({ thread, options: { disk } }: Device): NativeModule {
  const { storage } = disk;
  type Done = (error: null, result?: unknown) => void;
  const reply = (done: Done, result?: unknown) => thread.post(() => done(null, result), 1);
  return {
    getAllKeys: (done: Done) => reply(done, [...storage.keys()]),
    multiGet(keys: string[], done: Done) {
      const pairs = keys.map((key) => [key, storage.get(key) ?? null]);
      reply(done, pairs);
    },
    multiSet(pairs: [string, string][], done: Done) {
      for (const [key, value] of pairs) storage.set(key, value);
      reply(done);
    },
    multiRemove(keys: string[], done: Done) {
      for (const key of keys) storage.delete(key);
      reply(done);
    },
  };
}

function appearance(device: Device): NativeModule {
  let colorScheme: string = device.options.scheme;
  return {
    getColorScheme: () => colorScheme,
    setColorScheme(wanted: string) {
      const before = colorScheme;
      colorScheme = wanted === 'light' || wanted === 'dark' ? wanted : device.options.scheme;
      if (colorScheme !== before) device.emit('appearanceChanged', { colorScheme });
    },
  };
}

function networking(device: Device): NativeModule {
  function respond(id: number, url: string) {
    const reply = device.options.backend?.(url);
    if (reply) {
      device.emit('didReceiveNetworkResponse', [id, reply.status, {}, url]);
      device.emit('didReceiveNetworkData', [id, reply.body]);
    }
    device.emit('didCompleteNetworkResponse', [id, reply ? null : 'Offline', false]);
  }
  if (device.options.platform === 'android')
    return { sendRequest: (_method: string, url: string, id: number) => respond(id, url) };
  let lastId = 0;
  return {
    sendRequest({ url }: { url: string }, tellId: (id: number) => void) {
      tellId(++lastId);
      respond(lastId, url);
    },
  };
}

/**
 * The modules of React Native and of libraries that are not Expo's. A new one is an entry here, with only
 * the methods whose answers matter. `app` is the bundle's global object.
 */
export function turboModules(device: Device, app: Record<string, unknown>) {
  const { thread, faults, options } = device;
  const sayNo = (reply: (enabled: boolean) => void) => reply(false);
  const linking = { getInitialURL: () => thread.answer(options.link ?? null) };
  const animated = {
    startAnimatingNode: (_id: number, _node: number, _config: object, end: (result: object) => void) =>
      thread.post(() => end({ finished: true }), 200),
    queueAndExecuteBatchedOperations: undefined,
  };
  /** No worklet runs here. Whatever these libraries ask of their C++, they get an empty handle. */
  const installing = (name: string) => ({
    installTurboModule() {
      // Worklets refuses an object that comes from another world than the bundle's.
      app[name] = new Proxy({}, { get: () => () => new (app.Object as ObjectConstructor)() });
      return true;
    },
  });

  const onPlatform: Record<string, Record<string, NativeModule>> = {
    android: {
      AccessibilityInfo: { isReduceMotionEnabled: sayNo, isTouchExplorationEnabled: sayNo },
      DeviceEventManager: {},
      IntentAndroid: linking,
      NativeAnimatedModule: animated,
      PermissionsAndroid: {},
      ShareModule: { share: () => thread.answer({ action: 'sharedAction' }) },
      SoundManager: {},
      ToastAndroid: constants({}),
    },
    ios: {
      AccessibilityManager: { getCurrentReduceMotionState: sayNo, getCurrentVoiceOverState: sayNo },
      ActionSheetManager: {},
      KeyboardObserver: {},
      LinkingManager: linking,
      ModalManager: {},
      NativeAnimatedTurboModule: animated,
      SettingsManager: constants({ settings: {} }),
    },
  };

  const modules: Record<string, NativeModule> = {
    ...onPlatform[options.platform],
    Appearance: appearance(device),
    AppState: constants({ initialAppState: 'active' }),
    BlobModule: constants({ BLOB_URI_SCHEME: 'blob' }),
    Clipboard: {},
    DeviceInfo: constants({
      Dimensions: { window: options.screen, screen: options.screen },
      isEdgeToEdge: true,
    }),
    DevMenu: {},
    DevSettings: {},
    ExceptionsManager: { reportException: ({ message }: Error) => faults.push(message) },
    FileReaderModule: {},
    I18nManager: constants({ isRTL: false }),
    ImageLoader: {},
    NativeDOMCxx: {},
    NativeIdleCallbacksCxx: {
      requestIdleCallback: (run: (deadline: object) => void) =>
        thread.post(() => run({ didTimeout: false, timeRemaining: () => 50 }), 1),
      cancelIdleCallback: thread.cancel,
    },
    NativeMicrotasksCxx: { queueMicrotask: (run: () => void) => queueMicrotask(() => thread.guard(run)) },
    NativeReactNativeFeatureFlagsCxx: {},
    Networking: networking(device),
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 33,
      osVersion: '18.0',
      interfaceIdiom: 'phone',
      uiMode: 'normal',
    }),
    SourceCode: constants({ scriptURL: 'file:///app/main.bundle' }),
    StatusBarManager: constants({ HEIGHT: options.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    Vibration: {},
    WebSocketModule: {},

    AndroidWidget: {
      getWidgetInfo: (widgetName: string) =>
        thread.answer(options.hasWidgets ? [{ widgetName, widgetId: 1, width: 320, height: 320 }] : []),
    },
    ReanimatedModule: installing('__reanimatedModuleProxy'),
    RNCAsyncStorage: asyncStorage(device),
    RNCSafeAreaContext: constants({ initialWindowMetrics: null }),
    RNCWebViewModule: {},
    RNGestureHandlerModule: {},
    RNSModule: {},
    RNSVGRenderableModule: {},
    RNSVGSvgViewModule: {},
    RNViewShot: {},
    WorkletsModule: installing('__workletsModuleProxy'),
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, device.recording(name, module)]),
  );
}
