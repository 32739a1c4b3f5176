import fc from 'fast-check';
import sample from '@/test/fixtures/stored/palm-reading-v1.json';
import { parseReading, writeReading } from './reading';

test('a reading stored as version 1 opens whole, and is written back the same', () => {
  const { version, ...fields } = sample;
  const reading = parseReading(JSON.stringify(sample));
  expect(reading).toEqual(fields);
  expect(JSON.parse(writeReading(reading))).toEqual(sample);
});

test('a record that is cut short, or lacks a field, is not opened in part', () => {
  const text = JSON.stringify(sample);
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => parseReading(text.slice(0, length)) === undefined),
    { seed: 6 },
  );
  for (const field of Object.keys(sample)) {
    expect(parseReading(JSON.stringify({ ...sample, [field]: null }))).toBeUndefined();
  }
});

test('other JSON, and a later version, is no reading', () => {
  fc.assert(
    fc.property(fc.json(), (text) => parseReading(text) === undefined),
    { seed: 6 },
  );
  expect(parseReading(JSON.stringify({ ...sample, version: 2 }))).toBeUndefined();
});
