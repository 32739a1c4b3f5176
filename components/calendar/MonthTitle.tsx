/** @jsxImportSource react */
import { use, useMemo, useState } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { otherEra, type CivilDate } from '@/core/dates/types';
import { shortMonthName, spanIn } from '@/lib/calendar/months';
import { commonStrings } from '@/lib/i18n/common-strings';
import { TextScaleContext } from '@/lib/theme/text-size';
import typeScale from '@/lib/theme/type-scale.json';
import { useColours } from '@/lib/theme/use-theme';
import { MonthSheet } from './MonthSheet';
import { growing, pressable } from './plain-styles';
import { useMonthActions, useShown } from './ShownMonth';

/** On a narrower screen the name makes room for the Today button. */
const ROOM_FOR_BOTH = 390;

function useTitleStyles() {
  const colours = useColours();
  const scale = use(TextScaleContext);
  return useMemo(() => {
    const { type } = growing(scale);
    const name = { flexShrink: 1, color: colours.ink };
    return StyleSheet.create({
      button: { minHeight: 44, maxWidth: '100%', alignSelf: 'flex-start' },
      line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        minHeight: typeScale.screen.line,
        marginBottom: -3,
      },
      name: { ...type(typeScale.screen, 'bold'), ...name },
      smallName: { ...type({ size: 18, line: 27 }, 'bold'), ...name },
      span: { ...type(typeScale.caption), color: colours.soft },
    });
  }, [colours, scale]);
}

/** The month's name over the other calendar's months. It opens the picker. */
export function MonthTitle() {
  const { month, model, holdsToday, f } = useShown();
  const { show } = useMonthActions();
  const styles = useTitleStyles();
  const { width } = useWindowDimensions();
  const [picker, setPicker] = useState<{ from: CivilDate; open: boolean }>();
  const span = model ? spanIn(otherEra(month.era), model.inputs.context.almanac.calendar, model, f) : '';
  // AD months have the longer names.
  const small = !holdsToday && width < ROOM_FOR_BOTH + (month.era === 'AD' ? 40 : 0);
  const name = `${small ? shortMonthName(month, f) : f.month(month.era, month.month)} ${f.number(month.year)}`;

  const sheet = useMemo(
    () =>
      picker && (
        <MonthSheet
          visible={picker.open}
          value={picker.from}
          onDone={show}
          onClose={() => setPicker({ ...picker, open: false })}
        />
      ),
    [picker, show],
  );
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name} ${span}, ${commonStrings[f.language].choose.month}`}
        style={pressable(styles.button)}
        onPress={() => setPicker({ from: { ...month, day: 1 }, open: true })}
      >
        <View style={styles.line}>
          <Text style={small ? styles.smallName : styles.name}>{name}</Text>
          <Icon name="chevron-down-outline" tone="soft" size={14} />
        </View>
        <Text style={styles.span}>{span}</Text>
      </Pressable>
      {sheet}
    </>
  );
}
