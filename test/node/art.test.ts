import sharp from 'sharp';
import { Illumination, MoonPhase } from 'astronomy-engine';
import { openPackFile } from '@/almanac/bundled';
import { emblemOf, isSolemn, motifOf } from '@/lib/art/festival-motif';
import { dashainHillside, kites, toran } from '@/lib/art/festive';
import { horizon } from '@/lib/art/himal';
import { INKS } from '@/lib/art/drawing/inks';
import { moon, phaseAt } from '@/lib/art/moon';
import { medallion, motif, MOTIF_NAMES } from '@/lib/art/motif';
import { sky, sunArc } from '@/lib/art/sky';
import { svgText } from '@/lib/art/svg-text';

const { festivals, panchanga } = openPackFile();

/** Draws it with a real SVG renderer, and says how much of it has that colour and where, from left to right. */
async function painted(drawing, colour) {
  const { data, info } = await sharp(Buffer.from(svgText(drawing)))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const wanted = parseInt(`${colour.slice(1)}ff`, 16);
  let [count, sum] = [0, 0];
  for (let pixel = 0; pixel < data.length / 4; pixel++)
    if (data.readUInt32BE(pixel * 4) === wanted) [count, sum] = [count + 1, sum + (pixel % info.width) + 0.5];
  return { share: count / (data.length / 4), across: sum / count / info.width };
}

test('the moon is lit as much, and on the same side, as the one in the sky', async () => {
  for (let day = 0; day < 30; day++) {
    const moment = Date.UTC(2027, 0, 1 + day);
    const { share, across } = await painted(moon(phaseAt(panchanga, moment)), INKS.paper);
    const lit = Illumination('Moon', new Date(moment)).phase_fraction;
    // A crescent is drawn up to a tenth fuller.
    expect(Math.abs(share / (Math.PI / 4) - lit)).toBeLessThan(0.11);
    if (lit > 0.1 && lit < 0.9) expect(across > 0.5).toBe(MoonPhase(new Date(moment)) < 180);
  }
  expect((await painted(moon(0.25, { southern: true }), INKS.paper)).across).toBeLessThan(0.5);
});

test('the sun crosses from left to right, and is gone at night', async () => {
  const sunAt = (progress) => painted(sunArc(300, 80, progress), INKS.gold);
  expect((await sunAt(0.1)).across).toBeLessThan(0.2);
  expect((await sunAt(0.9)).across).toBeGreaterThan(0.5);
  for (const night of [-0.1, 1.1, NaN, undefined]) expect((await sunAt(night)).share).toBe(0);
});

test('every drawing can be shown outside the app', async () => {
  const drawings = [toran(328), kites(328), dashainHillside(360), horizon(328, 0.5), medallion('eid')];
  for (const drawing of drawings) expect((await painted(drawing, INKS.gold)).share).toBeGreaterThan(0);
  for (const name of MOTIF_NAMES) {
    const red = ['dashain', 'teej'].includes(name);
    const { share } = await painted(motif(name, { line: INKS.cream }), red ? INKS.red : INKS.cream);
    expect(share).toBeGreaterThan(0.01);
  }
  expect((await painted(sky('day', 10, 100), INKS.teal)).share).toBeCloseTo(0.2, 1);
});

describe('a festival’s emblem', () => {
  test.each([
    ['vijaya-dashami', 'dashain'],
    ['bhai-tika', 'tihar'],
    ['constitution-day', 'flag'],
    ['nirjala-ekadashi', 'moon'],
    ['nirjala-ekadashi-vaishnava', 'moon'],
    ['ram-navami', 'kalash'],
    ['easter', undefined],
    ['labour-day', undefined],
  ])('for %s is %s', (id, emblem) => expect(emblemOf(festivals.byId(id))).toBe(emblem));

  test.each([
    'sorha-shraddha-start',
    'ekadashi-shraddha',
    'pitri-aunsi',
    'gai-jatra',
    'bala-chaturdashi',
    'martyrs-day',
    'good-friday',
  ])('is left off %s, which is kept for the dead', (id) =>
    expect([isSolemn(id), emblemOf(festivals.byId(id))]).toEqual([true, undefined]),
  );

  test('puts every motif to use', () => {
    const used = festivals.all().flatMap(({ id }) => motifOf(id) ?? []);
    expect(new Set(used)).toEqual(new Set(MOTIF_NAMES));
  });
});
