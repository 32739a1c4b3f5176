import { useState } from 'react';
import { AwaitingTown } from '@/components/muhurat/AwaitingTown';
import { ReasonsSheet } from '@/components/muhurat/ReasonsSheet';
import { RemindButton } from '@/components/muhurat/RemindButton';
import { Icon } from '@/components/ui/Icon';
import { LeadingBox } from '@/components/ui/LeadingBox';
import { Row } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { CEREMONY_NAMES } from '@/core/almanac/muhurat/names';
import type { Muhurat } from '@/core/almanac/muhurat/types';
import { useStrings } from '@/lib/i18n/use-i18n';
import { muhuratStrings } from '@/lib/muhurat/strings';
import { useAtVenue, useVenue } from '@/lib/muhurat/venue';

/** A ceremony's good times on a day, in the town where it is held. A possible day keeps its label. */
export function MuhuratRow({ muhurat: listed }: { muhurat: Muhurat }) {
  const t = useStrings(muhuratStrings);
  const { f, name, needsNaming, isOnUsersClock } = useVenue();
  const { atVenue, retry } = useAtVenue();
  const [open, setOpen] = useState(false);
  if (!atVenue) return <AwaitingTown retry={retry} blocks={['m-3 h-10']} />;

  const muhurat = atVenue(listed);
  const possible = muhurat.standing === 'possible';
  const times = muhurat.windows.map((window) => f.timeRange(window, muhurat.day));
  const place = isOnUsersClock ? `(${name})` : `(${name}, ${f.zoneLabel})`;
  const details = times.length === 0 ? [t.noWindow(name)] : needsNaming ? [...times, place] : times;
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
          {details.map((detail) => (
            <Text key={detail} variant="caption" tone="soft">
              {detail}
            </Text>
          ))}
        </View>
      </Row>
      <RemindButton muhurat={muhurat} />
      <ReasonsSheet muhurat={muhurat} visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}
