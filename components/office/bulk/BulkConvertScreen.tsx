import { useMemo } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/ui/States';
import { sheetOf, type ListSource } from '@/lib/office/bulk/list';
import { bulkStrings } from '@/lib/office/bulk/strings';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { BulkQuestions, type Answers } from './BulkQuestions';
import { ListInput } from './ListInput';
import { Question } from './Question';

export function BulkConvertScreen() {
  const { screens } = useStrings(commonStrings);
  // As written, since the numeral setting must not touch "UTF-8".
  const { refusals, whichSheet } = bulkStrings[useFormat().language];
  const [source, setSource] = useKeptState<ListSource>('bulk.source', { text: '' });
  const [answers, setAnswers] = useKeptState<Answers>('bulk.answers', {});
  const sheet = useMemo(() => sheetOf(source), [source]);
  const { workbook } = source;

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
      {workbook && workbook.sheets.length > 1 && (
        <Question
          label={whichSheet}
          options={workbook.sheets.map(({ name }, value) => ({ value, label: name }))}
          value={workbook.chosen}
          onChange={(chosen) => replaceList({ ...source, workbook: { ...workbook, chosen } })}
        />
      )}
      {sheet.kind === 'sheet' ? (
        <BulkQuestions sheet={sheet} workbook={workbook} answers={answers} onAnswer={setAnswers} />
      ) : (
        (sheet.kind !== 'empty' || !!source.name) && <Notice error message={refusals[sheet.kind]} />
      )}
    </Screen>
  );
}
