import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async Calendar({ visit, inspect, press, words }) {
    await visit('/calendar');
    await press(words(commonStrings).choose.month);
    await inspect('month sheet');
  },
  async 'Calendar at Dashain, by BS and AD months'({ visit }) {
    await visit('/calendar?month=2084-06');
    await visit('/calendar?month=ad-2026-11');
  },
  async 'Calendar of a year'({ visit }) {
    await visit('/year/2084');
  },
};
