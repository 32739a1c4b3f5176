import { CEREMONIES } from '@/core/almanac/muhurat/types';
import { validatePack } from '@/core/almanac/pack/schema';
import sample from '../fixtures/stored/pack-v1.json';

test('a pack of format 1 opens whole', () => {
  const { version, calendar, panchanga, festivals, holidays, muhurats, status, entry } = validatePack(sample);
  const tika = calendar.dayOfIso('2083-07-04');
  const sunrise = panchanga.sunrise(tika);

  expect([version, calendar.firstYear, calendar.lastYear]).toEqual([1, 2082, 2083]);
  expect(status(2083).approval).toEqual({
    authority: 'Sample authority',
    reference: 'Sample 1',
    date: '2082-10-05',
  });
  expect(entry(tika)).toMatchObject({
    adDate: '2026-10-21',
    tithi: 'dashami',
    nakshatra: 'dhanishtha',
    yoga: 'ganda',
    karana: 'gara',
    sunrise: '06:08',
    sunset: '17:28',
    tithiEnd: Date.parse('2026-10-21T10:51+05:45'),
    isHoliday: true,
    festivals: ['vijaya-dashami'],
  });
  expect(
    ['moonSign', 'sunSign', 'jupiterSign'].map((series) => panchanga.at(series, sunrise).number),
  ).toEqual([11, 7, 4]);
  expect(panchanga.lunarMonthAt(sunrise)).toMatchObject({ number: 6, adhik: false, lunarYear: 2083 });
  expect([festivals.inYear(2083).length, holidays.inYear(2083).length]).toEqual([268, 52]);
  expect(CEREMONIES.map((ceremony) => muhurats.published(2083, ceremony).length)).toEqual([
    41, 36, 13, 142, 132, 87,
  ]);
  expect(muhurats.published(2082, 'bibaha')[0]).toMatchObject({
    bsDate: '2082-01-01',
    startTime: '09:16',
    endTime: '11:30',
  });
});
