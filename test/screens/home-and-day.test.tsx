import { fireEvent, screen, within } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';
import { phoneWith, resumeAt } from '../support/reminder-phone';
import { aReminder } from '../support/reminders';
import { sampleText } from '../support/stored-samples';

const part = (name) => screen.getByTestId(name);
const buttonsIn = (name) => within(part(name)).getAllByRole('button');
const button = (name) => screen.queryByRole('button', { name });

const inNewYork = (now) => createStandIns({ timeZone: 'America/New_York', now });

function schoolPhone(now) {
  const phone = createStandIns({ now });
  phone.storage.items.set('holiday-groups', sampleText('office-v1'));
  return phone;
}

describe('Home', () => {
  test('on a Saturday shows Monday’s holiday, the next festival and Ekadashi, and an own event', async () => {
    const phone = await openApp('/', phoneWith(aReminder({ bsDate: '2083-09-28' })));
    await resumeAt(phone, '2027-01-09T10:00+05:45');
    expect(part('coming-up')).toHaveTextContent(
      /^Prithvi JayantiMon, 27 Poush · HolidayIn 2 daysMaghe Sankranti.*In 6 days.*Putrada Ekadashi.*In 9 days$/,
    );
    expect(buttonsIn('week')).toHaveLength(7);
    expect(button('Tuesday, 28 Poush, You have an event')).toBeTruthy();

    await resumeAt(phone, '2027-01-11T10:00+05:45');
    expect(part('hero')).toHaveTextContent(
      /Shukla Tritiyaended 7:10 amNow Chaturthi, until 8:25 am tomorrow/,
    );
    expect(part('today-occasions')).toHaveTextContent(/Prithvi JayantiHoliday: NationwideToday/);
    expect(buttonsIn('coming-up')).toHaveLength(2);
    await press(/^Friday, 1 Magh, Maghe Sankranti.*Public holiday/);
    expect(screen).toHavePathname('/day/2083-10-01');
  });

  test('applies the first-run card’s choices at once, and never shows it again once closed', async () => {
    const phone = await openApp('/');
    await press('City: Kathmandu');
    fireEvent.changeText(screen.getByLabelText('City, district or country'), 'pokhara');
    await press(/Pokhara/, 'radio');
    expect(part('hero')).toHaveTextContent(/Sunrise 7:0\d amSunset 5:2\d pm$/);
    await press('नेपाली', 'radio');
    expect(part('hero')).toHaveTextContent(/पुस २३/);
    await press('यो कार्ड हटाउनुहोस्');
    screen.unmount();
    await openApp('/', phone);
    expect(part('hero')).toHaveTextContent(/पुस २३/);
    expect(screen.queryByTestId('first-run')).toBeNull();
  });

  test('in New York gives both tika days before, on the city’s day and on Nepal’s', async () => {
    const phone = await openApp('/', inNewYork('2027-10-05T10:00-04:00'));
    expect(part('coming-up')).toHaveTextContent(/Mon, 24 Ashwin · Expected holidayIn New York: Sun 10 Oct/);
    expect(button('All of Dashain')).toBeTruthy();
    await resumeAt(phone, '2027-10-09T10:00-04:00');
    expect(part('hero')).toHaveTextContent(
      /^Vijaya DashamiTika is today in New York.*New YorkTodaySat 9 OctNepalTomorrowSun 10 OctSait not yet announced.*Ashwin 22.*Shukla Navamiended 11:25 pm yesterdayNow Dashami/,
    );
    await resumeAt(phone, '2027-10-10T10:00-04:00');
    expect(part('hero')).toHaveTextContent(/Tika is today in Nepal.*New YorkYesterday/);
    await press(/Mantras/);
    expect(screen).toHavePathname('/karmakanda/dashain-tika');
  });

  test('gives a festival its sait and a greeting, and a day of mourning no greeting', async () => {
    const phone = await openApp('/', createStandIns({ now: '2025-10-23T08:00+05:45' }));
    expect(part('hero')).toHaveTextContent(/^Bhai Tika.*Sait 11:39 am, Nepal time.*Send a greeting/);
    await resumeAt(phone, '2026-12-07T08:00+05:45');
    expect(part('hero')).toHaveTextContent(/^Bala Chaturdashi/);
    expect(button(/Send a greeting/)).toBeNull();
  });

  test('leads with Laxmi Puja on a day that it shares with Kukur Tihar, as the grid and the day’s page do', async () => {
    const phone = await openApp('/', createStandIns({ now: '2026-11-07T08:00+05:45' }));
    expect(part('coming-up')).toHaveTextContent(/^Laxmi Puja/);
    await resumeAt(phone, '2026-11-08T08:00+05:45');
    expect(part('hero')).toHaveTextContent(/^Laxmi Puja/);
    expect(part('today-occasions')).toHaveTextContent(/Kukur Tihar.*Today/);
    screen.unmount();
    await openApp('/day/2083-07-22');
    expect(part('hero')).toHaveTextContent(/^Laxmi Puja/);
    screen.unmount();
    await openApp('/', inNewYork('2027-10-28T18:00-04:00'));
    expect(part('hero')).toHaveTextContent(/^Laxmi Puja/);
  });

  test('follows the office: a holiday that it works through is not coming, and its vacation is', async () => {
    const phone = await openApp('/', schoolPhone('2027-01-09T10:00+05:45'));
    expect(part('coming-up')).toHaveTextContent(/^29PoushWinter break.*In 4 days/);
    await resumeAt(phone, '2027-01-13T10:00+05:45');
    expect(part('today-occasions')).toHaveTextContent(/Winter breakVacation/);
    expect(part('coming-up')).not.toHaveTextContent(/Winter break/);
  });
});

