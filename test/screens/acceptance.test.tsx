import { act, screen, within } from 'expo-router/testing-library';
import { Circle } from 'react-native-svg';
import { createNotificationsStandIn } from '../stand-ins/notifications';
import { createStandIns } from '../stand-ins/services';
import { pickDate, type } from '../support/forms';
import { openApp, press } from '../support/open-app';
import { phoneWith, savedKeys, swipe } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';

const part = (name) => screen.getByTestId(name);
const buttons = (name) => screen.queryAllByRole('button', { name });

function setOnline(phone, online) {
  phone.api.state = online ? 'online' : 'unreachable';
  act(() => phone.network.setOnline(online));
  return phone;
}

async function submitHandPhoto() {
  await press('Agree and continue');
  await press('Left hand', 'radio');
  await press('Gallery');
}

describe('Acceptance checks', () => {
  test("1. Fresh install, offline: opening the app shows today's BS date and tithi from bundled data, with no network error on the calendar.", async () => {
    await openApp('/');
    expect(part('hero')).toHaveTextContent(/Thursday · 2083 BSPoush 237 January 2027.*Aunsi/);

    await press('Calendar', 'tab');
    expect(buttons(/^23 Poush 2083, Thursday, 7 January 2027, Today, Aunsi/)).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText(/offline|internet|connect|network/i)).toBeNull();
  });

  test('2. Converter in BS→AD mode: entering 2082-01-01 returns a correct AD date. Converting that AD date back returns 2082-01-01.', async () => {
    await openApp('/converter');
    expect(screen.getByRole('radio', { name: 'BS to AD' })).toBeChecked();
    await type('Type or paste a date', '2082-01-01');
    expect(part('converted')).toHaveTextContent(/14 April 2025Monday2025-04-14/);

    await press('AD to BS', 'radio');
    await type('Type or paste a date', '2025-04-14');
    expect(part('converted')).toHaveTextContent(/1 Baisakh 2082Monday2082-01-01/);
  });

  test('3. Converter: choosing a year past the pack\'s last year shows the "not available" error.', async () => {
    await openApp('/converter');
    await press(/^Year/);
    await press(/Choose a year/);
    await press('Later years');
    await press('Later years');
    await press('2131', 'radio');
    await press('Done');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /not available.*1\sBaisakh\s1970 to 3\d\sChaitra\s2130\sBS/,
    );
    expect(screen.queryByTestId('converted')).toBeNull();
  });

  test('4. Calendar: tapping a holiday cell opens Day Detail with isHoliday shown and all five panchanga elements filled.', async () => {
    await openApp('/calendar?month=2083-07');
    await press(/^4 Kartik 2083.*Vijaya Dashami, Public holiday/);
    expect(screen).toHavePathname('/day/2083-07-04');
    expect(part('hero')).toHaveTextContent(/Public holiday/);
    expect(part('elements')).toHaveTextContent(
      /TithiAshwin Shukla Dashamiuntil 10:51 am.*NakshatraDhanishtha.*YogaGanda.*KaranaGara.*VaraWednesday/,
    );
  });

  test('5. Muhurat, type bibaha, year 2082: a list appears. A type with no entries shows the empty message.', async () => {
    const empty = () => screen.queryByText('No muhurat listed for this selection.');
    await openApp('/muhurat');
    await press('Bibaha', 'radio');
    await press('Year: 2083');
    await press('2082', 'radio');
    await press('Done');
    expect(screen.getAllByTestId('muhurat-card')[0]).toHaveTextContent(/14 Apr 2025 · Swati.*\d:\d\d.* – /);
    expect(empty()).toBeNull();

    await press('Pasni', 'radio');
    expect(empty()).toBeTruthy();
    expect(screen.queryByTestId('muhurat-card')).toBeNull();
  });

  test('6. Empty reminders: adding "Dashain puja", yearly BS, 1-day lead, results in one reminder listed and one notification scheduled for 1 day before.', async () => {
    const { notifications } = await openApp('/reminders');
    expect(screen.getByText(/No reminders yet/)).toBeTruthy();
    await press('Add reminder');
    await type('Title', 'Dashain puja');
    await pickDate(/^Date/, '2084-07-04');
    await press('Yearly by BS date', 'radio');
    await press('1 day before', 'radio');
    await press('Save');

    expect(buttons(/Dashain puja/)).toHaveLength(1);
    // 4 Kartik 2084 is 21 October 2027.
    expect(notifications.scheduled()).toMatchObject([
      { title: 'Dashain puja', at: Date.parse('2027-10-20T07:00+05:45') },
    ]);
  });

  test('7. Notifications denied: saving a reminder stores it and shows the permission banner.', async () => {
    const notifications = createNotificationsStandIn({ permission: 'denied' });
    const phone = await openApp('/reminders', createStandIns({ notifications }));
    await press('Add reminder');
    await type('Title', 'Puja');
    await press('Save');

    expect(savedKeys(phone)).toHaveLength(1);
    expect(buttons(/Puja/)).toHaveLength(1);
    expect(screen.getByText(/Notifications are off/)).toBeTruthy();
  });

  test('8. Reminder list: swipe-deleting a reminder removes it and cancels its notification.', async () => {
    const phone = await openApp('/reminders', phoneWith(aReminder()));
    const traces = () => [buttons(/Puja/), savedKeys(phone), phone.notifications.scheduled()];
    expect(traces().map(({ length }) => length)).toEqual([1, 1, 1]);

    await swipe('a', 400);
    expect(traces()).toEqual([[], [], []]);
  });

  test('9. Forex with cache, then airplane mode: reopening Forex shows cached rates and the "Last updated" label.', async () => {
    const phone = await openApp('/forex', setOnline(createStandIns(), true));
    screen.unmount();
    phone.clock.set('2027-01-09T10:00+05:45');

    await openApp('/forex', setOnline(phone, false));
    expect(screen.getByLabelText('USD, US dollar, Unit 1, Buy 151.44, Sell 152.04')).toBeTruthy();
    expect(screen.getByText('Last updated 23 Poush 2083, 10:00 am · Offline')).toBeTruthy();
  });

  test('10. Palm Reader, online: submitting a clear hand photo shows an overlay of landmarks and three result sections. Saving adds it to history.', async () => {
    await openApp('/palm', setOnline(createStandIns(), true));
    await submitHandPhoto();
    const overlay = within(screen.getByLabelText(/^Your hand/));
    expect(overlay.getByTestId('palm-photo')).toBeTruthy();
    expect(overlay.UNSAFE_getAllByType(Circle)).toHaveLength(21);
    for (const name of ['Lines', 'Fingers', 'Thumb'])
      expect(screen.getByRole('heading', { name })).toBeTruthy();

    await press('Save');
    expect(screen.getByText('Saved readings')).toBeTruthy();
    expect(buttons(/^Left hand/)).toHaveLength(1);
  });

  test('11. Palm Reader, offline: submitting shows "Palm reading needs internet." Nothing is saved.', async () => {
    const { storage, files } = await openApp('/palm');
    const before = new Map(storage.items);
    await submitHandPhoto();
    expect(screen.getByRole('alert')).toHaveTextContent(/Palm reading needs internet\./);
    expect([storage.items, files.items.size]).toEqual([before, 0]);
  });

  test('12. Rashifal, never online: opening the screen shows the connect-once message.', async () => {
    await openApp('/rashifal');
    expect(screen.getByText('Connect once to download horoscopes.')).toBeTruthy();
  });
});
