import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useReducedMotion } from '@/lib/theme/use-theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';
import { View } from './View';

interface StateProps {
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, message, action }: StateProps & { icon: IconName }) {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-brand-wash">
        <Icon name={icon} tone="brand" size={28} />
      </View>
      <Text tone="soft" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

/** Something that the user should know, on saffron; with `error`, something that failed, on red. */
export function Notice({ message, action, error, icon }: StateProps & { error?: boolean; icon?: IconName }) {
  useAnnouncement(error ? message : undefined);
  return (
    <View className={classes('flex-row gap-2.5 rounded-lg p-3', error ? 'bg-red-wash' : 'bg-saffron-wash')}>
      <Icon
        name={icon ?? (error ? 'alert-circle-outline' : 'information-circle-outline')}
        tone={error ? 'red' : 'saffron'}
      />
      <View className="flex-1 items-start gap-2">
        <Text role={error ? 'alert' : undefined} tone={error ? 'red' : 'ink'}>
          {message}
        </Text>
        {action && <Button {...action} />}
      </View>
    </View>
  );
}

/** Pulsing blocks in the shape of what is loading: one for each class, such as "h-4 w-2/3". */
export function Skeleton({ blocks }: { blocks: readonly string[] }) {
  const t = useStrings(commonStrings);
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.4), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t.loading} style={{ opacity, gap: 8 }}>
      {blocks.map((block, index) => (
        <View key={index} className={classes('rounded-lg bg-hairline', block)} />
      ))}
    </Animated.View>
  );
}
