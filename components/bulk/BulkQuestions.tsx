import { useState } from 'react';
import { View } from 'react-native';
import { ChoiceChips, type ChoiceProps } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Sheet } from '@/core/bulk/sheet';
import type { DateOrder } from '@/core/dates/parse';
import type { Era } from '@/core/dates/types';
import { bulkStrings } from '@/lib/bulk/strings';
import { useConversion } from '@/lib/bulk/use-conversion';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { BulkResults } from './BulkResults';

const ERAS: readonly Era[] = ['BS', 'AD'];
const ORDERS: readonly DateOrder[] = ['day-first', 'month-first'];

function Question<T>(props: ChoiceProps<T> & { fill?: boolean }) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{props.label}</Text>
      <ChoiceChips {...props} />
    </View>
  );
}

/** Asks for the column and the era. Nothing is converted until the user has stated the era. */
export function BulkQuestions({ sheet }: { sheet: Sheet }) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const [picked, setPicked] = useState<number>();
  const [era, setEra] = useState<Era>();
  const column = sheet.columns.find(({ index }) => index === picked)?.index ?? sheet.likeliest;
  const columns = sheet.columns.map(({ index, heading, example }) => ({
    value: index,
    label: `${f.number(index + 1)} · ${heading || example}`,
  }));

  return (
    <>
      {columns.length > 1 && (
        <Question label={t.column} options={columns} value={column} onChange={setPicked} />
      )}
      <Question
        fill
        label={t.era}
        options={ERAS.map((value) => ({ value, label: t.ways[value] }))}
        value={era}
        onChange={setEra}
      />
      {era && <Conversion key={column} sheet={sheet} column={column} era={era} />}
    </>
  );
}

function Conversion({ sheet, column, era }: { sheet: Sheet; column: number; era: Era }) {
  const t = useStrings(bulkStrings);
  const [order, setOrder] = useState<DateOrder>();
  const step = useConversion(sheet, { column, era, order });
  const ambiguous = step?.done ? step.value.ambiguous : undefined;

  return (
    <>
      {!!(order ?? ambiguous) && (
        <Question
          fill
          label={t.order}
          options={ORDERS.map((value) => ({ value, label: t.orders[value] }))}
          value={order}
          onChange={setOrder}
        />
      )}
      {!!ambiguous && <Notice message={t.orderHint(ambiguous)} />}
      {step && (step.done ? <BulkResults result={step.value} era={era} /> : <Progress share={step.value} />)}
    </>
  );
}

function Progress({ share }: { share: number }) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t.converting}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mt-3 gap-2"
    >
      <Text tone="soft">{`${t.converting} · ${f.number(percent)}%`}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-hairline">
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
