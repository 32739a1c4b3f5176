import { memo } from 'react';
import { Art } from '@/components/art/Art';
import { INKS } from '@/lib/art/drawing/inks';
import { rashi } from '@/lib/art/rashi';
import { useIsDark } from '@/lib/theme/use-theme';

/** A rashi's picture, in the ink that suits the theme or, with `onPaper`, a ground that is light in both. */
export const Rashi = memo(function Rashi({
  sign,
  size,
  onPaper,
}: {
  sign: number;
  size: number;
  onPaper?: boolean;
}) {
  const ink = useIsDark() && !onPaper ? INKS.cream : INKS.teal;
  return <Art drawing={rashi(sign, ink)} width={size} height={size} />;
});
