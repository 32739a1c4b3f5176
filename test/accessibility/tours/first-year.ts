import { commonStrings } from '@/lib/i18n/common-strings';
import { firstYearStrings } from '@/lib/reminders/first-year/strings';

export const OFFLINE_TOURS = {
  async 'the first year after a death'({ page, visit, inspect, press, words }) {
    const t = words(firstYearStrings);
    await visit('/first-year');
    await press(`${t.time}:`);
    await press(words(commonStrings).done);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await page.getByText(t.throughTheYear).waitFor();
    await inspect('the rites');
  },
};
