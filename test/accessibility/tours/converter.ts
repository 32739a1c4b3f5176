import { commonStrings } from '@/lib/i18n/common-strings';

export const OFFLINE_TOURS = {
  async Converter({ page, visit, inspect, words }) {
    await visit('/converter');
    await page.getByLabel(words(commonStrings).typeDate).fill('2083/9/32');
    await inspect('impossible date');
  },
};
