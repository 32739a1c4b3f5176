import { Platform } from 'react-native';
import { useSharedStyle } from './shared-styles';

/** While developing, each view is left to NativeWind, so that a newly written class shows at once. */
export const SHARES_STYLES = Platform.OS !== 'web' && process.env.NODE_ENV !== 'development';

/** Draws one of React Native's components. It takes no class of one view's state, such as `focus:`. */
export const useStyled: typeof useSharedStyle = SHARES_STYLES
  ? useSharedStyle
  : (Component, props) => <Component {...props} />;
