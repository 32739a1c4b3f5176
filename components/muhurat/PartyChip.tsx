import { useState } from 'react';
import { WhoField } from '@/components/family/picker/WhoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PickerChip, Segments } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/date-sheet/DateControls';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CHILDREN } from '@/core/almanac/muhurat/pasni';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { rankingStrings } from '@/lib/muhurat/ranking-strings';
import { muhuratStrings } from '@/lib/muhurat/strings';
import type { Party } from '@/lib/muhurat/use-party';

/** Says whom the ceremony is for. Its fields unfold on the next line, since each opens a sheet of its own. */
export function PartyChip({ party, onChosen }: { party: Party; onChosen(): void }) {
  const t = useStrings(muhuratStrings);
  const ranking = useStrings(rankingStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const { slots, people, baby } = party;
  const chosen =
    people.map(({ name }) => name).join(', ') || (baby?.birth !== undefined && t.born(f.bs(baby.birth)));

  function finish() {
    setOpen(false);
    onChosen();
  }

  function clear() {
    setOpen(false);
    party.clear();
  }

  return (
    <>
      <PickerChip
        label={ranking.forWhom}
        value={chosen || ranking.invitations[slots[0]!.role]}
        icon={slots.length > 1 ? 'people-outline' : 'person-outline'}
        selected={!!chosen}
        aria-expanded={open}
        className="grow basis-[9rem] md:grow-0 md:basis-64"
        onPress={open ? finish : () => setOpen(true)}
      />
      {open && (
        <Card className="w-full gap-2.5 p-3">
          {slots.map(({ role, who, choose }) => (
            <WhoField key={role} label={ranking.roles[role]} value={who} onChange={choose} />
          ))}
          {baby?.asksBirth && <DateField label={t.birthDate} value={baby.birth} onChange={baby.setBirth} />}
          {baby?.asksChild && (
            <Segments
              label={t.child}
              options={CHILDREN.map((value) => ({ value, label: t.children[value] }))}
              value={baby.child}
              onChange={baby.setChild}
            />
          )}
          <Text variant="caption" tone="soft">
            {baby?.birth !== undefined && !baby.child ? t.boyOrGirl : ranking.enough}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {!!chosen && <Button label={common.clear} className="grow" onPress={clear} />}
            <Button
              variant="primary"
              label={t.showDates}
              disabled={baby?.birth !== undefined && !baby.child}
              className="grow"
              onPress={finish}
            />
          </View>
        </Card>
      )}
    </>
  );
}
