import { Notice } from '@/components/ui/States';
import { Progress } from '@/components/ui/Progress';
import { Text } from '@/components/ui/Text';
import { likeliestColumn } from '@/core/office/bulk/columns';
import type { BulkChoices } from '@/core/office/bulk/reading';
import type { Sheet } from '@/core/office/bulk/sheet';
import type { DateOrder } from '@/core/dates/parse';
import type { Era } from '@/core/dates/types';
import type { ListSource } from '@/lib/office/bulk/list';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { useConversion } from '@/lib/office/bulk/use-conversion';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { BulkResults } from './BulkResults';
import { Question } from './Question';

const ERAS: readonly Era[] = ['BS', 'AD'];
const ORDERS: readonly DateOrder[] = ['day-first', 'month-first'];

export interface Answers extends Partial<BulkChoices> {
  /** The user has said that the dates are in the chosen era, though they look like the other's. */
  insisted?: boolean;
}

interface BulkQuestionsProps {
  sheet: Sheet;
  workbook: ListSource['workbook'];
  answers: Answers;
  onAnswer(answers: Answers): void;
}

/** Nothing is converted until the user has stated the era, and the column is beyond doubt. */
export function BulkQuestions({ sheet, workbook, answers, onAnswer }: BulkQuestionsProps) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const { era, order, insisted } = answers;
  const column =
    sheet.columns.find(({ index }) => index === answers.column) ?? likeliestColumn(sheet.columns, era);
  const otherEra = !insisted && column?.era !== era ? column?.era : undefined;
  const columns = sheet.columns.map(({ index, heading, example }) => ({
    value: index,
    label: `${f.number(index + 1)} · ${heading || example}`,
  }));

  return (
    <>
      <Question
        fill
        label={t.era}
        options={ERAS.map((value) => ({ value, label: t.ways[value] }))}
        value={era}
        onChange={(value) => onAnswer({ column: answers.column, era: value })}
      />
      {columns.length > 1 && (
        <Question
          label={t.column}
          options={columns}
          value={column?.index}
          onChange={(index) => onAnswer({ era, column: index })}
        />
      )}
      {era && !column && <Notice message={sheet.dates > 0 ? t.columnHint : t.noDates} />}
      {era && otherEra && (
        <Notice
          message={t.otherEra(f.era(otherEra), t.ways[otherEra])}
          action={{ label: t.insist(f.era(era)), onPress: () => onAnswer({ ...answers, insisted: true }) }}
        />
      )}
      {era && column && !otherEra && (
        <Conversion
          key={`${column.index} ${era}`}
          sheet={sheet}
          workbook={workbook}
          choices={{ column: column.index, era, order }}
          onOrder={(value) => onAnswer({ ...answers, order: value })}
        />
      )}
    </>
  );
}

interface ConversionProps {
  sheet: Sheet;
  workbook: ListSource['workbook'];
  choices: BulkChoices;
  onOrder(order: DateOrder): void;
}

function Conversion({ sheet, workbook, choices, onOrder }: ConversionProps) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const { order } = choices;
  const step = useConversion(sheet, choices);
  const ambiguous = step?.done ? step.value.ambiguous : undefined;

  return (
    <>
      {sheet.headerLine > 0 && (
        <Text variant="caption" tone="soft">
          {t.headerAt(f.number(sheet.headerLine))}
        </Text>
      )}
      {!!(order ?? ambiguous) && (
        <Question
          fill
          label={t.order}
          options={ORDERS.map((value) => ({ value, label: t.orders[value] }))}
          value={order}
          onChange={onOrder}
        />
      )}
      {!!ambiguous && <Notice message={t.orderHint(ambiguous)} />}
      {step &&
        (step.done ? (
          <BulkResults list={{ sheet, workbook, choices, result: step.value }} />
        ) : (
          <Progress label={t.converting} share={step.value} />
        ))}
    </>
  );
}
