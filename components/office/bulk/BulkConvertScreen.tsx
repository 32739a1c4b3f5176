import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/ui/States';
import { openSheet } from '@/core/office/bulk/sheet';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { BulkQuestions, type Answers } from './BulkQuestions';
import { ListInput, type ListSource } from './ListInput';

export function BulkConvertScreen() {
  const { screens } = useStrings(commonStrings);
  // As written, since the numeral setting must not touch "UTF-8".
  const { refusals } = bulkStrings[useFormat().language];
  const [source, setSource] = useKeptState<ListSource>('bulk.source', { text: '' });
  const [answers, setAnswers] = useKeptState<Answers>('bulk.answers', {});
  const sheet = useMemo(() => source.refusal ?? openSheet(source.text), [source]);

  /** Answers about one list are never taken for the next. */
  function replaceList(next: ListSource) {
    setSource(next);
    setAnswers({});
  }

  return (
    <Screen title={screens.bulkConvert} kind="tool">
      <ListInput
        source={source}
        lines={sheet.kind === 'sheet' ? sheet.lastLine : undefined}
        onType={(text) => (text ? setSource : replaceList)({ text })}
        onReplace={replaceList}
      />
      {sheet.kind === 'sheet' ? (
        <BulkQuestions sheet={sheet} answers={answers} onAnswer={setAnswers} />
      ) : (
        (sheet.kind !== 'empty' || !!source.name) && <Notice error message={refusals[sheet.kind]} />
      )}
    </Screen>
  );
}
