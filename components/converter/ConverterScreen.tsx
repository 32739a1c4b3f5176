import { useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { TypedDateField } from '@/components/ui/date-sheet/TypedDateField';
import { PickerField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { ERAS, otherEra } from '@/core/dates/types';
import { converterStrings } from '@/lib/converter/strings';
import { useConverter } from '@/lib/converter/use-converter';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { ConverterResult } from './ConverterResult';

function Converter() {
  const t = useStrings(converterStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { date, text, outcome, type, finishTyping, pick, turn } = useConverter();
  const [picking, setPicking] = useState(false);
  const openSheet = () => setPicking(true);
  const hasMonth = date.month >= 1 && date.month <= 12;
  return (
    <>
      <Segments
        label={t.direction}
        options={ERAS.map((value) => ({ value, label: t.from[value] }))}
        value={date.era}
        onChange={turn}
      />
      <Card className="gap-3">
        <View className="flex-row flex-wrap gap-2">
          <PickerField className="grow" label={common.year} value={f.number(date.year)} onPress={openSheet} />
          <PickerField
            className="grow"
            label={common.month}
            value={hasMonth ? f.month(date.era, date.month) : f.number(date.month)}
            onPress={openSheet}
          />
          <PickerField className="grow" label={common.day} value={f.number(date.day)} onPress={openSheet} />
        </View>
        <TypedDateField era={date.era} value={text} onChangeText={type} onBlur={finishTyping} />
      </Card>
      {outcome === undefined ? (
        <Text tone="soft" className="py-6 text-center">
          {t.keepTyping}
        </Text>
      ) : typeof outcome === 'number' ? (
        <ConverterResult day={outcome} era={otherEra(date.era)} />
      ) : (
        <Notice error message={f.problem(outcome)} />
      )}
      <DateSheet
        visible={picking}
        mode="day"
        pastEnds
        value={{ ...date, month: hasMonth ? date.month : 1, day: date.day || 1 }}
        onDone={pick}
        onClose={() => setPicking(false)}
      />
    </>
  );
}

export function ConverterScreen() {
  const { screens } = useStrings(commonStrings);
  return (
    <Screen kind="tool" title={screens.converter}>
      <Converter />
    </Screen>
  );
}
