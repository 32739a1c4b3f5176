import { classes } from '@/lib/theme/classes';
import { View } from './View';

interface MeterProps {
  value: number;
  max: number;
  /** What a screen reader says, such as "4 of 5". Leave it out where the words stand beside the meter. */
  label?: string;
  /** Dashes and dots count whole steps; a bar fills its width and shows any part. */
  shape?: 'dashes' | 'dots' | 'bar';
  /** Gold steps, for the teal sky. */
  onHero?: boolean;
}

export function Meter({ value, max, label, shape = 'dashes', onHero }: MeterProps) {
  const spoken = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  if (shape === 'bar')
    return (
      <View {...spoken} className="h-1.5 self-stretch overflow-hidden rounded-full bg-hairline">
        <View
          className="h-1.5 rounded-full bg-gold"
          style={{ width: `${Math.max(0, value / max) * 100}%` }}
        />
      </View>
    );
  const [reached, rest] = onHero ? ['bg-gold', 'bg-night'] : ['bg-brand', 'bg-hairline'];
  return (
    <View {...spoken} className="flex-row gap-[3px]">
      {Array.from({ length: max }, (_, step) => (
        <View
          key={step}
          className={classes(
            'h-[5px] rounded-full',
            shape === 'dots' ? 'w-1.5' : 'w-3.5',
            step < value ? reached : rest,
          )}
        />
      ))}
    </View>
  );
}
