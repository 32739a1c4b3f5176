import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';
import { TEST_NOW } from '@/test/support/now';
import { aReminder } from '@/test/support/reminders';

import { coming } from './agenda';
import { changed, draftOf, settled } from './draft';
import { newDraft } from './link';
import { movedTo } from './moves';

const almanac = openPackFile();
const present = { almanac, now: Date.parse(TEST_NOW), zone: 'America/Chicago' };

test('a muhurat keeps its Nepal day and time abroad', () => {
  const draft = newDraft({ at: `${Date.parse('2027-01-24T09:17+05:45')}` }, present);
  expect(draft).toMatchObject({ bsDate: '2083-10-10', time: '09:17', nepalTime: true });
});

test('any link gives a draft that can be saved, or none', () => {
  const date = fc.tuple(
    fc.integer({ min: 1965, max: 2105 }),
    fc.integer({ min: 10, max: 13 }),
    fc.integer({ min: 25, max: 33 }),
  );
  const link = fc.record(
    {
      date: fc.oneof(
        fc.string(),
        date.map((parts) => parts.join('-')),
      ),
      festival: fc.oneof(
        fc.string(),
        fc.constantFrom('__proto__', ...almanac.festivals.all().map(({ id }) => id)),
      ),
      at: fc.oneof(
        fc.string(),
        fc.double().map(String),
        fc.integer().map((seconds) => `${seconds * 1000}`),
      ),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(link, (params) => {
      const draft = newDraft({ ...params, title: 'Puja' }, present);
      return (
        !draft ||
        almanac.calendar.hasDay(almanac.calendar.dayOfIso(aReminder(settled(draft, present)).bsDate))
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a moved year outlives other edits, but not another rule', () => {
  const draft = draftOf(aReminder({ repeat: 'yearlyBs' }), present);
  const [first] = coming(draft, 1, present);
  expect([-30, 61].map((days) => movedTo(draft, first, first.day + days, present))).toEqual([
    undefined,
    undefined,
  ]);

  const moved = changed(draft, { moves: movedTo(draft, first, first.day + 1, present) }, present);
  const movesAfter = (change) => settled(changed(moved, change, present), present).moves;
  expect(movesAfter({ time: '09:00', bsDate: draft.bsDate })).toEqual([
    { from: '2083-10-10', to: '2083-10-11' },
  ]);
  expect(movesAfter({ bsDate: '2083-11-01' })).toBeUndefined();
  expect(movesAfter({ repeat: 'purnima' })).toBeUndefined();
});
