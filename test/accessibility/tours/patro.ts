import { patroStrings } from '@/lib/patro/strings';
import { termStrings } from '@/lib/patro/words/terms';

export const OFFLINE_TOURS = {
  async 'the full patro'({ page, visit, inspect, words }) {
    const t = words(patroStrings);
    const tap = (name) => page.getByTestId('full-patro').getByRole('button', { name }).first().click();
    await visit('/day/2083-10-01');
    for (const fold of [t.grahas, t.lagna, t.periods, t.times, t.sunAndMoon]) await tap(fold);
    await inspect('open folds');
    await tap(words(termStrings).dinamana.label);
    await inspect('a term');
    await visit('/eclipses?year=2082');
    await page.getByTestId('eclipse').first().waitFor();
    await inspect('eclipses');
  },
};
