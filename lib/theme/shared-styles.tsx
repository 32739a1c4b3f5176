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
  type ReactNode,
} from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';

/** What a class list stands for. The style is empty until it has been read. */
interface Look {
  readonly style: ViewStyle;
  isRead?: true;
}

interface Styled {
  className?: string;
  style?: unknown;
}

/** The default serves the screen for a failed start, which lies outside the theme. */
const LooksContext = createContext({ edition: '', looks: new Map<string, Look>() });

function applyRem(size: number) {
  rem.set(size);
  return size;
}

/** Sets a phone's rem, and forgets the known looks whenever a class may have come to mean something else. */
export function SharedStyles({ remSize, children }: { remSize: number; children: ReactNode }) {
  const { colorScheme } = useColorScheme();
  const { width } = useWindowDimensions();
  // The first is set before anything is drawn, or a user of large text would have Home drawn twice.
  const [appliedRem, setAppliedRem] = useState(() => applyRem(remSize));
  // eslint-disable-next-line react-hooks/set-state-in-effect -- NativeWind has no hook for its rem.
  useLayoutEffect(() => setAppliedRem(applyRem(remSize)), [remSize]);
  const edition = `${colorScheme} ${width} ${appliedRem}`;
  const known = useMemo(() => ({ edition, looks: new Map() }), [edition]);
  return <LooksContext value={known}>{children}</LooksContext>;
}

function fill(look: Look, style?: ViewStyle) {
  Object.assign(look.style, style);
  look.isRead = true;
}

/** Draws nothing. It fills a look with what NativeWind makes of its `className`. */
const LookReader = cssInterop(
  function LookReader({ look, style }: { look: Look; style?: ViewStyle }) {
    if (!look.isRead) fill(look, style);
    return null;
  },
  { className: 'style' },
);

/** Draws one of React Native's components with the shared look of its classes. */
export function useSharedStyle<Props extends Styled>(Component: ComponentType<Props>, props: Props) {
  const { edition, looks } = use(LooksContext);
  const name = props.className ?? '';
  let look = looks.get(name);
  if (!look) looks.set(name, (look = { style: {} }));
  const view = (
    <Component key="view" {...props} style={props.style ? [look.style, props.style] : look.style} />
  );
  // React renders these two in order, so the style is filled in before the view needs it.
  return look.isRead ? view : [<LookReader key={`${edition} ${name}`} className={name} look={look} />, view];
}
