import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { NATIVE_NAMES } from '@/device/widgets/names';
import { svgText } from '@/lib/art/svg-text';
import { createFormatter } from '@/lib/i18n/formatter';
import type { Face, Line } from '@/lib/services/widget-face';
import { COLOURS, FACE_RADIUS, HOME_WIDGET_NAMES, HOME_WIDGETS, linesOf } from '@/lib/widgets/faces/look';
import { faceShapes } from '@/lib/widgets/face-shapes';
import { faceOf } from '@/lib/widgets/faces/faces';
import { asDayNumber, DAY_MS } from '@/core/dates/types';
import { NEPAL_ZONE } from '@/core/dates/zone';
import { dayAt } from '@/core/day/day';
import { openPackFile } from '@/almanac/bundled';
import { chromiumOptions } from './chromium';
import { ROOT } from './expo';

const fontFace = (weight: string) => {
  const file = require.resolve(
    `@expo-google-fonts/noto-sans-devanagari/${weight}/NotoSansDevanagari_${weight}.ttf`,
  );
  return `@font-face { font-family: Noto; font-weight: ${parseInt(weight)};
    src: url(data:font/ttf;base64,${readFileSync(file, 'base64')}) }`;
};

const lineHtml = ({ x, y, width, height, size, bold, align, colour, text }: Line) =>
  `<div style="position: absolute; left: ${x}px; top: ${y}px; width: ${width}px; text-align: ${align};
    white-space: nowrap;
    font: ${bold ? 700 : 400} ${size}px/${height}px Noto; color: ${COLOURS.light[colour]}">${text}</div>`;

const faceHtml = (face: Face) =>
  `<style>${fontFace('400Regular')}${fontFace('700Bold')}</style>
  <main lang="ne" style="position: absolute; display: flex; overflow: hidden; border-radius: ${FACE_RADIUS}px">
    ${svgText({ ...face, shapes: faceShapes(face, 'light') })}${linesOf(face).map(lineHtml).join('')}
  </main>`;

/** Draws the pictures that Android's widget picker shows. */
async function main() {
  const almanac = openPackFile();
  const today = asDayNumber(Date.parse('2027-01-09') / DAY_MS);
  const { calendar } = almanac;
  const f = createFormatter({ language: 'ne', numerals: 'devanagari', zone: NEPAL_ZONE, calendar, today });
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const widget of HOME_WIDGET_NAMES) {
    await page.setContent(faceHtml(faceOf(widget, HOME_WIDGETS[widget], dayAt({ almanac }, today), f)));
    await sharp(await page.locator('main').screenshot({ omitBackground: true }))
      .png({ palette: true })
      .toFile(path.join(ROOT, `assets/widgets/${NATIVE_NAMES[widget]}.png`));
  }
  await browser.close();
}

void main();
