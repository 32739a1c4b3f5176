import { router } from 'expo-router';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { YearStepper } from '@/components/ui/date-sheet/DateControls';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import type { DayNumber } from '@/core/dates/types';
import { ownOffice } from '@/core/day/office';
import { entryKey, withEntries } from '@/core/office/calendar/edit';
import { writeOfficeFile } from '@/core/office/calendar/file';
import { OFFICE_LIMITS } from '@/core/office/calendar/schema';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { officeStrings } from '@/lib/office/calendar/strings';
import { useEntryEditor } from '@/lib/office/calendar/use-entry-editor';
import { useOffice } from '@/lib/office/calendar/use-office';
import { useAction } from '@/lib/query/use-action';
import { useServices } from '@/lib/runtime/runtime';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { useStartDay } from '@/lib/time/use-time';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { OfficeRules } from './OfficeRules';
import { OpenFileRow } from './OpenFileRow';
import { YearSummary } from './YearSummary';

export function OfficeScreen() {
  const t = useStrings(officeStrings);
  const { screens } = useStrings(commonStrings);
  const { calendar } = useAlmanac();
  const { sharing } = useServices();
  const { office, update } = useOffice();
  const today = useStartDay();
  // A year is mostly entered in order, so the next entry starts where the last one did.
  const [day = today, setDay] = useKeptState<DayNumber>('office.day');
  const { year } = calendar.toBs(day);
  const editor = useEntryEditor(day, setDay);
  const entries = withEntries(office.entries, []).filter(
    ({ from, to }) => from < `${year + 1}` && to > `${year}`,
  );
  const saving = useAction(
    () =>
      sharing.saveFile({
        name: 'office-calendar.json',
        mimeType: 'application/json',
        content: writeOfficeFile(office),
      }),
    t.notSaved,
  );

  return (
    <Screen title={screens.office} kind="tool">
      <Field
        label={t.name}
        hint={t.purpose}
        value={office.name}
        maxLength={OFFICE_LIMITS.nameLength}
        onChangeText={(name) => void update({ name })}
      />
      <RowsCard>
        <OpenFileRow />
      </RowsCard>
      <OfficeRules />
      <Section title={t.ownDays}>
        <YearStepper year={year} onChange={(chosen) => setDay(calendar.year(chosen).firstDay)} />
        {entries.length === 0 ? (
          <Text tone="soft">{t.noDays}</Text>
        ) : (
          <RowsCard inset="box">
            {entries.map((entry) => (
              <EntryRow key={entryKey(entry)} entry={entry} onPress={() => editor.open(entry)} />
            ))}
          </RowsCard>
        )}
        <Button variant="primary" icon="add-outline" label={t.add} onPress={() => editor.open()} />
      </Section>
      <YearSummary year={year} />
      <Section title={t.handOut}>
        <RowsCard inset="icon">
          <Row
            icon="print-outline"
            title={t.printYear}
            detail={t.printYearHint}
            onPress={() => router.navigate(`/print?layout=year&year=${year}`)}
          />
          {ownOffice(office) && (
            <Row icon="share-outline" title={t.share} detail={t.shareHint} onPress={() => saving.start()} />
          )}
        </RowsCard>
      </Section>
      <EntrySheet editor={editor} />
    </Screen>
  );
}
