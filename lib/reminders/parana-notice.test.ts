import { startRuntime } from '@/lib/startup/start-runtime';
import { createNotificationsStandIn } from '@/test/stand-ins/notifications';
import { createStandIns } from '@/test/stand-ins/services';
import { aReminder, storeReminders } from '@/test/support/reminders';
import { schedulerOf } from './scheduler';

jest.useFakeTimers();

test("an Ekadashi's notification says when to break the fast, and no other does", async () => {
  const phone = createStandIns({ notifications: createNotificationsStandIn({ permission: 'granted' }) });
  const fast = aReminder({ id: 'fast', repeat: 'ekadashi', bsDate: '2083-10-01' });
  storeReminders(phone.storage, fast, aReminder({ id: 'puja', bsDate: '2083-10-04' }));
  const stop = schedulerOf(await startRuntime(phone, () => {})).start();
  await jest.advanceTimersByTimeAsync(100);
  const bodyOf = (name) =>
    phone.notifications.scheduled().find(({ id, path }) => id.includes(name) && path === '/day/2083-10-04')
      .body;
  expect(bodyOf('fast')).toContain('Break the fast: 5 Magh, 1:18 – 3:25 pm');
  expect(bodyOf('puja')).not.toContain('Break the fast');
  stop();
});
