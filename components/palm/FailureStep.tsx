import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/LeadingBox';
import { Text } from '@/components/ui/Text';
import type { Hand } from '@/core/api/palm';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { canRetry, type Failure } from '@/lib/palm/failure';
import type { PalmEvent } from '@/lib/palm/machine';
import { palmStrings } from '@/lib/palm/strings';
import { HandDrawing } from './HandDrawing';

interface FailureStepProps {
  failure: Failure;
  hand: Hand;
  send(event: PalmEvent): void;
}

export function FailureStep({ failure, hand, send }: FailureStepProps) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { title, detail } = t.failures[failure];
  const retry = canRetry(failure);

  return (
    <>
      <Card accessible role="alert" className={retry ? 'items-center gap-2 py-8' : 'gap-2 py-6'}>
        {retry ? (
          <IconBox icon="cloud-offline-outline" tone="red" />
        ) : (
          <HandDrawing framed hand={hand} height={168} />
        )}
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="soft" className="text-center">
          {f.digits(detail)}
        </Text>
      </Card>
      {retry && <Button variant="primary" label={common.retry} onPress={() => send({ type: 'retry' })} />}
      <Button
        variant={retry ? 'secondary' : 'primary'}
        icon={retry ? undefined : 'camera-outline'}
        label={retry ? t.anotherPhoto : t.retake}
        onPress={() => send({ type: 'back' })}
      />
    </>
  );
}