describe('Day Detail', () => {
  test('lists own events and muhurats, and a rudri day’s Add reminder asks nothing', async () => {
    await openApp('/day/2083-10-01', phoneWith(aReminder({ title: 'Lunch', bsDate: '2083-10-01' })));
    expect(part('hero')).toHaveTextContent(/^Maghe SankrantiIn 8 daysPublic holiday/);
    expect(part('day-events')).toHaveTextContent(/Lunch7:00 am.*Rudri muhurat6:57 – 9:08 am/);
    await press('Add reminder');
    expect(screen.getSearchParams()).toEqual({ id: 'new', date: '2083-10-01' });
  });

  test('a muhurat explains its windows, and each leads to its reminder', async () => {
    const { notifications } = await openApp('/day/2083-10-01');
    expect(button('Add reminder: Rudri, 1 Magh 2083')).toBeTruthy();
    await press(/Rudri muhurat/);
    expect(screen.getByText(/Times are calculated for the lagna of Kathmandu/)).toBeTruthy();
    fireEvent.press(screen.getAllByText('6:57 – 9:08 am').at(-1));
    await settle();
    await press('Save');
    expect(notifications.scheduled()).toMatchObject([
      { title: 'Rudri muhurat', body: expect.stringContaining('6:57 am') },
    ]);
  });

  test('folds a long list of own events', async () => {
    const events = [...'abcdef'].map((id) => aReminder({ id, title: `Visit ${id}`, bsDate: '2083-09-28' }));
    await openApp('/day/2083-09-28', phoneWith(...events));
    expect(screen.getAllByText(/^Visit/)).toHaveLength(3);
    await press(/3 more of your own/);
    expect(screen.getAllByText(/^Visit/)).toHaveLength(6);
  });

  test('shows the office’s days, and steps to a day that its tithi leads', async () => {
    await openApp('/day/2083-09-27', schoolPhone('2027-01-09T10:00+05:45'));
    expect(part('hero')).toHaveTextContent(/Public holiday · Office open/);
    await press('Next day');
    expect(screen).toHavePathname('/day/2083-09-28');
    expect(part('hero')).toHaveTextContent(/In 3 days.*Shukla Chaturthiuntil 8:25 am, then Panchami/);
    await press('Next day');
    expect(part('day-events')).toHaveTextContent(/Winter breakVacation/);
  });

  test('abroad has the city’s timeline, with now on it before dawn, and Kathmandu’s sun converted', async () => {
    await openApp('/day/2084-06-22', inNewYork('2027-10-09T03:00-04:00'));
    expect(part('timeline')).toHaveTextContent(/Sunrise7:02 amSunset6:24 pm.*Now$/);
    expect(part('sun-times')).toHaveTextContent(
      /KathmanduNew York timeSunrise · 21 Ashwin8:16 pmSunset[^R]*$/,
    );
  });

  test('on today, says which elements have ended and which run now', async () => {
    await openApp('/panchanga', inNewYork('2027-01-09T20:00-05:00'));
    expect(part('elements')).toHaveTextContent(
      /Dwitiyaended 6:45 pmNow Tritiya, until 8:25 pm tomorrow.*Uttara Ashadhaended 12:59 am Now Shravana.*Balavaended 5:47 am Now Taitila/,
    );
    await press('Previous day');
    expect(part('elements')).not.toHaveTextContent(/ended|Now/);
  });

  test('keeps its caveats behind one badge', async () => {
    await openApp('/day/2085-07-03');
    expect(screen.queryByText(/yet to rule/)).toBeNull();
    await press('Provisional year');
    expect(screen.getByText(/committee has yet to rule, so festival/)).toBeTruthy();
  });

  test.each([
    ['1970-01-01', '1913-04-13', 'Previous day'],
    ['2130-12-30', '2074-04-13', 'Next day'],
  ])('of %s, an end of the calendar, opens from Home and goes no further', async (date, today, arrow) => {
    await openApp('/', inNewYork(`${today}T16:00Z`));
    fireEvent.press(buttonsIn('week')[0]);
    await settle();
    expect(screen).toHavePathname(`/day/${date}`);
    expect(button(arrow)).toBeDisabled();
  });
});
