import { commonStrings } from '@/lib/i18n/common-strings';
import { pickerStrings } from '@/lib/i18n/picker-strings';
import { formStrings } from '@/lib/reminders/form-strings';

export const OFFLINE_TOURS = {
  async Pickers({ page, open, inspect, press, words }) {
    await open('/converter');
    await press(`${words(commonStrings).year}:`);
    await page.getByRole('dialog').getByRole('textbox').fill('२३ सेप्टेम्बर २०२६');
    await inspect('a date in AD');

    await open('/reminder/new');
    await press(`${words(formStrings).time}:`);
    await page.getByLabel(words(pickerStrings).typeTime).fill('02:32');
    await inspect('a time after midnight');
  },
};
