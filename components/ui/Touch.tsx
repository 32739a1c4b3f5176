import type { KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';
import { classes } from '@/lib/theme/classes';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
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
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      className={classes('active:opacity-80', props.disabled && 'opacity-40', className)}
      {...spaceBar}
      {...props}
    />
  );
}
