/** @jsxImportSource react */
import { use, useMemo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { ROW_HEIGHT, useFirstScreenful } from '@/components/ui/first-screenful';
import type { DayNumber } from '@/core/dates/types';
import type { ListedDay } from '@/lib/calendar/month-list';
import { TextScaleContext } from '@/lib/theme/text-size';
import typeScale from '@/lib/theme/type-scale.json';
import { useColours, type ColourRole } from '@/lib/theme/use-theme';
import { bookmark, growing, pressable } from './plain-styles';

/** The look of a RowsCard of Rows with DateBoxes, in half the views. */
function listLook(colours: Record<ColourRole, string>, scale: number) {
  const { type, points } = growing(scale);
  const row = {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 12,
    paddingVertical: 7,
    paddingLeft: 12,
    paddingRight: 16,
  } as const;
  const dateBox = (ink: 'red' | 'brand' | 'saffron') =>
    StyleSheet.create({
      box: {
        minWidth: points(44),
        minHeight: 44,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 2,
        borderRadius: 12,
        backgroundColor: colours[`${ink}-wash`],
      },
      number: { ...type(typeScale.heading, 'bold'), paddingTop: 2, color: colours[ink] },
      word: { ...type(typeScale.small), marginTop: -4, color: colours[ink] },
    });
  const styles = StyleSheet.create({
    card: { borderRadius: 16, borderWidth: 1, borderColor: colours.hairline, backgroundColor: colours.card },
    firstRow: row,
    row: { ...row, borderTopWidth: 1, borderTopColor: colours.hairline },
    words: { flex: 1, minWidth: points(112), paddingTop: 2 },
    title: { ...type(typeScale.row, 'semibold'), color: colours.ink },
    detail: { ...type(typeScale.caption), color: colours.soft },
    reminders: { ...type(typeScale.caption, 'semibold'), color: colours.brand },
    bookmark: bookmark(colours.brand),
    chevron: {
      width: 8,
      height: 8,
      borderTopWidth: 1.5,
      borderRightWidth: 1.5,
      borderColor: colours.soft,
      transform: [{ rotate: '45deg' }],
    },
  });
  return {
    styles,
    firstRow: pressable(styles.firstRow),
    row: pressable(styles.row),
    boxes: { holiday: dateBox('red'), festival: dateBox('saffron'), other: dateBox('brand') },
    bookmark: <View style={styles.bookmark} />,
    chevron: <View style={styles.chevron} />,
  };
}

interface MonthListProps {
  days: readonly ListedDay[];
  /** How far under the window's top it begins, at least. */
  above: number;
  onPress(day: DayNumber): void;
}

/** A row for each of the month's days on which something happens. */
export function MonthList({ days, above, onPress }: MonthListProps) {
  const colours = useColours();
  const scale = use(TextScaleContext);
  const look = useMemo(() => listLook(colours, scale), [colours, scale]);
  const { styles, boxes } = look;
  const rows = days.map(({ cell, weekday, title, detail, reminders }, place) => {
    const date =
      cell.off.holiday === 'mine' ? boxes.holiday : cell.occasions[0] ? boxes.festival : boxes.other;
    return (
      <Pressable
        key={place}
        role="button"
        style={place === 0 ? look.firstRow : look.row}
        onPress={() => onPress(cell.day.number)}
      >
        <View style={date.box}>
          <Text style={date.number}>{cell.numeral}</Text>
          <Text style={date.word}>{weekday}</Text>
        </View>
        <View style={styles.words}>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.detail}>{detail}</Text>
          {!!reminders && <Text style={styles.reminders}>{reminders}</Text>}
        </View>
        {cell.own ? look.bookmark : look.chevron}
      </Pressable>
    );
  });
  return (
    <View testID="month-list" style={styles.card}>
      {useFirstScreenful(rows, above)}
    </View>
  );
}
