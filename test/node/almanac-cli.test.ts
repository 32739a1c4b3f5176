import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { BUNDLED_PACK, BUNDLED_PIECES, SOURCES } from '@/almanac/bundled';
import { splitPack } from '@/almanac/pieces';

const folder = mkdtempSync(join(tmpdir(), 'almanac-cli-'));
afterAll(() => rmSync(folder, { recursive: true }));

const almanac = (args, TZ = 'UTC') =>
  spawnSync(process.execPath, ['--import', 'tsx', 'almanac/cli.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ },
  });

test('the bundled pack is what the sources give; if not, run `npm run almanac -- build`', () => {
  const out = join(folder, 'fresh.json');
  expect(almanac(['build', '--out', out], 'Pacific/Kiritimati')).toMatchObject({ status: 0, stderr: '' });
  expect(readFileSync(out).equals(readFileSync(BUNDLED_PACK))).toBe(true);
  for (const [piece, text] of Object.entries(splitPack(readFileSync(out, 'utf8'))))
    expect(readFileSync(BUNDLED_PIECES[piece], 'utf8') === text).toBe(true);
  expect(statSync(out).size).toBeLessThan(1_500_000);
});

test('the build names past holidays that are still undated, but none that is yet to come', () => {
  const { stdout } = almanac(['build', '--out', join(folder, 'dated.json'), '--today', '2083-09-25']);
  expect(stdout.match(/(?<=Overdue: ).* of \d+/g).sort()).toEqual([
    ...[2080, 2081, 2082].map((year) => `Mohammad Jayanti of ${year}`),
    ...[2081, 2082, 2083].map((year) => expect.stringMatching(`^Siruwa.* of ${year}`)),
  ]);
});

test('a bad row stops the build with its file, line and cause, and leaves the last pack', () => {
  const [sources, out] = [join(folder, 'sources'), join(folder, 'kept.json')];
  cpSync(SOURCES, sources, { recursive: true });
  writeFileSync(
    join(sources, 'approvals.csv'),
    'year,authority,reference,date\n2083,The committee,12,2082-09-31\n',
  );
  writeFileSync(out, 'the last pack');
  expect(almanac(['build', '--sources', sources, '--out', out])).toMatchObject({
    status: 1,
    stderr: `${sources}/approvals.csv, line 2: date is "2082-09-31". BS 2082-09-31 does not exist: that month has 30 days.\n`,
  });
  expect(readFileSync(out, 'utf8')).toBe('the last pack');
});

test('days prints one entry a line, both ends included', () => {
  const { stdout } = almanac(['days', '2083-09-22', '२०८३/९/२३'], 'America/Los_Angeles');
  const [first, second, ...rest] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect([first.bsDate, rest]).toEqual(['2083-09-22', []]);
  expect(second).toEqual({
    bsDate: '2083-09-23',
    adDate: '2027-01-07',
    tithi: 'aunsi',
    paksha: 'krishna',
    vara: 4,
    nakshatra: 'purva ashadha',
    yoga: 'dhruva',
    karana: 'chatushpada',
    sunrise: '06:57',
    sunset: '17:23',
    isHoliday: false,
    festivals: expect.any(Array),
    tithiNumber: 30,
    nakshatraNumber: 20,
    yogaNumber: 12,
    tithiEnd: '2027-01-08T01:21:00+05:45',
    nakshatraEnd: '2027-01-08T09:10:00+05:45',
    yogaEnd: '2027-01-07T15:13:00+05:45',
    karanaEnd: '2027-01-07T12:15:00+05:45',
  });
});

test.each([
  ['days 2083-09-32 2083-10-01', 'that month has 30 days'],
  ['days 2130-12-01 2131-01-01', 'covers BS 1970-01-01 to 2130-12-30'],
  ['days 2083-02-01 2083-01-01', '2083-02-01 is after 2083-01-01'],
  ['days 2083-02-01', 'Give two BS dates'],
  ['days 2083-01-01 2083-01-01 --pack LICENSE', 'not an almanac pack'],
  ['build --output x', "Unknown option '--output'"],
  ['dais', 'There is no command "dais"'],
])('"%s" is refused with a message', (line, message) => {
  const { status, stdout, stderr } = almanac(line.split(' '));
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/^\s+at /m);
});

test('a city’s days have its own festivals and sun, and an unknown city is refused', () => {
  const inCity = (name) => almanac(['days', '2084-06-22', '2084-06-22', '--city', name]);
  expect(JSON.parse(inCity('New York').stdout)).toMatchObject({
    adDate: '2027-10-09',
    tithi: 'navami',
    sunrise: '07:02',
    sunset: '18:24',
    festivals: ['vijaya-dashami'],
  });
  expect(inCity('New Yrok')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/no city "New Yrok".*New York/),
  });
});
