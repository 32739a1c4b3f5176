import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isoDate } from '@/core/dates/iso';
import { openPackFile } from '../bundled';
import { readPublishedLists } from './published';

const { calendar } = openPackFile();
const folder = mkdtempSync(join(tmpdir(), 'muhurats-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(rows) {
  writeFileSync(
    join(folder, 'muhurat-lists.csv'),
    'year,rite,extent,publisher_ne,publisher_en\n2084,bibaha,whole,समिति,Samiti',
  );
  writeFileSync(join(folder, 'muhurat-days.csv'), `year,rite,month,days\n${rows}`);
  return readPublishedLists(folder, calendar)[0].days.map((day) => isoDate(calendar.toBs(day)));
}

test('reads days as an editor types them', () => {
  expect(read('२०८४,Bibaha,माघ,"१२, ४"\n\n2084,bibaha,1,7  8')).toEqual([
    '2084-01-07',
    '2084-01-08',
    '2084-10-04',
    '2084-10-12',
  ]);
});

test.each([
  ['', /has no days/],
  ['2084,bibaha,Magh,31', /line 2.*no day 31/],
  ['2084,bibaha,Magh,4 4', /Day 4 is given twice/],
  ['2084,bibaha,Magh,4-6', /whole number/],
  ['2084,bibaha,Magh,4\n2084,bibaha,10,5', /already on line 2/],
  ['2084,pasni,Magh,4', /pasni list of 2084 is not in muhurat-lists.csv/],
])('refuses %j with its cause', (rows, cause) => {
  expect(() => read(rows)).toThrow(cause);
});
