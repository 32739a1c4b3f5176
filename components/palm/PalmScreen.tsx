import { useEffect, useRef } from 'react';
import { Screen } from '@/components/shell/Screen';
import { Notice } from '@/components/ui/States';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { palmStrings } from '@/lib/palm/strings';
import { usePalmFlow } from '@/lib/palm/use-palm-flow';
import { useOnline } from '@/lib/query/use-online';
import { CaptureStep } from './CaptureStep';
import { ConsentStep } from './ConsentStep';
import { FailureStep } from './FailureStep';
import { ResultScreen } from './ResultScreen';
import { SavedReadings } from './SavedReadings';
import { UploadStep } from './UploadStep';

export function PalmScreen() {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const online = useOnline();
  const [{ value: step, context }, send] = usePalmFlow();
  const { hand, photo, sent, analysis, failure } = context;
  const back = () => send({ type: 'back' });

  // Someone who was leaving when asked about a reading goes on once it is saved or dropped.
  const onward = useRef<() => void>(undefined);
  const saving = typeof step === 'object' && 'result' in step && step.result === 'saving';
  const atStart = step === 'consent';
  useEffect(() => {
    if (atStart) onward.current?.();
    if (!saving) onward.current = undefined;
  }, [atStart, saving]);
  function leave(type: 'save' | 'discard', goOn?: () => void) {
    onward.current = goOn;
    send({ type });
  }

  if (typeof step === 'object' && 'result' in step && photo && analysis) {
    return (
      <ResultScreen
        photo={photo}
        analysis={analysis}
        chosen={hand}
        status={step.result}
        send={send}
        onLeave={leave}
      />
    );
  }
  const capture = typeof step === 'object' && 'capture' in step && step.capture;

  return (
    // The key makes each step start at the top of the page.
    <Screen
      key={typeof step === 'string' ? step : 'capture'}
      kind="tool"
      title={common.screens.palm}
      onBack={step === 'consent' ? undefined : back}
    >
      {!online && (step === 'consent' || capture) && (
        <Notice icon="cloud-offline-outline" message={t.failures.offline.title} />
      )}
      {step === 'consent' && (
        <>
          <ConsentStep onAgree={() => send({ type: 'agree' })} />
          <SavedReadings />
        </>
      )}
      {capture && <CaptureStep hand={hand} status={capture} send={send} />}
      {step === 'upload' && photo && <UploadStep uri={photo.uri} sent={sent} onCancel={back} />}
      {step === 'failure' && failure && <FailureStep failure={failure} hand={hand} send={send} />}
    </Screen>
  );
}
