import { useMemo } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Language } from '@/core/text/language';
import { useFontScale } from '@/lib/theme/text-size';
import { useColours, useIsDark, type ColourRole } from '@/lib/theme/use-theme';
import { bookmark, columns, growing, pressable } from '../plain-styles';

/** The cell's width for which tithis and short names are made. In a narrower one they shrink. */
const NARROW_CELL = 51;
const ROOMY_CELL = 100;
const CELL_HEIGHT = 81;
const MOST_GROWTH = 1.4;

interface Look {
  colours: Record<ColourRole, string>;
  dark: boolean;
  scale: number;
  language: Language;
  roomy: boolean;
  /** How far words can grow before they are wider than their cell. */
  room: number;
}

const disc = (size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

/** What is inside a cell. Today's has one colour for everything. */
function inkStyles({ colours, dark, scale, language, roomy, room }: Look, only?: string) {
  const { type } = growing(scale, room);
  const words = roomy ? { size: 12, line: 18 } : { size: 11, line: 16 };
  // A word may be a hair wider than a narrow cell, and must not break.
  const place: TextStyle = roomy ? {} : { textAlign: 'center', width: '124%', marginHorizontal: '-12%' };
  // Neighbouring English tithis would touch. Spacing would break Devanagari's headline.
  if (!roomy && language === 'en') place.letterSpacing = -0.45;
  const soft = { ...type(words), color: only ?? colours.soft };
  const name = { ...type(words, 'semibold'), ...place };
  const numeral = { size: language === 'en' ? 22 : 23, line: 30 };
  const large = growing(scale, roomy ? room : MOST_GROWTH);
  return StyleSheet.create({
    date: soft,
    dateWithMonth: { ...soft, ...place },
    tithi: { ...soft, ...place },
    name: { ...name, color: only ?? colours.saffron },
    redName: { ...name, color: only ?? colours.red },
    ownName: { ...name, color: only ?? colours.brand, flexShrink: 1 },
    numeral: { ...large.type(numeral, 'bold'), ...place, marginBottom: -3, color: only ?? colours.ink },
    redNumeral: { ...large.type(numeral, 'bold'), ...place, marginBottom: -3, color: only ?? colours.red },
    nextMonthNumeral: large.type(numeral),
    // With a skipped tithi and a festival too, five lines close up into the height of four.
    crowdedNumeral: { ...large.type({ size: 18, line: 24 }, 'bold'), marginTop: -2, marginBottom: -2.5 },
    crowdedTithi: { ...soft, ...place, marginBottom: -3.5 },
    own: { ...bookmark(only ?? colours.brand), marginVertical: 1.5 },
    muhurat: { ...disc(7, only ?? colours.green), marginVertical: 3 },
    fullMoon: {
      ...disc(12, colours.gold),
      borderWidth: 1,
      borderColor: only ?? (dark ? colours.gold : colours.saffron),
    },
    newMoon: {
      ...disc(12, colours.night),
      borderWidth: 1,
      borderColor: only ?? (dark ? colours.soft : colours.brand),
    },
  });
}

function bandStyles({ colours, dark, roomy }: Look) {
  const band = { position: 'absolute', top: 3, bottom: 3, borderRadius: 12, overflow: 'hidden' } as const;
  const solid = {
    position: 'absolute',
    bottom: 0,
    height: 2.5,
    borderRadius: 2,
    backgroundColor: colours.red,
  } as const;
  // iOS dashes a border only when all four sides have one, so this is a box of which only the top shows.
  const dashed = {
    position: 'absolute',
    bottom: -8.5,
    height: 10,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.red,
  } as const;
  const long = { left: roomy ? 14 : 12, right: roomy ? 14 : 12 };
  const short = { left: '50%', marginLeft: -6, width: 12 } as const;
  return StyleSheet.create({
    bare: band,
    washed: { ...band, backgroundColor: colours['red-wash'] },
    halfWashed: dark ? band : { ...band, backgroundColor: `${colours['red-wash']}80` },
    foot: { ...solid, ...long },
    shortFoot: { ...solid, ...short },
    dashedFoot: { ...dashed, ...long },
    shortDashedFoot: { ...dashed, ...short },
    sample: {
      width: 18,
      height: 12,
      borderRadius: 3,
      overflow: 'hidden',
      backgroundColor: colours['red-wash'],
    },
    sampleFoot: { ...solid, left: 2, right: 2 },
    bareSample: { width: 18, height: 3, overflow: 'hidden' },
    sampleDashes: { ...dashed, left: 0, right: 0 },
  });
}

const ROOMY_FACE = { paddingHorizontal: 7, paddingBottom: 2, borderWidth: 2, borderColor: 'transparent' };

/** The small date and its marks share the first line. Each word is as wide as the cell, and takes its own. */
const NARROW_FACE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'center',
  alignItems: 'flex-start',
  alignContent: 'flex-start',
  columnGap: 2,
} as const;

