import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { textSize, useEnlarged } from '@/lib/theme/text-size';
import { useColours, type ColourRole } from '@/lib/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Icons grow with the text, as far as a 44-point button has room. */
const MOST_GROWTH = 1.4;

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  tone = 'ink',
  size = 20,
}: {
  name: IconName;
  tone?: ColourRole;
  size?: number;
}) {
  const sized = useEnlarged({
    style: { fontSize: textSize(size, MOST_GROWTH) },
    allowFontScaling: true,
    maxFontSizeMultiplier: MOST_GROWTH,
  });
  return <Ionicons name={name} color={useColours()[tone]} {...sized} aria-hidden />;
});
