import { expect, test } from './backend';

test('"Check for updates" answers after the connection drops, and again when it returns', async ({
  page,
  context,
  open,
  standIn: _,
}) => {
  await open('/settings');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Check for updates' }).click();
  await expect(page.getByRole('alert')).toContainText('This device is offline.');
  await context.setOffline(false);
  await expect(page.getByText('Your calendar data is up to date.')).toBeVisible();
});

test('fresh rates stop saying "Offline" on reconnecting', async ({ page, context, open, standIn: _ }) => {
  await open('/forex');
  const updated = page.getByText(/^Last updated/);
  await updated.waitFor();
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Refresh the rates' }).click();
  await expect(updated).toContainText('Offline');
  await context.setOffline(false);
  await expect(updated).not.toContainText('Offline');
});
