import fc from 'fast-check';
import ICAL from 'ical.js';
import { openPackFile } from '@/almanac/bundled';
import { consecutiveDays } from '@/core/dates/types';
import { dayAt } from '@/core/day/day';
import { dayOffOf } from '@/core/day/holidays';
import { daysOfEntry, GOVERNMENT_OFFICE } from '@/core/day/office';
import { withProvince } from '@/core/office/calendar/edit';
import { readOfficeFile, writeOfficeFile } from '@/core/office/calendar/file';
import { OFFICE_SCOPE } from '@/core/office/calendar/year';
import { holidayLabel } from '@/lib/day/words/holidays';
import { eventWords } from '@/lib/day/words/occasions';
import { fileProblemWords } from '@/lib/office/calendar/words';
import { csvFile, icsFile } from '@/lib/print/files';
import { holidayList } from '@/lib/print/holiday-list';
import { holidaysOf } from '@/lib/print/lists';
import { createPrintContext } from '@/lib/print/page';
import { twelveMonths } from '@/lib/print/wall-calendar';
import { yearSheet } from '@/lib/print/year-sheet';
import { sampleText } from '../support/stored-samples';

const almanac = openPackFile();
const { calendar, holidays } = almanac;
const sample = sampleText('office-file-v1');
const school = readOfficeFile(sample, almanac);
const printing = (office, language = 'en') =>
  createPrintContext({ almanac, office }, { language, numerals: 'latin' });
const { f } = printing();
const on = (date, office) => dayAt({ almanac, office }, calendar.dayOfIso(date));
const entry = (kind, from, to = from, name = 'Ours') => ({ kind, name, from, to });
const printouts = (office, year) =>
  [yearSheet, twelveMonths, holidayList].map(
    (print) => print(printing(office), year, office && OFFICE_SCOPE).html,
  );

describe('a day off', () => {
  test.each([
    ['2083-09-27', 'nobody', true, 'mine', 'Public holiday'],
    ['2083-09-27', 'school', false, 'others', 'Public holiday · Office open'],
    ['2083-09-26', 'nobody', true, undefined, undefined],
    ['2083-09-26', 'school', false, undefined, undefined],
    ['2083-10-05', 'school', true, 'mine', 'Vacation'],
    ['2083-10-28', 'nobody', false, 'others', 'Holiday: Schools and colleges'],
    ['2083-10-28', 'school', true, 'mine', 'Holiday: Schools and colleges'],
    ['2084-01-01', 'nobody', true, 'mine', 'Expected holiday'],
    ['2084-06-05', 'school', false, undefined, undefined],
  ])('%s for %s', (date, who, isOff, holiday, label) => {
    const day = on(date, who === 'school' ? school : undefined);
    expect(dayOffOf(day)).toMatchObject({ isOff, holiday, expected: label === 'Expected holiday' });
    expect(holidayLabel(day, f)).toBe(label);
  });

  test.each([
    ['vacation', 'working', false],
    ['working', 'holiday', true],
  ])('within a run of %s, one %s day decides', (long, short, isOff) => {
    const both = [entry(long, '2083-10-04', '2083-10-08'), entry(short, '2083-10-06')];
    for (const entries of [both, both.toReversed()])
      expect(dayOffOf(on('2083-10-06', { ...school, entries })).isOff).toBe(isOff);
  });

  test('that a corrected month no longer has moves to its last day', () => {
    expect(daysOfEntry(calendar, entry('holiday', '2083-09-32'))).toEqual([calendar.dayOfIso('2083-09-30')]);
  });
});

describe('provinces', () => {
  test('have their 43 reported days, and none is projected', () => {
    const counts = [2080, 2081, 2082, 2083, 2084, 2130].map(
      (year) => holidays.inYear(year).filter(({ scope }) => scope.province).length,
    );
    expect(counts).toEqual([14, 13, 16, 0, 0, 0]);
  });

  test('do not close for a day that only a part of them has', () => {
    const isOff = (...scopes) => dayOffOf(on('2082-05-12', { ...GOVERNMENT_OFFICE, scopes })).isOff;
    expect([isOff('koshi'), isOff('koshi', 'koshi-women')]).toEqual([false, true]);
  });

  test('replace one another, and Madhesh brings the Terai', () => {
    expect(withProvince(['hills', 'women', 'koshi', 'koshi-women'], holidays.scopes(), 'madhesh')).toEqual([
      'terai',
      'women',
      'madhesh',
    ]);
  });
});

