import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async 'a day and Panchanga'({ visit, inspect, press, words }) {
    await visit('/day/2083-07-04');
    await visit('/panchanga');
    await press(words(commonStrings).choose.day);
    await inspect('date sheet');
  },
};
