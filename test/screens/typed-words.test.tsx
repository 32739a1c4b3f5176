import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { createStandIns } from '../stand-ins/services';
import { openApp, press, settle } from '../support/open-app';

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

const DATE_FIELD = 'Type or paste a date';

afterEach(() => jest.restoreAllMocks());

describe('dates from documents', () => {
  test('convert in the converter, or are refused with the cause', async () => {
    await openApp('/converter');
    for (const [text, result] of [
      ['२०६८।३।१५।४', /29 June 2011/],
      ['जन्म मिति २०१५/५/१२', /28 August 1958/],
      ['बुधबार, ०१ माघ २०७६, १० : १५', /15 January 2020/],
      ['२०८० अस\u093e\u0947ज ५', /22 September 2023/],
      ['२०८० असार मसान्त', /16 July 2023/],
      ['@)&(÷!)÷@(', /12 February 2023/],
    ]) {
      await type(DATE_FIELD, text);
      expect(screen.getByTestId('converted')).toHaveTextContent(result);
    }
    for (const [text, cause] of [
      ['2084-03-32', /Asar 2084 has 31 days.*2084 is provisional/],
      ['2062-02-32', /Jestha 2062 has 31 days.*2062 is disputed/],
      ['२०६८।३।१५।५', /is a Wednesday, but the last number says Thursday/],
    ]) {
      await type(DATE_FIELD, text);
      await settle(3000);
      expect(screen.getByRole('alert')).toHaveTextContent(cause);
    }
  });

  test('convert in a list', async () => {
    await openApp('/bulk-convert');
    await type('Dates, one on each line', 'Ashadh end 2081\n२०६८।३।१५।४ मा\n2084-03-32');
    await press('BS to AD', 'radio');
    expect(screen.getByText(/2024-07-15/)).toBeVisible();
    expect(screen.getByText(/2011-06-29/)).toBeVisible();
    expect(screen.getAllByText(/2084 is provisional/)[0]).toBeVisible();
  });

  test('are read by the date sheet of a wide screen', async () => {
    jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1280, height: 800, scale: 1, fontScale: 1 });
    await openApp('/panchanga?date=2083-09-25');
    await press(/25 Poush 2083/);
    await type(DATE_FIELD, '2062-02-32');
    await settle(3000);
    expect(screen.getByText(/2062 is disputed/)).toBeTruthy();
    await type(DATE_FIELD, '२०८२ असार मसान्त');
    await press('Done');
    expect(screen.getByRole('button', { name: /32 Asar 2082/ })).toBeTruthy();
  });

  test('a link to a missing day says in Nepali that its year is provisional', async () => {
    await openApp('/day/2084-03-32', createStandIns({ language: 'ne' }));
    expect(screen.getByText(/२०८४ सालको पात्रो प्रकाशित भइसकेको छैन/)).toBeVisible();
  });
});

describe('a search with an extra word', () => {
  test('puts the festival first', async () => {
    await openApp('/festivals');
    for (const [query, first] of [
      ['दशैंको टीका', /Vijaya Dashami/],
      ['तीज पर्व', /Haritalika Teej/],
      ['teej 85', /Haritalika Teej.*2085/],
      ['chhath 2084', /Chhath18 Kartik 2084/],
    ]) {
      await type('Search festivals', query);
      expect(screen.getAllByRole('button', { name: /In \d+ days/ })[0]).toHaveTextContent(first);
    }
  });

  test('finds the rite', async () => {
    await openApp('/karmakanda');
    await type('Search rites and hymns', 'श्राद्ध विधि');
    expect(screen.getByText('Shraddha')).toBeVisible();
    await type('Search rites and hymns', 'gayatri mantra');
    expect(screen.getByText('Sandhya')).toBeVisible();
    expect(screen.queryByText('Shraddha')).toBeNull();
  });

  test('finds the city', async () => {
    await openApp('/settings');
    await press(/City and time zone/);
    await type('City, district or country', 'Dallas city, Texas');
    expect(screen.getByText('Dallas')).toBeTruthy();
    expect(screen.queryByText('Houston')).toBeNull();
  });
});
