import type { Ref } from 'react';
import { View as NativeView, type ViewProps } from 'react-native';
import { SHARES_STYLES, useStyled } from '@/lib/theme/use-styled';

const StyledView = (props: ViewProps & { ref?: Ref<NativeView> }) => useStyled(NativeView, props);

/** React Native's View, whose classes cost a phone far less. */
export const View = SHARES_STYLES ? StyledView : NativeView;
