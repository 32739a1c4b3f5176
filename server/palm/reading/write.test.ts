import fc from 'fast-check';
import { PALM_WIDTH } from './hand-traits';
import { HAND_TYPES } from './hand-types';
import { BALANCED, UNMEASURED, USUAL } from './plain-words';
import { TRAITS, writePart, writePortrait } from './write';

const BANDS = Object.entries({ ...TRAITS, palmWidth: PALM_WIDTH });
const TYPICAL = Object.fromEntries(BANDS.map(([name, { typical }]) => [name, typical]));

test('no wording speaks of lifespan, illness or fertility', () => {
  const forbidden =
    /lifespan|long life|longevity|death|vitality|health|\bill|disease|child|fertil|आयु|मृत्यु|रोग|स्वास्थ्य|सन्तान/i;
  expect(JSON.stringify([TRAITS, HAND_TYPES, BALANCED, UNMEASURED, USUAL])).not.toMatch(forbidden);
});

test('a part gives what stands out, then its meaning as tradition', () => {
  expect(writePart('fingers', { ...TYPICAL, fingerLength: 130, littleLength: 88 })).toEqual({
    en: 'The fingers are long for the palm. The little finger, Budha’s, is long.\nTradition links this with attention to detail and eloquence.',
    ne: 'हत्केलाको तुलनामा औंलाहरू लामा छन्। बुधसँग सम्बन्धित कान्छी औंला लामो छ।\nपरम्परामा यसलाई मसिना कुरामा ध्यान दिने बानी र बोल्ने कलाको सङ्केत मानिन्छ।',
  });
});

test('a hand within every margin has no trait, and a portrait of its balance', () => {
  const within = ({ typical, margin }) =>
    fc.double({ min: typical - margin, max: typical + margin, noNaN: true });
  fc.assert(
    fc.property(
      fc.record(Object.fromEntries(BANDS.map(([name, band]) => [name, within(band)]))),
      (measures) => {
        for (const [part, words] of Object.entries(USUAL)) expect(writePart(part, measures)).toEqual(words);
        expect(writePortrait(measures).text).toBe(
          `${HAND_TYPES.sky.en.nature}. ${BALANCED.lifeArc.en}. ${BALANCED.headSlope.en}.`,
        );
      },
    ),
    { seed: 22 },
  );
});

test.each([
  [84, 100, 'An earth hand'],
  [84, 128, 'An air hand'],
  [66, 100, 'A fire hand'],
  [66, 128, 'A water hand'],
  [75, 114, 'A sky hand'],
  [84, undefined, 'An earth hand'],
])('a palm %i wide with fingers of %s makes "%s"', (palmWidth, fingerLength, title) => {
  expect(writePortrait({ ...TYPICAL, palmWidth, fingerLength }).title).toBe(title);
});

test('a line that was not measured is not called balanced, and does not spoil its neighbour', () => {
  const measures = { ...TYPICAL, lifeArc: undefined, headGap: undefined };
  expect(writePortrait(measures).text).not.toContain(BALANCED.lifeArc.en);
  expect(writePart('head', measures)).toEqual(USUAL.head);
});

test('the portrait takes the two rarest traits', () => {
  const { text } = writePortrait(Object.fromEntries(BANDS.map(([name]) => [name, 999])));
  const claims = Object.values(TRAITS).map(({ high }) => high);
  const [told, untold] = [true, false].map((wanted) =>
    claims
      .filter((claim) => claim !== TRAITS.fingerLength.high && text.includes(claim.en.you) === wanted)
      .map(({ hands }) => hands),
  );
  expect(told).toHaveLength(2);
  expect(Math.max(...told)).toBeLessThanOrEqual(Math.min(...untold));
});
