import { useRef, useState, type KeyboardEvent } from 'react';
import { Platform, Pressable, type PressableProps, type ViewProps } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { useStyled } from '@/lib/theme/use-styled';

const DIMMED = { opacity: 0.8 };

export interface TouchProps
  extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'onPressOut' | 'style'>, Pick<ViewProps, 'style'> {
  onPress?: () => void;
}

function BrowserTouch({ role = 'button', className, onPress, ...props }: TouchProps) {
  // React Native Web answers the space bar on buttons alone; radios, tabs and switches need it too.
  const spaceBar = role !== 'button' && {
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

/** It brightens again together with what the press changes. A Pressable alone would redraw once more for that. */
function PhoneTouch(props: TouchProps) {
  const { className, disabled, style, onPress } = props;
  const [dimmed, setDimmed] = useState(false);
  const isDown = useRef(false);
  function dim(down: boolean) {
    if (isDown.current !== down) setDimmed((isDown.current = down));
  }
  return useStyled<PressableProps>(Pressable, {
    ...props,
    role: props.role ?? 'button',
    className: disabled ? classes('opacity-40', className) : className,
    style: dimmed ? [DIMMED, style] : style,
    onPressIn: () => dim(true),
    onPressOut: () => dim(false),
    onPress() {
      dim(false);
      onPress?.();
    },
  });
}

/** Whatever can be pressed: it dims under the finger and is a button unless given another role. */
export const Touch = Platform.OS === 'web' ? BrowserTouch : PhoneTouch;
