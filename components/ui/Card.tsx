import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type ViewProps } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';
import { View } from './View';

/** With `onPress`, the whole card is one button. */
export function Card({ className, onPress, ...props }: ViewProps & { onPress?: () => void }) {
  const look = classes('rounded-xl border border-hairline bg-card p-4', className);
  return onPress ? (
    <Touch onPress={onPress} className={look} {...props} />
  ) : (
    <View className={look} {...props} />
  );
}

const INSETS = { box: 'ml-[68px]', icon: 'ml-[58px]' };

/** A card of rows with hairlines between them. `inset` starts each line after the rows' box or icon. */
export function RowsCard({
  children,
  className,
  inset,
  ...props
}: ViewProps & { inset?: keyof typeof INSETS }) {
  return (
    <Card className={classes('overflow-hidden p-0', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View className={classes('h-px bg-hairline', inset && INSETS[inset])} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface HeadingProps {
  title: string;
  /** A few words at the end that lead on, such as "All festivals". */
  link?: { label: string; icon?: IconName; onPress(): void };
  /** Anything else at the end, such as a badge. */
  action?: ReactNode;
}

export function SectionHeading({ title, link, action }: HeadingProps) {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-0.5">
      <Text variant="heading" level={2} className="shrink pt-1.5">
        {title}
      </Text>
      {link && (
        <Touch
          onPress={link.onPress}
          className="min-h-11 min-w-11 max-w-full flex-row items-center justify-end gap-0.5 pt-1.5"
        >
          {link.icon && <Icon name={link.icon} tone="brand" size={14} />}
          <Text variant="link" tone="brand" className="shrink pt-0.5">
            {link.label}
          </Text>
        </Touch>
      )}
      {action}
    </View>
  );
}

/** A heading and what it names. The heading's row holds the space above and below it. */
export function Section({ children, ...heading }: HeadingProps & { children?: ReactNode }) {
  return (
    <View className="-mt-2">
      <SectionHeading {...heading} />
      {children && <View className="gap-2">{children}</View>}
    </View>
  );
}
