import { bulkStrings } from '@/lib/office/bulk/strings';

export const OFFLINE_TOURS = {
  async 'bulk convert'({ page, visit, inspect, press, words }) {
    const t = words(bulkStrings);
    await visit('/bulk-convert');
    await page.getByLabel(t.dates).fill('2078-01-18\n२०८०/१२/३०\n2079-02-33\n2088-01-01\n\n2021-05-01\n=A1');
    await press(t.ways.BS, 'radio');
    await page.getByRole('button', { name: t.copy }).waitFor();
    await inspect('converted list');
  },
};