function frameStyles({ colours, scale, roomy, room }: Look) {
  const { type } = growing(scale, room);
  // A third of a cell's height is its numeral, which may grow further than its words.
  const height = growing(scale, roomy ? room : (2 * room + MOST_GROWTH) / 3).points;
  const weekday = {
    ...type({ size: 12, line: 18 }, 'semibold'),
    width: columns(1),
    ...(roomy ? { paddingLeft: 9 } : { textAlign: 'center' as const }),
  };
  const cell = {
    width: columns(1),
    minHeight: height(roomy ? 104 : CELL_HEIGHT),
    marginVertical: 3,
    paddingTop: 3,
    borderRadius: 12,
    ...(roomy ? ROOMY_FACE : NARROW_FACE),
  };
  const rule = { borderTopWidth: 1, borderTopColor: colours.hairline };
  return StyleSheet.create({
    grid: { paddingHorizontal: roomy ? 6 : 2 },
    weekdays: { flexDirection: 'row', paddingTop: roomy ? 14 : 8, paddingBottom: 5 },
    weekday: { ...weekday, color: colours.soft },
    weekdayOff: { ...weekday, color: colours.red },
    week: { flexDirection: 'row', ...rule },
    columnRule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colours.hairline },
    cell,
    today: { ...cell, backgroundColor: colours.brand },
    selected: { ...cell, boxShadow: `inset 0 0 0 2px ${colours.brand}` },
    top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3 },
    atEnd: { marginLeft: 'auto' },
    names: { marginTop: 'auto', paddingTop: 2 },
    ownLine: { flexDirection: 'row', gap: 4 },
    motif: { position: 'absolute', right: 3, top: height(27) },
    before: { justifyContent: 'center', alignItems: 'flex-start', paddingHorizontal: 10 },
    after: { flex: 1, justifyContent: 'center', paddingHorizontal: 10 },
    below: {
      ...rule,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: 16,
      paddingHorizontal: 10,
    },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      columnGap: 12,
      rowGap: 3,
      paddingVertical: 6,
    },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
    legendWord: { ...type({ size: 11, line: 16 }), paddingTop: 2, color: colours.soft },
  });
}

function gridStyles(look: Look) {
  const frame = frameStyles(look);
  return {
    roomy: look.roomy,
    /** At least. */
    weekHeight: CELL_HEIGHT * Math.min(look.scale, look.room, 1) + 7,
    frame,
    bands: bandStyles(look),
    ink: inkStyles(look),
    todayInk: inkStyles(look, look.colours['on-brand']),
    grounds: {
      plain: pressable(frame.cell),
      today: pressable(frame.today),
      selected: pressable(frame.selected),
    },
  };
}

export type GridStyles = ReturnType<typeof gridStyles>;

/** The styles of a grid of that width, made once for each theme and text size. */
export function useGridStyles(width: number, language: Language): GridStyles {
  const colours = useColours();
  const dark = useIsDark();
  const scale = useFontScale();
  const roomy = width / 7 >= ROOMY_CELL;
  const room = Math.min(MOST_GROWTH, Math.floor((width / 7 / (roomy ? ROOMY_CELL : NARROW_CELL)) * 50) / 50);
  return useMemo(
    () => gridStyles({ colours, dark, scale, language, roomy, room }),
    [colours, dark, language, room, roomy, scale],
  );
}
