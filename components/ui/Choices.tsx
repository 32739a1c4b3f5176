import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch, type TouchProps } from './Touch';
import { View } from './View';

const CHIP =
  'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1';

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
      className={classes(CHIP, selected ? 'border-brand bg-brand' : 'border-hairline bg-card', className)}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant="label" tone={tone} className="shrink pt-0.5 text-center">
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

/** One of a few, side by side on one track. */
export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-lg border border-hairline bg-well"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 max-w-full grow p-[3px]"
            style={{ minWidth: `${96 / options.length}%` }}
          >
            <View
              className={classes(
                'grow justify-center rounded-[9px] px-2.5 py-1',
                selected ? 'bg-brand' : 'bg-well',
              )}
            >
              <Text variant="label" tone={selected ? 'on-brand' : 'soft'} className="pt-0.5 text-center">
                {option.label}
              </Text>
            </View>
          </Touch>
        );
      })}
    </View>
  );
}

/** One of several, as chips that wrap. With `fill`, they share the width as Segments. */
export function ChoiceChips<T>({ fill, ...choice }: ChoiceProps<T> & { fill?: boolean }) {
  if (fill) return <Segments {...choice} />;
  const { label, options, value, onChange } = choice;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** Shows a filter's value and opens the sheet that changes it. `label` names the filter for screen readers. */
export function PickerChip({
  label,
  value,
  selected,
  icon,
  className,
  ...props
}: Omit<ChipProps, 'selected'> & { value: string; selected?: boolean }) {
  return (
    <Touch
      aria-label={`${label}: ${value}`}
      className={classes(CHIP, selected ? 'border-brand bg-brand' : 'border-hairline bg-card', className)}
      {...props}
    >
      {icon && <Icon name={icon} tone={selected ? 'on-brand' : 'brand'} size={16} />}
      <Text variant="label" tone={selected ? 'on-brand' : 'ink'} className="shrink grow pt-0.5">
        {value}
      </Text>
      <Icon name="chevron-down-outline" tone={selected ? 'on-brand' : 'soft'} size={14} />
    </Touch>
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
