import { createWidget } from 'expo-widgets';
import { Dimensions } from 'react-native';
import { addDays } from '@/core/dates/types';
import type { WidgetSource } from '@/lib/services/widgets';
import type { Face, HomeWidget, Scheme } from '@/lib/services/widget-face';
import { COLOURS, HOME_WIDGET_NAMES } from '@/lib/widgets/faces/look';
import { pictureFile } from '@/lib/widgets/pictures';
import { appLink } from '../app-link';
import { homeFace, lockFace, type Look } from './ios-faces';
import { sharePicture } from './ios-pictures';
import { NATIVE_NAMES } from './names';

/** iOS draws a whole timeline at once, in about 30 MB, so a busier face gets fewer days. */
const DAYS_AHEAD = { date: 120, day: 60, month: 35, lock: 120 };

/** From Apple's Human Interface Guidelines, by the least height of the screen. The first three are iPads. */
const SIZES = [
  { screen: 1366, small: 170, wide: 378, tall: 378 },
  { screen: 1180, small: 155, wide: 342, tall: 342 },
  { screen: 1024, small: 141, wide: 305, tall: 305 },
  { screen: 926, small: 170, wide: 364, tall: 382 },
  { screen: 896, small: 169, wide: 360, tall: 379 },
  { screen: 844, small: 158, wide: 338, tall: 354 },
  { screen: 780, small: 155, wide: 329, tall: 345 },
  { screen: 736, small: 157, wide: 348, tall: 357 },
  { screen: 667, small: 148, wide: 321, tall: 324 },
  { screen: 0, small: 141, wide: 292, tall: 311 },
];

function sizeOf(widget: HomeWidget) {
  const { width, height } = Dimensions.get('screen');
  const { small, wide, tall } = SIZES.find(({ screen }) => Math.max(width, height) >= screen)!;
  return { width: widget === 'date' ? small : wide, height: widget === 'month' ? tall : small };
}

/** An entry for each midnight. The last stays for good, so it has no day, and asks for the app. */
const midnights = (source: WidgetSource, count: number) =>
  Array.from({ length: count + 1 }, (_, ahead) => {
    const day = addDays(source.today, ahead);
    return { date: new Date(source.midnight(day)), day: ahead < count ? day : undefined };
  });

const addresses = new Map<string, string>();

async function lookOf({ ground, parts }: Face, scheme: Scheme): Promise<Look> {
  const look: Look = { colours: { [ground]: COLOURS[scheme][ground] }, pictures: {} };
  for (const part of parts) {
    if (part.kind === 'picture') {
      const file = pictureFile(part.name, scheme);
      if (!addresses.has(file)) addresses.set(file, await sharePicture(file));
      look.pictures[part.name] = addresses.get(file)!;
    } else look.colours[part.colour] = COLOURS[scheme][part.colour];
  }
  return look;
}

const FACES_AT_A_TIME = 12;
const letTapsThrough = () => new Promise((resolve) => setTimeout(resolve));

/** Props are kept in UserDefaults, which takes no null, so none may be undefined. */
export async function show(source: WidgetSource) {
  const lock = createWidget(NATIVE_NAMES.lock, lockFace);
  // A widget shows an error until it has been created, so that comes before any slow work.
  const home = HOME_WIDGET_NAMES.map((name) => ({
    name,
    widget: createWidget(NATIVE_NAMES[name], homeFace),
  }));

  lock.updateTimeline(
    midnights(source, DAYS_AHEAD.lock).map(({ date, day }) => {
      const words = source.lock(day);
      return { date, props: { words, url: appLink(words.path) } };
    }),
  );

  const chosen = (scheme: Scheme) => (source.theme === 'system' ? scheme : source.theme);
  for (const { name, widget } of home) {
    const entries = [];
    for (const { date, day } of midnights(source, DAYS_AHEAD[name])) {
      if (entries.length % FACES_AT_A_TIME === 0) await letTapsThrough();
      const face = source.face(name, sizeOf(name), day);
      const light = await lookOf(face, chosen('light'));
      const dark = await lookOf(face, chosen('dark'));
      entries.push({ date, props: { face, light, dark, url: appLink(face.path) } });
    }
    widget.updateTimeline(entries);
  }
}
