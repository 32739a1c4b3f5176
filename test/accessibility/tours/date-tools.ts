import { dateToolStrings } from '@/lib/office/date-tools/strings';
import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async 'date tools'({ visit, inspect, press, closeSheet, words }) {
    const t = words(dateToolStrings);
    const { previousYear, done } = words(commonStrings);
    await visit('/date-tools');
    await press(`${t.birth}:`);
    await press(previousYear);
    await closeSheet(done);
    await inspect('age');
    await press(t.tools.working, 'radio');
    await press(`${t.to}:`);
    await closeSheet(done);
    await inspect('working days');
    await press(t.tools.fiscal, 'radio');
    await inspect('fiscal year');
  },
};
