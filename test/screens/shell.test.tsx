import { screen } from 'expo-router/testing-library';
import { openApp, press } from '../support/open-app';

test('the tab bar leads to the tools', async () => {
  await openApp();
  await press('Tools', 'tab');
  expect(screen.getByRole('tab', { name: 'Tools', selected: true })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Converter' })).toBeTruthy();
});
