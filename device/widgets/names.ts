/** As scripts/native/widgets.js declares them. A phone forgets a placed widget whose name changes. */
export const NATIVE_NAMES = {
  date: 'DateWidget',
  day: 'DayWidget',
  month: 'MonthWidget',
  lock: 'LockWidget',
};
