import { cached } from './cached';

test('keeps everything during one piece of work, and only the newest after it', async () => {
  const compute = jest.fn((year) => ({ year }));
  const open = cached(compute);
  const years = Array.from({ length: 100 }, (_, at) => 2000 + at);

  expect(years.map(open)).toEqual(years.map(open));
  expect(compute).toHaveBeenCalledTimes(100);

  await Promise.resolve();
  compute.mockClear();
  expect([2099, 2084, 2083].map(open)).toEqual([{ year: 2099 }, { year: 2084 }, { year: 2083 }]);
  expect(compute.mock.calls).toEqual([[2083]]);
});
