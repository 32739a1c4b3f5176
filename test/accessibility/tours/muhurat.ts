import { muhuratStrings } from '@/lib/muhurat/strings';

export const OFFLINE_TOURS = {
  async muhurats({ page, visit, inspect, press, words }) {
    const t = words(muhuratStrings);
    await visit('/muhurat');
    await press(t.shortlist, 'checkbox');
    await page.getByText(t.shortlisted).waitFor();
    await press(t.shortlist);
    await inspect('shortlist');
    await visit('/day/2083-10-12');
  },
};
