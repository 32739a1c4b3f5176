import { memo } from 'react';
import { View } from '@/components/ui/View';
import { moon, MOON_DISC, type MoonLook } from '@/lib/art/moon';
import { Art } from './Art';

/** The Moon in its phase, for a dark ground. `size` is its disc; a halo takes no room. */
export const Moon = memo(function Moon({ phase, size, ...look }: MoonLook & { phase: number; size: number }) {
  const drawing = moon(phase, look);
  const whole = (size * drawing.width) / MOON_DISC;
  return (
    <View style={{ width: whole, margin: (size - whole) / 2 }}>
      <Art drawing={drawing} width={whole} height={whole} />
    </View>
  );
});
