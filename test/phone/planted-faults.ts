import assert from 'node:assert/strict';
import { it } from 'node:test';
import { compile } from './bundles';
import { HANDSETS, startPhone } from './phone';
import {
  fillsWidgets,
  opensNotification,
  schedulesReminder,
  startsFromLink,
  visitScreens,
  type Start,
} from './tour';

type Check = (start: Start) => Promise<void>;

const visiting =
  (path: string): Check =>
  async (start) =>
    visitScreens(await start(), [path]);

/** Each is an edit to the bundle's text, the check that must notice it, and what that check then says. */
const FAULTS: Record<string, [find: RegExp, put: string, check: Check, says: RegExp]> = {
  'a screen that throws': [
    /function AboutPage\([^)]*\) \{/,
    '$& document.title;',
    visiting('/privacy'),
    /document is not defined/,
  ],
  'a page that is too wide': [/maxWidth: WIDTHS\[width\]/, 'minWidth: 400', visiting('/privacy'), /too wide/],
  'a page that is too low': [/maxWidth: WIDTHS\[width\]/, 'height: 200', visiting('/privacy'), /too tall/],
  'a part left undrawn in sight': [
    /function FurtherDown\([^)]*\) \{/,
    '$& top = Infinity;',
    visiting('/day/2083-07-04'),
    /left blank/,
  ],
  'a space outside any text': [
    /function FurtherDown\([^)]*\) \{/,
    "$& children = ' ';",
    visiting('/day/2083-07-04'),
    /outside a Text/,
  ],
  'a Back button that does nothing': [
    /DEVICE_BACK_EVENT = /,
    "$& 'unheard' + ",
    visiting('/privacy'),
    /Back did not close/,
  ],
  'an alarm that is never set': [
    /default\.scheduleNotificationAsync\(/,
    'default.forgetAsync(',
    schedulesReminder,
    /0 alarms/,
  ],
  'a channel that is never made': [
    /default\.setNotificationChannelAsync\(/,
    'default.forgetAsync(',
    schedulesReminder,
    /no channel/,
  ],
  'a blank widget': [/\.drawWidgetById\(/g, '.forget(', fillsWidgets, /0 widgets/],
  'a lost notification': [
    /default\.getLastNotificationResponse\(/,
    'default.forget(',
    opensNotification,
    /notification did not open/,
  ],
};

/** Shows that the tour's checks can fail, on an Android bundle. */
export function plantFaults(file: string) {
  for (const [name, [find, put, check, says]] of Object.entries(FAULTS))
    it(`notices ${name}`, async () => {
      const bundle = compile(file, (source) => {
        assert(find.test(source), `The bundle no longer holds ${find}.`);
        return source.replace(find, put);
      });
      await assert.rejects(
        check((options) => startPhone(bundle, { platform: 'android', ...options })),
        says,
      );
    });

  const bundle = compile(file);
  it('notices a lost link', () =>
    assert.rejects(
      startsFromLink(() => startPhone(bundle, { platform: 'android' })),
      /link did not open/,
    ));

  it('notices a missing page, and words too wide for their place', async () => {
    const screen = { ...HANDSETS.android.screen, fontScale: 6 };
    const phone = await startPhone(bundle, { platform: 'android', screen });
    await assert.rejects(visitScreens(phone, ['/nowhere']), /no such page.*breaks inside/s);
  });
}
