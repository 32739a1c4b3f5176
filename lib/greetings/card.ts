import type { Festival } from '@/core/almanac/festivals/types';
import type { DayContext } from '@/core/day/day';
import type { KeptFestival } from '@/core/day/kept';
import { INKS } from '@/lib/art/drawing/inks';
import { motifOf } from '@/lib/art/festival-motif';
import { svgText } from '@/lib/art/svg-text';
import { bothDaysLine } from '@/lib/day/words/both-days';
import type { Formatter } from '@/lib/i18n/formatter';
import type { Picture, PictureLine } from '@/lib/services/pictures';
import { FONTS } from '@/lib/theme/fonts';
import palette from '@/lib/theme/palette.json';
import { SIDE } from './ornaments';
import { sceneOf } from './scene';
import { wishesFor } from './wishes';

/** An Eid that is not yet announced has a card too, so the day may be missing. */
export interface Occasion {
  readonly festival: Festival;
  readonly year: number;
  readonly kept?: KeptFestival;
}

const PIXELS = 1080;

const BY_DAY = { title: INKS.red, wish: palette.light.soft, sender: INKS.teal };
const BY_NIGHT = { title: INKS.gold, wish: INKS.cream, sender: INKS.white };

/** With the room that each takes, so that the name and the mark are centred together. */
const APP_NAME = { ne: { text: 'घडीपला', width: 42 }, en: { text: 'Ghadipala', width: 64 } };
const MARK_WIDTH = 22;

/** Lays out a card. It returns the way to sign it, so that typing a name redraws no scenery. */
export function greetingCard(context: DayContext, { festival, year, kept }: Occasion, f: Formatter) {
  const name = APP_NAME[f.language];
  const { drawing, night } = sceneOf(motifOf(festival.id) ?? 'kalash', (SIDE - name.width - MARK_WIDTH) / 2);
  const inks = night ? BY_NIGHT : BY_DAY;
  const { title, wish } = wishesFor(festival, year, f);
  const days = (kept && bothDaysLine(context, kept, f)) ?? '';
  const svg = svgText(drawing, PIXELS);
  const x = SIDE / 2;

  return (sender: string): Picture => {
    const lines: PictureLine[] = [
      { text: title, x, y: 328, width: 470, size: 42, font: FONTS.bold, colour: inks.title },
      { text: wish, x, y: 368, width: 490, size: 17, font: FONTS.normal, colour: inks.wish },
      { text: days, x, y: 393, width: 360, size: 14, font: FONTS.normal, colour: inks.wish },
      {
        text: sender.trim(),
        x,
        y: days ? 420 : 402,
        width: 350,
        size: 18,
        font: FONTS.semibold,
        colour: inks.sender,
      },
      { ...name, x: x + MARK_WIDTH / 2, y: 523, size: 12, font: FONTS.semibold, colour: INKS.cream },
    ];
    return { svg, units: SIDE, pixels: PIXELS, lines: lines.filter(({ text }) => text) };
  };
}
