/** @jsxImportSource react */
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { weekdayName, weekdayShortName } from '@/core/dates/names';
import type { DayNumber } from '@/core/dates/types';
import type { Language } from '@/core/text/language';
import type { Band, MonthModel, Week } from '@/lib/calendar/month-model';
import { columns } from '../plain-styles';
import { YearBadge } from '../YearBadge';
import { DayCell } from './DayCell';
import { Legend } from './Legend';
import type { GridStyles } from './styles';
import { words } from './words';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The legend and the badge each need this many empty cells, or else go below the grid. */
const ROOM_FOR_A_NOTE = 5;

interface WeekdaysProps {
  /** The numbers of those that are off, as one string so that `memo` can compare them. */
  off: string;
  language: Language;
  styles: GridStyles;
}

const Weekdays = memo(function Weekdays({ off, language, styles: { frame, roomy } }: WeekdaysProps) {
  const nameOf = roomy ? weekdayName : weekdayShortName;
  return (
    <View aria-hidden style={frame.weekdays}>
      {WEEKDAYS.map((day) =>
        words(nameOf(day)[language], off.includes(`${day}`) ? frame.weekdayOff : frame.weekday, day),
      )}
    </View>
  );
});

function band({ column, length, mine, expected }: Band, key: number, { bands }: GridStyles) {
  const wash = !mine ? bands.bare : expected ? bands.halfWashed : bands.washed;
  const solid = mine ? bands.foot : bands.shortFoot;
  const dashed = mine ? bands.dashedFoot : bands.shortDashedFoot;
  return (
    <View key={key} style={[wash, { left: columns(column), width: columns(length) }]}>
      <View style={expected ? dashed : solid} />
    </View>
  );
}

const columnRules = ({ column }: Week, { frame }: GridStyles) =>
  WEEKDAYS.slice(column || 1).map((each) => (
    <View key={each} style={[frame.columnRule, { left: columns(each) }]} />
  ));

interface MonthGridProps {
  model: MonthModel;
  eclipses?: ReadonlyMap<DayNumber, string>;
  selected?: DayNumber;
  /** False where the screen has its one badge elsewhere. */
  withBadge: boolean;
  styles: GridStyles;
  onPress(day: DayNumber): void;
}

/** Weeks and cells are keyed by their place, so that another month changes their words and makes few views. */
export const MonthGrid = memo(function MonthGrid({
  model,
  eclipses,
  selected,
  withBadge,
  styles,
  onPress,
}: MonthGridProps) {
  const { frame, roomy } = styles;
  const { weeks, marks } = model;
  const { language } = model.inputs.f;
  const lastWeek = weeks.at(-1)!;
  const roomBefore = weeks[0]!.column >= ROOM_FOR_A_NOTE;
  const roomAfter = 7 - lastWeek.cells.length >= ROOM_FOR_A_NOTE;

  const badge = withBadge && <YearBadge year={model.cells.at(-1)!.day.date.year} />;
  const legend = (
    <Legend
      marks={eclipses?.size ? [...marks, 'eclipse'] : marks}
      atEnd={roomAfter}
      language={language}
      styles={styles}
    />
  );
  const before: ReactNode = roomBefore && (badge || (!roomAfter && legend));
  const legendBelow = !roomAfter && before !== legend && legend;
  const badgeBelow = !roomBefore && badge;

  return (
    <View style={frame.grid}>
      <Weekdays off={model.weeklyOff.join()} language={language} styles={styles} />
      {weeks.map((week, row) => (
        <View key={row} style={frame.week}>
          {roomy && columnRules(week, styles)}
          {week.bands.map((each, place) => band(each, place, styles))}
          {week.column > 0 && <View style={[frame.before, { width: columns(week.column) }]}>{before}</View>}
          {week.cells.map((cell, place) => (
            <DayCell
              key={week.column + place}
              cell={cell}
              eclipse={eclipses?.get(cell.day.number)}
              selected={cell.day.number === selected}
              styles={styles}
              onPress={onPress}
            />
          ))}
          {week === lastWeek && roomAfter && <View style={frame.after}>{legend}</View>}
        </View>
      ))}
      {(legendBelow || badgeBelow) && (
        <View style={frame.below}>
          {legendBelow}
          {badgeBelow}
        </View>
      )}
    </View>
  );
});
