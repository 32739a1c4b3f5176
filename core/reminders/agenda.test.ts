import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';
import { aReminder } from '@/test/support/reminders';

import { MINUTE_MS } from '../dates/types';
import { agendaOf, stillHolds } from './agenda';

const almanac = openPackFile();

// Chicago's clocks go forward on 30 Falgun 2083.
const start = Date.parse('2027-03-13T00:00Z');
const reminders = ['2083-11-29', '2083-11-30', '2083-12-01'].flatMap((bsDate) =>
  [
    { time: '07:00' },
    { time: '18:15', nepalTime: true },
    { time: '02:30', repeat: 'yearlyBs' },
    { time: '12:00', silent: true },
  ].map((fields) =>
    aReminder({ id: `r${bsDate}-${fields.time.slice(0, 2)}`, repeat: 'none', bsDate, ...fields }),
  ),
);

test('an agenda is kept only while a fresh one would be the same', () => {
  const zones = fc.constantFrom('Asia/Kathmandu', 'America/Chicago', 'Pacific/Auckland');
  fc.assert(
    fc.property(zones, fc.nat(3 * 1440), fc.integer({ min: -200, max: 200 }), (zone, minute, later) => {
      const then = { almanac, zone, now: start + minute * MINUTE_MS };
      const now = then.now + later * MINUTE_MS;
      const agenda = agendaOf(reminders, then);
      fc.pre(stillHolds(agenda, then, now));
      expect(agendaOf(reminders, { ...then, now })).toEqual(agenda);
    }),
    { seed: 24, numRuns: 500, unbiased: true },
  );
});

test.each([
  ['a quiet minute', '2027-03-13T10:00-06:00', true],
  ['a reminder’s time', '2027-03-13T07:00-06:00', false],
  ['midnight', '2027-03-14T00:00-06:00', false],
  ['a change of the clocks', '2027-03-14T02:00-06:00', false],
])('whether it outlasts %s', (_, moment, holds) => {
  const now = Date.parse(moment);
  const then = { almanac, zone: 'America/Chicago', now: now - MINUTE_MS };
  expect(stillHolds(agendaOf(reminders, then), then, now)).toBe(holds);
});
