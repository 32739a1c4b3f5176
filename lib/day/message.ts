import { differingTithi } from '@/core/day/sun';
import type { City } from '@/core/places/types';
import type { DayNumber } from '@/core/dates/types';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import {
  PAKSHA_NAMES,
  karanaName,
  nakshatraName,
  pakshaOf,
  tithiName,
  yogaName,
} from '@/core/almanac/panchanga/names';
import type { Almanac } from '@/core/almanac/pack/types';
import { lunarDateName } from '@/core/almanac/panchanga/lunar-date';
import { nepalSambat } from '@/core/almanac/panchanga/nepal-sambat';
import type { Panchanga } from '@/core/almanac/panchanga/types';
import type { Bilingual } from '@/core/text/language';
import { festivalStrings } from '@/lib/festivals/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import type { Formatter } from '@/lib/i18n/formatter';
import { cautionOf, standingOf } from '@/lib/sources/status-text';
import { abroadStrings } from '@/lib/abroad/strings';
import { sunFacts } from './words/sun';

/** One line, where the tithi at the city's own sunrise is not Nepal's for that date. */
export function localTithiLine(
  panchanga: Panchanga,
  city: City | undefined,
  day: DayNumber,
  f: Formatter,
): string | undefined {
  const tithi = city && differingTithi(panchanga, city, day);
  if (!tithi) return undefined;
  const name = `${f.name(PAKSHA_NAMES[pakshaOf(tithi)])} ${f.name(tithiName(tithi))}`;
  return abroadStrings[f.language].localTithi(f.name(city.name), name);
}

/** Whoever gets the message does not see the screen's captions. */
function doubtsAbout(almanac: Almanac, day: DayNumber, f: Formatter) {
  const status = almanac.status(almanac.calendar.toBs(day).year);
  return [
    status.panchanga === 'provisional' && standingOf(status, f),
    cautionOf(status, f),
    almanac.festivals.on(day).some(({ unsettled }) => unsettled) && festivalStrings[f.language].unsettled,
  ];
}

/** A day as a message. It may be read anywhere, so each time names its clock. */
export function dayText(almanac: Almanac, city: City | undefined, day: DayNumber, f: Formatter): string {
  const { panchanga, festivals, holidays, muhurats } = almanac;
  const t = abroadStrings[f.language];
  const sunrise = panchanga.sunrise(day);
  const sambat = nepalSambat(panchanga, day);
  const listed = (names: readonly Bilingual[]) => names.map(f.name).join(', ');
  const rites = listed(muhurats.on(day).map(({ rite }) => CEREMONY_NAMES[rite]));

  function element(series: keyof typeof t.elements, nameOf: (number: number) => Bilingual) {
    const { number, end } = panchanga.at(series, sunrise);
    return `${t.elements[series]}: ${f.name(nameOf(number))}, ${t.until(f.time(end, day))}`;
  }

  const paragraphs = [
    [
      `${f.weekday(day)}, ${f.bs(day)} ${f.era('BS')}`,
      f.ad(day),
      `${t.nepalSambat} ${f.number(sambat.year)}, ${f.name(sambat.name)}`,
    ],
    [
      listed(festivals.on(day).map(({ festival }) => festival.name)),
      ...holidays.on(day).map(({ name, scope }) => `${t.holiday}: ${f.name(name)} (${f.name(scope.name)})`),
      rites && `${t.muhurat}: ${rites}`,
    ],
    [
      `${commonStrings[f.language].screens.panchanga} (${f.zoneLabel})`,
      element('tithi', (tithi) => lunarDateName(panchanga.lunarMonthAt(sunrise), tithi)),
      element('nakshatra', nakshatraName),
      element('yoga', yogaName),
      element('karana', karanaName),
      localTithiLine(panchanga, city, day, f),
    ],
    ...sunFacts(panchanga, city, day, f).map(({ place, clock, facts }) => [
      `${place} (${clock})`,
      ...facts
        .filter(({ kind }) => kind !== 'abhijit')
        .map(({ label, value, hint }) => `${label}: ${value}${hint ? ` (${hint})` : ''}`),
    ]),
    doubtsAbout(almanac, day, f),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
