import type { ReactNode } from 'react';
import { classes } from '@/lib/theme/classes';
import { useIsDark } from '@/lib/theme/use-theme';
import { Icon, type IconName } from './Icon';
import { View } from './View';

export const WASHES = {
  brand: 'bg-brand-wash',
  saffron: 'bg-saffron-wash',
  red: 'bg-red-wash',
  soft: 'bg-well',
};
export type WashTone = keyof typeof WASHES;

const GROUNDS = { ...WASHES, teal: 'bg-hero-card', night: 'bg-night', paper: 'bg-paper' };

interface BoxShape {
  round?: boolean;
  size?: number;
}

/** Holds the picture at the head of a row or tile. */
export function LeadingBox({
  ground,
  round,
  size = round ? 34 : 44,
  children,
}: BoxShape & { ground: keyof typeof GROUNDS; children: ReactNode }) {
  // The dark theme's cards are that same teal.
  const sunken = useIsDark() && ground === 'teal';
  return (
    <View
      className={classes(
        'items-center justify-center',
        round ? 'rounded-full' : 'rounded-lg',
        sunken ? 'bg-hero-top' : GROUNDS[ground],
      )}
      style={{ width: size, height: size }}
    >
      {children}
    </View>
  );
}

export function IconBox({ icon, tone = 'brand', ...shape }: BoxShape & { icon: IconName; tone?: WashTone }) {
  return (
    <LeadingBox ground={tone} {...shape}>
      <Icon name={icon} tone={tone} size={shape.round ? 18 : 22} />
    </LeadingBox>
  );
}
