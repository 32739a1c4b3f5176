import { readFileSync } from 'node:fs';
import { commonStrings } from '@/lib/i18n/common-strings';
import { formStrings } from '@/lib/reminders/form-strings';
import { backupStrings } from '@/lib/backup/strings';
import { reminderStrings } from '@/lib/reminders/strings';

const BACKUP = readFileSync('test/fixtures/stored/reminders-backup-v1.json');

/** What the user typed is never translated. */
const OWN_TITLES = new RegExp(
  JSON.parse(`${BACKUP}`)
    .reminders.map(({ title }) => title)
    .join('|'),
  'g',
);

export const OFFLINE_TOURS = {
  async 'the reminder form'({ page, visit, inspect, press, closeSheet, words }) {
    const t = words(formStrings);
    await visit('/reminder/new');
    await press(`${t.time}:`);
    await inspect('time sheet');
    await closeSheet();
    await press(t.more);
    await inspect('more repeats');
    await closeSheet();
    await press(t.repeats.yearlyTithi, 'radio');
    await press(t.rites.shraddha, 'radio');
    await press(words(commonStrings).save);
    await page.getByText(t.noTitle).waitFor();
    await inspect('shraddha, incomplete');
    await press(t.byName, 'radio');
    await inspect('shraddha by name');
    await press(`${t.tithi}:`);
    await inspect('tithi sheet');
  },

  async 'the list of reminders'({ page, visit, open, inspect, press, pickFile, words }) {
    const t = words(backupStrings);
    await visit('/reminders');
    await open('/settings');
    await pickFile(t.restore, 'backup.json', BACKUP);
    await page.getByText(t.mergeNote).waitFor();
    await inspect('restoring', OWN_TITLES);
    await press(t.confirmRestore);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await press(words(commonStrings).screens.reminders, 'tab');
    await inspect('reminders', OWN_TITLES);
    await press(words(reminderStrings).add);
    await page.getByRole('textbox').first().fill('पूजा');
    await press(words(commonStrings).back);
    await inspect('discarding');
  },
};
