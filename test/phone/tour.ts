import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { Script } from 'node:vm';
import { faultStrings } from '@/lib/i18n/fault-strings';
import { loadOverflowFinder } from './layout/overflow';
import type { Platform } from './native/device';
import { responseTo } from './native/expo-modules';
import type { NativeView } from './native/fabric';
import { HANDSETS, linkTo, startPhone, type Phone, type PhoneOptions } from './phone';
import { PAGES, TABS } from './routes';
import { usedDisk } from './used-disk';
import { flatten, inSight, isUndrawn } from './views';

/** Starts the bundle under test on a fresh phone. */
export type Start = (options?: Partial<PhoneOptions>) => Promise<Phone>;

const overflowFinder = loadOverflowFinder();

const hasLeft = ({ device }: Phone) =>
  device.callsTo('DeviceEventManager.invokeDefaultBackPressHandler').length > 0;

/** A browser shows such text, even a stray space, but a phone cannot. */
const holdsBareText = ({ type, children }: NativeView) =>
  !/Text/.test(type) && children.some((child) => child.type === 'RCTRawText');

/** Opens each path from Home and comes back. It reports all that is wrong at once. */
export async function visitScreens(phone: Phone, paths: string[]) {
  const findOverflow = await overflowFinder;
  const faults: string[] = [];
  for (const path of paths) {
    const note = (fault: string) => faults.push(`${path}: ${fault}`);
    try {
      await phone.open('/');
      const home = phone.text();
      await phone.open(path);
      const checkLayout = () => findOverflow(phone.roots(), phone.device.options.screen).forEach(note);
      if (flatten(inSight(phone.roots())).some(isUndrawn)) checkLayout();
      await phone.scroll();
      const text = phone.text();
      if (!text || (path !== '/' && text === home)) note('it did not open');
      if (Object.values(faultStrings).some((t) => text.includes(t.noSuchPage))) note('there is no such page');
      checkLayout();
      if (flatten(phone.roots()).some(holdsBareText)) note('some text lies outside a Text');
      if (TABS.includes(path)) continue;
      await phone.back();
      if (phone.text() === text || hasLeft(phone)) note('Back did not close it');
    } catch (error) {
      note(String(error));
    }
  }
  assert(faults.length === 0, [...new Set(faults)].join('\n'));
}

export async function startsFromLink(start: Start) {
  const home = (await start()).text();
  const phone = await start({ link: linkTo('/day/2083-07-04') });
  assert.match(phone.text(), /21 October 2026/, 'The link did not open its day.');
  assert.notEqual(phone.device.callsTo('ExpoSplashScreen.hide').length, 0, 'The splash screen stayed up.');
  await phone.back();
  assert(!hasLeft(phone) && phone.text() === home, 'Back did not lead to Home.');
  if (phone.device.options.platform === 'ios') return;
  await phone.back();
  assert(hasLeft(phone), 'Back on Home did not leave the app.');
}

/** Saves a reminder for 10 Magh 2083, and returns the one alarm that reached the system. */
async function saveReminder(phone: Phone) {
  await phone.open('/reminder/new?date=2083-10-10');
  await phone.type(/^Title/, 'एकादशी व्रत');
  await phone.press(/^Save$/);
  const alarms = [...phone.device.options.disk.alarms.values()];
  assert(alarms[0] && alarms.length === 1, `${alarms.length} alarms reached the system.`);
  return alarms[0];
}

export async function schedulesReminder(start: Start) {
  const phone = await start();
  const { disk, platform } = phone.device.options;
  const prompts = phone.device.callsTo('ExpoNotificationPermissionsModule.requestPermissionsAsync');
  assert.equal(prompts.length, 0, 'It asked for permission at start-up.');

  const alarm = await saveReminder(phone);
  const { content, trigger } = alarm;
  assert.equal(prompts.length, 1);
  assert.equal(content.title, 'एकादशी व्रत');
  assert.equal(trigger?.type, 'date');
  assert.equal(trigger.timestamp, Date.parse('2027-01-24T07:00+05:45'));
  if (platform === 'android') {
    const HIGH = 6;
    const importance = disk.channels.get(trigger.channelId ?? '')?.importance ?? 0;
    assert(importance >= HIGH, 'The alarm has no channel that rings.');
  }

  const restarted = await start({ disk, link: linkTo('/reminders') });
  assert.match(restarted.text(), /एकादशी व्रत/);
  assert.deepEqual([...disk.alarms.values()], [alarm]);
}

export async function opensNotification(start: Start) {
  const running = await start();
  const tapped = await saveReminder(running);
  await running.open('/tools');
  await running.emit('ExpoNotificationsEmitter', 'onDidReceiveNotificationResponse', responseTo(tapped));
  const cold = await start({ disk: running.device.options.disk, tapped });
  for (const phone of [running, cold]) {
    assert.match(phone.text(), /24 January 2027/, 'The notification did not open its day.');
    await phone.back();
    assert(!hasLeft(phone), 'Back left the app.');
  }
}

export async function fillsWidgets(start: Start) {
  const { device, settle } = await start({ hasWidgets: true });
  await settle(5000);
  const method = { android: 'AndroidWidget.drawWidgetById', ios: 'Widget.updateTimeline' };
  const drawn = device.callsTo(method[device.options.platform]);
  assert(drawn.length >= 3, `${drawn.length} widgets were drawn.`);
  for (const call of drawn) assert(JSON.stringify(call).includes('day/2083-09-23'), 'A widget lacks today.');
}

export function tour(platform: Platform, bundle: Script) {
  const start: Start = (options) => startPhone(bundle, { platform, ...options });
  const screen = { ...HANDSETS[platform].screen, fontScale: 1.3 };
  const owners: Record<string, Partial<PhoneOptions>> = {
    'in Nepali, with saved data': { language: 'ne', disk: usedDisk() },
    'in English, dark, in New York, with large text': { scheme: 'dark', zone: 'America/New_York', screen },
  };
  for (const [how, options] of Object.entries(owners))
    it(`shows every screen ${how}`, async () => visitScreens(await start(options), [...TABS, ...PAGES]));
  it('starts cold from a link, and Back leads to Home', () => startsFromLink(start));
  it('hands a saved reminder to the system, once', () => schedulesReminder(start));
  it('opens the day of a tapped notification, running or cold', () => opensNotification(start));
  it('draws every widget, with a link to today', () => fillsWidgets(start));
}
