import { useState } from 'react';
import { Screen } from '@/components/shell/Screen';
import { useLeaveGuard } from '@/components/shell/use-leave-guard';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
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
  onLeave(choice: 'save' | 'discard', goOn?: () => void): void;
}

/** A reading that is not saved yet. Every way out of it offers to save it. */
export function ResultScreen({ photo, analysis, chosen, status, send, onLeave }: ResultScreenProps) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const [deleting, setDeleting] = useState(false);
  const [leaving, setLeaving] = useState<{ goOn?: () => void }>();
  useLeaveGuard(status !== 'saving', (goOn) => setLeaving({ goOn }));
  const partlyRead = analysis.lines.some(({ name, clarity }) => name !== 'fate' && clarity !== 'clear');

  function leave(choice: 'save' | 'discard') {
    setLeaving(undefined);
    onLeave(choice, leaving?.goOn);
  }

  const footer = (
    <>
      {status === 'notSaved' && <Notice error message={t.notSaved} />}
      <View className="flex-row flex-wrap gap-2">
        <DeleteReading asking={deleting} onAsk={setDeleting} onDelete={() => send({ type: 'discard' })} />
        <Button
          variant="primary"
          icon="bookmark-outline"
          label={common.save}
          busy={status === 'saving'}
          onPress={() => send({ type: 'save' })}
          className="grow"
        />
      </View>
    </>
  );
  const notices = (
    <>
      {analysis.hand !== chosen && <Notice message={t.otherHand[analysis.hand]} />}
      {partlyRead && (
        <Notice
          message={t.partlyRead}
          action={{ label: t.retake, onPress: () => send({ type: 'retake' }) }}
        />
      )}
    </>
  );

  return (
    <Screen
      kind="tool"
      title={common.screens.palm}
      width="cards"
      scroll={false}
      footer={footer}
      onBack={() => setLeaving({})}
    >
      <ReadingView photo={photo} analysis={analysis} notices={notices} />
      <Sheet visible={!!leaving} title={t.leaveTitle} onClose={() => setLeaving(undefined)}>
        <Text tone="soft">{t.leaveMessage}</Text>
        <Button
          variant="primary"
          icon="bookmark-outline"
          label={t.saveReading}
          onPress={() => leave('save')}
        />
        <Button variant="quiet-danger" label={t.leave} onPress={() => leave('discard')} />
      </Sheet>
    </Screen>
  );
}
