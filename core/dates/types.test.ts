import { join } from 'node:path';
import ts from 'typescript';

const PRELUDE = `
import type { Calendar } from './calendar';
import { addDays, addMinutes, type DayNumber, earliest, type Instant } from './types';
import { wallClock } from './zone';
declare const calendar: Calendar, day: DayNumber, instant: Instant;`.split('\n');

const RIGHT = [
  `calendar.toBs(addDays(day, 1))`,
  `calendar.toBs(earliest(day, calendar.lastDay))`,
  `calendar.toBs(wallClock(addMinutes(instant, 5), 'UTC').day)`,
];

const MIXED_UP = [
  `calendar.toBs(Date.now())`,
  `calendar.toBs(instant)`,
  `wallClock(day, 'UTC')`,
  `addDays(instant, 1)`,
  `addMinutes(day, 1)`,
  `earliest(day, instant)`,
];

const WRONG_ARGUMENT_TYPE = 2345;

// Tests are not type-checked, so this one runs the compiler itself.
test('a day number and an instant cannot be mixed up', () => {
  const path = join(__dirname, 'sample.ts');
  const lines = [...PRELUDE, ...RIGHT, ...MIXED_UP];
  const options = { strict: true, lib: ['lib.esnext.d.ts'], module: ts.ModuleKind.Preserve, types: [] };
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => (join(file) === path ? lines.join('\n') : ts.sys.readFile(file));
  const program = ts.createProgram([path], options, host);
  const sample = program.getSourceFile(path);

  const refused = program
    .getSemanticDiagnostics(sample)
    .map(({ start, code }) => [lines[sample.getLineAndCharacterOfPosition(start).line], code]);

  expect(refused).toEqual(MIXED_UP.map((line) => [line, WRONG_ARGUMENT_TYPE]));
});
