import sharp from 'sharp';
import { LINE_NAMES } from '@/core/api/palm';
import { distance, mean, place } from '@/server/palm/geometry';
import { CORRIDORS, pointAt } from '@/server/palm/lines/corridors';
import { CREASES, drawHand, HEIGHT, pointsOf, SHADES, WIDTH } from '../palm/drawn-hand';
import { readPalm, wordsOf } from '../palm/post-palm';
import { medianGap, tracingChecks } from '../palm/tracing-checks';
import { startRealServer } from './real-server';

let server, photo, answer;
const read = async (picture, hand?) => readPalm(server.url, await picture, hand);
const lineOf = ({ lines }, name) => lines.find((line) => line.name === name);

beforeAll(async () => {
  server = await startRealServer();
  photo = await drawHand();
  answer = await read(photo);
});
afterAll(() => server.close());

/** `undo` takes a point of the answer back to the upright left hand. A drawn crease is 4 pixels wide. */
function expectOnCreases(reading, creases = CREASES, undo = (point) => point) {
  expect(reading.lines.filter(({ points }) => points.length > 0).map(({ name }) => name)).toEqual(
    Object.keys(creases),
  );
  for (const [name, crease] of Object.entries(creases)) {
    const traced = lineOf(reading, name)
      .points.map(undo)
      .map(({ x, y }) => ({ x: x * WIDTH, y: y * HEIGHT }));
    expect(medianGap(traced, pointsOf(crease))).toBeLessThan(2);
    expect(medianGap(pointsOf(crease), traced)).toBeLessThan(2);
  }
}

