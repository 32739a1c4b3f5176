import { karmakandaStrings } from '@/lib/karmakanda/strings';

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
};
