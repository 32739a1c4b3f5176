import { dayToAd, weekdayOf } from '../../dates/gregorian';
import { isoDate, isoTime } from '../../dates/iso';
import { MINUTE_MS, type DayNumber } from '../../dates/types';
import { packInstant } from '../../dates/zone';
import { karanaName, nakshatraName, pakshaOf, tithiName, yogaName } from '../panchanga/names';
import type { Bilingual } from '../../text/language';
import type { Almanac, DayEntry } from './types';

function keysOf(nameOf: (number: number) => Bilingual): (number: number) => string {
  const keys: string[] = [];
  return (number) => (keys[number] ??= nameOf(number).en.toLowerCase());
}

const tithiKey = keysOf(tithiName);
const nakshatraKey = keysOf(nakshatraName);
const yogaKey = keysOf(yogaName);
const karanaKey = keysOf(karanaName);

export function dayEntry({ calendar, panchanga, festivals, holidays }: Almanac, day: DayNumber): DayEntry {
  const bsDate = isoDate(calendar.toBs(day));
  const midnight = packInstant(day, 0);
  const sunrise = panchanga.sunrise(day);
  const tithi = panchanga.at('tithi', sunrise);
  const nakshatra = panchanga.at('nakshatra', sunrise);
  const yoga = panchanga.at('yoga', sunrise);
  const karana = panchanga.at('karana', sunrise);
  return {
    day,
    bsDate,
    adDate: isoDate(dayToAd(day)),
    tithi: tithiKey(tithi.number),
    paksha: pakshaOf(tithi.number),
    vara: weekdayOf(day),
    nakshatra: nakshatraKey(nakshatra.number),
    yoga: yogaKey(yoga.number),
    karana: karanaKey(karana.number),
    sunrise: isoTime((sunrise - midnight) / MINUTE_MS),
    sunset: isoTime((panchanga.sunset(day) - midnight) / MINUTE_MS),
    isHoliday: holidays.on(day).length > 0,
    festivals: festivals.on(day).map(({ festival }) => festival.id),
    tithiNumber: tithi.number,
    nakshatraNumber: nakshatra.number,
    yogaNumber: yoga.number,
    tithiEnd: tithi.end,
    nakshatraEnd: nakshatra.end,
    yogaEnd: yoga.end,
    karanaEnd: karana.end,
  };
}
