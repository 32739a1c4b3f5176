import fc from 'fast-check';

import { openPackFile } from '@/almanac/bundled';
import { aReminder } from '@/test/support/reminders';

import { isoDate } from '../dates/iso';
import { agendaOf } from './agenda';
import { settled } from './draft';
import { newDraft } from './link';
import { occurrencesBetween } from './occurrences';
import { ownEventsOf } from './own-events';
import { chooseNotifications } from './plan';
import { OWN_REPEATS } from './reminder';
import { yearsOn } from './years';

const almanac = openPackFile();
const { calendar, panchanga } = almanac;
const { firstDay, lastDay } = calendar;
const DAY_MS = 86_400_000;
const day = (iso) => calendar.dayOfIso(iso);
const iso = (number) => isoDate(calendar.toBs(number));
const ad = (number) => new Date(number * DAY_MS).toISOString().slice(0, 10);
const presentOn = (number) => ({ almanac, now: number * DAY_MS, zone: 'Asia/Kathmandu' });
const allDays = Array.from({ length: lastDay - firstDay + 1 }, (_, index) => firstDay + index);
const anyDay = fc.integer({ min: firstDay, max: lastDay });
const daysOf = (reminder, from = firstDay, to = lastDay) =>
  occurrencesBetween({ almanac }, reminder, from, to).map((found) => found.day);

/** As the form would save it. */
function made(repeat, start, more = {}) {
  const present = presentOn(start);
  const draft = newDraft({ title: 'Rent', date: iso(start), repeat }, present);
  return aReminder({ ...settled(draft, present), time: '07:00', ...more });
}

const isMonthEnd = (number) => number === lastDay || calendar.toBs(number + 1).day === 1;
const adDays = new Map([...allDays, lastDay + 1].map((number) => [number, ad(number).slice(5)]));

const FALLS_ON = {
  weekly: (number, start) => (number - start) % 7 === 0,
  sankranti: (number) => calendar.toBs(number).day === 1,
  monthEnd: isMonthEnd,
  monthlyBs(number, start) {
    const [own, wanted] = [calendar.toBs(number).day, calendar.toBs(start).day];
    return own === wanted || (own < wanted && isMonthEnd(number));
  },
  yearlyAd: (number, start) =>
    adDays.get(start) === '02-29'
      ? adDays.get(number + 1) === '03-01'
      : adDays.get(number) === adDays.get(start),
};

test.each(Object.keys(FALLS_ON))('%s agrees with a walk through every day of the pack', (repeat) => {
  const edges = [
    firstDay,
    lastDay,
    day('2079-03-32'),
    day('2052-11-17'),
    day('2081-01-01'),
    day('2080-12-30'),
  ];
  fc.assert(
    fc.property(anyDay, fc.option(anyDay), (start, end) => {
      const reminder = made(repeat, start, { until: end === null ? undefined : iso(end) });
      const walked = allDays.filter(
        (number) => number >= start && number <= (end ?? lastDay) && FALLS_ON[repeat](number, start),
      );
      expect(daysOf(reminder).join()).toBe(walked.join());
    }),
    { seed: 17, numRuns: 14, examples: edges.map((start) => [start, null]) },
  );
});

test('29 February falls on the 28th in a common year, and counts its years', () => {
  const birthday = made('yearlyAd', day('2052-11-17'));
  const found = occurrencesBetween({ almanac }, birthday, day('2083-01-01'), lastDay, 2);
  expect(found.map((each) => [ad(each.day), yearsOn(almanac, birthday, each)])).toEqual([
    ['2027-02-28', 31],
    ['2028-02-29', 32],
  ]);
});

test('a yearly puja that was set for this year counts no years', () => {
  expect(yearsOn(almanac, aReminder({ repeat: 'yearlyBs' }), { day: day('2085-10-10') })).toBeUndefined();
});

test('a monthly tithi comes once in every lunar month of the pack, on a day that it touches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), fc.constantFrom('puja', 'shraddha'), (tithi, rite) => {
      const tithiKey = `01-${`${tithi}`.padStart(2, '0')}`;
      const days = daysOf(made('monthlyTithi', firstDay, { tithiKey, rite }), firstDay + 1, lastDay - 1);
      const gaps = days.slice(1).map((number, index) => number - days[index]);
      const touches = (number) =>
        panchanga
          .during('tithi', { start: panchanga.sunrise(number), end: panchanga.sunrise(number + 1) })
          .some((span) => span.number === tithi);
      expect(days.length).toBeGreaterThan(allDays.length / 29.54 - 1);
      expect(gaps.filter((gap) => gap < 28 || gap > 31)).toEqual([]);
      expect(days.filter((number) => !touches(number))).toEqual([]);
    }),
    {
      seed: 17,
      numRuns: 5,
      examples: [
        [1, 'puja'],
        [30, 'shraddha'],
      ],
    },
  );
});

const anyReminder = (near) =>
  fc
    .tuple(
      fc.constantFrom(...OWN_REPEATS),
      fc.integer({ min: -500, max: 60 }),
      fc.option(fc.nat(400)),
      fc.boolean(),
    )
    .map(([repeat, offset, length, silent]) =>
      made(repeat, near + offset, {
        silent,
        until: length === null ? undefined : iso(near + offset + length),
      }),
    );

const anyBook = fc.integer({ min: firstDay + 500, max: lastDay - 900 }).chain((today) =>
  fc.tuple(
    fc.constant(today),
    fc
      .array(anyReminder(today), { minLength: 1 })
      .map((all) => all.map((each, id) => aReminder({ ...each, id: `${id}` }))),
  ),
);

test('the marks, the lists and the notifications of any month agree', () => {
  fc.assert(
    fc.property(anyBook, ([today, reminders]) => {
      const month = Array.from({ length: 31 }, (_, index) => today + index);
      const named = (events) =>
        events.map(({ reminder, occurrence }) => `${reminder.id} ${occurrence.day}`).sort();
      const wanted = reminders.flatMap((reminder) =>
        daysOf(reminder, today - 400, today + 400)
          .filter((number) => month.includes(number))
          .map((number) => ({ reminder, occurrence: { day: number } })),
      );
      const events = ownEventsOf(reminders, { almanac });
      const marked = month.filter((number) => wanted.some(({ occurrence }) => occurrence.day === number));
      expect(month.filter(events.has)).toEqual(marked);
      expect(named(events.between(today, today + 30))).toEqual(named(wanted));

      // A question may come while its year is still being prepared.
      const prepared = ownEventsOf(reminders, { almanac });
      const steps = prepared.prepare(today);
      steps.next();
      prepared.has(today);
      Array.from(steps);
      expect(named(prepared.between(today, today + 30))).toEqual(named(wanted));

      const { rings } = chooseNotifications(reminders, undefined, 1000, presentOn(today));
      expect(named(rings.filter(({ occurrence }) => month.includes(occurrence.day)))).toEqual(
        named(wanted.filter(({ reminder }) => !reminder.silent)),
      );
    }),
    { seed: 17, numRuns: 80 },
  );
});

test('a repeat that has ended is past, and a note holds its whole day', () => {
  const today = day('2083-09-25');
  const rent = made('monthEnd', day('2082-01-01'), { until: '2083-03-15' });
  const note = made('none', today, { silent: true });
  const { past, upcoming } = agendaOf([rent, note], presentOn(today + 0.7));
  expect(past.map(({ occurrence }) => iso(occurrence.day))).toEqual(['2083-02-31']);
  expect(upcoming.map(({ reminder }) => reminder)).toEqual([note]);
});
