import { samvatsaraOf } from '../almanac/panchanga/samvatsara';
import { weekdayOf } from '../dates/gregorian';
import { addDays, type DayNumber, type Instant } from '../dates/types';
import { karanaName, pakshaOf, tithiNameNumber } from '../almanac/panchanga/names';
import type { Almanac } from '../almanac/pack/types';
import { ayanaOf, rituOf } from '../almanac/panchanga/day-parts';
import { lunarDateAt, toPurnimanta } from '../almanac/panchanga/lunar-date';
import type { Series } from '../almanac/panchanga/types';
import type { SankalpaForm } from './open';
import type { SankalpaWording } from './schema';
import { yearInWords } from './years';

/** Who makes the sankalpa, and where. Any of the three names may be blank. */
export interface Performer {
  readonly gotra: string;
  readonly name: string;
  readonly place: string;
  readonly speaker: keyof SankalpaWording['speakers'];
  readonly land: keyof SankalpaWording['lands'];
}

/** An instant, with the civil day on which it falls and that day's sunrise where the performer is. */
export interface RiteTime {
  readonly instant: Instant;
  readonly day: DayNumber;
  readonly sunrise: Instant;
}

/** A run of a line: the formula's fixed words, or a blank that has been filled. */
export interface Phrase {
  readonly text: string;
  readonly filled: boolean;
}

function timeWords(
  wording: SankalpaWording,
  { calendar, panchanga }: Almanac,
  { instant, day, sunrise }: RiteTime,
) {
  const { year } = calendar.toBs(day);
  const at = (series: Series) => panchanga.at(series, instant).number;
  const { month, tithi } = lunarDateAt(panchanga, instant);
  const monthForm = month.adhik ? wording.adhikMonth : month.kshaya ? wording.kshayaMonth : '{}';
  // The Sun's sign is the solar month, from the very moment of the sankranti.
  const sunSign = at('sunSign');
  return {
    year: yearInWords(year, wording.numbers),
    samvatsara: wording.samvatsaras[samvatsaraOf(month) - 1],
    ayana: wording.ayanas[ayanaOf(sunSign)],
    ritu: wording.ritus[rituOf(sunSign) - 1],
    month: monthForm.replace('{}', wording.months[toPurnimanta(month.number, tithi, month.adhik) - 1]!),
    paksha: wording.pakshas[pakshaOf(tithi)],
    // A vara runs from sunrise to sunrise, so a wedding at two in the morning names the day before.
    vara: wording.varas[weekdayOf(instant < sunrise ? addDays(day, -1) : day)],
    tithi: wording.tithis[tithiNameNumber(tithi) - 1],
    nakshatra: wording.nakshatras[at('nakshatra') - 1],
    yoga: wording.yogas[at('yoga') - 1],
    karana: wording.karanas[karanaName(at('karana')).en],
    sunSign: wording.signs[sunSign - 1],
    moonSign: wording.signs[at('moonSign') - 1],
    jupiterSign: wording.signs[at('jupiterSign') - 1],
  };
}

/** Joins a typed name to its Sanskrit ending. One in another script keeps its letters and gets a hyphen. */
function compound(form: string, typed: string): string {
  const word = typed.trim().replace(/\s+/g, ' ');
  return form.replace('{}', () => (/[\u0900-\u0963]$/.test(word) ? word : `${word}-`));
}

function performerWords(wording: SankalpaWording, { gotra, name, place, speaker, land }: Performer) {
  const forms = wording.speakers[speaker];
  return {
    land: wording.lands[land],
    place: place.trim() ? compound(wording.place.named, place) : wording.place.unnamed,
    gotra: compound(forms.gotra, gotra.trim().replace(/[\s-]*(गोत्र|gotra)$/i, '') || wording.blank),
    name: compound(forms.name, name.trim() || wording.blank),
  };
}

/** The sankalpa, line by line. Throws a `DateError` for a day that the calendar lacks. */
export function composeSankalpa(
  { wording, intention }: SankalpaForm,
  almanac: Almanac,
  moment: RiteTime,
  performer: Performer,
): Phrase[][] {
  const words: Record<string, string | undefined> = {
    ...timeWords(wording, almanac, moment),
    ...performerWords(wording, performer),
    intention,
  };
  return wording.lines.map((line) =>
    line
      .split(/\{(\w+)\}/)
      .map((piece, index): Phrase => {
        if (index % 2 === 0) return { text: piece, filled: false };
        const text = words[piece];
        if (!text) throw new Error(`sankalpa.json has an unknown blank, {${piece}}.`);
        return { text, filled: true };
      })
      .filter(({ text }) => text),
  );
}
