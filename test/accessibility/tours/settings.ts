import { placeStrings } from '@/lib/places/strings';
import { rashifalStrings } from '@/lib/rashifal/strings';
import { settingsStrings } from '@/lib/settings/strings';

export const OFFLINE_TOURS = {
  async Settings({ page, visit, inspect, press, closeSheet, words }) {
    const t = words(settingsStrings);
    await visit('/settings');
    for (const row of [words(rashifalStrings).homeSign, words(placeStrings).title]) {
      await press(row);
      await page.getByRole('dialog').getByRole('radio').nth(2).waitFor();
      await inspect(row);
      await closeSheet();
    }
    await press(t.erase);
    await inspect('deleting all data');
  },
};
