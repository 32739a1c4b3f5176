import { commonStrings } from '@/lib/i18n/common-strings';
import { palmStrings } from '@/lib/palm/strings';
import { drawHand } from '../../palm/drawn-hand';

export const ONLINE_TOURS = {
  async 'the palm reader'({ page, connect, visit, inspect, press, pickFile, words }) {
    const t = words(palmStrings);
    const { retry, back } = words(commonStrings);
    await visit('/palm');
    await press(t.agree);
    await press(t.hands.left, 'radio');
    await inspect('choosing a photo');
    await pickFile(t.gallery, 'hand.jpg', await drawHand());
    await page.getByRole('alert').waitFor();
    await inspect('photo not sent');
    connect();
    await press(retry);
    await page.getByTestId('palm-photo').waitFor({ timeout: 60_000 });
    await inspect('palm reading');
    await press(back);
    await inspect('offer to save');
    await press(t.saveReading);
    await page.getByRole('heading', { name: t.history }).waitFor();
    await inspect('saved readings');
    await visit('/palm/missing');
  },
};
