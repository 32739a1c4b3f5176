import type { ReactNode } from 'react';
import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { IconBox } from './LeadingBox';
import { Text, type Tone } from './Text';
import { Touch, type TouchProps } from './Touch';
import { View } from './View';

interface RowProps extends Pick<
  TouchProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-expanded' | 'aria-label' | 'disabled' | 'className'
> {
  title: string;
  /** Words, which may hold a nested Text in another tone. */
  detail?: ReactNode;
  tone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  /** Shown at the end in place of the chevron. Nothing pressable: put a second button beside the row. */
  trailing?: ReactNode;
  /** A short fact at the end, such as "In 6 days", in place of the chevron. It wraps under large text. */
  aside?: ReactNode;
  /** Shown under the title and detail. */
  children?: ReactNode;
}

/** A row of a RowsCard. */
export function Row({
  title,
  detail,
  tone,
  icon,
  leading,
  trailing,
  aside,
  children,
  className,
  ...props
}: RowProps) {
  const layout = classes(
    'min-h-[58px] flex-row items-center gap-2 py-[7px]',
    icon || leading ? 'px-3' : 'px-4',
    className,
  );
  const content = (
    <>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {icon ? <IconBox round icon={icon} tone={tone === 'red' ? 'red' : 'brand'} /> : leading}
        <View className="min-w-[6rem] flex-1 pt-0.5">
          <Text variant="row" tone={tone}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" tone="soft">
              {detail}
            </Text>
          )}
          {children}
        </View>
        {typeof aside === 'string' ? (
          <Text variant="link" tone="soft">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {trailing ?? (props.onPress && !aside && <Icon name="chevron-forward-outline" tone="soft" size={16} />)}
    </>
  );
  return props.onPress ? (
    <Touch className={layout} {...props}>
      {content}
    </Touch>
  ) : (
    <View className={layout}>{content}</View>
  );
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: Omit<RowProps, 'onPress' | 'trailing'> & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          className={classes(
            'h-7 w-12 justify-center rounded-full border-2 px-0.5',
            value ? 'items-end border-brand bg-brand' : 'border-outline bg-well',
          )}
        >
          <View className={classes('h-5 w-5 rounded-full', value ? 'bg-on-brand' : 'bg-outline')} />
        </View>
      }
      {...props}
    />
  );
}

/** One option of a list in which one is chosen. */
export function OptionRow({ selected, ...props }: Omit<RowProps, 'trailing'> & { selected: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={selected}
      trailing={
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          tone={selected ? 'brand' : 'outline'}
        />
      }
      {...props}
    />
  );
}

/** A soft label on the left; a value and its hint, or any children, on the right. */
export function DetailRow({
  label,
  value,
  hint,
  children,
}: {
  label: string;
  value?: string;
  hint?: string;
  children?: ReactNode;
}) {
  return (
    <View className="min-h-11 flex-row flex-wrap justify-between gap-x-4 px-4 py-2.5">
      <Text tone="soft" className="pt-px">
        {label}
      </Text>
      <View className="min-w-[7.5rem] flex-1 gap-1.5">
        {value !== undefined && <DetailValue value={value} hint={hint} />}
        {children}
      </View>
    </View>
  );
}

function DetailValue({ value, hint }: { value: string; hint?: string }) {
  return (
    <View>
      <Text variant="row" className="text-right">
        {value}
      </Text>
      {!!hint && (
        <Text variant="caption" tone="soft" className="text-right">
          {hint}
        </Text>
      )}
    </View>
  );
}
