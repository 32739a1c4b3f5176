import path from 'node:path';
import sharp from 'sharp';
import { withWebApp, type WebApp } from '@/bench/browser/web-app';
import palette from '@/lib/theme/palette.json';
import { STORED_FAMILY } from '@/test/support/family';
import { ROOT } from './expo';

const PICTURE = path.join(ROOT, 'docs/images/screens.png');
const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
const [WIDTH, HEIGHT, GAP] = [PHONE.width * SCALE, PHONE.height * SCALE, 24];

const NEPALI = { language: 'ne', numerals: 'devanagari' };
const ENGLISH = { language: 'en', numerals: 'latin' };

/** A morning shortly before Dashain 2083. */
const NOW = '2026-10-05T09:30+05:45';

/** `last` is text in the part of the screen that is drawn last. */
const SHOTS = [
  { route: '/', last: 'मेरा सम्झना', settings: NEPALI },
  { route: '/calendar?month=2083-07', last: 'विजया दशमी', settings: NEPALI },
  { route: '/season/dashain', last: 'Phulpati', settings: ENGLISH },
  { route: '/family/asha', last: 'mahadasha', settings: { ...ENGLISH, theme: 'dark' } },
];

const ROUND_CORNERS = Buffer.from(
  `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" rx="36"/></svg>`,
);

async function take({ newPage }: WebApp, { route, last, settings }: (typeof SHOTS)[number]) {
  const page = await newPage({
    throttle: 1,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
    reducedMotion: 'reduce',
  });
  await page.clock.install({ time: NOW });
  await page.addInitScript((stored) => void Object.assign(localStorage, stored), {
    ...STORED_FAMILY,
    settings: JSON.stringify({ version: 1, welcomed: true, ...settings }),
  });
  await page.goto(route);
  await page.getByText(last).first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.evaluate(() => document.fonts.ready);
  const shot = await page.screenshot();
  await page.close();
  return sharp(shot)
    .composite([{ input: ROUND_CORNERS, blend: 'dest-in' }])
    .toBuffer();
}

void withWebApp(async (app) => {
  const placed = [];
  for (const [index, shot] of SHOTS.entries())
    placed.push({ input: await take(app, shot), left: GAP + index * (WIDTH + GAP), top: GAP });
  const size = { width: GAP + SHOTS.length * (WIDTH + GAP), height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: palette.light.brand } })
    .composite(placed)
    .png({ compressionLevel: 9 })
    .toFile(PICTURE);
});
