import { memo, useCallback, type ReactNode } from 'react';
import { type ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { View } from '@/components/ui/View';
import { toran as drawToran } from '@/lib/art/festive';
import { horizon } from '@/lib/art/himal';
import { sky as drawSky, stars, type SkyName } from '@/lib/art/sky';
import { classes } from '@/lib/theme/classes';
import { useIsDark } from '@/lib/theme/use-theme';
import { Art, WideArt } from './Art';

const Sky = memo(function Sky({ name }: { name: SkyName }) {
  return (
    <View className="absolute inset-0">
      <Art drawing={drawSky(name, 100, 100)} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  );
});

interface HeroCardProps extends ViewProps {
  sky?: SkyName;
  /** Hangs a garland over the top 32 points, in place of the stars. */
  toran?: boolean;
  /** A dark band under the sky. It may hold buttons, since `onPress` covers only the sky. */
  foot?: ReactNode;
  /** For a Screen's `hero`: square at the top, with room for Back. */
  bleed?: boolean;
  onPress?: () => void;
}

/** The teal sky that leads a screen. `className` lays out what is on the sky, which has no padding. */
export function HeroCard({
  sky = 'day',
  toran,
  foot,
  bleed,
  onPress,
  testID,
  className,
  children,
  ...props
}: HeroCardProps) {
  const dark = useIsDark();
  const upper = {
    ...props,
    className: classes('overflow-hidden', className, bleed && 'pt-[52px]'),
    children: (
      <>
        <Sky name={sky} />
        <WideArt draw={toran ? drawToran : stars} className="absolute inset-x-0 top-0" />
        {children}
      </>
    ),
  };
  return (
    <View
      testID={testID}
      className={classes(
        'overflow-hidden border-hero-line bg-night',
        bleed ? 'rounded-b-3xl' : 'rounded-2xl',
        dark && (bleed ? 'border-b' : 'border'),
      )}
    >
      {onPress ? <Touch onPress={onPress} {...upper} /> : <View {...upper} />}
      {foot && <View className="gap-3 px-4 py-3.5">{foot}</View>}
    </View>
  );
}

/** The Himal and the sun's arc, last in a HeroCard. Its children stand in a row on the dark ground. */
export function Horizon({ progress, children }: { progress?: number; children?: ReactNode }) {
  const draw = useCallback((width: number) => horizon(width, progress), [progress]);
  return (
    <View className="grow justify-end">
      <WideArt draw={draw} />
      {children && (
        <View className="-mt-5 flex-row flex-wrap justify-between gap-x-3 bg-night px-5 pb-1.5">
          {children}
        </View>
      )}
    </View>
  );
}

interface HeroFact {
  label: string;
  value: string;
  hint?: string;
  /** Shown in gold. */
  stressed?: boolean;
}

/** A few facts side by side in a hero's foot. Under large text they stack. */
export function HeroFacts({ facts }: { facts: readonly HeroFact[] }) {
  return (
    // Each fact has a rule on its left, and the first of a row has it pushed out of sight.
    <View className="flex-row flex-wrap gap-y-2 overflow-hidden">
      {facts.map(({ label, value, hint, stressed }) => (
        <View
          key={label}
          className="-ml-px max-w-full grow border-l border-hero-line px-1"
          style={{ minWidth: `${90 / facts.length}%` }}
        >
          <Text variant="caption" tone="hero-soft" className="text-center">
            {label}
          </Text>
          <Text variant="heading" tone={stressed ? 'gold' : 'white'} className="text-center">
            {value}
          </Text>
          {!!hint && (
            <Text variant="caption" tone="hero-soft" className="text-center">
              {hint}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
