import { fireEvent, screen } from 'expo-router/testing-library';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, scrollDown, settle } from '../support/open-app';

const button = (name) => screen.getByRole('button', { name });

async function search(text) {
  fireEvent.changeText(screen.getByLabelText('Search festivals'), text);
  await settle();
}

describe('the holiday list', () => {
  test('gives each holiday its scope, lists undated ones, and names its source', async () => {
    await openApp('/holidays');
    await scrollDown();
    expect(button(/Haritalika Teej/)).toHaveTextContent(/14 Sep 2026.*Women/);
    expect(button(/Indra Jatra/)).toHaveTextContent(/Kathmandu Valley/);
    expect(button(/Dashain holiday/)).toHaveTextContent(/Nationwide.*7 days, to 6 Kartik/);
    expect(button(/Guru Nanak/)).toHaveTextContent(/Date as reported/);
    expect(screen.getByText('Eid al-Fitr')).toBeTruthy();
    expect(screen.queryByRole('button', { name: /Eid al-Fitr/ })).toBeNull();
    expect(screen.getByText(/Saturday, Sunday\./)).toBeTruthy();
    await press('From the government’s notice');
    expect(screen.getByText(/notice for 2083, Ministry of Home Affairs/)).toBeTruthy();
  });

  test('keeps its filter in a year without a notice, whose holidays are only expected', async () => {
    await openApp('/holidays');
    await press('Holidays for: All');
    await press('Women', 'radio');
    await scrollDown();
    expect(screen.queryByText('Indra Jatra')).toBeNull();
    await press('Next year');
    await press('Expected holidays');
    expect(screen.getByText(/notice for 2084 is not out yet/)).toBeTruthy();
    await press('Close');
    await scrollDown();
    expect(button(/Dashain holiday/)).toHaveTextContent(/Nationwide.*Expected/);
    expect(screen.queryByText('Indra Jatra')).toBeNull();
    await press(/Haritalika Teej/);
    expect(screen.getByTestId('hero')).toHaveTextContent(/Expected holiday: Women/);
  });

  test.each([
    ['?year=२०७०', /begin with the year 2080/, 'Show this year'],
    ['?year=soon', /not available yet/, 'Show this year'],
  ])('explains %s and offers a way on', async (query, message, action) => {
    await openApp(`/holidays${query}`);
    expect(screen.getByText(message)).toBeTruthy();
    await press(action);
    await scrollDown();
    expect(button(/Dashain holiday/)).toBeTruthy();
  });
});

test('a search gives the next date and the days to go, and opens the festival’s page', async () => {
  await openApp('/festivals');
  await search('eid');
  expect(screen.getAllByText('Date not announced yet')).toHaveLength(2);
  await search('lorem ipsum');
  expect(screen.getByText(/No festival matches/)).toBeTruthy();
  await search('sivaratri');
  expect(button(/Maha Shivaratri/)).toHaveTextContent(/22 Falgun 2083 · Sat 6 Mar.*In 58 days/);
  await press(/Maha Shivaratri/);
  expect(screen).toHavePathname('/festival/maha-shivaratri');
});

describe('Day Detail', () => {
  test('gives Nepal’s sait as Nepal’s, and a bell for a reminder', async () => {
    await openApp('/day/2082-06-16', createStandIns({ timeZone: 'America/Los_Angeles' }));
    expect(screen.getByText('Public holiday')).toBeTruthy();
    expect(screen.getByText(/Elders give red tika/)).toBeTruthy();
    expect(screen.getByText('Wed 1 Oct in San Francisco, Thu 2 Oct in Nepal')).toBeTruthy();
    expect(screen.getByText('Nepal’s sait: Thu 2 Oct, 11:53 am, Nepal time')).toBeTruthy();
    await press('Remind me of Vijaya Dashami');
    expect(screen).toHavePathname('/reminder/new');
    expect(screen.getSearchParams()).toMatchObject({ date: '2082-06-16', festival: 'vijaya-dashami' });
  });

  test.each([
    ['2083-10-04', /Vaishnavas on the next/],
    ['2083-05-13', /^Holiday: .*Newar community/],
  ])('of %s says %s', async (date, text) => {
    await openApp(`/day/${date}`);
    expect(screen.getByText(text)).toBeTruthy();
  });
});
