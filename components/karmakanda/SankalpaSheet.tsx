import { SankalpaPeople } from '@/components/family/picker/SankalpaPeople';
import { TimeField } from '@/components/ui/time-sheet/TimeSheet';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { isoTime } from '@/core/dates/iso';
import { wallClock, type WallClock } from '@/core/dates/zone';
import { minuteOf } from '@/core/reminders/reminder';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { usePreferences } from '@/lib/karmakanda/preferences';
import { karmakandaStrings } from '@/lib/karmakanda/strings';
import { usePerformer } from '@/lib/karmakanda/use-sankalpa';
import { useNow, useStartDay, useZone } from '@/lib/time/use-time';

const NAMES = ['gotra', 'name', 'place'] as const;
const LONGEST_NAME = 60;

interface TimeProps {
  /** Missing while the sankalpa is for now. */
  time: WallClock | undefined;
  onTime(time: WallClock | undefined): void;
}

function TimeChoice({ time, onTime }: TimeProps) {
  const t = useStrings(karmakandaStrings);
  const day = useStartDay();
  const { minute } = wallClock(useNow(), useZone());
  return (
    <>
      <Labelled label={t.when}>
        <ChoiceChips
          fill
          label={t.when}
          options={[
            { value: false, label: t.now },
            { value: true, label: t.anotherTime },
          ]}
          value={!!time}
          onChange={(another) => onTime(another ? (time ?? { day, minute }) : undefined)}
        />
      </Labelled>
      {time && (
        <>
          <DateField
            label={t.date}
            value={time.day}
            onChange={(chosen) => onTime({ ...time, day: chosen })}
          />
          <TimeField
            label={t.time}
            value={isoTime(time.minute)}
            onChange={(chosen) => onTime({ ...time, minute: minuteOf(chosen) })}
          />
        </>
      )}
    </>
  );
}

function PerformerFields() {
  const t = useStrings(karmakandaStrings);
  const { update } = usePreferences();
  const performer = usePerformer();
  return (
    <>
      {NAMES.map((name) => (
        <Field
          key={name}
          label={t[name]}
          value={performer[name]}
          maxLength={LONGEST_NAME}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={(text) => update({ [name]: text })}
        />
      ))}
      <Text variant="caption" tone="soft">
        {t.private}
      </Text>
      <Labelled label={t.speaker}>
        <ChoiceChips
          fill
          label={t.speaker}
          options={(['man', 'woman'] as const).map((value) => ({ value, label: t.speakers[value] }))}
          value={performer.speaker}
          onChange={(speaker) => update({ speaker })}
        />
      </Labelled>
      <Labelled label={t.land}>
        <ChoiceChips
          fill
          label={t.land}
          options={(['nepal', 'abroad'] as const).map((value) => ({ value, label: t.lands[value] }))}
          value={performer.land}
          onChange={(land) => update({ land })}
        />
      </Labelled>
    </>
  );
}

/** Each change takes effect as it is made, so closing the sheet loses nothing. */
export function SankalpaSheet({ time, onTime, ...sheet }: TimeProps & { visible: boolean; onClose(): void }) {
  const t = useStrings(karmakandaStrings);
  const common = useStrings(commonStrings);
  return (
    <Sheet
      title={t.editSankalpa}
      footer={<Button variant="primary" label={common.done} onPress={sheet.onClose} />}
      {...sheet}
    >
      <TimeChoice time={time} onTime={onTime} />
      <SankalpaPeople />
      <PerformerFields />
    </Sheet>
  );
}
