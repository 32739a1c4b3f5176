import { useState } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { useStyled } from '@/lib/theme/use-styled';

/**
 * Text that shrinks to one line. Android also shrinks text that already fits, at some densities
 * (react-native#56799), so there it is asked to only once the text has wrapped.
 */
export function FittedText(props: TextProps) {
  const [shrinks, setShrinks] = useState(Platform.OS !== 'android');
  const fitting: TextProps = shrinks
    ? { numberOfLines: 1, adjustsFontSizeToFit: true }
    : { onTextLayout: ({ nativeEvent }) => setShrinks(nativeEvent.lines.length > 1) };
  return useStyled(Text, { ...fitting, ...props });
}
