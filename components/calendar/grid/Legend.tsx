/** @jsxImportSource react */
import { memo } from 'react';
import { View } from 'react-native';
import { EclipseMark } from '@/components/patro/EclipseMark';
import type { Language } from '@/core/text/language';
import type { MarkName } from '@/lib/calendar/month-model';
import { calendarStrings } from '@/lib/calendar/strings';
import type { GridStyles } from './styles';
import { words } from './words';

function sampleOf(mark: MarkName, { bands, ink }: GridStyles) {
  switch (mark) {
    case 'eclipse':
      return <EclipseMark size={12} />;
    case 'holiday':
      return (
        <View style={bands.sample}>
          <View style={bands.sampleFoot} />
        </View>
      );
    case 'expected':
    case 'groupHoliday':
      return (
        <View style={bands.bareSample}>
          <View style={mark === 'expected' ? bands.sampleDashes : bands.shortFoot} />
        </View>
      );
    default:
      return <View style={ink[mark]} />;
  }
}

interface Look {
  language: Language;
  styles: GridStyles;
}

const Entry = memo(function Entry({ mark, language, styles }: Look & { mark: MarkName }) {
  return (
    <View style={styles.frame.legendEntry}>
      {sampleOf(mark, styles)}
      {words(calendarStrings[language].marks[mark], styles.frame.legendWord)}
    </View>
  );
});

/** Screen readers skip it, since each cell says its marks in words. */
export function Legend({
  marks,
  atEnd,
  language,
  styles,
}: Look & { marks: readonly MarkName[]; atEnd?: boolean }) {
  return (
    <View aria-hidden style={[styles.frame.legend, { justifyContent: atEnd ? 'flex-end' : 'center' }]}>
      {marks.map((mark) => (
        <Entry key={mark} mark={mark} language={language} styles={styles} />
      ))}
    </View>
  );
}
