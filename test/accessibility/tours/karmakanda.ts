import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { swasthaniStrings } from '@/lib/karmakanda/swasthani/strings';

export const OFFLINE_TOURS = {
  async karmakanda({ page, visit, open, inspect, press, closeSheet, words }) {
    const t = words(karmakandaStrings);
    await visit('/karmakanda');
    await open('/karmakanda/bhai-tika');
    await page.getByRole('heading', { name: t.materials }).waitFor();
    await inspect('reader');
    await press(t.contents);
    await inspect('contents');
    await closeSheet();
    await open('/karmakanda/sankalpa');
    await press(t.editSankalpa);
    await inspect('sankalpa sheet');
    await closeSheet();
    await inspect('sankalpa');
  },

  async swasthani({ page, visit, open, inspect, press, words }) {
    const t = words(swasthaniStrings);
    await visit('/karmakanda/swasthani');
    await open('/karmakanda/swasthani/23');
    await page.getByRole('button', { name: t.toStory }).waitFor();
    await inspect('opening verses');
    await press(t.toStory);
    await inspect('story');
  },
};
