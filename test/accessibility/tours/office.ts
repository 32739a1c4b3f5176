import { readFileSync } from 'node:fs';
import { commonStrings } from '@/lib/i18n/common-strings';
import { officeStrings } from '@/lib/office/calendar/strings';
import { dateToolStrings } from '@/lib/office/date-tools/strings';

const OWN_NAMES = /Shree Janata Secondary School|Prithvi Jayanti|Winter break|Class 10 exams/g;

export const OFFLINE_TOURS = {
  async 'my office'({ page, visit, inspect, press, closeSheet, pickFile, words }) {
    const t = words(officeStrings);
    await visit('/office', OWN_NAMES);
    await pickFile(t.open, 'school.json', readFileSync('test/fixtures/stored/office-file-v1.json'));
    await page.getByRole('dialog').waitFor();
    await inspect('a shared office', OWN_NAMES);
    await closeSheet(t.take);
    for (const sheet of [t.weeklyOff, t.groups]) {
      await press(sheet);
      await inspect(sheet, OWN_NAMES);
      await closeSheet();
    }
    await visit('/office', OWN_NAMES);
    await press(t.add);
    await press(words(commonStrings).save);
    await inspect('a day without a name', OWN_NAMES);

    await visit('/date-tools', OWN_NAMES);
    await press(words(dateToolStrings).tools.shift, 'radio');
    await press(words(dateToolStrings).skipDaysOff, 'radio');
    await page.getByRole('textbox').fill('5');
    await inspect('working days added', OWN_NAMES);
    await visit('/print?layout=twelve', OWN_NAMES);
  },
};
