import { View as NativeView } from 'react-native';
import { withSharedStyles } from '@/lib/theme/shared-styles';

/** React Native's View, whose classes cost a phone far less. */
export const View = withSharedStyles(NativeView);
