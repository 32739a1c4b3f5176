import { View } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';

interface ChipProps extends Omit<TouchProps, 'children'> {
  label: string;
  selected: boolean;
  icon?: IconName;
}

/** On its own, a filter that is on or off. */
export function Chip({ label, selected, icon, role = 'checkbox', className, ...props }: ChipProps) {
  const tone = selected ? 'on-brand' : 'ink';
  return (
    <Touch
      role={role}
      aria-checked={selected}
      className={classes(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1',
        selected ? 'border-brand bg-brand' : 'border-hairline bg-card',
        className,
      )}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

export interface ChoiceProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | undefined;
  onChange(value: T): void;
}

/** One of several, as chips that wrap. With `fill`, they share the width like a segmented switch. */
export function ChoiceChips<T>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChoiceProps<T> & { fill?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={fill ? 'grow' : undefined}
          style={fill ? { minWidth: `${88 / options.length}%` } : undefined}
        />
      ))}
    </View>
  );
}

/** Tabs along the top of a card that has no padding. */
export function CardTabs<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row flex-wrap bg-well">
      {options.map((option) => {
        const current = option.value === value;
        return (
          <Touch
            key={option.label}
            role="tab"
            aria-selected={current}
            onPress={() => onChange(option.value)}
            className={classes(
              'min-h-11 grow items-center justify-center border-b-2 px-2',
              current ? 'border-saffron bg-saffron-wash' : 'border-hairline bg-well',
            )}
          >
            <Text variant="label" tone={current ? 'saffron' : 'soft'}>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}
