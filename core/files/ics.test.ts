import fc from 'fast-check';
import ICAL from 'ical.js';

import { adToDay } from '../dates/gregorian';
import { writeIcs } from './ics';

const now = Date.UTC(2027, 0, 7);
const write = (...events) => writeIcs({ name: 'घडीपला', now, events });
const read = (file) => new ICAL.Component(ICAL.parse(file)).getAllSubcomponents('vevent');

test('a standard parser reads whole days, timed events and alarms', () => {
  const start = Date.UTC(2027, 1, 3, 4, 15);
  const [tika, wedding] = read(
    write(
      { id: 'a', title: 'विजया दशमी', when: { day: adToDay({ year: 2026, month: 10, day: 21 }) } },
      { id: 'b', title: 'Bibaha', when: { start, end: start + 3_600_000 }, alarmMinutesBefore: 1440 },
    ),
  );
  const span = (event) => ['dtstart', 'dtend'].map((name) => `${event.getFirstPropertyValue(name)}`);
  expect(span(tika)).toEqual(['2026-10-21', '2026-10-22']);
  expect(span(wedding)).toEqual(['2027-02-03T04:15:00Z', '2027-02-03T05:15:00Z']);
  expect(wedding.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds()).toBe(-86_400);
});

test('any text stays text, on lines of at most 75 bytes', () => {
  const piece = fc.constantFrom('श्राद्ध', '🪔', ';', ',', '\\', 'n', ':', '"', ' ', '\nEND:VEVENT\n', 'é');
  fc.assert(
    fc.property(fc.string({ unit: piece, minLength: 1, maxLength: 60, size: 'max' }), (title) => {
      const file = write({ id: title, title, description: title, when: { day: 20_000 } });
      const events = read(Buffer.from(file).toString());
      expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([title]);
      expect(file.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    }),
    { seed: 4 },
  );
});
