import { memo, useState } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import type { Era } from '@/core/dates/types';
import type { BulkRow } from '@/core/office/bulk/convert';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { classes } from '@/lib/theme/classes';

const PAGE_ROWS = 50;

const ROW = 'min-h-11 flex-row flex-wrap content-center items-center gap-x-2 px-3 py-1.5';
const LINE = 'min-w-[2.5rem]';
const CELL = 'min-w-[6rem] flex-1';

export function ResultTable({ rows, era }: { rows: readonly BulkRow[]; era: Era }) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const [first, setFirst] = useState(0);
  const last = Math.min(first + PAGE_ROWS, rows.length);
  const target = era === 'BS' ? 'AD' : 'BS';
  return (
    <>
      {rows.length > PAGE_ROWS && (
        <View className="flex-row items-center">
          <Text tone="soft" className="flex-1">
            {t.page(f.number(first + 1), f.number(last), f.number(rows.length))}
          </Text>
          <IconButton
            label={t.earlierRows}
            icon="chevron-back-outline"
            disabled={first === 0}
            onPress={() => setFirst(first - PAGE_ROWS)}
          />
          <IconButton
            label={t.laterRows}
            icon="chevron-forward-outline"
            disabled={last === rows.length}
            onPress={() => setFirst(last)}
          />
        </View>
      )}
      <Card role="table" aria-label={t.result} className="overflow-hidden p-0">
        <View role="row" className={classes(ROW, 'bg-well')}>
          {[t.line, t.dateIn(f.era(era)), t.dateIn(f.era(target))].map((heading, index) => (
            <Text
              key={index}
              role="columnheader"
              variant="caption"
              tone="soft"
              className={index ? CELL : LINE}
            >
              {heading}
            </Text>
          ))}
        </View>
        {rows.slice(first, last).map((row, index) => (
          <ResultRow key={index} {...row} striped={index % 2 === 1} />
        ))}
      </Card>
    </>
  );
}

const ResultRow = memo(function ResultRow({
  line,
  input,
  date,
  weekday,
  note,
  flagged,
  otherCells,
  striped,
}: BulkRow & { striped: boolean }) {
  const f = useFormat();
  const plain = striped ? 'bg-well' : 'bg-card';
  const wash = date ? 'bg-saffron-wash' : 'bg-red-wash';
  return (
    <View role="row" className={classes(ROW, flagged ? wash : plain)}>
      <Text role="cell" variant="caption" tone="soft" className={LINE}>
        {f.number(line)}
      </Text>
      <View role="cell" className={CELL}>
        <Text numberOfLines={4}>{input || '—'}</Text>
        {!!otherCells && (
          <Text variant="caption" tone="soft" numberOfLines={2}>
            {otherCells}
          </Text>
        )}
      </View>
      <View role="cell" className={CELL}>
        {!!date && <Text variant="label">{f.digits(date)}</Text>}
        <Text variant="caption" tone={date ? 'soft' : 'red'}>
          {[weekday, note].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
});
