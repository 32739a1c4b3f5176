import { useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/Icon';
import { PanArea } from '@/components/ui/swipe/Pan';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { commonStrings } from '@/lib/i18n/common-strings';
import { useStrings } from '@/lib/i18n/use-i18n';
import { classes } from '@/lib/theme/classes';
import { useReducedMotion } from '@/lib/theme/use-theme';

const BUTTON_WIDTH = 96;
const FULL_SWIPE = 180;

interface SwipeToDeleteProps {
  testID: string;
  className?: string;
  /** Resolves to whether it was deleted. */
  onDelete(): Promise<boolean>;
  /** The content must ignore presses unless it is at rest, since a mouse drag ends in a click. */
  children(atRest: boolean): ReactNode;
}

/** A row that slides left: a little to show Delete, or all the way to delete at once. */
export function SwipeToDelete({ testID, className, onDelete, children }: SwipeToDeleteProps) {
  const t = useStrings(commonStrings);
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));
  const [rest, setRest] = useState(0);
  const [uncovered, setUncovered] = useState(false);

  function slideTo(toValue: number) {
    setRest(toValue);
    Animated.timing(offset, {
      toValue,
      duration: still ? 0 : 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && setUncovered(toValue !== 0));
  }

  async function remove() {
    if (!(await onDelete())) slideTo(0);
  }

  const setUp = (pan: PanGesture) =>
    pan
      .withTestId(testID)
      .activeOffsetX([-12, 12])
      .failOffsetY([-12, 12])
      .onStart(() => setUncovered(true))
      .onUpdate(({ translationX }) => offset.setValue(Math.min(rest + translationX, 0)))
      .onEnd(({ translationX }, completed) => {
        const pulled = completed ? -(rest + translationX) : 0;
        if (pulled > FULL_SWIPE) void remove();
        else slideTo(pulled > BUTTON_WIDTH / 3 ? -BUTTON_WIDTH : 0);
      });

  return (
    <View className={classes('overflow-hidden', className)}>
      {uncovered && (
        <View className="absolute inset-0 flex-row justify-end bg-red">
          <Touch onPress={remove} className="items-center justify-center" style={{ width: BUTTON_WIDTH }}>
            <Icon name="trash-outline" tone="on-brand" />
            <Text variant="cell" tone="on-brand" className="font-semibold">
              {t.delete}
            </Text>
          </Touch>
        </View>
      )}
      <PanArea setUp={setUp}>
        <Animated.View style={{ transform: [{ translateX: offset }] }}>
          <View className="bg-card">{children(!uncovered)}</View>
          {uncovered && (
            <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={() => slideTo(0)} />
          )}
        </Animated.View>
      </PanArea>
    </View>
  );
}
