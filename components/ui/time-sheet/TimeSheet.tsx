import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { OptionGrid, sequence } from '@/components/ui/date-sheet/Grids';
import { PickerField } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { twoDigits } from '@/core/text/digits';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { formStrings } from '@/lib/reminders/form-strings';

interface TimeSheetProps {
  visible: boolean;
  title: string;
  /** "HH:MM". */
  value: string;
  onDone(time: string): void;
  onClose(): void;
}

export function TimeSheet({ visible, title, value, onDone, onClose }: TimeSheetProps) {
  const t = useStrings(formStrings);
  const { done } = useStrings(commonStrings);
  const f = useFormat();
  const [changed, setChanged] = useState<string>();
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setChanged(undefined);
  }

  const time = changed ?? value;
  const [hour, minute] = time.split(':');
  const options = (values: string[]) => values.map((digits) => ({ value: digits, label: f.digits(digits) }));
  // A muhurat can begin at any minute, which then joins the round ones.
  const minutes = [
    ...new Set([...sequence(0, 11).map((step) => twoDigits(step * 5)), value.slice(3)]),
  ].sort();

  function commit() {
    onDone(time);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={done} onPress={commit} />}
    >
      <Text variant="result" tone="brand" aria-live="polite" className="text-center">
        {f.digits(time)}
      </Text>
      <Labelled label={t.hour}>
        <OptionGrid
          label={t.hour}
          columns={6}
          options={options(sequence(0, 23).map(twoDigits))}
          value={hour}
          onChange={(next) => setChanged(`${next}:${minute}`)}
        />
      </Labelled>
      <Labelled label={t.minute}>
        <OptionGrid
          label={t.minute}
          columns={6}
          options={options(minutes)}
          value={minute}
          onChange={(next) => setChanged(`${hour}:${next}`)}
        />
      </Labelled>
    </Sheet>
  );
}

interface TimeFieldProps {
  label: string;
  /** "HH:MM". */
  value: string;
  className?: string;
  onChange(time: string): void;
}

export function TimeField({ label, value, className, onChange }: TimeFieldProps) {
  const f = useFormat();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        value={f.digits(value)}
        icon="time-outline"
        className={className}
        onPress={() => setOpen(true)}
      />
      <TimeSheet
        visible={open}
        title={label}
        value={value}
        onDone={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
