import { greetingStrings } from '@/lib/greetings/strings';

export const OFFLINE_TOURS = {
  async 'festival pages'({ visit, inspect, press, words }) {
    await visit('/season/dashain?year=2083');
    await visit('/festival/ghatasthapana');
    await visit('/greetings?festival=laxmi-puja');
    await press(`${words(greetingStrings).festival}:`);
    await inspect('festivals with a card');
  },
};
