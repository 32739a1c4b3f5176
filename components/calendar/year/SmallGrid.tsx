/** @jsxImportSource react */
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Language } from '@/core/text/language';
import type { SmallMonth } from '@/lib/calendar/year-model';
import { useFontScale } from '@/lib/theme/text-size';
import { useColours } from '@/lib/theme/use-theme';
import { words } from '../grid/words';
import { columns, growing } from '../plain-styles';

const INITIALS = { en: ['S', 'M', 'T', 'W', 'T', 'F', 'S'], ne: ['आ', 'सो', 'मं', 'बु', 'बि', 'शु', 'श'] };

export function useSmallGridStyles() {
  const colours = useColours();
  const scale = useFontScale();
  return useMemo(() => {
    const { type } = growing(scale, 2);
    const size = { size: 11, line: 17 };
    const day = { ...type(size), width: columns(1), paddingTop: 3, textAlign: 'center' } as const;
    const strong = { ...day, ...type(size, 'bold') };
    return StyleSheet.create({
      grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 1 },
      initial: { ...day, color: colours.soft },
      plain: { ...day, color: colours.ink },
      weekend: { ...day, color: colours.red },
      holiday: { ...strong, color: colours.red, backgroundColor: colours['red-wash'] },
      expected: {
        ...strong,
        color: colours.red,
        textDecorationLine: 'underline',
        textDecorationStyle: 'dashed',
      },
      today: { ...strong, color: colours['on-brand'], backgroundColor: colours.brand, borderRadius: 6 },
    });
  }, [colours, scale]);
}

interface SmallGridProps {
  month: SmallMonth;
  language: Language;
  styles: ReturnType<typeof useSmallGridStyles>;
}

/** A month's bare numerals. Screen readers skip them, and read the days on the month's own page. */
export function SmallGrid({ month: { column, days }, language, styles }: SmallGridProps) {
  return (
    <View aria-hidden style={styles.grid}>
      {INITIALS[language].map((initial, place) => words(initial, styles.initial, place))}
      <View style={{ width: columns(column) }} />
      {days.map(({ numeral, kind }, place) => words(numeral, styles[kind], place))}
    </View>
  );
}
