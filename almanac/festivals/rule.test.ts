import fc from 'fast-check';
import { InputError } from '../errors';
import { readRule } from './rule';

test('a dark fortnight is written under its printed month and counted in the one before', () => {
  expect(readRule('Kartik Aunsi by evening')).toMatchObject({ month: 6, tithi: 30, part: 'evening' });
  expect(readRule('Vaishakha Krishna 11 by sunrise')).toMatchObject({ month: 12, tithi: 26 });
  expect(readRule('Kartik Shukla 2 by midday; adhik first')).toMatchObject({ month: 7, adhikFirst: true });
});

test('case, spacing and Devanagari digits make no difference', () => {
  expect(readRule('BHADRA  krishna ८ by Midnight , Later Day')).toEqual(
    readRule('Bhadra Krishna 8 by midnight; later day'),
  );
});

test.each([
  ['Asoj Shukla 10 by sunrise', /Ashwin/],
  ['Ashwin Shukla 16 by sunrise', /1 to 15/],
  ['Ashwin Shukla 10 by teatime', /sunrise, forenoon/],
  ['BS 03-32', /1 to 29/],
  ['AD 02-29', /1 to 28/],
  ['some day', /Expected a rule such as/],
])('"%s" is refused with its cause', (phrase, cause) => {
  expect(() => readRule(phrase)).toThrow(cause);
});

test('any phrase gives a rule or an editor’s error', () => {
  const word = fc.oneof(
    fc.constantFrom('Magh', 'every', 'Shukla', 'Aunsi', 'by', 'sunrise', ';', 'BS', '01-01', '3', 'with'),
    fc.string({ maxLength: 3 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 6 }), (words) => {
      try {
        return 'kind' in readRule(words.join(' '));
      } catch (error) {
        return error instanceof InputError;
      }
    }),
    { seed: 2083, numRuns: 1000 },
  );
});
