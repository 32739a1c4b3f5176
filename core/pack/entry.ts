import { dayToAd, weekdayOf } from '../dates/gregorian';
import { isoDate, isoTime } from '../dates/iso';
import type { DayNumber } from '../dates/types';
import { packClock } from '../dates/zone';
import { karanaName, nakshatraName, pakshaOf, tithiName, yogaName } from '../names/panchanga';
import type { Almanac, DayEntry } from './types';

export function dayEntry({ calendar, panchanga, festivals, holidays }: Almanac, day: DayNumber): DayEntry {
  const bsDate = isoDate(calendar.toBs(day));
  const sunrise = panchanga.sunrise(day);
  const tithi = panchanga.at('tithi', sunrise);
  const nakshatra = panchanga.at('nakshatra', sunrise);
  const yoga = panchanga.at('yoga', sunrise);
  const karana = panchanga.at('karana', sunrise);
  return {
    day,
    bsDate,
    adDate: isoDate(dayToAd(day)),
    tithi: tithiName(tithi.number).en.toLowerCase(),
    paksha: pakshaOf(tithi.number),
    vara: weekdayOf(day),
    nakshatra: nakshatraName(nakshatra.number).en.toLowerCase(),
    yoga: yogaName(yoga.number).en.toLowerCase(),
    karana: karanaName(karana.number).en.toLowerCase(),
    sunrise: isoTime(packClock(sunrise).minute),
    sunset: isoTime(packClock(panchanga.sunset(day)).minute),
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