describe('a drawn hand', () => {
  test('has its landmarks found, and its four lines traced and read in both languages', () => {
    expect(answer).toMatchObject({ handFound: true, hand: 'left', otherHand: false });
    expect(new Set(answer.landmarks.map(({ label }) => label)).size).toBe(21);
    const tip = answer.landmarks.find(({ label }) => label === 'middle_tip');
    expect(distance({ x: tip.x * WIDTH, y: tip.y * HEIGHT }, { x: 390, y: 128 })).toBeLessThan(25);
    expectOnCreases(answer);
    expect(answer.portrait.title).toMatch(/^An? \w+ hand$/);
    expect(lineOf(answer, 'fate').summary).toContain('Tradition links this with a steady course in work');
    for (const text of [
      answer.portrait.textNe,
      answer.fingersNe,
      answer.thumbNe,
      ...answer.lines.map((line) => line.summaryNe),
    ]) {
      expect(text).toMatch(/^[^a-z0-9]+।$/i);
    }
  });

  test('that is not the chosen one is read, and said to be the other', async () => {
    const reading = await read(drawHand({ hand: 'right' }), 'left');
    expect(reading).toMatchObject({ hand: 'right', otherHand: true });
    expectOnCreases(reading, CREASES, ({ x, y }) => ({ x: 1 - x, y }));
  });

  test.each([
    [90, ({ x, y }) => ({ x: y, y: 1 - x })],
    [180, ({ x, y }) => ({ x: 1 - x, y: 1 - y })],
  ])('is read when turned by %i°', async (angle, undo) => {
    expectOnCreases(await read(sharp(photo).rotate(angle).toBuffer()), CREASES, undo);
  });

  test.each([
    ['a PNG with alpha', (image) => image.ensureAlpha().png()],
    ['a 16-bit PNG', (image) => image.toColourspace('rgb16').png()],
    ['a WebP', (image) => image.webp()],
    ['a progressive CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg({ progressive: true })],
    ['a JPEG that its EXIF tag turns upright', (image) => image.rotate(270).withMetadata({ orientation: 6 })],
    ['a 12-megapixel photo', (image) => image.resize(3000)],
    ['a dim photo', (image) => image.linear(0.25)],
  ])('is read from %s', async (_, encode) => {
    expectOnCreases(await read(encode(sharp(photo)).toBuffer()));
  });

  test.each(LINE_NAMES)(
    'without a %s line has it "not seen", and the others keep their names',
    async (name) => {
      const { [name]: _, ...creases } = CREASES;
      const reading = await read(drawHand({ creases }));
      expect(lineOf(reading, name)).toMatchObject({
        clarity: 'unseen',
        summary: expect.stringMatching(/(not show|None shows) clearly in this photo/),
      });
      expectOnCreases(reading, creases);
    },
  );

  test('whose life line starts where a head line would is given no head line', async () => {
    const creases = { heart: CREASES.heart, life: [280, 566, 410, 580, 430, 740, 378, 822] };
    expectOnCreases(await read(drawHand({ creases })), creases);
  });

  test('with other creases gets other words', async () => {
    const creases = {
      ...CREASES,
      heart: [578, 620, 510, 610, 440, 570, 390, 490],
      head: [280, 584, 330, 590, 380, 604, 440, 628],
    };
    const reading = await read(drawHand({ creases }));
    expectOnCreases(reading, creases);
    expect(lineOf(answer, 'heart').summary).toMatch(/nearly level/);
    expect(lineOf(reading, 'heart').summary).toMatch(/climbs steeply/);
    expect(lineOf(answer, 'head').summary).not.toMatch(/runs across/);
    expect(lineOf(reading, 'head').summary).toMatch(/^It runs across the palm/);
  });

  test('is not measured where it leaves the photo', async () => {
    const reading = await read(
      sharp(photo)
        .extract({ left: 150, top: 230, width: WIDTH - 150, height: HEIGHT - 230 })
        .toBuffer(),
    );
    expect(reading.fingers).toBe('Fingers that reach outside this photo were not measured.');
    expect(reading.thumb).toBe('Part of the hand is outside this photo, so the thumb was not measured.');
  });

  test('has the space between its heart and head lines read', async () => {
    const headAt = async (drop) => {
      const head = CREASES.head.map((value, at) => (at > 1 && at % 2 ? value + drop : value));
      return lineOf(await read(drawHand({ creases: { ...CREASES, head } })), 'head').summary;
    };
    expect(await headAt(-22)).toContain('close to the heart line');
    expect(await headAt(20)).toContain('A wide space');
  });

  test.each([85, 80, 70])('gets the same words when it is saved again at quality %i', async (quality) => {
    expect(wordsOf(await read(sharp(photo).jpeg({ quality }).toBuffer()))).toEqual(wordsOf(answer));
  });

  test.each(Object.entries(SHADES))('has no fate line in %s', async (_, shade) => {
    const { fate: __, ...creases } = CREASES;
    expect(lineOf(await read(drawHand({ creases, shade })), 'fate').clarity).toBe('unseen');
  });

  test.each([
    ['too-soft', (image) => image.blur(14)],
    ['too-far', (image) => image.resize(200).extend({ top: 90, left: 90, right: 90, background: '#28343c' })],
  ])('is refused as %s', async (reason, spoil) => {
    expect(await read(spoil(sharp(photo)).toBuffer())).toEqual({ handFound: false, reason });
  });

  test('gets no reading when it is closed', async () => {
    expect(await read(drawHand({ closed: true }))).toEqual({ handFound: false, reason: 'closed-hand' });
  });
});

describe('the lines come from the photo, not from a template', () => {
  let checks, template;
  beforeAll(async () => {
    checks = await tracingChecks(photo, answer);
    template = LINE_NAMES.map((name) => {
      const { stations, lanes } = CORRIDORS[name];
      const middle = stations.map((station) => place(checks.chart, pointAt(station, lanes >> 1)));
      return { name, points: middle.map(({ x, y }) => ({ x: x / WIDTH, y: y / HEIGHT })) };
    });
  });

  test('shift: they lie in valleys, and copies beside them do not', () => {
    expect(Math.min(...answer.lines.map(checks.lift))).toBeGreaterThan(0.5);
    expect(mean(template.map(checks.lift))).toBeLessThan(0.25);
  });

  test.each([0, 5])('blur: a smoothed palm with noise of ±%i is not read', async (noise) => {
    expect(await read(checks.blurred(noise))).toEqual({ handFound: false, reason: 'too-soft' });
  });

  test('warp: they move with the skin', async () => {
    const { lines } = await read(checks.warped());
    expect(answer.lines.filter((line) => checks.followed(line, lines))).toHaveLength(4);
    expect(template.filter((line) => checks.followed(line, template))).toHaveLength(0);
  });
});
