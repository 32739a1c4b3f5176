import { festivalStrings } from '@/lib/festivals/strings';

export const OFFLINE_TOURS = {
  async holidays({ visit, inspect, press, words }) {
    await visit('/holidays');
    await press(words(festivalStrings).scope);
    await inspect('holiday groups');
  },
};