describe('the shared file', () => {
  const read = (change) => readOfficeFile(JSON.stringify({ ...JSON.parse(sample), ...change }), almanac);

  test('of version 1 opens whole, also as Notepad saves it', () => {
    expect({ version: 1, ...school }).toEqual(JSON.parse(sampleText('office-v1')));
    expect(readOfficeFile(`\uFEFF${writeOfficeFile(school).replaceAll('\n', '\r\n')}`, almanac)).toEqual(
      school,
    );
  });

  test('takes dates as people type them', () => {
    const days = [{ kind: 'Vacation', name: ' Ours ', from: '२०८३/१०/१', to: '5 Magh 2083' }];
    expect(read({ days }).entries).toEqual([entry('vacation', '2083-10-01', '2083-10-05')]);
  });

  test.each([
    [{ version: 2 }, 'Update the app'],
    [{ kind: 'ghadipala-reminders' }, 'not an office’s calendar'],
    [{ groups: ['atlantis'] }, '“atlantis”'],
    [{ groups: ['hills', 'madhesh'] }, 'both the hills and the Terai'],
    [{ days: [entry('holiday', '2083-09-31')] }, '“Ours”: Poush 2083 has 30 days'],
    [{ days: [entry('holiday', '2083-09-02', '2083-09-01')] }, 'before the first'],
    [{ days: [entry('holiday', '2083-01-01', '2084-01-01')] }, 'at most 180 days'],
    [{ days: [{ ...entry('holiday', '2083-01-01'), until: '2083-01-05' }] }, 'days[0].until'],
    [{ days: Array(501).fill(entry('event', '2083-01-01')) }, 'more than 500'],
  ])('is refused with its cause (%#)', (change, cause) =>
    expect(fileProblemWords(read(change), f)).toContain(cause),
  );

  test('is never taken when cut short, and no value in it crashes the reader', () => {
    for (let length = 0; length < sample.trim().length; length++)
      expect(readOfficeFile(sample.slice(0, length), almanac)).toHaveProperty('problem');
    fc.assert(
      fc.property(fc.constantFrom('name', 'weeklyOff', 'groups', 'days'), fc.jsonValue(), (field, value) => {
        const result = read({ [field]: value });
        if (result.problem) expect(fileProblemWords(result, f)).toMatch(/\.$/);
        else expect(readOfficeFile(writeOfficeFile(result), almanac)).toEqual(result);
      }),
      { seed: 2083, numRuns: 300 },
    );
  });
});

describe('on paper and in files', () => {
  test('the year has the office’s name and days, and says which are expected', () => {
    for (const html of printouts(school, 2084))
      expect(html).toMatch(/Shree Janata Secondary School.*विद्यालय दिवस.*Class 10 exams.*expected/s);
    expect(printouts(undefined, 2084)[1]).toContain('<td class="expected">');
    expect(printouts(undefined, 2083)[1]).not.toContain('<td class="expected">');
  });

  test('a holiday that is worked through is no day off', () => {
    const context = printing(school);
    const { content } = icsFile(context, holidaysOf(context, 2083, OFFICE_SCOPE), 0);
    const events = new ICAL.Component(ICAL.parse(content))
      .getAllSubcomponents('vevent')
      .map((part) => new ICAL.Event(part));
    const titles = (date) =>
      events.filter(({ startDate }) => `${startDate}` === date).map(({ summary }) => summary);
    expect(titles('2027-01-11')).toEqual(['Prithvi Jayanti · Office open']);
    expect(titles('2027-01-20')).toEqual(['Winter break · Vacation']);
    expect(new Set(events.map(({ uid }) => uid)).size).toBe(events.length);
  });

  test('what the user typed stays text', () => {
    const name = '=1+<img src=x>';
    const office = { ...school, name, entries: [entry('event', '2084-01-05', '2084-01-05', name)] };
    for (const html of printouts(office, 2084)) expect(html).not.toContain('<img');
    const context = printing(office);
    expect(csvFile(context, holidaysOf(context, 2084, OFFICE_SCOPE)).content).toContain(`'${name}`);
  });

  test.each(['en', 'ne'])('no day has a name twice in %s', (language) => {
    const { f: format } = printing(undefined, language);
    const repeats = consecutiveDays(calendar.year(2080).firstDay, 8 * 365)
      .map((number) =>
        eventWords(dayAt({ almanac }, number), format, { withMinor: true }).map(({ name }) => name),
      )
      .filter((names) =>
        names.some((name, at) => names.some((other, place) => place !== at && other.includes(name))),
      );
    expect(repeats).toEqual([]);
  });
});
