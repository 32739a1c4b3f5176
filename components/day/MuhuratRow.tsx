import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { RiteLink } from '@/components/karmakanda/RiteLink';
import { RemindButton } from '@/components/muhurat/RemindButton';
import { RowsCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CEREMONY_NAMES, windowReason } from '@/core/almanac/muhurat/names';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { dayStrings } from '@/lib/day/strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { calculatedNote, relaxedNote, reminderLink, reminderTitle } from '@/lib/muhurat/wording';

/** Each window with its reason and a way to a reminder for it, then what the times rest on. */
function Reasons({ muhurat, onLeave }: { muhurat: Muhurat; onLeave(): void }) {
  const { tapAWindow } = useStrings(dayStrings);
  const { possibleDayNote } = useStrings(muhuratStrings);
  const f = useFormat();
  const caution = [muhurat.standing === 'possible' && possibleDayNote, relaxedNote(muhurat, f)]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <RowsCard>
        {muhurat.windows.map((window) => (
          <Row
            key={window.start}
            title={f.timeRange(window, muhurat.day)}
            detail={windowReason(muhurat.rite, window, f.language)}
            trailing={<Icon name="notifications-outline" tone="brand" />}
            onPress={() => {
              onLeave();
              router.navigate(reminderLink(muhurat, window.start, f));
            }}
          />
        ))}
      </RowsCard>
      {!!caution && <Text tone="saffron">{caution}</Text>}
      <Text variant="caption" tone="soft">{`${tapAWindow} ${calculatedNote(f)}`}</Text>
      <RiteLink ceremony={muhurat.rite} onOpen={onLeave} />
    </>
  );
}

/** A ceremony's good times on a day, with its own bell. A possible day keeps its label. */
export function MuhuratRow({ muhurat }: { muhurat: Muhurat }) {
  const t = useStrings(muhuratStrings);
  const f = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const possible = muhurat.standing === 'possible';
  return (
    <View className="flex-row items-center pr-1">
      <Row
        className="flex-1 pr-0"
        leading={
          <LeadingBox round ground="soft">
            <Icon name={possible ? 'ellipse-outline' : 'ellipse'} tone="green" size={11} />
          </LeadingBox>
        }
        title={t.reminderTitle(f.name(CEREMONY_NAMES[muhurat.rite]))}
        trailing={false}
        onPress={() => setOpen(true)}
      >
        <View className="flex-row flex-wrap gap-x-3">
          {possible && (
            <Text variant="caption" tone="saffron" className="font-semibold">
              {t.possibleDay}
            </Text>
          )}
          {muhurat.windows.map((window) => (
            <Text key={window.start} variant="caption" tone="soft">
              {f.timeRange(window, muhurat.day)}
            </Text>
          ))}
        </View>
      </Row>
      <RemindButton muhurat={muhurat} />
      <Sheet visible={open} title={reminderTitle(muhurat, f)} onClose={close}>
        <Reasons muhurat={muhurat} onLeave={close} />
      </Sheet>
    </View>
  );
}
