/** @jsxImportSource react */
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';
import { textSize, useEnlarged } from '@/lib/theme/text-size';
import { useColours, type ColourRole } from '@/lib/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons grow with the text, as far as a 44-point button has room. */
const MOST_GROWTH = 1.4;

const FONT = { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' } as const;

/** Decoration only: the control around it carries the label. It is one letter of a font that the shell loads. */
export const Icon = memo(function Icon({
  name,
  tone = 'ink',
  size = 20,
}: {
  name: IconName;
  tone?: ColourRole;
  size?: number;
}) {
  const color = useColours()[tone];
  const sized = useEnlarged({
    style: { ...FONT, color, fontSize: textSize(size, MOST_GROWTH) },
    allowFontScaling: true,
    maxFontSizeMultiplier: MOST_GROWTH,
  });
  return (
    <Text selectable={false} {...sized} aria-hidden>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});
