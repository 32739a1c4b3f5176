import { classes } from '@/lib/theme/classes';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { View } from './View';

export interface Step {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

interface StepperProps {
  value: string;
  detail?: string;
  previous: Step;
  next: Step;
  /** The middle button, which opens a picker. */
  choose: Step;
  className?: string;
}

/** Previous, the current value, next. */
export function Stepper({ value, detail, previous, next, choose, className }: StepperProps) {
  return (
    <View className={classes('flex-row gap-2', className)}>
      <IconButton variant="secondary" icon="chevron-back-outline" className="h-auto min-h-11" {...previous} />
      <Touch
        aria-label={[value, detail, choose.label].filter(Boolean).join(', ')}
        onPress={choose.onPress}
        className="min-h-11 flex-1 items-center justify-center rounded-lg border border-hairline bg-card px-1 py-0.5"
      >
        <View className="max-w-full flex-row items-center gap-1">
          <Text variant="heading" aria-live="polite" className="shrink text-center">
            {value}
          </Text>
          <Icon name="chevron-down-outline" tone="soft" size={14} />
        </View>
        {!!detail && (
          <Text variant="small" tone="soft" className="-mt-0.5 text-center">
            {detail}
          </Text>
        )}
      </Touch>
      <IconButton variant="secondary" icon="chevron-forward-outline" className="h-auto min-h-11" {...next} />
    </View>
  );
}
