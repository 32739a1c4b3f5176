import { ringingStrings } from '@/lib/ringing/strings';
import { aReminder } from '../../support/reminders';

export const OFFLINE_TOURS = {
  async 'widgets and making sure reminders ring'({ page, visit, inspect, press, words }) {
    const t = words(ringingStrings);
    await visit('/widgets');
    await page.evaluate(
      (reminder) => {
        localStorage['reminder.a'] = JSON.stringify({ version: 2, ...reminder });
      },
      aReminder({ title: '…', bsDate: '2083-09-20' }),
    );
    await page.addInitScript(() => (localStorage['reminders.seen'] = '{"version":1,"until":0}'));
    await page.goto('/');
    await page.getByText(t.fellDue).waitFor();
    await inspect('what fell due');
    await press(t.noAlert);
    await page.getByRole('heading', { name: t.checks, exact: true }).waitFor();
    await inspect('the checks');
  },
};
