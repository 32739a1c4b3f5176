import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { canRetry, type Failure } from '@/lib/palm/failure';
import type { PalmEvent } from '@/lib/palm/machine';
import { palmStrings } from '@/lib/palm/strings';

export function FailureStep({ failure, send }: { failure: Failure; send(event: PalmEvent): void }) {
  const t = useStrings(palmStrings);
  const common = useStrings(commonStrings);
  const f = useFormat();
  const { title, detail } = t.failures[failure];
  const retry = canRetry(failure);

  return (
    <>
      <View accessible role="alert" className="items-center gap-2 rounded-xl bg-red-wash px-4 py-8">
        <Icon name={retry ? 'cloud-offline-outline' : 'hand-left-outline'} tone="red" size={32} />
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="soft" className="text-center">
          {f.digits(detail)}
        </Text>
      </View>
      {retry && <Button variant="primary" label={common.retry} onPress={() => send({ type: 'retry' })} />}
      <Button
        variant={retry ? 'secondary' : 'primary'}
        label={t.retake}
        onPress={() => send({ type: 'back' })}
      />
    </>
  );
}
