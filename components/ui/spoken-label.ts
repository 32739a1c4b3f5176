import { Platform } from 'react-native';

/** Voice control in a browser finds a control by the words on it, so there they follow its fuller label. */
export const spokenLabel = (label: string, shown: readonly string[]) =>
  Platform.OS === 'web' ? `${label}; ${shown.join(' ')}` : label;
