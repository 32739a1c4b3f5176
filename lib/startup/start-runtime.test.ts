import { createNotificationsStandIn } from '@/test/stand-ins/notifications';
import { createStandIns } from '@/test/stand-ins/services';
import { startRuntime } from './start-runtime';

test('work that outlives "Delete all local data" puts nothing back', async () => {
  const device = createStandIns({ notifications: createNotificationsStandIn({ permission: 'granted' }) });
  const onReplaced = jest.fn();
  const runtime = await startRuntime(device, onReplaced);
  const work = ({ storage, files, notifications }) =>
    Promise.all([
      storage.setItem('note', 'text'),
      files.writeText('note.txt', 'text'),
      notifications.schedule({ id: 'note', at: device.clock.now() + 60_000, title: 'Puja' }),
    ]);
  const kept = async () => [
    device.storage.items.size,
    device.files.items.size,
    (await device.notifications.pending()).length,
  ];

  await Promise.all([work(runtime.services), runtime.eraseAll()]);
  await work(runtime.services);
  expect(await kept()).toEqual([0, 0, 0]);

  await work(onReplaced.mock.calls[0][0].services);
  expect(await kept()).toEqual([1, 1, 1]);
});
