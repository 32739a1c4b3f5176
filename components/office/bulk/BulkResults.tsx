import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Choices';
import { Progress } from '@/components/ui/Progress';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Pill } from '@/components/ui/Tiles';
import { View } from '@/components/ui/View';
import { asCsv, asWorkbook, type ConvertedList } from '@/lib/office/bulk/files';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { useProgress } from '@/lib/office/bulk/use-progress';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useAction } from '@/lib/query/use-action';
import { useServices } from '@/lib/runtime/runtime';
import { useCopyText } from '@/lib/sharing/use-sharing';
import { ResultTable } from './ResultTable';

export function BulkResults({ list }: { list: ConvertedList }) {
  const t = useStrings(bulkStrings);
  const f = useFormat();
  const { sharing } = useServices();
  const copy = useCopyText();
  const [wantsFlagged, setWantsFlagged] = useState(false);
  const [share, onProgress] = useProgress();
  const saving = useAction(
    async (makeFile: typeof asWorkbook) => sharing.saveFile(await makeFile(list, onProgress)),
    t.notSaved,
  );

  const { result, workbook, choices } = list;
  const { converted, failed, doubtful, emptyRows, guarded } = result;
  const flagged = failed + doubtful;
  const onlyFlagged = flagged > 0 && (wantsFlagged || converted === doubtful);
  const rows = onlyFlagged ? result.flaggedRows : result.firstRows;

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
          className="w-full"
          variant="primary"
          icon="download-outline"
          label={t.saveWorkbook}
          busy={saving.pendingInput === asWorkbook}
          onPress={() => saving.start(asWorkbook)}
        />
        <Button className="grow" icon="copy-outline" label={t.copy} onPress={() => copy(result.clipboard)} />
        <Button
          className="grow"
          icon="document-text-outline"
          label={t.save}
          busy={saving.pendingInput === asCsv}
          onPress={() => saving.start(asCsv)}
        />
      </View>
      {saving.pendingInput === asWorkbook && <Progress label={t.saving} share={share} />}
      <Text variant="caption" tone="soft">
        {workbook ? `${t.takeHint} ${t.noFormatting}` : t.takeHint}
      </Text>
      {workbook?.hasFormulas && <Notice message={t.noFormulas} />}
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
      <ResultTable key={rows.length} rows={rows} era={choices.era} />
      {!onlyFlagged && rows.length < converted + failed && (
        <Text variant="caption" tone="soft">
          {t.firstOnly(f.number(rows.length))}
        </Text>
      )}
    </Section>
  );
}
