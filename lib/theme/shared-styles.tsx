/** @jsxImportSource react */
// On a phone NativeWind works out each view's classes afresh, which costs more than the view itself, though
// a screen repeats a few dozen class lists. Here it works out each list once, for all the views that have it.
import { cssInterop, rem, useColorScheme } from 'nativewind';
import {
  createContext,
  use,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type ElementType,
  type ReactNode,
} from 'react';
import { Platform, useWindowDimensions, type PressableProps, type ViewStyle } from 'react-native';

/** The props that a class list stands for. */
interface Look {
  style?: ViewStyle;
}
type Looks = Map<string, Look>;
type Styled = Pick<PressableProps, 'className' | 'style' | 'cssInterop'>;

/** The default serves the screen for a failed start, which lies outside the theme. */
const LooksContext = createContext<{ looks: Looks }>({ looks: new Map() });

/** While developing, each view is left to NativeWind, so that a newly written class shows at once. */
export const SHARES_STYLES = Platform.OS !== 'web' && process.env.NODE_ENV !== 'development';

/** Sets a phone's rem, and forgets the known looks whenever a class may have come to mean something else. */
export function SharedStyles({ remSize, children }: { remSize: number; children: ReactNode }) {
  const { colorScheme } = useColorScheme();
  const { width } = useWindowDimensions();
  const [appliedRem, setAppliedRem] = useState(() => rem.get());
  useLayoutEffect(() => {
    rem.set(remSize);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- NativeWind has no hook for its rem.
    setAppliedRem(remSize);
  }, [remSize]);
  const known = useMemo(
    () => ({ colorScheme, width, appliedRem, looks: new Map() }),
    [colorScheme, width, appliedRem],
  );
  return <LooksContext value={known}>{children}</LooksContext>;
}

/** Draws nothing. It notes what NativeWind makes of its `className`. */
const LookReader = cssInterop(
  function LookReader({ name, looks, ...look }: Look & { name: string; looks: Looks }) {
    looks.set(name, look);
    return null;
  },
  { className: 'style' },
);

function over(base: Look['style'], style: Styled['style']): Styled['style'] {
  if (typeof style === 'function') return (state) => [base, style(state)];
  return style ? [base, style] : base;
}

/** One of React Native's components, with shared looks. It takes no class of one view's state, like `focus:`. */
export function withSharedStyles<Component extends ElementType>(component: Component): Component {
  if (!SHARES_STYLES) return component;
  const Plain = component as ComponentType<Styled>;

  function Drawn({ looks, name, props }: { looks: Looks; name: string; props: Styled }) {
    const look = looks.get(name);
    // A Pressable hands `cssInterop` on to the view inside it.
    return <Plain {...look} {...props} cssInterop={false} style={over(look?.style, props.style)} />;
  }

  return function Shared(props: Styled) {
    const { looks } = use(LooksContext);
    const name = props.className ?? '';
    // React renders these two in order, so the look is known by the time that it is needed.
    return (
      <>
        {!looks.has(name) && <LookReader key={name} className={name} name={name} looks={looks} />}
        <Drawn looks={looks} name={name} props={props} />
      </>
    );
  } as unknown as Component;
}
