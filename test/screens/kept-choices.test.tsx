import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

async function leaveAndReopen(tool) {
  await press('Reminders', 'tab');
  await press('Tools', 'tab');
  await press(tool);
}

test('the Calendar keeps its month, until the leaf returns it to today', async () => {
  const month = (name) => screen.getByRole('button', { name });
  await openApp('/calendar');
  await press('Next month');
  await leaveAndReopen('Converter');
  await press('Calendar', 'tab');
  expect(month(/^Magh 2083/)).toBeTruthy();

  await press(/Go to today/);
  await press('Tools', 'tab');
  await press('Calendar', 'tab');
  expect(month(/^Poush 2083/)).toBeTruthy();
});

test('a link sets the month of the Calendar each time that it is followed', async () => {
  const month = (name) => screen.getByRole('button', { name });
  await openApp('/calendar?month=2083-05');
  await press('Next month');
  await press('Tools', 'tab');
  await press('Calendar', 'tab');
  await press('Next month');
  expect(month(/^Kartik 2083/)).toBeTruthy();

  act(() => router.navigate('/calendar?month=2083-05'));
  await settle();
  expect(month(/^Bhadra 2083/)).toBeTruthy();
});

test('the Converter keeps what was typed over a link, and a new link replaces it', async () => {
  await openApp('/converter?date=2083-07-04');
  await type('Type or paste a date', '2082-01-01');
  await leaveAndReopen('Converter');
  expect(screen.getByTestId('converted')).toHaveTextContent(/14 April 2025/);

  await press('Tools', 'tab');
  act(() => router.navigate('/converter?date=2083-07-04'));
  await settle();
  expect(screen.getByTestId('converted')).toHaveTextContent(/21 October 2026/);
});

test.each([
  ['Muhurat', 'Go on to 2084', 'Year: 2084'],
  ['Holidays', 'Previous year', /^2082/],
  ['Panchanga', 'Next day', /24 Poush|Poush 24/],
  ['Print and export', 'Next month', /^Magh 2083/],
])('%s stays where "%s" took it', async (tool, step, name) => {
  await openApp('/tools');
  await press(tool);
  await press(step);
  await leaveAndReopen(tool);
  expect(screen.getByRole('button', { name })).toBeTruthy();
});

test.each([
  ['Muhurat', 'Pasni', 'radio'],
  ['Muhurat', 'Weekends only', 'checkbox'],
  ['Rashifal', 'Tula', 'radio'],
  ['Print and export', /Panchanga table/, 'radio'],
])('%s keeps %s chosen', async (tool, name, role) => {
  await openApp('/tools');
  await press(tool);
  await press(name, role);
  await leaveAndReopen(tool);
  expect(screen.getByRole(role, { name })).toBeChecked();
});

test.each([
  ['Festivals', 'Search festivals', 'teej'],
  ['Karmakanda', 'Search rites and hymns', 'gayatri'],
  ['Forex', /^Amount in/, '250'],
])('%s keeps what was typed', async (tool, label, text) => {
  const services = createStandIns();
  services.api.state = 'online';
  services.network.setOnline(true);
  await openApp('/tools', services);
  await press(tool);
  await type(label, text);
  await leaveAndReopen(tool);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('Bulk convert keeps its list and its direction', async () => {
  await openApp('/bulk-convert');
  await type('Dates, one on each line', '2082-01-01');
  await press('BS to AD', 'radio');
  await leaveAndReopen('Bulk convert');
  expect(screen.getByText(/2025-04-14|14 April 2025/)).toBeTruthy();
});

test('Date tools keeps its tool and its dates', async () => {
  await openApp('/date-tools');
  await press('Add or subtract', 'radio');
  await press(/^Date: /);
  await press('5', 'radio');
  await press('Done');
  await leaveAndReopen('Date tools');
  expect(screen.getByRole('button', { name: /^Date: 5 Poush 2083/ })).toBeTruthy();
});
