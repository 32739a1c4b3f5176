import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async Calendar({ visit, inspect, press, words }) {
    await visit('/calendar');
    await press(words(commonStrings).choose.month);
    await inspect('month sheet');
  },
};
