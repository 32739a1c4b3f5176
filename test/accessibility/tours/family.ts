import { birthStrings } from '@/lib/family/strings/birth';
import { familyStrings } from '@/lib/family/strings/family';
import { matchStrings } from '@/lib/family/strings/match';
import { periodStrings } from '@/lib/family/strings/periods';
import { commonStrings } from '@/lib/i18n/common-strings';
import { storeFamily } from '../../support/family';

export const OFFLINE_TOURS = {
  async 'my family: adding and matching'({ page, open, visit, inspect, press, closeSheet, words }) {
    const { done } = words(commonStrings);
    await visit('/family');
    await visit('/family/edit');
    await press(`${words(familyStrings).moon}:`);
    await inspect('the china’s rashi');
    await storeFamily(page);
    await visit('/family');
    await open('/family/match');
    await press(`${words(matchStrings).bride}:`);
    await press('आशा', 'radio');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await press(`${words(matchStrings).groom}:`);
    await press('हजुरबुबा', 'radio');
    await inspect('choosing someone');
    await closeSheet(done);
    await inspect('guna milan');
  },

  async 'my family: a person'({ page, open, visit, inspect, press, words }) {
    await storeFamily(page);
    await open('/family/baby');
    await press(words(birthStrings).table);
    await press(words(periodStrings).systems.vimshottari);
    await inspect('a newborn’s chart');
    await visit('/family/elder');
  },
};
