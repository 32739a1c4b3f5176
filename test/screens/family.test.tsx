import { fireEvent, screen } from 'expo-router/testing-library';

import dallas from '../fixtures/stored/city-v1.json';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { STORED_FAMILY } from '../support/family';
import { pick, pickDate, type } from '../support/forms';
import { openApp, press, settle } from '../support/open-app';
import { ringDays } from '../support/reminder-phone';

const saved = ({ storage }, kind) =>
  [...storage.items].filter(([key]) => key.startsWith(`${kind}.`)).map(([, text]) => JSON.parse(text));

function withFamily(url, phone = createStandIns()) {
  for (const [key, text] of Object.entries(STORED_FAMILY)) phone.storage.items.set(key, text);
  return openApp(url, phone);
}

const facts = () => screen.getByTestId('birth-facts');

test('a birth typed in BS gives its china, in either sky, and prints with the name as text', async () => {
  const phone = await openApp('/family');
  await press('Add a person');
  await pick(/^Time of birth/, 'Type a time', '10:35 am');
  await type('Name', ' <b>Asha</b> ');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Give the date too/);
  await pickDate(/^Date of birth/, '२०५२/१२/१');
  await press('Save');
  await settle();
  expect(facts()).toHaveTextContent(
    /Chaitra Krishna Dashami.*Purva Ashadha.*Pada3.*Dhanu.*फा.*Manushya.*Monkey.*Madhya/,
  );
  expect(screen.getByTestId('running-dasha')).toHaveTextContent(
    /Mars mahadasha.*Sun antardasha.*Falgun 2083/,
  );
  await press(/The chart as a table/);
  expect(screen.getByLabelText('Lagna: Vrisha 20° 01′, House 1')).toBeOnTheScreen();

  await press('Print');
  expect(phone.printer.jobs).toMatchObject([{ sheets: 1, html: expect.stringContaining('&#60;b&#62;Asha') }]);

  await press(/Modern Moon/, 'radio');
  expect(facts()).toHaveTextContent(/Pada2.*धा/);
  await press('Edit details');
  await press(/^Rashi and nakshatra/);
  await press('Dhanu', 'radio');
  await press('Uttara Ashadha', 'radio');
  await press('Done');
  await press('Save');
  expect(facts()).toHaveTextContent(/Uttara Ashadha.*Pada1.*भे/);
  expect(saved(phone, 'person')).toMatchObject([{ name: '<b>Asha</b>', birth: { adDate: '1996-03-14' } }]);
});

test.each([
  ['Delete with their reminders', 0],
  ['Delete, but keep the reminders', 3],
])('one tap adds each birthday, and then: %s', async (choice, left) => {
  const phone = await withFamily('/family/asha');
  for (const by of ['BS date', 'tithi', 'AD date']) await press(new RegExp(`^Remind me: Birthday, By ${by}`));
  expect(ringDays(phone)).toEqual(['2083-11-30', '2083-12-01', '2083-12-18']);
  await press('Delete this person');
  await press(choice);
  expect(screen).toHavePathname('/family');
  expect([saved(phone, 'person').length, saved(phone, 'reminder').length]).toEqual([4, left]);
});

test('a birthday set before the date was corrected is pointed out', async () => {
  await withFamily('/family/asha');
  await press(/^Remind me: Birthday, By BS/);
  await press('Edit details');
  await pickDate(/^Date of birth/, '15 March 1996');
  await press('Save');
  expect(screen.getByText(/Set before the birth details changed/)).toBeOnTheScreen();
});

test('with no time there are candidates and no chart, and an elder has the janku ages', async () => {
  await withFamily('/family/elder');
  expect(facts()).toHaveTextContent(/Bharani or Krittika.*Bharani until \d/);
  expect(screen.queryByText('Lagna chart')).toBeNull();
  expect(screen.getByTestId('old-age')).toHaveTextContent(/Bhimaratha janku.*Magh 2083.*Chaurasi.*2089/);
});

