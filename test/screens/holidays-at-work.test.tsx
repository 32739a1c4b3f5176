import { screen } from 'expo-router/testing-library';
import storedGroups from '../fixtures/stored/holiday-groups-v1.json';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, scrollDown } from '../support/open-app';

const button = (name) => screen.getByRole('button', { name });

describe('a group’s holidays', () => {
  test('are the nationwide days, Holi and its own', async () => {
    await openApp('/holidays');
    await press('Holidays for: All');
    await press('Schools and colleges', 'radio');
    await scrollDown();
    expect(button(/Basanta Panchami/)).toHaveTextContent(/Schools and colleges/);
    expect(button(/Dashain holiday/)).toHaveTextContent(/Nationwide/);
    expect(screen.getAllByText(/^(Hill|Terai) districts$/)).toHaveLength(2);
    expect(screen.queryByText('Haritalika Teej')).toBeNull();
  });

  test('hold one Holi where the group is in one region', async () => {
    await openApp('/holidays?scope=kathmandu-valley');
    await scrollDown();
    expect(screen.getByText('Hill districts')).toBeTruthy();
    expect(screen.queryByText('Terai districts')).toBeNull();
  });

  test('are what its printout and files hold, under the event ids of the whole list', async () => {
    const { printer, sharing } = await openApp('/holidays?scope=education');
    await press('Print and export');
    for (const name of ['Print', 'Spreadsheet (CSV)', 'Calendar file (.ics)']) await press(name);
    await press('Holidays for: Schools and colleges');
    await press('All', 'radio');
    await press('Calendar file (.ics)');

    const [csv, ics, wholeIcs] = sharing.saveFile.mock.calls.map(([file]) => file);
    expect(csv.name).toBe('holidays-2083-education.csv');
    expect(printer.jobs[0].html).toMatch(/<header>.*Schools and colleges.*<\/header>/s);
    for (const text of [printer.jobs[0].html, csv.content, ics.content]) {
      expect(text).toMatch(/Dashain holiday.*Basanta Panchami.*Hill districts/s);
      expect(text).not.toContain('Teej');
    }
    const ids = ({ content }) => content.match(/^UID:.*/gm);
    expect(wholeIcs.content).toContain('Teej');
    expect(ids(wholeIcs)).toEqual(expect.arrayContaining(ids(ics)));
  });
});

describe('working days', () => {
  const phoneOn = (adDate) => createStandIns({ now: `${adDate}T10:00:00+05:45` });

  /** Counts from the phone's today to a later day of the same month. */
  async function countTo(day, phone) {
    await openApp('/date-tools', phone);
    await press('Working days', 'radio');
    await press(/^To:/);
    await press(`${day}`, 'radio');
    await press('Done');
  }

  test('of Ashwin 2082 are 17, with the days declared after the notice', async () => {
    await countTo(31, phoneOn('2025-09-17'));
    expect(screen.getByText('17 days')).toBeTruthy();
    expect(screen.getAllByText('Heavy rain holiday')).toHaveLength(2);
  });

  test('leave out the region’s Holi, and name the other region’s', async () => {
    await countTo(18, phoneOn('2026-03-01'));
    expect(screen.getByText('1 day')).toBeTruthy();
    expect(screen.queryByText(/Counted as working/)).toBeNull();
    await press(/^Holidays that apply/);
    await press('Terai districts', 'radio');
    await press('Done');
    expect(screen.getByText('2 days')).toBeTruthy();
    expect(screen.getByText(/Counted as working/)).toBeTruthy();
    expect(screen.getByText('Monday, 18 Falgun 2082 · Hill districts')).toBeTruthy();
  });

  test('leave out expected holidays, and say so', async () => {
    await countTo(3, phoneOn('2027-04-14'));
    expect(screen.getByText('1 day')).toBeTruthy();
    expect(screen.getByText('Ram Navami')).toBeTruthy();
    expect(screen.getByText('Wednesday, 1 Baisakh 2084 · Expected')).toBeTruthy();
    await press('Expected holidays are counted');
    expect(screen.getByText(/notice for 2084 is not out/)).toBeTruthy();
  });

  test('remember the chosen groups after a restart', async () => {
    const phone = phoneOn('2027-02-11');
    await countTo(29, phone);
    expect(screen.getByText('2 days')).toBeTruthy();
    await press(/^Holidays that apply/);
    await press('Kathmandu Valley', 'switch');
    await press('Schools and colleges', 'switch');
    await press('Terai districts', 'radio');
    expect(JSON.parse(phone.storage.items.get('holiday-groups'))).toMatchObject(storedGroups);
    screen.unmount();

    await countTo(29, phone);
    expect(button(/^Holidays that apply/)).toHaveTextContent(
      /Nationwide · Terai districts · Schools and colleges/,
    );
    expect(screen.getByText('1 day')).toBeTruthy();
  });
});

test('the Dashain tika of 2083 shows its announced sait', async () => {
  await openApp('/day/2083-07-04');
  expect(screen.getByText('Sait 10:26 am, Nepal time')).toBeTruthy();
});
