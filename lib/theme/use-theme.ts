import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';
import palette from './palette.json';

export type Scheme = 'light' | 'dark';
export type ColourRole = keyof typeof palette.light | keyof typeof palette.fixed;

const COLOURS: Record<Scheme, Record<ColourRole, string>> = {
  light: { ...palette.light, ...palette.fixed },
  dark: { ...palette.dark, ...palette.fixed },
};

export const SHADOWS = {
  floating: { boxShadow: `0 6px 16px ${palette.light.ink}1f` },
};

export const SchemeContext = createContext<Scheme>('light');

export const useIsDark = () => use(SchemeContext) === 'dark';

/** The colours by role, for what a class cannot reach: icons, drawings and native props. */
export const useColours = () => COLOURS[use(SchemeContext)];

/** The same widths as the md: and lg: classes. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return { isTablet: width >= 768, isWide: width >= 1024 };
}

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true));
  }, []);
  return reduced;
}
