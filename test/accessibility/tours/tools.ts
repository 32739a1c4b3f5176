import { toolStrings } from '@/lib/tools/strings';

export const OFFLINE_TOURS = {
  async 'Tools and its search'({ page, visit, inspect, press, words }) {
    await visit('/tools');
    await press(words(toolStrings).search);
    await page.getByRole('searchbox').fill('मिति');
    await inspect('tools found');
  },
};
