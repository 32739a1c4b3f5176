import { rashiName } from '@/core/almanac/panchanga/names';
import type { BirthChart } from '@/core/family/chart';
import { housesOf, type ChartKind } from '@/core/family/houses';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import { GRAHAS, houseFrom } from '@/core/sky/grahas';
import type { Formatter } from '@/lib/i18n/formatter';
import { degreesAndMinutes } from '@/lib/patro/words/degrees';
import { HOUSE_BOXES } from '@/lib/art/birth-chart';
import { birthStrings } from '../strings/birth';

const OCCUPANTS = ['lagna', ...GRAHAS] as const;

/** As a house has room for it, then for a crowded one. */
const SHORT_NAMES = {
  lagna: { ne: ['लग्न', 'ल'], en: ['Lagna', 'La'] },
  sun: { ne: ['सूर्य', 'सू'], en: ['Sun', 'Su'] },
  moon: { ne: ['चन्द्र', 'चं'], en: ['Moon', 'Mo'] },
  mars: { ne: ['मङ्गल', 'मं'], en: ['Mars', 'Ma'] },
  mercury: { ne: ['बुध', 'बु'], en: ['Mer', 'Me'] },
  jupiter: { ne: ['गुरु', 'गु'], en: ['Jup', 'Ju'] },
  venus: { ne: ['शुक्र', 'शु'], en: ['Ven', 'Ve'] },
  saturn: { ne: ['शनि', 'श'], en: ['Sat', 'Sa'] },
  rahu: { ne: ['राहु', 'रा'], en: ['Rahu', 'Ra'] },
  ketu: { ne: ['केतु', 'के'], en: ['Ketu', 'Ke'] },
} as const;

/** The twelve houses as they are drawn: each with its sign's number and who stands in it. */
export function drawnHouses(chart: BirthChart, kind: ChartKind, f: Formatter) {
  const { firstSign, signs } = housesOf(chart, kind);
  return HOUSE_BOXES.map(({ room, ...boxes }, index) => {
    const sign = ((firstSign + index - 1) % 12) + 1;
    const inside = OCCUPANTS.filter((each) => signs[each] === sign);
    const occupants = inside.map((key) => ({
      key,
      name: SHORT_NAMES[key][f.language][inside.length > room ? 1 : 0],
    }));
    return { ...boxes, sign: f.number(sign), occupants };
  });
}

/** The same chart, a graha to a row. In the navamsa, the degrees are those within that ninth, enlarged to a sign. */
export function chartRows(chart: BirthChart, kind: ChartKind, f: Formatter) {
  const t = birthStrings[f.language];
  const { firstSign, signs } = housesOf(chart, kind);
  const lagna = { graha: 'lagna' as const, longitude: chart.lagna, retrograde: false };
  return [lagna, ...chart.grahas].map(({ graha, longitude, retrograde }) => {
    const name = graha === 'lagna' ? t.facts.lagna : f.name(GRAHA_NAMES[graha]);
    return {
      graha: retrograde ? `${name} (${t.retrograde})` : name,
      sign: f.name(rashiName(signs[graha])),
      house: f.number(houseFrom(firstSign, signs[graha])),
      degrees: degreesAndMinutes(kind === 'navamsa' ? longitude * 9 : longitude, f),
    };
  });
}

export const CHART_COLUMNS = ['graha', 'sign', 'house', 'degrees'] as const;
