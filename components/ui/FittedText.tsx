import { useState } from 'react';
import { Platform, Text as NativeText, type TextProps } from 'react-native';
import { withSharedStyles } from '@/lib/theme/shared-styles';

const Text = withSharedStyles(NativeText);

/**
 * Text that shrinks to one line. Android also shrinks text that already fits, at some densities
 * (react-native#56799), so there it is asked to only once the text has wrapped.
 */
export function FittedText(props: TextProps) {
  const [shrinks, setShrinks] = useState(Platform.OS !== 'android');
  return shrinks ? (
    <Text numberOfLines={1} adjustsFontSizeToFit {...props} />
  ) : (
    <Text onTextLayout={({ nativeEvent }) => setShrinks(nativeEvent.lines.length > 1)} {...props} />
  );
}
