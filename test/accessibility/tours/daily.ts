import { forexStrings } from '@/lib/forex/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { rashifalStrings } from '@/lib/rashifal/strings';

export const ONLINE_TOURS = {
  async 'forex and rashifal'({ page, backend, connect, visit, open, inspect, press, words }) {
    await open('/forex');
    await page.getByRole('alert').waitFor();
    await inspect('no rates');
    await backend.importRates('dev/sample-rates.csv');
    connect();
    await press(words(commonStrings).retry);
    await page.getByRole('button', { name: words(forexStrings).swap }).waitFor();
    await page.getByRole('radio', { name: words(forexStrings).spans.week }).click();
    await page.getByRole('textbox').fill('2500');
    await inspect('rates');

    await open('/rashifal');
    await press(words(rashifalStrings).showOnHome, 'switch');
    await inspect('horoscope');
    await visit('/');
  },
};
