import * as handTraits from './hand-traits';
import * as lineTraits from './line-traits';
import { compose } from './traits';

const { CLARITY, ...shapes } = lineTraits;
const traits = [CLARITY, shapes, handTraits].flatMap(Object.values);

test('every trait has rising bands, and a last one that takes the rest', () => {
  for (const trait of traits) {
    const limits = trait.map(({ below = Infinity }) => below);
    expect(limits).toEqual([...new Set(limits)].sort((a, b) => a - b));
    expect(limits.at(-1)).toBe(Infinity);
  }
});

test('no wording speaks of lifespan, illness or fertility', () => {
  const forbidden =
    /lifespan|long life|longevity|death|vitality|health|\bill|disease|child|fertil|आयु|मृत्यु|रोग|स्वास्थ्य|सन्तान/i;
  expect(JSON.stringify(traits)).not.toMatch(forbidden);
});

test('a reading gives what was measured, then its meaning as tradition', () => {
  const findings = [[handTraits.THUMB_LENGTH, 63.6], false, [handTraits.THUMB_OPENING, 12]];
  expect(compose(findings)).toEqual({
    en: 'The thumb is long, 64% of the palm’s length. In this photo it is held close, 12° from the index finger.\nTradition links this with a strong will and carefulness.',
    ne: 'बुढी औंला लामो छ, हत्केलाको लम्बाइको ६४%। फोटोमा बुढी र चोर औंलाबीचको कोण १२° मात्र छ।\nपरम्परामा यसलाई प्रबल इच्छाशक्ति र होसियारीको सङ्केत मानिन्छ।',
  });
});
