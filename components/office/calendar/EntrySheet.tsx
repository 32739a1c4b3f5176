import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { latest, type DayNumber } from '@/core/dates/types';
import { OFFICE_KIND_NAMES, OFFICE_KINDS } from '@/core/day/office';
import { OFFICE_LIMITS } from '@/core/office/calendar/schema';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { officeStrings } from '@/lib/office/calendar/strings';
import type { EntryEditor } from '@/lib/office/calendar/use-entry-editor';

export function EntrySheet({ editor }: { editor: EntryEditor }) {
  const t = useStrings(officeStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { draft, problem, change } = editor;
  // A single day moves whole. A longer run keeps its end, unless the start passes it.
  const startOn = (from: DayNumber) =>
    change({ from, to: draft.to === draft.from ? from : latest(from, draft.to) });
  return (
    <Sheet
      visible={editor.isOpen}
      title={draft.original ? t.edit : t.add}
      onClose={editor.close}
      footer={<Button variant="primary" label={common.save} onPress={editor.save} />}
    >
      <ChoiceChips
        label={t.kind}
        options={OFFICE_KINDS.map((value) => ({ value, label: f.name(OFFICE_KIND_NAMES[value]) }))}
        value={draft.kind}
        onChange={(kind) => change({ kind })}
      />
      <Text variant="caption" tone="soft">
        {t.kindHints[draft.kind]}
      </Text>
      <Field
        label={t.entryName}
        value={draft.name}
        placeholder={editor.suggestedName}
        maxLength={OFFICE_LIMITS.nameLength}
        error={problem === 'unnamed' ? t.errors.unnamed : undefined}
        onChangeText={(name) => change({ name })}
      />
      <DateField label={t.from} value={draft.from} onChange={startOn} />
      <DateField label={t.to} value={draft.to} onChange={(to) => change({ to })} />
      {problem && problem !== 'unnamed' && <Notice error message={t.errors[problem]} />}
      {draft.original && (
        <Button variant="quiet-danger" icon="trash-outline" label={common.delete} onPress={editor.remove} />
      )}
    </Sheet>
  );
}
