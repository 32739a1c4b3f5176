import vm from 'node:vm';
import { TEST_NOW } from '../support/now';
import { Device, emptyDisk, type DeviceOptions, type Platform } from './native/device';
import { expoGlobal } from './native/expo-modules';
import { createFabric, type NativeView } from './native/fabric';
import { timerGlobals } from './native/thread';
import { turboModules } from './native/turbo-modules';
import { flatten, frontScreen, inSight, isField, isModal, labelOf, textOf } from './views';

/** A cheap Android phone with three buttons, and an iPhone mini. */
export const HANDSETS = {
  android: {
    screen: { width: 360, height: 740, scale: 2, fontScale: 1 },
    insets: { top: 24, bottom: 48, left: 0, right: 0 },
  },
  ios: {
    screen: { width: 375, height: 812, scale: 3, fontScale: 1 },
    insets: { top: 50, bottom: 34, left: 0, right: 0 },
  },
};

/** Long enough for a transition to end, and for all that a screen defers. */
const SETTLE_MS = 1000;

export const linkTo = (path: string) => `ghadipala:/${path}`;

export type PhoneOptions = Partial<DeviceOptions> & { platform: Platform };
export type Phone = ReturnType<typeof createPhone>;

/** A release bundle in a JavaScript world of its own. Only the native side is a stand-in. */
export function createPhone(bundle: vm.Script, options: PhoneOptions) {
  const device = new Device({
    language: 'en',
    zone: 'Asia/Kathmandu',
    scheme: 'light',
    disk: emptyDisk(),
    ...HANDSETS[options.platform],
    ...options,
  });
  const { thread } = device;
  const fabric = createFabric(device);
  const expo = expoGlobal(device);

  // An ordinary global object: Node's usual one would make every use of a global slow.
  const app = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  Object.assign(app, timerGlobals(thread), {
    expo,
    TextEncoder,
    HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
    nativeFabricUIManager: fabric.manager,
    nativeModuleProxy: turboModules(device, app),
    nativeLoggingHook: (message: string, level: number) => level >= 2 && device.faults.push(message),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$Bridgeless: true,
    RN$registerCallableModule: device.callable.set.bind(device.callable),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  });
  const switchedOnAt = Date.parse(TEST_NOW);
  (vm.runInContext('Date', app) as DateConstructor).now = () => switchedOnAt + thread.elapsed;

  /** Lets the app finish what it has begun, and throws if anything went wrong meanwhile. */
  async function settle(ms = SETTLE_MS) {
    await thread.runFor(ms);
    const faults = device.faults.splice(0);
    if (faults.length > 0) throw new Error(faults.map((fault) => fault.slice(0, 1000)).join('\n'));
  }

  function text() {
    const screen = frontScreen(fabric.roots());
    return screen ? textOf(screen) : '';
  }

  /** The uppermost match. An open sheet hides all that is beneath it. */
  function find(label: RegExp, isWanted: (view: NativeView) => boolean) {
    const all = flatten(inSight(fabric.roots()));
    const sheet = all.findLast(isModal);
    const candidates = (sheet ? flatten([sheet]) : all).filter(isWanted);
    const found = candidates.findLast((view) => label.test(labelOf(view)));
    if (!found) throw new Error(`No ${label} among: ${candidates.map(labelOf).join(' | ')}`);
    return found;
  }

  const button = (label: RegExp) =>
    find(label, ({ type, props }) => type === 'RCTView' && !!props.accessible);

  async function touch(view: NativeView) {
    const finger = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, timestamp: thread.elapsed };
    fabric.send(view, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    await thread.runFor(60);
    fabric.send(view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
    await settle();
  }

  let edits = 0;
  return {
    device,
    /** The bundle's global object. */
    app,
    roots: fabric.roots,
    text,
    settle,
    button,
    touch,
    press: (label: RegExp) => touch(button(label)),

    start() {
      thread.post(() => {
        bundle.runInContext(app);
        app.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
      });
      return settle();
    },

    type(label: RegExp, typed: string) {
      fabric.send(find(label, isField), 'topChange', { text: typed, eventCount: ++edits });
      return settle();
    },

    /** Scrolls the open screen a little, upon which its long lists draw the rest of their rows. */
    scroll() {
      const size = { width: 0, height: 0 };
      const event = { contentOffset: { x: 0, y: 10 }, contentSize: size, layoutMeasurement: size };
      for (const view of flatten(frontScreen(fabric.roots())?.children ?? []))
        if (view.type === 'RCTScrollView') fabric.send(view, 'topScroll', event);
      return settle();
    },

    /** Follows a link while the app is running. */
    open(path: string) {
      device.emit('url', { url: linkTo(path) });
      return settle();
    },

    /** Android's own button. An iPhone has only the one in our header. */
    back() {
      if (options.platform === 'ios') return touch(button(/^(Back|पछाडि)/));
      device.emit('hardwareBackPress', {});
      return settle();
    },

    /** Sends an event from one of Expo's modules. */
    emit(module: string, name: string, event: unknown) {
      thread.post(() => expo.modules[module]?.emit(name, event));
      return settle();
    },
  };
}

export async function startPhone(bundle: vm.Script, options: PhoneOptions): Promise<Phone> {
  const phone = createPhone(bundle, options);
  await phone.start();
  return phone;
}
