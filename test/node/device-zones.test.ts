import { spawnSync } from 'node:child_process';

// A process takes its zone as it starts, so each zone gets a Jest of its own.
test.each([
  ['Asia/Kathmandu', 345],
  ['America/Los_Angeles', -480],
  ['Australia/Sydney', 660],
  ['Pacific/Kiritimati', 840],
])('the date tests pass on a device set to %s', (TZ, offset) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      require.resolve('jest/bin/jest'),
      '--selectProjects',
      'node',
      '--verbose',
      '--runTestsByPath',
      'core/dates/dates.test.ts',
    ],
    { encoding: 'utf8', env: { ...process.env, TZ, EXPECTED_OFFSET: String(offset) } },
  );
  expect({ status, stderr }).toEqual({ status: 0, stderr: expect.stringContaining('in the zone asked for') });
});
