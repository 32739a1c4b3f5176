import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack, Screen } from '@/components/shell/Screen';
import { EmptyState } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import type { PalmReading } from '@/lib/palm/reading';
import { palmStrings } from '@/lib/palm/strings';
import { useHistory, useSavedAt, useSavedPhoto } from '@/lib/palm/use-history';
import { DeleteReading } from './DeleteReading';
import { ReadingView } from './ReadingView';
import { HistoryFailed } from './SavedReadings';

const openReader = () => router.dismissTo('/palm');

function SavedReading({ reading, onDelete }: { reading: PalmReading; onDelete(): void }) {
  const [asking, setAsking] = useState(false);
  const uri = useSavedPhoto(reading);
  const savedAt = useSavedAt(reading);
  return (
    <ReadingView photo={{ uri, ...reading.photoSize }} analysis={reading} savedAt={savedAt}>
      <DeleteReading asking={asking} onAsk={setAsking} onDelete={onDelete} />
    </ReadingView>
  );
}

export function SavedReadingScreen() {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { status, readings, reload, remove } = useHistory();
  const reading = readings.find((saved) => saved.id === id);

  async function deleteAndLeave() {
    if (await remove([id])) openReader();
  }

  return (
    <Screen kind="tool" title={t.savedReading} width="cards" scroll={!reading} onBack={() => goBack('/palm')}>
      {reading && <SavedReading reading={reading} onDelete={deleteAndLeave} />}
      {!reading && status === 'failed' && <HistoryFailed onRetry={reload} />}
      {!reading && status === 'ready' && (
        <EmptyState
          icon="hand-left-outline"
          message={t.missing}
          action={{ label: common.screens.palm, onPress: openReader }}
        />
      )}
    </Screen>
  );
}
