/** @jsxImportSource react */
import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Motif } from '@/components/art/Motif';
import { EclipseMark } from '@/components/patro/EclipseMark';
import { spokenLabel } from '@/components/ui/spoken-label';
import type { DayNumber } from '@/core/dates/types';
import type { Cell } from '@/lib/calendar/cells';
import type { GridStyles } from './styles';
import { words } from './words';

type Ink = GridStyles['ink'];

/** An eclipse falls on a full or new moon, and takes its place. */
const skyMark = ({ moon }: Cell, ink: Ink, eclipse?: string) =>
  eclipse ? <EclipseMark size={12} /> : moon && <View style={ink[moon]} />;

const numeralStyle = ({ off }: Cell, ink: Ink) => (off.isOff ? ink.redNumeral : ink.numeral);

const festivalName = ({ name, off }: Cell, ink: Ink) =>
  words(name, off.holiday === 'mine' ? ink.redName : ink.name);

/** A short name such as Navami already tells the tithi. */
const narrowTithi = ({ tithi, name, skippedTithi }: Cell) =>
  name === tithi && !skippedTithi ? undefined : tithi;

function narrowFace(cell: Cell, { frame }: GridStyles, ink: Ink, eclipse?: string) {
  const crowded = cell.skippedTithi && cell.name;
  const tithi = crowded ? ink.crowdedTithi : ink.tithi;
  const numeral = numeralStyle(cell, ink);
  return (
    <>
      {!!cell.own && <View style={ink.own} />}
      {words(cell.otherDate, cell.otherDate.includes(' ') ? ink.dateWithMonth : ink.date)}
      {cell.muhurat && <View style={ink.muhurat} />}
      {skyMark(cell, ink, eclipse)}
      {words(cell.numeral, crowded ? [numeral, ink.crowdedNumeral] : numeral)}
      {words(narrowTithi(cell), tithi)}
      {words(cell.skippedTithi, tithi)}
      {festivalName(cell, ink)}
    </>
  );
}

function roomyFace(cell: Cell, { frame }: GridStyles, ink: Ink, eclipse?: string) {
  return (
    <>
      <View style={frame.top}>
        {words(cell.numeral, [numeralStyle(cell, ink), !!cell.nextMonth && ink.nextMonthNumeral])}
        {words(cell.nextMonth, ink.date)}
        {cell.muhurat && <View style={ink.muhurat} />}
        {skyMark(cell, ink, eclipse)}
        {words(cell.otherDate, [ink.date, frame.atEnd])}
      </View>
      {words(cell.tithi, ink.tithi)}
      {words(cell.skippedTithi, ink.tithi)}
      {cell.motif && (
        <View style={frame.motif}>
          <Motif name={cell.motif} size={28} />
        </View>
      )}
      {!!(cell.name || cell.own) && (
        <View style={frame.names}>
          {festivalName(cell, ink)}
          {!!cell.own && (
            <View style={frame.ownLine}>
              <View style={ink.own} />
              <Text allowFontScaling={false} numberOfLines={cell.name ? 1 : 2} style={ink.ownName}>
                {cell.own}
              </Text>
            </View>
          )}
        </View>
      )}
    </>
  );
}

const wordsShown = (cell: Cell, roomy: boolean) =>
  (roomy
    ? [cell.numeral, cell.nextMonth, cell.otherDate, cell.tithi, cell.skippedTithi, cell.name, cell.own]
    : [cell.otherDate, cell.numeral, narrowTithi(cell), cell.skippedTithi, cell.name]
  ).filter(Boolean) as string[];

interface DayCellProps {
  cell: Cell;
  /** The name of an eclipse that is seen that day. */
  eclipse?: string;
  selected: boolean;
  styles: GridStyles;
  onPress(day: DayNumber): void;
}

export const DayCell = memo(function DayCell({ cell, eclipse, selected, styles, onPress }: DayCellProps) {
  const { roomy, grounds } = styles;
  const face = roomy ? roomyFace : narrowFace;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel(eclipse ? `${cell.label}, ${eclipse}` : cell.label, wordsShown(cell, roomy))}
      style={cell.isToday ? grounds.today : selected ? grounds.selected : grounds.plain}
      onPress={() => onPress(cell.day.number)}
    >
      {face(cell, styles, cell.isToday ? styles.todayInk : styles.ink, eclipse)}
    </Pressable>
  );
});
