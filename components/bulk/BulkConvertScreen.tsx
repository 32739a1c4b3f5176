import { useMemo, useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/ui/States';
import { openSheet } from '@/core/bulk/sheet';
import { bulkStrings } from '@/lib/bulk/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { BulkQuestions } from './BulkQuestions';
import { ListInput, type ListSource } from './ListInput';

export function BulkConvertScreen() {
  const { screens } = useStrings(commonStrings);
  // As written, since the numeral setting must not touch "UTF-8".
  const { refusals } = bulkStrings[useFormat().language];
  const [source, setSource] = useState<ListSource>({ text: '', serial: 0 });
  const sheet = useMemo(() => source.refusal ?? openSheet(source.text), [source]);

  return (
    <Screen title={screens.bulkConvert} kind="tool">
      <ListInput
        source={source}
        lines={sheet.kind === 'sheet' ? sheet.lastLine : undefined}
        onChange={setSource}
      />
      {sheet.kind === 'sheet' ? (
        <BulkQuestions key={source.serial} sheet={sheet} />
      ) : (
        (sheet.kind !== 'empty' || !!source.name) && <Notice error message={refusals[sheet.kind]} />
      )}
    </Screen>
  );
}
