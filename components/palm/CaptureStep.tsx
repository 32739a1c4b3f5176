import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { HANDS, type Hand } from '@/core/api/palm';
import { useStrings } from '@/lib/i18n/use-i18n';
import type { PalmEvent } from '@/lib/palm/machine';
import { palmStrings } from '@/lib/palm/strings';
import { useServices } from '@/lib/runtime/runtime';
import type { PhotoSource } from '@/lib/services/photos';
import { HandDrawing } from './HandDrawing';

interface CaptureStepProps {
  hand: Hand;
  status: 'ready' | 'picking' | 'cameraDenied' | 'unreadable';
  send(event: PalmEvent): void;
}

export function CaptureStep({ hand, status, send }: CaptureStepProps) {
  const t = useStrings(palmStrings);
  const { system, photos } = useServices();
  const { openSettings } = system;
  const [lastSource, setLastSource] = useState<PhotoSource>();
  const buttonFor = (source: PhotoSource) => ({
    label: t[source],
    className: 'min-w-[44%] grow',
    disabled: status === 'picking',
    busy: status === 'picking' && source === lastSource,
    onPress() {
      setLastSource(source);
      send({ type: 'pick', source });
    },
  });

  return (
    <>
      {status === 'cameraDenied' && (
        <Notice
          message={t.cameraDenied}
          action={openSettings && { label: t.openSettings, onPress: openSettings }}
        />
      )}
      {status === 'unreadable' && <Notice error message={t.unreadable} />}
      <ChoiceChips
        fill
        label={t.whichHand}
        options={HANDS.map((value) => ({ value, label: t.hands[value] }))}
        value={hand}
        onChange={(chosen) => send({ type: 'choose', hand: chosen })}
      />
      {photos.hasRecovered() && <Button variant="primary" {...buttonFor('recovered')} className="" />}
      <Card className="gap-3">
        <HandDrawing framed hand={hand} height={236} />
        <Text tone="soft" className="text-center">
          {t.howToHold}
        </Text>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        <Button variant="primary" icon="camera-outline" {...buttonFor('camera')} />
        <Button icon="images-outline" {...buttonFor('gallery')} />
      </View>
    </>
  );
}
