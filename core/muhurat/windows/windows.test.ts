import { MINUTE_MS } from '../../dates/types';
import { bestWindows, JudgedMoment } from './windows';

/** A day of parts, each [minutes, lagna, ...broken rules]; gives the windows in minutes. */
function best(...parts) {
  let end = 0;
  const moments = parts.map(
    ([minutes, lagna, ...broken]) =>
      new JudgedMoment(
        { start: end, end: (end += minutes * MINUTE_MS), lagna },
        Object.fromEntries(broken.map((rule) => [rule, () => false])),
      ),
  );
  const { windows, relaxed } = bestWindows(0, moments);
  return {
    relaxed,
    windows: windows.map(({ start, end, lagnas }) => [start / MINUTE_MS, end / MINUTE_MS, lagnas]),
  };
}

test('good parts that touch make one window, and those apart make several', () => {
  expect(best([20, 12], [20, 12], [60, 1], [120, 2, 'houses'], [90, 3])).toEqual({
    relaxed: [],
    windows: [
      [0, 100, [12, 1]],
      [220, 310, [3]],
    ],
  });
});

test('less than a ghadi is no window, so the lightest rule gives way', () => {
  expect(best([23, 1], [60, 2, 'lagna'], [60, 3, 'houses'])).toEqual({
    relaxed: ['houses'],
    windows: [[83, 143, [3]]],
  });
});

test('several light rules give way before one weighty one', () => {
  expect(best([60, 1, 'bhadra'], [60, 2, 'houses', 'yoga', 'tithi']).relaxed).toEqual([
    'houses',
    'yoga',
    'tithi',
  ]);
});

test('lighter rules are still kept when a weightier one has to go', () => {
  expect(best([60, 1, 'tithi', 'houses'], [60, 2, 'tithi'])).toEqual({
    relaxed: ['tithi'],
    windows: [[60, 120, [2]]],
  });
});
