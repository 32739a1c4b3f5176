import { printStrings } from '@/lib/print/strings';

export const OFFLINE_TOURS = {
  async print({ visit, inspect, press, words }) {
    await visit('/print');
    await press(words(printStrings).subjects.muhurats.title, 'radio');
    await inspect('muhurats to print');
  },
};
