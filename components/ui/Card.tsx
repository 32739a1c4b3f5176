import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classes } from '@/lib/theme/classes';
import { SHADOWS } from '@/lib/theme/use-theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** With `onPress`, the whole card is one button. */
export function Card({ className, style, onPress, ...props }: ViewProps & { onPress?: () => void }) {
  const look = {
    className: classes('rounded-xl border border-hairline bg-card p-4', className),
    style: [SHADOWS.card, style],
  };
  return onPress ? <Touch onPress={onPress} {...look} {...props} /> : <View {...look} {...props} />;
}

/** A card of rows with hairlines between them. */
export function RowsCard({ children, className, ...props }: ViewProps) {
  return (
    <Card className={classes('overflow-hidden p-0', className)} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={isValidElement(row) ? row.key : index}
          className={index > 0 ? 'border-t border-hairline' : 'border-hairline'}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

/** A heading and what it names. Inside a Screen, sections stand 24 apart. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <View className="mt-3 gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" level={2} className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
