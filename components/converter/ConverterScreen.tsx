import { useState } from 'react';
import { View } from 'react-native';
import { useOpenDay } from '@/components/day/use-open-day';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { DateSheet } from '@/components/ui/date-sheet/DateSheet';
import { TypedDateField } from '@/components/ui/date-sheet/TypedDateField';
import { PickerField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { isoDate } from '@/core/dates/iso';
import type { DayNumber, Era } from '@/core/dates/types';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { converterStrings } from '@/lib/converter/strings';
import { useConverter } from '@/lib/converter/use-converter';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useCopyText } from '@/lib/sharing/use-sharing';
import { cautionOf } from '@/lib/sources/status-text';

const ERAS = ['BS', 'AD'] as const;

function Result({ day, era }: { day: DayNumber; era: Era }) {
  const t = useStrings(converterStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const copy = useCopyText();
  const openDay = useOpenDay();
  const date = almanac.calendar.toDate(era, day);
  const caution = cautionOf(almanac.status(almanac.calendar.toBs(day).year), f);
  return (
    <Card className="gap-3">
      <View testID="converted" aria-live="polite" className="items-center">
        <Text variant="caption" tone="soft">
          {f.era(era)}
        </Text>
        <Text variant="result" tone="brand" selectable className="text-center">
          {f.date(date)}
        </Text>
        <Text variant="heading">{f.weekday(day)}</Text>
        <Text tone="soft" selectable>
          {f.digits(isoDate(date))}
        </Text>
      </View>
      {caution && <Notice message={caution} />}
      <View className="flex-row flex-wrap gap-2">
        <Button icon="copy-outline" label={common.copy} className="grow" onPress={() => copy(f.date(date))} />
        <Button icon="calendar-outline" label={t.openDay} className="grow" onPress={() => openDay(day)} />
      </View>
    </Card>
  );
}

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
      <ChoiceChips
        fill
        label={t.direction}
        options={ERAS.map((value) => ({ value, label: t.from[value] }))}
        value={date.era}
        onChange={turn}
      />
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
      {outcome === undefined ? (
        <Text tone="soft" className="py-6 text-center">
          {t.keepTyping}
        </Text>
      ) : typeof outcome === 'number' ? (
        <Result day={outcome} era={date.era === 'BS' ? 'AD' : 'BS'} />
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
