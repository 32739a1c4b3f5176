import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/States';
import type { Hand, PalmAnalysis } from '@/core/api/palm';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import type { PalmEvent } from '@/lib/palm/machine';
import { palmStrings } from '@/lib/palm/strings';
import type { Photo } from '@/lib/services/photos';
import { DeleteReading } from './DeleteReading';
import { ReadingView } from './ReadingView';

interface ResultScreenProps {
  photo: Photo;
  analysis: PalmAnalysis;
  chosen: Hand;
  status: 'shown' | 'saving' | 'notSaved';
  send(event: PalmEvent): void;
}

/** A reading that is not saved yet. Going back would lose it, so Back asks as Delete does. */
export function ResultScreen({ photo, analysis, chosen, status, send }: ResultScreenProps) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  usePreventRemove(status !== 'saving', () => setAsking(true));
  return (
    <Screen kind="tool" title={common.screens.palm} scroll={false} onBack={() => setAsking(true)}>
      <ReadingView
        photo={photo}
        analysis={analysis}
        lead={analysis.hand !== chosen && <Notice message={t.otherHand[analysis.hand]} />}
      >
        {status === 'notSaved' && <Notice error message={t.notSaved} />}
        <Button
          variant="primary"
          icon="bookmark-outline"
          label={common.save}
          busy={status === 'saving'}
          onPress={() => send({ type: 'save' })}
        />
        <DeleteReading asking={asking} onAsk={setAsking} onDelete={() => send({ type: 'discard' })} />
      </ReadingView>
    </Screen>
  );
}
