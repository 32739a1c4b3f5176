import { View } from 'react-native';
import { classes } from '@/lib/theme/classes';

interface MeterProps {
  value: number;
  max: number;
  /** What a screen reader says, such as "4 of 5". Leave it out where the words stand beside the meter. */
  label?: string;
  /** Dashes and dots count whole steps; a bar fills its width and shows any part. */
  shape?: 'dashes' | 'dots' | 'bar';
}

export function Meter({ value, max, label, shape = 'dashes' }: MeterProps) {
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
  return (
    <View {...spoken} className="flex-row gap-[3px]">
      {Array.from({ length: max }, (_, step) => (
        <View
          key={step}
          className={classes(
            'h-[5px] rounded-full',
            shape === 'dots' ? 'w-1.5' : 'w-3.5',
            step < value ? 'bg-brand' : 'bg-hairline',
          )}
        />
      ))}
    </View>
  );
}
