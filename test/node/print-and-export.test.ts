import fc from 'fast-check';
import ICAL from 'ical.js';
import Papa from 'papaparse';
import { openPackFile } from '@/almanac/bundled';
import { bsDate } from '@/core/dates/types';
import { csvFile, icsFile } from '@/lib/print/files';
import { holidayList } from '@/lib/print/holiday-list';
import { festivalsOf, holidaysOf, muhuratsOf } from '@/lib/print/lists';
import { createPrintContext } from '@/lib/print/page';
import { panchangaTable } from '@/lib/print/panchanga-table';
import { readSelection } from '@/lib/print/selection';
import { wallCalendar } from '@/lib/print/wall-calendar';

const almanac = openPackFile();
const { calendar } = almanac;
const inEnglish = (source) => createPrintContext({ almanac: source }, { language: 'en', numerals: 'latin' });
const english = inEnglish(almanac);
const nepali = createPrintContext({ almanac }, { language: 'ne', numerals: 'devanagari' });

const textOf = (job) => job.html.replace(/(<[^>]*>|\s)+/g, ' ');
const printouts = (context, year) => [
  wallCalendar(context, calendar.month(year, 7)),
  panchangaTable(context, calendar.month(year, 7)),
  holidayList(context, year),
];

const eventsOf = (context, list) =>
  new ICAL.Component(ICAL.parse(icsFile(context, list, 0).content))
    .getAllSubcomponents('vevent')
    .map((part) => {
      const { uid, summary, description, startDate } = new ICAL.Event(part);
      return { uid, summary, description, date: startDate.toString() };
    });

describe('files', () => {
  test('holidays read back as all-day events that say whom they are for', () => {
    const events = eventsOf(nepali, holidaysOf(nepali, 2083));
    expect(events).toContainEqual(
      expect.objectContaining({ date: '2026-09-14', summary: 'हरितालिका तीज · महिला' }),
    );
    expect(events).toHaveLength(almanac.holidays.inYear(2083).filter(({ day }) => day).length);
  });

  test('a year without a notice says so in every event', () => {
    const events = eventsOf(english, holidaysOf(english, 2084));
    expect(events.length).toBeGreaterThan(30);
    expect(holidaysOf(english, 2084).title).toBe('Expected holidays 2084');
    expect(events.filter(({ summary }) => !summary.endsWith('Expected'))).toEqual([]);
  });

  test.each([
    ['holidays', holidaysOf(english, 2083)],
    ['festivals', festivalsOf(english, 2083, true)],
    ['muhurats', muhuratsOf(english, 2083, 'other')],
  ])('the two files of %s hold the same dates, and no event shares an id', (_, list) => {
    const events = eventsOf(english, list);
    const { data } = Papa.parse(csvFile(english, list).content, { header: true, skipEmptyLines: true });
    expect(events.length).toBeGreaterThan(10);
    expect(data.map((row) => row['AD date']).filter(Boolean)).toEqual(events.map(({ date }) => date));
    expect(new Set(events.map(({ uid }) => uid)).size).toBe(events.length);
  });

  test('a CSV is marked as UTF-8 and keeps undated holidays', () => {
    const { content: text } = csvFile(nepali, holidaysOf(nepali, 2083));
    expect(text).toMatch(/^\uFEFFमिति.*\r\n2083-01-01,2026-04-14,मङ्गलबार,नयाँ वर्ष,देशभर,\r\n/);
    expect(text).toContain('\r\n,,,ईद उल फित्र,देशभर,');
  });

  test('a muhurat list that may be incomplete says so, and its publisher keeps its name', () => {
    expect(muhuratsOf(english, 2081, 'bibaha').entries[0].note).toContain('may be incomplete');
    expect(muhuratsOf(english, 2082, 'bibaha').entries[0].note).toBe('Date published by the Nepali Calendar website');
    expect(muhuratsOf(nepali, 2082, 'bibaha').entries[0].note).toContain('नेपाली क्यालेन्डर');
  });

  test('merely possible muhurats stay in the app', () => {
    expect(muhuratsOf(english, 2085, 'bibaha').entries).toEqual([]);
  });
});

describe('printouts', () => {
  test('each says certified only where the pack holds an approval', () => {
    const approval = {
      authority: 'Nepal Panchanga Nirnayak Bikas Samiti',
      reference: 'K-77',
      date: '2082-11-05',
    };
    const approved = inEnglish({ ...almanac, status: (year) => ({ ...almanac.status(year), approval }) });
    for (const job of printouts(approved, 2083))
      expect(textOf(job)).toMatch(/Certified by Nepal Panchanga.*K-77/);
    for (const job of printouts(english, 2083)) expect(textOf(job)).not.toContain('Certified');
    for (const job of printouts(english, 2090)) expect(textOf(job)).toMatch(/provisional/i);
  });

  test('the holidays around a kshaya month say that they may move', () => {
    expect(textOf(holidayList(english, 2085))).toContain('yet to rule');
    expect(textOf(holidayList(english, 2084))).not.toContain('yet to rule');
  });

  test('the table shows a tithi that holds no sunrise, and one that lasts all day', () => {
    const text = textOf(panchangaTable(english, calendar.month(2083, 7)));
    expect(text).toMatch(/11 Wed 28 Oct Dwitiya 6:\d\da Tritiya 4:\d\da \+/);
    expect(text).toContain('1 Sun 18 Oct Ashtami all day');
  });

  test('a name from a pack stays text', () => {
    const festival = { id: 'fair', rank: 'major', name: { en: '<img src=x> & "fair"' } };
    const context = inEnglish({ ...almanac, festivals: { on: (day) => [{ day, festival }] } });
    expect(wallCalendar(context, calendar.month(2083, 7)).html).toContain(
      '&#60;img src=x&#62; &#38; &#34;fair',
    );
  });
});

describe('links', () => {
  const read = (params) => readSelection(params, calendar, bsDate(2083, 9, 23));

  test('preselect a month or a year', () => {
    expect(read({})).toMatchObject({ what: 'calendar', year: 2083, month: 9 });
    expect(read({ what: 'panchanga', month: '२०८२-०३' })).toMatchObject({
      what: 'panchanga',
      year: 2082,
      month: 3,
    });
    expect(read({ what: 'muhurats', year: '2082', ceremony: 'hom' })).toMatchObject({
      year: 2082,
      ceremony: 'hom',
    });
    expect([read({ year: '2131' }), read({ month: '2083-13' })]).toEqual(['no-such-year', 'bad-link']);
  });

  test('give a month that exists, or a refusal', () => {
    const likely = fc.constantFrom('holidays', 'hom', '2083', '2083-00', '2083-12', '1900-01');
    const value = fc.oneof(likely, fc.string(), fc.array(likely));
    const params = fc.record(
      { what: value, year: value, month: value, ceremony: value },
      { requiredKeys: [] },
    );
    fc.assert(
      fc.property(params, (each) => {
        const selection = read(each);
        return typeof selection === 'string' || calendar.month(selection.year, selection.month).days >= 29;
      }),
      { seed: 2083, numRuns: 500 },
    );
  });
});
