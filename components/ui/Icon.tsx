/** @jsxImportSource react */
import { memo } from 'react';
import { Text } from 'react-native';
import glyphs from '@/assets/fonts/ionicons.json';
import { textSize, useEnlarged } from '@/lib/theme/text-size';
import { useColours, type ColourRole } from '@/lib/theme/use-theme';

/** The Ionicons in use. To add one, write its name where it is needed and run `npm run icon-font`. */
export type IconName = keyof typeof glyphs;

/** Icons grow with the text, as far as a 44-point button has room. */
const MOST_GROWTH = 1.4;

const FONT = { fontFamily: 'ionicons', fontWeight: 'normal', fontStyle: 'normal' } as const;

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
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});
