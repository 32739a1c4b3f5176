import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { storeFamily } from '../../support/family';

export const OFFLINE_TOURS = {
  async muhurats({ page, visit, inspect, press, words }) {
    const t = words(muhuratStrings);
    await visit('/muhurat');
    await press(t.addToShortlist, 'checkbox');
    await page.getByText(t.shortlisted).waitFor();
    await press(t.shortlist);
    await inspect('shortlist');
    await visit('/day/2083-10-12');
  },

  async 'muhurats for a couple'({ page, open, inspect, press, words }) {
    const t = words(rankingStrings);
    await storeFamily(page);
    await open('/muhurat');
    await press(t.forWhom);
    for (const [role, name] of Object.entries({ bride: 'आशा', groom: 'विवेक' })) {
      await press(`${t.roles[role]}:`);
      await press(name, 'radio');
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    await inspect('ranked days');
    await page.getByTestId('ranked-day').first().click();
    await inspect('a day’s checks');
  },
};
