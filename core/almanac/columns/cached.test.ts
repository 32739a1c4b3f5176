import { cached } from './cached';

test('browsing a century holds only the sixteen years used last', () => {
  const compute = jest.fn((year) => ({ year }));
  const open = cached(compute);
  for (let year = 2000; year < 2100; year++) open(year);

  compute.mockClear();
  expect([2099, 2084, 2083].map(open)).toEqual([{ year: 2099 }, { year: 2084 }, { year: 2083 }]);
  expect(compute.mock.calls).toEqual([[2083]]);
});
