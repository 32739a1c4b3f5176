import { memo, type ReactNode } from 'react';
import { View } from '@/components/ui/View';
import { halo as drawHalo } from '@/lib/art/festive';
import { INKS } from '@/lib/art/drawing/inks';
import { isAlwaysRed, medallion, motif, type MotifName } from '@/lib/art/motif';
import { useIsDark } from '@/lib/theme/use-theme';
import { Art } from './Art';

/** A motif in the ink that suits the theme or, with `onTeal`, a ground that is dark in both. */
export const Motif = memo(function Motif({
  name,
  size,
  onTeal,
}: {
  name: MotifName;
  size: number;
  onTeal?: boolean;
}) {
  const dark = useIsDark() || onTeal;
  const art = (
    <Art drawing={motif(name, { line: dark ? INKS.cream : INKS.teal })} width={size} height={size} />
  );
  return dark && isAlwaysRed(name) ? (
    <View className="rounded-md bg-paper" style={{ width: size }}>
      {art}
    </View>
  ) : (
    art
  );
});

interface MedallionProps {
  name?: MotifName;
  size: number;
  /** Rings of light, which take no room. */
  halo?: boolean;
  /** The motif's ink, such as red for a wedding's kalash. */
  line?: string;
  /** Shown in the middle in place of a motif, such as a person's initial. */
  children?: ReactNode;
}

export const Medallion = memo(function Medallion({ name, size, halo, line, children }: MedallionProps) {
  const whole = size * 1.75;
  const spill = (size - whole) / 2;
  return (
    <View className="pointer-events-none items-center justify-center" style={{ width: size, height: size }}>
      {halo && (
        <View className="absolute" style={{ left: spill, top: spill, width: whole }}>
          <Art drawing={{ width: whole, height: whole, shapes: drawHalo(whole / 2, whole / 2, size / 2) }} />
        </View>
      )}
      <View className="absolute inset-0">
        <Art drawing={medallion(name, { line })} width={size} height={size} />
      </View>
      {children}
    </View>
  );
});
