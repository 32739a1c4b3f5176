import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import type { BulkResult, BulkRow } from '@/core/office/bulk/convert';
import { CSV_MIME_TYPE } from '@/core/files/csv/write';
import type { Era } from '@/core/dates/types';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { useServices } from '@/lib/runtime/runtime';
import { useCopyText } from '@/lib/sharing/use-sharing';
import { classes } from '@/lib/theme/classes';

const ROW = 'min-h-11 flex-row flex-wrap content-center items-center gap-x-2 px-3 py-1.5';
const LINE = 'min-w-[2.5rem]';
const CELL = 'min-w-[6rem] flex-1';

export function BulkResults({ result, era }: { result: BulkResult; era: Era }) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const { sharing } = useServices();
  const copy = useCopyText();
  const [wantsFlagged, setWantsFlagged] = useState(false);

  const { converted, failed, doubtful, emptyRows, guarded } = result;
  const flagged = failed + doubtful;
  const target = era === 'BS' ? 'AD' : 'BS';
  const onlyFlagged = wantsFlagged && flagged > 0;
  const rows = onlyFlagged ? result.firstFlagged : result.firstRows;
  const file = { name: `dates-${era}-to-${target}.csv`, mimeType: CSV_MIME_TYPE, content: result.csv };
  const saving = useAction(() => sharing.saveFile(file), t.notSaved);

  return (
    <Section title={t.result}>
      <View role="status" className="flex-row flex-wrap gap-2">
        <Pill icon="checkmark-outline" label={t.converted(f.number(converted))} />
        {failed > 0 && <Pill tone="red" icon="alert-circle-outline" label={t.failed(f.number(failed))} />}
        {doubtful > 0 && (
          <Pill tone="saffron" icon="information-circle-outline" label={t.doubtful(f.number(doubtful))} />
        )}
        {emptyRows > 0 && <Pill tone="soft" label={t.emptyRows(f.number(emptyRows))} />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="primary"
          icon="copy-outline"
          label={t.copy}
          onPress={() => copy(result.clipboard)}
        />
        <Button
          className="grow"
          icon="download-outline"
          label={t.save}
          busy={saving.isPending}
          onPress={saving.start}
        />
      </View>
      <Text variant="caption" tone="soft">
        {t.takeHint}
      </Text>
      {guarded && <Notice message={t.guarded(f.number(guarded.cells), f.number(guarded.firstLine))} />}
      {flagged > 0 && converted > doubtful && (
        <Chip
          className="self-start"
          icon="funnel-outline"
          label={t.onlyFlagged}
          selected={onlyFlagged}
          onPress={() => setWantsFlagged(!onlyFlagged)}
        />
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
        {rows.map((row, index) => (
          <ResultRow key={index} {...row} striped={index % 2 === 1} />
        ))}
      </Card>
      {rows.length < (onlyFlagged ? flagged : converted + failed) && (
        <Text variant="caption" tone="soft">
          {t.firstOnly(f.number(rows.length))}
        </Text>
      )}
    </Section>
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