test('a newborn’s nwaran moves with its reminder, and pasni follows the child', async () => {
  const phone = await withFamily('/family/baby');
  const rites = () => screen.getByTestId('first-rites');
  expect(rites()).toHaveTextContent(/25PoushChhaiti, day 6.*30PoushNwaran, day 11/);
  await press(/^Remind me: .*nwaran/);
  await pickDate('Move the nwaran', '2083-09-28');
  expect(ringDays(phone)).toEqual(['2083-09-28']);
  await press('Girl', 'radio');
  expect(rites()).toHaveTextContent(/Nwaran, day 9.*Pasni in month 520 Baisakh – 19 Jestha 2084/);
});

test('guna milan takes two names without saving anyone, but not a name and a birth', async () => {
  const phone = await withFamily('/family/match');
  await press(/^Bride/);
  await press(/आशा/, 'radio');
  await press(/^Groom/);
  await press('Name', 'radio');
  await type('Nwaran name', 'Tek');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  await press(/टे/, 'radio');
  await press('Done');
  expect(screen.getByText(/A birth is matched with a birth/)).toBeOnTheScreen();

  await press(/^Bride/);
  await press('Name', 'radio');
  await type('Nwaran name', 'माया');
  await press('Done');
  expect(screen.getByTestId('guna-total')).toHaveTextContent(/26.5 of 36.*Almanacs differ on the total/);
  expect(screen.getByTestId('kootas')).toHaveTextContent(
    /Varna.*Vashya.*Tara.*Yoni.*maitri.*Gana.*Bhakuta.*Nadi.*8 of 8/,
  );
  expect(saved(phone, 'person')).toHaveLength(5);
  await press(/Wedding dates for the two/);
  expect(screen.getByText(/^Best for both/)).toBeVisible();
});

test('a person picks the rashifal’s sign', async () => {
  await withFamily('/rashifal');
  await press('काका · Makara', 'checkbox');
  expect(screen).toHaveSearchParams({ sign: '10' });
});

test('abroad, a birthday by tithi shows the day on which its bell rings', async () => {
  const phone = createStandIns();
  phone.storage.items.set('city', JSON.stringify(dallas));
  phone.storage.items.set('reminders.day', '{"version":1,"follows":"city"}');
  await withFamily('/family/elder', phone);
  expect(screen.getByText(/^15 As/)).toBeTruthy();
  fireEvent.press(screen.getAllByRole('button', { name: /^Remind me: Birthday, By tithi/ })[0]);
  await settle();
  expect(ringDays(phone)).toEqual(['2084-03-15']);
});

describe('a reminder that cannot ring', () => {
  const answering = (answer) => createStandIns({ notifications: createNotificationsStandIn({ answer }) });

  test('says why on a phone, and leads to its settings', async () => {
    const phone = await withFamily('/family/asha', answering('denied'));
    await press(/^Remind me: Birthday, By BS/);
    expect(screen.getByText(/notifications are turned off/)).toBeTruthy();
    await press('Turn on in settings');
    expect(phone.system.openSettings).toHaveBeenCalled();
    expect(saved(phone, 'reminder')).toHaveLength(1);
  });

  test.each([
    ['denied', /turned off. Allow them in the site’s settings/],
    ['unsupported', /this browser has no notifications/],
  ])('says why in a browser with notifications %s', async (answer, cause) => {
    const browser = answering(answer);
    browser.system.openSettings = undefined;
    await withFamily('/family/asha', browser);
    await press(/^Remind me: Birthday, By BS/);
    expect(screen.getByText(cause)).toBeTruthy();
  });
});

test('people go with “Delete all local data”, and come back from a backup', async () => {
  const phone = await withFamily('/settings');
  const people = saved(phone, 'person');
  await press(/^Back up/);
  await press(/^Delete all local data/);
  await press('Delete everything');
  expect(saved(phone, 'person')).toEqual([]);

  const [{ content }] = phone.sharing.saveFile.mock.calls[0];
  phone.filePicker.pickText.mockResolvedValue({ kind: 'picked', content });
  await press('Restore from a backup');
  await press('Restore');
  expect(new Set(saved(phone, 'person'))).toEqual(new Set(people));
});
