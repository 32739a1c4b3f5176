import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async 'a day and Panchanga'({ page, visit, inspect, press, words }) {
    await visit('/day/2083-07-04');
    await visit('/day/2083-09-28');
    await page.getByTestId('day-events').getByRole('button').first().click();
    await inspect('a muhurat’s windows');
    await visit('/panchanga');
    await press(words(commonStrings).choose.day);
    await inspect('date sheet');
  },
};
