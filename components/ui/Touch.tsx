import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { SHARES_STYLES, useStyled } from '@/lib/theme/use-styled';

const DIMMED = { opacity: 0.8 };

export interface TouchProps extends Omit<PressableProps, 'onPress' | 'style'>, Pick<ViewProps, 'style'> {
  onPress?: () => void;
}

/** Whatever can be pressed: it dims under the finger and is a button unless given another role. */
export function Touch({ role = 'button', className, onPress, ...props }: TouchProps) {
  // React Native Web answers the space bar on buttons alone; radios, tabs and switches need it too.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress?.();
      },
    };
  const dimming: PressableProps | false = SHARES_STYLES && {
    style: ({ pressed }) => [pressed && DIMMED, props.style],
  };
  return useStyled<PressableProps>(Pressable, {
    role,
    onPress: onPress && (() => onPress()),
    className: classes(!SHARES_STYLES && 'active:opacity-80', props.disabled && 'opacity-40', className),
    ...spaceBar,
    ...props,
    ...dimming,
  });
}
