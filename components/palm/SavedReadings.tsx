import { router } from 'expo-router';
import { useState } from 'react';
import { Image } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { Row } from '@/components/ui/Rows';
import { Notice } from '@/components/ui/States';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import type { PalmReading } from '@/lib/palm/reading';
import { palmStrings } from '@/lib/palm/strings';
import { useHistory, useSavedAt, useSavedPhoto } from '@/lib/palm/use-history';

/** Each row decodes a photo, so a long history is shown a page at a time. */
const PAGE = 10;

function ReadingRow({ reading }: { reading: PalmReading }) {
  const t = useStrings(palmStrings);
  const f = useFormat();
  const uri = useSavedPhoto(reading);
  const { hand, portrait } = reading;
  return (
    <Row
      title={
        portrait
          ? `${t.hands[hand]} · ${f.name({ en: portrait.title, ne: portrait.titleNe })}`
          : t.hands[hand]
      }
      detail={useSavedAt(reading)}
      onPress={() => router.navigate(`/palm/${reading.id}`)}
      leading={
        <View aria-hidden className="h-[44px] w-[44px] overflow-hidden rounded-lg bg-well">
          {!!uri && <Image source={{ uri }} style={{ flex: 1 }} />}
        </View>
      }
    />
  );
}

export function HistoryFailed({ onRetry }: { onRetry(): void }) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  return <Notice error message={t.historyFailed} action={{ label: common.retry, onPress: onRetry }} />;
}

export function SavedReadings() {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { status, readings, unreadable, reload, remove } = useHistory();
  const [shown, setShown] = useState(PAGE);

  if (status === 'failed') return <HistoryFailed onRetry={reload} />;
  return (
    <>
      {readings.length > 0 && (
        <Section title={t.history}>
          <RowsCard inset="box">
            {readings.slice(0, shown).map((reading) => (
              <ReadingRow key={reading.id} reading={reading} />
            ))}
          </RowsCard>
          {readings.length > shown && (
            <Button variant="quiet" label={t.showMore} onPress={() => setShown(shown + PAGE)} />
          )}
        </Section>
      )}
      {unreadable.length > 0 && (
        <Notice
          message={f.digits(t.damaged(unreadable.length))}
          action={{ label: common.delete, onPress: () => remove(unreadable) }}
        />
      )}
    </>
  );
}
